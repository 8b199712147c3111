const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const ignored = [
  '.cache',
  '.git',
  'android',
  'ios',
  'vendor',
  'dist',
  'test-results',
  'functions/lib',
  'dev/functions',
];

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  resolver: {
    // Anchored at the root, because libraries have folders of the same names.
    blockList: ignored
      .map(folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder))}([/\\\\]|$)`))
      .concat(defaults.resolver.blockList),
  },
});
