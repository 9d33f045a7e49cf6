// Stand-ins for native code: the library's own where it has one. jest-expo covers Expo's modules.

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sentry/react-native', () => ({init: jest.fn(), close: jest.fn()}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (
      algorithm,
      text,
      {encoding} = {encoding: 'hex'},
    ) => crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  require('react-native').NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({service}, username, password) => {
        entries.set(service, {service, username, password});
        return {service};
      },
    ),
    resetGenericPasswordForOptions: jest.fn(async ({service}) =>
      entries.delete(service),
    ),
  };
  return jest.requireActual('react-native-keychain');
});

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(() => ({position: 'back'})),
  useCameraPermission: jest.fn(() => ({
    status: 'authorized',
    hasPermission: true,
    requestPermission: jest.fn(),
  })),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

// Never the developer's own app/.env or event. A test may assign its server's address.
jest.mock('../src/device/settings', () => ({
  settings: {
    apiUrl: 'https://companion.invalid',
    oidcIssuer: 'https://accounts.invalid',
    oidcClientId: 'companion-app',
  },
}));
jest.mock('../bundled-event', () => ({catalogue: () => null, images: {}}), {
  virtual: true,
});

// React Native's own stand-in has no state and never calls a listener.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const events = new (require('node:events'))().setMaxListeners(0);
  const appState = {
    currentState: 'active',
    addEventListener(name, listener) {
      events.on(name, listener);
      return {remove: () => events.off(name, listener)};
    },
    moveTo(state) {
      appState.currentState = state;
      events.emit('change', state);
    },
  };
  return {__esModule: true, default: appState};
});
