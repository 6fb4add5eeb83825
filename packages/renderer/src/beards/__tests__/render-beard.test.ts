import { BEARD_LOOK_IDS } from "@facewise/contract";
import { describe, expect, it } from "vitest";
import { scaleColors } from "../../../test/painting";
import { findChangedPixels, measureMeanColor } from "../../../test/pixels";
import { createScene, openBareFacePhoto, openScenePhoto } from "../../../test/scenes";
import { readPhotoColor } from "../../image/photo";
import { getPixelIndex } from "../../image/plane";
import { fillPolygon } from "../../raster/polygon";
import { CHIN_INDEX, NOSE_BRIDGE_INDEX } from "../../scene/face-mesh";
import type { Scene } from "../../scene/scene";
import { BEARD_STYLES } from "../beard-styles";
import {
  CHIN_FRONT_INDEX,
  createBeardedScene,
  JAW_SIDE_INDEX,
  measureLuminance,
  measureRoughness,
  overlayShapes,
  renderOnCopy,
  UPPER_LIP_SKIN_INDEX,
} from "./helpers";

/** The teeth and the inner half of the lower lip. */
const MOUTH_INDICES = [80, 81, 82, 13, 312, 311, 310, 319, 403, 316, 15, 86, 179, 89];
const PHOTO_SIZE_PX = 300;
/** The beard fades out within this distance of the edge of what covers it. */
const FADE_WIDTH_PX = 2;
const LONG_STYLE = {
  ...BEARD_STYLES["beard-full-beard"],
  lengthMm: { moustache: 14, cheeks: 40, chin: 40 },
  necklineMm: 120,
};

const scene = await createScene(openBareFacePhoto(PHOTO_SIZE_PX));
const results: Record<string, Scene> = {};
for (const lookId of BEARD_LOOK_IDS) results[lookId] = await renderOnCopy(scene, lookId);

/** Detecting an existing beard needs a resolution that shows the texture of its hair. */
const shavedScene = await createScene(
  openBareFacePhoto(720).extract({ left: 160, top: 0, width: 400, height: 600 }),
);

function countChangedPixelsOfColor(before: Scene, after: Scene, color: readonly number[]) {
  return findChangedPixels(before.photo, after.photo, 4).filter(({ x, y }) =>
    [-FADE_WIDTH_PX, FADE_WIDTH_PX].every((offsetX) =>
      [-FADE_WIDTH_PX, FADE_WIDTH_PX].every((offsetY) =>
        readPhotoColor(before.photo, x + offsetX, y + offsetY).every(
          (component, index) => Math.round(component * 255) === color[index],
        ),
      ),
    ),
  ).length;
}

function measureRedPerBlue(result: Scene) {
  const [red, , blue] = measureMeanColor(result, result.head.imagePoints[CHIN_INDEX]);
  return red / blue;
}

describe.each(BEARD_LOOK_IDS)("renderBeard with %s", (lookId) => {
  const changedPixels = findChangedPixels(scene.photo, results[lookId].photo);
  const { imagePoints, pixelsPerMm } = scene.head;

  it("changes pixels only around the lower face", () => {
    const outsidePixels = changedPixels.filter(
      ({ x, y }) =>
        y < imagePoints[NOSE_BRIDGE_INDEX].y - 20 * pixelsPerMm ||
        y > imagePoints[CHIN_INDEX].y + 70 * pixelsPerMm ||
        Math.abs(x - imagePoints[CHIN_INDEX].x) > 110 * pixelsPerMm,
    );

    expect(changedPixels.length).toBeGreaterThan(500);
    expect(outsidePixels).toHaveLength(0);
  });

  it("leaves the teeth and lower lip of a smile untouched", () => {
    const mouth = fillPolygon(
      scene.photo,
      MOUTH_INDICES.map((index) => imagePoints[index]),
    );

    expect(
      changedPixels.filter(({ x, y }) => mouth.data[getPixelIndex(mouth, x, y)] > 0),
    ).toHaveLength(0);
  });
});

