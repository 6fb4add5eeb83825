/**
 * Finds strands on the skin, which are too thin or too pale for the segmentation. The photo's
 * gradient keeps its direction along a strand, which the structure tensor's coherence measures.
 */
import { MathUtils } from "three";
import { blurPlane } from "../../image/blur";
import { BYTES_PER_PIXEL } from "../../image/photo";
import { createPlane, type Plane } from "../../image/plane";
import { clamp } from "../../math/scalar";
import type { Scene } from "../../scene/scene";
import type { Subject } from "../subject";

const TAP_DISTANCE_MM = 0.45;
const WINDOW_SIGMA_MM = 2;
/** Limits the weight of one strong edge within the window. Contrasts are relative to the skin. */
const MAX_CONTRAST = 0.15;
const MIN_CONTRAST = 0.05;
const MIN_COHERENCE = 0.55;
const BLACK_OFFSET = 20;
const MAX_Y_MM = 115;
const MAX_HAIR_DISTANCE_MM = 32;

/** Returns the squared gradient as a double-angle vector, and that vector's length. */
function measureGradients(
  { photo, head }: Scene,
  { bust, headMask, hairDistanceMm }: Subject,
): Plane[] {
  const planes = [createPlane(bust), createPlane(bust), createPlane(bust)];
  const [cosine, sine, energy] = planes.map(({ data }) => data);
  const { data } = photo;
  const { region } = bust;
  const tapPx = Math.max(1, Math.round(TAP_DISTANCE_MM * head.pixelsPerMm));
  const right = tapPx * BYTES_PER_PIXEL;
  const down = right * photo.width;
  const coarse = blurPlane(bust.image.channels[1], WINDOW_SIGMA_MM * bust.head.pixelsPerMm).data;
  const coarseScale = (255 * tapPx * bust.width) / region.width;
  for (let row = 1; row < bust.height - 1; row++) {
    const photoY = region.top + ((row + 0.5) * region.height) / bust.height;
    const y = clamp(photoY, tapPx, photo.height - 1 - tapPx) | 0;
    for (let column = 1; column < bust.width - 1; column++) {
      const index = row * bust.width + column;
      if (headMask.data[index] < 0.5 || bust.faceY[index] > MAX_Y_MM) continue;
      if (hairDistanceMm.data[index] > MAX_HAIR_DISTANCE_MM) continue;
      const photoX = region.left + ((column + 0.5) * region.width) / bust.width;
      const x = clamp(photoX, tapPx, photo.width - 1 - tapPx) | 0;
      const green = (y * photo.width + x) * BYTES_PER_PIXEL + 1;
      const falling = data[green + down + right] - data[green - down - right];
      const rising = data[green - down + right] - data[green + down - right];
      // The Sobel gradient, less the part that the smooth shading of the face explains.
      const slopeX =
        (2 * (data[green + right] - data[green - right]) + falling + rising) / 4 -
        coarseScale * (coarse[index + 1] - coarse[index - 1]);
      const slopeY =
        (2 * (data[green + down] - data[green - down]) + falling - rising) / 4 -
        coarseScale * (coarse[index + bust.width] - coarse[index - bust.width]);
      const squaredMean = (255 * coarse[index] + BLACK_OFFSET) ** 2;
      const axial = (slopeX * slopeX - slopeY * slopeY) / squaredMean;
      const diagonal = (2 * slopeX * slopeY) / squaredMean;
      const length = (slopeX * slopeX + slopeY * slopeY) / squaredMean;
      const weight = Math.min(1, MAX_CONTRAST ** 2 / (length + Number.EPSILON));
      cosine[index] = weight * axial;
      sine[index] = weight * diagonal;
      energy[index] = weight * length;
    }
  }
  return planes;
}

/** Returns the angle in degrees between each strand and the line through the eyes; 0 off strands. */
export function findStrandAngles(scene: Scene, subject: Subject): Plane {
  const { bust } = subject;
  const [cosine, sine, energy] = measureGradients(scene, subject).map(
    (plane) => blurPlane(plane, WINDOW_SIGMA_MM * bust.head.pixelsPerMm).data,
  );
  const [rightX, rightY] = bust.head.headToImage.elements;
  const rollCosine = Math.cos(2 * Math.atan2(rightY, rightX));
  const rollSine = Math.sin(2 * Math.atan2(rightY, rightX));
  const anglesDeg = createPlane(bust);
  for (let index = 0; index < energy.length; index++) {
    const length = Math.sqrt(cosine[index] * cosine[index] + sine[index] * sine[index]);
    if (length < MIN_CONTRAST ** 2 || length < MIN_COHERENCE * energy[index]) continue;
    const uprightness = (cosine[index] * rollCosine + sine[index] * rollSine) / length;
    anglesDeg.data[index] = MathUtils.radToDeg(Math.acos(clamp(-uprightness, -1, 1))) / 2;
  }
  return anglesDeg;
}
