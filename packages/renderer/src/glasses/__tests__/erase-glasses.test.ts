import { expect, it } from "vitest";
import { paintRectangle } from "../../../test/painting";
import { findChangedPixels } from "../../../test/pixels";
import {
  cloneScene,
  createScene,
  openBareFacePhoto,
  openGlassesAndCapPhoto,
  openScenePhoto,
} from "../../../test/scenes";
import { renderFrame } from "../../frames/render-frame";
import { compositeImage } from "../../image/compositor";
import { copyGlasses } from "../copy-glasses";
import { detectGlasses } from "../detect-glasses";
import { eraseGlasses } from "../erase-glasses";

const bareFace = await createScene(openBareFacePhoto(640));

function createWearer(lookId) {
  const wearer = cloneScene(bareFace);
  renderFrame(wearer, lookId);
  return createScene(openScenePhoto(wearer));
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

it.each(["frame-wayfarer", "frame-round", "frame-oval"])(
  "restores the face behind %s",
  async (lookId) => {
    const scene = await createWearer(lookId);
    const framePixelCount = findChangedPixels(bareFace.photo, scene.photo, 70).length;

    eraseGlasses(scene);

    expect(findChangedPixels(bareFace.photo, scene.photo, 70).length).toBeLessThan(
      0.15 * framePixelCount,
    );
  },
);

it("refuses sunglasses with glasses_detected", async () => {
  const scene = await createWearer("frame-wayfarer");
  paintRectangle(scene, { x: [-66, -14], y: [2, 42], z: 50 }, [0.1, 0.1, 0.1]);
  paintRectangle(scene, { x: [14, 66], y: [2, 42], z: 50 }, [0.1, 0.1, 0.1]);

  expect(() => eraseGlasses(scene)).toThrow(expect.objectContaining({ code: "glasses_detected" }));
});

it("copies glasses so that they survive an edit of the face", async () => {
  const wearer = await createWearer("frame-rectangle");
  const framePixelCount = findChangedPixels(bareFace.photo, wearer.photo, 70).length;
  const edited = cloneScene(bareFace);

  const { grid, image, alpha } = copyGlasses(wearer);
  compositeImage(edited.photo, grid, image, alpha);

  expect(findChangedPixels(wearer.photo, edited.photo, 70).length).toBeLessThan(
    0.1 * framePixelCount,
  );
});
