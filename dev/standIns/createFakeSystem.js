import { version } from "../../package.json";
import { createEmitter } from "./createEmitter";
import { createFakeClock } from "./createFakeClock";
import { createFakeIdGenerator } from "./createFakeIdGenerator";

const SETTINGS_URL = "app-settings:";

function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSelection: async () => void playedEffects.push("selection"),
    playMark: async () => void playedEffects.push("mark"),
    playSuccess: async () => void playedEffects.push("success"),
  };
}

function createFakeAppLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setState: emit };
}

function createFakeLinks() {
  const openedUrls = [];
  const { subscribe, emit } = createEmitter();
  return {
    subscribe,
    receiveUrl: emit,
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openSettings: async () => void openedUrls.push(SETTINGS_URL),
  };
}

function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    preventAutoHide: async () => true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

/** Stand-ins for `createSystemAdapters`. They record their calls for tests to read. */
export function createFakeSystem({ clock, language = "en" } = {}) {
  return {
    appInfo: { name: "Lindes", version, contact: null },
    clock: createFakeClock(clock),
    idGenerator: createFakeIdGenerator(),
    locale: { getLanguageTags: () => [language] },
    appLifecycle: createFakeAppLifecycle(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    splashScreen: createFakeSplashScreen(),
  };
}
