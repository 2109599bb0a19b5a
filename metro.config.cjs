const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Nothing in these folders goes into the app, and some change all the time or hold other packages.
const outside = ['dist', 'data', '\\.demo', '\\.cache', 'bench', 'screenshots', 'test-results'];
config.resolver.blockList.push(
  new RegExp(`^(?:${RegExp.escape(__dirname)}[\\\\/])?(?:${outside.join('|')})(?:[\\\\/]|$)`),
);

module.exports = config;
