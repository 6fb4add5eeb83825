import { createFaceLandmarker } from "../model-face-landmarker";

const PHOTO_URI = "file:///photo.jpg";
const ANCHOR_COUNT = 2304;
const VALUES_PER_ANCHOR = 16;

/** Its detector finds no face, and logs the start and end of each run in `runEvents`. */
function createLandmarker() {
  const runEvents: string[] = [];
  async function runDetector() {
    runEvents.push("start");
    await new Promise(setImmediate);
    runEvents.push("end");
    return [
      new Float32Array(ANCHOR_COUNT * VALUES_PER_ANCHOR),
      new Float32Array(ANCHOR_COUNT).fill(-100),
    ];
  }
  const loadModels = jest.fn(async () => ({ runDetector, runMesh: jest.fn() }));
  const readPixels = async () => ({
    width: 64,
    height: 48,
    channelOrder: "RGBA" as const,
    data: new Uint8Array(64 * 48 * 4),
  });
  return { landmarker: createFaceLandmarker({ loadModels, readPixels }), loadModels, runEvents };
}

it("loads no model before its first use", () => {
  expect(createLandmarker().loadModels).not.toHaveBeenCalled();
});

it("loads the models once for a preload and several photos", async () => {
  const { landmarker, loadModels } = createLandmarker();

  await Promise.all([landmarker.loadModels(), landmarker.detectFace(PHOTO_URI)]);
  await landmarker.detectFace(PHOTO_URI);

  expect(loadModels).toHaveBeenCalledTimes(1);
});

it("repeats a failed load on the next call", async () => {
  const { landmarker, loadModels } = createLandmarker();
  loadModels.mockRejectedValueOnce(new Error("Out of memory"));

  await expect(landmarker.detectFace(PHOTO_URI)).rejects.toThrow("Out of memory");

  expect(await landmarker.detectFace(PHOTO_URI)).toMatchObject({ faceCount: 0, imageWidth: 64 });
});

it("never overlaps two model runs", async () => {
  const { landmarker, runEvents } = createLandmarker();

  await Promise.all([landmarker.detectFace(PHOTO_URI), landmarker.detectFace(PHOTO_URI)]);

  expect(runEvents.join(" ")).toMatch(/^start end( start end)+$/);
});
