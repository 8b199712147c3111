const path = require('node:path');

const firestore = path.dirname(require.resolve('@firebase/firestore/package.json'));

/** Libraries that ship JSX, Flow or ES modules. */
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gluestack-[^/]*',
  '@legendapp',
  '@expo',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  '@exodus',
  'qr',
  'firebase',
  '@firebase(?!/firestore)',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/native'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/native/support/nativeModules.js'],
  transform: {
    // Metro handles `import()` itself, so the preset leaves it in.
    '^(?!.*node_modules).*\\.tsx?$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
    '\\.(mjs|jsx)$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  // Firestore's React Native build talks through XMLHttpRequest, which Node lacks.
  moduleNameMapper: { '^@?firebase/firestore$': path.join(firestore, 'dist/index.node.cjs.js') },
  // The first run compiles React Native itself.
  testTimeout: 300_000,
  // Request timeouts of the last app to run would hold the process for half a minute.
  forceExit: true,
};
