module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: ["react-native-worklets/plugin"],
  env: {
    // Imports only the Paper components in use, since Metro does not tree-shake.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
