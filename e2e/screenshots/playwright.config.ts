import { defineConfig } from "@playwright/test";
import { PHONE_SIZES, type PhoneSizeName } from "../../dev/browser/phone-sizes";
import baseConfig from "../../playwright.config";

function createProject(sizeName: PhoneSizeName, fontScale = 1) {
  const { width, height, insetTop, insetBottom } = PHONE_SIZES[sizeName];
  const deviceQuery = `insetTop=${insetTop}&insetBottom=${insetBottom}&fontScale=${fontScale}`;
  return {
    name: fontScale === 1 ? sizeName : `${sizeName}-large-text`,
    use: { viewport: { width, height }, deviceScaleFactor: 2, deviceQuery },
  };
}

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  workers: 1,
  testMatch: "*.screens.ts",
  timeout: 600_000,
  projects: [
    createProject("390x844"),
    createProject("320x568"),
    createProject("430x932"),
    createProject("320x568", 2),
  ],
});
