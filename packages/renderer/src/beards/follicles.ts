/** Follicle placement: low-discrepancy samples of each triangle, thinned by the density map. */
import { Triangle, Vector3 } from "three";
import { getPixelIndex } from "../image/plane";
import { sampleNoise2D } from "../math/noise";
import type { Random } from "../math/random";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import type { BeardTarget } from "./beard-target";
import { sampleDensity, type DensityMap } from "./density-map";
import { getMoustacheWeight } from "./growth-field";
import { traceUpperLip } from "./mouth-mask";

export interface Follicle {
  /** Head-space position. */
  readonly root: Vector3;
  readonly u: number;
  readonly v: number;
  readonly jawDistanceMm: number;
  /** Height above the upper lip, which a smile reduces; 0 below it. */
  readonly lipDistanceMm: number;
  /** Value of the density map: strands are shorter and finer where it is low. */
  readonly density: number;
  readonly illumination: number;
}

/** Limits the strands per projected area, which prevents a dark outline where the mesh is edge-on. */
const MAX_FORESHORTENING = 1.6;
const MIN_DENSITY = 0.002;
/** Growth is densest around the mouth. */
const DENSITY_BY_U: Curve = [
  [25, 1],
  [48, 0.62],
  [85, 0.7],
];
const MOUSTACHE_DENSITY_GAIN = 1.35;
/** Noise displaces the zones, so that no edge is a smooth curve or the mirror image of another. */
const EDGE_WARP = { amplitudeMm: 1.5, frequencyPerMm: 0.075 };
/** The nose and lips leave no room for it. */
const VERTICAL_WARP_BY_U: Curve = [
  [15, 0.4],
  [45, 1.5],
];
const PATCH_FREQUENCY_PER_MM = 0.16;
const PATCH_AMPLITUDE = 0.3;
/** Steps of the R2 sequence (Roberts 2018). */
const R2_STEPS = [0.754877666, 0.569840291];

function interpolateTriangle(
  { a, b, c }: Triangle,
  weightB: number,
  weightC: number,
  target: Vector3,
): Vector3 {
  return target
    .copy(a)
    .multiplyScalar(1 - weightB - weightC)
    .addScaledVector(b, weightB)
    .addScaledVector(c, weightC);
}

function touchesDensity(chartTriangle: Triangle, map: DensityMap): boolean {
  const { a, b, c } = chartTriangle;
  return [a, b, c, chartTriangle.getMidpoint(new Vector3())].some(
    ({ x, y, z }) => sampleDensity(map, x, y, z) > MIN_DENSITY,
  );
}

export function scatterFollicles(
  { chart, growthMask, illumination }: BeardTarget,
  map: DensityMap,
  strandsPerCm2: number,
  random: Random,
): Follicle[] {
  const { points, chartPoints, triangles } = chart.surface;
  const { head } = chart.viewport;
  const viewDirection = new Vector3(0, 0, 1).transformDirection(head.imageToHead);
  const upperLip = traceUpperLip(points);
  const follicles: Follicle[] = [];
  const scratch = new Vector3();
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const [a, b, c] = triangles.slice(offset, offset + 3);
    const chartTriangle = new Triangle(chartPoints[a], chartPoints[b], chartPoints[c]);
    if (!touchesDensity(chartTriangle, map)) continue;
    const triangle = new Triangle(points[a], points[b], points[c]);
    const facing = Math.abs(triangle.getNormal(scratch).dot(viewDirection));
    const areaCm2 = (triangle.getArea() / 100) * Math.min(1, MAX_FORESHORTENING * facing);
    const center = chartTriangle.getMidpoint(scratch);
    const gain = lerp(1, MOUSTACHE_DENSITY_GAIN, getMoustacheWeight({ u: center.x, v: center.y }));
    const sampleCount = Math.floor(areaCm2 * strandsPerCm2 * gain + random());
    let first = random();
    let second = random();
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      first = (first + R2_STEPS[0]) % 1;
      second = (second + R2_STEPS[1]) % 1;
      const weightC = Math.sqrt(first) * second;
      const weightB = Math.sqrt(first) - weightC;
      const {
        x: u,
        y: v,
        z: jawDistanceMm,
      } = interpolateTriangle(chartTriangle, weightB, weightC, scratch);
      const warpMm =
        EDGE_WARP.amplitudeMm *
        sampleNoise2D(v * EDGE_WARP.frequencyPerMm, u * EDGE_WARP.frequencyPerMm);
      const density = sampleDensity(
        map,
        u + warpMm,
        v + warpMm * evaluateCurve(VERTICAL_WARP_BY_U, Math.abs(u)),
        jawDistanceMm,
      );
      if (density < MIN_DENSITY) continue;
      const patchiness =
        1 + PATCH_AMPLITUDE * sampleNoise2D(u * PATCH_FREQUENCY_PER_MM, v * PATCH_FREQUENCY_PER_MM);
      const root = interpolateTriangle(triangle, weightB, weightC, new Vector3());
      const { x, y } = scratch.copy(root).applyMatrix4(head.headToImage);
      const pixelIndex = getPixelIndex(growthMask, x, y);
      const probability =
        density *
        patchiness *
        evaluateCurve(DENSITY_BY_U, Math.abs(u)) *
        growthMask.data[pixelIndex];
      if (random() >= probability) continue;
      follicles.push({
        root,
        u,
        v,
        jawDistanceMm,
        lipDistanceMm: Math.max(0, root.y - evaluateCurve(upperLip, root.x)),
        density,
        illumination: illumination.data[pixelIndex],
      });
    }
  }
  return follicles;
}
