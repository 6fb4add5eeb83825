/**
 * Weak-perspective head pose.
 *
 * Head space is the frame of the canonical face mesh in millimetres: x to the image's right, y up,
 * z out of the face. Every head is scaled to it, so the temples are at (±77, 24, -20), the eyes at
 * y = 27 and the chin near y = -94. Image space is in pixels: x right, y down, z toward the camera.
 */
import { MathUtils, Matrix4, Vector3 } from "three";
import { createPlane, type Plane, type Size } from "../image/plane";
import { lerp } from "../math/scalar";
import {
  CANONICAL_POINTS,
  CHIN_INDEX,
  FOREHEAD_TOP_INDEX,
  INNER_EYE_CORNER_INDICES,
  OUTER_EYE_CORNER_INDICES,
  TEMPLE_INDICES,
} from "./face-mesh";

export interface Head {
  /** The 468 landmarks in image space. */
  readonly imagePoints: readonly Vector3[];
  /** The same landmarks in head space. */
  readonly points: readonly Vector3[];
  /** Affine, so per-vertex loops may read its `elements` and skip the perspective division. */
  readonly headToImage: Matrix4;
  readonly imageToHead: Matrix4;
  readonly pixelsPerMm: number;
}

type IndexPair = readonly [number, number];

const FACE_LENGTH_INDICES: IndexPair = [CHIN_INDEX, FOREHEAD_TOP_INDEX];
/** Skull height follows face length only in part; face width sets the remainder. */
const FACE_LENGTH_WEIGHT = 0.6;

function getSpan(points: readonly Vector3[], [start, end]: IndexPair): Vector3 {
  return points[end].clone().sub(points[start]);
}

export function getMidpoint(points: readonly Vector3[], [start, end]: IndexPair): Vector3 {
  return points[start].clone().lerp(points[end], 0.5);
}

export function fitHead(imagePoints: readonly Vector3[]): Head {
  const templeSpan = getSpan(imagePoints, TEMPLE_INDICES);
  const lengthSpan = getSpan(imagePoints, FACE_LENGTH_INDICES);
  const right = getSpan(imagePoints, OUTER_EYE_CORNER_INDICES).add(templeSpan).normalize();
  const up = lengthSpan.clone().projectOnPlane(right).normalize();
  const forward = up.clone().cross(right);
  const pixelsPerMm = templeSpan.dot(right) / getSpan(CANONICAL_POINTS, TEMPLE_INDICES).x;
  const lengthScale = lengthSpan.dot(up) / getSpan(CANONICAL_POINTS, FACE_LENGTH_INDICES).y;
  const verticalScale = lerp(pixelsPerMm, lengthScale, FACE_LENGTH_WEIGHT);

  // The temples anchor x and z. The eyes anchor y, because temple landmarks slide along the outline.
  const origin = getMidpoint(imagePoints, TEMPLE_INDICES);
  origin.addScaledVector(forward, -getMidpoint(CANONICAL_POINTS, TEMPLE_INDICES).z * pixelsPerMm);
  const eyeHeight = getMidpoint(imagePoints, OUTER_EYE_CORNER_INDICES).sub(origin).dot(up);
  const canonicalEyeY = getMidpoint(CANONICAL_POINTS, OUTER_EYE_CORNER_INDICES).y;
  origin.addScaledVector(up, eyeHeight - canonicalEyeY * verticalScale);

  const headToImage = new Matrix4()
    .makeBasis(right, up, forward)
    .scale(new Vector3(pixelsPerMm, verticalScale, pixelsPerMm))
    .setPosition(origin);
  const imageToHead = headToImage.clone().invert();
  const points = imagePoints.map((point) => point.clone().applyMatrix4(imageToHead));
  return { imagePoints, points, headToImage, imageToHead, pixelsPerMm };
}

/** Returns `head` in the image space that `transform` maps the current one to. */
export function transformHead(head: Head, transform: Matrix4): Head {
  const headToImage = head.headToImage.clone().premultiply(transform);
  return {
    imagePoints: head.imagePoints.map((point) => point.clone().applyMatrix4(transform)),
    points: head.points,
    headToImage,
    imageToHead: headToImage.clone().invert(),
    pixelsPerMm: head.pixelsPerMm * transform.getMaxScaleOnAxis(),
  };
}

/** Returns the image-space position of the head-space point (x, y, z). */
export function projectToImage(head: Head, x: number, y: number, z: number): Vector3 {
  return new Vector3(x, y, z).applyMatrix4(head.headToImage);
}

/** Returns the image-space midpoint of the corners of the left (0) or right (1) eye. */
export function getEyeCenter({ imagePoints }: Head, sideIndex: number): Vector3 {
  return getMidpoint(imagePoints, [
    OUTER_EYE_CORNER_INDICES[sideIndex],
    INNER_EYE_CORNER_INDICES[sideIndex],
  ]);
}

/** The yaw is positive if the side of the head on the image's right is nearer to the camera. */
export function getYawDeg({ headToImage, pixelsPerMm }: Head): number {
  const [, , rightZ] = headToImage.elements;
  return MathUtils.radToDeg(Math.asin(rightZ / pixelsPerMm));
}

/** Returns the head-space unit vector toward the camera. */
export function getCameraDirection({ imageToHead }: Head): Vector3 {
  return new Vector3(0, 0, 1).transformDirection(imageToHead);
}

/** Returns the head-space x and y at which each pixel intersects the coronal plane `z = zMm`. */
export function computeCoronalCoordinates(
  head: Head,
  size: Size,
  zMm: number,
): { x: Plane; y: Plane } {
  const [rightX, rightY, , , upX, upY] = head.headToImage.elements;
  const origin = projectToImage(head, 0, 0, zMm);
  const inverseDeterminant = 1 / (rightX * upY - rightY * upX);
  const x = createPlane(size);
  const y = createPlane(size);
  const { width, height } = x;
  for (let row = 0; row < height; row++) {
    const offsetY = row + 0.5 - origin.y;
    for (let column = 0; column < width; column++) {
      const offsetX = column + 0.5 - origin.x;
      x.data[row * width + column] = (offsetX * upY - offsetY * upX) * inverseDeterminant;
      y.data[row * width + column] = (offsetY * rightX - offsetX * rightY) * inverseDeterminant;
    }
  }
  return { x, y };
}
