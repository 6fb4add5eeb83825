import { screen } from "@testing-library/react-native";
import { FileWriteError } from "../../../src/app/services/storage";
import {
  advanceTime,
  createPhoto,
  createPreviewImage,
  createProDevice,
  dispatchSystemEvent,
  HOUR_MS,
  INSTALL_ID,
  interruptConnection,
  launchApp,
  openPreview,
  pressButton,
  queryButton,
  queryDivider,
  readDisplayedFiles,
  restartApp,
  setAppState,
  startTryOn,
  waitForRender,
  type FakeDevice,
} from "../../helpers";

let device: FakeDevice;

beforeEach(async () => {
  device = createProDevice();
  await launchApp(device);
});

function expectPreviewOnCompare() {
  expect(queryDivider()).toBeOnTheScreen();
  expect(readDisplayedFiles(device)).toContain(createPreviewImage("haircut-buzz-cut"));
}

function expectPreviewCountedOnce() {
  expectPreviewOnCompare();
  expect(device.server.getUsageCount(INSTALL_ID)).toBe(1);
}

describe("polling", () => {
  it.each([true, false])("polls every 2 s when supportsLongPolling is %s", async (isSupported) => {
    device.server.supportsLongPolling = isSupported;
    device.server.renderDurationMs = 10_000;
    await startTryOn("Buzz cut");

    await advanceTime(7_000);

    const [submission, ...polls] = device.network.requests;
    const offsetsSeconds = polls.map(({ sentAt }) => (sentAt - submission.sentAt) / 1_000);
    expect(offsetsSeconds.map(Math.round)).toEqual([0, 2, 4, 6]);
  });

  it("opens Compare as the render ends, between two polls", async () => {
    device.server.renderDurationMs = 2_500;
    await startTryOn("Buzz cut");

    await advanceTime(2_500);

    expectPreviewOnCompare();
  });

  it("times out after 60 s without a response", async () => {
    device.network.responseDelayMs = Infinity;
    await startTryOn("Buzz cut");

    await advanceTime(59_800);
    expect(queryButton("Making your preview…")).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.getByText("This preview took too long")).toBeOnTheScreen();
  });

  it("sends nothing in the background", async () => {
    device.server.renderDurationMs = 10_000;
    await startTryOn("Buzz cut");
    await setAppState("background");
    const requestCount = device.network.requests.length;

    await advanceTime(5_000);

    expect(device.network.requests).toHaveLength(requestCount);
  });
});

describe("an interrupted preview", () => {
  it("finishes after the user leaves the look, without opening Compare", async () => {
    await startTryOn("Buzz cut");
    await pressButton("Back");
    expect(queryButton("Preview: Buzz cut, In progress")).toBeOnTheScreen();

    await waitForRender(device);

    expect(queryButton("Preview: Buzz cut, Today")).toBeOnTheScreen();
  });

  it("finishes alongside a second preview", async () => {
    await startTryOn("Buzz cut");
    await pressButton("Back");
    await startTryOn("Light stubble");
    await pressButton("Back");

    await waitForRender(device);

    expect(readDisplayedFiles(device)).toEqual([
      createPhoto(),
      createPreviewImage("beard-light-stubble"),
      createPreviewImage("haircut-buzz-cut"),
    ]);
  });

  it("resumes in the foreground, after longer than the timeout", async () => {
    await startTryOn("Buzz cut");

    await setAppState("background");
    await dispatchSystemEvent(() => jest.advanceTimersByTime(HOUR_MS));
    await setAppState("active");

    expectPreviewCountedOnce();
  });

  it("resumes after a restart, without a second upload", async () => {
    await startTryOn("Buzz cut");

    await restartApp(device, { closedDurationMs: HOUR_MS });
    await openPreview("Buzz cut");

    expectPreviewOnCompare();
    expect(device.network.listRequests("POST")).toHaveLength(1);
  });

  it("is counted once when a restart loses the response to its upload", async () => {
    device.network.responseDelayMs = Infinity;
    await startTryOn("Buzz cut");
    device.network.responseDelayMs = 0;

    await restartApp(device, { closedDurationMs: HOUR_MS });
    await openPreview("Buzz cut");

    expectPreviewCountedOnce();
  });

  it("is submitted again when its job has expired", async () => {
    await startTryOn("Buzz cut");
    device.server.jobs.clear();

    await restartApp(device, { closedDurationMs: 25 * HOUR_MS });
    await waitForRender(device);
    await openPreview("Buzz cut");

    expectPreviewOnCompare();
  });

  it("outlasts a connection loss of one second", async () => {
    await startTryOn("Buzz cut");

    await interruptConnection(device, 1_000);
    await advanceTime(1_000);

    expectPreviewCountedOnce();
  });

  it.each([
    [500, "internal_error"],
    [503, "service_unavailable"],
  ])("outlasts one response with status %i", async (status, code) => {
    device.server.renderDurationMs = 3_500;
    await startTryOn("Buzz cut");

    jest.mocked(fetch).mockResolvedValueOnce(Response.json({ code, message: code }, { status }));
    await waitForRender(device);

    expectPreviewCountedOnce();
  });

  it("finishes when the cached status and quota cannot be written", async () => {
    device.keyValueStore.failingKeyPrefix = "install";

    await startTryOn("Buzz cut");
    await waitForRender(device);

    expectPreviewCountedOnce();
  });
});

