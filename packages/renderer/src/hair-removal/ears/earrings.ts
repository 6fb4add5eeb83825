/**
 * Pendant earrings, which the person mask misses. Their contrast with a plain wall reveals them;
 * among long hair they are erased with it, and so must be their end on the lobe.
 */
import { sampleOutlinePlane } from "../../hair/bust";
import type { Rgb } from "../../image/color";
import { selectConnected } from "../../image/flood-fill";
import { getPixel, type Image } from "../../image/image";
import { generatePlane, type Plane } from "../../image/plane";
import { createRange } from "../../math/scalar";
import { createSkinTest } from "../../scene/skin-resemblance";
import type { Viewport } from "../../scene/viewport";
import type { Ear } from "./ear-outline";
import { EAR_EDGE_MM, type EarView } from "./ear-view";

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
const LOBE_HEIGHT_FRACTION = 0.3;
const MAX_SKIN_RESEMBLANCE = 0.8;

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

/** Returns 1 on what is not skin and runs from the lobe's edge onto the lobe. A stud does not. */
export function findEarringStub(
  { up, insetMm }: Pick<EarView, "up" | "insetMm">,
  image: Image,
  skinColor: Rgb,
): Plane {
  const testSkin = createSkinTest(skinColor);
  const nonSkin = generatePlane(image, (index) => {
    if (up[index] > LOBE_HEIGHT_FRACTION || insetMm[index] < 0) return 0;
    return Number(testSkin(...getPixel(image, index)) < MAX_SKIN_RESEMBLANCE);
  });
  return selectConnected(nonSkin, (index) => insetMm[index] < EAR_EDGE_MM);
}
