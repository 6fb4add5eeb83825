/** Clipped hair is too short to absorb the excess of the generic skull, so a backward warp lowers the crown. */
import { BYTES_PER_PIXEL, readImage } from "../../image/photo";
import { clamp, lerp, smoothstep } from "../../math/scalar";
import { computeCoronalCoordinates, getCameraDirection } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { SKULL_CENTER_MM } from "../../scene/skull";
import { createViewport, type BoundsMm } from "../../scene/viewport";

const BOUNDS_MM: BoundsMm = { x: [-120, 120], y: [75, 172], z: [-45, -40] };
/** The displacement grows from 0 to its full distance between these heights. */
const FOREHEAD_Y_MM = 76;
const CROWN_Y_MM = 130;
/** It ends in the background, between these distances from the skull's centre. */
const FADE_RADII_MM = { inner: 98, outer: 126 };
/** Per sine of the pitch: the generic skull looks too tall from above and too flat from below. */
const EXCESS_PER_PITCH_MM = 26;
const MAX_DISTANCE_MM = 11;
/** Near the photo's top edge, the background stretches instead of repeating its first row. */
const MAX_SHIFT_PER_ROW = 0.6;
/** The background above the crown moves too, and the warp would bend any line in it. */
const BACKGROUND_BOUNDS_MM: BoundsMm = { x: [-45, 45], y: [148, 172], z: [-45, -40] };
const BACKGROUND_PIXELS_PER_MM = 0.3;
const MIN_DARKEST_PER_BRIGHTEST = 0.75;

function hasPlainBackground(scene: Scene): boolean {
  const viewport = createViewport(scene, BACKGROUND_BOUNDS_MM, BACKGROUND_PIXELS_PER_MM);
  // The region is clipped to one row if it lies above the photo's top edge.
  if (viewport.region.height === 1) return false;
  const [, { data: green }] = readImage(scene.photo, viewport).channels;
  return Math.min(...green) >= MIN_DARKEST_PER_BRIGHTEST * Math.max(...green);
}

/** Moves the top of the head in `scene.photo` down by about `excessMm`, if the background allows it. */
export function lowerCrown(scene: Scene, excessMm: number): void {
  const pitchExcessMm = EXCESS_PER_PITCH_MM * getCameraDirection(scene.head).y;
  const distanceMm = Math.min(MAX_DISTANCE_MM, excessMm + pitchExcessMm);
  if (distanceMm <= 0 || !hasPlainBackground(scene)) return;
  const { data, width } = scene.photo;
  const { head, region } = createViewport(scene, BOUNDS_MM);
  const { x, y } = computeCoronalCoordinates(head, region, SKULL_CENTER_MM.z);
  // From the bottom up, each pixel reads rows that are still unchanged.
  for (let index = x.data.length - 1; index >= 0; index--) {
    const share = clamp((y.data[index] - FOREHEAD_Y_MM) / (CROWN_Y_MM - FOREHEAD_Y_MM));
    const radiusMm = Math.sqrt(x.data[index] ** 2 + (y.data[index] - SKULL_CENTER_MM.y) ** 2);
    const fade = smoothstep(FADE_RADII_MM.outer, FADE_RADII_MM.inner, radiusMm);
    const row = region.top + Math.floor(index / region.width);
    const shiftPx = Math.min(distanceMm * share * fade * head.pixelsPerMm, MAX_SHIFT_PER_ROW * row);
    const target = (row * width + region.left + (index % region.width)) * BYTES_PER_PIXEL;
    const lower = target - Math.floor(shiftPx) * width * BYTES_PER_PIXEL;
    const upper = target - Math.ceil(shiftPx) * width * BYTES_PER_PIXEL;
    const fraction = shiftPx - Math.floor(shiftPx);
    for (let channel = 0; channel < 3; channel++) {
      data[target + channel] = lerp(data[lower + channel], data[upper + channel], fraction);
    }
  }
}
