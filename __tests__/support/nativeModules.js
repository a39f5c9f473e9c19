// Stand-ins for native modules, which Jest cannot load. Each replaces the native
// side only, so that the libraries' own JavaScript and all of ours really runs.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';

const stored = new Map();

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...stored.keys()],
  getValues: async (_name, keys) =>
    keys.map(key => ({ key, value: stored.get(key) ?? null })),
  setValues: async (_name, entries) =>
    entries.forEach(({ key, value }) => stored.set(key, value)),
  removeValues: async (_name, keys) => keys.forEach(key => stored.delete(key)),
};

NativeModules.RNCConfigModule = {
  getConfig: () => ({ config: { API_URL: process.env.API_URL } }),
};

NativeModules.RNShare = { getConstants: () => ({}), open: jest.fn() };

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'wifi',
  isConnected: true,
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The app's bundle is the folder that the content is built into.
jest.mock('expo-file-system', () => {
  const { readFile } = require('node:fs/promises');
  const { join } = require('node:path');
  return {
    Paths: { bundle: join(__dirname, '../../build/assets') },
    File: class {
      constructor(...parts) {
        this.text = () => readFile(join(...parts), 'utf8');
      }
    },
  };
});

jest.mock('expo-crypto', () => ({
  getRandomBytes: count =>
    Uint8Array.from(require('node:crypto').randomBytes(count)),
}));
