/** Bayesian segmentation: per-photo appearance models, weighted by priors from the head's geometry. */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import { selectConnected } from "../image/flood-fill";
import { createPlane, type Plane } from "../image/plane";
import { evaluateCurve, smoothstep, type Curve } from "../math/scalar";
import { learnAppearance, type AppearanceModels } from "./appearance-models";
import { getSideIndex, type Bust } from "./bust";
import { createLowerFaceMask } from "./face-regions";
import { getHeightAboveShoulder, measureShoulderY } from "./shoulder-line";

/** Probabilities on the bust's grid. What they leave of 1 is the background. */
export interface Segmentation {
  readonly hairMask: Plane;
  /** Includes the features of the face and a beard. */
  readonly skinMask: Plane;
  readonly clothingMask: Plane;
  readonly hasBeard: boolean;
  /** `[left, right]`: whether loose hair hangs beside the ear lobe. */
  readonly hasLooseHair: readonly boolean[];
  /** `[left, right]`: whether that hair also fills the gap between the jaw and the shoulder. */
  readonly mayCoverChest: readonly boolean[];
}

interface Ellipse {
  readonly x: number;
  readonly y: number;
  readonly radiusX: number;
  readonly radiusY: number;
}

const EAR_MM: Ellipse = { x: 83, y: 6, radiusX: 17, radiusY: 36 };
const FOREHEAD_MM: Ellipse = { x: 0, y: 45, radiusX: 73, radiusY: 70 };
const NECK_MM: Ellipse = { x: 0, y: -100, radiusX: 54, radiusY: 130 };
/** The part of the neck that loose hair leaves bare. */
const THROAT_MM: Ellipse = { ...NECK_MM, radiusX: 42 };
/** Loose hair may cover the cheeks, but never the features inside this ellipse. */
const FEATURES_MM: Ellipse = { x: 0, y: -10, radiusX: 48, radiusY: 110 };
/** Over head-space y: how far a beard extends beyond the jaw. */
const BEARD_DEPTH_CURVE_MM: Curve = [
  [-75, 16],
  [-45, 5],
  [-10, 3],
  [0, 0],
];
/** Where the body becomes likely, above the shoulder. Loose hair is likelier than a collar. */
const COLLAR_HEIGHT_MM = [60, 10] as const;
const TORSO_HEIGHT_MM = [18, -22] as const;

/** Likelihood of a colour that is absent from a model's samples. */
const MIN_LIKELIHOOD = { skin: 4e-6, hair: 8e-6, clothing: 1e-5, background: 4e-6 };
const SKIN_PRIORS = { anywhere: 0.01, ear: 1.5, earUnderHair: 0.4, neck: 1, throat: 6 };
/** Without loose hair, a dark edge of the cheek or the neck is usually shade. */
const SHADED_SKIN_PRIOR = 2;
const SHADE_DISTANCE_MM = 18;

const HAIR_SUPPRESSION = { ear: 0.6, neck: 0.9, chest: 0.9 };
const CLOTHING_PRIOR = 2;
const COLLAR_PRIOR_UNDER_HAIR = 0.01;
const BACKGROUND_PRIOR = 3;
/** Values of the person mask at which each class's prior is zero and at which it is full. */
const HAIR_RAMP = { zero: 0, full: 0.5 };
const CLOTHING_RAMP = { zero: 0.2, full: 0.7 };
const BACKGROUND_RAMP = { zero: 1, full: 0.4 };
const MIN_PERSON_PROBABILITY = 0.01;
const FACE_MARGIN_MM = 3;
/** The soft edge of an ellipse, in squared fractions of its radii. */
const ELLIPSE_EDGE = { outer: 1.45, inner: 0.7 };

const SMOOTHING_SIGMA_MM = 5;
const SMOOTHING_SIGMA_COLOR = 0.2;
const CERTAIN_PROBABILITY = 0.95;
/** The selection of connected hair is blurred, so that it includes the hair's soft edge. */
const ATTACHMENT_SIGMA_PX = 1.5;
const FULL_ATTACHMENT = 0.15;

/** Returns 1 inside `ellipse` and 0 outside, with a soft edge. */
function sampleEllipse(ellipse: Ellipse, x: number, y: number): number {
  const offsetX = (x - ellipse.x) / ellipse.radiusX;
  const offsetY = (y - ellipse.y) / ellipse.radiusY;
  return smoothstep(ELLIPSE_EDGE.outer, ELLIPSE_EDGE.inner, offsetX * offsetX + offsetY * offsetY);
}

