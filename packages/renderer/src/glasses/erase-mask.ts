/** The order of the steps that rebuild the face behind a frame. */
import { hasFringe } from "../hair/forehead-cover";
import { computeDistanceMm } from "../image/distance";
import { uniteMasks, type Plane } from "../image/plane";
import type { Scene } from "../scene/scene";
import { compositeRetouch } from "./detail-transfer";
import type { Glasses } from "./detect-glasses";
import { fillBehindFrame } from "./face-fill";
import { traceFaceRegion } from "./face-outline";
import { featherDistance } from "./feature-masks";
import { redrawEyebrows } from "./hidden-eyebrows";
import { findRefractedBackdrop } from "./lens-refraction";
import { createShadowZone } from "./shadow-zone";
import { subtractFringe } from "./subtract-fringe";

const HOLE_MARGIN_MM = 0.5;
/** Blur, sharpening and compression spread a frame's edge over this distance. */
const HALO_WIDTH_PX = 1.2;
const HOLE_FEATHER_MM = 1.4;

/** Returns the frame with a feathered margin, and without the eyes. */
function createHole({ head }: Scene, { features }: Glasses, frameDistanceMm: Plane): Plane {
  const full = HOLE_MARGIN_MM + HALO_WIDTH_PX / head.pixelsPerMm;
  const hole = featherDistance(frameDistanceMm, { full, none: full + HOLE_FEATHER_MM });
  for (let index = 0; index < hole.data.length; index++) {
    hole.data[index] *= 1 - features.eyes.data[index];
  }
  return hole;
}

/** Inpaints `mask` and a margin around it in `scene.photo`, and evens out the shadows beside it. */
export function eraseMask(scene: Scene, glasses: Glasses, mask: Plane, lensMask: Plane): void {
  const { view, features } = glasses;
  const { pixelsPerMm } = view.viewport.head;
  const distanceMm = computeDistanceMm(mask, pixelsPerMm);
  const frame = createHole(scene, glasses, distanceMm);
  const outline = traceFaceRegion(glasses, [frame, lensMask, features.brows].reduce(uniteMasks));
  const face = hasFringe(scene) ? subtractFringe(scene, glasses, outline, frame) : outline;
  const erased = uniteMasks(mask, findRefractedBackdrop(glasses, mask, lensMask, face));
  const hole = createHole(scene, glasses, computeDistanceMm(erased, pixelsPerMm));
  const alpha = uniteMasks(hole, createShadowZone(glasses, distanceMm, face));
  const fill = fillBehindFrame(glasses, alpha, face, scene.lighting);
  compositeRetouch(scene.photo, view, { ...fill, alpha, hole });
  redrawEyebrows(scene, glasses, mask, hole, fill.skinWeight);
}
