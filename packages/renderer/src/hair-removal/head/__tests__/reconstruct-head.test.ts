import { beforeAll, describe, expect, it } from "vitest";
import {
  BROWN,
  createLongHair,
  createPortrait,
  createShortHair,
  isInEllipse,
  paintFringe,
  paintStrands,
  SKIN,
  type Painter,
} from "../../../hair/__tests__/portraits";
import { analyzeHair } from "../../../hair/analyze-hair";
import { getLuminance, scaleRgb } from "../../../image/color";
import { createPlane, samplePlane } from "../../../image/plane";
import { createSkinTexture } from "../../../inpainting/skin-texture";
import { computeMean } from "../../../math/statistics";
import { projectToImage } from "../../../scene/head";
import { getPatchPositions, readColors } from "../../../scene/patches";
import { fitAnatomy } from "../../anatomy";
import { reconstructHead } from "../reconstruct-head";
import { createSubject } from "../../subject";

async function createBaldHead(layers: Painter[]) {
  const scene = createPortrait(layers);
  const analysis = await analyzeHair(scene);
  const subject = createSubject(analysis, fitAnatomy(analysis));
  const { width, height } = scene.photo;
  const matte = { region: { left: 0, top: 0, width, height }, alpha: createPlane(scene.photo) };
  const { hiddenEyeCount, drawHead } = reconstructHead(scene, subject, { coversEars: false });
  drawHead(createSkinTexture(scene), matte);
  return { scene, ears: subject.ears, matte, hiddenEyeCount };
}

type BaldHead = Awaited<ReturnType<typeof createBaldHead>>;

/** Returns luminances relative to the painted skin, around a head-space point. */
function readBrightnesses(bald: BaldHead, x: number, y: number, radiusMm: number) {
  const { photo, head } = bald.scene;
  const patch = { halfWidthMm: radiusMm, halfHeightMm: radiusMm, stepMm: 1 };
  const positions = getPatchPositions(head, projectToImage(head, x, y, 0), patch);
  return readColors(photo, positions).map((color) => getLuminance(color) / getLuminance(SKIN));
}

function measureBrightness(bald: BaldHead, x: number, y: number) {
  return computeMean(readBrightnesses(bald, x, y, 1));
}

function measureContrast(bald: BaldHead, x: number, y: number, radiusMm: number) {
  const brightnesses = readBrightnesses(bald, x, y, radiusMm);
  return Math.max(...brightnesses) - Math.min(...brightnesses);
}

describe("under a fringe that hides both eyebrows", () => {
  const paintTip: Painter = (x, y) => Math.abs(x) < 4 && y > 30 && y < 50 && BROWN;
  let bald: BaldHead;
  beforeAll(async () => {
    bald = await createBaldHead([paintTip, paintFringe, createShortHair()]);
  });

  it("lights the middle of the forehead like the face", () => {
    expect(measureBrightness(bald, 0, 65)).toBeGreaterThan(0.97);
  });

  it("darkens the forehead toward the temples", () => {
    expect(measureBrightness(bald, 60, 70)).toBeLessThan(0.9 * measureBrightness(bald, 0, 70));
  });

  it("gives the forehead pores", () => {
    expect(measureContrast(bald, 0, 76, 2)).toBeGreaterThan(0.02);
  });

  it("removes the fringe's tip from the bridge of the nose", () => {
    expect(measureBrightness(bald, 0, 35)).toBeGreaterThan(0.9);
  });

  it.each([-33, 33])("draws an eyebrow at x = %i mm", (x) => {
    expect(measureBrightness(bald, x, 48)).toBeLessThan(0.75);
  });

  it("reports no hidden eye", () => {
    expect(bald.hiddenEyeCount).toBe(0);
  });
});

describe("under hair that hides the right eyebrow and ear", () => {
  const paintSweep: Painter = (x, y) =>
    x > 5 &&
    (y > 42 || (x > 72 && y > -34)) &&
    isInEllipse(x, y - 30, 112, 125) &&
    paintStrands(BROWN, x, y);
  const paintBrowGap: Painter = (x, y) => Math.abs(x + 33) < 3 && Math.abs(y - 48) < 4 && SKIN;
  const paintEarMole: Painter = (x, y) => isInEllipse(x + 84, y + 2, 3, 4) && scaleRgb(SKIN, 0.3);
  let bald: BaldHead;
  beforeAll(async () => {
    bald = await createBaldHead([paintSweep, paintBrowGap, paintEarMole, createShortHair()]);
  });

  it("mirrors the left eyebrow, with its gap", () => {
    expect(measureBrightness(bald, 33, 48) - measureBrightness(bald, 24, 48)).toBeGreaterThan(0.4);
  });

  it("mirrors the left ear, with its mole", () => {
    expect(measureBrightness(bald, 84, -2)).toBeLessThan(0.45);
  });

  it("puts the hidden ear at the height of the visible one", () => {
    expect(Math.abs(bald.ears[1].topYMm - bald.ears[0].topYMm)).toBeLessThanOrEqual(2);
  });

  it.each([-84, 84])("makes the matte opaque on the ear at x = %i mm", (xMm) => {
    const { x, y } = projectToImage(bald.scene.head, xMm, 4, 0);

    expect(samplePlane(bald.matte.alpha, x, y)).toBe(1);
  });
});

describe("with short hair and a deeply shaded orbit", () => {
  const paintShade: Painter = (x, y) => isInEllipse(x - 32, y - 36, 26, 26) && scaleRgb(SKIN, 0.5);
  let bald: BaldHead;
  beforeAll(async () => {
    bald = await createBaldHead([paintShade, createShortHair()]);
  });

  it("keeps the shade", () => {
    expect(measureBrightness(bald, 32, 42)).toBeCloseTo(0.5, 1);
  });

  it("reports no hidden eye", () => {
    expect(bald.hiddenEyeCount).toBe(0);
  });
});

describe("between locks of long hair", () => {
  const paintLips: Painter = (x, y) => isInEllipse(x, y + 43, 24, 6) && scaleRgb(SKIN, 0.4);
  const paintLock: Painter = (x, y) =>
    x < -24 && x > -80 && Math.abs(y + 43) < 6 && paintStrands(BROWN, x, y);
  const paintStrand: Painter = (x, y) =>
    y > 66 && y < 110 && Math.abs(x - y + 70) < 0.9 && scaleRgb(SKIN, 1.25);
  const paintShadow: Painter = (x, y) =>
    x < -10 &&
    y > 60 &&
    !isInEllipse(x, y - 5, 68, 92) &&
    isInEllipse(x, y - 5, 74, 100) &&
    scaleRgb(SKIN, 0.72);
  let bald: BaldHead;
  beforeAll(async () => {
    bald = await createBaldHead([paintLips, paintLock, createLongHair(), paintStrand, paintShadow]);
  });

  it("draws ears with folds", () => {
    expect(measureContrast(bald, 82, 2, 3)).toBeGreaterThan(0.2);
  });

  it("removes a lock from the cheek", () => {
    expect(measureBrightness(bald, -52, -43)).toBeGreaterThan(0.75);
  });

  it("keeps the corner of the mouth that the lock touches", () => {
    expect(measureBrightness(bald, -20, -43)).toBeLessThan(0.45);
  });

  it("removes a pale, slanted strand from the forehead", () => {
    expect(measureContrast(bald, 14, 84, 2)).toBeLessThan(0.1);
  });

  it("removes the hair's shadow from the forehead", () => {
    expect(measureBrightness(bald, -25, 93)).toBeGreaterThan(0.88);
  });
});
