const { transformSync } = require('esbuild');

// A Jest transformer for libraries without Flow syntax. On a cold cache it is far faster than Babel.

module.exports = {
  process(source, filePath, { transformerConfig }) {
    return transformSync(source, {
      loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
    });
  },
};
