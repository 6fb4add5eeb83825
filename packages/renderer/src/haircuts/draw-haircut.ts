/** Grows a haircut on a bald head and draws it. */
import type { HaircutLookId } from "@facewise/contract";
import { createRgb, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { evaluateCurve, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { drawStrands, type StrandOptions } from "../strands/draw-strands";
import { applyAmbientOcclusion } from "./ambient-occlusion";
import { AVERAGE_TRAITS, type BaldPerson, type HairTraits } from "./bald-person";
import { transferColor } from "./color/color-transfer";
import { growStrands, type GrownHair } from "./grow-strands";
import type { HaircutStyle } from "./haircut-style";
import { createHairMaterial, hasGreyHair } from "./color/hair-material";
import { fitExcessToPhoto } from "./guides/crown-fit";
import { createOverheadLight } from "./overhead-light";
import { paintClippedScalp } from "./clipped-scalp";
import { lowerCrown } from "./scalp/crown-warp";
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
const CLIPPED_BRIGHTNESS = 0.78;
/** Stubble has no texture to give it glints. */
const CLIPPED_SPECKLE_GAIN = 2.5;
const VOLUME_CENTER_MM = { x: 0, y: 30, z: -50 };
const VOLUME_SLANT = 0.5;
const SHADOW_CELL_MM = 4;
/** By the intensity of the overhead light: light from the front casts its shadow behind the hair. */
const CAST_SHADOW_CURVE: Curve = [
  [0.4, 0.34],
  [2, 0.52],
];
/** Light that has passed through hair is warm. */
const SHADOW_ABSORPTION: Rgb = [0.89, 1.04, 1.13];
/** By the skin's luminance: a camera compresses the tones of a high-key photo. */
const SHADOW_GAIN_CURVE: Curve = [
  [0.68, 1],
  [0.88, 0.6],
];
/** The cards' textures already have fine noise. */
const GRAIN_SHARE = 0.6;
/** Relative brightness of the underlay, by the hair's luminance. */
const UNDERLAY_BRIGHTNESS_CURVE: Curve = [
  [0.45, 0.55],
  [0.75, 0.85],
];
/** Under pigmented stubble, a darker underlay would mix with pale skin to grey. */
const TINT_BRIGHTNESS = 0.9;
/** Exponent on the hue: the light on the inner hair has passed through the outer hair. */
const UNDERLAY_SATURATION = 1.45;

/** A style, and the person whom it has been adapted to. */
interface Haircut {
  readonly style: HaircutStyle;
  readonly traits: BaldPerson & HairTraits;
}

function adaptHaircut({ head }: Scene, lookId: HaircutLookId, person: BaldPerson): Haircut {
  const own = { ...AVERAGE_TRAITS, ...person };
  const style = moveParting(
    applyHairTexture(HAIRCUT_STYLES[lookId], own.curliness),
    own.partingXMm,
  );
  const pigment = scaleRgb(own.hairColor.pigment, style.isClipped ? CLIPPED_BRIGHTNESS : 1);
  const traits = {
    ...own,
    hairline: { ...own.hairline, softness: style.hairlineSoftness ?? 1 },
    hairColor: { ...own.hairColor, pigment },
    colorReference: style.isClipped ? undefined : own.colorReference,
    skullExcessMm: fitExcessToPhoto(head, style, own.skullExcessMm),
  };
  return { style, traits };
}

function paintScalp(scene: Scene, { style, traits }: Haircut, hair: GrownHair): void {
  const { hairline, hairColor, overheadIntensity } = traits;
  const meanColor = lerpRgb(hairColor.pigment, hairColor.grey, hairColor.greyFraction);
  const luminance = getLuminance(meanColor);
  const isTinted = style.isClipped && !hasGreyHair(hairColor);
  const brightness = isTinted
    ? TINT_BRIGHTNESS
    : evaluateCurve(UNDERLAY_BRIGHTNESS_CURVE, luminance);
  const hue = createRgb((index) => (meanColor[index] / (luminance || 1)) ** UNDERLAY_SATURATION);
  paintUnderlay(scene, hair, style, hairline, scaleRgb(hue, brightness * luminance));
  if (style.parting) paintPartingLine(scene, hairline, style.parting.xMm);
  if (style.isClipped) {
    const overheadLight = createOverheadLight(scene.lighting, overheadIntensity);
    paintClippedScalp(scene, hairline, [scene.lighting.lights[0], overheadLight], meanColor);
  }
}

function createStrandOptions(
  scene: Scene,
  { style, traits }: Haircut,
  hair: GrownHair,
): StrandOptions {
  const { hairColor, colorReference, overheadIntensity } = traits;
  const gloss = style.gloss * evaluateCurve(GLOSS_CURVE, overheadIntensity);
  const shadowGain = evaluateCurve(SHADOW_GAIN_CURVE, getLuminance(scene.skinColor));
  return {
    occluder: hair.occluder,
    ...createHairMaterial(hairColor, scene.lighting, gloss),
    extraLights: [createOverheadLight(scene.lighting, overheadIntensity)],
    adjustColor:
      colorReference &&
      ((layer) => transferColor(layer, hair.viewport, scene.head, colorReference)),
    volumeCenterMm: VOLUME_CENTER_MM,
    volumeSlant: VOLUME_SLANT,
    shadowCellMm: SHADOW_CELL_MM,
    castShadowStrength: evaluateCurve(CAST_SHADOW_CURVE, overheadIntensity),
    contactShadowStrength: style.contactShadowStrength,
    shadowAbsorption: scaleRgb(SHADOW_ABSORPTION, shadowGain),
    touchesTorso: style.coverage.coversShoulders,
    grainShare: GRAIN_SHARE,
    speckleGain: style.isClipped ? CLIPPED_SPECKLE_GAIN : 0,
  };
}

/** Draws the haircut into `scene.photo`, which shows `person` without hair. */
export function drawHaircut(scene: Scene, lookId: HaircutLookId, person: BaldPerson): void {
  const haircut = adaptHaircut(scene, lookId, person);
  const hair = growStrands(scene, haircut.style, haircut.traits);
  applyAmbientOcclusion(hair);
  paintScalp(scene, haircut, hair);
  drawStrands(scene, hair.viewport, hair.strands, createStrandOptions(scene, haircut, hair));
  if (haircut.style.isClipped) lowerCrown(scene, person.skullExcessMm ?? 0);
}
