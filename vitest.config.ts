import { defaultExclude, defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // The default on two cores is one worker.
    maxWorkers: "100%",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      {
        extends: true,
        // These tests mock nothing, so their files share loaded models and optimized code.
        test: { name: "renderer", include: ["packages/renderer/**/*.test.ts"], isolate: false },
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
