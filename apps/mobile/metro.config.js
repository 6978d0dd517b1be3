const { getDefaultConfig } = require('expo/metro-config');
const { applySharedMetroOptions } = require('./metro-options');

module.exports = applySharedMetroOptions(getDefaultConfig(__dirname));
