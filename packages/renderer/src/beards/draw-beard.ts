/** Draws a beard on skin that is ready for it: follicle shadow first, then the strands. */
import { getLuminance, scaleRgb, type Rgb } from "../image/color";
import { compositeShadow } from "../image/compositor";
import { multiplyPlanes } from "../image/plane";
import { resizePlane } from "../image/resample";
import { createRandom } from "../math/random";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, type Viewport } from "../scene/viewport";
import { drawStrands } from "../strands/draw-strands";
import type { Occluder } from "../strands/rasterize-strands";
import { StrandBuffer } from "../strands/strand-buffer";
import type { BeardAppearance } from "./beard-appearance";
import type { BeardStyle } from "./beard-styles";
import { renderBeardDepth } from "./beard-surface";
import type { BeardTarget } from "./beard-target";
import { createDensityMap, renderDensity } from "./density-map";
import { scatterFollicles } from "./follicles";
import { groomBeard } from "./groom-beard";
import { excludeMouth } from "./mouth-mask";

const RANDOM_SEED = 11;
const MAX_PIXELS_PER_MM = 4.5;
/** Fewer and wider strands keep their contrast in a small photo, at equal coverage. */
const STRAND_WIDTH_MM_BY_PIXELS_PER_MM: Curve = [
  [1.2, 0.27],
  [2.2, 0.2],
  [3.5, 0.125],
];
const NOMINAL_STRAND_WIDTH_MM = 0.22;
const VOLUME_CENTER_MM = { x: 0, y: -40, z: -30 };
const THROAT_MM = { y: -120, z: -30 };
/** Dark hair below the surface of the skin gives it a blue-grey cast. */
const FOLLICLE_ABSORPTION: Rgb = [0.1, 0.085, 0.07];
const GLOSS = 0.8;
const SHADOW_CELL_MM = 1.6;
const CAST_SHADOW_STRENGTH = { pigmented: 0.4, grey: 0.25 };
const CONTACT_SHADOW_PER_MM = 0.008;

function createOccluder({ chart, personMask }: BeardTarget, viewport: Viewport): Occluder {
  const depth = renderBeardDepth(chart.surface, viewport);
  const throatDepth = projectToImage(viewport.head, 0, THROAT_MM.y, THROAT_MM.z).z;
  for (let index = 0; index < depth.data.length; index++) {
    if (depth.data[index] === FAR_DEPTH) depth.data[index] = throatDepth;
  }
  return { depth, alpha: resizePlane(personMask, viewport) };
}

function getFollicleAbsorption(
  { pigmentColor, greyFraction }: BeardAppearance,
  skinColor: Rgb,
): Rgb {
  const darkness = smoothstep(1, 0.3, getLuminance(pigmentColor) / getLuminance(skinColor));
  return scaleRgb(FOLLICLE_ABSORPTION, lerp(0.4, 1, darkness * (1 - greyFraction)));
}

export function drawBeard(
  scene: Scene,
  target: BeardTarget,
  style: BeardStyle,
  appearance: BeardAppearance,
): void {
  const { chart } = target;
  const densityMap = createDensityMap(style);
  const growthMask = excludeMouth(
    multiplyPlanes(target.growthMask, target.writeMask),
    chart.viewport,
  );
  const follicleShadow = multiplyPlanes(renderDensity(densityMap, chart), growthMask);
  compositeShadow(
    scene.photo,
    chart.viewport,
    follicleShadow,
    getFollicleAbsorption(appearance, scene.skinColor),
  );

  const random = createRandom(RANDOM_SEED);
  const viewport = createRegionViewport(scene.head, chart.viewport.region, MAX_PIXELS_PER_MM);
  const strands = new StrandBuffer(viewport.head);
  const strandWidthMm = evaluateCurve(STRAND_WIDTH_MM_BY_PIXELS_PER_MM, viewport.head.pixelsPerMm);
  const strandsPerCm2 = (style.strandsPerCm2 * NOMINAL_STRAND_WIDTH_MM) / strandWidthMm;
  const follicles = scatterFollicles({ ...target, growthMask }, densityMap, strandsPerCm2, random);
  groomBeard(strands, follicles, style, appearance, strandWidthMm, random);
  drawStrands(scene, viewport, strands, {
    pigmentColor: appearance.pigmentColor,
    greyColor: appearance.greyColor,
    gloss: GLOSS,
    occluder: createOccluder(target, viewport),
    writeMask: excludeMouth(resizePlane(target.writeMask, viewport), viewport),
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
