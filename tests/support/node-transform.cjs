const { pathToFileURL } = require('node:url');
const { dirname } = require('node:path');
const { transformSync } = require('esbuild');

// Jest runs CommonJS, which has no import.meta, so each file is told where it lives.
exports.process = (source, file) =>
  transformSync(source, {
    loader: 'ts',
    format: 'cjs',
    sourcefile: file,
    sourcemap: 'inline',
    supported: { 'dynamic-import': false },
    define: {
      'import.meta.url': JSON.stringify(pathToFileURL(file).href),
      'import.meta.dirname': JSON.stringify(dirname(file)),
    },
  });
