/** Follicle placement: low-discrepancy samples of each triangle, thinned by the density map. */
import { Triangle, Vector3 } from "three";
import { getPixelIndex } from "../image/plane";
import { sampleNoise2D } from "../math/noise";
import type { Random } from "../math/random";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import { getCameraDirection } from "../scene/head";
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
const MM2_PER_CM2 = 100;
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

function hasDensity(chartTriangle: Triangle, map: DensityMap): boolean {
  const { a, b, c } = chartTriangle;
  return [a, b, c, chartTriangle.getMidpoint(new Vector3())].some(
    ({ x, y, z }) => sampleDensity(map, x, y, z) > MIN_DENSITY,
  );
}

function measureVisibleAreaCm2(triangle: Triangle, cameraDirection: Vector3): number {
  const cosine = Math.abs(triangle.getNormal(new Vector3()).dot(cameraDirection));
  return (triangle.getArea() / MM2_PER_CM2) * Math.min(1, MAX_FORESHORTENING * cosine);
}

function getMoustacheGain(chartTriangle: Triangle): number {
  const { x: u, y: v } = chartTriangle.getMidpoint(new Vector3());
  return lerp(1, MOUSTACHE_DENSITY_GAIN, getMoustacheWeight({ u, v }));
}

function sampleWarpedDensity(map: DensityMap, u: number, v: number, jawDistanceMm: number): number {
  const { amplitudeMm, frequencyPerMm } = EDGE_WARP;
  const warpMm = amplitudeMm * sampleNoise2D(v * frequencyPerMm, u * frequencyPerMm);
  const verticalWarpMm = warpMm * evaluateCurve(VERTICAL_WARP_BY_U, Math.abs(u));
  return sampleDensity(map, u + warpMm, v + verticalWarpMm, jawDistanceMm);
}

function getGrowthProbability(density: number, u: number, v: number): number {
  const noise = sampleNoise2D(u * PATCH_FREQUENCY_PER_MM, v * PATCH_FREQUENCY_PER_MM);
  return density * (1 + PATCH_AMPLITUDE * noise) * evaluateCurve(DENSITY_BY_U, Math.abs(u));
}

/** Calls `visitSample` with the barycentric weights of `count` evenly spread points of a triangle. */
function forEachTriangleSample(
  count: number,
  random: Random,
  visitSample: (weightB: number, weightC: number) => void,
): void {
  let first = random();
  let second = random();
  for (let index = 0; index < count; index++) {
    first = (first + R2_STEPS[0]) % 1;
    second = (second + R2_STEPS[1]) % 1;
    const weightC = Math.sqrt(first) * second;
    visitSample(Math.sqrt(first) - weightC, weightC);
  }
}

export function scatterFollicles(
  { chart, growthMask, illumination }: BeardTarget,
  map: DensityMap,
  strandsPerCm2: number,
  random: Random,
): Follicle[] {
  const { points, chartPoints, triangles } = chart.surface;
  const { head } = chart.viewport;
  const cameraDirection = getCameraDirection(head);
  const upperLip = traceUpperLip(points);
  const follicles: Follicle[] = [];
  const chartPoint = new Vector3();
  const imagePoint = new Vector3();
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const [a, b, c] = triangles.slice(offset, offset + 3);
    const chartTriangle = new Triangle(chartPoints[a], chartPoints[b], chartPoints[c]);
    if (!hasDensity(chartTriangle, map)) continue;
    const triangle = new Triangle(points[a], points[b], points[c]);
    const areaCm2 = measureVisibleAreaCm2(triangle, cameraDirection);
    const expectedCount = areaCm2 * strandsPerCm2 * getMoustacheGain(chartTriangle);
    forEachTriangleSample(Math.floor(expectedCount + random()), random, (weightB, weightC) => {
      interpolateTriangle(chartTriangle, weightB, weightC, chartPoint);
      const { x: u, y: v, z: jawDistanceMm } = chartPoint;
      const density = sampleWarpedDensity(map, u, v, jawDistanceMm);
      if (density < MIN_DENSITY) return;
      const root = interpolateTriangle(triangle, weightB, weightC, new Vector3());
      imagePoint.copy(root).applyMatrix4(head.headToImage);
      const pixelIndex = getPixelIndex(growthMask, imagePoint.x, imagePoint.y);
      if (random() >= getGrowthProbability(density, u, v) * growthMask.data[pixelIndex]) return;
      follicles.push({
        root,
        u,
        v,
        jawDistanceMm,
        lipDistanceMm: Math.max(0, root.y - evaluateCurve(upperLip, root.x)),
        density,
        illumination: illumination.data[pixelIndex],
      });
    });
  }
  return follicles;
}
