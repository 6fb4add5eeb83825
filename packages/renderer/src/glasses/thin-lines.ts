/**
 * Finds pieces of a frame on the eyebrows and beside the face, where there is no skin to
 * compare them with: level glints, and level dark bands of the width of a temple.
 */
import { createPlane, type Plane } from "../image/plane";
import type { Glasses } from "./detect-glasses";

const MAX_FACE_INSET_MM = 9;
const MIN_EYE_DISTANCE_MM = 5.5;
const MAX_FRAME_DISTANCE_MM = 7;
const LINE_RADIUS_MM = 2;
const TEMPLE_RADIUS_MM = 6.5;
/** sRGB luminance by which a line differs from both of its sides. */
const MIN_LINE_CONTRAST = 0.11;
const MIN_TEMPLE_CONTRAST = 0.2;

export function findThinLines({ view, features }: Glasses, frameDistanceMm: Plane): Plane {
  const { brows, eyeDistanceMm, faceInsetMm } = features;
  const { width, data } = view.luminance;
  const [lineStep, templeStep] = [LINE_RADIUS_MM, TEMPLE_RADIUS_MM].map(
    (radiusMm) => Math.ceil(radiusMm * view.viewport.head.pixelsPerMm) * width,
  );

  function measureDarkness(index: number, step: number): number {
    return Math.min(data[index - step], data[index + step]) - data[index];
  }

  function isLine(index: number): boolean {
    const brightness = data[index] - Math.max(data[index - lineStep], data[index + lineStep]);
    if (brightness > MIN_LINE_CONTRAST) return true;
    if (brows.data[index] > 0) return false;
    return (
      measureDarkness(index, lineStep) > MIN_LINE_CONTRAST ||
      measureDarkness(index, templeStep) > MIN_TEMPLE_CONTRAST
    );
  }

  const lines = createPlane(frameDistanceMm);
  for (let index = templeStep + 1; index < data.length - templeStep - 1; index++) {
    if (frameDistanceMm.data[index] > MAX_FRAME_DISTANCE_MM) continue;
    if (eyeDistanceMm.data[index] < MIN_EYE_DISTANCE_MM) continue;
    if (brows.data[index] === 0 && faceInsetMm.data[index] > MAX_FACE_INSET_MM) continue;
    // Skin between a rim and an eyebrow is a bright line too.
    if (features.skinResemblance.data[index] === 1) continue;
    if (isLine(index) && isLine(index - 1) && isLine(index + 1)) lines.data[index] = 1;
  }
  return lines;
}