function computePosteriors(bust: Bust, models: AppearanceModels, shoulderYs: readonly number[]) {
  const { bins, softPerson, faceDistanceMm } = models;

  const lowerFace = createLowerFaceMask(bust).data;
  const hairMask = createPlane(bust);
  const skinMask = createPlane(bust);
  const clothingMask = createPlane(bust);
  for (let index = 0; index < bins.length; index++) {
    const person = softPerson[index];
    if (person < MIN_PERSON_PROBABILITY && lowerFace[index] === 0) continue;
    const isLoose = models.hasLooseHair[getSideIndex(bust, index)];

    if (
      lowerFace[index] > 0 &&
      (!isLoose ||
        models.hasBeard ||
        sampleEllipse(FEATURES_MM, bust.faceX[index], bust.faceY[index]) > 0.5)
    ) {
      skinMask.data[index] = 1;
      continue;
    }
    const x = Math.abs(bust.x[index]);
    const y = bust.y[index];
    const ear = sampleEllipse(EAR_MM, x, y);
    const neck = sampleEllipse(isLoose ? THROAT_MM : NECK_MM, x, y);
    const face =
      sampleEllipse(FOREHEAD_MM, x, bust.faceY[index]) +
      smoothstep(FACE_MARGIN_MM, 0, faceDistanceMm[index]);
    const height = getHeightAboveShoulder(bust, shoulderYs, index);
    const collar =
      smoothstep(COLLAR_HEIGHT_MM[0], COLLAR_HEIGHT_MM[1], height) *
      smoothstep(0, EAR_MM.y - EAR_MM.radiusY, y);
    const torso = smoothstep(TORSO_HEIGHT_MM[0], TORSO_HEIGHT_MM[1], height) * collar;
    const body = isLoose ? torso + COLLAR_PRIOR_UNDER_HAIR * collar : collar;
    const skinPrior =
      SKIN_PRIORS.anywhere +
      ear * (isLoose ? SKIN_PRIORS.earUnderHair : SKIN_PRIORS.ear) +
      SKIN_PRIORS.throat * neck +
      SKIN_PRIORS.neck * sampleEllipse(NECK_MM, x, y) +
      face +
      torso;
    const chestSuppression = models.mayCoverChest[getSideIndex(bust, index)]
      ? 0
      : HAIR_SUPPRESSION.chest;
    const hairPrior =
      smoothstep(HAIR_RAMP.zero, HAIR_RAMP.full, person) *
      (1 - chestSuppression * torso) *
      (1 - HAIR_SUPPRESSION.neck * neck) *
      (1 - HAIR_SUPPRESSION.ear * ear);

    const bin = bins[index];
    const shade = isLoose
      ? 0
      : SHADED_SKIN_PRIOR *
        smoothstep(SHADE_DISTANCE_MM, 0, faceDistanceMm[index]) *
        smoothstep(EAR_MM.y, EAR_MM.y - EAR_MM.radiusY, y);

    const skin =
      (models.skin[bin] + MIN_LIKELIHOOD.skin) * skinPrior + models.shadedSkin[bin] * shade;
    const hair = (models.hair[bin] + MIN_LIKELIHOOD.hair * (1 - torso)) * hairPrior;
    const clothing =
      (models.clothing[bin] + MIN_LIKELIHOOD.clothing * torso) *
      CLOTHING_PRIOR *
      body *
      smoothstep(CLOTHING_RAMP.zero, CLOTHING_RAMP.full, person);
    const background =
      (models.background[bin] + MIN_LIKELIHOOD.background) *
      BACKGROUND_PRIOR *
      smoothstep(BACKGROUND_RAMP.zero, BACKGROUND_RAMP.full, person);
    const total = skin + hair + clothing + background;
    const beard =
      models.hasBeard && faceDistanceMm[index] < evaluateCurve(BEARD_DEPTH_CURVE_MM, y) ? hair : 0;
    hairMask.data[index] = (hair - beard) / total;
    skinMask.data[index] = (skin + beard) / total;
    clothingMask.data[index] = clothing / total;
  }
  return { hairMask, skinMask, clothingMask };
}

export function segmentHair(bust: Bust, skinColor: Rgb): Segmentation {
  const models = learnAppearance(bust, skinColor);
  const shoulderYs = [-1, 1].map((side) => measureShoulderY(bust, models, side));

  const posteriors = computePosteriors(bust, models, shoulderYs);
  const isAboveShoulder = (index: number) =>
    getHeightAboveShoulder(bust, shoulderYs, index) > TORSO_HEIGHT_MM[0];
  const smoothMask = createEdgeAwareBlur(
    bust.image,
    SMOOTHING_SIGMA_MM * bust.head.pixelsPerMm,
    SMOOTHING_SIGMA_COLOR,
  );
  const hairMask = smoothMask(posteriors.hairMask);
  const skinMask = smoothMask(posteriors.skinMask);
  const clothingMask = smoothMask(posteriors.clothingMask);
  // A region that stays below the shoulder is clothing, and a doubtful one at ear level is
  // the shade of an ear or an eye.
  const attached = blurPlane(
    selectConnected(
      hairMask,
      (index) =>
        isAboveShoulder(index) &&
        (Math.abs(bust.y[index] - EAR_MM.y) > EAR_MM.radiusY ||
          hairMask.data[index] > CERTAIN_PROBABILITY),
    ),
    ATTACHMENT_SIGMA_PX,
  ).data;
  for (let index = 0; index < attached.length; index++) {
    const detached = hairMask.data[index] * smoothstep(FULL_ATTACHMENT, 0, attached[index]);
    hairMask.data[index] -= detached;
    if (detached > 0) (isAboveShoulder(index) ? skinMask : clothingMask).data[index] += detached;
  }
  return {
    hairMask,
    clothingMask,
    skinMask,
    hasBeard: models.hasBeard,
    hasLooseHair: models.hasLooseHair,
    mayCoverChest: models.mayCoverChest,
  };
}
