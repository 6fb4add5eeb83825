/**
 * Body space is a plane in millimetres, x to the image's right and y up. It equals head space for
 * an upright head, but stays nearly level when the head rolls and is never foreshortened.
 */
import { Matrix3, Vector2 } from "three";
import { createPlane, samplePlane, type Plane, type Point } from "../../image/plane";
import { projectToImage, type Head } from "../../scene/head";
import type { Viewport } from "../../scene/viewport";

/** Returns a value at a body-space point. */
export type BodySampler = (xMm: number, yMm: number) => number;

/** The head-space point on the neck's axis about which the head turns. */
const PIVOT_MM = { y: -70, z: -30 };
/** The part of the head's roll that the shoulders share. */
const SHARED_ROLL_FRACTION = 0.3;

function getBodyToImage(head: Head): Matrix3 {
  const [rightX, rightY] = head.headToImage.elements;
  const pivot = projectToImage(head, 0, PIVOT_MM.y, PIVOT_MM.z);
  return new Matrix3()
    .makeTranslation(pivot.x, pivot.y)
    .multiply(new Matrix3().makeRotation(SHARED_ROLL_FRACTION * Math.atan2(rightY, rightX)))
    .multiply(new Matrix3().makeScale(head.pixelsPerMm, -head.pixelsPerMm))
    .multiply(new Matrix3().makeTranslation(0, -PIVOT_MM.y));
}

export function projectBodyPoints(head: Head, points: readonly Point[]): Vector2[] {
  const bodyToImage = getBodyToImage(head);
  return points.map(({ x, y }) => new Vector2(x, y).applyMatrix3(bodyToImage));
}

export function getBodyLandmark(head: Head, landmarkIndex: number): Vector2 {
  const { x, y } = head.imagePoints[landmarkIndex];
  return new Vector2(x, y).applyMatrix3(getBodyToImage(head).invert());
}

/** The sampler returns 0 outside the viewport. */
export function createBodySampler({ head, width, height }: Viewport, plane: Plane): BodySampler {
  const [rightX, rightY, , upX, upY, , originX, originY] = getBodyToImage(head).elements;
  return (xMm, yMm) => {
    const x = originX + rightX * xMm + upX * yMm;
    const y = originY + rightY * xMm + upY * yMm;
    return x < 0 || y < 0 || x > width || y > height ? 0 : samplePlane(plane, x, y);
  };
}

/** Returns the body-space position of each pixel of `viewport`. */
export function computeBodyCoordinates(viewport: Viewport): { x: Float32Array; y: Float32Array } {
  const { width, height, head } = viewport;
  const matrix = getBodyToImage(head).invert().elements;
  const x = createPlane(viewport).data;
  const y = createPlane(viewport).data;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      x[row * width + column] = matrix[0] * (column + 0.5) + matrix[3] * (row + 0.5) + matrix[6];
      y[row * width + column] = matrix[1] * (column + 0.5) + matrix[4] * (row + 0.5) + matrix[7];
    }
  }
  return { x, y };
}
