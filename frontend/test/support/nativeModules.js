// Stand-ins for what only a phone can do. Everything else in these tests is the real thing.

globalThis.WebSocket = require('ws');

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { apiUrl: process.env.TEST_API_URL, hasAndroidMapsKey: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastKnownPositionAsync: jest.fn(),
}));

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// A map that comes to rest wherever it is told to go.
jest.mock('react-native-maps', () => {
  const { useEffect, useEffectEvent, useImperativeHandle } = require('react');
  const { Pressable, View } = require('react-native');
  function MapView({ ref, onMapReady, onRegionChangeComplete, children }) {
    const ready = useEffectEvent(onMapReady);
    useEffect(() => ready(), []);
    useImperativeHandle(ref, () => ({ animateToRegion: onRegionChangeComplete }));
    return <View testID="map">{children}</View>;
  }
  return { __esModule: true, default: MapView, Marker: Pressable };
});

jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = require('react');
  function BottomSheet({ ref, children }) {
    useImperativeHandle(ref, () => ({ snapToIndex() {} }));
    return children;
  }
  return {
    __esModule: true,
    default: BottomSheet,
    useBottomSheet: () => ({}),
    useBottomSheetScrollableCreator: () => undefined,
  };
});

// FlashList draws only the rows that it has measured to be in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn(() => ({ exists: true, delete: jest.fn() })),
}));

jest.mock('expo-notifications', () => require('./phoneNotifications'));
