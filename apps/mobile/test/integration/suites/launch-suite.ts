import { screen } from "@testing-library/react-native";
import { version as getUuidVersion } from "uuid";
import versionOneRecords from "../../fixtures/records-v1.json";
import {
  choosePhoto,
  createDevice,
  createFreeDevice,
  createInstalledDevice,
  createPhoto,
  createPreviewImage,
  createProDevice,
  deferNextCall,
  HOUR_MS,
  launchApp,
  listFileImages,
  listFiles,
  listKeys,
  listLabels,
  openLatestResult,
  openPreview,
  openTab,
  passWelcome,
  pressButton,
  queryButton,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  restartApp,
  seedAnalysis,
  seedPreview,
  startTryOn,
  waitForRender,
} from "../../helpers";

const READ_ERROR = new Error("Database is locked");

describe("the first launch", () => {
  it("creates the install ID at Start", async () => {
    const device = createDevice();
    await launchApp(device);
    expect(listKeys(device)).toEqual([]);

    await passWelcome();

    expect(getUuidVersion(readRecords(device, "install")[0].id)).toBe(4);
  });

  it("is the only one that shows Welcome", async () => {
    const device = createDevice();
    await launchApp(device);
    await passWelcome();

    await restartApp(device);

    expect(queryHeading("Add a front-facing photo to begin")).toBeOnTheScreen();
  });

  it("stays on Welcome when the install cannot be written", async () => {
    const device = createDevice();
    device.keyValueStore.failingKeyPrefix = "install";
    await launchApp(device);

    await passWelcome();

    expect(screen.getByText(/needs a little free space/)).toBeOnTheScreen();
    expect(queryButton("Start")).toBeEnabled();
  });
});

