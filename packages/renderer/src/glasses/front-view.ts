/** The photo as seen in frame space, where a person's own glasses lie near the plane z = 0. */
import { Vector3, type Matrix4 } from "three";
import { fitFrameCamera } from "../frames/frame-fit";
import { computeLuminance, type Rgb } from "../image/color";
import { computeLuminancePlane, type Image } from "../image/image";
import { BYTES_PER_PIXEL, readImage, type Photo } from "../image/photo";
import { createPlane, type Plane, type Point } from "../image/plane";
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
