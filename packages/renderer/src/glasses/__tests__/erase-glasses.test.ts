import { Matrix4 } from "three";
import { expect, it } from "vitest";
import { paintRectangle } from "../../../test/painting";
import { findChangedPixels, measureMeanColor } from "../../../test/pixels";
import {
  cloneScene,
  createScene,
  openBareFacePhoto,
  openGlassesAndCapPhoto,
  openScenePhoto,
} from "../../../test/scenes";
import { renderFrame } from "../../frames/render-frame";
import { getLuminance, scaleRgb } from "../../image/color";
import { compositeImage } from "../../image/compositor";
import { BYTES_PER_PIXEL, readPhotoColor } from "../../image/photo";
import { createPlane, getPixelIndex } from "../../image/plane";
import { createRange } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import {
  LOWER_EYELID_INDICES,
  OUTER_EYE_CORNER_INDICES,
  UPPER_EYELID_INDICES,
} from "../../scene/face-mesh";
import { getMidpoint, projectToImage, transformHead } from "../../scene/head";
import { readColors } from "../../scene/patches";
import { copyGlasses } from "../copy-glasses";
import { assertEyesUncovered } from "../covered-eyes";
import { detectGlasses } from "../detect-glasses";
import { eraseGlasses } from "../erase-glasses";
import { eraseMask } from "../erase-mask";
import { createLensMask } from "../frame-mask";

const bareFace = await createScene(openBareFacePhoto(640));

function createWearer(lookId, finishId?) {
  const wearer = cloneScene(bareFace);
  renderFrame(wearer, lookId, finishId);
  return wearer;
}

const wayfarerWearer = createWearer("frame-wayfarer");

/** Draws black glasses on `scene`, displaced by `downMm`. */
function drawDisplacedFrame(scene, lookId, { downMm }) {
  const { head } = scene;
  const translation = new Matrix4().makeTranslation(0, downMm * head.pixelsPerMm, 0);
  renderFrame({ ...scene, head: transformHead(head, translation) }, lookId, "black");
}

/** Adds green light to a square of `scene.photo` around the image position `center`. */
function addGreenGlare({ photo, head }, center, halfSizeMm) {
  const halfSizePx = Math.round(halfSizeMm * head.pixelsPerMm);
  const offsets = createRange(-halfSizePx, halfSizePx, 1);
  for (const y of offsets) {
    for (const x of offsets) {
      photo.data[getPixelIndex(photo, center.x + x, center.y + y) * BYTES_PER_PIXEL + 1] += 80;
    }
  }
}

/** Returns the share of the pixels of the frame on `wearer` that erasing leaves as they are. */
function measureRemainingShare(wearer, minContrast) {
  const framePixels = findChangedPixels(bareFace.photo, wearer.photo, minContrast);
  const erased = cloneScene(wearer);
  eraseGlasses(erased);
  const [before, after] = [wearer, erased].map(({ photo }) =>
    readColors(photo, framePixels).map(getLuminance),
  );
  return computeMean(
    before.map((luminance, index) =>
      Number(255 * Math.abs(luminance - after[index]) < minContrast / 3),
    ),
  );
}

function matchRefusal(cause) {
  return expect.objectContaining({
    code: "glasses_detected",
    message: expect.stringContaining(cause),
  });
}

it("leaves a bare face unchanged", () => {
  const scene = cloneScene(bareFace);

  eraseGlasses(scene);

  expect(findChangedPixels(bareFace.photo, scene.photo)).toEqual([]);
});

it("erases real glasses so that they are no longer detected", async () => {
  const scene = await createScene(openGlassesAndCapPhoto());
  expect(detectGlasses(scene)).toBeDefined();

  eraseGlasses(scene);

  expect(detectGlasses(scene)?.bars).toBeUndefined();
});

it.each([
  ["frame-wayfarer", "black", 70],
  ["frame-browline", "black", 70],
  ["frame-square", "clear", 30],
  ["frame-rimless", "silver", 30],
])("erases %s in %s", (lookId, finishId, minContrast) => {
  const wearer = createWearer(lookId, finishId);

  expect(measureRemainingShare(wearer, minContrast)).toBeLessThan(0.15);
});

it("detects rimless glasses on a small face", async () => {
  const wearer = createWearer("frame-rimless");

  const small = await createScene(openScenePhoto(wearer).resize(400).blur(0.5));

  expect(detectGlasses(small)).toBeDefined();
});

it("does not take a crease across the nose for glasses", () => {
  const scene = cloneScene(bareFace);
  paintRectangle(scene, { x: [-9, 9], y: [32, 33.5], z: 58 }, scaleRgb(scene.skinColor, 0.8));

  expect(detectGlasses(scene)?.bars).toBeUndefined();
});

