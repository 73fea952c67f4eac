const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro leaves a core free, which on two cores doubles the first start.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// Test results and dev databases change all the time, and hold nothing to bundle.
config.resolver.blockList = [config.resolver.blockList, /[\\/](dev|e2e|library)[\\/]\.(cache|data)([\\/]|$)/].flat();

module.exports = config;
