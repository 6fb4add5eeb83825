/** Detection of existing facial hair: zones that are rougher or much darker than the cheekbones. */
import { COLOR_EPSILON } from "../image/color";
import { computeLuminancePlane } from "../image/image";
import type { Plane } from "../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { renderZoneConfidences, type ZoneConfidences } from "./facial-hair-extent";
import type { LowerFace } from "./lower-face";

interface FacePlanes extends Pick<
  LowerFace,
  "image" | "texture" | "redness" | "outlineDistanceMm" | "skinInsetMm" | "sharpness"
> {
  readonly chart: Pick<LowerFace["chart"], "u" | "v" | "jawDistance">;
}

/** A box on both halves of the chart. */
interface SampleWindow {
  readonly uMm: readonly [min: number, max: number];
  readonly vMm: readonly [min: number, max: number];
}

interface WindowStatistics {
  readonly luminance: number;
  readonly redness: number;
  readonly texture: number;
}

interface FacialHairZones {
  /** Per pixel, the confidence that its zone has facial hair. */
  readonly zones: Plane;
  /** Texture energy of the bare cheekbones. */
  readonly skinTexture: number;
}

const CHEEKBONE_WINDOW: SampleWindow = { uMm: [24, 58], vMm: [-14, 4] };
const UPPER_LIP_WINDOW: SampleWindow = { uMm: [4, 20], vMm: [-31, -25] };
const CHIN_WINDOW: SampleWindow = { uMm: [0, 25], vMm: [-90, -74] };
const JAW_WINDOW: SampleWindow = { uMm: [50, 74], vMm: [-66, -46] };

/** The edge of whatever borders or covers the skin is as rough as hair. */
const MIN_SKIN_INSET_MM = 5;

/** Each range runs from bare skin to certain hair. */
const TEXTURE_EXCESS_RANGE = [0.95, 1.2] as const;
const LUMINANCE_RATIO_RANGE = [0.55, 0.35] as const;
const REDNESS_DEFICIT_RANGE = [0.45, 0.7] as const;
/** The sheen of dark skin is grey too. */
const GREY_LUMINANCE_RANGE = [0.26, 0.38] as const;
/** In a small photo, the creases of a bare chin are as fine as hair, and stubble does not show. */
const BARE_TEXTURE_EXCESS_BY_PIXELS_PER_MM: Curve = [
  [1.5, 0.23],
  [2.1, 0.125],
];
/** A rough chin under a smooth upper lip is more likely uneven skin than a beard. */
const CHIN_GAIN_BY_LIP_EVIDENCE: Curve = [
  [0.4, 0.65],
  [0.95, 1],
  [1.25, 1],
  [1.5, 1.25],
];
/** Hair on the chin makes hair in the other zones this much more plausible. */
const BEARDED_EVIDENCE_GAIN = { upperLip: 2, jaw: 1.9 };
const LONE_MOUSTACHE_EVIDENCE_GAIN = 0.65;
/** Shadow and lipstick make the upper lip redder than the cheekbones, which hair does not. */
const LIP_REDNESS_EXCESS_RANGE = [0.2, 0.05] as const;
const MIN_CONFIDENCE = 0.45;
const COLOR_EVIDENCE_GAIN = 2;

function measureWindow(
  { chart, texture, redness, skinInsetMm }: FacePlanes,
  luminance: Plane,
  { uMm, vMm }: SampleWindow,
): WindowStatistics {
  const luminances: number[] = [];
  const rednesses: number[] = [];
  const textures: number[] = [];
  for (let index = 0; index < luminance.data.length; index++) {
    if (skinInsetMm.data[index] < MIN_SKIN_INSET_MM) continue;
    const u = Math.abs(chart.u.data[index]);
    const v = chart.v.data[index];
    if (u < uMm[0] || u > uMm[1] || v < vMm[0] || v > vMm[1] || chart.jawDistance.data[index] > 0)
      continue;
    luminances.push(luminance.data[index]);
    rednesses.push(redness.data[index]);
    textures.push(texture.data[index]);
  }
  return {
    luminance: computeQuantile(luminances, 0.5, 1),
    redness: computeQuantile(rednesses, 0.5, 1),
    texture: computeQuantile(textures, 0.5),
  };
}

