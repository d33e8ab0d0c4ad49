// Packages that publish only ES modules or untranspiled React Native code. Each entry matches a name prefix.
const TRANSFORMED_PACKAGES = [
  "@exodus/bytes",
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "d3-",
  "expo",
  "flatbush",
  "flatqueue",
  "gifted-charts-core",
  "immer",
  "internmap",
  "ensure-string",
  "node-diff3",
  "polylabel",
  "quick-lru",
  "react-native",
  "react-redux",
  "sonner-native",
  "standard-navigation",
  "tinyqueue",
];

const NODE_TEST_DIRECTORIES = [
  "scripts",
  "src/geo",
  "src/photos",
  "src/visits",
  "test/dataset",
  "test/native",
  "test/network",
];

const sharedOptions = {
  modulePathIgnorePatterns: ["<rootDir>/.cache/", "<rootDir>/ios/"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: "node",
  transform: {
    "\\.m?js$": ["babel-jest", { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }],
  },
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/**/*.test.js"],
      testPathIgnorePatterns: [...NODE_TEST_DIRECTORIES, "node_modules", "test/browser", "test/release"].map(
        (directory) => `<rootDir>/${directory}/`,
      ),
      setupFilesAfterEnv: ["<rootDir>/test/helpers/setupAppTests.js"],
    },
    {
      ...nodeOptions,
      displayName: "node",
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    },
    {
      ...nodeOptions,
      displayName: "browser",
      testMatch: ["<rootDir>/test/browser/**/*.test.js"],
      globalSetup: "<rootDir>/test/helpers/setupBrowserTests.js",
    },
    { ...nodeOptions, displayName: "release", testMatch: ["<rootDir>/test/release/**/*.test.js"] },
  ],
};
