/** Wisps on the body are too thin for the segmentation; a ridge filter traces them from the hair. */
import { blurPlane } from "../../image/blur";
import { selectConnected } from "../../image/flood-fill";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../../image/plane";
import type { Fill } from "../../inpainting/fill";
import { fillSmooth } from "../../inpainting/smooth-fill";
import { computeQuantile } from "../../math/statistics";
import { OPAQUE_MASK_VALUE } from "../anatomy";
import type { Subject } from "../subject";

const RIDGE_RADIUS_PX = 2;
/** The edge of the jaw's shadow would pass for a wisp. */
const MIN_JAW_DISTANCE_MM = 14;
/** Nearer wisps are replaced together with the hair. */
const MIN_HAIR_DISTANCE_MM = 4;
/** How far a wisp differs from both its sides: at least, and relative to the fabric's pattern. */
const MIN_CONTRAST = 0.025;
const MIN_CONTRAST_PER_PATTERN = 5;
/** A wisp covers only part of a pixel, unlike a strap. */
const MAX_COVERAGE = 0.6;
const MAX_ROOT_DISTANCE_MM = 8;
const SAMPLE_STRIDE = 5;
const PATTERN_QUANTILE = 0.8;
/** A blur bridges the gaps along a wisp. */
const BRIDGE = { sigmaPx: 1, gain: 6 };

/** Returns by how much each pixel is nearer to the hair's colour than its two equal sides. */
function measureRidges({ bust, bodyMask, headMask, hairDistanceMm, hairColor }: Subject): Plane {
  const { width, data } = bust.image.channels[1];
  const hairGreen = hairColor.pigment[1];
  const shadowStride = Math.round(MIN_JAW_DISTANCE_MM * bust.head.pixelsPerMm) * width;
  const ridges = createPlane(bust);
  const strides = Int32Array.of(1, width - 1, width + 1).map((stride) => stride * RIDGE_RADIUS_PX);
  for (let index = Math.max(shadowStride, strides[2]); index < data.length - strides[2]; index++) {
    if (bodyMask.data[index] - headMask.data[index - shadowStride] < OPAQUE_MASK_VALUE) continue;
    if (hairDistanceMm.data[index] === 0) continue;
    let maxContrast = Number.EPSILON;
    for (let direction = 0; direction < strides.length; direction++) {
      const before = data[index - strides[direction]];
      const after = data[index + strides[direction]];
      const surround = (before + after) / 2;
      const towardHair = hairGreen > surround ? data[index] - surround : surround - data[index];
      const contrast = towardHair - Math.abs(before - after);
      if (contrast > maxContrast && towardHair < MAX_COVERAGE * Math.abs(hairGreen - surround))
        maxContrast = contrast;
    }
    ridges.data[index] = maxContrast;
  }
  return ridges;
}

/** Returns 1 on the thin lines that are connected to the hair. */
function findWisps(subject: Subject): Plane {
  const { bust, clothingMask, hairDistanceMm } = subject;
  const ridges = measureRidges(subject).data;
  const pattern: number[] = [];
  for (let index = 0; index < ridges.length; index += SAMPLE_STRIDE) {
    if (ridges[index] > 0 && clothingMask.data[index] > 0.5) pattern.push(ridges[index]);
  }
  const minFabricContrast = Math.max(
    MIN_CONTRAST,
    MIN_CONTRAST_PER_PATTERN * computeQuantile(pattern, PATTERN_QUANTILE),
  );
  const lines = generatePlane(bust, (index) => {
    const minContrast = clothingMask.data[index] > 0.5 ? minFabricContrast : MIN_CONTRAST;
    return Number(ridges[index] > minContrast || hairDistanceMm.data[index] === 0);
  });
  const nearLines = blurPlane(lines, BRIDGE.sigmaPx).data;
  const bridged = generatePlane(bust, (index) => BRIDGE.gain * nearLines[index]);
  return multiplyPlanes(
    lines,
    selectConnected(bridged, (index) => hairDistanceMm.data[index] < MAX_ROOT_DISTANCE_MM),
  );
}

/** Returns a fill that interpolates across each wisp, whatever surface it lies on. */
export function createWispFill(subject: Subject): Fill {
  const { bust, bodyMask, hairDistanceMm } = subject;
  const nearWisp = blurPlane(findWisps(subject), BRIDGE.sigmaPx).data;
  const alpha = generatePlane(bust, (index) =>
    hairDistanceMm.data[index] > MIN_HAIR_DISTANCE_MM
      ? Math.min(1, BRIDGE.gain * nearWisp[index])
      : 0,
  );
  const known = generatePlane(bust, (index) =>
    Number(BRIDGE.gain * nearWisp[index] < 1 && bodyMask.data[index] > 0.5),
  );
  return {
    grid: bust,
    image: alpha.data.includes(1) ? fillSmooth(bust.image, known) : bust.image,
    alpha,
  };
}
