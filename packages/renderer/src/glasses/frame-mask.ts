/** Rasterizes the traced parts of a person's glasses. */
import { Vector2 } from "three";
import { computeDistanceMm } from "../image/distance";
import { createPlane, generatePlane, type Plane, type Point } from "../image/plane";
import { evaluateCurve, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { drawPolygon } from "../raster/polygon";
import type { Glasses } from "./detect-glasses";
import { traceFrameBands, type Band } from "./frame-bands";
import { projectFrontPoint, type FrontView } from "./front-view";
import type { LensOutline } from "./lens-outlines";
import { findRemnants } from "./remnants";

/** Pads are translucent and hard to trace, so their usual position beside each rim is masked. */
const NOSE_PAD_MM = { minY: -15, maxY: 5, maxX: 22, towardNose: 4.5, towardEye: 3 };
/** Fraction of the outline, from its outermost point upward. */
const END_PIECE_ARC = 0.17;
const RIM_WIDTH_QUANTILE = 0.3;
const END_PIECE_WIDTH_BY_RIM_WIDTH_MM: Curve = [
  [3, 3],
  [5, 12],
  [7, 15],
];
const EYELID_WIDTH_MM = 8;
const MAX_REFRACTION_MM = 12;

function createNosePadBand({ points }: LensOutline): Band {
  const { minY, maxY, maxX, towardNose, towardEye } = NOSE_PAD_MM;
  const rim = points.filter(({ x, y }) => Math.abs(x) < maxX && y > minY && y < maxY);
  const shiftRim = (offsetMm: number): Point[] =>
    rim.map(({ x, y }) => ({ x: x + Math.sign(x) * offsetMm, y }));
  return [shiftRim(towardEye), shiftRim(-towardNose)];
}

/** The corner of a thick frame merges with dark hair, so it is sized from the rim's width. */
function createEndPieceBand([inner, outer]: Band): Band {
  const spans = inner.map((point, index) => new Vector2().subVectors(outer[index], point));
  const rimWidthMm = computeQuantile(
    spans.map((span) => span.length()),
    RIM_WIDTH_QUANTILE,
  );
  const widthMm = evaluateCurve(END_PIECE_WIDTH_BY_RIM_WIDTH_MM, rimWidthMm);
  const corner = inner.slice(0, END_PIECE_ARC * inner.length);
  return [corner, corner.map((point, index) => spans[index].setLength(widthMm).add(point))];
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

export function createFrameMask(glasses: Glasses): Plane {
  const { view, lenses } = glasses;
  const { rims, bars, temples } = traceFrameBands(glasses);
  const inferredBands = [...rims.map(createEndPieceBand), ...lenses.map(createNosePadBand)];
  const traced = fillBands(view, [...rims, ...bars, ...temples, ...inferredBands]);
  const remnants = findRemnants(glasses, computeDistanceMm(traced, view.viewport.head.pixelsPerMm));
  return generatePlane(traced, (index) => traced.data[index] + remnants.data[index]);
}

export function createLensMask({ view, lenses }: Glasses): Plane {
  return fillBands(
    view,
    lenses.map(({ points }) => [points, []]),
  );
}

/** Marks the hair or backdrop that a lens refracts into the face. */
export function findRefractedBackdrop({ features }: Glasses, lensMask: Plane): Plane {
  return generatePlane(lensMask, (index) =>
    Number(
      lensMask.data[index] > 0 &&
        features.skinResemblance.data[index] < 0.5 &&
        features.faceInsetMm.data[index] > 0 &&
        features.faceInsetMm.data[index] < MAX_REFRACTION_MM &&
        features.eyeDistanceMm.data[index] > EYELID_WIDTH_MM &&
        features.brows.data[index] < 0.5,
    ),
  );
}
