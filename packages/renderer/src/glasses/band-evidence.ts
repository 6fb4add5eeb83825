/** Evidence for a part of a frame across a ray: two sharp edges of opposite sign. */
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { LUMINANCE_OFFSET, toColumnCount } from "./strips";

const MAX_DARK_WIDTH_MM = 10;
/** Only wire is brighter than skin; a wider bright band is skin between two dark features. */
const MAX_BRIGHT_WIDTH_MM = 2;
const BRIGHT_BAND_WEIGHT = 0.85;
/** Against dark hair, a dark frame shows only one edge. */
const SINGLE_EDGE_WEIGHT = 0.35;
/** The log luminance step that gives an evidence of 0.5. */
const HALF_EVIDENCE_CONTRAST = 0.2;

const LINE_RADIUS_MM = 1.5;
/** The log luminance by which a line with an evidence of 0.5 differs from both of its sides. */
const HALF_EVIDENCE_LINE_CONTRAST = 0.05;
/** Hairs and creases are dark lines too. */
const DARK_LINE_WEIGHT = 0.7;

/** Central difference of log luminance along each row. */
function computeLogGradient(luminance: Plane): Plane {
  const { width, data } = luminance;
  const gradient = createPlane(luminance);
  for (let rowOffset = 0; rowOffset < data.length; rowOffset += width) {
    for (let index = rowOffset + 1; index < rowOffset + width - 1; index++) {
      const ratio = (data[index + 1] + LUMINANCE_OFFSET) / (data[index - 1] + LUMINANCE_OFFSET);
      gradient.data[index] = Math.log(ratio);
    }
  }
  return gradient;
}

function saturateContrast(contrast: number): number {
  return contrast / (contrast + HALF_EVIDENCE_CONTRAST);
}

/** Returns, in [0, 1), the evidence that a band starts at each sample and extends along the ray. */
export function computeBandEvidence(
  stripLuminance: Plane,
  maxBrightWidthMm = MAX_BRIGHT_WIDTH_MM,
): Plane {
  const { width, data } = computeLogGradient(stripLuminance);
  const evidence = createPlane(stripLuminance);
  for (let index = 0; index < data.length; index++) {
    const isDark = data[index] < 0;
    const maxWidth = toColumnCount(isDark ? MAX_DARK_WIDTH_MM : maxBrightWidthMm);
    const lastIndex = index + Math.min(maxWidth, width - 1 - (index % width));
    const nearEdge = Math.abs(data[index]);
    let farEdge = isDark ? SINGLE_EDGE_WEIGHT * nearEdge : 0;
    for (let farIndex = index + 1; farIndex <= lastIndex; farIndex++) {
      const edge = isDark ? data[farIndex] : -data[farIndex];
      if (edge > farEdge) farEdge = edge;
    }
    evidence.data[index] =
      saturateContrast(Math.min(nearEdge, farEdge)) * (isDark ? 1 : BRIGHT_BAND_WEIGHT);
  }
  return evidence;
}

/** Returns, in [0, 1), the evidence for a faint, thin line. Steps and wide bands give none. */
export function computeLineEvidence(stripLuminance: Plane): Plane {
  const { width, data } = stripLuminance;
  const radius = toColumnCount(LINE_RADIUS_MM);
  return generatePlane(stripLuminance, (index, column) => {
    if (column < radius || column >= width - radius) return 0;
    const before = data[index] - data[index - radius];
    const after = data[index] - data[index + radius];
    if (before * after <= 0) return 0;
    const contrast = Math.min(Math.abs(before), Math.abs(after)) / (data[index] + LUMINANCE_OFFSET);
    const weight = before > 0 ? 1 : DARK_LINE_WEIGHT;
    return (weight * contrast) / (contrast + HALF_EVIDENCE_LINE_CONTRAST);
  });
}
