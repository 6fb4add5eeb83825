import { SCORES_BY_SHAPE } from "@facewise/face/test";
import { screen, within } from "@testing-library/react-native";
import { getLookTitle, getSuggestedLooks } from "../../../src/features/looks/domain/catalog";
import {
  choosePhoto,
  createDevice,
  createFreeDevice,
  createInstalledDevice,
  createPhoto,
  createPreviewImage,
  createProDevice,
  deleteAllData,
  dispatchSystemEvent,
  dragDivider,
  getPreviewLayer,
  INSTALL_ID,
  launchApp,
  listLabels,
  openLook,
  openPreview,
  openTab,
  passWelcome,
  pressButton,
  pressControl,
  queryButton,
  queryDivider,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  restartApp,
  seedPreview,
  startGesture,
  startTryOn,
  waitForRender,
  WINDOW_WIDTH,
} from "../../helpers";

describe("check 1: fresh install, airplane mode", () => {
  async function analyzePhotoOffline() {
    const device = createDevice();
    device.network.setOnline(false);
    await launchApp(device);
    await passWelcome();
    await choosePhoto(device, createPhoto({ scores: SCORES_BY_SHAPE.heart }));
    return device;
  }

  it("shows a shape and all four metric values", async () => {
    await analyzePhotoOffline();

    expect(queryHeading("Heart")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Length to width/)).toHaveTextContent(/1\.36/);
    expect(screen.getByLabelText(/^Jaw to cheekbones/)).toHaveTextContent(/0\.68/);
    expect(screen.getByLabelText(/^Forehead to cheekbones/)).toHaveTextContent(/1\.02/);
    expect(screen.getByLabelText(/^Jawline/)).toHaveTextContent(/138°/);
  });

  it("sends no request to the preview server or the store", async () => {
    const device = await analyzePhotoOffline();

    expect(device.network.requests).toEqual([]);
    expect(device.billing.countStoreCalls()).toBe(0);
  });
});

describe("check 2: photo containing two faces", () => {
  it('shows "One face only" and creates no analysis', async () => {
    const device = createInstalledDevice();
    await launchApp(device);

    await choosePhoto(device, createPhoto({ faceCount: 2 }));

    expect(screen.getByText("One face only.")).toBeOnTheScreen();
    expect(readRecords(device, "analysis")).toEqual([]);
  });
});

describe("check 3: photo whose metrics give length/width 1.6", () => {
  it.each(["scores", "measuredMetrics"])(
    "is oblong with rule 1 matched, for 1.6 in %s",
    async (field) => {
      const device = createInstalledDevice();
      await launchApp(device);

      await choosePhoto(device, createPhoto({ [field]: { lengthWidthRatio: 1.6 } }));

      expect(queryHeading("Oblong")).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Length to width/)).toHaveTextContent(/1\.60/);
      expect(listLabels(/: Matched/)).toEqual([expect.stringMatching(/^Rule 1, Oblong/)]);
    },
  );
});

describe("check 4: square result", () => {
  it.each([
    ["Frames", "frame"],
    ["Beards", "beard"],
    ["Haircuts", "haircut"],
  ] as const)("lists suggested %s, each with an effect line", async (heading, category) => {
    const looks = getSuggestedLooks("square", category);
    const device = createInstalledDevice();
    await launchApp(device);

    await choosePhoto(device, createPhoto({ scores: SCORES_BY_SHAPE.square }));

    expect(queryHeading(heading)).toBeOnTheScreen();
    expect(looks).not.toHaveLength(0);
    for (const look of looks) {
      const card = screen.getByLabelText(new RegExp(`^${getLookTitle(look)}\\. \\S`));
      expect(within(card).getByText(look.effectText.square)).toBeOnTheScreen();
    }
  });
});

