/** Skin for the scalp, the forehead and the cheeks: a membrane over the shading of a round head. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { fillSmooth } from "../inpainting/smooth-fill";
import { lerp, smoothstep } from "../math/scalar";
import type { Anatomy } from "./anatomy";
import type { Fill } from "./fill";

export function reconstructScalp(
  analysis: HairAnalysis,
  anatomy: Anatomy,
  strands: Plane,
  eyeMask: Plane,
  skinColor: Rgb,
): Fill {
  const { bust, skinMask, isBald } = analysis;
  const { pixelsPerMm } = bust.head;
  const head = anatomy.headMask.data;
  const hairDistance = anatomy.hairDistanceMm.data;
  const inset = computeDistanceMm(
    generatePlane(bust, (i) => 1 - head[i]),
    pixelsPerMm,
  ).data;
  const shading = generatePlane(bust, (i) => 1 - 0.3 * (1 - Math.min(1, inset[i] / 45)) ** 2);
  const eyeDistance = computeDistanceMm(eyeMask, pixelsPerMm).data;
  const green = bust.image.channels[1].data;
  const hole = generatePlane(bust, (i) => {
    if (head[i] < 0.01) return 0;
    if (bust.y[i] > 40 && bust.personMask.data[i] < 0.9) return 1;
    if (isBald) return 0;
    if (hairDistance[i] === 0) return 1;
    if (eyeDistance[i] < 2) return 0;
    const isForehead = bust.faceY[i] > 42;
    if (
      strands.data[i] &&
      (isForehead || (inset[i] < 14 && anatomy.hasLongHair[bust.x[i] > 0 ? 1 : 0]))
    )
      return 1;
    return isForehead && hairDistance[i] < 14 && green[i] < 0.8 * skinColor[1] * shading.data[i]
      ? 1
      : 0;
  });
  const holeDistance = computeDistanceMm(hole, pixelsPerMm).data;
  const known = generatePlane(bust, (i) =>
    inset[i] > 2 &&
    holeDistance[i] > lerp(2, 5, smoothstep(20, 60, bust.y[i])) &&
    eyeDistance[i] > 3 &&
    (isBald || skinMask.data[i] > 0.6) &&
    green[i] > 0.5 * skinColor[1] * shading.data[i]
      ? 1
      : 0,
  );
  const albedo = fillSmooth(
    mapChannels(bust.image, (c) => generatePlane(bust, (i) => c.data[i] / shading.data[i])),
    known,
  );
  const alpha = generatePlane(bust, (i) => {
    const margin = lerp(4, 9, smoothstep(20, 60, bust.y[i]));
    return (
      smoothstep(margin, margin * 0.3, holeDistance[i]) *
      smoothstep(0, 4, eyeDistance[i]) *
      smoothstep(
        0.1,
        0.3,
        head[i] - 0.3 * Math.max(anatomy.bodyMask.data[i], anatomy.earMask.data[i]),
      )
    );
  });
  return {
    grid: bust,
    image: mapChannels(albedo, (c) => multiplyPlanes(blurPlane(c, 1.5 * pixelsPerMm), shading)),
    alpha,
  };
}
