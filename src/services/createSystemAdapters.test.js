import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { AppState } from "react-native";
import { createSystemAdapters } from "./createSystemAdapters";

jest.mock("expo-constants", () => ({ expoConfig: { name: "Lindes", version: "1.2.3", extra: {} } }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageTag: "gl-ES", languageCode: "gl" },
    { languageTag: "en-GB", languageCode: "en" },
  ],
}));

test("appInfo has no contact unless the configuration sets one", () => {
  expect(createSystemAdapters().appInfo).toEqual({ name: "Lindes", version: "1.2.3", contact: null });
});

test("locale returns the language tags in order of preference", () => {
  expect(createSystemAdapters().locale.getLanguageTags()).toEqual(["gl-ES", "en-GB"]);
});

test("haptics.playMark plays a medium impact", () => {
  createSystemAdapters().haptics.playMark();

  expect(Haptics.impactAsync).toHaveBeenCalledWith("medium");
});

test("links.subscribe passes the URL of each event", () => {
  const listener = jest.fn();
  createSystemAdapters().links.subscribe(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({ url: "lindes://map" });

  expect(listener).toHaveBeenCalledWith("lindes://map");
});

test("appLifecycle.subscribe returns a function that removes the subscription", () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createSystemAdapters().appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
