const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = production.resolver.assetExts;
config.watchFolders = [production.projectRoot];

module.exports = config;
