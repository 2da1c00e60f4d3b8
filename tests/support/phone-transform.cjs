const { transformSync } = require('esbuild');

/** Flow types, Reanimated's worklets, and mocks to hoist. */
const NEEDS_BABEL = /@flow\b|['"](worklet|react-native-reanimated)['"]|\bjest\.mock\(/;

/**
 * Our own code passes through the preset's Babel, as in a release. Most library files only need their
 * imports and JSX rewritten, which esbuild does many times faster.
 */
exports.createTransformer = ({ babelJest, babelOptions }) => {
  const babel = require(babelJest).createTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, file, options) {
      if (!file.includes('/node_modules/') || NEEDS_BABEL.test(source))
        return babel.process(source, file, options);
      return transformSync(source, {
        loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        sourcefile: file,
        sourcemap: true,
        supported: { 'dynamic-import': false },
        define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
      });
    },
  };
};