describe("a later launch", () => {
  it("hides the splash screen once the records are read", async () => {
    const device = createProDevice();
    const finishRead = deferNextCall(device.keyValueStore.getMany);
    await launchApp(device);
    expect(device.systemUi.hideSplashScreen).not.toHaveBeenCalled();

    await finishRead();

    expect(device.systemUi.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it("uses no network up to Result, although online with a stale Pro status", async () => {
    const device = createProDevice();
    seedPreview(device, { status: "failed", remoteJobId: "job-1" });
    jest.advanceTimersByTime(48 * HOUR_MS);

    await launchApp(device);
    await choosePhoto(device);

    expect(device.network.requests).toEqual([]);
    expect(device.billing.countStoreCalls()).toBe(0);
  });

  it("finds the files after the documents directory has moved", async () => {
    const device = createProDevice();
    await launchApp(device);
    await choosePhoto(device);
    await startTryOn("Buzz cut");
    await waitForRender(device);
    const expectedFiles = [createPhoto(), createPreviewImage("haircut-buzz-cut")];

    device.fileStore.directoryUri = "file:///container-2/photos/";
    await restartApp(device);
    await openPreview("Buzz cut");

    expect(readDisplayedFiles(device)).toEqual(expectedFiles);
  });
});

describe("many analyses and favourites", () => {
  async function openLargeGallery() {
    const device = createInstalledDevice();
    for (let index = 0; index < 30; index += 1) {
      seedAnalysis(device);
      seedPreview(device, { isFavourite: true });
    }
    await launchApp(device);
    await openTab("Gallery");
    return device;
  }

  it("reads only the latest analysis's landmarks for Home and the Gallery", async () => {
    const device = await openLargeGallery();

    const readKeys = device.keyValueStore.readKeys.filter((key) => key.startsWith("landmarks"));
    expect(readKeys).toEqual([`landmarks:${readRecords(device, "analysis").at(-1).id}`]);
  });

  it("mounts only the first rows of the Gallery", async () => {
    await openLargeGallery();

    expect(listFileImages()).toHaveLength(8);
  });
});

describe("one corrupt record", () => {
  it.each([
    ["invalid JSON", '{"schemaVersion":1,'],
    ["a later schemaVersion", '{"schemaVersion":2}'],
  ])("skips a preview with %s, and keeps its record and file", async (_cause, json) => {
    const device = createFreeDevice();
    seedPreview(device, { lookId: "beard-goatee" });
    const corruptPreview = seedPreview(device);
    device.keyValueStore.entries.set(corruptPreview.key, json);

    await launchApp(device);

    expect(listLabels(/^Preview:/)).toEqual(["Preview: Goatee, Today"]);
    expect(device.keyValueStore.entries.get(corruptPreview.key)).toBe(json);
    expect(listFiles(device)).toContain(corruptPreview.imagePath);
  });

  it("skips an analysis with its favourites", async () => {
    const device = createFreeDevice();
    seedPreview(device, { lookId: "beard-goatee", isFavourite: true });
    const corruptAnalysis = seedAnalysis(device);
    seedPreview(device, { isFavourite: true });
    device.keyValueStore.entries.set(`analysis:${corruptAnalysis.id}`, "{");
    await launchApp(device);

    await openTab("Gallery");

    expect(listLabels(/^Preview:/)).toEqual(["Preview: Goatee, Today"]);
  });

  it("shows a result whose landmarks are corrupt", async () => {
    const device = createInstalledDevice();
    device.keyValueStore.entries.set(`landmarks:${seedAnalysis(device).id}`, "{");
    await launchApp(device);

    await openLatestResult();

    expect(queryHeading("Oval")).toBeOnTheScreen();
  });

  it("resumes a pending preview once Welcome has replaced a corrupt install", async () => {
    const device = createProDevice();
    seedPreview(device, { status: "pending" });
    device.keyValueStore.entries.set("install", "{");
    await launchApp(device);

    await passWelcome();
    await waitForRender(device);

    expect(queryButton("Preview: Buzz cut, Today")).toBeOnTheScreen();
  });
});

describe("the cleanup at launch", () => {
  it("deletes the files of an import that a crash interrupted", async () => {
    const device = createInstalledDevice();
    deferNextCall(device.faceLandmarker.detectFace);
    await launchApp(device);
    await choosePhoto(device);
    expect(listFiles(device)).toHaveLength(2);

    await restartApp(device);

    expect(listFiles(device)).toEqual([]);
  });
});

describe("the error boundary", () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => undefined);
  });

  async function launchWithUnreadableStorage() {
    const device = createFreeDevice();
    device.keyValueStore.getAllKeys.mockRejectedValueOnce(READ_ERROR);
    await launchApp(device);
    return device;
  }

  it("replaces the splash screen when storage cannot be read", async () => {
    const device = await launchWithUnreadableStorage();

    expect(queryHeading("Something went wrong")).toBeOnTheScreen();
    expect(device.systemUi.hideSplashScreen).toHaveBeenCalled();
  });

  it("catches an error that a screen throws while rendering", async () => {
    const device = createFreeDevice();
    await launchApp(device);
    device.fileStore.getUri = () => {
      throw READ_ERROR;
    };

    await openLatestResult();

    expect(queryHeading("Something went wrong")).toBeOnTheScreen();
  });

  it("shows the user's data on Try again", async () => {
    const device = await launchWithUnreadableStorage();

    await pressButton("Try again");

    expect(readDisplayedFiles(device)).toEqual([createPhoto()]);
  });
});

// The fixture is what version 1 stored. It never changes: a new schema needs a migration.
describe("version 1 records", () => {
  beforeEach(async () => {
    const device = createDevice();
    for (const [key, json] of Object.entries(versionOneRecords)) {
      device.keyValueStore.entries.set(key, json);
    }
    jest.setSystemTime(new Date("2026-06-10T12:05:00Z"));
    device.network.requestDelayMs = Infinity;
    await launchApp(device);
  });

  it("open the analysis with its verdict", async () => {
    await openLatestResult();

    expect(queryHeading("Square")).toBeOnTheScreen();
    expect(listLabels(/: Matched/)).toEqual([
      expect.stringMatching(/^Rule 5, Square.* 1\.15,.* 0\.95,.* 122°,/),
    ]);
  });

  it("open the landmarks", async () => {
    await openLatestResult();

    expect(screen.getByText("Cheeks", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("open a preview of each status", () => {
    expect(listLabels(/^Preview:/)).toEqual([
      "Preview: Goatee, In progress",
      "Preview: Buzz cut, Failed",
      "Preview: Round frames, Tortoiseshell, Today",
    ]);
  });

  it("open the favourite", async () => {
    await openTab("Gallery");

    expect(listLabels(/^Preview:/)).toEqual(["Preview: Round frames, Tortoiseshell, Today"]);
  });

  it("open the install and the preferences", async () => {
    await pressButton("Settings");

    expect(screen.getByText("48 of 50")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Show beards" })).not.toBeChecked();
    expect(screen.getByRole("switch", { name: "Send my photo for previews" })).toBeChecked();
  });
});
