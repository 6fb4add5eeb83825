/** The garment under the hair: its own fabric, with the shading of a hem, folds and a shoulder. */
import { blurPlane } from "../../image/blur";
import type { Rgb } from "../../image/color";
import { createImage } from "../../image/image";
import { generatePlane, type Plane } from "../../image/plane";
import type { Fill } from "../../inpainting/fill";
import { NO_SOURCE } from "../../inpainting/quilting";
import { createPlainFill, fillTextured, type TexturedFill } from "../../inpainting/texture-fill";
import { sampleNoise2D } from "../../math/noise";
import { evaluateCurve, smoothstep, type Curve } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import { getShoulderY, type Body } from "./body-outline";
import { computeBodyCoordinates } from "./body-space";
import { extendCollar } from "./collar";
import { measureAreaMm2 } from "../subject";
import type { TorsoLayout } from "./torso-layout";

export interface Garment extends Fill, TexturedFill {
  /** Whether the photo shows enough fabric to copy. If not, the garment is plain and dark. */
  readonly hasSource: boolean;
}

const SOURCE = { minInsetMm: 2, minProbability: 0.6, maxAlpha: 0.5 };
/** Lines that leave less of the fabric than this are its stripes, not wisps. */
const MIN_WISP_FREE_FRACTION = 0.75;
/** Relative to the hidden area. */
const MIN_SOURCE_FRACTION = 0.04;
/** A garment that cannot be told from the hair is usually dark. */
const DEFAULT_FABRIC_COLOR: Rgb = [0.11, 0.11, 0.125];
/** The fill extends this far over the skin, which must mask it. */
const OVERSHOOT_MM = 3;
/** Brightness over the distance from the garment's edge: a rolled edge, a band and its seam. */
const HEM_CURVE: Curve = [
  [0, 0.86],
  [2.5, 1.04],
  [7, 1.02],
  [9, 0.92],
  [12, 1],
];
/** Brightness over the depth below the shoulder's outline. Its top faces the light. */
const SHOULDER_CURVE: Curve = [
  [0, 1.04],
  [18, 1.07],
  [60, 1],
];
const RIM = { sigmaMm: 4, darkening: 0.3 };
/** Folds run from the neck toward the armpit. */
const FOLDS = { widthMm: 46, lengthMm: 120, outwardSlope: 0.45, amplitude: 0.05 };
/** Pale fabric scatters light into its own shadows. */
const PALE_FABRIC = { green: [0.5, 1], contrastLoss: 0.6 } as const;

function sampleShading(body: Body, xMm: number, yMm: number): number {
  const offsetMm = xMm - body.neckCenterXMm;
  const acrossMm = offsetMm + Math.sign(offsetMm) * FOLDS.outwardSlope * (yMm - body.shoulderYMm);
  const fold = sampleNoise2D(acrossMm / FOLDS.widthMm, yMm / FOLDS.lengthMm);
  return (
    evaluateCurve(SHOULDER_CURVE, getShoulderY(body, offsetMm) - yMm) *
    (1 + FOLDS.amplitude * fold * smoothstep(0, body.neckRadiusMm, Math.abs(offsetMm)))
  );
}

function findSource(
  { subject, visible, alpha, garmentInsetMm }: TorsoLayout,
  wispAlpha: Plane,
): Plane {
  const fabric = generatePlane(visible, (index) =>
    garmentInsetMm.data[index] > SOURCE.minInsetMm &&
    subject.clothingMask.data[index] > SOURCE.minProbability &&
    alpha.data[index] < SOURCE.maxAlpha
      ? visible.data[index]
      : 0,
  );
  const wispFree = generatePlane(fabric, (index) =>
    wispAlpha.data[index] < SOURCE.maxAlpha ? fabric.data[index] : 0,
  );
  const isStriped = computeMean(wispFree.data) < MIN_WISP_FREE_FRACTION * computeMean(fabric.data);
  return isStriped ? fabric : wispFree;
}

/** Fabric under `wispAlpha` is excluded from the source, so that no wisp is copied. */
export function reconstructGarment(layout: TorsoLayout, wispAlpha: Plane): Garment {
  const { subject, body, garmentInsetMm } = layout;
  const { bust, bodyMask } = subject;
  const source = findSource(layout, wispAlpha);
  const alpha = generatePlane(bust, (index) =>
    garmentInsetMm.data[index] > -OVERSHOOT_MM ? layout.alpha.data[index] : 0,
  );
  const { image, known } = extendCollar(layout, source);
  const target = generatePlane(bust, (index) =>
    alpha.data[index] > 0 ? 1 - known.data[index] : 0,
  );
  const hasSource =
    measureAreaMm2(bust, source) >= MIN_SOURCE_FRACTION * measureAreaMm2(bust, target);
  const fill = hasSource
    ? fillTextured(image, known, target)
    : createPlainFill(createImage(bust, DEFAULT_FABRIC_COLOR));
  const { x, y } = computeBodyCoordinates(bust);
  const interior = blurPlane(bodyMask, RIM.sigmaMm * bust.head.pixelsPerMm).data;
  const { channels } = fill.image;
  for (let index = 0; index < interior.length; index++) {
    if (alpha.data[index] === 0) continue;
    // The photo shows hair where the collar was extended.
    if (source.data[fill.sourceIndices[index]] !== 1) fill.sourceIndices[index] = NO_SOURCE;
    const shading =
      sampleShading(body, x[index], y[index]) *
      evaluateCurve(HEM_CURVE, garmentInsetMm.data[index]) *
      (1 - RIM.darkening * (1 - interior[index]));
    const paleness = smoothstep(
      PALE_FABRIC.green[0],
      PALE_FABRIC.green[1],
      channels[1].data[index],
    );
    const gain = 1 + (shading - 1) * (1 - PALE_FABRIC.contrastLoss * paleness);
    for (const { data } of channels) data[index] *= gain;
  }
  return {
    grid: bust,
    alpha,
    hasSource,
    ...fill,
  };
}
