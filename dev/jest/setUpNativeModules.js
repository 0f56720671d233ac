// React Native defines `self`, which joi reads, but its Jest preset does not.
globalThis.self ??= globalThis;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

for (const name of ['DatePicker', 'MaterialDatePicker', 'MaterialTimePicker', 'TimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(),
    dismiss: jest.fn(),
  }));
}

jest.mock('@react-native-community/netinfo', () => require('./network').netInfo);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo },
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

jest.mock('expo-notifications', () => require('./notifications'));

jest.mock('expo-secure-store', () => require('./secureStore'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

// Gesture Handler calls getUIRuntimeHolder on import, which throws without the native module.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  __esModule: true,
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: require('./stores').createResettableStore,
}));

// Jest's asset transformer replaces each bundled file with a number, so there is nothing to read.
jest.mock('../../src/services/deviceFiles', () => ({
  ...jest.requireActual('../../src/services/deviceFiles'),
  readAssetBytes: jest.fn(),
  readAssetText: jest.fn(async () => '<!doctype html>'),
}));
