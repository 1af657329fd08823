const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// This project root holds only the entry point and its stand-ins. The rest of the app is beside it.
config.watchFolders = ['assets', 'node_modules', 'server/dev/photos', 'src'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
