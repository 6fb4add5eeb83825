/** Follicle density over the beard chart: feathered zone outlines, mirrored about the midline. */
import { blurPlane } from "../image/blur";
import { createPlane, samplePlane, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import { fillPolygon } from "../raster/polygon";
import type { BeardStyle } from "./beard-styles";
import type { BeardChart } from "./beard-surface";

export interface DensityMap {
  /** One sample per millimetre of the chart. */
  readonly plane: Plane;
  readonly necklineMm: number;
}

type GrowthPattern = Pick<BeardStyle, "zones" | "necklineMm">;

const MIN_U_MM = -8;
const MIN_V_MM = -100;
const SIZE = { width: 112, height: 145 };
/** Growth under the jaw starts to thin out at this fraction of `necklineMm`. */
const NECKLINE_FADE_START = 0.25;

export function createDensityMap({ zones, necklineMm }: GrowthPattern): DensityMap {
  const plane = createPlane(SIZE);
  for (const { outline, density, featherMm } of zones) {
    const polygon = outline.map(([u, v]) => ({ x: u - MIN_U_MM, y: v - MIN_V_MM }));
    const { data } = blurPlane(fillPolygon(SIZE, polygon), featherMm);
    for (let index = 0; index < data.length; index++) {
      plane.data[index] += (1 - plane.data[index]) * density * data[index];
    }
  }
  return { plane, necklineMm };
}

const densityMapCache = new WeakMap<GrowthPattern, DensityMap>();

/** Memoizes `createDensityMap` by the identity of `pattern`. */
export function getDensityMap(pattern: GrowthPattern): DensityMap {
  const map = densityMapCache.get(pattern) ?? createDensityMap(pattern);
  densityMapCache.set(pattern, map);
  return map;
}

/** Returns the density, 0 to 1, at a point of the chart. */
export function sampleDensity(
  { plane, necklineMm }: DensityMap,
  u: number,
  v: number,
  jawDistanceMm: number,
): number {
  if (jawDistanceMm > necklineMm) return 0;
  const neckWeight =
    jawDistanceMm > 0 ? smoothstep(necklineMm, NECKLINE_FADE_START * necklineMm, jawDistanceMm) : 1;
  return neckWeight * samplePlane(plane, Math.abs(u) - MIN_U_MM, v - MIN_V_MM);
}

/** Returns the density at each pixel of `chart`. */
export function renderDensity(map: DensityMap, { u, v, jawDistance }: BeardChart): Plane {
  const density = createPlane(u);
  for (let index = 0; index < density.data.length; index++) {
    density.data[index] = sampleDensity(map, u.data[index], v.data[index], jawDistance.data[index]);
  }
  return density;
}