describe("check 5: non-Pro user, Try on", () => {
  it("opens the Paywall", async () => {
    const device = createFreeDevice();
    await launchApp(device);

    await startTryOn("Buzz cut");

    expect(queryButton("Subscribe")).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  it("starts the preview automatically after a sandbox purchase", async () => {
    const device = createFreeDevice();
    await launchApp(device);
    await startTryOn("Buzz cut");

    await pressButton("Subscribe");
    await waitForRender(device);

    expect(queryDivider()).toBeOnTheScreen();
    expect(readDisplayedFiles(device)).toEqual([
      createPhoto(),
      createPreviewImage("haircut-buzz-cut"),
    ]);
  });
});

describe("check 6: Pro user with 49 previews today", () => {
  it('makes one preview, then shows "Daily limit reached (50)"', async () => {
    const device = createProDevice();
    device.server.setUsageCount(INSTALL_ID, 49);
    await launchApp(device);

    await startTryOn("Buzz cut");
    await waitForRender(device);
    expect(queryDivider()).toBeOnTheScreen();

    await pressButton("Back");
    await pressButton("Back");
    await openLook("Light stubble");
    expect(
      screen.getByText("Daily limit reached (50). Resets at midnight local time."),
    ).toBeOnTheScreen();
    expect(queryButton("Try on my face")).toBeDisabled();
  });
});

describe("check 7: Pro user, server returns failed", () => {
  async function failPreview() {
    const device = createProDevice();
    device.server.setUsageCount(INSTALL_ID, 10);
    device.server.jobErrorCode = "render_failed";
    await launchApp(device);
    await startTryOn("Buzz cut");
    await waitForRender(device);
  }

  it("shows the preview as failed, with Try again", async () => {
    await failPreview();

    expect(screen.getByText("This preview failed")).toBeOnTheScreen();
    expect(queryButton("Try again")).toBeEnabled();
  });

  it("leaves the daily count unchanged", async () => {
    await failPreview();

    await pressButton("Back");
    await openLook("Light stubble");

    expect(screen.getByText("40 of 50 previews left today")).toBeOnTheScreen();
  });
});

describe("check 8: Compare screen", () => {
  beforeEach(async () => {
    const device = createProDevice();
    seedPreview(device);
    await launchApp(device);
    await openPreview("Buzz cut");
  });

  it("shows 80% preview after dragging the divider to 20%", async () => {
    await dragDivider(20);

    expect(queryDivider()).toHaveAccessibilityValue({ now: 20, text: "80% preview" });
    expect(getPreviewLayer()).toHaveAnimatedStyle({
      transform: [{ translateX: 0.2 * WINDOW_WIDTH }],
    });
  });

  it("shows only the original during a press-and-hold", async () => {
    await startGesture("hold");

    expect(getPreviewLayer()).toHaveAnimatedStyle({ opacity: 0 });
  });
});

describe("check 9: heart a preview, go offline, restart", () => {
  it("shows the image in the Gallery", async () => {
    const device = createProDevice();
    await launchApp(device);
    await startTryOn("Buzz cut");
    await waitForRender(device);
    await pressControl("switch", "Favourite");

    await dispatchSystemEvent(() => device.network.setOnline(false));
    await restartApp(device);
    await openTab("Gallery");

    expect(readDisplayedFiles(device)).toEqual([createPreviewImage("haircut-buzz-cut")]);
  });
});

describe("check 10: camera permission denied", () => {
  async function openCaptureWithoutPermission() {
    const device = createInstalledDevice();
    device.camera.isPermissionGranted = false;
    await launchApp(device);
    await pressButton("Take photo");
    return device;
  }

  it("shows the message and Open Settings", async () => {
    const device = await openCaptureWithoutPermission();

    await pressButton("Open Settings");

    expect(queryHeading("Camera access is off")).toBeOnTheScreen();
    expect(device.systemUi.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("still analyses a photo from Choose photo", async () => {
    const device = await openCaptureWithoutPermission();

    await choosePhoto(device);

    expect(queryHeading("Oval")).toBeOnTheScreen();
  });
});

describe("check 11: Delete all my data", () => {
  it("empties Home and the Gallery", async () => {
    const device = createProDevice();
    seedPreview(device, { isFavourite: true });
    await launchApp(device);

    await deleteAllData();
    expect(queryHeading("Add a front-facing photo to begin")).toBeOnTheScreen();

    await openTab("Gallery");
    expect(screen.getByText("Tap the heart on a preview to keep it here.")).toBeOnTheScreen();
  });
});
