/**
 * The part of the background that is replaced: a wide margin around the hair on a plain wall, which
 * also removes flyaways, and a narrow one among objects.
 */
import { OUTLINE_Z_MM } from "../../hair/bust";
import { blurPlane } from "../../image/blur";
import { generatePlane, type Plane } from "../../image/plane";
import { resizePlane } from "../../image/resample";
import { lerp, smoothstep } from "../../math/scalar";
import { computeCoronalCoordinates } from "../../scene/head";
import type { BackgroundAnalysis } from "./background-analysis";
import { detectEarring } from "../ears/earrings";
import type { Subject } from "../subject";

/** The margin is opaque up to this fraction of its width, and then fades. */
const OPAQUE_FRACTION = 0.7;
const FLYAWAY_SIGMA_PX = 3;
const FLYAWAY_DETAIL = [0.005, 0.04] as const;
const FLYAWAY_MARGIN_MM = 4;
const FLYAWAY_REACH_MM = [140, 110] as const;
/** On a plain wall, known pixels are soft constraints of this weight, which smooths them. */
const PLAIN_KNOWN_WEIGHT = 0.08;
/** Detail near the hair is a flyaway, so it is no source of the fill. */
const NEAR_DETAIL_SIGMA_PX = 0.7;
const MAX_SOURCE_DETAIL = 0.02;
const TUFT_MARGIN_MM = [12, 6] as const;
const LOBE_FADE_MM = 8;

/** Returns the opacity of the new background, on the grid of `analysis`. */
export function computeMarginAlpha(
  { ears, hasLongHair, hairDistanceMm }: Subject,
  analysis: BackgroundAnalysis,
): Plane {
  const { x, y } = computeCoronalCoordinates(analysis.head, analysis, OUTLINE_Z_MM);
  const isAnyLong = hasLongHair.includes(true);
  const { marginsMm } = analysis;
  const hairDistances = resizePlane(hairDistanceMm, analysis).data;
  const hasEarrings = !isAnyLong && ears.some((ear) => detectEarring(analysis, ear));
  const outerDetail = generatePlane(analysis, (index) =>
    analysis.personDistanceMm.data[index] > marginsMm.cluttered
      ? analysis.detail.data[index] * analysis.plainness.data[index]
      : 0,
  );
  const flyawayDetail = blurPlane(outerDetail, FLYAWAY_SIGMA_PX).data;
  const lobeOffsetMm = hasEarrings ? LOBE_FADE_MM : 0;
  return generatePlane(analysis, (index) => {
    const plainness = analysis.plainness.data[index];
    const distanceMm = analysis.personDistanceMm.data[index];
    const marginMm = lerp(marginsMm.cluttered, marginsMm.plain, plainness);
    const nearFlyaway =
      distanceMm < marginsMm.flyaways
        ? plainness * smoothstep(FLYAWAY_DETAIL[0], FLYAWAY_DETAIL[1], flyawayDetail[index])
        : 0;
    const opacity = Math.max(
      nearFlyaway,
      smoothstep(marginMm, OPAQUE_FRACTION * marginMm, distanceMm),
    );
    if (opacity === 0) return 0;
    const sideIndex = x.data[index] > 0 ? 1 : 0;
    const aboveLobe = smoothstep(
      -LOBE_FADE_MM,
      0,
      y.data[index] - ears[sideIndex].bottomYMm - lobeOffsetMm,
    );
    const nearHair = isAnyLong
      ? smoothstep(marginMm, OPAQUE_FRACTION * marginMm, hairDistances[index] - marginsMm.cluttered)
      : smoothstep(TUFT_MARGIN_MM[0], TUFT_MARGIN_MM[1], hairDistances[index]);
    const flyaways =
      (hasEarrings ? 0 : smoothstep(0.5, 1, plainness)) *
      smoothstep(0, FLYAWAY_MARGIN_MM, distanceMm) *
      smoothstep(FLYAWAY_REACH_MM[0], FLYAWAY_REACH_MM[1], hairDistances[index]);
    return opacity * Math.max(aboveLobe, hasEarrings ? 0 : nearHair, flyaways);
  });
}

/** Returns the weight of each pixel as a source: 1 if it stays, and less if it is replaced. */
export function findKnownPixels(analysis: BackgroundAnalysis, alpha: Plane): Plane {
  const nearDetail = blurPlane(analysis.detail, NEAR_DETAIL_SIGMA_PX).data;
  return generatePlane(analysis, (index) => {
    if (analysis.personDistanceMm.data[index] < OPAQUE_FRACTION * analysis.marginsMm.cluttered)
      return 0;
    if (analysis.plainness.data[index] < 0.5 || alpha.data[index] < 0.5) return 1;
    return nearDetail[index] > MAX_SOURCE_DETAIL ? 0 : PLAIN_KNOWN_WEIGHT;
  });
}
