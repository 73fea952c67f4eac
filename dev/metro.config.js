const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Test results and dev databases change all the time, and hold nothing to bundle.
config.resolver.blockList = [config.resolver.blockList, /[\\/](dev|e2e|library)[\\/]\.(cache|data)([\\/]|$)/].flat();

module.exports = config;
