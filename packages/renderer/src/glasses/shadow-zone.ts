/** The skin on which a frame casts its shadow and its lenses focus light: just below each part. */
import { Vector2 } from "three";
import { blurPlane } from "../image/blur";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import type { Glasses } from "./detect-glasses";

const SHADOW_DROPS_MM = [0, 4];
const FRAME_DISTANCE_MM = { full: 3.5, none: 5.5 };
/** The eyelids and the wings of the nose have shadows of their own. */
const EYE_DISTANCE_MM = { none: 6, full: 10 };
const NOSE_WING_INDICES = [48, 278];
const NOSE_WING_DISTANCE_MM = { none: 10, full: 15 };
const OUTLINE_SIGMA_MM = 2;
const FACE_SHARE = { none: 0.75, full: 0.98 };

/** `face` is 1 within the outline of the skin. */
export function createShadowZone(
  { view, features }: Glasses,
  frameDistanceMm: Plane,
  face: Plane,
): Plane {
  const { imagePoints, headToImage, pixelsPerMm } = view.viewport.head;
  const [, , , , upX, upY] = headToImage.elements;
  const wings = NOSE_WING_INDICES.map((index) => imagePoints[index]);
  const pixel = new Vector2();
  const faceShares = blurPlane(face, OUTLINE_SIGMA_MM * pixelsPerMm).data;
  return generatePlane(face, (index, column, row) => {
    if (face.data[index] === 0) return 0;
    let distanceMm = Infinity;
    for (const dropMm of SHADOW_DROPS_MM) {
      const sampleMm = samplePlane(
        frameDistanceMm,
        column + 0.5 + dropMm * upX,
        row + 0.5 + dropMm * upY,
      );
      distanceMm = Math.min(distanceMm, sampleMm);
    }
    if (distanceMm >= FRAME_DISTANCE_MM.none) return 0;
    pixel.set(column, row);
    const wingDistancePx = Math.min(pixel.distanceTo(wings[0]), pixel.distanceTo(wings[1]));
    return (
      smoothstep(FRAME_DISTANCE_MM.none, FRAME_DISTANCE_MM.full, distanceMm) *
      smoothstep(EYE_DISTANCE_MM.none, EYE_DISTANCE_MM.full, features.eyeDistanceMm.data[index]) *
      smoothstep(
        NOSE_WING_DISTANCE_MM.none,
        NOSE_WING_DISTANCE_MM.full,
        wingDistancePx / pixelsPerMm,
      ) *
      smoothstep(FACE_SHARE.none, FACE_SHARE.full, faceShares[index]) *
      (1 - features.brows.data[index])
    );
  });
}
