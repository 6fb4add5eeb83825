/**
 * A scarf, collar or object in front of the chin, by region growing: it has no skin colour, continues
 * from far below the jaw with the same appearance, and ends on the face in a sharp edge.
 */
import { buildColorModel, computeFeatureBins } from "../hair/color-model";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { selectConnected } from "../image/flood-fill";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { computeMean } from "../math/statistics";
import type { LowerFace } from "./lower-face";

type FacePlanes = Pick<LowerFace, "chart" | "image" | "texture" | "redness" | "outlineDistanceMm">;

const SKIN_REDNESS = { min: 0.3, max: 2.6 };
const MIN_SKIN_BRIGHTNESS = 0.25;
/** Chart millimetres. The chin begins inside the error of the landmarks. */
const CHIN = { maxU: 48, maxV: -62, maxDistanceMm: -4 };
const UPPER_LIP = { maxU: 20, minV: -31, maxV: -25 };
const MIN_COVERED_CHIN_SHARE = 0.08;
/** With a moustache, what hides the chin is a beard. */
const MAX_COVERED_LIP_SHARE = 0.2;
const MIN_SEED_DISTANCE_MM = 40;
const MIN_LIKELIHOOD = 3e-4;
/** Pixels on the cover's edge are rough, and join it if they are this near. */
const EDGE = { sigmaMm: 2.5, minCoverShare: 0.05, spanPx: 2 };
/** Summed sRGB difference across the edge, relative to the red of the skin. A shadow's is lower. */
const MIN_EDGE_CONTRAST = 0.28;

function findNonSkin({ image, redness }: FacePlanes, skinColor: Rgb): Plane {
  const red = image.channels[0].data;
  const mask = createPlane(redness);
  for (let index = 0; index < red.length; index++) {
    const hasSkinHue =
      redness.data[index] > SKIN_REDNESS.min && redness.data[index] < SKIN_REDNESS.max;
    mask.data[index] = Number(!hasSkinHue || red[index] < MIN_SKIN_BRIGHTNESS * skinColor[0]);
  }
  return mask;
}

function isOnChin({ chart, outlineDistanceMm }: FacePlanes, index: number): boolean {
  return (
    outlineDistanceMm.data[index] < CHIN.maxDistanceMm &&
    chart.v.data[index] < CHIN.maxV &&
    Math.abs(chart.u.data[index]) < CHIN.maxU
  );
}

function isOnUpperLip({ chart }: FacePlanes, index: number): boolean {
  const v = chart.v.data[index];
  return v > UPPER_LIP.minV && v < UPPER_LIP.maxV && Math.abs(chart.u.data[index]) < UPPER_LIP.maxU;
}

function coversOnlyChin(face: FacePlanes, { data }: Plane): boolean {
  const chinValues: number[] = [];
  const lipValues: number[] = [];
  for (let index = 0; index < data.length; index++) {
    if (face.outlineDistanceMm.data[index] > 0) continue;
    if (isOnChin(face, index)) chinValues.push(data[index]);
    if (isOnUpperLip(face, index)) lipValues.push(data[index]);
  }
  return (
    computeMean(chinValues) > MIN_COVERED_CHIN_SHARE &&
    computeMean(lipValues) < MAX_COVERED_LIP_SHARE
  );
}

/** Returns the mean colour difference across the upper edge of `cover` on the face. */
function measureEdgeContrast(
  { image, outlineDistanceMm }: FacePlanes,
  { width, data }: Plane,
): number {
  const span = EDGE.spanPx * width;
  const contrasts: number[] = [];
  for (let index = span; index < data.length - span; index++) {
    if (data[index] <= data[index - width] || outlineDistanceMm.data[index] > CHIN.maxDistanceMm)
      continue;
    const differences = image.channels.map((channel) =>
      Math.abs(channel.data[index - span] - channel.data[index + width]),
    );
    contrasts.push(differences[0] + differences[1] + differences[2]);
  }
  return computeMean(contrasts);
}

/** Returns 1 on the whole of what covers the chin, and zeros if nothing does. */
export function findChinCover(face: FacePlanes, skinColor: Rgb): Plane {
  const nonSkin = findNonSkin(face, skinColor);
  if (!coversOnlyChin(face, nonSkin)) return createPlane(nonSkin);
  const isSeed = (index: number) =>
    nonSkin.data[index] === 1 &&
    face.outlineDistanceMm.data[index] > MIN_SEED_DISTANCE_MM &&
    face.chart.v.data[index] < CHIN.maxV;
  const bins = computeFeatureBins(face.image, face.texture, skinColor);
  const model = buildColorModel(bins, [...bins.keys()].filter(isSeed));
  const similar = generatePlane(
    nonSkin,
    (index) => nonSkin.data[index] * Number(model[bins[index]] > MIN_LIKELIHOOD),
  );
  const core = selectConnected(similar, isSeed);
  const vicinity = blurPlane(core, EDGE.sigmaMm * face.chart.viewport.head.pixelsPerMm).data;
  const cover = generatePlane(
    core,
    (index) => nonSkin.data[index] * Number(vicinity[index] > EDGE.minCoverShare),
  );
  const isInFront =
    coversOnlyChin(face, cover) &&
    measureEdgeContrast(face, cover) > MIN_EDGE_CONTRAST * skinColor[0];
  return isInFront ? cover : createPlane(cover);
}
