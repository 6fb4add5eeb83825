/** Rasterizes the traced parts of a person's glasses. */
import { Vector2, Vector3 } from "three";
import { getLuminance } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { createPlane, generatePlane, uniteMasks, type Plane, type Point } from "../image/plane";
import { evaluateCurve, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { drawPolygon } from "../raster/polygon";
import type { Glasses } from "./detect-glasses";
import { traceFrameBands, type Band } from "./frame-bands";
import { projectFrontPoint, unprojectToFront, type FrontView } from "./front-view";
import { selectUpperArc, type LensOutline } from "./lens-outline";
import { findRemnants } from "./remnants";
import { findThinLines } from "./thin-lines";

/** Pads are translucent and hard to trace, so their usual position beside each rim is masked. */
const NOSE_PAD_MM = { minY: -15, maxY: 5, maxX: 22, towardNose: 4.5, towardEye: 3 };
/** A pad rests behind the rim, so it appears displaced when the head turns. */
const NOSE_PAD_Z_MM = -10;
/** Fractions of the outline, from its outermost point upward. */
const END_PIECE_ARC = { start: 0.03, end: 0.17 };
const RIM_WIDTH_QUANTILE = 0.3;
const END_PIECE_WIDTH_BY_RIM_WIDTH_MM: Curve = [
  [3, 3],
  [4.5, 11],
  [6.5, 14],
];
/** Relative to lit skin. */
const MAX_DARK_FRAME_LUMINANCE = 0.55;
/** A part that is presumed rather than traced does not justify erasing the corner of an eye. */
const MIN_PRESUMED_EYE_DISTANCE_MM = 4;

function createNosePadBand(view: FrontView, { points }: LensOutline): Band {
  const { minY, maxY, maxX, towardNose, towardEye } = NOSE_PAD_MM;
  const rim = points.filter(({ x, y }) => Math.abs(x) < maxX && y > minY && y < maxY);
  const padCenter = new Vector3(0, 0, NOSE_PAD_Z_MM).applyMatrix4(view.frameToImage);
  const sign = Math.sign(points[0].x);
  const parallaxMm = sign * unprojectToFront(view, padCenter).x;
  const shiftRim = (offsetMm: number): Point[] =>
    rim.map(({ x, y }) => ({ x: x + sign * offsetMm, y }));
  return [shiftRim(towardEye + Math.max(0, parallaxMm)), shiftRim(-towardNose)];
}

/** The corner of a thick frame merges with dark hair, so it is sized from the rim's width. */
function createEndPieceBand({ points: inner }: LensOutline, [, outer]: Band): Band {
  const spans = inner.map((point, index) => new Vector2().subVectors(outer[index], point));
  const rimWidthMm = computeQuantile(
    selectUpperArc(spans).map((span) => span.length()),
    RIM_WIDTH_QUANTILE,
  );
  const widthMm = evaluateCurve(END_PIECE_WIDTH_BY_RIM_WIDTH_MM, rimWidthMm);
  const widened = inner.map((point, index) => spans[index].setLength(widthMm).add(point));
  const selectCorner = (points: readonly Point[]) =>
    points.slice(END_PIECE_ARC.start * points.length, END_PIECE_ARC.end * points.length);
  return [selectCorner(inner), selectCorner(widened)];
}

export function fillBands(view: FrontView, bands: readonly Band[]): Plane {
  const mask = createPlane(view.viewport);
  for (const [near, far] of bands) {
    drawPolygon(
      mask,
      [...near, ...far.toReversed()].map((point) => projectFrontPoint(view, point)),
    );
  }
  return mask;
}

/** Beside a dark frame, bright pixels are skin, an ear or the backdrop, and are kept. */
export function createEndPieceMask({ view, lenses }: Glasses, rims: readonly Band[]): Plane {
  const { data: luminances } = view.luminance;
  const rimMask = fillBands(view, rims).data;
  const rimLuminance = computeQuantile(
    luminances.filter((_, index) => rimMask[index] > 0),
    0.5,
  );
  const maxDarkLuminance = MAX_DARK_FRAME_LUMINANCE * getLuminance(view.skinColor);
  const endPieces = fillBands(
    view,
    lenses.map((lens, side) => createEndPieceBand(lens, rims[side])),
  );
  if (rimLuminance > maxDarkLuminance) return endPieces;
  return generatePlane(endPieces, (index) =>
    luminances[index] < maxDarkLuminance ? endPieces.data[index] : 0,
  );
}

export function createFrameMask(glasses: Glasses): Plane {
  const { view, features, lenses } = glasses;
  const { rims, bars, temples } = traceFrameBands(glasses);
  const nosePads = lenses.map((lens) => createNosePadBand(view, lens));
  const observed = fillBands(view, [...rims, ...bars, ...temples]).data;
  const presumed = uniteMasks(createEndPieceMask(glasses, rims), fillBands(view, nosePads)).data;
  const traced = generatePlane(view.viewport, (index) =>
    features.eyeDistanceMm.data[index] < MIN_PRESUMED_EYE_DISTANCE_MM
      ? observed[index]
      : Math.max(observed[index], presumed[index]),
  );
  const distanceMm = computeDistanceMm(traced, view.viewport.head.pixelsPerMm);
  return [traced, findRemnants(glasses, distanceMm), findThinLines(glasses, distanceMm)].reduce(
    uniteMasks,
  );
}

export function createLensMask({ view, lenses }: Glasses): Plane {
  return fillBands(
    view,
    lenses.map(({ points }) => [points, []]),
  );
}
