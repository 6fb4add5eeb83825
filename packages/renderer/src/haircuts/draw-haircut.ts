/** Grows a haircut on a bald head and draws it. */
import type { HaircutLookId } from "@facewise/contract";
import { getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { drawStrands } from "../strands/draw-strands";
import { applyAmbientOcclusion } from "./ambient-occlusion";
import { AVERAGE_TRAITS, type BaldPerson } from "./bald-person";
import { transferColor } from "./color/color-transfer";
import { growStrands } from "./grow-strands";
import { createHairMaterial } from "./color/hair-material";
import { fitExcessToPhoto } from "./guides/crown-fit";
import { createOverheadLight } from "./overhead-light";
import { paintClippedScalp } from "./clipped-scalp";
import { paintPartingLine } from "./scalp/parting-line";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";
import { applyHairTexture } from "./styles/hair-textures";
import { moveParting } from "./styles/parting";
import { paintUnderlay } from "./underlay";

/** Multiplier of the gloss, by the intensity of the overhead light. */
const GLOSS_CURVE: Curve = [
  [0.4, 1.5],
  [2, 2],
];
/** Of the roots, relative to the person's colour. */
const CLIPPED_BRIGHTNESS = 0.82;
const VOLUME_CENTER_MM = { x: 0, y: 30, z: -50 };
const VOLUME_SLANT = 0.5;
const SHADOW_CELL_MM = 4;
/** By the intensity of the overhead light: light from the front casts its shadow behind the hair. */
const CAST_SHADOW_CURVE: Curve = [
  [0.4, 0.34],
  [2, 0.52],
];
/** Light that has passed through hair is warm. */
const SHADOW_ABSORPTION: Rgb = [0.92, 1.01, 1.07];
/** By the skin's luminance: a camera compresses the tones of a high-key photo. */
const SHADOW_GAIN_CURVE: Curve = [
  [0.68, 1],
  [0.88, 0.6],
];
/** The cards' textures already have fine noise. */
const GRAIN_SHARE = 0.6;
/** Relative brightness of the underlay, by the hair's luminance. */
const UNDERLAY_BRIGHTNESS_CURVE: Curve = [
  [0.4, 0.55],
  [0.7, 0.9],
];

/** Draws the haircut into `scene.photo`, which shows `person` without hair. */
export function drawHaircut(scene: Scene, lookId: HaircutLookId, person: BaldPerson): void {
  const traits = { ...AVERAGE_TRAITS, ...person };
  const { hairColor, overheadIntensity } = traits;
  const style = moveParting(
    applyHairTexture(HAIRCUT_STYLES[lookId], traits.curliness),
    traits.partingXMm,
  );
  const hairline = { ...traits.hairline, softness: style.hairlineSoftness ?? 1 };
  const skullExcessMm = fitExcessToPhoto(scene.head, style, traits.skullExcessMm);
  const hair = growStrands(scene, style, { ...traits, hairline, skullExcessMm });

  const pigment = scaleRgb(hairColor.pigment, style.isClipped ? CLIPPED_BRIGHTNESS : 1);
  const meanColor = lerpRgb(pigment, hairColor.grey, hairColor.greyFraction);
  const luminance = getLuminance(meanColor);
  const underlayColor = scaleRgb(meanColor, evaluateCurve(UNDERLAY_BRIGHTNESS_CURVE, luminance));
  applyAmbientOcclusion(hair, luminance);
  paintUnderlay(scene, hair, style, hairline, underlayColor);
  if (style.parting) paintPartingLine(scene, hairline, style.parting.xMm);
  const overheadLight = createOverheadLight(scene.lighting, overheadIntensity);
  if (style.isClipped) {
    paintClippedScalp(scene, hairline, [scene.lighting.lights[0], overheadLight], luminance);
  }
  const colorReference = style.isClipped ? undefined : traits.colorReference;
  const gloss = style.gloss * evaluateCurve(GLOSS_CURVE, overheadIntensity);
  const shadowGain = evaluateCurve(SHADOW_GAIN_CURVE, getLuminance(scene.skinColor));
  drawStrands(scene, hair.viewport, hair.strands, {
    occluder: hair.occluder,
    ...createHairMaterial({ ...hairColor, pigment }, scene.lighting, gloss),
    extraLights: [overheadLight],
    adjustColor:
      colorReference &&
      ((layer) => transferColor(layer, hair.viewport, scene.head, colorReference)),
    volumeCenterMm: VOLUME_CENTER_MM,
    volumeSlant: VOLUME_SLANT,
    shadowCellMm: SHADOW_CELL_MM,
    castShadowStrength: evaluateCurve(CAST_SHADOW_CURVE, overheadIntensity),
    shadowAbsorption: scaleRgb(SHADOW_ABSORPTION, shadowGain),
    touchesTorso: style.coverage.coversShoulders,
    grainShare: GRAIN_SHARE,
    speckleGain: 0,
    contactShadowStrength: style.contactShadowStrength,
  });
}
