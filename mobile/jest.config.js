// The app shows times in the phone's zone, so the tests fix one.
process.env.TZ = "Asia/Kolkata";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "gifted-charts-core",
  "@gorhom",
  "@likashefqet",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: "<rootDir>/test/support/environment.mjs",
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    // As Metro does for Hermes. It keeps more modern syntax than the preset's default, and so compiles faster.
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: "100%",
  projects: [
    createProject("android", ["<rootDir>/test/**/*.test.js"]),
    createProject("ios", ["<rootDir>/test/acceptance/*.test.js"]),
  ],
};
