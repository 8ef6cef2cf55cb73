const { getDefaultConfig } = require('expo/metro-config');
const phone = require('../mobile/metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = phone.transformer.babelTransformerPath;
config.resolver.sourceExts = phone.resolver.sourceExts;

module.exports = config;
