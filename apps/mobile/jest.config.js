const sharedConfig = {
  preset: "@react-native/jest-preset",
  resolver: "./test/resolver.js",
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    "node_modules/(?!(@react-native|@react-navigation|react-native|lucide-react-native|uuid))",
  ],
};

module.exports = {
  // Jest's default on two cores is one worker.
  maxWorkers: 2,
  // With an empty cache, the first test of a run also transforms React Native's lazy modules.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["**/__tests__/*.test.{ts,tsx}"],
      setupFilesAfterEnv: ["./test/setup.ts"],
    },
    {
      ...sharedConfig,
      displayName: "integration",
      testMatch: ["<rootDir>/test/integration/*.test.{ts,tsx}"],
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: ["./test/setup.ts", "./test/setup-integration.ts"],
      clearMocks: true,
    },
  ],
};
