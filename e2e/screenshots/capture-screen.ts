import { expect, test } from "@playwright/test";
import type { AppDriver, PhotoFile } from "../support/app-driver";
import { findLayoutDefects } from "../support/layout-defects";
import { createPortraitFile } from "../support/photos";

const OUTPUT_DIRECTORY = "output/screenshots";
const ANIMATION_DURATION_MS = 600;

/** SCREENSHOT_PHOTO names a photo to use in place of the project's own. */
export async function getPhoto(): Promise<PhotoFile> {
  return process.env.SCREENSHOT_PHOTO ?? createPortraitFile();
}

/** Waits for `expectedText`, writes the screen as `name`.png and checks its layout. */
export async function captureScreen(app: AppDriver, name: string, expectedText?: string) {
  if (expectedText) await app.getText(expectedText).waitFor();
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
  await app.page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${test.info().project.name}/${name}.png`,
  });
  expect.soft(await app.page.evaluate(findLayoutDefects), name).toEqual([]);
}

/** Scrolls `heading` to the top, then captures the screen. */
export async function captureSection(app: AppDriver, name: string, heading: string) {
  await app.getControl(heading, "heading").evaluate((element) => {
    element.style.scrollMarginTop = "12px";
    element.scrollIntoView();
  });
  await captureScreen(app, name, heading);
}
