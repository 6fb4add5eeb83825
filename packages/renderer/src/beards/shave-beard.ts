/** Replaces an existing beard with shaved skin, except where the new style covers it. */
import { compositeImage } from "../image/compositor";
import { findMaskBounds } from "../image/crop";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { RenderError } from "../render-error";
import type { Scene } from "../scene/scene";
import {
  createRegionViewport,
  getEnclosingRegion,
  getPhotoToGrid,
  type Viewport,
} from "../scene/viewport";
import type { BeardStyle } from "./beard-styles";
import { getDensityMap, renderDensity } from "./density-map";
import type { ExistingBeard } from "./existing-beard";
import type { LowerFace } from "./lower-face";
import { renderMouthMask } from "./mouth-mask";
import { synthesizeShavedSkin } from "./shaved-skin";
import { trimSilhouette, type TrimmedSilhouette } from "./trim-silhouette";

const MAX_PIXELS_PER_MM = 2.5;
const MIN_VISIBLE_ALPHA = 0.04;
/** Share of the old beard that stays under a new one, by the new one's length on the chin. */
const RETENTION_BY_LENGTH_MM: Curve = [
  [1.5, 0.12],
  [4.5, 0.45],
  [8, 0.8],
  [12, 0.95],
];
const RETENTION_DENSITY_RANGE = [0.5, 0.9] as const;
const STUBBLE_OPACITY = 0.45;
/** A style of this length on the chin can be drawn over a beard that hides the neck. */
const MIN_COVERING_LENGTH_MM = 25;

/** Stubble has no silhouette of its own. */
const MIN_SILHOUETTE_OPACITY = 0.06;
type LevelRange = readonly [zeroLevel: number, oneLevel: number];
/** Shaved skin ends sharply at a trimmed outline, and fades toward one that the photo keeps. */
const NEW_OUTLINE_DISTANCE_RANGE_MM: LevelRange = [0.6, -0.6];
const KEPT_OUTLINE_INSET_RANGE_MM: LevelRange = [0.5, 3.5];
/** A moustache can hide this share of the upper lip, which is then less red than skin. */
const MAX_LIP_OVERHANG = 0.8;
const LIP_REDNESS_RANGE = [0.8, 1.2] as const;

function thresholdLevels(levels: Plane, [zeroLevel, oneLevel]: LevelRange): Plane {
  const result = createPlane(levels);
  for (let index = 0; index < result.data.length; index++)
    result.data[index] = smoothstep(zeroLevel, oneLevel, levels.data[index]);
  return result;
}

function createEnclosingViewport({ head, photo }: Scene, alpha: Plane, source: Viewport): Viewport {
  const bounds = findMaskBounds(thresholdLevels(alpha, [0, MIN_VISIBLE_ALPHA]));
  const region = getEnclosingRegion(bounds.applyMatrix4(getPhotoToGrid(source).invert()), photo);
  return createRegionViewport(head, region, MAX_PIXELS_PER_MM);
}

/** Returns the share of the old beard that stays under `style`. */
function computeRetention({ chart }: LowerFace, style: BeardStyle): Plane {
  const { data } = thresholdLevels(
    renderDensity(getDensityMap(style), chart),
    RETENTION_DENSITY_RANGE,
  );
  const maxRetention = evaluateCurve(RETENTION_BY_LENGTH_MM, style.lengthMm.chin);
  return generatePlane(chart.viewport, (index) => maxRetention * data[index]);
}

function computeShavedShare(face: LowerFace, beard: ExistingBeard, retention: Plane): Plane {
  const innerMouth = renderMouthMask(face.chart.viewport, MAX_LIP_OVERHANG * beard.opacity).data;
  return generatePlane(beard.mask, (index) => {
    const lipWeight = smoothstep(
      LIP_REDNESS_RANGE[0],
      LIP_REDNESS_RANGE[1],
      face.redness.data[index],
    );
    const mouth = lerp(innerMouth[index], face.mouthMask.data[index], lipWeight);
    return beard.mask.data[index] * (1 - mouth) * (1 - retention.data[index]);
  });
}

function fadeTowardOutline({ skinInsetMm }: LowerFace): Plane {
  return thresholdLevels(skinInsetMm, KEPT_OUTLINE_INSET_RANGE_MM);
}

/** Returns `shavedShare` on `viewport`, at whose resolution the new outline is antialiased. */
function clipToSilhouette(
  shavedShare: Plane,
  face: LowerFace,
  { distanceMm, weight }: TrimmedSilhouette,
  viewport: Viewport,
): Plane {
  const fade = fadeTowardOutline(face).data;
  const alpha = generatePlane(
    weight,
    (index) => shavedShare.data[index] * lerp(fade[index], 1, weight.data[index]),
  );
  const fineDistanceMm = resamplePlane(distanceMm, face.chart.viewport, viewport);
  return multiplyPlanes(
    resamplePlane(alpha, face.chart.viewport, viewport),
    thresholdLevels(fineDistanceMm, NEW_OUTLINE_DISTANCE_RANGE_MM),
  );
}

/**
 * Removes `beard` from `scene.photo`, except where `style` covers it, and returns the opacity of
 * what remains. Throws `RenderError` if the beard hides the jaw and neck that `style` would show.
 */
export function shaveBeard(
  scene: Scene,
  face: LowerFace,
  beard: ExistingBeard,
  style: BeardStyle,
): Plane {
  if (beard.hidesNeck) {
    if (style.lengthMm.chin >= MIN_COVERING_LENGTH_MM) return beard.mask;
    throw new RenderError(
      "beard_not_removable",
      `hidesNeck=true and lengthMm.chin=${style.lengthMm.chin}; expected at least ${MIN_COVERING_LENGTH_MM}`,
    );
  }
  const chartViewport = face.chart.viewport;
  const retention = computeRetention(face, style);
  const shavedShare = computeShavedShare(face, beard, retention);
  const viewport = createEnclosingViewport(scene, shavedShare, chartViewport);
  const skin = synthesizeShavedSkin(scene, face, beard, viewport);
  const alpha =
    beard.opacity < MIN_SILHOUETTE_OPACITY
      ? resamplePlane(multiplyPlanes(shavedShare, fadeTowardOutline(face)), chartViewport, viewport)
      : clipToSilhouette(shavedShare, face, trimSilhouette(scene.photo, face, beard), viewport);
  compositeImage(scene.photo, viewport, skin, alpha);
  const opacity = lerp(STUBBLE_OPACITY, 1, beard.opacity);
  return generatePlane(
    retention,
    (index) => opacity * beard.mask.data[index] * retention.data[index],
  );
}
