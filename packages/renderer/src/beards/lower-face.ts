/** Bayesian separation of skin and facial hair from clothes, scalp hair and background. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { buildColorModel, computeFeatureBins, measureTexture } from "../hair/color-model";
import { createFaceMask } from "../hair/face-regions";
import { computeDistanceMm } from "../image/distance";
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import type { Image } from "../image/image";
import { readImage } from "../image/photo";
import { generatePlane, type Plane } from "../image/plane";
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
  [-12, 9],
  [-4, 2.5],
  [2, 0],
  [20, -0.5],
];
const BACKGROUND_LOG_ODDS = -4;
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

function segmentSkin(scene: Scene, face: Omit<LowerFace, "skinMask">, hair: HairAnalysis): Plane {
  const { viewport, v } = face.chart;
  const distance = face.outlineDistanceMm.data;
  const person = face.personMask.data;
  const coarseSkin = resamplePlane(hair.skinMask, hair.bust, viewport).data;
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
    (index) => coarseSkin[index] < 0.2 && (distance[index] > BEARD_REACH_MM || person[index] < 0.2),
  );
  const posterior = generatePlane(viewport, (index) => {
    const logOdds =
      evaluateCurve(SKIN_LOG_ODDS, distance[index]) +
      BACKGROUND_LOG_ODDS * smoothstep(0.7, 0.1, person[index]);
    const skin = (skinModel[bins[index]] + MIN_LIKELIHOOD) * Math.exp(logOdds);
    return skin / (skin + otherModel[bins[index]] + 2 * MIN_LIKELIHOOD);
  });
  return createEdgeAwareBlur(
    face.image,
    SMOOTHING_SIGMA_MM * viewport.head.pixelsPerMm,
    SMOOTHING_SIGMA_COLOR,
  )(posterior);
}

/** Call it before the photo is edited. */
export async function readLowerFace(scene: Scene, hair: HairAnalysis): Promise<LowerFace> {
  const chart = renderBeardChart(scene);
  const face = {
    chart,
    image: readImage(scene.photo, chart.viewport),
    texture: measureTexture(scene, chart.viewport),
    personMask: await scene.readPersonMask(chart.viewport),
    mouthMask: renderMouthMask(chart.viewport, 0),
    outlineDistanceMm: computeOutlineDistance(chart),
  };
  return { ...face, skinMask: segmentSkin(scene, face, hair) };
}
