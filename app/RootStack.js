import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useAppTheme } from "../components/theme";
import { BackupSection } from "../src/features/backup/BackupSection";
import { ImportScreen } from "../src/features/backup/ImportScreen";
import { DetailScreen } from "../src/features/detail/DetailScreen";
import { PhotoViewerScreen } from "../src/features/detail/PhotoViewerScreen";
import { MapScreen } from "../src/features/map/MapScreen";
import { PhotoScanScreen } from "../src/features/photoScan/PhotoScanScreen";
import { SearchScreen } from "../src/features/search/SearchScreen";
import { AttributionsScreen } from "../src/features/settings/AttributionsScreen";
import { SettingsScreen } from "../src/features/settings/SettingsScreen";
import { ShareScreen } from "../src/features/share/ShareScreen";
import { ProvinceScreen } from "../src/features/stats/ProvinceScreen";
import { StatsScreen } from "../src/features/stats/StatsScreen";
import { TimelineScreen } from "../src/features/stats/TimelineScreen";

const Stack = createNativeStackNavigator();

function SettingsRoute(screenProps) {
  return <SettingsScreen {...screenProps} backupSection={<BackupSection />} />;
}

export function RootStack() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const screenOptions = {
    headerBackButtonDisplayMode: "minimal",
    headerShadowVisible: false,
    headerTintColor: colors.primary,
    headerTitleAlign: "center",
    headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: "700" },
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Map" component={MapScreen} options={{ title: t("common.screens.map"), headerShown: false }} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Detail" component={DetailScreen} options={{ title: "" }} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ headerShown: false, animation: "fade", fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="PhotoScan" component={PhotoScanScreen} options={{ title: t("common.screens.photoScan") }} />
      <Stack.Screen name="Stats" component={StatsScreen} options={{ title: t("common.screens.stats") }} />
      <Stack.Screen name="Province" component={ProvinceScreen} options={{ title: "" }} />
      <Stack.Screen name="Timeline" component={TimelineScreen} options={{ title: t("common.screens.timeline") }} />
      <Stack.Screen name="Share" component={ShareScreen} options={{ title: t("common.screens.share") }} />
      <Stack.Screen name="Settings" component={SettingsRoute} options={{ title: t("common.screens.settings") }} />
      <Stack.Screen
        name="Attributions"
        component={AttributionsScreen}
        options={{ title: t("common.screens.attributions") }}
      />
      <Stack.Screen name="Import" component={ImportScreen} options={{ title: t("common.screens.import") }} />
    </Stack.Navigator>
  );
}
