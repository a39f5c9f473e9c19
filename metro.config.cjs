const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Anchored at the root, because packages have `build` folders of their own.
const ownFolder = name => {
  const folder = path.join(__dirname, name);
  return new RegExp(`^${folder.replace(/\W/g, '\\$&')}($|[\\\\/])`);
};

config.resolver.blockList = [
  config.resolver.blockList,
  ['build', 'data', '.cache', 'android', 'ios', 'vendor'].map(ownFolder),
].flat();

module.exports = config;
