const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryDirectory = path.dirname(__dirname);

config.watchFolders = [repositoryDirectory];
// Engine builds and preview data change often and hold no module.
const escapedBuildDirectory = path.join(repositoryDirectory, 'build', '/').replace(/\W/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${escapedBuildDirectory}`),
].flat();

module.exports = config;
