import { expect } from "@playwright/test";
import { executeSql } from "../apps/server/test/temporary-database";
import { test } from "./support/fixtures";
import { createPortraitFile } from "./support/photos";
import { listFileNames, listRecordKeys } from "./support/stored-data";

async function countServerRows(tableName: string) {
  const [row] = await executeSql(
    String(process.env.E2E_DATABASE_URL),
    `SELECT count(*)::int AS count FROM ${tableName}`,
  );
  return row.count;
}

test.beforeEach(async ({ app }) => {
  await app.setServerSwitches({ mode: "normal" });
  await executeSql(
    String(process.env.E2E_DATABASE_URL),
    "DELETE FROM job_image; DELETE FROM preview_job; DELETE FROM daily_usage",
  );
  await app.passWelcome();
  await app.analyzePhoto(await createPortraitFile());
  await app.returnToTabs();
});

test("a free user subscribes, hearts a preview and finds it in the Gallery offline after a restart", async ({
  app,
}) => {
  await app.openLook("Frames", "Wayfarer frames");
  await app.pressControl("Tortoiseshell", "radio");
  await app.giveConsent();
  await app.pressControl("Subscribe");
  await app.waitForCompare();
  await app.addFavourite();

  await app.setSwitches({ network: "offline" });
  await app.launchApp();
  await app.openTab("Gallery");

  const image = app.getControl("Preview: Wayfarer frames, Tortoiseshell, Today").locator("img");
  await expect(image).toHaveJSProperty("naturalHeight", 1024);
});

test.describe("a subscriber", () => {
  test.beforeEach(({ app }) => app.setSwitches({ subscription: "active" }));

  test("drags the divider to 20%, then holds to see only the original", async ({ app, page }) => {
    await app.openLook("Beards", "Full beard");
    await app.giveConsent();
    await app.waitForCompare();
    const previewLayer = page.getByTestId("compare-preview");

    await page.mouse.move(195, 300);
    await page.mouse.down();
    await page.mouse.move(78, 300, { steps: 3 });
    await page.mouse.up();
    await expect.poll(async () => (await previewLayer.boundingBox())?.x).toBe(78);

    await page.mouse.down();
    await expect(previewLayer).toHaveCSS("opacity", "0");
    await page.mouse.up();
    await expect(previewLayer).toHaveCSS("opacity", "1");
  });

  test("is counted once for a failed preview that succeeds on Try again", async ({ app }) => {
    await app.setServerSwitches({ mode: "failed" });
    await app.openLook("Haircuts", "Bob with fringe");
    await app.giveConsent();
    await expect(app.getText("This preview failed")).toBeVisible();

    await app.setServerSwitches({ mode: "normal" });
    await app.pressControl("Try again");
    await app.waitForCompare();
    await app.returnToTabs();
    await app.pressControl("Settings");

    await expect(app.getText("49 of 50")).toBeVisible();
  });

  test("leaves no image on the server once the preview is on the phone", async ({ app }) => {
    await app.openLook("Frames", "Round frames");
    await app.giveConsent();
    await app.waitForCompare();

    await expect.poll(() => countServerRows("job_image")).toBe(0);
  });

  test("deletes all data during a render, on the phone and on the server", async ({
    app,
    page,
  }) => {
    await app.setServerSwitches({ mode: "slow" });
    await app.openLook("Frames", "Round frames");
    await app.giveConsent();
    await expect.poll(() => countServerRows("preview_job")).toBe(1);

    await app.returnToTabs();
    await app.pressControl("Settings");
    await app.pressControl("Delete all my data");
    await app.pressControl("Delete everything");

    await expect(app.getControl("Add a front-facing photo to begin", "heading")).toBeVisible();
    expect(await listRecordKeys(page)).toEqual(["install"]);
    expect(await listFileNames(page)).toEqual([]);
    expect(
      await Promise.all(["preview_job", "job_image", "daily_usage"].map(countServerRows)),
    ).toEqual([0, 0, 0]);
  });
});
