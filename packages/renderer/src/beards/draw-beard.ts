/** Draws a beard on skin that is ready for it: root shadow first, then the strands. */
import { Box3, Vector3 } from "three";
import { getLuminance, lerpRgb } from "../image/color";
import { multiplyPlanes } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { createRandom } from "../math/random";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import { drawStrands } from "../strands/draw-strands";
import type { Occluder } from "../strands/rasterize-strands";
import { StrandBuffer } from "../strands/strand-buffer";
import type { BeardAppearance } from "./beard-appearance";
import type { BeardStyle } from "./beard-styles";
import { renderBeardDepth } from "./beard-surface";
import type { BeardTarget } from "./beard-target";
import { getDensityMap } from "./density-map";
import { scatterFollicles, type Follicle } from "./follicles";
import { groomBeard } from "./groom-beard";
import { excludeMouth } from "./mouth-mask";
import { drawRootShadow } from "./root-shadow";

const RANDOM_SEED = 11;
const MAX_PIXELS_PER_MM = 3.6;
/** Fewer and wider strands keep their contrast in a small or soft photo, at equal coverage. */
const STRAND_WIDTH_BY_BLUR_SIGMA_MM: Curve = [
  [0.13, 0.125],
  [0.23, 0.2],
  [0.5, 0.22],
];
const NOMINAL_STRAND_WIDTH_MM = 0.22;
const VOLUME_CENTER_MM = { x: 0, y: -40, z: -30 };
const THROAT_EASING_MM = 8;
const THROAT_MM = { y: -120, z: -30 };
/** The lighter hairs of a beard are also the redder ones. */
const LIT_SATURATION_GAIN = 1.1;
const GLOSS = { wavy: 1.25, coily: 1.6 };
const SHADOW_MARGIN_MM = 16;
/** A strand and its shadow end this many lengths below the root. */
const DROP_PER_LENGTH = 1.2;
const SHADOW_CELL_MM = 1.6;
const CAST_SHADOW_STRENGTH = { pigmented: 0.4, grey: 0.25 };
const CONTACT_SHADOW_PER_MM = 0.008;
const TYPICAL_POINT_COUNT = 10;

function createStrandViewport(
  { head, photo }: Scene,
  follicles: readonly Follicle[],
  style: BeardStyle,
): Viewport {
  const box = new Box3();
  const point = new Vector3();
  for (const { root } of follicles)
    box.expandByPoint(point.copy(root).applyMatrix4(head.headToImage));
  box.expandByScalar(SHADOW_MARGIN_MM * head.pixelsPerMm);
  box.max.y += DROP_PER_LENGTH * style.lengthMm.chin * head.pixelsPerMm;
  return createRegionViewport(head, getEnclosingRegion(box, photo), MAX_PIXELS_PER_MM);
}

function createOccluder({ chart, personMask }: BeardTarget, viewport: Viewport): Occluder {
  const depth = renderBeardDepth(chart.surface, viewport);
  const throatDepth = projectToImage(viewport.head, 0, THROAT_MM.y, THROAT_MM.z).z;
  const easing = 1 / (1 + THROAT_EASING_MM * viewport.head.pixelsPerMm);
  for (let index = 0; index < depth.data.length; index++) {
    if (depth.data[index] !== FAR_DEPTH) continue;
    // A step in depth below the surface would detach the shadow there.
    depth.data[index] =
      index < depth.width
        ? throatDepth
        : lerp(depth.data[index - depth.width], throatDepth, easing);
  }
  return { depth, alpha: resamplePlane(personMask, chart.viewport, viewport) };
}

export function drawBeard(
  scene: Scene,
  target: BeardTarget,
  style: BeardStyle,
  appearance: BeardAppearance,
): void {
  const { chart } = target;
  const densityMap = getDensityMap(style);
  const writeMask = excludeMouth(target.writeMask, chart.viewport);
  const growthMask = multiplyPlanes(target.growthMask, writeMask);
  drawRootShadow(scene, chart, growthMask, style, appearance);

  const random = createRandom(RANDOM_SEED);

  const blurSigmaMm = scene.blurSigmaPx / scene.head.pixelsPerMm;
  const strandWidthMm = evaluateCurve(STRAND_WIDTH_BY_BLUR_SIGMA_MM, blurSigmaMm);
  const strandsPerCm2 = (style.strandsPerCm2 * NOMINAL_STRAND_WIDTH_MM) / strandWidthMm;
  const follicles = scatterFollicles({ ...target, growthMask }, densityMap, strandsPerCm2, random);
  const viewport = createStrandViewport(scene, follicles, style);
  const strands = new StrandBuffer(viewport.head, follicles.length * TYPICAL_POINT_COUNT);
  groomBeard(strands, follicles, style, appearance, strandWidthMm, random);
  const luminance = getLuminance(appearance.pigmentColor);
  drawStrands(scene, viewport, strands, {
    pigmentColor: appearance.pigmentColor,
    litColor: lerpRgb(
      [luminance, luminance, luminance],
      appearance.pigmentColor,
      LIT_SATURATION_GAIN,
    ),
    greyColor: appearance.greyColor,
    gloss: lerp(GLOSS.wavy, GLOSS.coily, appearance.coilWeight),
    occluder: createOccluder(target, viewport),
    writeMask: resamplePlane(writeMask, chart.viewport, viewport),
    volumeCenterMm: VOLUME_CENTER_MM,
    shadowCellMm: SHADOW_CELL_MM,
    castShadowStrength: lerp(
      CAST_SHADOW_STRENGTH.pigmented,
      CAST_SHADOW_STRENGTH.grey,
      appearance.greyFraction,
    ),
    contactShadowStrength: CONTACT_SHADOW_PER_MM * style.lengthMm.chin,
  });
}
