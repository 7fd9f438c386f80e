import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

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
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
  const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');
  return function CheckedIcon({ name }) {
    if (!(name in glyphs)) throw new Error(`There is no icon named "${name}".`);
    return null;
  };
});
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: { scheme: 'pethealthcare', extra: { apiUrl: 'https://api.example.test' } },
  },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }],
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  })),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

// Tests reach no network: a socket that is opened just stays silent.
global.WebSocket = class {
  send() {}
  close() {}
  addEventListener() {}
  removeEventListener() {}
};

// Libraries' animations end on timers of their own, and the stack still imports a deprecated API.
const LIBRARY_NOISE =
  /InteractionManager|not wrapped in act[^]*(StackView|BottomTabView|PreventRemove|VirtualizedList|Animated|Modal|Card)/;
for (const level of ['warn', 'error']) {
  const log = console[level];
  console[level] = (...parts) => LIBRARY_NOISE.test(parts.join(' ')) || log(...parts);
}
