import type { HairAnalysis } from "../hair/analyze-hair";
import { blurPlane } from "../image/blur";
import { COLOR_EPSILON, getLuminance } from "../image/color";
import { computeLuminancePlane } from "../image/image";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { clamp, smoothstep } from "../math/scalar";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import type { BeardChart } from "./beard-surface";
import { fitJawWidth } from "./fit-jaw-width";
import { createSkinBlur, type LowerFace } from "./lower-face";

/** Where and how a beard can be drawn. Every plane lies on the viewport of `chart`. */
export interface BeardTarget {
  readonly chart: BeardChart;
  /** Up to 1 on skin; 0 on clothes, hair and background. */
  readonly growthMask: Plane;
  /** 0 on whatever lies in front of the beard. */
  readonly writeMask: Plane;
  /** 1 on the person, who receives the beard's shadow. */
  readonly personMask: Plane;
  /** Incident light relative to the cheeks. */
  readonly illumination: Plane;
}

const ILLUMINATION_SIGMA_MM = 6;
const MIN_ILLUMINATION = 0.25;
const MAX_ILLUMINATION = 1.4;
/** Mask values from no effect to full effect. Low ones dilate a coarse mask; high ones erode it. */
const HAIR_MASK_RANGE = [0.15, 0.5] as const;
const COVERING_MASK_RANGE = [0, 0.1] as const;
const PERSON_MASK_RANGE = [0.9, 1] as const;
/** The chin is in front of any scalp hair. */
const HAIR_COVER_X_RANGE_MM = [28, 40] as const;
const CHIN_Z_MM = 30;
/** The beard overlaps the edge of scalp hair, or a bright line of skin would remain between them. */
const SKIN_MARGIN_SIGMA_MM = 1.7;
const SKIN_MARGIN_RANGE = [0.06, 0.22] as const;

/** The person's own hair replaces this share of the strands. */
const RETAINED_HAIR_THINNING = 0.7;

/** The brightness of the skin carries the photo's own shading and cast shadows over to the beard. */
function estimateIllumination(scene: Scene, face: LowerFace): Plane {
  const luminance = createSkinBlur(face, ILLUMINATION_SIGMA_MM)(computeLuminancePlane(face.image));
  const skinLuminance = getLuminance(scene.skinColor) + COLOR_EPSILON;
  return generatePlane(luminance, (index) =>
    clamp((luminance.data[index] / skinLuminance) ** 2, MIN_ILLUMINATION, MAX_ILLUMINATION),
  );
}

function createWriteMask(face: LowerFace, hair: HairAnalysis): Plane {
  const { chart, skinMask } = face;
  const hairMask = face.scalpHairMask.data;
  const coveringMask = resamplePlane(hair.coveringMask, hair.bust, chart.viewport).data;
  const xMm = computeCoronalCoordinates(chart.viewport.head, chart.viewport, CHIN_Z_MM).x.data;
  const nearSkin = blurPlane(skinMask, SKIN_MARGIN_SIGMA_MM * chart.viewport.head.pixelsPerMm).data;
  return generatePlane(skinMask, (index) => {
    const overlap = face.outlineDistanceMm.data[index] < 0 ? face.hairVicinity.data[index] : 0;
    const sideWeight = smoothstep(
      HAIR_COVER_X_RANGE_MM[0],
      HAIR_COVER_X_RANGE_MM[1],
      Math.abs(xMm[index]),
    );
    const hairCover =
      sideWeight *
      Math.max(overlap, smoothstep(HAIR_MASK_RANGE[0], HAIR_MASK_RANGE[1], hairMask[index]));
    const clothCover = Math.max(
      face.chinCover.data[index],
      smoothstep(COVERING_MASK_RANGE[0], COVERING_MASK_RANGE[1], coveringMask[index]),
    );
    const margin = smoothstep(SKIN_MARGIN_RANGE[0], SKIN_MARGIN_RANGE[1], nearSkin[index]);
    return 1 - Math.max(hairCover * (1 - margin), clothCover * (1 - skinMask.data[index]));
  });
}

/** `retainedHair` is the opacity of the person's own beard, where it stays. */
export function createBeardTarget(
  scene: Scene,
  face: LowerFace,
  hair: HairAnalysis,
  retainedHair = createPlane(face.skinMask),
): BeardTarget {
  const { chart, skinMask } = face;
  return {
    chart: { ...chart, surface: fitJawWidth(chart, skinMask) },
    growthMask: generatePlane(
      skinMask,
      (index) => skinMask.data[index] * (1 - RETAINED_HAIR_THINNING * retainedHair.data[index]),
    ),
    writeMask: createWriteMask(face, hair),
    personMask: generatePlane(skinMask, (index) =>
      Math.max(
        skinMask.data[index],
        smoothstep(PERSON_MASK_RANGE[0], PERSON_MASK_RANGE[1], face.personMask.data[index]),
      ),
    ),
    illumination: estimateIllumination(scene, face),
  };
}
