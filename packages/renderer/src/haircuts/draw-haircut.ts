/** Grows a haircut on a bald head and draws it. */
import type { HaircutLookId } from "@facewise/contract";
import { createRgb, getLuminance, lerpRgb, scaleRgb, type Rgb } from "../image/color";
import { clamp, evaluateCurve, lerp, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { drawStrands } from "../strands/draw-strands";
import { applyAmbientOcclusion } from "./ambient-occlusion";
import { AVERAGE_TRAITS, type BaldPerson } from "./bald-person";
import { growStrands } from "./grow-strands";
import type { HaircutStyle } from "./haircut-style";
import { createOverheadLight } from "./overhead-light";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";
import { paintUnderlay } from "./underlay";

const MIN_COILY_CURLINESS = 0.8;
/** Multiplier of the gloss, by the intensity of the overhead light. */
const GLOSS_CURVE: Curve = [
  [0.4, 1.5],
  [2, 2],
];
const VOLUME_CENTER_MM = { x: 0, y: 30, z: -50 };
const SHADOW_CELL_MM = 2.2;
const CAST_SHADOW_STRENGTH = 0.55;
/** Multiplier of the pigment's chroma, by its chroma per luminance. */
const SATURATION_CURVE: Curve = [
  [0.3, 1.2],
  [0.7, 0.9],
];
/** Relative brightness of the underlay, by the hair's luminance. */
const UNDERLAY_BRIGHTNESS_CURVE: Curve = [
  [0.4, 0.65],
  [0.7, 0.9],
];

/** Compensates for the rendered sheen, which dulls a muted colour and intensifies a vivid one. */
function correctSaturation(pigment: Rgb): Rgb {
  const luminance = getLuminance(pigment);
  const chroma = Math.max(...pigment) - Math.min(...pigment);
  const saturation = evaluateCurve(SATURATION_CURVE, chroma / (luminance + Number.EPSILON));
  return createRgb((channelIndex) => clamp(lerp(luminance, pigment[channelIndex], saturation)));
}

function selectStyle(lookId: HaircutLookId, curliness: number): HaircutStyle {
  const style = HAIRCUT_STYLES[lookId];
  return curliness < MIN_COILY_CURLINESS ? style : { ...style, ...style.coilyVariant };
}

/** Draws the haircut into `scene.photo`, which shows `person` without hair. */
export function drawHaircut(scene: Scene, lookId: HaircutLookId, person: BaldPerson): void {
  const traits = { ...AVERAGE_TRAITS, ...person };
  const { hairColor, overheadIntensity } = traits;
  const style = selectStyle(lookId, traits.curliness);
  const hairline = { ...traits.hairline, softness: style.hairlineSoftness ?? 1 };
  const hair = growStrands(scene, style, { ...traits, hairline });

  const pigment = scaleRgb(hairColor.pigment, style.pigmentBrightness ?? 1);
  const meanColor = lerpRgb(pigment, hairColor.grey, hairColor.greyFraction);
  const luminance = getLuminance(meanColor);
  const underlayColor = scaleRgb(meanColor, evaluateCurve(UNDERLAY_BRIGHTNESS_CURVE, luminance));
  applyAmbientOcclusion(hair, luminance);
  paintUnderlay(scene, hair, style, hairline, underlayColor);
  drawStrands(scene, hair.viewport, hair.strands, {
    occluder: hair.occluder,
    pigmentColor: correctSaturation(pigment),
    greyColor: hairColor.grey,
    litColor: hairColor.highlight,
    extraLights: [createOverheadLight(scene.lighting, overheadIntensity)],
    gloss: style.gloss * evaluateCurve(GLOSS_CURVE, overheadIntensity),
    volumeCenterMm: VOLUME_CENTER_MM,
    shadowCellMm: SHADOW_CELL_MM,
    castShadowStrength: CAST_SHADOW_STRENGTH,
    contactShadowStrength: style.contactShadowStrength,
  });
}
