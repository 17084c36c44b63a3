module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves unused Paper components out of the release bundle.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
