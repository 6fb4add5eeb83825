/** Finds tufts below the ears, which are too small for the segmentation, as bumps of the outline. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { createPlane, type Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { createSideSampler, type Side } from "./outline-fitting";

interface EarLobe {
  readonly side: Side;
  readonly bottomYMm: number;
}

const NAPE_HEIGHT_MM = 36;
/** The width of the bare neck is measured at these depths below the lobe. */
const NECK_DEPTHS_MM = createRange(34, 50, 4);
const COLUMNS_MM = createRange(40, 100, 1);
const JAW_DEPTHS_MM = createRange(0, 24, 4);
const JAW_INSET_MM = 5;
/** Red minus green, relative to the jaw beside it, so that a beard is no tuft. */
const MAX_TUFT_REDNESS = 0.45;
const MIN_GREY_AREA_MM2 = 20;
/** A larger bump is a full beard or the neck of a turned head. */
const MAX_TUFT_AREA_MM2 = 360;
const MAX_HEAD_VALUE = 0.3;

function findTuftIndices(
  { bust, skinMask, hairMask }: HairAnalysis,
  headMask: Plane,
  { side, bottomYMm }: EarLobe,
): number[] {
  const [red, green] = bust.image.channels;
  const findEdgeX = (mask: Plane, y: number) => {
    const sampleMask = createSideSampler(bust, mask, side);
    return COLUMNS_MM.find((x) => sampleMask(x, y) < 0.5) ?? COLUMNS_MM[COLUMNS_MM.length - 1];
  };
  const neckXMm = computeQuantile(
    NECK_DEPTHS_MM.map((depthMm) => findEdgeX(skinMask, bottomYMm - depthMm)),
    0.5,
  );
  const [sampleRed, sampleGreen] = [red, green].map((plane) =>
    createSideSampler(bust, plane, side),
  );
  const jawRednesses = JAW_DEPTHS_MM.map((depthMm) => {
    const y = bottomYMm - depthMm;
    const x = findEdgeX(headMask, y) - JAW_INSET_MM;
    return sampleRed(x, y) - sampleGreen(x, y);
  });
  const indices: number[] = [];
  for (let index = 0; index < red.data.length; index++) {
    const depthMm = bottomYMm - bust.y[index];
    if (depthMm < 0 || depthMm > NAPE_HEIGHT_MM || side * bust.x[index] < neckXMm) continue;
    const isPerson = skinMask.data[index] + hairMask.data[index] > 0.5;
    if (isPerson && headMask.data[index] < MAX_HEAD_VALUE) indices.push(index);
  }
  const maxRedness = MAX_TUFT_REDNESS * computeQuantile(jawRednesses, 0.5);
  const pixelAreaMm2 = bust.head.pixelsPerMm ** -2;
  const greyAreaMm2 =
    indices.filter((index) => red.data[index] - green.data[index] < maxRedness).length *
    pixelAreaMm2;
  return greyAreaMm2 > MIN_GREY_AREA_MM2 && indices.length * pixelAreaMm2 < MAX_TUFT_AREA_MM2
    ? indices
    : [];
}

/** Returns 1 on the tufts that stand out beyond both the jaw and the neck. */
export function findNapeTufts(
  analysis: HairAnalysis,
  headMask: Plane,
  lobes: readonly EarLobe[],
): Plane {
  const tufts = createPlane(headMask);
  for (const lobe of lobes) {
    for (const index of findTuftIndices(analysis, headMask, lobe)) tufts.data[index] = 1;
  }
  return tufts;
}
