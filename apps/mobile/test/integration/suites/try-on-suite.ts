import { screen } from "@testing-library/react-native";
import { SANDBOX_RECEIPT } from "../../fakes/fake-billing";
import {
  advanceTime,
  createPhoto,
  createPreviewImage,
  createProDevice,
  deferNextCall,
  deleteLatestAnalysis,
  dispatchSystemEvent,
  doubleTapButton,
  HOUR_MS,
  INSTALL_ID,
  launchApp,
  listImages,
  openLook,
  openPreview,
  pressButton,
  pressControl,
  pressSheetButton,
  queryButton,
  queryDivider,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  restartApp,
  seedAnalysis,
  seedConsent,
  seedInstall,
  seedPreview,
  setSwitch,
  startTryOn,
  waitForRender,
  type FakeDevice,
} from "../../helpers";

let device: FakeDevice;

beforeEach(() => {
  device = createProDevice();
});

describe("a preview request", () => {
  beforeEach(() => launchApp(device));

  it("sends only the look, the photo, the receipt and the east-positive UTC offset", async () => {
    const offsetSpy = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-330);
    await startTryOn("Buzz cut");
    offsetSpy.mockRestore();

    expect(device.network.listRequests("POST")[0].body).toEqual({
      lookId: "haircut-buzz-cut",
      photoBase64: btoa(createPhoto()),
      receipt: SANDBOX_RECEIPT,
      utcOffsetMinutes: 330,
    });
  });

  it("shows progress over the user's photo", async () => {
    await startTryOn("Buzz cut");

    expect(screen.getByRole("progressbar", { name: "Making your preview" })).toBeOnTheScreen();
    expect(readDisplayedFiles(device)).toEqual([createPhoto()]);
  });

  it("makes one job on a double tap", async () => {
    await openLook("Buzz cut");
    const finishWrite = deferNextCall(device.keyValueStore.setItem);

    await doubleTapButton("Try on my face");
    await finishWrite();

    expect(device.network.listRequests("POST")).toHaveLength(1);
  });

  it("deletes the result on the server once it is stored", async () => {
    await startTryOn("Buzz cut");
    expect(device.server.jobs.size).toBe(1);

    await waitForRender(device);

    expect(device.server.jobs.size).toBe(0);
  });

  it("uploads nothing when its record cannot be written", async () => {
    device.keyValueStore.failingKeyPrefix = "preview";

    await startTryOn("Buzz cut");

    expect(screen.getByText(/^The preview could not be started/)).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  it("needs a connection", async () => {
    await openLook("Buzz cut");

    await dispatchSystemEvent(() => device.network.setOnline(false));
    expect(queryButton("Previews need a connection")).toBeDisabled();

    await dispatchSystemEvent(() => device.network.setOnline(true));
    expect(queryButton("Try on my face")).toBeEnabled();
  });
});

describe("a look that is already rendered", () => {
  beforeEach(() => {
    seedPreview(device, { lookId: "frame-round", finishId: "honey" });
  });

  it("reopens without a request", async () => {
    await launchApp(device);
    await openLook("Round frames");

    await pressButton("View my preview");

    expect(queryDivider()).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  it("is rendered again in another finish", async () => {
    await launchApp(device);
    await openLook("Round frames");

    await pressControl("radio", "Clear");
    await pressButton("Try on my face");
    await waitForRender(device);

    expect(readDisplayedFiles(device)).toContain(createPreviewImage("frame-round", "clear"));
  });

  it("is offered again for another photo", async () => {
    seedAnalysis(device);
    await launchApp(device);

    await openLook("Round frames");

    expect(queryButton("Try on my face")).toBeEnabled();
  });
});

describe("finishes", () => {
  beforeEach(() => launchApp(device));

  it("selects a frame's first finish by default", async () => {
    await openLook("Round frames");

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Honey");
  });

  it("shows the picture and the shop note of the selected finish", async () => {
    await openLook("Round frames");

    await pressControl("radio", "Tortoiseshell");

    expect(listImages()[0].props.source.testUri).toContain("frame-round-tortoiseshell");
    expect(screen.getByText("Tortoiseshell")).toBeOnTheScreen();
  });

  it("offers none for a haircut", async () => {
    await openLook("Buzz cut");

    expect(screen.queryAllByRole("radio")).toHaveLength(0);
  });
});

describe("upload consent", () => {
  beforeEach(() => seedConsent(device, false));

  it("sends nothing after Not now", async () => {
    await launchApp(device);
    await startTryOn("Buzz cut");

    await pressSheetButton("Not now");

    expect(device.network.requests).toEqual([]);
    expect(readRecords(device, "preview")).toEqual([]);
  });

  it("is asked once, also across a restart", async () => {
    await launchApp(device);
    await startTryOn("Buzz cut");
    await pressSheetButton("Agree and continue");
    await restartApp(device);

    await startTryOn("Light stubble");

    expect(device.server.getUsageCount(INSTALL_ID)).toBe(2);
  });

  it("is asked before the Paywall", async () => {
    device.billing.isPro = false;
    seedInstall(device, { isPro: false });
    await launchApp(device);
    await startTryOn("Buzz cut");

    await pressSheetButton("Agree and continue");

    expect(queryButton("Subscribe")).toBeOnTheScreen();
  });
});

describe("withdrawn consent", () => {
  async function withdrawConsent() {
    await pressButton("Settings");
    await setSwitch("Send my photo for previews", false);
    await pressButton("Back");
  }

  it("is asked for again", async () => {
    await launchApp(device);
    await withdrawConsent();

    await startTryOn("Buzz cut");

    expect(queryHeading("Send your photo for previews?")).toBeOnTheScreen();
  });

  it("stops a pending preview whose photo is not uploaded yet", async () => {
    seedPreview(device, { status: "pending" });
    const finishReceiptLookup = deferNextCall(device.billing.getStatus);
    await launchApp(device);

    await withdrawConsent();
    await finishReceiptLookup();
    await openPreview("Buzz cut");

    expect(screen.getByText("This preview was stopped")).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });
});

describe("the daily limit", () => {
  it("shows the limit text when the server answers 429", async () => {
    device.server.setUsageCount(INSTALL_ID, 50);
    await launchApp(device);

    await startTryOn("Buzz cut");

    expect(screen.getByText(/^Daily limit reached \(50\)/)).toBeOnTheScreen();
  });

  it("resets at midnight while a look is open", async () => {
    jest.setSystemTime(new Date().setHours(23, 59, 58));
    device.server.setUsageCount(INSTALL_ID, 50);
    await launchApp(device);
    await startTryOn("Buzz cut");
    await pressButton("Dismiss");
    expect(queryButton("Try on my face")).toBeDisabled();

    await advanceTime(2_000);

    expect(queryButton("Try on my face")).toBeEnabled();
  });

  it("is not reported on the day after a refusal", async () => {
    device.server.setUsageCount(INSTALL_ID, 50);
    await launchApp(device);
    await startTryOn("Buzz cut");

    await restartApp(device, { closedDurationMs: 24 * HOUR_MS });
    await openLook("Buzz cut");

    expect(screen.queryByText(/^Daily limit reached/)).not.toBeOnTheScreen();
  });

  it("does not count a preview that is deleted before it finishes", async () => {
    seedAnalysis(device);
    device.server.setUsageCount(INSTALL_ID, 49);
    device.server.renderDurationMs = 10_000;
    await launchApp(device);
    await startTryOn("Buzz cut");
    await pressButton("Back");

    await deleteLatestAnalysis();
    await openLook("Buzz cut");

    expect(screen.getByText("1 of 50 previews left today")).toBeOnTheScreen();
  });
});
