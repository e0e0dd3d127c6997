// Stand-ins for what only a phone has.
import 'react-native-gesture-handler/jestSetup';
import NativeFormData from 'react-native/Libraries/Network/FormData';

globalThis.FormData = NativeFormData;

// The app's timers, some of them days long, must not keep Jest alive.
const keepingAlive = setTimeout;
globalThis.setTimeout = (...given) => keepingAlive(...given).unref();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener) => {
    listener({ isConnected: true });
    return jest.fn();
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(160),
  };
});
jest.mock('expo-secure-store', () => {
  const stored = new Map();
  return {
    getItemAsync: async (name) => stored.get(name) ?? null,
    setItemAsync: async (name, value) => void stored.set(name, value),
    deleteItemAsync: async (name) => void stored.delete(name),
  };
});
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost/' }),
}));
jest.mock('@expo/dom-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ type: require('react-native').Platform.OS, data: 'abc' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
