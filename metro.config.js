const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const UNBUNDLED_DIRECTORIES = ['build', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  ...config.resolver.blockList,
  ...UNBUNDLED_DIRECTORIES.map(createDirectoryPattern),
  // An optional dependency of react-native-calendars, for components that Errand does not use.
  createDirectoryPattern('node_modules/moment'),
];

// Evaluates a module on first use, so that launch skips the other screens' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
