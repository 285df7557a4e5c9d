/** Packages that ship as ES modules or as untranspiled React Native source. */
const TRANSPILED = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "color",
  "gifted-charts-core",
  "standard-navigation",
];

// West of UTC, where a day that is worked out in UTC by mistake comes out wrong.
process.env.TZ = "America/Los_Angeles";

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
  // The first test of a cold run waits while the whole app is transpiled.
  testTimeout: 180_000,
  maxWorkers: 1,
};
