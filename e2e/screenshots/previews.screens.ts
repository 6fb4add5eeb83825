import { test } from "../support/fixtures";
import { deleteFile, listRecordKeys } from "../support/stored-data";
import { captureScreen, captureSection, getPhoto } from "./capture-screen";

test.beforeEach(async ({ app }) => {
  await app.setServerSwitches({ mode: "normal" });
  await app.passWelcome();
  await app.analyzePhoto(await getPhoto());
  await app.setSwitches({ subscription: "active" });
  await app.returnToTabs();
  await app.openLook("Frames", "Round frames");
  await app.giveConsent();
  await app.waitForCompare();
  await app.addFavourite();
});

test("compare", async ({ app, page }) => {
  await captureScreen(app, "compare", "Drag to compare");
  await app.getControl("Before and after divider", "slider").hover();
  await page.mouse.down();
  await captureScreen(app, "compare-hold", "Before");
  await page.mouse.up();
  await app.pressControl("Show at the shop");
  await captureScreen(app, "shop", "Round frames");
  await app.pressControl("Hide notes");
  await captureScreen(app, "shop-notes-hidden");
  await app.pressControl("Close");
  await app.pressControl("Delete");
  await captureScreen(app, "compare-delete", "Delete this preview?");
  await app.pressControl("Cancel");
  await app.pressControl("Save");
  await captureScreen(app, "compare-saved", "Saved to your photos");
  await app.setSwitches({ storage: "full" });
  await app.pressControl("Save");
  await captureScreen(app, "compare-save-failed", "could not be saved");
  await app.setSwitches({ storage: "available" });
  await app.getText("could not be saved").waitFor({ state: "hidden" });

  await app.returnToTabs();
  await captureScreen(app, "home-one-preview", "Try another look");
  await app.pressControl(/^Your face shape/);
  await captureSection(app, "result-previews", "Your previews");
  await app.pressControl("Delete analysis");
  await captureScreen(app, "result-delete-favourites", "including 1 favourite");

  const previewKey = (await listRecordKeys(page)).find((key) => key.startsWith("preview:"));
  await deleteFile(page, `${previewKey?.split(":").at(-1)}.jpg`);
  await app.launchApp();
  await app.pressControl(/^Preview: Round/);
  await captureScreen(app, "compare-missing", "picture is missing");
});

test("look detail", async ({ app }) => {
  await app.pressControl("Back");
  await captureScreen(app, "look-rendered", "View my preview");
  await app.returnToTabs();
  await app.openLook("Frames", "Oversized frames");
  await captureScreen(app, "look-pro", "49 of 50");
  await app.setSwitches({ network: "offline" });
  await captureScreen(app, "look-offline", "need a connection");
  await app.setSwitches({ network: "online" });
  await app.setServerSwitches({ mode: "failed" });
  await app.pressControl("Try on my face");
  await captureScreen(app, "look-failed", "This preview failed");
  await app.setServerSwitches({ mode: "failed", errorCode: "glasses_detected" });
  await app.pressControl("Try again");
  await captureScreen(app, "look-failed-photo", "Use a new photo");

  await app.returnToTabs();
  await app.openLook("Haircuts", "Bob with fringe");
  await captureScreen(app, "look-haircut", "hair uncovered");
  await app.setServerSwitches({ mode: "slow" });
  await app.pressControl("Try on my face");
  await captureScreen(app, "look-progress", "Making your preview");
  await app.returnToTabs();
  await captureSection(app, "home-preview-states", "Your previews");
  await app.pressControl("See all previews");
  await app.getControl("Preview: Bob with fringe, Today").waitFor();
  await captureScreen(app, "previews", "Failed");

  await app.returnToTabs();
  await app.openLook("Beards", "Goatee");
  await app.setServerSwitches({ mode: "daily_limit_reached" });
  await app.pressControl("Try on my face");
  await captureScreen(app, "look-limit-refused", "Daily limit reached");
  await app.pressControl("Dismiss");
  await captureScreen(app, "look-limit", "Try on my face");
});

test("gallery", async ({ app }) => {
  for (const [category, lookTitle] of [
    ["Frames", "Browline frames"],
    ["Haircuts", "Bob with fringe"],
    ["Frames", "Cat-eye frames"],
  ]) {
    await app.returnToTabs();
    await app.openLook(category, lookTitle);
    await app.pressControl("Try on my face");
    await app.waitForCompare();
    await app.addFavourite();
  }
  await app.setSwitches({ network: "offline" });
  await app.launchApp();
  await captureScreen(app, "home", "Your previews");
  await app.openTab("Gallery");
  await captureScreen(app, "gallery", "Side by side");
  await app.pressControl("Beards", "radio");
  await captureScreen(app, "gallery-empty-filter", "No favourite beards");
  await app.pressControl("All", "radio");
  await app.pressControl("Side by side");
  await app.pressControl(/^Preview: Cat-eye/, "checkbox");
  await captureScreen(app, "gallery-picking", "Pick one more");
  await app.pressControl(/^Preview: Bob/, "checkbox");
  await captureScreen(app, "side-by-side", "Cat-eye frames");
});
