import { createRequire } from 'node:module';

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
config.transformer.getTransformOptions = async (entryFiles, options, ...rest) => {
  if (!options.dev && ['ios', 'android'].includes(options.platform) && !isUsable(apiUrl)) {
    throw new Error(
      `A release for ${options.platform} needs EXPO_PUBLIC_API_URL, the https:// address of the forecast server, ` +
        `but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}. See docs/phones.md.`,
    );
  }
  const defaults = await getTransformOptions(entryFiles, options, ...rest);
  // A module then runs when it is first used. Web only, where a wrong order of side effects would show in tests.
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: options.platform === 'web' } };
};

// date-fns-tz takes one function from the index of date-fns, which would bundle and run all 250 of them.
config.resolver.resolveRequest = (context, name, platform) => {
  const isThatImport = name === 'date-fns' && context.originModulePath.includes('date-fns-tz');
  return context.resolveRequest(context, isThatImport ? 'date-fns/getDefaultOptions' : name, platform);
};

// In development Metro passes API calls on to the demo, so browsers and phones need no second address.
config.server.enhanceMiddleware = (metro) => {
  // Loaded here, so that building a release needs none of the server's code.
  const require = createRequire(import.meta.url);
  const { API_PATH } = require('./server/http/web-routes.ts');
  const { port } = require('./server/settings.ts').readSettings(process.env, true);
  const api = require('http-proxy-middleware').createProxyMiddleware({ target: `http://127.0.0.1:${port}` });
  return (request, ...rest) => (API_PATH.test(request.url) ? api : metro)(request, ...rest);
};

// These are written into the code, so a cached file would carry the previous build's server.
config.cacheVersion = `${config.cacheVersion} ${apiUrl} ${mapboxToken}`;

export default config;
