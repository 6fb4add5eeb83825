/** What a membrane lacks between pores and form: mottling and sheen, as strong as on the face. */
import type { Bust } from "../../hair/bust";
import { computeTrimmedMean, type Rgb } from "../../image/color";
import { samplePlane, type Plane } from "../../image/plane";
import type { Fill } from "../../inpainting/fill";
import { sampleNoise2D } from "../../math/noise";
import { clamp, smoothstep } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import { CHEEK_INDICES } from "../../scene/face-mesh";
import { getPatchPositions, readLandmarkColors, type Patch } from "../../scene/patches";
import type { Scene } from "../../scene/scene";

const CHEEK_PATCH: Patch = { halfWidthMm: 9, halfHeightMm: 9, stepMm: 2 };
const MOTTLE_PROBE_MM = 3.5;
const MOTTLE_PERIOD_MM = { x: 7, y: 5 };
/** Noise amplitude per median deviation of the cheek from its neighbourhood. */
const MOTTLE_GAIN = 1.7;
const MAX_MOTTLE = 0.025;
const REDNESS_PERIOD_MM = { x: 26, y: 16 };
/** Per channel: blood makes skin vary most in green. */
const REDNESS_AMPLITUDES: Rgb = [0.004, 0.016, 0.013];

const NOSE_RIDGE_INDICES = [197, 195, 5];
const NOSE_PATCH: Patch = { halfWidthMm: 5, halfHeightMm: 3, stepMm: 1 };
const DIFFUSE_QUANTILES = [0.4, 0.6] as const;
const SPECULAR_QUANTILES = [0.92, 1] as const;
/** The forehead is flatter than the nose, so its highlight is wider and weaker. */
const SHEEN_PER_NOSE_SHEEN = 0.8;
/** Even matt skin has this much sheen, relative to its brightness. */
const MIN_RELATIVE_SHEEN = 0.22;
const MAX_SHEEN = 0.3;
/** Highlights on the glabella, the two frontal eminences and the two brow ridges. */
const HIGHLIGHTS_MM = [
  { x: 0, y: 56, radiusX: 12, radiusY: 11, strength: 0.55 },
  { x: 13, y: 77, radiusX: 17, radiusY: 13, strength: 0.75 },
  { x: 34, y: 60, radiusX: 13, radiusY: 5, strength: 0.3 },
].flatMap((highlight) =>
  highlight.x === 0 ? [highlight] : [highlight, { ...highlight, x: -highlight.x }],
);
/** Per unit of the key light's horizontal direction. */
const HIGHLIGHT_SHIFT_MM = 22;
const MAX_SQUARED_HIGHLIGHT_RADIUS = 5;
/** The membrane already carries the sheen of real skin this far into the hole. */
const SHEEN_FADE_MM = 14;

function measureMottle({ head, image }: Bust): number {
  const green = image.channels[1];
  const offset = MOTTLE_PROBE_MM * head.pixelsPerMm;
  const deviations = CHEEK_INDICES.flatMap((index) =>
    getPatchPositions(head, head.imagePoints[index], CHEEK_PATCH),
  ).map(({ x, y }) => {
    const horizontal = samplePlane(green, x - offset, y) + samplePlane(green, x + offset, y);
    const vertical = samplePlane(green, x, y - offset) + samplePlane(green, x, y + offset);
    return Math.abs((4 * samplePlane(green, x, y)) / (horizontal + vertical + Number.EPSILON) - 1);
  });
  return Math.min(MAX_MOTTLE, MOTTLE_GAIN * computeQuantile(deviations, 0.5));
}

/** Returns the fraction of the way to white by which the forehead's highlight lifts the skin. */
function measureSheen(scene: Scene): number {
  const colors = readLandmarkColors(scene, NOSE_RIDGE_INDICES, NOSE_PATCH);
  const [, , diffuse] = computeTrimmedMean(colors, ...DIFFUSE_QUANTILES);
  const [, , specular] = computeTrimmedMean(colors, ...SPECULAR_QUANTILES);
  const noseSheen = (specular - diffuse) / (1 - diffuse + Number.EPSILON);
  return clamp(SHEEN_PER_NOSE_SHEEN * noseSheen, MIN_RELATIVE_SHEEN * diffuse, MAX_SHEEN);
}

function sampleHighlights(xMm: number, yMm: number): number {
  let sum = 0;
  for (const { x, y, radiusX, radiusY, strength } of HIGHLIGHTS_MM) {
    const squaredRadius = ((xMm - x) / radiusX) ** 2 + ((yMm - y) / radiusY) ** 2;
    if (squaredRadius < MAX_SQUARED_HIGHLIGHT_RADIUS) sum += strength * Math.exp(-squaredRadius);
  }
  return sum;
}

/** Edits `fill.image` in place. `skinDistanceMm` is the distance to real skin. */
export function addSkinDetail(
  scene: Scene,
  bust: Bust,
  fill: Omit<Fill, "grid">,
  skinDistanceMm: Plane,
): void {
  const mottleAmplitude = measureMottle(bust);
  const sheenAmplitude = measureSheen(scene);
  const shiftMm = HIGHLIGHT_SHIFT_MM * scene.lighting.lights[0].direction.x;
  for (let index = 0; index < fill.alpha.data.length; index++) {
    if (fill.alpha.data[index] === 0) continue;
    const x = bust.faceX[index];
    const y = bust.faceY[index];
    const mottle = mottleAmplitude * sampleNoise2D(x / MOTTLE_PERIOD_MM.x, y / MOTTLE_PERIOD_MM.y);
    const redness = sampleNoise2D(x / REDNESS_PERIOD_MM.x, y / REDNESS_PERIOD_MM.y);
    const sheen =
      sheenAmplitude *
      sampleHighlights(x - shiftMm, y) *
      smoothstep(0, SHEEN_FADE_MM, skinDistanceMm.data[index]);
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      const { data } = fill.image.channels[channelIndex];
      const diffuse = data[index] * (1 + mottle + redness * REDNESS_AMPLITUDES[channelIndex]);
      data[index] = diffuse + (1 - diffuse) * sheen;
    }
  }
}
