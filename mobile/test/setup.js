jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The app draws nothing until its fonts have loaded.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    __esModule: true,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => keychain.set(key, text),
  };
});

// The library's set-up gives lists a size, but also swaps the list for an export that it lacks.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// Android's date and time dialogs, which their library demands as soon as it is imported.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  require('react-native').NativeModules[`RNC${name}`] = { open: jest.fn() };
}