/** Returns 0 for the colour of skin, and 1 for that of dark or grey hair. */
function computeColorEvidence(statistics: WindowStatistics, reference: WindowStatistics): number {
  const darkness = smoothstep(
    ...LUMINANCE_RATIO_RANGE,
    statistics.luminance / (reference.luminance + COLOR_EPSILON),
  );
  const greyness =
    smoothstep(...GREY_LUMINANCE_RANGE, statistics.luminance) *
    smoothstep(...REDNESS_DEFICIT_RANGE, reference.redness - statistics.redness);
  return Math.max(darkness, greyness);
}

function measureZoneConfidences(
  face: FacePlanes,
  luminance: Plane,
  reference: WindowStatistics,
  photoPixelsPerMm: number,
): ZoneConfidences {
  const [lipStatistics, chinStatistics, jawStatistics] = [
    UPPER_LIP_WINDOW,
    CHIN_WINDOW,
    JAW_WINDOW,
  ].map((window) => measureWindow(face, luminance, window));
  // A beard that darkens the jaw darkens the chin too, so any further darkness is shadow.
  const jawLuminance = Math.max(jawStatistics.luminance, chinStatistics.luminance);
  const bareExcess =
    Math.sqrt(face.sharpness) *
    evaluateCurve(BARE_TEXTURE_EXCESS_BY_PIXELS_PER_MM, photoPixelsPerMm);
  const computeEvidence = (statistics: WindowStatistics) => {
    // Colour only amplifies the texture: a shadow is dark too, but no rougher than lit skin.
    const gain = 1 + COLOR_EVIDENCE_GAIN * computeColorEvidence(statistics, reference);
    return (gain * (statistics.texture - reference.texture)) / bareExcess;
  };
  const computeConfidence = (statistics: WindowStatistics, priorGain: number) =>
    smoothstep(...TEXTURE_EXCESS_RANGE, priorGain * computeEvidence(statistics));

  const chinGain = evaluateCurve(CHIN_GAIN_BY_LIP_EVIDENCE, computeEvidence(lipStatistics));
  const chin = computeConfidence(chinStatistics, chinGain);
  const litJawStatistics = { ...jawStatistics, luminance: jawLuminance };
  // Beside a bearded chin, colour suffices: a small photo blurs the hair on the jaw.
  const jaw =
    chin *
    Math.max(
      computeConfidence(litJawStatistics, BEARDED_EVIDENCE_GAIN.jaw),
      computeColorEvidence(litJawStatistics, reference),
    );
  // The edges of the nose and lip add texture, so a moustache alone needs more evidence.
  const loneMoustache =
    computeConfidence(lipStatistics, LONE_MOUSTACHE_EVIDENCE_GAIN) *
    smoothstep(...LIP_REDNESS_EXCESS_RANGE, lipStatistics.redness - reference.redness);
  const upperLip = Math.max(
    loneMoustache,
    chin * computeConfidence(lipStatistics, BEARDED_EVIDENCE_GAIN.upperLip),
  );
  return { upperLip, chin, jaw };
}

/** Returns undefined for a shaved face. */
export function findFacialHairZones(
  face: FacePlanes,
  photoPixelsPerMm: number,
): FacialHairZones | undefined {
  const luminance = computeLuminancePlane(face.image);
  const cheekbones = measureWindow(face, luminance, CHEEKBONE_WINDOW);
  const confidences = measureZoneConfidences(face, luminance, cheekbones, photoPixelsPerMm);
  if (Math.max(confidences.upperLip, confidences.chin) < MIN_CONFIDENCE) return undefined;
  return {
    zones: renderZoneConfidences(face.chart, face.outlineDistanceMm, confidences),
    skinTexture: cheekbones.texture,
  };
}
