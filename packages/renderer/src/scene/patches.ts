/** Regular sample grids around landmarks, whose cost does not depend on the photo's resolution. */
import type { Rgb } from "../image/color";
import { readPhotoColor, type Photo } from "../image/photo";
import type { Point } from "../image/plane";
import { LOWER_EYELID_INDICES, UPPER_EYELID_INDICES } from "./face-mesh";
import { getMidpoint, type Head } from "./head";

export interface Patch {
  readonly halfWidthMm: number;
  readonly halfHeightMm: number;
  readonly stepMm: number;
}

/** Returns image positions on `patch`, aligned with the head and centred on `center`. */
export function getPatchPositions(head: Head, center: Point, patch: Patch): Point[] {
  const [rightX, rightY, , , upX, upY] = head.headToImage.elements;
  const positions: Point[] = [];
  for (let y = -patch.halfHeightMm; y <= patch.halfHeightMm; y += patch.stepMm) {
    for (let x = -patch.halfWidthMm; x <= patch.halfWidthMm; x += patch.stepMm) {
      positions.push({ x: center.x + x * rightX + y * upX, y: center.y + x * rightY + y * upY });
    }
  }
  return positions;
}

/** Returns the positions of `patch` on both eyes. */
export function getEyePositions(head: Head, patch: Patch): Point[] {
  const [left, right] = UPPER_EYELID_INDICES.map((upperIndex, sideIndex) => {
    const center = getMidpoint(head.imagePoints, [upperIndex, LOWER_EYELID_INDICES[sideIndex]]);
    return getPatchPositions(head, center, patch);
  });
  return left.concat(right);
}

export function readColors(photo: Photo, positions: readonly Point[]): Rgb[] {
  return positions.map(({ x, y }) => readPhotoColor(photo, x, y));
}

/** Returns the colours of `patch` around each of `landmarkIndices`. */
export function readLandmarkColors(
  { photo, head }: { readonly photo: Photo; readonly head: Head },
  landmarkIndices: readonly number[],
  patch: Patch,
): Rgb[] {
  return landmarkIndices.flatMap((index) =>
    readColors(photo, getPatchPositions(head, head.imagePoints[index], patch)),
  );
}
