/** Bayesian separation of skin and facial hair from clothes, scalp hair and background. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { buildColorModel, computeFeatureBins, measureTexture } from "../hair/color-model";
import { createFaceMask } from "../hair/face-regions";
import { blurPlane } from "../image/blur";
import { getLuminance, type Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import { computeLuminancePlane, type Image } from "../image/image";
import { readImage } from "../image/photo";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { renderBeardChart, type BeardChart } from "./beard-surface";
import { renderMouthMask } from "./mouth-mask";

/** The photo around the jaw. Every plane lies on the viewport of `chart`. */
export interface LowerFace {
  readonly chart: BeardChart;
  readonly image: Image;
  readonly texture: Plane;
  /** Saturation toward red: about 1 on skin, lit or not, and 0 on grey hair or a white collar. */
  readonly redness: Plane;
  readonly personMask: Plane;
  readonly mouthMask: Plane;
  /** Distance in the image from the outline of the face; negative inside it. */
  readonly outlineDistanceMm: Plane;
  /** 1 on the face and neck, with any beard that they have. */
  readonly skinMask: Plane;
}

/** Landmarks on the outline are accurate to about this distance. */
const OUTLINE_ERROR_MM = 6;
/** Facial hair can reach this far beyond the outline, so no sample of other things is nearer. */
const BEARD_REACH_MM = 16;
/** Glasses and eyes lie above this chart height. */
const MAX_SAMPLE_V_MM = -22;
/** Log odds of skin by distance from the outline. */
const SKIN_LOG_ODDS: Curve = [
  [-12, 6],
  [-4, 0],
  [3, -0.5],
  [18, -3],
];
/** The underside of the jaw shows below the outline. */
const UNDERSIDE_BY_V_MM: Curve = [
  [-85, 7],
  [-55, 0],
];
const COARSE_SKIN_LOG_ODDS = 3;
const BACKGROUND_LOG_ODDS = -4;
const THROAT = { maxUMm: 55, maxDistanceMm: 28 };
const MAX_SHADOW_BRIGHTNESS = 0.35;
const SKIN_REDNESS = { min: 0.4, max: 2.4 };
/** Bounds the noise of redness in shadows and in photos without colour. */
const SHADOW_OFFSET = 0.05;
const MIN_SKIN_REDNESS = 0.03;
const MIN_LIKELIHOOD = 4e-6;
const SMOOTHING_SIGMA_MM = 3;
const SMOOTHING_SIGMA_COLOR = 0.25;

function computeOutlineDistance({ viewport }: BeardChart): Plane {
  const face = createFaceMask(viewport);
  const outside = computeDistanceMm(face, viewport.head.pixelsPerMm).data;
  const inside = computeDistanceMm(
    generatePlane(face, (index) => 1 - face.data[index]),
    viewport.head.pixelsPerMm,
  ).data;
  return generatePlane(face, (index) => outside[index] - inside[index]);
}

function computeRedness(image: Image, skinColor: Rgb): Plane {
  const red = image.channels[0].data;
  const luminance = computeLuminancePlane(image).data;
  const skinLuminance = getLuminance(skinColor);
  const skinRedness = Math.max(
    MIN_SKIN_REDNESS,
    (skinColor[0] - skinLuminance) / (skinLuminance + SHADOW_OFFSET),
  );
  return generatePlane(
    image,
    (index) => (red[index] - luminance[index]) / ((luminance[index] + SHADOW_OFFSET) * skinRedness),
  );
}

