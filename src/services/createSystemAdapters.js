import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

/** Returns the services whose methods are each a single native call. */
export function createSystemAdapters() {
  const { name, version, extra } = Constants.expoConfig;
  return {
    appInfo: { name, version, contact: extra?.contact ?? null },
    clock: { getNow: () => new Date() },
    idGenerator: { createId: () => randomUUID() },
    locale: { getLanguageTags: () => getLocales().map((locale) => locale.languageTag) },
    appLifecycle: {
      subscribe(listener) {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
      },
    },
    haptics: {
      playSelection: () => Haptics.selectionAsync(),
      playMark: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
      playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    },
    links: {
      openUrl: (url) => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
      subscribe(listener) {
        const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    splashScreen: {
      preventAutoHide: () => SplashScreen.preventAutoHideAsync(),
      hide: () => SplashScreen.hide(),
    },
  };
}
