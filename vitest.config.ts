import { defaultExclude, defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // The default on two cores is one worker.
    maxWorkers: "100%",
    // No test mocks a module, so test files share loaded libraries, models and optimized code.
    isolate: false,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      {
        extends: true,
        test: { name: "renderer", include: ["packages/renderer/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "node",
          include: ["{packages,tools,dev,apps/server}/**/*.test.ts"],
          exclude: [...defaultExclude, "packages/renderer/**"],
          globalSetup: "apps/server/test/global-setup.ts",
        },
      },
    ],
  },
});
