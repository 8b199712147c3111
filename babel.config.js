module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod and gluestack ship syntax that the preset leaves alone.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
};
