const TYPESCRIPT_PARSER = { syntax: "typescript" };
const TSX_PARSER = { syntax: "typescript", tsx: true };
const FLOW_PARSER = {
  syntax: "flow",
  all: true,
  jsx: true,
  components: true,
  enums: true,
  patternMatching: true,
};
/** Loads each import on first use, as Metro's inline requires do on a phone. */
const LAZY_IMPORTS = { lazy: { patterns: [".*"] } };

function createSwcTransform(parser, moduleOptions) {
  // React Native's classes declare fields for their types only, which must not define properties.
  const transform = { react: { runtime: "automatic" }, useDefineForClassFields: false };
  return ["@swc/jest", { jsc: { parser, transform }, module: moduleOptions, sourceMaps: true }];
}

const sharedConfig = {
  preset: "@react-native/jest-preset",
  resolver: "./test/resolver.js",
  // The app's components contain worklets, which need Babel. SWC compiles the rest much faster.
  transform: {
    "node_modules/.+\\.m?js$": createSwcTransform(FLOW_PARSER, LAZY_IMPORTS),
    "node_modules/.+\\.ts$": createSwcTransform(TYPESCRIPT_PARSER, LAZY_IMPORTS),
    "node_modules/.+\\.tsx$": createSwcTransform(TSX_PARSER, LAZY_IMPORTS),
    "\\.ts$": createSwcTransform(TYPESCRIPT_PARSER),
    "\\.tsx$": "babel-jest",
  },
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
