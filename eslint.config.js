const { readdirSync } = require("node:fs");
const path = require("node:path");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ["./app"],
  ["./src/features"],
  ["./src/redux", "./src/context", "./components"],
  ["./src/visits", "./src/photos", "./src/i18n"],
  ["./src/geo"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() }));

const featureZones = readdirSync(path.join(__dirname, "src/features")).map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: "./src/features",
  except: [`./${featureName}`],
  message: "Features do not import each other. Move the shared module to a lower layer.",
}));

const boundaryZones = [
  { target: "./components", from: ["./src/redux", "./src/context"], message: "Components take data as props." },
  { target: LAYERS.flat(), from: ["./src/services", "./generated"], message: "Read services from context." },
  { target: ["./index.js", "./src/services", ...LAYERS.flat()], from: ["./dev", "./scripts", "./test"] },
];

const HERMES_MESSAGE = "Hermes does not implement this, so it crashes on the phone.";
const ITERATOR_HELPERS = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";

module.exports = defineConfig([
  { ignores: ["generated*/", "dev/generated*/", "**/dist/", "**/.expo/", ".cache/", "ios/", "screenshots/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // The dataset is built after installation and is absent on a fresh clone.
      "import/no-unresolved": ["error", { ignore: ["/generated(/|$)"] }],
    },
  },
  {
    files: ["index.js", "app/**", "components/**", "src/**"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...featureZones, ...boundaryZones] }],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: HERMES_MESSAGE },
        { name: "Iterator", message: HERMES_MESSAGE },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { property: "formatToParts", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"], message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name="Object"])`,
          message: `Iterator helper: ${HERMES_MESSAGE}`,
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "plugins/**", "scripts/**", "test/**", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**", "**/*.test.js"],
    languageOptions: { globals: globals.jest },
  },
]);
