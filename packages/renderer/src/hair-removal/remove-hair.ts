import type { HairAnalysis } from "../hair/analyze-hair";
import { blurPlane } from "../image/blur";
import { compositeImage } from "../image/compositor";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { smoothstep } from "../math/scalar";
import { fillSmooth } from "../inpainting/smooth-fill";
import { FAR_DEPTH } from "../raster/triangles";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";

/** What the new haircut hides, and therefore need not be reconstructed. */
export interface HaircutCoverage {
  /** Hair hangs over both ears, down to the chin or further. */
  readonly coversEars: boolean;
  /** A fringe reaches the eyebrows. */
  readonly coversForehead: boolean;
  /** Hair fills the space beside the neck and lies on the shoulders. */
  readonly coversShoulders: boolean;
}

/** Soft masks of the person without hair, on the grid of `viewport`. */
export interface Occluder {
  readonly viewport: Viewport;
  /** The skull and the face. */
  readonly head: Plane;
  /** All zero if the haircut covers the ears. */
  readonly ears: Plane;
  /** The neck and the shoulders. */
  readonly body: Plane;
}

export function removeHair(
  scene: Scene,
  { bust, hairMask, skinMask }: HairAnalysis,
  coverage: HaircutCoverage,
): Occluder {
  const face = renderFaceDepth(bust).data,
    skull = renderSkullDepth(bust).data;
  const head = blurPlane(
    generatePlane(bust, (i) =>
      Number(face[i] > FAR_DEPTH || (skull[i] > FAR_DEPTH && bust.y[i] > 10)),
    ),
    0.6,
  );
  const body = generatePlane(bust, (i) =>
    bust.y[i] < -30 ? smoothstep(0.4, 0.6, bust.personMask.data[i] - hairMask.data[i]) : 0,
  );
  const ears = coverage.coversEars
    ? createPlane(bust)
    : generatePlane(bust, (i) =>
        Math.abs(bust.y[i] - 5) < 38
          ? smoothstep(0.3, 0.6, skinMask.data[i]) * (1 - head.data[i])
          : 0,
      );
  const near = blurPlane(bust.personMask, 4).data,
    nearHair = blurPlane(hairMask, 3).data;
  compositeImage(
    scene.photo,
    bust,
    fillSmooth(
      bust.image,
      generatePlane(bust, (i) => Number(near[i] < 0.02)),
    ),
    generatePlane(
      bust,
      (i) =>
        smoothstep(0, 0.02, near[i]) * (1 - Math.max(head.data[i], body.data[i], ears.data[i])),
    ),
    scene.grainSigma,
  );
  compositeImage(
    scene.photo,
    bust,
    fillSmooth(
      bust.image,
      generatePlane(bust, (i) => Number(skinMask.data[i] > 0.8 && nearHair[i] < 0.05)),
    ),
    generatePlane(bust, (i) => smoothstep(0.02, 0.2, nearHair[i]) * head.data[i]),
    scene.grainSigma,
  );
  return { viewport: bust, head, ears, body };
}
