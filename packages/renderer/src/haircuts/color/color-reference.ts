/** The part of the photographed hair whose colour and contrast the new hair can take. */
import type { HairAnalysis } from "../../hair/analyze-hair";
import { blurPlane } from "../../image/blur";
import type { Image } from "../../image/image";
import { readPhotoGreen } from "../../image/photo";
import type { Plane, Point } from "../../image/plane";
import type { Grid } from "../../image/resample";
import { smoothstep } from "../../math/scalar";
import type { Scene } from "../../scene/scene";
import { measureStrandContrast } from "./strand-contrast";

export interface ColorReference {
  readonly grid: Grid;
  readonly image: Image;
  /** 1 where a pixel shows nothing but hair. */
  readonly weight: Plane;
  /** From 0 for sparse hair, which the scalp tints, to 1 for a full head of hair. */
  readonly fullness: number;
  /** See `measureStrandContrast`; undefined if too little hair shows. */
  readonly contrast: number | undefined;
}

/** Pixels near the edge of the hair mask are mixed with the background or the skin. */
const EDGE_SIGMA_MM = 3;
const INTERIOR_RANGE = { min: 0.8, max: 0.95 };
const SPARSE_AREA_MM2 = 2000;
const FULL_AREA_MM2 = 8000;
const MAX_THIN_FULLNESS = 0.2;
const SAMPLE_STEP_MM = 5;
const MIN_SAMPLE_WEIGHT = 0.9;
const MIN_SAMPLE_COUNT = 30;

/** Returns evenly spaced points where `mask` is full. `pixelsPerMm` is the resolution of `mask`. */
export function findInteriorPoints({ width, height, data }: Plane, pixelsPerMm: number): Point[] {
  const stepPx = Math.ceil(SAMPLE_STEP_MM * pixelsPerMm);
  const points: Point[] = [];
  for (let row = 0; row < height; row += stepPx) {
    for (let column = 0; column < width; column += stepPx) {
      if (data[row * width + column] > MIN_SAMPLE_WEIGHT)
        points.push({ x: column + 0.5, y: row + 0.5 });
    }
  }
  return points;
}

/** `scene.photo` must be unedited. */
export function createColorReference(
  { photo, head }: Scene,
  { bust, hairMask, isThin }: HairAnalysis,
): ColorReference {
  const weight = blurPlane(hairMask, EDGE_SIGMA_MM * bust.head.pixelsPerMm);
  let areaPx = 0;
  for (let index = 0; index < weight.data.length; index++) {
    weight.data[index] = smoothstep(INTERIOR_RANGE.min, INTERIOR_RANGE.max, weight.data[index]);
    areaPx += weight.data[index];
  }
  const { left, top, width } = bust.region;
  const scale = width / bust.width;
  const points = findInteriorPoints(weight, bust.head.pixelsPerMm).map(({ x, y }) => ({
    x: left + x * scale,
    y: top + y * scale,
  }));
  const contrast = measureStrandContrast(
    (x, y) => readPhotoGreen(photo, x, y),
    points,
    head.pixelsPerMm,
  );
  const areaMm2 = areaPx / bust.head.pixelsPerMm ** 2;
  return {
    grid: bust,
    image: bust.image,
    weight,
    fullness: Math.min(
      smoothstep(SPARSE_AREA_MM2, FULL_AREA_MM2, areaMm2),
      isThin ? MAX_THIN_FULLNESS : 1,
    ),
    contrast: points.length < MIN_SAMPLE_COUNT ? undefined : contrast,
  };
}
