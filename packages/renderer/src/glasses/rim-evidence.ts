/** Evidence for a rim around one eye, with a penalty on the eye, whose lashes look like a rim. */
import { generatePlane, type Plane, type Point } from "../image/plane";
import { smoothstep } from "../math/scalar";
import {
  INNER_EYE_CORNER_INDICES,
  LOWER_EYELID_INDICES,
  OUTER_EYE_CORNER_INDICES,
  UPPER_EYELID_INDICES,
} from "../scene/face-mesh";
import { computeBandEvidence, computeLineEvidence } from "./band-evidence";
import { locateLandmark, type TracingView } from "./front-view";
import { getPolarPoint, POLAR_STRIPS } from "./polar-strips";
import { sampleStrip } from "./strips";

/** How a kind of rim appears across a ray. */
export interface RimModel {
  readonly computeEvidence: (stripLuminance: Plane) => Plane;
  /** Share of the evidence on an eyebrow that is attributed to its hairs. */
  readonly browDiscount: number;
  /** Lines this near to the opening of the eye are lashes or the crease of the lid. */
  readonly eyeMarginMm: Point;
}

export const OPAQUE_RIM: RimModel = {
  computeEvidence: computeBandEvidence,
  browDiscount: 0.2,
  eyeMarginMm: { x: 1, y: 1.5 },
};
/** The edge of a rimless lens or of clear acetate. */
export const CLEAR_RIM: RimModel = {
  computeEvidence: computeLineEvidence,
  browDiscount: 0.25,
  eyeMarginMm: { x: 5, y: 6 },
};

/** No lens reaches nearer to the midline, or farther from it. */
const LENS_X_RANGE_MM = [3, 70] as const;
/** Relative to the ellipse around the eye. */
const EYE_SQUARED_RADII = { inside: 0.6, outside: 1.2 };
const EXCLUSION_PENALTY = 0.3;

/** Returns one value per sample of `POLAR_STRIPS[side]`. */
export function computeRimEvidence(
  view: TracingView,
  brows: Plane,
  side: number,
  model: RimModel,
): Plane {
  const strip = POLAR_STRIPS[side];
  const evidence = model.computeEvidence(sampleStrip(view, view.fineLuminance, strip));
  const browWeights = sampleStrip(view, brows, strip).data;
  const [inner, outer, upper, lower] = [
    INNER_EYE_CORNER_INDICES,
    OUTER_EYE_CORNER_INDICES,
    UPPER_EYELID_INDICES,
    LOWER_EYELID_INDICES,
  ].map((indices) => locateLandmark(view, indices[side]));
  const halfWidth = Math.abs(outer.x - inner.x) / 2 + model.eyeMarginMm.x;
  const halfHeight = (upper.y - lower.y) / 2 + model.eyeMarginMm.y;
  return generatePlane(evidence, (index, column, row) => {
    const { x, y } = getPolarPoint(side, column, row);
    const outwardX = side === 0 ? -x : x;
    if (outwardX < LENS_X_RANGE_MM[0] || outwardX > LENS_X_RANGE_MM[1]) return -EXCLUSION_PENALTY;
    const eyeX = (x - (inner.x + outer.x) / 2) / halfWidth;
    const eyeY = (y - (upper.y + lower.y) / 2) / halfHeight;
    const weight = smoothstep(
      EYE_SQUARED_RADII.inside,
      EYE_SQUARED_RADII.outside,
      eyeX * eyeX + eyeY * eyeY,
    );
    return (
      weight *
        (evidence.data[index] * (1 - model.browDiscount * browWeights[index]) + EXCLUSION_PENALTY) -
      EXCLUSION_PENALTY
    );
  });
}
