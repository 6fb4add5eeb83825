/** Detects a hat or a headscarf by its edge, its colour and whether it hides the throat. */
import { getLuminance, type Rgb } from "../image/color";
import type { Point } from "../image/plane";
import { createRange, evaluateCurve, type Curve } from "../math/scalar";
import { computeMean, computeQuantile } from "../math/statistics";
import { CHIN_INDEX } from "../scene/face-mesh";
import { projectToImage } from "../scene/head";
import { readColors } from "../scene/patches";
import type { Scene } from "../scene/scene";
import { FOREHEAD_Z_MM } from "./bust";
import type { HairSample } from "./hair-samples";
import { HAIRLINE_COLUMNS_MM } from "./hairline";
import { balanceWhite, getRelativeSaturation, getWhite } from "./relative-color";
import { measureStrandPattern, measureStrandTensor, type StrandPattern } from "./strand-pattern";

/** What the segmentation found on top of the head, which may be hair, a bare scalp or fabric. */
interface Crown {
  readonly samples: readonly HairSample[];
  readonly pattern: StrandPattern;
  /** Head-space y of its lower edge, at even steps across the forehead. */
  readonly edgeYsMm: readonly number[];
}

/** A brim or a cuff is level and smooth, and lower than a hairline. */
const BRIM = { maxYMm: 90, maxSpreadMm: 16, maxRoughnessMm: 2.5 };
const BEND_STEP_COUNT = 3;
const EDGE_OFFSETS_MM = createRange(-3, 3, 0.5);
/** Ribbed fabric resembles strands, but its hem is one line, whereas a fringe ends in tips. */
const HEM = { maxYMm: 83, minLevelness: 0.25 };
/** Over the levelness: the sharper the line in the photo, the less the outline of the mask counts. */
const MAX_HEM_ROUGHNESS_CURVE_MM: Curve = [
  [0.25, 0.9],
  [0.65, 1.15],
  [0.78, 2.5],
];
/** A lower edge is not traced, because it meets the eyebrows. */
const MIN_VISIBLE_EDGE_Y_MM = 55;
const BAND_MM = { halfWidth: 45, height: 30 };
const MIN_STRAND_COHERENCE = 0.34;
const MIN_STRAND_CONTRAST = 0.04;
const MAX_FABRIC_CONTRAST = 0.06;
/** The tips of a fringe hang, and lie within this height of its lower edge. */
const FRINGE_TIPS = { maxLevelness: -0.08, heightsMm: createRange(2, 10, 4) };

/** Chroma beyond the range of natural hair. Blue sheen on black hair exceeds only the first. */
const MIN_TINTED_CHROMA = 0.05;
const MIN_VIVID_CHROMA = 0.16;
const MIN_COLORED_FRACTION = 0.45;
const MAX_NATURAL_RED_PER_GREEN = 2.2;

const THROAT_COLUMNS_MM = createRange(-30, 30, 15);
const THROAT_DEPTHS_MM = createRange(8, 24, 8);
/** A scarf that covers the ears has this share of its area below the eyes. */
const EYE_LEVEL_Y_MM = 25;
const MIN_LOW_SAMPLE_FRACTION = 0.07;
/** Saturation and luminance as fractions of those of the face. */
const MIN_SKIN_SIMILARITY = 0.4;
const MAX_SCARF_SKIN_FRACTION = 0.45;

function hasStrands({ coherence, contrast }: StrandPattern): boolean {
  return coherence > MIN_STRAND_COHERENCE && contrast > MIN_STRAND_CONTRAST;
}

function listEdgePositions(
  { head }: Scene,
  edgeYsMm: readonly number[],
  offsetsMm: readonly number[],
): Point[] {
  return HAIRLINE_COLUMNS_MM.flatMap((xMm, index) =>
    offsetsMm.map((offsetMm) =>
      projectToImage(head, xMm, edgeYsMm[index] + offsetMm, FOREHEAD_Z_MM),
    ),
  );
}

/** Returns 1 if the photo shows only level lines at the edge, and -1 if only hanging strands. */
function measureEdgeLevelness(scene: Scene, edgeYsMm: readonly number[]): number {
  const positions = listEdgePositions(scene, edgeYsMm, EDGE_OFFSETS_MM);
  return measureStrandTensor(scene, { x: 0, y: 0 }, positions).cosine;
}

/** Returns how far the edge's curvature varies; it is 0 for a parabola. */
function measureRoughnessMm(edgeYsMm: readonly number[]): number {
  const bendsMm = edgeYsMm
    .slice(2 * BEND_STEP_COUNT)
    .map((y, index) => y - 2 * edgeYsMm[index + BEND_STEP_COUNT] + edgeYsMm[index]);
  const meanBendMm = computeMean(bendsMm);
  return computeMean(bendsMm.map((bendMm) => Math.abs(bendMm - meanBendMm)));
}

