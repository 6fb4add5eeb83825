/** The photo as seen in frame space, where a person's own glasses lie near the plane z = 0. */
import { Vector3, type Matrix4 } from "three";
import { fitFrameCamera } from "../frames/frame-fit";
import { computeLuminance, type Rgb } from "../image/color";
import { computeLuminancePlane, type Image } from "../image/image";
import { BYTES_PER_PIXEL, readImage, type Photo } from "../image/photo";
import { createPlane, samplePlane, type Plane, type Point } from "../image/plane";
import { resizePlane, type Region } from "../image/resample";
import type { Scene } from "../scene/scene";
import { createViewport, type BoundsMm, type Viewport } from "../scene/viewport";

/** What tracing needs of a region of the photo. */
export interface TracingView {
  readonly viewport: Viewport;
  readonly frameToImage: Matrix4;
  /** The region of `viewport` at a higher resolution, which resolves wire. */
  readonly fineLuminance: Plane;
  /** The same region at the resolution of the photo. */
  readonly photoLuminance: Plane;
}

/** Adds the colours, at the resolution of `viewport`. */
export interface FrontView extends TracingView {
  readonly image: Image;
  readonly luminance: Plane;
  readonly skinColor: Rgb;
}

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
const PIXELS_PER_MM = 0.8;
const FINE_PIXELS_PER_MM = 1.7;

function readLuminance({ width: photoWidth, data }: Photo, region: Region): Plane {
  const { left, top, width, height } = region;
  const luminance = createPlane(region);
  const output = luminance.data;
  for (let row = 0; row < height; row++) {
    let offset = ((top + row) * photoWidth + left) * BYTES_PER_PIXEL;
    for (let index = row * width; index < (row + 1) * width; index++) {
      output[index] = computeLuminance(data[offset], data[offset + 1], data[offset + 2]) / 255;
      offset += BYTES_PER_PIXEL;
    }
  }
  return luminance;
}

export function createTracingView(scene: Scene, bounds: BoundsMm): TracingView {
  const viewport = createViewport(scene, bounds, PIXELS_PER_MM);
  const photoLuminance = readLuminance(scene.photo, viewport.region);
  const fineLuminance = resizePlane(
    photoLuminance,
    createViewport(scene, bounds, FINE_PIXELS_PER_MM),
  );
  return {
    viewport,
    frameToImage: fitFrameCamera(viewport.head).frameToImage,
    fineLuminance,
    photoLuminance,
  };
}

export function createFrontView(scene: Scene, view: TracingView): FrontView {
  const image = readImage(scene.photo, view.viewport);
  return { ...view, image, luminance: computeLuminancePlane(image), skinColor: scene.skinColor };
}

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

export function projectFrontPoint(view: TracingView, { x, y }: Point): Vector3 {
  return new Vector3(x, y, 0).applyMatrix4(view.frameToImage);
}

/** Returns the point of the plane z = 0 that appears at the same pixel as an image-space point. */
export function unprojectToFront(view: TracingView, { x, y, z }: Vector3): Point {
  const imageToFrame = view.frameToImage.clone().invert();
  const far = new Vector3(x, y, z).applyMatrix4(imageToFrame);
  const near = new Vector3(x, y, z + 1).applyMatrix4(imageToFrame);
  return far.lerp(near, far.z / (far.z - near.z));
}

export function locateLandmark(view: TracingView, landmarkIndex: number): Point {
  return unprojectToFront(view, view.viewport.head.imagePoints[landmarkIndex]);
}

/** Samples `plane`, which covers the view: one row per ray, one column per `STEP_MM`. */
export function sampleStrip(
  view: TracingView,
  plane: Plane,
  { rays, minOffsetMm, maxOffsetMm }: Strip,
): Plane {
  const width = Math.round((maxOffsetMm - minOffsetMm) / STEP_MM) + 1;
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
