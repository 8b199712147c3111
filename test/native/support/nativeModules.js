jest.mock('@react-native-async-storage/async-storage', () => {
  const { disk } = require('./device').device;
  return {
    createAsyncStorage: () => ({
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
      getMany: async keys => Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
      setMany: async entries => Object.entries(entries).forEach(entry => disk.set(...entry)),
      removeMany: async keys => keys.forEach(key => disk.delete(key)),
      getAllKeys: async () => [...disk.keys()],
      clear: async () => disk.clear(),
    }),
  };
});

jest.mock('react-native-keychain', () => {
  const { keychain } = require('./device').device;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => keychain.get(service) ?? false,
    setGenericPassword: async (username, password, { service, accessible }) =>
      keychain.set(service, { username, password, accessible }),
    resetGenericPassword: async ({ service }) => keychain.delete(service),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: require('./device').device.connected });
    return () => {};
  },
}));

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, ls: async () => [] },
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
