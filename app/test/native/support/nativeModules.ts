import { NativeModules } from 'react-native';
import './fakeDisk';
import './fakeManipulator';

// Only the native halves are replaced, so each library's own JavaScript runs. Replies copy those in its native source.

export const nativeShare = (NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  isPackageInstalled: jest.fn(),
  open: jest.fn(),
  shareSingle: jest.fn(),
});

export const nativeMail = (NativeModules.RNMail = { mail: jest.fn() });

export const nativePicker = (NativeModules.RNDocumentPicker = {
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
});

export const nativeImagePicker = (NativeModules.ImagePicker = {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
});

export const nativePermissions = (NativeModules.RNPermissions = { request: jest.fn(async () => 'granted') });

export const nativeSvg = NativeModules.RNSVGSvgViewModule as { toDataURL: jest.Mock };

export const nativeKeychain = (NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
});

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'unknown', isConnected: null });

export const nativeStorage = (NativeModules.RNAsyncStorage = {
  getValues: jest.fn(),
  getKeys: jest.fn(async () => []),
  setValues: jest.fn(),
  removeValues: jest.fn(),
});

export const nativeSentry = (NativeModules.RNSentry = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(),
  addBreadcrumb: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativeRelease: async () => ({ id: 'com.pressleaf.app', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'install-id' },
    breadcrumbs: [{ type: 'http', data: { url: '/patterns/1/pdf?signature=signed-link' } }],
  }),
});
