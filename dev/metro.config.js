const path = require('node:path');
const { createMetroConfig } = require('../config/create-metro-config');

const config = createMetroConfig(__dirname);
// Metro watches only the project root by default, and the app is outside it.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
