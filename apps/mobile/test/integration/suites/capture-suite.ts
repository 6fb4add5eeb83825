import { act, screen } from "@testing-library/react-native";
import { UNREADABLE_PHOTO } from "../../fakes/fake-photos";
import {
  choosePhoto,
  createInstalledDevice,
  createPhoto,
  deferNextCall,
  doubleTapButton,
  launchApp,
  listFiles,
  listKeys,
  pressButton,
  queryButton,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  setAppState,
  type FakeDevice,
} from "../../helpers";

let device: FakeDevice;

beforeEach(async () => {
  device = createInstalledDevice();
  await launchApp(device);
});

function expectNothingStored() {
  expect(listKeys(device)).toEqual(["install"]);
  expect(listFiles(device)).toEqual([]);
}

describe("a photo that cannot be analysed", () => {
  it.each([
    ["no face", createPhoto({ faceCount: 0 }), "No face found — use a clear, front-facing photo."],
    ["two faces", createPhoto({ faceCount: 2 }), "One face only."],
    ["a yaw of 16 degrees", createPhoto({ yawDeg: 16 }), "Face the camera straight on."],
    ["a roll of -16 degrees", createPhoto({ rollDeg: -16 }), "Face the camera straight on."],
    ["an unreadable file", UNREADABLE_PHOTO, "That photo could not be opened."],
  ])("explains %s and stores nothing", async (_cause, photo, expectedMessage) => {
    await choosePhoto(device, photo);

    expect(queryHeading(expectedMessage)).toBeOnTheScreen();
    expectNothingStored();
  });

  it("explains a failed write of the photo and deletes the partial file", async () => {
    device.photoImporter.importPhoto.mockImplementationOnce(async (_sourceUri, fileName) => {
      device.fileStore.files.set(fileName, "partial");
      throw new Error("ENOSPC");
    });

    await choosePhoto(device);

    expect(queryHeading("That photo could not be saved.")).toBeOnTheScreen();
    expectNothingStored();
  });

  it.each(["landmarks", "analysis"])(
    "explains a failed write of the %s record and stores nothing",
    async (keyPrefix) => {
      device.keyValueStore.failingKeyPrefix = keyPrefix;

      await choosePhoto(device);

      expect(queryHeading("That photo could not be saved.")).toBeOnTheScreen();
      expectNothingStored();
    },
  );

  it("does not ask for the camera after a library photo", async () => {
    await choosePhoto(device, createPhoto({ faceCount: 0 }));

    expect(device.camera.requestPermission).not.toHaveBeenCalled();
  });

  it("leaves the error out of the history once another photo succeeds", async () => {
    await choosePhoto(device, createPhoto({ faceCount: 0 }));
    await choosePhoto(device);

    await pressButton("Back");

    expect(queryButton(/^Your face shape: Oval/)).toBeOnTheScreen();
  });
});

