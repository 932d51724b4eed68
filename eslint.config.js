import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

const APP_FILES = ["mobile/**/*.js", "dev/preview/**/*.js"];
const SHARED_FILES = ["shared/*.js", "shared/!(test)/*.js"];
const PRODUCTION_PATHS = [
  "backend/src",
  "backend/scripts",
  "mobile/app",
  "mobile/src",
  "mobile/index.js",
  ...SHARED_FILES,
];
const TOOLING_PATHS = ["dev", "e2e", "bench", "backend/test", "mobile/test", "shared/test"];

/** `layers` is ordered from the top; a directory may not import from a layer above its own. */
function createLayerZones(rootDirectory, layers) {
  const toPaths = (directories) => directories.map((directory) => `${rootDirectory}/${directory}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
  }));
}

const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: TOOLING_PATHS },
  { target: "shared", from: ["backend", "mobile"] },
  { target: ["mobile/app", "mobile/src"], from: "backend" },
  { target: "backend/src", from: "mobile" },
  // Native adapters reach the screens only through the entry point.
  { target: ["mobile/app", "mobile/src/!(adapters)/**"], from: "mobile/src/adapters" },
  ...createLayerZones("backend/src", [
    ["routes", "realtime", "jobs", "middleware"],
    ["services"],
    ["db", "streaming", "storage", "importers"],
  ]),
  ...createLayerZones("mobile", [["app"], ["src/components"], ["src/hooks"], ["src/store"], ["src/services"]]),
];

// Not every Hermes release has these. Jest and the browser preview have them, so only this rule finds a use before a phone does.
const HERMES_RESTRICTIONS = [
  { property: "toSorted" },
  { property: "throwIfAborted" },
  ...["union", "intersection", "difference", "isSubsetOf"].map((property) => ({ property })),
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "Locale", "DurationFormat"].map(
    (property) => ({ object: "Intl", property }),
  ),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
].map((restriction) => ({ ...restriction, message: "Hermes may lack it." }));

const INJECTION_RESTRICTIONS = [
  { object: "Date", property: "now", message: "Read the time from the injected clock." },
  { object: "process", property: "env", message: "Read settings from context.config." },
];

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "data", "dev/.data", "e2e/output", "mobile/android", "mobile/ios"]),
  js.configs.recommended,
  { files: APP_FILES, extends: [expoConfig] },
  {
    ignores: APP_FILES,
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
  },
  {
    files: ["mobile/test/**", "mobile/*.config.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  // The PDF viewer and the callbacks of page.evaluate run in a browser.
  { files: ["e2e/**", "bench/**", "backend/public/**"], languageOptions: { globals: globals.browser } },
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["mobile/app/**", "mobile/src/**/*.js", "mobile/index.js"],
    rules: { "no-restricted-properties": ["error", ...HERMES_RESTRICTIONS] },
  },
  // Paths and query keys belong to an area's *.api.js.
  {
    files: ["mobile/app/**", "mobile/src/components/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: ["@tanstack/react-query"], patterns: ["**/useServerQuery.js", "**/cacheUpdates.js"] },
      ],
    },
    ignores: ["mobile/src/components/shell/AppProvider.js"],
  },
  {
    files: SHARED_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["node:*", "luxon"] }],
      "no-restricted-properties": ["error", ...HERMES_RESTRICTIONS, ...INJECTION_RESTRICTIONS],
    },
  },
  {
    files: ["backend/src/**/*.js"],
    ignores: ["backend/src/config/**", "backend/src/adapters/systemClock.js"],
    rules: { "no-restricted-properties": ["error", ...INJECTION_RESTRICTIONS] },
  },
]);
