/** Replaces an existing beard with shaved skin, inside a smoothed outline of the jaw. */
import { Vector3 } from "three";
import { findMaskBounds } from "../image/crop";
import { blurPlane } from "../image/blur";
import { compositeImage } from "../image/compositor";
import type { Image } from "../image/image";
import {
  createPlane,
  generatePlane,
  multiplyPlanes,
  samplePlane,
  type Plane,
} from "../image/plane";
import { resamplePlane } from "../image/resample";
import { fillSmooth } from "../inpainting/smooth-fill";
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

const MAX_PIXELS_PER_MM = 2.5;
const MIN_VISIBLE_ALPHA = 0.04;
/** Share of the old beard that stays under a new one, by the new one's length on the chin. */
const RETENTION_BY_LENGTH_MM: Curve = [
  [1.5, 0.2],
  [4.5, 0.4],
  [8, 0.5],
  [12, 0.8],
];
const RETENTION_DENSITY_RANGE = [0.65, 1] as const;
/** A style of this length on the chin can be drawn over a beard that hides the neck. */
const MIN_COVERING_LENGTH_MM = 25;

const OUTLINE_SIGMA_MM = 3;
/** Ranges of the blurred skin mask, which is 0.5 on the old outline. */
type LevelRange = readonly [zeroLevel: number, oneLevel: number];
const NEW_OUTLINE_LEVELS: LevelRange = [0.55, 0.68];
/** A thick beard is replaced together with the hair that sticks out; stubble keeps its outline. */
const THICK_BEARD_LEVELS: LevelRange = [0.04, 0.11];
const STUBBLE_LEVELS: LevelRange = [0.66, 0.95];
const MIN_THICK_BEARD_OPACITY = 0.3;
const NEW_OUTLINE_REACH_BY_V_MM: Curve = [
  [-85, 28],
  [-62, 13],
  [-40, 19],
  [-26, 17],
  [-10, -6],
];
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

/** Continues the background and clothes up to the new outline, in `skin` itself. */
function extendSurroundings(skin: Image, viewport: Viewport, face: LowerFace, levels: Plane): void {
  const known = generatePlane(levels, (index) =>
    Number(levels.data[index] < THICK_BEARD_LEVELS[1]),
  );
  const surroundings = fillSmooth(face.image, known).channels;
  const fineLevels = resamplePlane(levels, face.chart.viewport, viewport).data;
  const toChart = getPhotoToGrid(face.chart.viewport).multiply(getPhotoToGrid(viewport).invert());
  const position = new Vector3();
  for (let index = 0; index < fineLevels.length; index++) {
    const level = fineLevels[index];
    if (level < THICK_BEARD_LEVELS[0] / 4 || level >= NEW_OUTLINE_LEVELS[1]) continue;
    const { x, y } = position
      .set((index % skin.width) + 0.5, Math.floor(index / skin.width) + 0.5, 0)
      .applyMatrix4(toChart);
    const skinWeight = smoothstep(NEW_OUTLINE_LEVELS[0], NEW_OUTLINE_LEVELS[1], level);
    for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
      const { data } = skin.channels[channelIndex];
      data[index] = lerp(samplePlane(surroundings[channelIndex], x, y), data[index], skinWeight);
    }
  }
}

/** Only the jaw gets a new outline. The neck, ears and scalp hair keep their own. */
function computeThickBeardExtent(
  { chart, outlineDistanceMm, hairVicinity }: LowerFace,
  levels: Plane,
): Plane {
  const inner = thresholdLevels(levels, STUBBLE_LEVELS).data;
  const outer = thresholdLevels(levels, THICK_BEARD_LEVELS).data;
  return generatePlane(levels, (index) => {
    const excessMm =
      outlineDistanceMm.data[index] - evaluateCurve(NEW_OUTLINE_REACH_BY_V_MM, chart.v.data[index]);
    const jawWeight = smoothstep(OUTLINE_SIGMA_MM, -OUTLINE_SIGMA_MM, excessMm);
    return lerp(inner[index], outer[index], jawWeight * (1 - hairVicinity.data[index]));
  });
}

function computeShavedShare(face: LowerFace, beard: ExistingBeard, style: BeardStyle): Plane {
  const retained = thresholdLevels(
    renderDensity(getDensityMap(style), face.chart),
    RETENTION_DENSITY_RANGE,
  ).data;
  const retention = evaluateCurve(RETENTION_BY_LENGTH_MM, style.lengthMm.chin);
  const innerMouth = renderMouthMask(face.chart.viewport, MAX_LIP_OVERHANG * beard.opacity).data;
  return generatePlane(beard.mask, (index) => {
    const lipWeight = smoothstep(
      LIP_REDNESS_RANGE[0],
      LIP_REDNESS_RANGE[1],
      face.redness.data[index],
    );
    const mouth = lerp(innerMouth[index], face.mouthMask.data[index], lipWeight);
    return beard.mask.data[index] * (1 - mouth) * (1 - retention * retained[index]);
  });
}

/**
 * Removes `beard` from `scene.photo`, except where `style` covers it. Throws `RenderError` if the
 * beard hides the jaw and neck that `style` would show.
 */
export function shaveBeard(
  scene: Scene,
  face: LowerFace,
  beard: ExistingBeard,
  style: BeardStyle,
): void {
  if (beard.hidesNeck) {
    if (style.lengthMm.chin >= MIN_COVERING_LENGTH_MM) return;
    throw new RenderError(
      "beard_not_removable",
      `The existing beard hides the neck, and lengthMm.chin=${style.lengthMm.chin} does not cover it`,
    );
  }
  const person = generatePlane(face.skinMask, (index) =>
    face.outlineDistanceMm.data[index] < -OUTLINE_SIGMA_MM ? 1 : face.skinMask.data[index],
  );
  const levels = blurPlane(person, OUTLINE_SIGMA_MM * face.chart.viewport.head.pixelsPerMm);
  const isThick = beard.opacity >= MIN_THICK_BEARD_OPACITY;
  const extent = isThick
    ? computeThickBeardExtent(face, levels)
    : thresholdLevels(levels, STUBBLE_LEVELS);
  const alpha = multiplyPlanes(computeShavedShare(face, beard, style), extent);
  const viewport = createEnclosingViewport(scene, alpha, face.chart.viewport);
  const skin = synthesizeShavedSkin(scene, face, beard, viewport);
  if (isThick) extendSurroundings(skin, viewport, face, levels);
  compositeImage(scene.photo, viewport, skin, resamplePlane(alpha, face.chart.viewport, viewport));
}
