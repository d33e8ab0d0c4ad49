import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { DialogHost } from "../components/DialogHost";
import { useAppTheme } from "../components/theme";
import { useServices } from "../src/context/ServicesContext";
import { CelebrationOverlay } from "../src/features/celebration/CelebrationOverlay";
import { selectHasWriteFailed } from "../src/redux/storageStatusSlice";
import { RootStack } from "./RootStack";
import { useMapLink } from "./useMapLink";
import { WriteFailureBanner } from "./WriteFailureBanner";

function createNavigationTheme({ dark, colors }) {
  const { primary, background, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary, background, card: background, text, border, notification: danger },
  };
}

export function AppContent({ initialNavigationState }) {
  const { splashScreen } = useServices();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  useMapLink(navigationRef);
  return (
    // This host is below the store's provider, so a dialog's content can read the store.
    <DialogHost>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        initialState={initialNavigationState}
        onReady={splashScreen.hide}
      >
        <RootStack />
      </NavigationContainer>
      {hasWriteFailed && <WriteFailureBanner />}
      <CelebrationOverlay onShare={(provinceCode) => navigationRef.navigate("Share", { provinceCode })} />
    </DialogHost>
  );
}
