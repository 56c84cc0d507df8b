// Compiles libraries for Jest. Babel would take most of a cold run to do it, once for each phone.
const { transformSync } = require('esbuild');

module.exports = {
    process: (source, path, { transformerConfig: { platform } }) =>
        transformSync(source, {
            sourcefile: path,
            loader: path.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            supported: { 'dynamic-import': false },
            define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        }),
};
