import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,tools,dev,apps/server}/**/__tests__/**/*.test.ts"],
    globalSetup: "apps/server/test/global-setup.ts",
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
