import "react-native-gesture-handler/jestSetup";
import { wipeDevice } from "./fakes/device";
import { host } from "./host";

jest.mock("@react-native-async-storage/async-storage", () => jest.requireActual("./fakes/async-storage"));
jest.mock("expo-asset", () => jest.requireActual("./fakes/asset"));
jest.mock("expo-file-system", () => jest.requireActual("./fakes/file-system"));
jest.mock("react-native-zip-archive", () => jest.requireActual("./fakes/zip-archive"));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
// The test renderer has no native views, and the sheet warns when it finds none.
jest.mock("@gorhom/bottom-sheet/lib/commonjs/hooks/useScrollableSetter", () => ({
  useScrollableSetter() {},
}));
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(() => Promise.resolve()) }));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(() => Promise.resolve([{ identifier: "british", language: "en-GB" }])),
  speak: jest.fn((_, options) => options.onStart()),
  stop: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(() => Promise.resolve()),
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
  scheduleNotificationAsync: jest.fn(() => Promise.resolve()),
  cancelScheduledNotificationAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(() => Promise.resolve()) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

for (const [name, value] of Object.entries(host.web))
  Object.defineProperty(globalThis, name, { value, writable: true, configurable: true });

beforeEach(() => {
  wipeDevice();
  jest.clearAllMocks();
});
