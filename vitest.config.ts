import { defineConfig } from "vitest/config";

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
      { extends: true, test: { name: "packages", include: ["{packages,tools}/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["{apps/server,dev}/**/*.test.ts"],
          globalSetup: "apps/server/test/global-setup.ts",
        },
      },
    ],
  },
});
