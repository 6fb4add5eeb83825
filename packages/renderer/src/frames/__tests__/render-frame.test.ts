import { FRAME_FINISH_IDS, FRAME_LOOK_IDS } from "@facewise/contract";
import { Box2, MathUtils, Vector2 } from "three";
import { describe, expect, it } from "vitest";
import { paintRectangle, scaleColors } from "../../../test/painting";
import { findChangedPixels } from "../../../test/pixels";
import { cloneScene, createScene, openScenePhoto } from "../../../test/scenes";
import { computeTrimmedMean, getLuminance, type Rgb } from "../../image/color";
import { readPhotoColor } from "../../image/photo";
import { computeMean } from "../../math/statistics";
import { OUTER_EYE_CORNER_INDICES } from "../../scene/face-mesh";
import { getEyeCenter, getMidpoint, projectToImage } from "../../scene/head";
import { getEyePositions, readColors } from "../../scene/patches";
import { renderFrame } from "../render-frame";

/** In 8-bit levels. A black rim exceeds it, and a shadow or a lens does not. */
const MIN_RIM_CONTRAST = 90;

const scene = await createScene();

function drawFrame(original, lookId, finishId?) {
  const result = cloneScene(original);
  renderFrame(result, lookId, finishId);
  return result;
}

function findRimPixels(original, lookId) {
  return findChangedPixels(
    original.photo,
    drawFrame(original, lookId, "black").photo,
    MIN_RIM_CONTRAST,
  );
}

const roundRimPixels = findRimPixels(scene, "frame-round");
const wayfarerRimPixels = findRimPixels(scene, "frame-wayfarer");

/** Returns the centre of the rim pixels that surround each eye. */
function findLensCenters(original) {
  const rimPixels = findRimPixels(original, "frame-round").map(({ x, y }) => new Vector2(x, y));
  return [0, 1].map((side) => {
    const eye = new Vector2().copy(getEyeCenter(original.head, side));
    const nearestBySector = new Map();
    for (const pixel of rimPixels.toSorted((a, b) => b.distanceTo(eye) - a.distanceTo(eye))) {
      nearestBySector.set(Math.floor((pixel.clone().sub(eye).angle() * 8) / Math.PI), pixel);
    }
    return new Box2().setFromPoints([...nearestBySector.values()]).getCenter(new Vector2());
  });
}

function measureRimColor(original) {
  const { photo } = drawFrame(original, "frame-round", "honey");
  return computeTrimmedMean(readColors(photo, roundRimPixels), 0, 0.5);
}

function measureEyeDetail({ photo, head }) {
  const positions = getEyePositions(head, { halfWidthMm: 12, halfHeightMm: 4, stepMm: 1 });
  return computeMean(
    positions.map(({ x, y }) =>
      Math.abs(readPhotoColor(photo, x + 1, y)[1] - readPhotoColor(photo, x, y)[1]),
    ),
  );
}

describe("placement", () => {
  const uprightCenters = findLensCenters(scene);

  it("centres each lens on its eye", () => {
    const offsetsMm = uprightCenters.map((center, side) =>
      center.sub(getEyeCenter(scene.head, side)).divideScalar(scene.head.pixelsPerMm),
    );

    expect(Math.max(...offsetsMm.map((offset) => offset.length()))).toBeLessThan(9);
  });

  it("follows a roll of 20 degrees", async () => {
    const rolled = await createScene(openScenePhoto(scene).rotate(20));

    const [uprightDeg, rolledDeg] = [uprightCenters, findLensCenters(rolled)].map(([left, right]) =>
      MathUtils.radToDeg(Math.atan2(right.y - left.y, right.x - left.x)),
    );

    expect(Math.abs(rolledDeg - uprightDeg - 20)).toBeLessThan(2);
  });

  it.each(FRAME_LOOK_IDS)("%s changes no pixel away from the eyes", (lookId) => {
    const { head, photo } = scene;
    const center = getMidpoint(head.imagePoints, OUTER_EYE_CORNER_INDICES);

    const changedPixels = findChangedPixels(photo, drawFrame(scene, lookId).photo);

    const distantPixels = changedPixels.filter(
      ({ x, y }) =>
        Math.abs(x - center.x) > 100 * head.pixelsPerMm ||
        Math.abs(y - center.y) > 60 * head.pixelsPerMm,
    );
    expect(changedPixels.length).toBeGreaterThan(1000);
    expect(distantPixels).toEqual([]);
  });

  it("keeps the detail of the eyes", () => {
    const detail = measureEyeDetail(drawFrame(scene, "frame-wayfarer"));

    expect(detail / measureEyeDetail(scene)).toBeGreaterThan(0.8);
  });
});

