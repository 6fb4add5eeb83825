/**
 * Finds strands on the skin, which are too thin or too pale for the segmentation. The Hessian of
 * the photo points the same way all along a strand, whereas on pores and noise it averages out.
 */
import { MathUtils } from "three";
import { blurPlane } from "../image/blur";
import { BYTES_PER_PIXEL } from "../image/photo";
import { createPlane, type Plane } from "../image/plane";
import { clamp } from "../math/scalar";
import type { Scene } from "../scene/scene";
import type { Subject } from "./subject";

/** Single hairs respond at the first scale and wisps at the second. */
const TAP_DISTANCES_MM = [0.5, 1.5];
const WINDOW_SIGMA_MM = 2;
/** Limits the weight of one strong edge within the window. Contrasts are relative to the skin. */
const MAX_CONTRAST = 0.2;
const MIN_CONTRAST = 0.085;
const MIN_COHERENCE = 0.52;
const BLACK_OFFSET = 20;
const MAX_Y_MM = 115;

/** Adds to `planes` the squared Hessian's anisotropy as a double-angle vector, and its length. */
function addAnisotropy(
  { photo, head }: Scene,
  { bust, headMask }: Subject,
  tapMm: number,
  planes: readonly Plane[],
): void {
  const [cosine, sine, energy] = planes.map(({ data }) => data);
  const { data } = photo;
  const { region } = bust;
  const tapPx = Math.max(1, Math.round(tapMm * head.pixelsPerMm));
  const right = tapPx * BYTES_PER_PIXEL;
  const down = right * photo.width;
  for (let row = 0; row < bust.height; row++) {
    const photoY = region.top + ((row + 0.5) * region.height) / bust.height;
    const y = clamp(photoY, tapPx, photo.height - 1 - tapPx) | 0;
    for (let column = 0; column < bust.width; column++) {
      const index = row * bust.width + column;
      if (headMask.data[index] < 0.5 || bust.faceY[index] > MAX_Y_MM) continue;
      const photoX = region.left + ((column + 0.5) * region.width) / bust.width;
      const x = clamp(photoX, tapPx, photo.width - 1 - tapPx) | 0;
      const green = (y * photo.width + x) * BYTES_PER_PIXEL + 1;
      const horizontal = data[green - right] + data[green + right];
      const vertical = data[green - down] + data[green + down];
      const falling = data[green - down - right] + data[green + down + right];
      const rising = data[green + down - right] + data[green - down + right];
      const mean = (horizontal + vertical) / 4 + BLACK_OFFSET;
      const trace = (horizontal + vertical - 4 * data[green]) / (mean * mean);
      const axial = trace * (horizontal - vertical);
      const diagonal = (trace * (falling - rising)) / 2;
      const length = Math.sqrt(axial * axial + diagonal * diagonal);
      const weight = Math.min(1, MAX_CONTRAST ** 2 / (length + Number.EPSILON));
      cosine[index] += weight * axial;
      sine[index] += weight * diagonal;
      energy[index] += weight * length;
    }
  }
}

/** Returns the angle in degrees between each strand and the line through the eyes; 0 off strands. */
export function findStrandAngles(scene: Scene, subject: Subject): Plane {
  const { bust } = subject;
  const planes = [createPlane(bust), createPlane(bust), createPlane(bust)];
  for (const tapMm of TAP_DISTANCES_MM) addAnisotropy(scene, subject, tapMm, planes);
  const [cosine, sine, energy] = planes.map(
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
