/** Skin for the neck and the chest: a membrane of albedo under modelled shading. */
import { getSideIndex } from "../hair/bust";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { fillSmooth } from "../inpainting/smooth-fill";
import { smoothstep } from "../math/scalar";
import type { Subject } from "./subject";

const OCCLUSION_SIGMA_MM = 8;
const RIM_DARKENING = 0.36;
const JAW_DARKENING = 0.44;
const JAW_SHADOW_DROP_MM = 13;
/** Light that bounces between jaw and neck makes their shadows red. */
const SHADOW_ABSORPTION: Rgb = [0.88, 1.04, 1.1];

/** A hollow runs from behind the jaw down toward the breastbone, beside the neck's long muscle. */
const HOLLOW = { darkening: 0.1, halfWidthMm: 24, topMm: 50, bottomMm: -55, inwardSlope: 0.25 };

/** The rim of the body and the shadow of the jaw. */
function computeOcclusion({ bust, bodyMask, headMask }: Subject): Plane {
  const { pixelsPerMm } = bust.head;
  const dropPx = Math.round(JAW_SHADOW_DROP_MM * pixelsPerMm);
  const occlusion = generatePlane(bust, (index, column, row) => {
    const jaw = headMask.data[Math.max(0, row - dropPx) * bust.width + column];
    return Math.max(RIM_DARKENING * (1 - bodyMask.data[index]), JAW_DARKENING * jaw);
  });
  return blurPlane(occlusion, OCCLUSION_SIGMA_MM * pixelsPerMm);
}

function sampleHollow({ bust, shoulders }: Subject, index: number): number {
  const { neckXMm, shoulderYMm } = shoulders[getSideIndex(bust, index)];
  const heightMm = bust.y[index] - shoulderYMm;
  const centerXMm = neckXMm - HOLLOW.inwardSlope * (HOLLOW.topMm - heightMm);
  const across = smoothstep(HOLLOW.halfWidthMm, 0, Math.abs(Math.abs(bust.x[index]) - centerXMm));
  return HOLLOW.darkening * across * smoothstep(HOLLOW.bottomMm, 0, heightMm);
}

/** Interpolates the skin where `known` is 0. Known pixels on the chin count as unshaded. */
export function fillNeck(subject: Subject, known: Plane): Image {
  const { bust, headMask } = subject;
  const occlusion = computeOcclusion(subject).data;
  const shadow = generatePlane(
    bust,
    (index) => occlusion[index] + sampleHollow(subject, index) * (1 - occlusion[index]),
  ).data;
  const albedo = mapChannels(bust.image, ({ data }, channelIndex) =>
    generatePlane(
      bust,
      (index) =>
        data[index] /
        (1 - SHADOW_ABSORPTION[channelIndex] * shadow[index] * (1 - headMask.data[index])),
    ),
  );
  return mapChannels(fillSmooth(albedo, known), ({ data }, channelIndex) =>
    generatePlane(
      bust,
      (index) => data[index] * (1 - SHADOW_ABSORPTION[channelIndex] * shadow[index]),
    ),
  );
}
