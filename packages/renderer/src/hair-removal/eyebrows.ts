/** Protects the eyes and eyebrows from the skin fill, and redraws an eyebrow that a fringe hid. */
import type { Bust } from "../hair/bust";
import { fillLandmarkPolygon, LOWER_BROW_INDICES, UPPER_BROW_INDICES } from "../hair/face-regions";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { createImage } from "../image/image";
import { generatePlane, samplePlane, type Plane, type Point } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { sampleNoise2D } from "../math/noise";
import { clamp, evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { computeCoronalCoordinates, projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createViewport, type BoundsMm } from "../scene/viewport";
import type { Fill } from "./fill";
import type { Subject } from "./subject";

/** `[left, right]`: under the eye from its outer corner inward, and along the upper eyelid outward. */
const LOWER_SOCKET_INDICES = [
  [226, 31, 229, 231, 233, 244],
  [446, 261, 449, 451, 453, 464],
];
const UPPER_EYELID_INDICES = [
  [157, 158, 159, 160, 161],
  [384, 385, 386, 387, 388],
];

/** A point of an eyebrow is hidden if hair covers the forehead just above it. */
const PROBE_OFFSETS_MM = [3, 6];
const MIN_HIDDEN_COVERAGE = 0.5;
/** The tips of a fringe escape the mask, but darken the skin near it. Temples are dark anyway. */
const MAX_WISP_BRIGHTNESS = 0.75;
const MAX_WISP_DISTANCE_MM = 10;
const MAX_WISP_X_MM = 46;

const BROW_Z_MM = 45;
const BROW_BOUNDS_MM: BoundsMm = { x: [-75, 75], y: [25, 75], z: [10, 60] };
const EDGE_SIGMA_MM = 1.9;
/** Over the distance from the midline. */
const DENSITY_CURVE: Curve = [
  [9, 0.1],
  [22, 0.6],
  [42, 0.62],
  [62, 0.25],
];
/** The path of a hair over the distance from the midline: upright inside, drooping outside. */
const FLOW_CURVE: Curve = [
  [5, -20],
  [18, 0],
  [28, 6],
  [42, 9],
  [65, 3],
];
const HAIRS_PER_MM = 1.1;
const HAIR_LENGTH_MM = 5;
const STRAND_CONTRAST = 0.22;

/** Returns, for the left and the right eyebrow, whether hair hangs over each of its landmarks. */
export function detectHiddenBrowPoints(
  { bust, hairMask, hairDistanceMm, isBald }: Subject,
  skinColor: Rgb,
): boolean[][] {
  const sampleCoverage = ({ x, y }: Point) => {
    const isDark = samplePlane(bust.image.channels[1], x, y) < MAX_WISP_BRIGHTNESS * skinColor[1];
    return isDark && samplePlane(hairDistanceMm, x, y) < MAX_WISP_DISTANCE_MM
      ? 1
      : samplePlane(hairMask, x, y);
  };
  return UPPER_BROW_INDICES.map((indices) => {
    const coverages = indices.map((index) => {
      const { x, y, z } = bust.head.points[index];
      const probes = PROBE_OFFSETS_MM.map((offsetMm) =>
        projectToImage(bust.head, x, y + offsetMm, z),
      );
      return isBald
        ? 0
        : Math.min(
            ...probes.map((probe) =>
              Math.abs(x) < MAX_WISP_X_MM
                ? sampleCoverage(probe)
                : samplePlane(hairMask, probe.x, probe.y),
            ),
          );
    });
    return coverages.map(
      (coverage) => Math.max(coverage, computeMean(coverages)) > MIN_HIDDEN_COVERAGE,
    );
  });
}

/** Returns the eyes, together with the parts of the eyebrows that are not hidden. */
export function createEyeMask(bust: Bust, hiddenBrowPoints: readonly boolean[][]): Plane {
  const [left, right] = hiddenBrowPoints.map((points, sideIndex) => {
    const top = points.map(
      (isHidden, index) => (isHidden ? UPPER_EYELID_INDICES : UPPER_BROW_INDICES)[sideIndex][index],
    );
    const innerEnd = points[0] ? [] : [LOWER_BROW_INDICES[sideIndex][0]];
    return fillLandmarkPolygon(bust, [...innerEnd, ...top, ...LOWER_SOCKET_INDICES[sideIndex]])
      .data;
  });
  return generatePlane(bust, (index) => left[index] + right[index]);
}

/** Draws one eyebrow as streaks of noise, as far as `scalp` has erased it. */
export function drawEyebrow(scene: Scene, sideIndex: number, scalp: Fill, color: Rgb): void {
  const viewport = createViewport(scene, BROW_BOUNDS_MM);
  const { x, y } = computeCoronalCoordinates(viewport.head, viewport, BROW_Z_MM);
  const polygon = fillLandmarkPolygon(viewport, [
    ...UPPER_BROW_INDICES[sideIndex],
    ...LOWER_BROW_INDICES[sideIndex].toReversed(),
  ]);
  const shape = blurPlane(polygon, EDGE_SIGMA_MM * viewport.head.pixelsPerMm).data;
  const erased = resamplePlane(scalp.alpha, scalp.grid, viewport).data;
  const alpha = generatePlane(viewport, (index) => {
    if (shape[index] < 0.01) return 0;
    const outward = Math.abs(x.data[index]);
    const across = y.data[index] - evaluateCurve(FLOW_CURVE, outward);
    const streak =
      STRAND_CONTRAST * sampleNoise2D(x.data[index] / HAIR_LENGTH_MM, across * HAIRS_PER_MM);
    const density = clamp(evaluateCurve(DENSITY_CURVE, outward) + streak);
    return erased[index] * density * smoothstep(0.05, 0.9, shape[index] * (1 + 2 * streak));
  });
  compositeImage(
    scene.photo,
    viewport,
    createImage(viewport, color),
    blurPlane(alpha, scene.blurSigmaPx),
    scene.grainSigma,
  );
}
