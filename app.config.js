const { version } = require("./package.json");

// The widget's identifier, the app group and the iCloud container derive from this value.
const BUNDLE_IDENTIFIER = process.env.LINDES_BUNDLE_IDENTIFIER || "app.lindes";

// App Store Connect requires NSMotionUsageDescription because expo-location links Core Motion.
const PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Lindes uses your location to tell you which municipality you are in. It is never stored or sent anywhere.",
    NSPhotoLibraryUsageDescription:
      "Lindes reads where and when your photos were taken to find the municipalities you have visited. Your photos never leave this device.",
    NSMotionUsageDescription: "Lindes does not read your motion activity.",
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      "Lindes usa tu ubicación para decirte en qué municipio estás. Nunca la guarda ni la envía.",
    NSPhotoLibraryUsageDescription:
      "Lindes lee dónde y cuándo hiciste tus fotos para encontrar los municipios que has visitado. Tus fotos nunca salen de este dispositivo.",
    NSMotionUsageDescription: "Lindes no lee tu actividad física.",
  },
};

// Reason 1C8F.1: expo-widgets shares the snapshot through the app group's defaults, and has no manifest of its own.
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
      NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
    },
  ],
};

const WIDGET_DESCRIPTION = {
  en: "The municipalities of Spain that you have visited.",
  es: "Los municipios de España que has visitado.",
};

const PROGRESS_WIDGET = {
  name: "ProgressWidget",
  displayName: "Lindes",
  description: WIDGET_DESCRIPTION.en,
  ios: { supportedFamilies: ["systemSmall", "accessoryCircular", "accessoryRectangular", "accessoryInline"] },
};

module.exports = {
  name: "Lindes",
  slug: "lindes",
  scheme: "lindes",
  version,
  platforms: ["ios"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  // This applies to the iPhone. The iPad gets all four orientations, which Split View requires.
  orientation: "portrait",
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  extra: { contact: process.env.LINDES_CONTACT || undefined },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en },
    privacyManifests: PRIVACY_MANIFEST,
  },
  plugins: [
    "./plugins/withoutUnusedCapabilities",
    ["./plugins/withWidgetResources", { translations: [WIDGET_DESCRIPTION] }],
    // Without scene support, a build made with Xcode 27 crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-image-picker", { cameraPermission: false, microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    ["expo-location", { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ["expo-media-library", { savePhotosPermission: false, preventAutomaticLimitedAccessAlert: true }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#e8eef6",
        dark: { backgroundColor: "#0b1220" },
      },
    ],
    ["expo-widgets", { groupIdentifier: `group.${BUNDLE_IDENTIFIER}`, widgets: [PROGRESS_WIDGET] }],
    "react-native-cloud-storage",
  ],
};
