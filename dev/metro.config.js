const { getDefaultConfig } = require('expo/metro-config');
const { applySharedMetroOptions } = require('../apps/mobile/metro-options');

module.exports = applySharedMetroOptions(getDefaultConfig(__dirname));
