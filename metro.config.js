import { getDefaultConfig } from 'expo/metro-config';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';

/** Phones refuse plain HTTP in a release. Loopback passes, for bundles that are only tested. */
function isUsable(address) {
  const url = URL.parse(address);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && ['localhost', '127.0.0.1'].includes(url.hostname))
  );
}

const config = getDefaultConfig(import.meta.dirname);
const { getTransformOptions } = config.transformer;

// Every bundle passes here, whether Xcode, Gradle, EAS or `expo export` asks for it, and no cache skips it.
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  if (!options.dev && ['ios', 'android'].includes(options.platform) && !isUsable(apiUrl)) {
    throw new Error(
      `A release for ${options.platform} needs EXPO_PUBLIC_API_URL, the https:// address of the forecast server, ` +
        `but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}. See docs/phones.md.`,
    );
  }
  return getTransformOptions(entryFiles, options, ...rest);
};

// These are written into the code, so a cached file would carry the previous build's server.
config.cacheVersion = `${config.cacheVersion} ${apiUrl} ${mapboxToken}`;

export default config;
