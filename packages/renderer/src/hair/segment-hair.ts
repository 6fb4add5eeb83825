/** Bayesian segmentation with per-photo colour models, seeded and weighted by head geometry. */
import type { Rgb } from "../image/color";
import { blurPlane } from "../image/blur";
import { createEdgeAwareBlur } from "../image/edge-aware-blur";
import { selectConnected } from "../image/flood-fill";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { clamp, lerp, smoothstep } from "../math/scalar";
import type { Bust } from "./bust";
import { buildColorModel, computeFeatureBins } from "./color-model";
import { createFaceMask, createLowerFaceMask } from "./face-regions";

export interface Segmentation {
  readonly hairMask: Plane;
  readonly skinMask: Plane;
  readonly clothingMask: Plane;
}
const hyp = (a: number, b: number) => Math.sqrt(a * a + b * b);

export function segmentHair(bust: Bust, skinColor: Rgb): Segmentation {
  const { x, y, faceX, faceY } = bust;
  const { pixelsPerMm } = bust.head;
  const bins = computeFeatureBins(bust.image, bust.texture, skinColor);
  const person = blurPlane(bust.personMask, 4 * pixelsPerMm).data;
  const face = blurPlane(createFaceMask(bust), 3 * pixelsPerMm).data;
  const lowerFace = createLowerFaceMask(bust).data;
  const isCheek = (i: number) =>
    face[i] > 0.98 && faceY[i] < 14 && faceY[i] > -25 && (Math.abs(faceX[i]) > 20 || faceY[i] > 0);
  const cheek = buildColorModel(bins, isCheek);
  const background = buildColorModel(bins, (i) => person[i] < 0.03 && Math.abs(x[i]) < 170);
  const isCrown = (i: number) =>
    person[i] > 0.88 && y[i] > 50 && hyp(x[i] / 73, (lerp(y[i], faceY[i], 0.6) - 45) / 72) > 1;
  const crown = buildColorModel(bins, isCrown);
  const hair = buildColorModel(bins, (i) => isCrown(i) && crown[bins[i]] > 2 * cheek[bins[i]]);
  const skin = buildColorModel(
    bins,
    (i) =>
      isCheek(i) ||
      ((face[i] > 0.9 || (Math.abs(x[i]) < 40 && y[i] < -80 && y[i] > -130)) &&
        cheek[bins[i]] > 0.5 * hair[bins[i]]),
  );
  const clothing = buildColorModel(
    bins,
    (i) =>
      person[i] > 0.9 &&
      skin[bins[i]] < 1e-4 &&
      (y[i] < -180 || (y[i] < -110 && (Math.abs(x[i]) > 130 || hair[bins[i]] < 2e-5))),
  );
  const h = createPlane(bust),
    s = createPlane(bust),
    c = createPlane(bust);
  for (let i = 0; i < bins.length; i++) {
    if (lowerFace[i]) {
      s.data[i] = 1;
      continue;
    }
    if (person[i] < 0.01) continue;
    const X = Math.abs(x[i]),
      Y = y[i],
      bin = bins[i];
    const ear = smoothstep(1.3, 0.8, hyp((X - 83) / 17, (Y - 6) / 36));
    const neck = smoothstep(63, 48, X) * smoothstep(0, -30, Y);
    const forehead = smoothstep(1.15, 0.85, hyp(X / 73, (faceY[i] - 45) / 70));
    const S =
      (skin[bin] + 4e-6) *
      (0.01 + 1.5 * ear + 8 * neck + forehead + face[i] + smoothstep(-70, -110, Y));
    const H =
      (hair[bin] + 8e-6 * smoothstep(-40, 40, Y)) *
      smoothstep(0, 0.5, person[i]) *
      (1 - 0.9 * neck) *
      (1 - 0.6 * ear);
    const B = (background[bin] + 4e-6) * 3 * smoothstep(1, 0.4, person[i]);
    const C =
      (clothing[bin] + 2e-5) * 2 * smoothstep(-50, -110, Y) * smoothstep(0.2, 0.7, person[i]);
    const total = S + H + B + C;
    h.data[i] = H / total;
    s.data[i] = S / total;
    c.data[i] = C / total;
  }
  const blur = createEdgeAwareBlur(bust.image, 5 * pixelsPerMm, 0.2);
  const soft = blur(h);
  const support = blurPlane(
    selectConnected(soft, (i) => y[i] > -70),
    1.5,
  ).data;
  return {
    hairMask: generatePlane(bust, (i) => soft.data[i] * clamp(support[i] * 6)),
    skinMask: blur(s),
    clothingMask: blur(c),
  };
}
