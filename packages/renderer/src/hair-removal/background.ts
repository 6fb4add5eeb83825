/**
 * The background behind the hair. A plain wall is interpolated over a wide margin, which also
 * removes flyaways and the hair's shadow. Clutter gets a narrow margin and patch synthesis.
 */
import type { HairAnalysis } from "../hair/analyze-hair";
import { getSideIndex, type Bust } from "../hair/bust";
import { getNoiseSigma } from "../hair/color-model";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { fillPatches } from "../inpainting/patch-fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { lerp, smoothstep } from "../math/scalar";
import { computeMean, computeQuantile } from "../math/statistics";
import type { Anatomy } from "./anatomy";
import type { Fill } from "./fill";

export interface Background extends Fill {
  readonly grainSigma: number;
  /** 1 where clutter behind the person had to be invented. */
  readonly synthesized: Plane;
}

const DETAIL_SIGMA_MM = 2;
/** A pixel is detail if it differs from its surroundings by an absolute plus a relative amount. */
const MIN_DETAIL_CONTRAST = 0.005;
const MIN_RELATIVE_DETAIL_CONTRAST = 0.01;
/** Clutter is judged in this band around the person, which lies beyond most flyaways. */
const RING_MM = [22, 80] as const;
const CLUTTER_SIGMA_MM = 32;
/** The share of detail in the band, from cluttered to plain. */
const DETAIL_FRACTION = [0.13, 0.08] as const;
const MIN_RING_WEIGHT = 0.005;

/** Widths of the replaced margin around the person. */
const CLUTTERED_MARGIN_MM = 6;
const PLAIN_MARGIN_MM = 55;
/** The margin is opaque up to this fraction of its width, and then fades. */
const OPAQUE_FRACTION = 0.7;
const FLYAWAY_MARGIN_MM = 4;
/** On a plain wall, known pixels are soft constraints of this weight, which smooths them. */
const PLAIN_KNOWN_WEIGHT = 0.07;
const LOBE_FADE_MM = 8;
const GRAIN_SAMPLE_STRIDE = 17;
const GRAIN_QUANTILE = 0.3;

function findDetail({ image, head }: Bust): Plane {
  const green = image.channels[1];
  const mean = blurPlane(green, DETAIL_SIGMA_MM * head.pixelsPerMm).data;
  return generatePlane(green, (index) =>
    Math.abs(green.data[index] - mean[index]) >
    MIN_DETAIL_CONTRAST + MIN_RELATIVE_DETAIL_CONTRAST * mean[index]
      ? 1
      : 0,
  );
}

/** Returns 1 where the nearby background is plain and 0 where it is cluttered. */
function estimatePlainness(bust: Bust, detail: Plane, ring: Plane): Float32Array {
  const sigmaPx = CLUTTER_SIGMA_MM * bust.head.pixelsPerMm;
  const weights = blurPlane(ring, sigmaPx).data;
  const details = blurPlane(multiplyPlanes(ring, detail), sigmaPx).data;
  // On a wall that is plain as a whole, a local cluster of detail is hair.
  const gain = smoothstep(
    0,
    DETAIL_FRACTION[1],
    computeMean(details) / (computeMean(weights) + Number.EPSILON),
  );
  return generatePlane(bust, (index) =>
    smoothstep(
      DETAIL_FRACTION[0],
      DETAIL_FRACTION[1],
      (gain * details[index]) / (weights[index] + MIN_RING_WEIGHT),
    ),
  ).data;
}

function estimateGrainSigma({ image, texture }: Bust, ring: Plane): number {
  const sigmas: number[] = [];
  for (let index = 0; index < ring.data.length; index += GRAIN_SAMPLE_STRIDE) {
    if (ring.data[index] > 0)
      sigmas.push(getNoiseSigma(texture.data[index], image.channels[1].data[index]));
  }
  return computeQuantile(sigmas, GRAIN_QUANTILE);
}

/** `silhouette` is the person without hair; the caller keeps the fill behind it. */
export function reconstructBackground(
  { bust, hairMask }: HairAnalysis,
  anatomy: Anatomy,
  silhouette: Plane,
): Background {
  const { pixelsPerMm } = bust.head;
  const person = generatePlane(bust, (index) =>
    Math.max(bust.personMask.data[index] + hairMask.data[index], silhouette.data[index]),
  );
  const distanceMm = computeDistanceMm(person, pixelsPerMm).data;
  const ring = generatePlane(bust, (index) =>
    distanceMm[index] > RING_MM[0] && distanceMm[index] < RING_MM[1] ? 1 : 0,
  );
  const detail = findDetail(bust);
  const detailDistanceMm = computeDistanceMm(detail, pixelsPerMm).data;
  const plainness = estimatePlainness(bust, detail, ring);

  const hasLongHair = anatomy.hasLongHair.includes(true);
  const alpha = generatePlane(bust, (index) => {
    const marginMm = lerp(CLUTTERED_MARGIN_MM, PLAIN_MARGIN_MM, plainness[index]);
    if (distanceMm[index] > marginMm || silhouette.data[index] > 0.999) return 0;
    const sideIndex = getSideIndex(bust, index);
    const aboveLobe = smoothstep(
      -LOBE_FADE_MM,
      0,
      bust.y[index] - anatomy.ears[sideIndex].bottomYMm,
    );
    const nearLongHair = anatomy.hasLongHair[sideIndex]
      ? smoothstep(
          marginMm,
          OPAQUE_FRACTION * marginMm,
          anatomy.hairDistanceMm.data[index] - CLUTTERED_MARGIN_MM,
        )
      : 0;
    const flyaways = hasLongHair
      ? plainness[index] * smoothstep(0, FLYAWAY_MARGIN_MM, distanceMm[index])
      : 0;
    return (
      Math.max(aboveLobe, nearLongHair, flyaways) *
      smoothstep(marginMm, OPAQUE_FRACTION * marginMm, distanceMm[index])
    );
  });
  const known = generatePlane(bust, (index) => {
    if (distanceMm[index] < OPAQUE_FRACTION * CLUTTERED_MARGIN_MM) return 0;
    if (plainness[index] < 0.5 || alpha.data[index] < 0.5) return 1;
    return detailDistanceMm[index] < FLYAWAY_MARGIN_MM ? 0 : PLAIN_KNOWN_WEIGHT;
  });
  const synthesized = generatePlane(bust, (index) =>
    known.data[index] === 0 && plainness[index] < 0.5 && alpha.data[index] > 0 ? 1 : 0,
  );
  const image = synthesized.data.includes(1)
    ? fillPatches(bust.image, known, synthesized)
    : fillSmooth(bust.image, known);
  return { grid: bust, image, alpha, synthesized, grainSigma: estimateGrainSigma(bust, ring) };
}
