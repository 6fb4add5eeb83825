/** The photo as seen in frame space, where a person's own glasses lie near the plane z = 0. */
import { Vector3, type Matrix4 } from "three";
import { fitFrameCamera } from "../frames/frame-fit";
import type { Rgb } from "../image/color";
import { computeLuminancePlane, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { createPlane, samplePlane, type Plane, type Point } from "../image/plane";
import type { Scene } from "../scene/scene";
import { createViewport, type BoundsMm, type Viewport } from "../scene/viewport";

export interface FrontView {
  readonly viewport: Viewport;
  readonly frameToImage: Matrix4;
  readonly image: Image;
  readonly luminance: Plane;
  /** The same region at a resolution that resolves wire. */
  readonly fineLuminance: Plane;
  readonly skinColor: Rgb;
}

/** A line of samples in frame space. Offset `t` lies at `origin + t * direction`. */
export interface Ray {
  readonly origin: Point;
  readonly direction: Point;
}

export interface Strip {
  readonly rays: readonly Ray[];
  readonly minOffsetMm: number;
  readonly maxOffsetMm: number;
}

export const STEP_MM = 0.5;

const PIXELS_PER_MM = 1.1;
const FINE_PIXELS_PER_MM = 1.7;

export function createFrontView(scene: Scene, bounds: BoundsMm): FrontView {
  const viewport = createViewport(scene, bounds, PIXELS_PER_MM);
  const fineImage = readImage(scene.photo, createViewport(scene, bounds, FINE_PIXELS_PER_MM));
  const image = readImage(scene.photo, viewport);
  const { frameToImage } = fitFrameCamera(viewport.head);
  return {
    viewport,
    frameToImage,
    image,
    luminance: computeLuminancePlane(image),
    fineLuminance: computeLuminancePlane(fineImage),
    skinColor: scene.skinColor,
  };
}

/** Returns upward rays from the line y = 0, so that an offset equals a frame-space y. */
export function createVerticalRays(xValuesMm: readonly number[]): Ray[] {
  return xValuesMm.map((x) => ({ origin: { x, y: 0 }, direction: { x: 0, y: 1 } }));
}

export function getRayPoint({ origin, direction }: Ray, offsetMm: number): Point {
  return { x: origin.x + direction.x * offsetMm, y: origin.y + direction.y * offsetMm };
}

export function projectFrontPoint(view: FrontView, { x, y }: Point): Vector3 {
  return new Vector3(x, y, 0).applyMatrix4(view.frameToImage);
}

/** Returns the point of the plane z = 0 that appears at the same pixel as the landmark. */
export function locateLandmark(view: FrontView, landmarkIndex: number): Point {
  const imageToFrame = view.frameToImage.clone().invert();
  const { x, y, z } = view.viewport.head.imagePoints[landmarkIndex];
  const far = new Vector3(x, y, z).applyMatrix4(imageToFrame);
  const near = new Vector3(x, y, z + 1).applyMatrix4(imageToFrame);
  return far.lerp(near, far.z / (far.z - near.z));
}

/** Samples `plane`, which covers the view: one row per ray, one column per `STEP_MM`. */
export function sampleStrip(
  view: FrontView,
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
