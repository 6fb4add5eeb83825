/** Soft zones of an average head and torso, in head-space millimetres. Each is 1 inside. */
import { lerp, smoothstep } from "../../math/scalar";
import type { Cell } from "./cell-graph";

interface Ellipse {
  readonly centerX: number;
  readonly centerY: number;
  readonly radiusX: number;
  readonly radiusY: number;
}

const EAR_MM: Ellipse = { centerX: 83, centerY: 6, radiusX: 17, radiusY: 36 };
const FOREHEAD_MM: Ellipse = { centerX: 0, centerY: 45, radiusX: 73, radiusY: 70 };
const EYE_MM: Ellipse = { centerX: 28, centerY: 27, radiusX: 31, radiusY: 14 };
const NECK_MM: Ellipse = { centerX: 0, centerY: -100, radiusX: 54, radiusY: 130 };
const NAPE_MM: Ellipse = { centerX: 74, centerY: -85, radiusX: 32, radiusY: 60 };
const THROAT_MM: Ellipse = { centerX: 0, centerY: -95, radiusX: 48, radiusY: 45 };
/** The soft edge of an ellipse, in squared fractions of its radii. */
const ELLIPSE_EDGE = { outer: 1.45, inner: 0.7 };

/** `[zero, full]`: the values at which a zone begins and at which it is complete. */
const BELOW_EARS_Y_MM = [10, -70] as const;
const TORSO_Y_MM = [-50, -150] as const;
const CHEST_Y_MM = [-150, -300] as const;
const STERNUM_X_MM = [70, 20] as const;
const NEAR_FACE_MM = [20, 0] as const;

/** The crown's depth, as a fraction of the way from the ears to the forehead. */
const CROWN_DEPTH_FRACTION = 0.6;
const CROWN_MAX_X_MM = 115;
const CHEEK_MM = { minY: -30, maxY: 14, maxX: 55 };
const CHIN_MM = { maxY: -68, maxX: 30 };

/** Mirrors `ellipse` to both sides of the head. */
function sampleEllipse(ellipse: Ellipse, x: number, y: number): number {
  const offsetX = (Math.abs(x) - ellipse.centerX) / ellipse.radiusX;
  const offsetY = (y - ellipse.centerY) / ellipse.radiusY;
  return smoothstep(ELLIPSE_EDGE.outer, ELLIPSE_EDGE.inner, offsetX * offsetX + offsetY * offsetY);
}

/** Returns whether `cell` lies above an average hairline. */
export function isOnCrown({ x, y, faceY, faceDistanceMm }: Cell): boolean {
  if (y < FOREHEAD_MM.centerY || faceDistanceMm === 0 || Math.abs(x) > CROWN_MAX_X_MM) return false;
  return sampleEllipse(FOREHEAD_MM, x, lerp(y, faceY, CROWN_DEPTH_FRACTION)) < 0.5;
}

export function isOnTemple({ y, faceDistanceMm }: Cell): boolean {
  return y > EYE_MM.centerY && faceDistanceMm > 0;
}

export function isOnCheek({ faceX, faceY, lowerFaceFraction }: Cell): boolean {
  const isLevel = faceY > CHEEK_MM.minY && faceY < CHEEK_MM.maxY;
  return lowerFaceFraction > 0.5 && isLevel && Math.abs(faceX) < CHEEK_MM.maxX;
}

export function isOnEye({ faceX, faceY }: Cell): boolean {
  return sampleEllipse(EYE_MM, faceX, faceY) > 0.5;
}

export function isOnChin({ faceX, faceY, lowerFaceFraction }: Cell): boolean {
  return lowerFaceFraction > 0.5 && faceY < CHIN_MM.maxY && Math.abs(faceX) < CHIN_MM.maxX;
}

export const ZONES = {
  bias: () => 1,
  crown: (cell) => Number(isOnCrown(cell)),
  forehead: ({ x, faceY }) => sampleEllipse(FOREHEAD_MM, x, faceY),
  lowerFace: ({ lowerFaceFraction }) => lowerFaceFraction,
  nearFace: ({ faceDistanceMm }) => smoothstep(NEAR_FACE_MM[0], NEAR_FACE_MM[1], faceDistanceMm),
  ear: ({ x, y }) => sampleEllipse(EAR_MM, x, y),
  belowEars: ({ y }) => smoothstep(BELOW_EARS_Y_MM[0], BELOW_EARS_Y_MM[1], y),
  nape: ({ x, y, lowerFaceFraction }) => sampleEllipse(NAPE_MM, x, y) * (1 - lowerFaceFraction),
  neck: ({ x, y }) => sampleEllipse(NECK_MM, x, y),
  throat: ({ x, y }) => sampleEllipse(THROAT_MM, x, y),
  torso: ({ y }) => smoothstep(TORSO_Y_MM[0], TORSO_Y_MM[1], y),
  chest: ({ y }) => smoothstep(CHEST_Y_MM[0], CHEST_Y_MM[1], y),
  sternum: ({ x, y }) => smoothstep(...STERNUM_X_MM, Math.abs(x)) * smoothstep(...TORSO_Y_MM, y),
} satisfies Record<string, (cell: Cell) => number>;
