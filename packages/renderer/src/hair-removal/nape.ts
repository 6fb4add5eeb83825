/**
 * Finds tufts below the ears, which are too small for the segmentation, by scanning rows outward
 * from the jaw: a tuft lies between the last skin and the first background.
 */
import type { HairAnalysis } from "../hair/analyze-hair";
import { blurPlane } from "../image/blur";
import { createPlane, samplePlane, type Plane } from "../image/plane";
import { clamp, createRange, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { createSideSampler, type Side, type SideSampler } from "./outline-fitting";

interface EarLobe {
  readonly side: Side;
  readonly bottomYMm: number;
}

/** One side of the bust. */
interface NapeSamplers {
  readonly channels: readonly SideSampler[];
  readonly head: SideSampler;
  readonly person: SideSampler;
  readonly clothing: SideSampler;
}

interface NapeRow {
  /** The outline of the jaw or the neck without the tuft. */
  readonly edgeXMm: number;
  readonly tuftWidthMm: number;
  /** The tuft cannot be told from a beard or from shaded skin. */
  readonly isBesideDarkJaw: boolean;
}

/** Rows are 1 mm apart, so a row's index is its depth below the lobe. */
const DEPTHS_MM = createRange(0, 60, 1);
/** Rows above this depth may cross the lobe, so they repeat the row at it. */
const LOBE_CLEARANCE_MM = 3;
const JAW_DEPTHS_MM = createRange(0, 24, 4);
const X_MM = { min: 40, max: 110, step: 0.5 };
const JAW_INSET_MM = 5;
/** Red minus green, relative to the jaw beside it, so that a beard is no tuft. */
const MAX_TUFT_REDNESS = 0.45;
/** The background is read this far outside the person mask. */
const BACKGROUND_OFFSET_MM = 8;
const MIN_TUFT_CONTRAST = 0.18;
/** A narrower rim is the blur of the outline itself. */
const MIN_TUFT_WIDTH_MM = 2.5;
const MIN_JAW_RED = 0.3;
const MAX_DARK_JAW_ROW_COUNT = 4;
/** A larger bump is a full beard. */
const TUFT_AREA_MM2 = { min: 15, max: 360 };
const SMOOTHING_SIGMA_MM = 3;
/** Smoothed widths over which the cut fades in. */
const CUT_TUFT_WIDTH_MM = [0.1, 0.6] as const;

function findFirstX(startXMm: number, predicate: (xMm: number) => boolean): number {
  let xMm = startXMm;
  while (xMm < X_MM.max && !predicate(xMm)) xMm += X_MM.step;
  return xMm;
}

/** Returns a row for each millimetre below `lobeYMm`. */
function scanNape(samplers: NapeSamplers, lobeYMm: number): NapeRow[] {
  const { channels, head, person, clothing } = samplers;
  const sampleRedness: SideSampler = (x, y) => channels[0](x, y) - channels[1](x, y);
  const findEdgeX = (mask: SideSampler, y: number) => findFirstX(X_MM.min, (x) => mask(x, y) < 0.5);
  const neckXMm = Math.min(...DEPTHS_MM.map((depthMm) => findEdgeX(person, lobeYMm - depthMm)));
  const jawRednesses = JAW_DEPTHS_MM.map((depthMm) =>
    sampleRedness(findEdgeX(head, lobeYMm - depthMm) - JAW_INSET_MM, lobeYMm - depthMm),
  );
  const maxRedness = MAX_TUFT_REDNESS * computeQuantile(jawRednesses, 0.5);
  return DEPTHS_MM.map((depthMm) => {
    const y = lobeYMm - Math.max(depthMm, LOBE_CLEARANCE_MM);
    const personXMm = findEdgeX(person, y);
    const edgeXMm = findFirstX(
      Math.max(neckXMm, findEdgeX(head, y)),
      (x) => x >= personXMm || sampleRedness(x, y) < maxRedness,
    );
    const background = channels.map((sample) => sample(personXMm + BACKGROUND_OFFSET_MM, y));
    const isTuft = (x: number) =>
      clothing(x, y) < 0.5 &&
      channels.some((sample, channel) => background[channel] - sample(x, y) > MIN_TUFT_CONTRAST);
    const widthMm = findFirstX(edgeXMm, (x) => !isTuft(x)) - edgeXMm;
    const tuftWidthMm = widthMm < MIN_TUFT_WIDTH_MM ? 0 : widthMm;
    return {
      edgeXMm,
      tuftWidthMm,
      isBesideDarkJaw: tuftWidthMm > 0 && channels[0](edgeXMm - JAW_INSET_MM, y) < MIN_JAW_RED,
    };
  });
}

function detectTuft(rows: readonly NapeRow[]): boolean {
  const areaMm2 = rows.reduce((sum, row) => sum + row.tuftWidthMm, 0);
  return (
    areaMm2 >= TUFT_AREA_MM2.min &&
    areaMm2 <= TUFT_AREA_MM2.max &&
    rows.filter((row) => row.isBesideDarkJaw).length <= MAX_DARK_JAW_ROW_COUNT
  );
}

function smoothRows(values: readonly number[]): Plane {
  const data = Float32Array.from(values);
  return blurPlane({ width: data.length, height: 1, data }, SMOOTHING_SIGMA_MM);
}

/** Returns the coverage of the tufts that stand out beyond both the jaw and the neck. */
export function findNapeTufts(
  { bust, clothingMask }: HairAnalysis,
  headMask: Plane,
  lobes: readonly EarLobe[],
): Plane {
  const tufts = createPlane(headMask);
  for (const { side, bottomYMm } of lobes) {
    const createSampler = (plane: Plane) => createSideSampler(bust, plane, side);
    const [head, person, clothing] = [headMask, bust.personMask, clothingMask].map(createSampler);
    const channels = bust.image.channels.map(createSampler);
    const rows = scanNape({ channels, head, person, clothing }, bottomYMm);
    if (!detectTuft(rows)) continue;
    const edgesMm = smoothRows(rows.map((row) => row.edgeXMm));
    const widthsMm = smoothRows(rows.map((row) => row.tuftWidthMm));
    for (let index = 0; index < tufts.data.length; index++) {
      const depthMm = bottomYMm - bust.y[index];
      if (depthMm < 0 || depthMm > rows.length || clothingMask.data[index] > 0.5) continue;
      const widthMm = samplePlane(widthsMm, depthMm, 0);
      const offsetMm = side * bust.x[index] - samplePlane(edgesMm, depthMm, 0);
      if (offsetMm > BACKGROUND_OFFSET_MM + widthMm) continue;
      tufts.data[index] +=
        clamp(0.5 + offsetMm * bust.head.pixelsPerMm) * smoothstep(...CUT_TUFT_WIDTH_MM, widthMm);
    }
  }
  return tufts;
}
