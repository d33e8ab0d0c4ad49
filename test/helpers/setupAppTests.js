import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// The jestSetup of FlashList 2.0.2 maps FlashList to an export that does not exist, so only its measurements are used.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});

// The icon font counts as loaded; otherwise each icon sets state outside act().
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// Where Node's Buffer exists, @exodus/bytes assumes a complete TextDecoder, but jest-expo installs Expo's UTF-8-only one.
globalThis.TextDecoder = require("node:util").TextDecoder;

// The test renderer has no native view tags, and the bottom sheet warns when its scroll view lacks one.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// Metro loads the bottom sheet's source. In its CommonJS build, worklets capture and so load all of react-native.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/src"));