it.each([
  [
    "a backdrop that a lens refracts into the face",
    { x: [-66, -59], y: [10, 24], z: 55 },
    [0.2, 0.4, 0.9],
  ],
  ["the shadow of a rim", { x: [-48, -28], y: [-7, -4], z: 55 }, [0.5, 0.4, 0.3]],
] as const)("replaces %s with skin", (_, bounds, color) => {
  const scene = cloneScene(bareFace);
  const center = projectToImage(scene.head, computeMean(bounds.x), computeMean(bounds.y), bounds.z);
  paintRectangle(scene, bounds, color);
  renderFrame(scene, "frame-square", "black");

  eraseGlasses(scene);

  const [expectedRed] = measureMeanColor(bareFace, center, 1);
  expect(measureMeanColor(scene, center, 1)[0]).toBeGreaterThan(0.82 * expectedRed);
});

it("refuses sunglasses", () => {
  const scene = cloneScene(wayfarerWearer);
  paintRectangle(scene, { x: [-66, -14], y: [2, 42], z: 50 }, [0.1, 0.1, 0.1]);
  paintRectangle(scene, { x: [14, 66], y: [2, 42], z: 50 }, [0.1, 0.1, 0.1]);

  expect(() => eraseGlasses(scene)).toThrow(matchRefusal("tinted"));
});

it.each([10, 18])("refuses a frame that has slipped %i mm onto the eyes", (downMm) => {
  const scene = cloneScene(bareFace);
  drawDisplacedFrame(scene, "frame-wayfarer", { downMm });

  expect(() => eraseGlasses(scene)).toThrow(matchRefusal("slipped"));
});

it("refuses a frame mask that covers the eyes", () => {
  const glasses = detectGlasses(wayfarerWearer);

  expect(() => assertEyesUncovered(glasses, createLensMask(glasses))).toThrow(
    matchRefusal("eyeCoverage"),
  );
});

it("refuses a photo in which a second pair of rims remains after erasing", () => {
  const scene = cloneScene(bareFace);
  drawDisplacedFrame(scene, "frame-rectangle", { downMm: -3 });
  drawDisplacedFrame(scene, "frame-oversized", { downMm: 2 });

  expect(() => eraseGlasses(scene)).toThrow(matchRefusal("rimEvidence"));
});

/** Masks one blue pixel at a landmark, and returns how much bluer than red it is after erasing. */
function measureBluenessAfterErasing(landmarkIndex) {
  const scene = cloneScene(wayfarerWearer);
  const glasses = detectGlasses(scene);
  const { viewport } = glasses.view;
  const mask = createPlane(viewport);
  const maskPoint = viewport.head.imagePoints[landmarkIndex];
  mask.data[getPixelIndex(mask, maskPoint.x, maskPoint.y)] = 1;
  const { x, y } = scene.head.imagePoints[landmarkIndex];
  scene.photo.data.set([0, 0, 255], getPixelIndex(scene.photo, x, y) * BYTES_PER_PIXEL);

  eraseMask(scene, glasses, mask, createLensMask(glasses));

  const [red, , blue] = readPhotoColor(scene.photo, x, y);
  return blue - red;
}

it("erases a rim on the outer corner of an eye", () => {
  expect(measureBluenessAfterErasing(OUTER_EYE_CORNER_INDICES[1])).toBeLessThan(0);
});

it("keeps the lashes even under the mask", () => {
  expect(measureBluenessAfterErasing(UPPER_EYELID_INDICES[1])).toBeGreaterThan(0);
});

it("removes green glare from an eye", () => {
  const scene = cloneScene(wayfarerWearer);
  const eye = getMidpoint(scene.head.imagePoints, [
    UPPER_EYELID_INDICES[0],
    LOWER_EYELID_INDICES[0],
  ]);
  addGreenGlare(scene, eye, 9);

  eraseGlasses(scene);

  const [red, green] = measureMeanColor(scene, eye, 2);
  expect(green / red).toBeLessThan(1.15);
});

it("copies glasses so that they survive an edit of the face", () => {
  const wearer = createWearer("frame-rectangle");
  const framePixelCount = findChangedPixels(bareFace.photo, wearer.photo, 70).length;
  const edited = cloneScene(bareFace);

  const { grid, image, alpha } = copyGlasses(wearer);
  compositeImage(edited.photo, grid, image, alpha);

  expect(findChangedPixels(wearer.photo, edited.photo, 70).length).toBeLessThan(
    0.1 * framePixelCount,
  );
});
