/** Building blocks of the mannequin's height field, in head-space millimetres. */
import { SplineCurve, Vector2 } from "three";
import {
  clamp,
  createRange,
  evaluateCurve,
  evaluateGaussian,
  lerp,
  type Curve,
} from "../math/scalar";

/** A Gaussian bump, or a hollow if `height` is negative. */
export interface Bump {
  readonly x: number;
  readonly y: number;
  readonly sigmaX: number;
  readonly sigmaY: number;
  readonly height: number;
}

const SPLINE_SAMPLE_COUNT = 512;

/** Returns the summed height of `bumps` and their mirror images at (x, y). */
export function sumBumps(bumps: readonly Bump[], x: number, y: number): number {
  let sum = 0;
  for (const bump of bumps) {
    const mirrored = bump.x === 0 ? 0 : evaluateGaussian(x + bump.x, bump.sigmaX);
    sum +=
      bump.height *
      (evaluateGaussian(x - bump.x, bump.sigmaX) + mirrored) *
      evaluateGaussian(y - bump.y, bump.sigmaY);
  }
  return sum;
}

/** The maximum of two values, with the corner rounded over about `radius`. */
export function computeSmoothMax(first: number, second: number, radius: number): number {
  return (first + second + Math.sqrt((first - second) ** 2 + radius ** 2)) / 2;
}

/** Returns a smooth function through `points`, constant beyond the first and last one. */
export function createSpline(points: Curve): (x: number) => number {
  const spline = new SplineCurve(points.map(([x, y]) => new Vector2(x, y)));
  const curve = spline.getPoints(SPLINE_SAMPLE_COUNT).map(({ x, y }) => [x, y] as const);
  const minX = points[0][0];
  const step = (points[points.length - 1][0] - minX) / SPLINE_SAMPLE_COUNT;
  const table = createRange(0, SPLINE_SAMPLE_COUNT + 1, 1).map((index) =>
    evaluateCurve(curve, minX + index * step),
  );
  return (x) => {
    const position = clamp((x - minX) / step, 0, SPLINE_SAMPLE_COUNT);
    const index = Math.floor(position);
    return lerp(table[index], table[index + 1], position - index);
  };
}
