// In a browser every import runs at its first use. Metro's inline requires would still run default imports and
// re-exports at once, and with them all of react-native-web. Expo itself is imported for its side effects.
const web = { disableImportExportTransform: false, lazyImports: (name) => name !== 'expo' };

module.exports = { presets: [['babel-preset-expo', { web }]], plugins: ['./plugins/plain-route-compare'] };
