/** Protects the eyes, and the eyebrows unless a fringe hides them, from the skin fill. */
import type { Bust } from "../hair/bust";
import { fillLandmarkPolygon, LOWER_BROW_INDICES, UPPER_BROW_INDICES } from "../hair/face-regions";
import type { Rgb } from "../image/color";
import { generatePlane, samplePlane, type Plane } from "../image/plane";
import { projectToImage } from "../scene/head";
import type { Subject } from "./subject";

/** `[left, right]`: under the eye from its outer corner inward, and along the upper eyelid outward. */
const LOWER_SOCKET_INDICES = [
  [229, 231, 233, 244],
  [449, 451, 453, 464],
];
/** The outer corner of the socket, and of the eye itself, which is all that stays beside a lock. */
const OUTER_CORNER_INDICES = [
  { socket: [226, 31], eye: [33, 110] },
  { socket: [446, 261], eye: [263, 339] },
];
const UPPER_LID_CONTOUR_INDICES = [
  [157, 158, 159, 160, 161],
  [384, 385, 386, 387, 388],
];

/** A point of an eyebrow is hidden if hair covers the forehead just above it. */
const PROBE_OFFSETS_MM = [3, 6];
const MIN_HIDDEN_COVERAGE = 0.5;
const MIN_SKIN_PROBABILITY = 0.8;
const TAIL_LANDMARK_COUNT = 2;
/** The mask misses the tips of a fringe, which darken the skin near it. Temples are dark anyway. */
const MAX_WISP_BRIGHTNESS = 0.75;
const MAX_WISP_DISTANCE_MM = 10;
const MAX_WISP_X_MM = 46;

function sampleCoverage(
  { bust, hairMask, hairDistanceMm }: Subject,
  skinColor: Rgb,
  landmarkIndex: number,
  offsetMm: number,
): number {
  const point = bust.head.points[landmarkIndex];
  const { x, y } = projectToImage(bust.head, point.x, point.y + offsetMm, point.z);
  const isWisp =
    Math.abs(point.x) < MAX_WISP_X_MM &&
    samplePlane(hairDistanceMm, x, y) < MAX_WISP_DISTANCE_MM &&
    samplePlane(bust.image.channels[1], x, y) < MAX_WISP_BRIGHTNESS * skinColor[1];
  return isWisp ? 1 : samplePlane(hairMask, x, y);
}

function isSkinVisible(
  { bust, skinMask }: Subject,
  skinColor: Rgb,
  landmarkIndex: number,
): boolean {
  const { x, y } = bust.head.imagePoints[landmarkIndex];
  return (
    samplePlane(skinMask, x, y) > MIN_SKIN_PROBABILITY &&
    samplePlane(bust.image.channels[1], x, y) > MAX_WISP_BRIGHTNESS * skinColor[1]
  );
}

/** Returns, for the left and the right eyebrow, whether hair hangs over each of its landmarks. */
export function detectHiddenBrowPoints(subject: Subject, skinColor: Rgb): boolean[][] {
  return UPPER_BROW_INDICES.map((indices) => {
    const coverages = indices.map((index) =>
      isSkinVisible(subject, skinColor, index)
        ? 0
        : Math.min(
            ...PROBE_OFFSETS_MM.map((offsetMm) =>
              sampleCoverage(subject, skinColor, index, offsetMm),
            ),
          ),
    );
    // A patchwork of real and drawn hairs would show, so only the tail may be hidden on its own.
    const bodyCoverage = Math.max(...coverages.slice(0, -TAIL_LANDMARK_COUNT));
    return coverages.map(
      (coverage) => !subject.isBald && Math.max(coverage, bodyCoverage) > MIN_HIDDEN_COVERAGE,
    );
  });
}

/** Returns the eyes, together with the parts of the eyebrows that are not hidden. */
export function createEyeMask(bust: Bust, hiddenBrowPoints: readonly boolean[][]): Plane {
  const [left, right] = hiddenBrowPoints.map((points, sideIndex) => {
    const top = points.map(
      (isHidden, index) =>
        (isHidden ? UPPER_LID_CONTOUR_INDICES : UPPER_BROW_INDICES)[sideIndex][index],
    );
    const innerEnd = points[0] ? [] : [LOWER_BROW_INDICES[sideIndex][0]];
    const corner = OUTER_CORNER_INDICES[sideIndex][points.includes(true) ? "eye" : "socket"];
    return fillLandmarkPolygon(bust, [
      ...innerEnd,
      ...top,
      ...corner,
      ...LOWER_SOCKET_INDICES[sideIndex],
    ]).data;
  });
  return generatePlane(bust, (index) => left[index] + right[index]);
}
