import { describe, expect, it } from "vitest";
import { getLuminance } from "../../image/color";
import { readPhotoColor } from "../../image/photo";
import { getPixelIndex } from "../../image/plane";
import { createRange } from "../../math/scalar";
import { projectToImage } from "../../scene/head";
import { createMannequin } from "../mannequin";

const { scene, masks } = createMannequin({ width: 160, height: 160, topMm: 200, bottomMm: -200 });

describe("createMannequin", () => {
  it("has the app's picture background", () => {
    expect([...scene.photo.data.subarray(0, 3)]).toEqual([0xe8, 0xf1, 0xf6]);
  });

  it("has shoulders that reach the bottom edge", () => {
    const { x } = projectToImage(scene.head, 180, 0, 0);

    expect(masks.silhouette.data[getPixelIndex(masks.silhouette, x, 159)]).toBeCloseTo(1);
  });

  it("has no dark band under the chin", () => {
    const luminances = createRange(-125, -80, 2).map((yMm) => {
      const { x, y } = projectToImage(scene.head, 0, yMm, 0);
      return getLuminance(readPhotoColor(scene.photo, x, y));
    });

    expect(Math.min(...luminances)).toBeGreaterThan(0.65 * Math.max(...luminances));
  });
});
