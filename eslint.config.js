const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Top to bottom. A layer imports only from itself and from those after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "services",
  "repositories",
  "device",
  "rules",
  "constants",
];

const DEVICE_LIBRARIES = [
  "expo-file-system",
  "expo-image-picker",
  "expo-image-manipulator",
  "expo-document-picker",
  "expo-location",
  "expo-sharing",
  "expo-haptics",
  "@sentry/react-native",
].map((name) => ({ name, message: "Only src/device touches the device." }));

const STORAGE_LIBRARIES = ["expo-sqlite", "@react-native-async-storage/async-storage"].map(
  (name) => ({ name, message: "Only src/repositories touches storage." }),
);

const ICON_BARREL = { name: "@expo/vector-icons", message: "It bundles every icon font." };

const banImports = (...paths) => ({
  "no-restricted-imports": ["error", { paths: [ICON_BARREL, ...paths] }],
});

module.exports = defineConfig([
  { ignores: ["dist/", ".cache/", ".expo/", "test-results/"] },
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "no-restricted-properties": [
        "error",
        { property: "localeCompare", message: "Hermes builds a collator per call. Use byName." },
        { property: "toSorted", message: "Hermes has no toSorted." },
      ],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.map((layer, index) => ({
            target: `./src/${layer}`,
            from: ["App.jsx", ...LAYERS.slice(0, index)].map((above) => `./src/${above}`),
            message: "Imports point down only.",
          })),
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours live in constants/colors.js.",
        },
        { selector: "JSXText[value=/[a-z]/i]", message: "Text lives in the locale file." },
      ],
      ...banImports(...DEVICE_LIBRARIES, ...STORAGE_LIBRARIES),
    },
  },
  { files: ["src/device/**"], rules: banImports(...STORAGE_LIBRARIES) },
  { files: ["src/repositories/**"], rules: banImports(...DEVICE_LIBRARIES) },
  {
    files: ["src/rules/**"],
    rules: banImports(...DEVICE_LIBRARIES, ...STORAGE_LIBRARIES, "react", "react-native"),
  },
  { files: ["src/constants/colors.js"], rules: { "no-restricted-syntax": "off" } },
  {
    files: ["*.js", "scripts/**", "bench/**", "e2e/**", "tests/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
]);
