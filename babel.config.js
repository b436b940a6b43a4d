// Expo's `experiments.reactCompiler` would also force `experimentalImportSupport`, whose getter for
// each export adds 300 kB to the Android bundle.
module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['babel-plugin-react-compiler'],
};
