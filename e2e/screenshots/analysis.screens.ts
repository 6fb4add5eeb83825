import { test } from "../support/fixtures";
import {
  createNoFaceFile,
  createTiltedFile,
  createTruncatedFile,
  createTwoFaceFile,
} from "../support/photos";
import { listRecordKeys, readRecord, writeRecord } from "../support/stored-data";
import { captureScreen, captureSection, getPhoto } from "./capture-screen";

/** An oval face just below the oblong threshold of `lengthWidthRatio`. */
const NEAR_THRESHOLD_RESULT = {
  shape: "oval",
  lengthWidthRatio: 1.49,
  jawCheekRatio: 0.85,
  foreheadCheekRatio: 0.9,
};

test("first launch", async ({ app }) => {
  await captureScreen(app, "welcome-1-privacy", "measured on your phone");
  await app.showNextPanel(2);
  await captureScreen(app, "welcome-2-shapes", "Seven shapes");
  await app.showNextPanel(3);
  await captureScreen(app, "welcome-3-try-on", "24 looks");
  await app.pressControl("Start");
  await captureScreen(app, "home-empty", "Add a front-facing photo");
  await app.openTab("Gallery");
  await captureScreen(app, "gallery-empty", "Tap the heart");
  await app.setSwitches({ storage: "unreadable" });
  app.page.removeAllListeners("console");
  await app.launchApp();
  await captureScreen(app, "app-error", "Something went wrong");
});

test("capture", async ({ app }) => {
  await app.passWelcome();
  for (const [camera, name, expectedText] of [
    ["asking", "capture-permission", "Allow the camera"],
    ["denied", "capture-denied", "Camera access is off"],
    ["busy", "capture-busy", "The camera is busy"],
    ["unavailable", "capture-no-camera", "not available"],
    ["sample photo", "capture-live", "Fit your face"],
  ] as const) {
    await app.returnToTabs();
    await app.setSwitches({ camera });
    await app.pressControl("Take photo");
    await captureScreen(app, name, expectedText);
  }

  await app.setSwitches({ storage: "full" });
  await app.pressControl("Shutter");
  await captureScreen(app, "capture-storage-full", "could not be saved");
  await app.setSwitches({ storage: "available", library: "fails" });
  await app.pressControl("Choose photo");
  await captureScreen(app, "capture-library-failed", "could not be loaded");
  await app.setSwitches({ library: "available" });

  for (const [file, name, expectedText] of [
    [await createNoFaceFile(), "capture-no-face", "No face found"],
    [await createTwoFaceFile(), "capture-two-faces", "One face only"],
    [await createTiltedFile(), "capture-not-frontal", "straight on"],
    [await createTruncatedFile(), "capture-unreadable", "could not be opened"],
  ] as const) {
    await app.choosePhoto(file);
    await captureScreen(app, name, expectedText);
  }

  await app.setSwitches({ models: "fail" });
  await app.choosePhoto(await getPhoto());
  await captureScreen(app, "analysing-failed", "did not finish");
  await app.setSwitches({ models: "slow" });
  await app.pressControl("Try again");
  await captureScreen(app, "analysing", "Measuring your face");
});

test("result", async ({ app, page }) => {
  await app.passWelcome();
  await app.setSwitches({ camera: "sample photo" });
  await app.pressControl("Take photo");
  await app.pressControl("Shutter");
  await app.getControl("Retake photo").scrollIntoViewIfNeeded();
  await captureScreen(app, "result-tips", "Retake photo");
  await app.returnToTabs();

  await app.analyzePhoto(await getPhoto());
  await captureScreen(app, "result", "Your result");
  await captureSection(app, "result-measurements", "Measurements");
  await captureSection(app, "result-rules", "Rules checked, in order");
  await captureSection(app, "result-suggestions", "Frames");
  await captureSection(app, "result-end", "Haircuts");
  await app.pressControl("Delete analysis");
  await captureScreen(app, "result-delete", "Delete this analysis?");
  await app.pressControl("Cancel");
  await app.pressControl("How it works");
  await captureSection(app, "how-it-works", "Measured on this phone");

  await app.returnToTabs();
  await captureSection(app, "home-earlier-analyses", "Earlier analyses");
  await app.pressControl("See all analyses");
  await captureScreen(app, "analyses", "All analyses");
  await app.returnToTabs();
  await app.pressControl("All looks");
  await captureScreen(app, "all-looks", "Rectangle");
  await app.pressControl("Beards", "radio");
  await captureScreen(app, "all-looks-beards", "Goatee");
  await app.pressControl("Haircuts", "radio");
  await captureScreen(app, "all-looks-haircuts", "Buzz cut");

  const analysisKeys = (await listRecordKeys(page)).filter((key) => key.startsWith("analysis:"));
  for (const key of analysisKeys) {
    await writeRecord(page, key, { ...(await readRecord(page, key)), ...NEAR_THRESHOLD_RESULT });
  }
  await app.launchApp();
  await captureScreen(app, "home-no-previews", "Picked for you");
  await app.pressControl(/^Your face shape/);
  await captureScreen(app, "result-runner-up", "Close to oblong");
  await captureSection(app, "result-runner-up-looks", "Also worth a try");
});
