/** The folds of an average ear seen from the front, painted as strokes of shade and of redness. */
import { SplineCurve, Vector2 } from "three";
import type { Rgb } from "../../image/color";
import { createImage, mapChannels, type Image } from "../../image/image";
import { createPlane, generatePlane, samplePlane, type Plane } from "../../image/plane";
import { drawStroke } from "../../image/strokes";

/** A path through fractions of the ear's width (`across`) and height (`up`). */
interface Fold {
  readonly across: readonly number[];
  readonly up: readonly number[];
  /** Outside or below the path, and on its other side. A short radius is an occluding edge. */
  readonly radiiMm: readonly [number, number];
  readonly value: number;
}

/** Brightness relative to the cheek. Later folds are drawn over earlier ones. */
const BASE_BRIGHTNESS = 0.93;
const SHADE_FOLDS: Record<string, Fold> = {
  lobe: { across: [0.25, 0.36, 0.36], up: [0.06, 0.14, 0.26], radiiMm: [5, 5], value: 1.04 },
  concha: { across: [0.1, 0.16, 0.12], up: [0.3, 0.42, 0.56], radiiMm: [6, 6], value: 0.62 },
  fossa: { across: [0.12, 0.3, 0.5], up: [0.66, 0.77, 0.85], radiiMm: [4, 4], value: 0.76 },
  scapha: { across: [0.74, 0.76, 0.62], up: [0.5, 0.7, 0.88], radiiMm: [3, 4], value: 0.82 },
  antihelix: {
    across: [0.44, 0.56, 0.55, 0.38],
    up: [0.33, 0.45, 0.59, 0.73],
    radiiMm: [2.5, 4.5],
    value: 1.17,
  },
  antihelixEdge: {
    across: [0.48, 0.63, 0.71, 0.7, 0.6, 0.5],
    up: [0.21, 0.31, 0.45, 0.59, 0.72, 0.82],
    radiiMm: [2.4, 1.1],
    value: 0.6,
  },
  cymba: { across: [0.02, 0.14, 0.3], up: [0.56, 0.635, 0.63], radiiMm: [5, 1.6], value: 0.5 },
  helix: {
    across: [-0.02, 0.2, 0.5, 0.78, 0.92, 0.9, 0.8],
    up: [0.72, 0.88, 0.955, 0.91, 0.76, 0.6, 0.44],
    radiiMm: [2.2, 2.6],
    value: 1.05,
  },
  helixRoot: { across: [-0.08, -0.04, 0.06], up: [0.62, 0.78, 0.95], radiiMm: [5, 5], value: 0.76 },
  helixShadow: {
    across: [0.02, 0.24, 0.48, 0.68, 0.81, 0.84, 0.78],
    up: [0.66, 0.8, 0.885, 0.89, 0.81, 0.68, 0.52],
    radiiMm: [2.2, 0.9],
    value: 0.66,
  },
  helixOverhang: {
    across: [0.3, 0.48, 0.64, 0.74],
    up: [0.82, 0.875, 0.888, 0.85],
    radiiMm: [6, 0.9],
    value: 0.56,
  },
  antitragus: { across: [0.2, 0.3, 0.4], up: [0.25, 0.3, 0.3], radiiMm: [4, 2], value: 1.1 },
  antitragusEdge: {
    across: [0.02, 0.14, 0.28, 0.44],
    up: [0.22, 0.3, 0.355, 0.345],
    radiiMm: [1.1, 3.6],
    value: 0.52,
  },
  outerEdge: {
    across: [-0.1, 0.25, 0.5, 0.7, 0.8, 0.92, 1.02, 1.02, 0.9],
    up: [0.02, -0.005, 0.025, 0.11, 0.25, 0.45, 0.62, 0.78, 0.92],
    radiiMm: [5, 2.4],
    value: 0.7,
  },
};
/** Light that passes through the thin cartilage is red. */
const BASE_REDNESS = 0.2;
const REDNESS_FOLDS: Record<string, Fold> = {
  concha: { across: [0.2, 0.3, 0.2], up: [0.36, 0.48, 0.62], radiiMm: [5, 5], value: 0.65 },
  scapha: {
    across: [0.76, 0.76, 0.66, 0.5],
    up: [0.5, 0.68, 0.82, 0.86],
    radiiMm: [4.5, 4.5],
    value: 1,
  },
  lobe: { across: [0.3, 0.55, 0.66], up: [0.03, 0.1, 0.26], radiiMm: [5, 5], value: 0.55 },
};
const REDNESS_ABSORPTION: Rgb = [-0.04, 0.09, 0.08];
const SHADE_EXPONENTS: Rgb = [0.98, 1.2, 1.32];

const REFERENCE_SIZE_MM = { width: 15, height: 58 };
const MARGIN_MM = 4;
const SEGMENTS_PER_FOLD = 24;
const PIXELS_PER_MM = 3;
const MAP_SIZE = {
  width: (REFERENCE_SIZE_MM.width + 2 * MARGIN_MM) * PIXELS_PER_MM,
  height: (REFERENCE_SIZE_MM.height + 2 * MARGIN_MM) * PIXELS_PER_MM,
};

function getMapX(across: number): number {
  return (across * REFERENCE_SIZE_MM.width + MARGIN_MM) * PIXELS_PER_MM;
}

function getMapY(up: number): number {
  return (up * REFERENCE_SIZE_MM.height + MARGIN_MM) * PIXELS_PER_MM;
}

function paintFolds(baseValue: number, folds: Record<string, Fold>): Plane {
  const plane = createPlane(MAP_SIZE, baseValue);
  for (const { across, up, radiiMm, value } of Object.values(folds)) {
    const points = across.map((x, index) => new Vector2(getMapX(x), getMapY(up[index])));
    drawStroke(plane, {
      path: new SplineCurve(points).getSpacedPoints(SEGMENTS_PER_FOLD),
      radii: [radiiMm[0] * PIXELS_PER_MM, radiiMm[1] * PIXELS_PER_MM],
      value,
    });
  }
  return plane;
}

function renderFoldMap(): Image {
  const shade = paintFolds(BASE_BRIGHTNESS, SHADE_FOLDS).data;
  const redness = paintFolds(BASE_REDNESS, REDNESS_FOLDS).data;
  return mapChannels(createImage(MAP_SIZE), (_, channelIndex) =>
    generatePlane(
      MAP_SIZE,
      (index) =>
        shade[index] ** SHADE_EXPONENTS[channelIndex] *
        (1 - redness[index] * REDNESS_ABSORPTION[channelIndex]),
    ),
  );
}

const FOLD_MAP = renderFoldMap();

/** Returns one channel of the ear relative to the cheek, at fractions of its width and height. */
export function sampleEarFolds(channelIndex: number, across: number, up: number): number {
  return samplePlane(FOLD_MAP.channels[channelIndex], getMapX(across), getMapY(up));
}
