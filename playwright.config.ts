import { defineConfig } from "@playwright/test";
import { fileURLToPath } from "node:url";
import { CHROMIUM_OPTIONS } from "./e2e/support/environment";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.test.ts",
  globalSetup: fileURLToPath(new URL("e2e/support/global-setup.ts", import.meta.url)),
  // Files run in parallel. The dev server's switches are global, so only one file may use the server.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_OPTIONS,
    screenshot: "only-on-failure",
  },
});
