module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // zod uses `export * as`, which must be lowered before the worklets plugin runs.
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
};
