import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  choosePhoto,
  createProDevice,
  deferNextCall,
  deleteAllData,
  dispatchSystemEvent,
  INSTALL_ID,
  launchApp,
  listFiles,
  listKeys,
  pressButton,
  pressSheetButton,
  queryButton,
  queryHeading,
  readRecords,
  restartApp,
  seedPreview,
  setSwitch,
  startTryOn,
  swipeToWelcomePanel,
  waitForRender,
  type FakeDevice,
} from "../../helpers";

let device: FakeDevice;

describe("Settings", () => {
  beforeEach(async () => {
    device = createProDevice();
    await launchApp(device);
    await pressButton("Settings");
  });

  it.each([
    [true, "Facewise Pro is restored."],
    [false, "This store account has no subscription to restore."],
  ])("reports a restore that returns isPro %s", async (isPro, expectedMessage) => {
    device.billing.isPro = isPro;

    await pressButton("Restore purchases");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("reports a failed restore and keeps Pro", async () => {
    device.billing.restore.mockRejectedValueOnce(new Error("Billing service disconnected"));

    await pressButton("Restore purchases");

    expect(screen.getByText(/^Nothing was restored/)).toBeOnTheScreen();
    expect(screen.getByText("Active")).toBeOnTheScreen();
  });

  it("opens the store's subscription management", async () => {
    await pressButton("Manage subscription");

    expect(device.billing.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });

  it("hides beards from the suggestions, also after a restart", async () => {
    await setSwitch("Show beards", false);

    await restartApp(device);

    expect(queryButton(/^Buzz cut/)).toBeOnTheScreen();
    expect(queryButton(/^Light stubble/)).not.toBeOnTheScreen();
  });

  it("reverts a switch whose write fails", async () => {
    device.keyValueStore.failingKeyPrefix = "preferences";

    await setSwitch("Show beards", false);

    expect(screen.getByText(/^That setting could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Show beards" })).toBeChecked();
  });

  it("replays Welcome without replacing the install ID", async () => {
    await pressButton("How your photo is used");
    await swipeToWelcomePanel(2);

    await pressButton("Done");

    expect(queryHeading("Settings")).toBeOnTheScreen();
    expect(readRecords(device, "install")).toMatchObject([{ id: INSTALL_ID }]);
  });
});

describe("Delete all my data", () => {
  function expectNoLocalData() {
    expect(listKeys(device)).toEqual(["install"]);
    expect(device.keyValueStore.entries.get("install")).not.toContain(INSTALL_ID);
    expect(listFiles(device)).toEqual([]);
  }

  function expectNoRemoteData() {
    expect(device.server.jobs.size).toBe(0);
    expect(device.server.getUsageCount(INSTALL_ID)).toBe(0);
  }

  async function leavePreviewPending() {
    await startTryOn("Light stubble");
    await pressButton("Back");
  }

  /** Returns the Authorization header of the upload. */
  async function uploadNewPhoto() {
    await choosePhoto(device);
    await startTryOn("Buzz cut");
    await pressSheetButton("Agree and continue");
    return device.network.listRequests("POST")[0].headers.get("Authorization");
  }

  beforeEach(async () => {
    device = createProDevice();
    seedPreview(device, { isFavourite: true });
    device.server.setUsageCount(INSTALL_ID, 1);
    await launchApp(device);
  });

  it("says that it does not cancel Pro", async () => {
    await pressButton("Settings");

    await pressButton("Delete all my data");

    expect(screen.getByText(/does not cancel a Pro subscription/)).toBeOnTheScreen();
  });

  it("leaves nothing of the old install, corrupt records and caches included", async () => {
    device.keyValueStore.entries.set(seedPreview(device).key, "{");
    device.fileStore.createTemporaryFile("shared copy");

    await deleteAllData();

    expectNoLocalData();
    expectNoRemoteData();
  });

  it("aborts an upload in flight", async () => {
    device.network.requestDelayMs = 2_000;
    await leavePreviewPending();
    device.network.requestDelayMs = 0;

    await deleteAllData();
    await advanceTime(3_000);

    expectNoLocalData();
    expectNoRemoteData();
  });

  it("removes a job that is rendering", async () => {
    device.server.renderDurationMs = 2_000;
    await leavePreviewPending();

    await deleteAllData();
    await waitForRender(device);

    expectNoLocalData();
    expectNoRemoteData();
  });

  it("removes a download that completes despite its abort", async () => {
    device.fileStore.downloadFile.mockImplementation(async ({ fileName }) => {
      device.fileStore.files.set(fileName, "late result");
      return 200;
    });
    const finishDownload = deferNextCall(device.fileStore.downloadFile);
    await leavePreviewPending();
    await waitForRender(device);

    await deleteAllData();
    await finishDownload();

    expectNoLocalData();
  });

  it("deletes locally when offline, and says when the server's copies expire", async () => {
    await dispatchSystemEvent(() => device.network.setOnline(false));

    await deleteAllData();

    expectNoLocalData();
    expect(screen.getByText(/within 24 hours/)).toBeOnTheScreen();
  });

  it("stops waiting for an unresponsive server after 8 s", async () => {
    // Node's AbortSignal.timeout ignores fake timers.
    jest.spyOn(AbortSignal, "timeout").mockImplementationOnce((delayMs) => {
      const controller = new AbortController();
      setTimeout(() => controller.abort(), delayMs);
      return controller.signal;
    });
    device.network.requestDelayMs = Infinity;

    await deleteAllData();
    await advanceTime(8_000);

    expect(screen.getByText(/server could not be reached/)).toBeOnTheScreen();
  });

  it("reports a file that cannot be deleted, and deletes it on a second attempt", async () => {
    device.fileStore.deleteFile.mockRejectedValueOnce(new Error("EBUSY"));
    await deleteAllData();
    expect(screen.getByText(/^Some of your data could not be deleted/)).toBeOnTheScreen();

    await pressButton("Back");
    await deleteAllData();

    expectNoLocalData();
  });

  it("keeps Pro under a new install ID", async () => {
    await deleteAllData();

    const [install] = readRecords(device, "install");
    expect(await uploadNewPhoto()).toBe(`Bearer ${install.id}`);
  });

  it("never sends the old install ID again when the new one cannot be written", async () => {
    device.keyValueStore.failingKeyPrefix = "install";
    await deleteAllData();
    await pressButton("Back");

    expect(await uploadNewPhoto()).not.toContain(INSTALL_ID);
  });
});