describe("the photo library", () => {
  it("keeps one stored photo and no temporary file", async () => {
    await choosePhoto(device);

    expect(listFiles(device)).toEqual([readRecords(device, "analysis")[0].photoPath]);
  });

  it("stays on Home when the user cancels", async () => {
    device.photoPicker.pickPhoto.mockResolvedValueOnce(undefined);

    await pressButton("Choose photo");

    expect(queryHeading("Add a front-facing photo to begin")).toBeOnTheScreen();
  });

  it("explains a library failure", async () => {
    device.photoPicker.pickPhoto.mockRejectedValueOnce(new Error("Asset download failed"));

    await pressButton("Choose photo");

    expect(queryHeading("That photo could not be loaded.")).toBeOnTheScreen();
  });

  it("deletes the copy that a library failure leaves", async () => {
    device.photoPicker.pickPhoto.mockImplementationOnce(async () => {
      device.fileStore.createTemporaryFile(createPhoto());
      throw new Error("No space left on device");
    });

    await pressButton("Choose photo");

    expect(device.fileStore.temporaryFiles.size).toBe(0);
  });

  it("opens once on a double tap", async () => {
    deferNextCall(device.photoPicker.pickPhoto);

    await doubleTapButton("Choose photo");

    expect(device.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });
});

describe("the camera", () => {
  it("analyses the captured photo and deletes its temporary file", async () => {
    await pressButton("Take photo");
    await pressButton("Shutter");

    expect(queryHeading("Oval")).toBeOnTheScreen();
    expect(device.fileStore.temporaryFiles.size).toBe(0);
  });

  it("explains the permission prompt while it is open", async () => {
    device.camera.isPermissionGranted = false;
    deferNextCall(device.camera.requestPermission);

    await pressButton("Take photo");

    expect(queryHeading("Allow the camera")).toBeOnTheScreen();
  });

  it("starts once the user returns from granting permission in the system settings", async () => {
    device.camera.isPermissionGranted = false;
    await pressButton("Take photo");

    await setAppState("background");
    device.camera.isPermissionGranted = true;
    await setAppState("active");

    expect(queryButton("Shutter")).toBeEnabled();
  });

  it("offers the back camera when the front camera is unavailable", async () => {
    device.camera.availableFacings = ["back"];
    await pressButton("Take photo");

    await pressButton("Try the other camera");

    expect(screen.getByTestId("back-camera")).toBeOnTheScreen();
  });

  it("says that the camera is busy while another app uses it", async () => {
    await pressButton("Take photo");

    await act(() => device.camera.viewCallbacks?.onInterrupted());

    expect(screen.getByText("The camera is busy")).toBeOnTheScreen();
    expect(queryButton("Shutter")).toBeDisabled();
  });

  it("resumes when the other app releases the camera", async () => {
    await pressButton("Take photo");
    await act(() => device.camera.viewCallbacks?.onInterrupted());

    await act(() => device.camera.viewCallbacks?.onReady());

    expect(queryButton("Shutter")).toBeEnabled();
  });

  it("is released in the background", async () => {
    await pressButton("Take photo");
    expect(screen.getByTestId("front-camera")).toBeOnTheScreen();

    await setAppState("background");

    expect(screen.queryByTestId("front-camera")).toBeNull();
  });

  it("explains a failed capture", async () => {
    device.camera.capturePhoto.mockRejectedValueOnce(new Error("Capture session interrupted"));
    await pressButton("Take photo");

    await pressButton("Shutter");

    expect(screen.getByText("The photo was not taken.")).toBeOnTheScreen();
  });

  it("returns to the live picture with a tip after an analysis error", async () => {
    const photoUri = device.fileStore.createTemporaryFile(createPhoto({ yawDeg: 30 }));
    device.camera.capturePhoto.mockResolvedValueOnce(photoUri);
    await pressButton("Take photo");

    await pressButton("Shutter");

    expect(screen.getByText("Keep your head level and look at the lens.")).toBeOnTheScreen();
    expect(queryButton("Shutter")).toBeEnabled();
  });
});

describe("Analysing", () => {
  it.each(["Take photo", "Choose photo"])("loads the models at %s, not at launch", async (name) => {
    expect(device.faceLandmarker.loadModels).not.toHaveBeenCalled();

    await pressButton(name);

    expect(device.faceLandmarker.loadModels).toHaveBeenCalledTimes(1);
  });

  it("shows the photo with progress", async () => {
    deferNextCall(device.faceLandmarker.detectFace);

    await choosePhoto(device);

    expect(screen.getByRole("progressbar", { name: "Measuring your face" })).toBeOnTheScreen();
    expect(readDisplayedFiles(device)).toEqual([createPhoto()]);
  });

  it("analyses the same photo on Try again after a model failure", async () => {
    device.faceLandmarker.detectFace.mockRejectedValueOnce(new Error("Tensor allocation failed"));
    await choosePhoto(device);

    await pressButton("Try again");

    expect(queryHeading("Oval")).toBeOnTheScreen();
  });

  it("stores nothing when it is closed after a model failure", async () => {
    device.faceLandmarker.detectFace.mockRejectedValueOnce(new Error("Tensor allocation failed"));
    await choosePhoto(device);

    await pressButton("Close");

    expectNothingStored();
  });

  it("stores nothing when it is closed before the result", async () => {
    const finishDetection = deferNextCall(device.faceLandmarker.detectFace);
    await choosePhoto(device);

    await pressButton("Close");
    await finishDetection();

    expectNothingStored();
  });

  it("analyses a photo that is chosen while a closed analysis is still running", async () => {
    const finishDetection = deferNextCall(device.faceLandmarker.detectFace);
    await choosePhoto(device);
    await pressButton("Close");

    await choosePhoto(device, createPhoto({ scores: { lengthWidthRatio: 1.6 } }));
    await finishDetection();

    expect(queryHeading("Oblong")).toBeOnTheScreen();
  });
});
