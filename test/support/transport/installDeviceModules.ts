import { NativeModules } from 'react-native';
import { FakeFileAccessModule } from '../../fakes/FakeFileAccessModule';

// Stand-ins for native modules, below each library's real JavaScript. Import
// this before the libraries, which read their native modules as they load.

type KeychainOptions = { service: string };

const keychainItems = new Map<string, string>();

export const keychainModule = {
  setGenericPasswordForOptions: jest.fn(
    async (
      { service }: KeychainOptions,
      _username: string,
      password: string,
    ) => {
      // As on Android.
      if (password === '')
        throw new Error('you passed empty or null username/password');
      keychainItems.set(service, password);
      return { service };
    },
  ),
  getGenericPasswordForOptions: jest.fn(
    async ({ service }: KeychainOptions) =>
      keychainItems.has(service) && { password: keychainItems.get(service) },
  ),
  resetGenericPasswordForOptions: async ({ service }: KeychainOptions) => {
    keychainItems.delete(service);
    return true;
  },
  getAllGenericPasswordServices: async () => [...keychainItems.keys()],
  isPasscodeAuthAvailable: jest.fn(async () => true),
  getSupportedBiometryType: async () => null,
};

export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async (_options: Record<string, unknown>) => ({
    success: true,
  })),
};

export const clipboardModule = {
  getString: jest.fn(async () => 'pasted'),
  setString: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const fileAccessModule = new FakeFileAccessModule();
export const pickerModule = { pick: jest.fn(), writeDocuments: jest.fn() };
export const hapticModule = { trigger: jest.fn() };

// This library only forwards its two calls.
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

Object.assign(NativeModules, {
  FileAccess: fileAccessModule,
  RNDocumentPicker: pickerModule,
  RNHapticFeedback: hapticModule,
  RNKeychainManager: keychainModule,
  RNShare: shareModule,
  RNCClipboard: clipboardModule,
  RNCNetInfo: {
    configure: jest.fn(),
    // As on iOS, which leaves the reachability check to JavaScript.
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
});

beforeEach(() => {
  keychainItems.clear();
  fileAccessModule.reset();
  jest.clearAllMocks();
});