describe("Try again", () => {
  it("is counted once after a timeout", async () => {
    device.network.responseDelayMs = Infinity;
    await startTryOn("Buzz cut");
    await advanceTime(60_000);
    device.network.responseDelayMs = 0;

    await pressButton("Try again");

    expectPreviewCountedOnce();
  });

  it("is counted once after a failed job", async () => {
    device.server.jobErrorCode = "render_failed";
    await startTryOn("Buzz cut");
    await waitForRender(device);
    device.server.jobErrorCode = undefined;

    await pressButton("Try again");
    await waitForRender(device);

    expectPreviewCountedOnce();
  });

  it("fetches the day's last preview after a lost connection", async () => {
    device.server.setUsageCount(INSTALL_ID, 49);
    await startTryOn("Buzz cut");
    await interruptConnection(device);
    expect(screen.getByText("We could not reach our server")).toBeOnTheScreen();

    await pressButton("Try again");

    expectPreviewOnCompare();
  });
});

describe("a failed preview", () => {
  it("never shows a partial download", async () => {
    device.fileStore.downloadFile.mockImplementation(async ({ fileName }) => {
      device.fileStore.files.set(fileName, "partial");
      throw new Error("The download wrote 7 of 100 bytes");
    });
    await startTryOn("Buzz cut");
    await advanceTime(3_000);

    await restartApp(device);

    expect(queryButton("Preview: Buzz cut, Failed")).toBeOnTheScreen();
    expect(readDisplayedFiles(device)).not.toContain("partial");
  });

  it("says what to change and offers a new photo when the photo is the cause", async () => {
    device.server.jobErrorCode = "head_covered";
    await startTryOn("Buzz cut");
    await waitForRender(device);
    expect(screen.getByText("Your hair is covered")).toBeOnTheScreen();

    await pressButton("Use a new photo");

    expect(queryButton("Shutter")).toBeOnTheScreen();
  });

  it("reports a missing photo", async () => {
    device.fileStore.files.clear();

    await startTryOn("Buzz cut");

    expect(screen.getByText("Your photo is no longer on this phone")).toBeOnTheScreen();
  });

  it("reports storage that fills up during the download", async () => {
    device.fileStore.downloadFile.mockRejectedValue(new FileWriteError("No space left on device"));

    await startTryOn("Buzz cut");
    await waitForRender(device);

    expect(screen.getByText("This preview could not be saved")).toBeOnTheScreen();
  });

  it("reports storage that fills up during the render", async () => {
    await startTryOn("Buzz cut");

    device.keyValueStore.failingKeyPrefix = "";
    await waitForRender(device);

    expect(screen.getByText("This preview could not be saved")).toBeOnTheScreen();
  });
});
