/** Evidence for a part of a frame across a ray: two sharp edges of opposite sign. */
import { createPlane, type Plane } from "../image/plane";
import { STEP_MM } from "./front-view";

const MAX_DARK_WIDTH_MM = 10;
/** Only wire is brighter than skin; a wider bright band is skin between two dark features. */
const MAX_BRIGHT_WIDTH_MM = 2;
const BRIGHT_BAND_WEIGHT = 0.85;
/** Against dark hair, a dark frame shows only one edge. */
const SINGLE_EDGE_WEIGHT = 0.35;
/** The log luminance step that gives an evidence of 0.5. */
const HALF_EVIDENCE_CONTRAST = 0.2;

/** Keeps the noise of nearly black pixels from dominating the logarithm. */
const LUMINANCE_OFFSET = 0.1;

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
export function computeBandEvidence(stripLuminance: Plane): Plane {
  const { width, data } = computeLogGradient(stripLuminance);
  const evidence = createPlane(stripLuminance);
  for (let index = 0; index < data.length; index++) {
    const isDark = data[index] < 0;
    const maxWidth = (isDark ? MAX_DARK_WIDTH_MM : MAX_BRIGHT_WIDTH_MM) / STEP_MM;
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
