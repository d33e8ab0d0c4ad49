import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { useAppTheme } from "../components/theme";
import { MapScreen } from "../src/features/map/MapScreen";

const Stack = createNativeStackNavigator();

// A screen and its libraries are evaluated when it first opens, not before the first map frame.
const loadSearchScreen = () => require("../src/features/search/SearchScreen").SearchScreen;
const loadDetailScreen = () => require("../src/features/detail/DetailScreen").DetailScreen;
const loadPhotoViewerScreen = () => require("../src/features/detail/PhotoViewerScreen").PhotoViewerScreen;
const loadPhotoScanScreen = () => require("../src/features/photoScan/PhotoScanScreen").PhotoScanScreen;
const loadStatsScreen = () => require("../src/features/stats/StatsScreen").StatsScreen;
const loadProvinceScreen = () => require("../src/features/stats/ProvinceScreen").ProvinceScreen;
const loadTimelineScreen = () => require("../src/features/stats/TimelineScreen").TimelineScreen;
const loadShareScreen = () => require("../src/features/share/ShareScreen").ShareScreen;
const loadSettingsRoute = () => require("./SettingsRoute").SettingsRoute;
const loadAttributionsScreen = () => require("../src/features/settings/AttributionsScreen").AttributionsScreen;
const loadImportScreen = () => require("../src/features/backup/ImportScreen").ImportScreen;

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
      <Stack.Screen name="Search" getComponent={loadSearchScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Detail" getComponent={loadDetailScreen} options={{ title: "" }} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={loadPhotoViewerScreen}
        options={{ headerShown: false, animation: "fade", fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="PhotoScan"
        getComponent={loadPhotoScanScreen}
        options={{ title: t("common.screens.photoScan") }}
      />
      <Stack.Screen name="Stats" getComponent={loadStatsScreen} options={{ title: t("common.screens.stats") }} />
      <Stack.Screen name="Province" getComponent={loadProvinceScreen} options={{ title: "" }} />
      <Stack.Screen
        name="Timeline"
        getComponent={loadTimelineScreen}
        options={{ title: t("common.screens.timeline") }}
      />
      <Stack.Screen name="Share" getComponent={loadShareScreen} options={{ title: t("common.screens.share") }} />
      <Stack.Screen
        name="Settings"
        getComponent={loadSettingsRoute}
        options={{ title: t("common.screens.settings") }}
      />
      <Stack.Screen
        name="Attributions"
        getComponent={loadAttributionsScreen}
        options={{ title: t("common.screens.attributions") }}
      />
      <Stack.Screen name="Import" getComponent={loadImportScreen} options={{ title: t("common.screens.import") }} />
    </Stack.Navigator>
  );
}
