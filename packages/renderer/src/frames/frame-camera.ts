/** Pinhole camera whose optical axis passes through the origin of frame space. */
import { Matrix4, type Vector3 } from "three";

export interface FrameCamera {
  /** Projective transform from frame space to the pixels of the layer. */
  readonly frameToImage: Matrix4;
  /** Orthonormal transform from frame space to the axes of image space. */
  readonly orientation: Matrix4;
  readonly pixelsPerMm: number;
}

/** About an arm's length. Landmarks do not reveal the true distance. */
export const CAMERA_DISTANCE_MM = 520;

/** `origin` is the image-space position of the origin of frame space. */
export function createFrameCamera(
  origin: Vector3,
  orientation: Matrix4,
  pixelsPerMm: number,
): FrameCamera {
  const perspective = new Matrix4();
  // Element 11 is the weight of z in the homogeneous divisor.
  perspective.elements[11] = -1 / CAMERA_DISTANCE_MM;
  const frameToImage = new Matrix4()
    .makeScale(pixelsPerMm, pixelsPerMm, pixelsPerMm)
    .setPosition(origin)
    .multiply(perspective)
    .multiply(orientation);
  return { frameToImage, orientation, pixelsPerMm };
}

/** Returns `camera` for the image space that `transform` maps the current one to. */
export function transformCamera(camera: FrameCamera, transform: Matrix4): FrameCamera {
  return {
    frameToImage: camera.frameToImage.clone().premultiply(transform),
    orientation: camera.orientation,
    pixelsPerMm: camera.pixelsPerMm * transform.getMaxScaleOnAxis(),
  };
}
