import type { HaircutLookId } from "@facewise/contract";
import { describe, expect, it } from "vitest";
import { findChangedPixels, measureMeanColor } from "../../../test/pixels";
import { cloneScene } from "../../../test/scenes";
import { getLuminance } from "../../image/color";
import { projectToImage } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import type { BaldPerson } from "../bald-person";
import { drawHaircut } from "../draw-haircut";
import { BROWN_HAIR, MANNEQUIN } from "./fixtures";

/** The mannequin and its background are lighter than this, and `BROWN_HAIR` is darker. */
const MAX_HAIR_LUMINANCE = 0.4;

function drawOnMannequin(lookId: HaircutLookId, overrides: Partial<BaldPerson> = {}) {
  const scene = cloneScene(MANNEQUIN.scene);
  drawHaircut(scene, lookId, { masks: MANNEQUIN.masks, hairColor: BROWN_HAIR, ...overrides });
  return scene;
}

function measureColor(scene: Scene, xMm: number, yMm: number) {
  return measureMeanColor(scene, projectToImage(scene.head, xMm, yMm, 0));
}

function measureLuminance(scene: Scene, xMm: number, yMm: number) {
  return getLuminance(measureColor(scene, xMm, yMm));
}

describe("drawHaircut", () => {
  it("draws grey hair for greyFraction 1", () => {
    const scene = drawOnMannequin("haircut-textured-crop", {
      hairColor: { ...BROWN_HAIR, greyFraction: 1 },
    });

    const color = measureColor(scene, 0, 120);

    expect(getLuminance(color)).toBeGreaterThan(0.55);
    expect(Math.max(...color) - Math.min(...color)).toBeLessThan(0.08);
  });

  it("fades the buzz cut toward the ears", () => {
    const scene = drawOnMannequin("haircut-buzz-cut");

    expect(measureLuminance(scene, 74, 35)).toBeGreaterThan(1.1 * measureLuminance(scene, 66, 92));
  });

  it("keeps the buzz cut brown on a pale scalp", () => {
    const [red, , blue] = measureColor(drawOnMannequin("haircut-buzz-cut"), 0, 122);

    expect(red).toBeLessThan(MAX_HAIR_LUMINANCE);
    expect(red).toBeGreaterThan(1.25 * blue);
  });

  it("covers the forehead with the fringe of the bob", () => {
    const scene = drawOnMannequin("haircut-bob-with-fringe");

    expect(measureLuminance(scene, 10, 80)).toBeLessThan(MAX_HAIR_LUMINANCE);
  });

  it("passes long hair behind the neck and in front of the shoulders", () => {
    const scene = drawOnMannequin("haircut-long-layers");

    expect(measureLuminance(scene, 30, -125)).toBeGreaterThan(MAX_HAIR_LUMINANCE);
    expect(measureLuminance(scene, 66, -95)).toBeLessThan(MAX_HAIR_LUMINANCE);
    expect(measureLuminance(scene, 80, -165)).toBeLessThan(MAX_HAIR_LUMINANCE);
  });

  it("gives the crop coils instead of a straight fringe for curliness 1", () => {
    const straight = drawOnMannequin("haircut-textured-crop");
    const coily = drawOnMannequin("haircut-textured-crop", { curliness: 1 });

    expect(measureLuminance(coily, 0, 90)).toBeGreaterThan(1.2 * measureLuminance(straight, 0, 90));
  });

  it("lowers the quiff for skullExcessMm 12", () => {
    const [regularRow, loweredRow] = [0, 12].map((skullExcessMm) => {
      const { photo } = drawOnMannequin("haircut-side-part-quiff", { skullExcessMm });
      return findChangedPixels(MANNEQUIN.scene.photo, photo, 100)[0].y;
    });

    expect((loweredRow - regularRow) / MANNEQUIN.scene.head.pixelsPerMm).toBeGreaterThan(3);
  });

  it("shows the scalp along the person's own parting", () => {
    const scene = drawOnMannequin("haircut-long-layers", { partingXMm: 25 });

    const [right, left] = [24, -24].map((xMm) =>
      getLuminance(measureMeanColor(scene, projectToImage(scene.head, xMm, 110, 0), 1.5)),
    );

    expect(right).toBeGreaterThan(1.3 * left);
  });

  it("draws the same pixels on every call", () => {
    const first = drawOnMannequin("haircut-side-part-quiff");
    const second = drawOnMannequin("haircut-side-part-quiff");

    expect(findChangedPixels(first.photo, second.photo)).toEqual([]);
  });
});