/** The hair analysis misses deep shadows under the chin and can take a white collar for skin. */
function refineCoarseSkin(
  face: Omit<LowerFace, "skinMask">,
  hair: HairAnalysis,
  skinColor: Rgb,
): Plane {
  const { viewport, u } = face.chart;
  const red = face.image.channels[0].data;
  const maxShadowRed = MAX_SHADOW_BRIGHTNESS * skinColor[0];
  const skin = resamplePlane(hair.skinMask, hair.bust, viewport).data;
  return generatePlane(viewport, (index) => {
    const distanceMm = face.outlineDistanceMm.data[index];
    const isThroat =
      !hair.isCovered &&
      Math.abs(u.data[index]) < THROAT.maxUMm &&
      distanceMm < THROAT.maxDistanceMm;
    if (isThroat && distanceMm < BEARD_REACH_MM && red[index] < maxShadowRed) return 1;
    const redness = face.redness.data[index];
    if (redness < SKIN_REDNESS.min || redness > SKIN_REDNESS.max) return 0;
    return isThroat || (hair.isBald && distanceMm < THROAT.maxDistanceMm)
      ? face.personMask.data[index]
      : skin[index];
  });
}

function segmentSkin(scene: Scene, face: Omit<LowerFace, "skinMask">, hair: HairAnalysis): Plane {
  const { viewport, v } = face.chart;
  const distance = face.outlineDistanceMm.data;
  const person = face.personMask.data;
  const coarseSkin = refineCoarseSkin(face, hair, scene.skinColor).data;
  const bins = computeFeatureBins(face.image, face.texture, scene.skinColor);
  const skinModel = buildColorModel(bins, (index) =>
    distance[index] < 0
      ? distance[index] < -OUTLINE_ERROR_MM / 2 &&
        v.data[index] < MAX_SAMPLE_V_MM &&
        face.mouthMask.data[index] < 0.1 &&
        person[index] > 0.9
      : distance[index] > OUTLINE_ERROR_MM && coarseSkin[index] > 0.9,
  );
  const otherModel = buildColorModel(
    bins,
    (index) =>
      distance[index] > 0 &&
      coarseSkin[index] < 0.2 &&
      (distance[index] > BEARD_REACH_MM || person[index] < 0.2),
  );
  const posterior = generatePlane(viewport, (index) => {
    const logOdds =
      evaluateCurve(
        SKIN_LOG_ODDS,
        distance[index] - evaluateCurve(UNDERSIDE_BY_V_MM, v.data[index]),
      ) +
      COARSE_SKIN_LOG_ODDS * coarseSkin[index] +
      BACKGROUND_LOG_ODDS * smoothstep(0.7, 0.1, person[index]);
    const skin = (skinModel[bins[index]] + MIN_LIKELIHOOD) * Math.exp(logOdds);
    return skin / (skin + otherModel[bins[index]] + 2 * MIN_LIKELIHOOD);
  });
  const { data } = createEdgeAwareBlur(
    face.image,
    SMOOTHING_SIGMA_MM * viewport.head.pixelsPerMm,
    SMOOTHING_SIGMA_COLOR,
  )(posterior);
  return generatePlane(viewport, (index) => smoothstep(0.3, 0.7, data[index]));
}

/** Call it before the photo is edited. */
export async function readLowerFace(scene: Scene, hair: HairAnalysis): Promise<LowerFace> {
  const chart = renderBeardChart(scene);
  const image = readImage(scene.photo, chart.viewport);
  const face = {
    chart,
    image,
    redness: computeRedness(image, scene.skinColor),
    texture: measureTexture(scene, chart.viewport),
    personMask: await scene.readPersonMask(chart.viewport),
    mouthMask: renderMouthMask(chart.viewport, 0),
    outlineDistanceMm: computeOutlineDistance(chart),
  };
  return { ...face, skinMask: segmentSkin(scene, face, hair) };
}

/** Normalized convolution: blurs `plane` without taking values from the mouth or the surroundings. */
export function blurWithinSkin(
  { chart, skinMask, mouthMask }: LowerFace,
  plane: Plane,
  sigmaMm: number,
): Plane {
  const sigmaPx = sigmaMm * chart.viewport.head.pixelsPerMm;
  const weights = generatePlane(
    plane,
    (index) => skinMask.data[index] * (1 - mouthMask.data[index]) + 1e-3,
  );
  const sums = blurPlane(multiplyPlanes(plane, weights), sigmaPx).data;
  const weightSums = blurPlane(weights, sigmaPx).data;
  return generatePlane(plane, (index) => sums[index] / weightSums[index]);
}
