/** Rasterizes the traced parts of a person's glasses. */
import { Vector2, Vector3 } from "three";
import { computeDistanceMm } from "../image/distance";
import { clonePlane, createPlane, type Plane, type Point } from "../image/plane";
import { evaluateCurve, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { drawPolygon } from "../raster/polygon";
import type { Glasses } from "./detect-glasses";
import { traceFrameBands, type Band } from "./frame-bands";
import { projectFrontPoint, unprojectToFront, type FrontView } from "./front-view";
import type { LensOutline } from "./lens-outlines";
import { findRemnants } from "./remnants";

/** Pads are translucent and hard to trace, so their usual position beside each rim is masked. */
const NOSE_PAD_MM = { minY: -15, maxY: 5, maxX: 22, towardNose: 4.5, towardEye: 3 };
/** A pad rests behind the rim, so it appears displaced when the head turns. */
const NOSE_PAD_Z_MM = -10;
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

export function uniteMasks(first: Plane, { data: second }: Plane): Plane {
  const union = clonePlane(first);
  for (let index = 0; index < second.length; index++) {
    if (second[index] > union.data[index]) union.data[index] = second[index];
  }
  return union;
}

export function createFrameMask(glasses: Glasses): Plane {
  const { view, lenses } = glasses;
  const { rims, bars, temples } = traceFrameBands(glasses);
  const endPieces = rims.map(createEndPieceBand);
  const nosePads = lenses.map((lens) => createNosePadBand(view, lens));
  const traced = fillBands(view, [...rims, ...bars, ...temples, ...endPieces, ...nosePads]);
  const remnants = findRemnants(glasses, computeDistanceMm(traced, view.viewport.head.pixelsPerMm));
  return uniteMasks(traced, remnants);
}

export function createLensMask({ view, lenses }: Glasses): Plane {
  return fillBands(
    view,
    lenses.map(({ points }) => [points, []]),
  );
}

/** Marks the hair or backdrop that a lens refracts into the face. */
export function findRefractedBackdrop({ features }: Glasses, lensMask: Plane): Plane {
  const backdrop = createPlane(lensMask);
  for (let index = 0; index < lensMask.data.length; index++) {
    const isBackdrop =
      lensMask.data[index] > 0 &&
      features.skinResemblance.data[index] < 0.5 &&
      features.faceInsetMm.data[index] > 0 &&
      features.faceInsetMm.data[index] < MAX_REFRACTION_MM &&
      features.eyeDistanceMm.data[index] > EYELID_WIDTH_MM &&
      features.brows.data[index] < 0.5;
    if (isBackdrop) backdrop.data[index] = 1;
  }
  return backdrop;
}
