import { fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTime,
  createPhoto,
  createPreviewImage,
  createProDevice,
  dragDivider,
  flushUpdates,
  getPreviewLayer,
  launchApp,
  listAnnouncements,
  listFileImages,
  openPreview,
  pressButton,
  pressControl,
  pressSheetButton,
  queryButton,
  queryDivider,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  seedPreview,
  startGesture,
  WINDOW_WIDTH,
  type FakeDevice,
} from "../../helpers";

const SCREEN_TRANSITION_MS = 300;
const PREVIEW_IMAGE = createPreviewImage("frame-round", "black");

const onCommit = jest.fn();
let device: FakeDevice;

beforeEach(async () => {
  device = createProDevice();
  seedPreview(device, { lookId: "frame-round", finishId: "black" });
  await launchApp(device, onCommit);
  await openPreview("Round frames");
});

describe("the divider", () => {
  it("follows a drag without a React render", async () => {
    await advanceTime(SCREEN_TRANSITION_MS);
    onCommit.mockClear();

    const drag = await startGesture("drag");
    await drag.movePointer(60);
    await drag.movePointer(90);

    expect(getPreviewLayer()).toHaveAnimatedStyle({
      transform: [{ translateX: 0.9 * WINDOW_WIDTH }],
    });
    expect(onCommit).not.toHaveBeenCalled();
  });

  it.each([
    [-20, 0],
    [33.3, 33],
    [120, 100],
  ])("reports a drag to %d percent as %i", async (percent, expectedValue) => {
    await dragDivider(percent);

    expect(queryDivider()).toHaveAccessibilityValue({ now: expectedValue });
  });

  it("moves to a tap", async () => {
    await startGesture("tap", 70);

    expect(queryDivider()).toHaveAccessibilityValue({ now: 70 });
  });

  it.each([
    ["increment", 60],
    ["decrement", 40],
  ])("moves from 50 on a screen reader's %s action", async (actionName, expectedValue) => {
    await fireEvent(screen.getByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName },
    });
    await flushUpdates();

    expect(queryDivider()).toHaveAccessibilityValue({ now: expectedValue });
    expect(getPreviewLayer()).toHaveAnimatedStyle({
      transform: [{ translateX: (WINDOW_WIDTH * expectedValue) / 100 }],
    });
  });

  it("shows the preview again when a hold ends", async () => {
    const hold = await startGesture("hold");

    await hold.releasePointer();

    expect(getPreviewLayer()).toHaveAnimatedStyle({ opacity: 1 });
  });
});

describe("the heart", () => {
  it("removes the favourite on a second press", async () => {
    await pressControl("switch", "Favourite");
    expect(screen.getByRole("switch", { name: "Favourite" })).toBeChecked();

    await pressControl("switch", "Favourite");

    expect(readRecords(device, "preview")).toMatchObject([{ isFavourite: false }]);
  });

  it("reports a failed write and stays unchecked", async () => {
    device.keyValueStore.failingKeyPrefix = "preview";

    await pressControl("switch", "Favourite");

    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Favourite" })).not.toBeChecked();
  });
});

describe.each([
  ["Share", "shareImage", /^The picture could not be shared/],
  ["Save", "saveImageToPhotos", /^The picture could not be saved/],
] as const)("%s", (buttonName, methodName, expectedFailure) => {
  it("passes the preview's file to the system", async () => {
    await pressButton(buttonName);

    const [{ imagePath }] = readRecords(device, "preview");
    expect(device.sharing[methodName].mock.calls).toEqual([[imagePath]]);
  });

  it("reports a failure", async () => {
    device.sharing[methodName].mockRejectedValueOnce(new Error("ENOSPC"));

    await pressButton(buttonName);

    expect(screen.getByText(expectedFailure)).toBeOnTheScreen();
  });
});

describe("the outcome of Save", () => {
  it.each([
    ["saved", ["Saved to your photos."]],
    ["permission_denied", [expect.stringContaining("allow photo access")]],
    ["cancelled", []],
  ] as const)("gives the message for %s", async (outcome, expectedMessages) => {
    device.sharing.saveImageToPhotos.mockResolvedValueOnce(outcome);

    await pressButton("Save");

    expect(listAnnouncements()).toEqual(expectedMessages);
  });

  it("is reported for each of two consecutive saves", async () => {
    await pressButton("Save");
    await pressButton("Save");

    expect(listAnnouncements()).toEqual(["Saved to your photos.", "Saved to your photos."]);
  });

  it("disappears within 4 s", async () => {
    await pressButton("Save");
    const toast = screen.getByText("Saved to your photos.");

    await advanceTime(4_000);

    expect(toast).not.toBeOnTheScreen();
  });
});

describe("Delete", () => {
  it("removes the preview's record and file, and closes Compare", async () => {
    await pressButton("Delete");
    await pressSheetButton("Delete preview");

    expect(readRecords(device, "preview")).toEqual([]);
    expect([...device.fileStore.files.values()]).toEqual([createPhoto()]);
    expect(queryHeading("Facewise")).toBeOnTheScreen();
  });
});

describe("a missing file", () => {
  it("can be removed, to try on the same look and finish again", async () => {
    const [, previewImage] = listFileImages();
    await fireEvent(previewImage, "error");
    expect(queryHeading("This picture is missing")).toBeOnTheScreen();

    await pressButton("Remove and open the look");

    expect(queryButton("Try on my face")).toBeEnabled();
    expect(screen.getByRole("radio", { name: "Black" })).toBeChecked();
  });
});

describe("the shop view", () => {
  beforeEach(() => pressButton("Show at the shop"));

  it("shows only the preview, with no divider", () => {
    expect(readDisplayedFiles(device)).toEqual([PREVIEW_IMAGE]);
    expect(queryDivider()).not.toBeOnTheScreen();
  });

  it("keeps the screen awake until it closes", async () => {
    expect(device.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(device.keepAwake.deactivate).not.toHaveBeenCalled();

    await pressButton("Close");

    expect(device.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it("shows the shop notes with the finish until a tap hides them", async () => {
    const finishNote = screen.getByLabelText("Finish: Black");

    await pressButton("Hide notes");

    expect(finishNote).not.toBeOnTheScreen();
  });
});
