import { render, screen } from "@testing-library/react-native";
import { App } from "../../app/App";
import { createStandInServices } from "../../dev/createStandInServices";
import { advanceTime } from "../../test/helpers/renderApp";
import { createNativeServices } from "./createNativeServices";

// Each adapter's own test covers its calls. These mocks only let every native library load.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.config") }));
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateSnapshot() {} }) }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-cloud-storage", () => ({
  CloudStorage: class {
    isCloudAvailable = async () => false;
  },
  CloudStorageProvider: {},
  CloudStorageScope: {},
}));
// generated/ exists only when the source data is available.
jest.mock("../../generated", () => require("../../dev/generated"), { virtual: true });

function listMemberNames(services) {
  return Object.entries(services)
    .filter(([serviceName]) => /^[a-z]/.test(serviceName))
    .flatMap(([serviceName, service]) => Object.keys(service).map((memberName) => `${serviceName}.${memberName}`));
}

test("every stand-in has a native service", () => {
  expect(Object.keys(createNativeServices()).sort()).toEqual(Object.keys(createStandInServices()).sort());
});

test("every member of a native service has a stand-in", () => {
  const standInNames = listMemberNames(createStandInServices());

  expect(listMemberNames(createNativeServices()).filter((name) => !standInNames.includes(name))).toEqual([]);
});

test("the app opens the Map on the native adapters", async () => {
  render(<App services={createNativeServices()} />);
  await advanceTime(1000);

  expect(screen.getByText("Long-press a municipality to mark it")).toBeOnTheScreen();
});
