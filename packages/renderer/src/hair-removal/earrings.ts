/** Detects pendant earrings, which the person mask misses, by their contrast with a plain wall. */
import { sampleOutlinePlane } from "../hair/bust";
import type { Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import type { Viewport } from "../scene/viewport";
import type { Ear } from "./ear-outline";

interface DetailMap extends Viewport {
  readonly personDistanceMm: Plane;
  readonly detail: Plane;
}

const STEP_MM = 2;
const COLUMNS_MM = createRange(50, 110, STEP_MM);
const MAX_LENGTH_MM = 50;
/** Detail nearer to the person than this is the person's own outline. */
const MIN_PERSON_DISTANCE_MM = 4.5;
/** Flyaways have less detail than this. */
const MIN_DETAIL = 3;
const MIN_AREA_MM2 = 45;

export function detectEarring(map: DetailMap, { side, bottomYMm }: Ear): boolean {
  const samples = createRange(bottomYMm - MAX_LENGTH_MM, bottomYMm, STEP_MM).flatMap((y) =>
    COLUMNS_MM.filter(
      (x) =>
        sampleOutlinePlane(map, map.personDistanceMm, side * x, y) > MIN_PERSON_DISTANCE_MM &&
        sampleOutlinePlane(map, map.detail, side * x, y) > MIN_DETAIL,
    ),
  );
  return samples.length * STEP_MM ** 2 >= MIN_AREA_MM2;
}
