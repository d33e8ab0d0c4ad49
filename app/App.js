import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { darkTheme, lightTheme } from "../components/theme";
import { ServicesContext } from "../src/context/ServicesContext";
import { createI18n } from "../src/i18n/createI18n";
import { selectLanguage } from "../src/i18n/selectLanguage";
import { AppContent } from "./AppContent";
import { AppToaster } from "./AppToaster";
import { ErrorBoundary } from "./ErrorBoundary";
import { StoreProvider } from "./StoreProvider";

const PAPER_SETTINGS = { rippleEffectEnabled: false };

/** `initialNavigationState` is optional; without it the app opens on the Map. */
export function App({ services, initialNavigationState }) {
  const [i18n] = useState(() => createI18n(selectLanguage(services.locale.getLanguageTags())));
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <StatusBar style="auto" />
              <StoreProvider>
                <ErrorBoundary>
                  <AppContent initialNavigationState={initialNavigationState} />
                </ErrorBoundary>
              </StoreProvider>
              <AppToaster />
            </PaperProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
