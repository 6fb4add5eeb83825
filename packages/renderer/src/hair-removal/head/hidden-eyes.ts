/**
 * Detects hair over an eye, which no fill can replace: it touches nearly all of the eye's contour,
 * or most of it while it also darkens the skin below the eye.
 */
import { samplePlane } from "../../image/plane";
import { computeMean } from "../../math/statistics";
import { EYE_CONTOURS } from "../../scene/face-mesh";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "../subject";
import type { VisibleFeatures } from "./visible-features";

/** `[left, right]`: landmarks on the skin just below the eye. */
const UNDER_EYE_INDICES = [
  [230, 229, 228],
  [450, 449, 448],
];
const MIN_UNDER_EYE_BRIGHTNESS = 0.68;
/** An eye that is further from the hair mask is dark from shade or make-up. */
const MAX_HAIR_DISTANCE_MM = 18;
/** Fractions of the eye's contour. */
const MAX_CONTACT = { overDarkSkin: 0.53, overLitSkin: 0.72 };

export function countHiddenEyes(
  { bust: { head }, hairDistanceMm }: Subject,
  model: SkinModel,
  features: VisibleFeatures,
): number {
  return features.eyeContacts.filter((contact, sideIndex) => {
    const isNearHair = EYE_CONTOURS[sideIndex]
      .map((index) => head.imagePoints[index])
      .some(({ x, y }) => samplePlane(hairDistanceMm, x, y) < MAX_HAIR_DISTANCE_MM);
    if (!isNearHair) return false;
    const points = UNDER_EYE_INDICES[sideIndex].map((index) => head.imagePoints[index]);
    const brightness = computeMean(points.map(({ x, y }) => samplePlane(model.brightness, x, y)));
    const isDark = brightness < MIN_UNDER_EYE_BRIGHTNESS;
    return contact > (isDark ? MAX_CONTACT.overDarkSkin : MAX_CONTACT.overLitSkin);
  }).length;
}
