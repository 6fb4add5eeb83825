/** Resamples a view along rays in frame space, so that a line across them runs down the rows. */
import { createPlane, samplePlane, type Plane, type Point } from "../image/plane";
import { resizePlane } from "../image/resample";
import { projectFrontPoint, type TracingView } from "./front-view";

/** A line of samples in frame space. Offset `t` lies at `origin + t * direction`. */
export interface Ray {
  readonly origin: Point;
  readonly direction: Point;
}

/** Rays that are sampled over the same range of offsets. */
export interface Strip {
  readonly rays: readonly Ray[];
  readonly minOffsetMm: number;
  readonly maxOffsetMm: number;
}

/** Distance between the samples of a ray. */
export const STEP_MM = 0.5;
/** Keeps the noise of nearly black pixels from dominating a logarithm. */
export const LUMINANCE_OFFSET = 0.1;

const PROFILE_SHIFTS_MM = [-2, -1, 0, 1, 2];

export function toColumnCount(lengthMm: number): number {
  return Math.round(lengthMm / STEP_MM);
}

/** Returns upward rays from the line y = 0, so that an offset equals a frame-space y. */
export function createVerticalRays(xValuesMm: readonly number[]): Ray[] {
  return xValuesMm.map((x) => ({ origin: { x, y: 0 }, direction: { x: 0, y: 1 } }));
}

export function getRayPoint({ origin, direction }: Ray, offsetMm: number): Point {
  return { x: origin.x + direction.x * offsetMm, y: origin.y + direction.y * offsetMm };
}

/** Returns the rays of `strip`, each restarted at its column of a path. */
export function moveRaysToPath({ rays, minOffsetMm }: Strip, columns: readonly number[]): Ray[] {
  return rays.map((ray, row) => ({
    origin: getRayPoint(ray, minOffsetMm + columns[row] * STEP_MM),
    direction: ray.direction,
  }));
}

/** Samples `plane`, which covers the view: one row per ray, one column per `STEP_MM`. */
export function sampleStrip(
  view: TracingView,
  plane: Plane,
  { rays, minOffsetMm, maxOffsetMm }: Strip,
): Plane {
  const width = toColumnCount(maxOffsetMm - minOffsetMm) + 1;
  const samples = createPlane({ width, height: rays.length });
  const scaleX = plane.width / view.viewport.width;
  const scaleY = plane.height / view.viewport.height;
  rays.forEach((ray, row) => {
    const start = projectFrontPoint(view, getRayPoint(ray, minOffsetMm));
    const step = projectFrontPoint(view, getRayPoint(ray, maxOffsetMm))
      .sub(start)
      .divideScalar(width - 1);
    for (let column = 0; column < width; column++) {
      samples.data[row * width + column] = samplePlane(
        plane,
        (start.x + column * step.x) * scaleX,
        (start.y + column * step.y) * scaleY,
      );
    }
  });
  return samples;
}

/**
 * Returns the log luminance along `strip`, each ray averaged with its parallel neighbours. An edge
 * that crosses the ray at a right angle keeps its contrast; pores, noise and hairs cancel.
 */
export function sampleProfiles(view: TracingView, strip: Strip): Plane {
  const rays = strip.rays.flatMap(({ origin, direction }) =>
    PROFILE_SHIFTS_MM.map((shiftMm) => ({
      origin: { x: origin.x - direction.y * shiftMm, y: origin.y + direction.x * shiftMm },
      direction,
    })),
  );
  const samples = sampleStrip(view, view.fineLuminance, { ...strip, rays });
  const means = resizePlane(samples, { width: samples.width, height: strip.rays.length });
  return { ...means, data: means.data.map((mean) => Math.log(mean + LUMINANCE_OFFSET)) };
}
