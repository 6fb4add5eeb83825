/** A fringe behind a frame must be continued as hair, so it is excluded from the skin. */
import { findUpperFaceCover } from "../hair/upper-face-cover";
import { blurPlane } from "../image/blur";
import { generatePlane, type Plane } from "../image/plane";
import { fillPlane } from "../inpainting/smooth-fill";
import type { Scene } from "../scene/scene";
import type { Glasses } from "./detect-glasses";

const MIN_FRINGE_COVER = 0.4;
const FRINGE_SIGMA_MM = 5;

/** Returns `face` without the fringe, whose tips are interpolated behind `frame`. */
export function subtractFringe(scene: Scene, { view }: Glasses, face: Plane, frame: Plane): Plane {
  const known = generatePlane(frame, (index) => Number(frame.data[index] === 0));
  const filled = fillPlane(findUpperFaceCover(scene, view.viewport), known);
  const cover = blurPlane(filled, FRINGE_SIGMA_MM * view.viewport.head.pixelsPerMm).data;
  return generatePlane(face, (index) => (cover[index] > MIN_FRINGE_COVER ? 0 : face.data[index]));
}
