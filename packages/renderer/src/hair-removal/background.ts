/**
 * The background behind the hair. A plain wall is interpolated over a wide margin, which also
 * removes flyaways and the hair's shadow. Clutter gets a narrow margin and patch synthesis.
 */
import type { HairAnalysis } from "../hair/analyze-hair";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { fillPatches } from "../inpainting/patch-fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { Anatomy } from "./anatomy";
import type { Fill } from "./fill";

export interface Background extends Fill {
  readonly grainSigma: number;
  /** The visible area in which clutter had to be invented. */
  readonly synthesizedAreaMm2: number;
}

export function reconstructBackground(
  analysis: HairAnalysis,
  anatomy: Anatomy,
  silhouette: Plane,
  removesEars: boolean,
): Background {
  const { bust, hairMask } = analysis;
  const { pixelsPerMm } = bust.head;
  const person = generatePlane(bust, (i) =>
    Math.max(bust.personMask.data[i] + 0.1, hairMask.data[i] + 0.2, silhouette.data[i]),
  );
  const distance = computeDistanceMm(person, pixelsPerMm).data;
  const green = bust.image.channels[1];
  const mean = blurPlane(green, 2 * pixelsPerMm).data;
  const detail = generatePlane(bust, (i) =>
    Math.abs(green.data[i] - mean[i]) > 0.005 + 0.01 * mean[i] ? 1 : 0,
  );
  const ring = generatePlane(bust, (i) => (distance[i] > 12 && distance[i] < 60 ? 1 : 0));
  const ringWeight = blurPlane(ring, 25 * pixelsPerMm).data;
  const ringDetail = blurPlane(
    generatePlane(bust, (i) => ring.data[i] * detail.data[i]),
    25 * pixelsPerMm,
  ).data;
  const plain = generatePlane(bust, (i) =>
    smoothstep(0.12, 0.06, ringDetail[i] / (ringWeight[i] + 0.005)),
  ).data;
  const detailDistance = computeDistanceMm(detail, pixelsPerMm).data;
  const known = generatePlane(bust, (i) =>
    distance[i] > 4 && !(plain[i] > 0.5 && distance[i] < 35 && detailDistance[i] < 4) ? 1 : 0,
  );
  const alpha = generatePlane(bust, (i) => {
    const side = bust.x[i] > 0 ? 1 : 0;
    const ear = anatomy.ears[side];
    const minY = removesEars ? ear.bottomYMm - 10 : ear.bottomYMm;
    const reach = Math.max(
      smoothstep(minY - 4, minY + 4, bust.y[i]),
      anatomy.hasLongHair[side]
        ? smoothstep(lerp(10, 50, plain[i]), lerp(6, 35, plain[i]), anatomy.hairDistanceMm.data[i])
        : 0,
    );
    return reach * smoothstep(lerp(6, 40, plain[i]), lerp(3.5, 28, plain[i]), distance[i]);
  });
  let count = 0;
  const target = generatePlane(bust, (i) => {
    const t =
      known.data[i] === 0 && plain[i] < 0.9 && alpha.data[i] > 0 && silhouette.data[i] < 0.99
        ? 1
        : 0;
    if (t && distance[i] === 0) count += 1 - plain[i];
    return t;
  });
  const filled = count > 0 ? fillPatches(bust.image, known, target) : fillSmooth(bust.image, known);
  const image = mapChannels(filled, (c) => {
    const b = blurPlane(c, 3 * pixelsPerMm).data;
    return generatePlane(bust, (i) => lerp(c.data[i], b[i], plain[i]));
  });
  const noise: number[] = [];
  for (let i = 0; i < mean.length; i += 17)
    if (ring.data[i]) noise.push(bust.texture.data[i] * 0.07 * (mean[i] + 0.2));
  return {
    grid: bust,
    image,
    alpha,
    grainSigma: computeQuantile(noise, 0.3),
    synthesizedAreaMm2: count / pixelsPerMm ** 2,
  };
}