describe("renderBeard", () => {
  it.each([
    ["beard-moustache", [true, false, false]],
    ["beard-goatee", [false, true, false]],
    ["beard-circle-beard", [true, true, false]],
    ["beard-short-boxed", [true, true, true]],
  ] as const)("%s covers [upper lip, chin, jaw] as %j", (lookId, expected) => {
    const result = results[lookId];

    const coverage = [UPPER_LIP_SKIN_INDEX, CHIN_FRONT_INDEX, JAW_SIDE_INDEX].map(
      (index) => measureLuminance(result, index) < 0.88 * measureLuminance(scene, index),
    );

    expect(coverage).toEqual(expected);
  });

  it("gives the jaw beside a goatee the faint shadow of shaved follicles", () => {
    const luminanceRatio =
      measureLuminance(results["beard-goatee"], JAW_SIDE_INDEX) /
      measureLuminance(scene, JAW_SIDE_INDEX);

    expect(luminanceRatio).toBeGreaterThan(0.93);
    expect(luminanceRatio).toBeLessThan(0.99);
  });

  it("is deterministic", async () => {
    const first = results["beard-goatee"];
    const second = await renderOnCopy(scene, "beard-goatee");

    expect(findChangedPixels(first.photo, second.photo)).toHaveLength(0);
  });

  it("draws a darker beard in a darker photo", async () => {
    const darkScene = await createScene(scaleColors(scene, [0.5, 0.5, 0.5]));

    const normal = results["beard-full-beard"];
    const dark = await renderOnCopy(darkScene, "beard-full-beard");

    expect(measureLuminance(dark, CHIN_INDEX)).toBeLessThan(
      0.7 * measureLuminance(normal, CHIN_INDEX),
    );
  });

  it("draws a warmer beard in a warmer photo", async () => {
    const warmScene = await createScene(scaleColors(scene, [1, 0.9, 0.7]));

    const warm = await renderOnCopy(warmScene, "beard-full-beard");

    expect(measureRedPerBlue(warm)).toBeGreaterThan(
      1.1 * measureRedPerBlue(results["beard-full-beard"]),
    );
  });

  it("keeps light stubble visible on dark skin", async () => {
    // The eyes keep their brightness, which sets the exposure.
    const darkening = `<path d="M-200 -200 H200 V14 H-200 Z M-200 38 H200 V200 H-200 Z" opacity="0.6"/>`;
    const darkScene = await overlayShapes(scene, darkening);

    const result = await renderOnCopy(darkScene, "beard-light-stubble");

    expect(measureLuminance(result, CHIN_FRONT_INDEX)).toBeLessThan(
      0.8 * measureLuminance(darkScene, CHIN_FRONT_INDEX),
    );
  });

  it("renders a face whose chin is outside the photo", async () => {
    const height = Math.round(scene.head.imagePoints[CHIN_FRONT_INDEX].y);
    const croppedScene = await createScene(
      openScenePhoto(scene).extract({ left: 100, top: 0, width: 200, height }),
    );

    const result = await renderOnCopy(croppedScene, "beard-full-beard");

    expect(measureLuminance(result, UPPER_LIP_SKIN_INDEX)).toBeLessThan(
      0.9 * measureLuminance(croppedScene, UPPER_LIP_SKIN_INDEX),
    );
  });

  it("leaves a headscarf untouched", async () => {
    const scarf = `<ellipse cy="-10" rx="106" ry="122" fill="none" stroke="rgb(30,70,150)" stroke-width="70"/>`;
    const coveredScene = await overlayShapes(scene, scarf);

    const result = await renderOnCopy(coveredScene, "beard-full-beard");

    expect(countChangedPixelsOfColor(coveredScene, result, [30, 70, 150])).toBe(0);
  });

  it("leaves a scarf in front of the chin untouched", async () => {
    const scarf = `<path d="M-90 -50 Q0 -115 90 -50 L110 -220 H-110 Z" fill="rgb(30,70,150)"/>`;
    const coveredScene = await overlayShapes(scene, scarf);

    const result = await renderOnCopy(coveredScene, "beard-goatee");

    expect(countChangedPixelsOfColor(coveredScene, result, [30, 70, 150])).toBe(0);
  });

  it("leaves long hair in front of the jaw untouched", async () => {
    const hair = `<path d="M-72 -150 L-88 40 A88 88 0 0 0 88 40 L72 -150" fill="none" stroke="rgb(45,30,22)" stroke-width="44"/>`;
    const longHairScene = await overlayShapes(scene, hair);

    const result = await renderOnCopy(longHairScene, "beard-full-beard");

    expect(countChangedPixelsOfColor(longHairScene, result, [45, 30, 22])).toBe(0);
  });
});

describe("a moustache on a person with a short beard", async () => {
  const beardedScene = await createBeardedScene(shavedScene, BEARD_STYLES["beard-short-boxed"]);
  const result = await renderOnCopy(beardedScene, "beard-moustache");

  it.each([CHIN_FRONT_INDEX, JAW_SIDE_INDEX])("restores the skin at landmark %i", (index) => {
    const expected = measureLuminance(shavedScene, index);

    expect(measureLuminance(beardedScene, index)).toBeLessThan(0.6 * expected);
    expect(Math.abs(measureLuminance(result, index) / expected - 1)).toBeLessThan(0.25);
  });

  it("shades the underside of the chin", () => {
    expect(measureLuminance(result, CHIN_INDEX)).toBeLessThan(
      0.85 * measureLuminance(result, CHIN_FRONT_INDEX),
    );
  });

  it("gives the chin the texture of skin", () => {
    expect(measureRoughness(result, CHIN_FRONT_INDEX)).toBeGreaterThan(
      0.5 * measureRoughness(shavedScene, CHIN_FRONT_INDEX),
    );
  });

  it("removes the texture of the beard from the chin", () => {
    expect(measureRoughness(result, CHIN_FRONT_INDEX)).toBeLessThan(
      0.75 * measureRoughness(beardedScene, CHIN_FRONT_INDEX),
    );
  });
});

describe("a person with a beard that hides the neck", async () => {
  const beardedScene = await createBeardedScene(shavedScene, LONG_STYLE);

  it("fails with beard_not_removable for stubble", async () => {
    await expect(renderOnCopy(beardedScene, "beard-light-stubble")).rejects.toMatchObject({
      code: "beard_not_removable",
    });
  });

  it("renders a full beard", async () => {
    const result = await renderOnCopy(beardedScene, "beard-full-beard");

    expect(measureLuminance(result, JAW_SIDE_INDEX)).not.toBe(
      measureLuminance(beardedScene, JAW_SIDE_INDEX),
    );
  });
});

describe("a person with brown hair and a grey beard", () => {
  it("gets a grey beard", async () => {
    const beardedScene = await createBeardedScene(
      shavedScene,
      BEARD_STYLES["beard-short-boxed"],
      1,
    );

    const grey = await renderOnCopy(beardedScene, "beard-full-beard");
    const brown = await renderOnCopy(shavedScene, "beard-full-beard");

    expect(measureLuminance(grey, CHIN_INDEX)).toBeGreaterThan(
      1.4 * measureLuminance(brown, CHIN_INDEX),
    );
  });
});