describe("ears", () => {
  const EAR_Z_MM = -45;
  const MIN_TEMPLE_CONTRAST = 60;

  /** Paints cloth over the right side of the head, and an ear up to `earTopYMm` if it is given. */
  function findTemplePixels(earTopYMm?, coverColor: Rgb = [0.5, 0.6, 0.9]) {
    const before = cloneScene(scene);
    paintRectangle(before, { x: [70, 130], y: [-40, 90], z: EAR_Z_MM }, coverColor);
    if (earTopYMm)
      paintRectangle(before, { x: [70, 100], y: [-30, earTopYMm], z: EAR_Z_MM }, scene.skinColor);
    const after = drawFrame(before, "frame-round", "black");
    const endPiece = projectToImage(scene.head, 79, 30, EAR_Z_MM);
    return findChangedPixels(before.photo, after.photo, MIN_TEMPLE_CONTRAST).filter(
      ({ x }) => x > endPiece.x,
    );
  }

  const bareTemplePixelCount = findTemplePixels(18).length;

  it.each([6, 32])("leads the temple to an ear whose top is at y=%i mm", (earTopYMm) => {
    const earTop = projectToImage(scene.head, 82, earTopYMm - 4, EAR_Z_MM);

    const distances = findTemplePixels(earTopYMm).map(({ x, y }) =>
      Math.hypot(x - earTop.x, y - earTop.y),
    );

    expect(Math.min(...distances) / scene.head.pixelsPerMm).toBeLessThan(3);
  });

  it("leads the temple under a head covering", () => {
    expect(findTemplePixels().length).toBeLessThan(bareTemplePixelCount / 2);
  });

  it("leads the temple under hair of the colour of skin", () => {
    const pixelCount = findTemplePixels(undefined, scene.skinColor).length;

    expect(pixelCount).toBeLessThan(bareTemplePixelCount / 2);
  });
});

describe("hair", () => {
  const HAIR_COLOR = [0.2, 0.2, 0.8] as const;

  /** Returns the rim's visible area with `hairBounds` painted, relative to its area without. */
  function measureVisibleRimShare(...hairBounds) {
    const withHair = cloneScene(scene);
    for (const bounds of hairBounds) paintRectangle(withHair, bounds, HAIR_COLOR);
    const colors = readColors(
      drawFrame(withHair, "frame-wayfarer", "black").photo,
      wayfarerRimPixels,
    );
    return computeMean(colors.map(([, , blue]) => Number(blue < 0.5)));
  }

  it("passes under the strands of a long fringe, and shows between them", () => {
    const share = measureVisibleRimShare({ x: [-75, 75], y: [34, 125], z: 50 });

    expect(share).toBeLessThan(0.9);
    expect(share).toBeGreaterThan(0.55);
  });

  it("stays nearly whole where a fringe reaches only a short stretch of the rim", () => {
    const fringe = { x: [-75, 75], y: [58, 125], z: 50 };
    const longTips = { x: [40, 54], y: [36, 60], z: 50 };

    expect(measureVisibleRimShare(fringe, longTips)).toBeGreaterThan(0.95);
  });

  it("refuses a face on which hair hides an eye", () => {
    const withHair = cloneScene(scene);
    paintRectangle(withHair, { x: [5, 80], y: [0, 125], z: 50 }, HAIR_COLOR);

    expect(() => drawFrame(withHair, "frame-round")).toThrow(
      expect.objectContaining({ code: "face_covered" }),
    );
  });

  it("passes under a lock that hangs beside the eye", () => {
    expect(measureVisibleRimShare({ x: [52, 90], y: [-20, 90], z: 35 })).toBeLessThan(0.94);
  });

  it("lies over hair beside the face", () => {
    expect(measureVisibleRimShare({ x: [72, 100], y: [-20, 90], z: -20 })).toBeGreaterThan(0.97);
  });
});

describe("lighting", () => {
  const neutralColor = measureRimColor(scene);

  it("is darker in a darker photo", async () => {
    const dark = await createScene(scaleColors(scene, [0.5, 0.5, 0.5]));

    const ratio = getLuminance(measureRimColor(dark)) / getLuminance(neutralColor);

    expect(ratio).toBeLessThan(0.7);
  });

  it("is warmer in a warmer photo", async () => {
    const warm = await createScene(scaleColors(scene, [1, 0.8, 0.55]));

    const [neutralRedness, warmRedness] = [neutralColor, measureRimColor(warm)].map(
      ([red, green]) => red / green,
    );

    expect(warmRedness / neutralRedness).toBeGreaterThan(1.12);
  });
});

describe("finishes", () => {
  it.each(["frame-round", "frame-square", "frame-browline", "frame-rimless"])(
    "%s looks different in each finish",
    (lookId) => {
      const photos = FRAME_FINISH_IDS[lookId].map(
        (finishId) => drawFrame(scene, lookId, finishId).photo,
      );

      const changedCounts = photos.flatMap((photo, index) =>
        photos.slice(index + 1).map((other) => findChangedPixels(photo, other, 10).length),
      );

      expect(Math.min(...changedCounts)).toBeGreaterThan(50);
    },
  );

  it("shows the skin through clear acetate", () => {
    const { photo } = drawFrame(scene, "frame-wayfarer", "clear");

    const [red, , blue] = computeTrimmedMean(readColors(photo, wayfarerRimPixels), 0, 1);

    const [skinRed, , skinBlue] = computeTrimmedMean(
      readColors(scene.photo, wayfarerRimPixels),
      0,
      1,
    );
    expect(red - blue).toBeGreaterThan(0.6 * (skinRed - skinBlue));
  });

  it.each(["frame-rimless", "frame-oversized", "frame-round"] as const)(
    "%s is visible on dark skin",
    (lookId) => {
      const darkSkin = { ...cloneScene(scene), skinColor: [0.22, 0.15, 0.12] as const };
      paintRectangle(darkSkin, { x: [-100, 100], y: [-40, 80], z: 40 }, darkSkin.skinColor);

      const visiblePixels = findChangedPixels(
        darkSkin.photo,
        drawFrame(darkSkin, lookId).photo,
        50,
      );

      expect(visiblePixels.length / scene.head.pixelsPerMm ** 2).toBeGreaterThan(300);
    },
  );

  it("rejects a finish in which the frame is not offered", () => {
    expect(() => drawFrame(scene, "frame-aviator", "clear")).toThrow(RangeError);
  });
});
