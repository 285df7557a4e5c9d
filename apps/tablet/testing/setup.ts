// Puts the stand-in device in the place of every native module that the app's shell uses.
import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("expo-sqlite", () => require("./device").device.sqlite);
jest.mock("expo-secure-store", () => require("./device").device.secureStore);
jest.mock("expo-network", () => require("./device").device.network);
jest.mock("expo-file-system", () => require("./file-system"));
jest.mock("expo-file-system/legacy", () => require("./file-system"));
jest.mock(require.resolve("expo-calendar/legacy").replace(/index\.ts$/, "ExpoCalendar.ts"), () => ({
  __esModule: true,
  default: require("./calendar").nativeCalendar.module,
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

// Nothing is laid out in Jest, and these two wait for measurements.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 800, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 800, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
}));
jest.mock("react-native-sortables", () => {
  const { Fragment, createElement } = require("react");
  const Plain = ({ children }) => children;
  const Grid = ({ data, renderItem }) =>
    data.map((item, index) => createElement(Fragment, { key: index }, renderItem({ item, index })));
  return { __esModule: true, default: { Grid, Handle: Plain, Touchable: Plain } };
});

Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } });
configure({ asyncUtilTimeout: 20_000 });