function detectBrim(scene: Scene, crown: Crown): boolean {
  const { samples, pattern, edgeYsMm } = crown;
  const yMm = computeQuantile(edgeYsMm, 0.5);
  const spreadMm = computeQuantile(edgeYsMm, 0.9) - computeQuantile(edgeYsMm, 0.1);
  const roughnessMm = measureRoughnessMm(edgeYsMm);
  if (yMm > BRIM.maxYMm || spreadMm > BRIM.maxSpreadMm || roughnessMm > BRIM.maxRoughnessMm) {
    return false;
  }
  const levelness = measureEdgeLevelness(scene, edgeYsMm);
  if (levelness < FRINGE_TIPS.maxLevelness) return false;
  const isHem = yMm < HEM.maxYMm && levelness > HEM.minLevelness;
  if (yMm > MIN_VISIBLE_EDGE_Y_MM) {
    if (levelness < 0) return false;
    if (isHem && roughnessMm < evaluateCurve(MAX_HEM_ROUGHNESS_CURVE_MM, levelness)) return true;
    if (isHem && hasUnnaturalColor(scene, crown.samples, MIN_TINTED_CHROMA)) return true;
  }
  const band = samples.filter(
    (sample) => Math.abs(sample.xMm) < BAND_MM.halfWidth && sample.yMm < yMm + BAND_MM.height,
  );
  return !hasStrands(pattern) && !hasStrands(measureStrandPattern(scene, band));
}

function hasUnnaturalColor(scene: Scene, samples: readonly Point[], minChroma: number): boolean {
  const white = getWhite(scene);
  const unnaturalColors = readColors(scene.photo, samples).filter((color) => {
    const [red, green, blue] = balanceWhite(color, white);
    return (
      Math.max(green - red, blue - green, blue - red, red - MAX_NATURAL_RED_PER_GREEN * green) >
      minChroma
    );
  });
  return unnaturalColors.length > MIN_COLORED_FRACTION * samples.length;
}

function isSkinColored(scene: Scene, color: Rgb): boolean {
  return (
    getRelativeSaturation(scene, color) > MIN_SKIN_SIMILARITY &&
    getLuminance(color) > MIN_SKIN_SIMILARITY * getLuminance(scene.skinColor)
  );
}

function isThroatHidden(scene: Scene): boolean {
  const chin = scene.head.points[CHIN_INDEX];
  const positions = THROAT_COLUMNS_MM.flatMap((x) =>
    THROAT_DEPTHS_MM.map((depthMm) => projectToImage(scene.head, x, chin.y - depthMm, chin.z)),
  );
  const skinColors = readColors(scene.photo, positions).filter((color) =>
    isSkinColored(scene, color),
  );
  return skinColors.length < MAX_SCARF_SKIN_FRACTION * positions.length;
}

function hasSamplesBelowEyes({ samples }: Crown): boolean {
  return (
    samples.filter(({ yMm }) => yMm < EYE_LEVEL_Y_MM).length >
    MIN_LOW_SAMPLE_FRACTION * samples.length
  );
}

/** A fringe under a coloured hat has a natural colour, so this does not hold for it. */
function hasDyedFringe(scene: Scene, { edgeYsMm }: Crown): boolean {
  const tips = listEdgePositions(scene, edgeYsMm, FRINGE_TIPS.heightsMm);
  return (
    computeQuantile(edgeYsMm, 0.5) < HEM.maxYMm &&
    measureEdgeLevelness(scene, edgeYsMm) < FRINGE_TIPS.maxLevelness &&
    hasUnnaturalColor(scene, tips, MIN_TINTED_CHROMA)
  );
}

/** A hat ends above the eyes and a scarf hides the throat, so coloured strands between are hair. */
function hasDyedSides(scene: Scene, crown: Crown): boolean {
  const sides = crown.samples.filter(({ yMm }) => yMm < EYE_LEVEL_Y_MM);
  return (
    hasSamplesBelowEyes(crown) &&
    hasUnnaturalColor(scene, sides, MIN_TINTED_CHROMA) &&
    hasStrands(measureStrandPattern(scene, sides)) &&
    !isThroatHidden(scene)
  );
}

export function detectHeadCovering(scene: Scene, crown: Crown): boolean {
  if (hasDyedFringe(scene, crown) || hasDyedSides(scene, crown)) return false;
  if (detectBrim(scene, crown)) return true;
  if (!hasStrands(crown.pattern) && hasUnnaturalColor(scene, crown.samples, MIN_VIVID_CHROMA))
    return true;
  const isFabric =
    crown.pattern.contrast < MAX_FABRIC_CONTRAST ||
    hasUnnaturalColor(scene, crown.samples, MIN_TINTED_CHROMA);
  return isFabric && hasSamplesBelowEyes(crown) && isThroatHidden(scene);
}
