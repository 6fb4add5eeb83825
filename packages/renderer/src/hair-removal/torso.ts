/** The neck and the clothes under long hair, filled apart so that the neckline stays an edge. */
import type { HairAnalysis } from "../hair/analyze-hair";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { fillPatches } from "../inpainting/patch-fill";
import { fillPlane, fillSmooth } from "../inpainting/smooth-fill";
import { lerp, smoothstep } from "../math/scalar";
import type { Anatomy } from "./anatomy";
import type { Fill } from "./fill";

export function reconstructTorso(analysis: HairAnalysis, anatomy: Anatomy, strands: Plane): Fill {
  const { bust, skinMask, clothingMask } = analysis;
  const { pixelsPerMm } = bust.head;
  const body = anatomy.bodyMask.data,
    head = anatomy.headMask.data;
  const hole = generatePlane(bust, (i) => {
    if (!anatomy.hasLongHair[bust.x[i] > 0 ? 1 : 0] || body[i] < 0.3 || head[i] > 0.5) return 0;
    if (Math.abs(bust.faceX[i]) < 32 && bust.y[i] > -150) return 0;
    return anatomy.hairDistanceMm.data[i] === 0 ? 1 : strands.data[i];
  });
  const distance = computeDistanceMm(hole, pixelsPerMm).data;
  const mass = blurPlane(hole, 8 * pixelsPerMm).data;
  const margin = generatePlane(bust, (i) => lerp(2.5, 8, smoothstep(0.05, 0.25, mass[i]))).data;
  const known = generatePlane(bust, (i) =>
    body[i] > 0.9 && head[i] < 0.1 && distance[i] > margin[i] ? 1 : 0,
  ).data;
  const knownSkin = generatePlane(bust, (i) =>
    known[i] && skinMask.data[i] > 0.8 ? 1 : head[i] > 0.99 && bust.y[i] < -60 ? 0.002 : 0,
  );
  const knownClothing = generatePlane(bust, (i) =>
    known[i] && clothingMask.data[i] > 0.8 ? 1 : 0,
  );
  const prior = generatePlane(bust, (i) => {
    const { neckXMm, shoulderYMm } = anatomy.shoulders[bust.x[i] > 0 ? 1 : 0];
    const drop = Math.max(0, shoulderYMm + 15 - bust.y[i]) / 70;
    return (bust.x[i] / (neckXMm + 16)) ** 2 + drop * drop < 1 ? 1 : 0;
  }).data;
  const label = blurPlane(
    fillPlane(
      generatePlane(bust, (i) => (known[i] ? skinMask.data[i] : prior[i])),
      generatePlane(bust, (i) => (known[i] ? 1 : 0.004 * body[i])),
    ),
    1.5 * pixelsPerMm,
  ).data;
  const hasClothing = knownClothing.data.includes(1);
  const isSkin = generatePlane(bust, (i) =>
    hasClothing ? smoothstep(0.46, 0.54, label[i]) : 1,
  ).data;
  const alpha = generatePlane(
    bust,
    (i) =>
      smoothstep(margin[i] * 1.5, margin[i] * 0.7, distance[i]) *
      smoothstep(0.02, 0.2, body[i]) *
      smoothstep(0.7, 0.4, head[i]),
  );
  const skin = fillSmooth(bust.image, knownSkin);
  const clothing = fillPatches(
    bust.image,
    knownClothing,
    generatePlane(bust, (i) =>
      alpha.data[i] > 0 && isSkin[i] < 1 && !knownClothing.data[i] ? 1 : 0,
    ),
  );
  const soft = blurPlane(anatomy.bodyMask, 8 * pixelsPerMm).data;
  const image = mapChannels(skin, (c, k) =>
    generatePlane(bust, (i) =>
      lerp(
        clothing.channels[k].data[i],
        c.data[i] * (1 - 0.4 * (1 - soft[i]) * smoothstep(0.05, 0.4, mass[i])),
        isSkin[i],
      ),
    ),
  );
  return { grid: bust, image, alpha };
}
