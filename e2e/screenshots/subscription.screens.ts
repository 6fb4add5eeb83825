import { test } from "../support/fixtures";
import { captureScreen, getPhoto } from "./capture-screen";

test.beforeEach(({ app }) => app.passWelcome());

test("paywall", async ({ app }) => {
  await app.analyzePhoto(await getPhoto());
  await app.returnToTabs();
  await app.openLook("Frames", "Round frames");
  await captureScreen(app, "look-free", "part of Facewise Pro");
  await app.pressControl("Try on my face");
  await captureScreen(app, "look-consent", "Send your photo");

  await app.setSwitches({ store: "unavailable" });
  await app.pressControl("Agree and continue");
  await captureScreen(app, "paywall-price-failed", "could not be loaded");
  await app.setSwitches({ store: "slow", purchase: "cancelled" });
  await app.pressControl("Try again");
  await captureScreen(app, "paywall-price-loading", "Weekly");
  await captureScreen(app, "paywall", "$3.99");
  await app.pressControl("Subscribe");
  await captureScreen(app, "paywall-purchasing", "Subscribe");
  await captureScreen(app, "paywall-cancelled", "Purchase cancelled");
  await app.setSwitches({ store: "available", purchase: "fails" });
  await app.pressControl("Subscribe");
  await captureScreen(app, "paywall-failed", "did not go through");
  await app.setSwitches({ purchase: "pending" });
  await app.pressControl("Subscribe");
  await captureScreen(app, "paywall-pending", "Waiting for approval");
  await app.pressControl("Restore");
  await captureScreen(app, "paywall-nothing-to-restore", "no subscription to restore");
});

test("settings", async ({ app }) => {
  await app.pressControl("Settings");
  await captureScreen(app, "settings-free", "Not subscribed");
  for (const [control, name, expectedText] of [
    ["Get Facewise Pro", "paywall-from-settings", "$3.99"],
    ["How your photo is used", "welcome-replay", "measured on your phone"],
    ["Privacy policy", "privacy-policy", "What stays on your phone"],
    ["Terms of use", "terms-of-use", "Contact"],
    ["Licences", "licences", "MIT"],
  ]) {
    await app.pressControl(control);
    await captureScreen(app, name, expectedText);
    await app.pressControl(/^(Back|Close)$/);
  }
  await app.pressControl("Delete all my data");
  await captureScreen(app, "settings-delete", "Delete all your data?");
  await app.pressControl("Cancel");
  await app.pressControl("Restore purchases");
  await captureScreen(app, "settings-nothing-to-restore", "no subscription to restore");
  await app.setSwitches({ store: "unavailable" });
  await app.pressControl("Restore purchases");
  await captureScreen(app, "settings-restore-failed", "Nothing was restored");
  await app.setSwitches({ store: "available", subscription: "restorable" });
  await app.pressControl("Restore purchases");
  await captureScreen(app, "settings-restored", "Pro is restored");
  await app.getText("Pro is restored").waitFor({ state: "hidden" });
  await captureScreen(app, "settings-pro", "Active");
});
