module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin imports only the parts in use; Jest has no dynamic import of its own.
  plugins: [api.env('test') ? 'dynamic-import-node' : 'react-native-paper/babel'],
});
