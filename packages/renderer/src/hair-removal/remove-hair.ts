import type { HairAnalysis } from "../hair/analyze-hair";
import { createPlane, generatePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { createSkinTexture } from "../inpainting/skin-texture";
import { RenderError } from "../render-error";
import type { Scene } from "../scene/scene";
import { createRegionViewport, type Viewport } from "../scene/viewport";
import { fitAnatomy } from "./anatomy";
import { reconstructBackground } from "./background";
import { drawHiddenEar } from "./ear-shading";
import { createEyeMask, detectHiddenBrowPoints, drawEyebrow } from "./eyebrows";
import { compositeFill } from "./fill";
import { computeMatte, magnifyMask } from "./matte";
import { reconstructScalp } from "./scalp";
import { findStrayStrands } from "./stray-strands";
import { reconstructTorso } from "./torso";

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
  analysis: HairAnalysis,
  coverage: HaircutCoverage,
): Occluder {
  if (analysis.isCovered) throw new RenderError("head_covered", "A head covering hides the hair");
  const { bust } = analysis;
  const anatomy = fitAnatomy(analysis);
  const { headMask, bodyMask, hairDistanceMm } = anatomy;
  const earMask = coverage.coversEars ? createPlane(bust) : anatomy.earMask;
  const silhouette = generatePlane(bust, (i) =>
    Math.max(headMask.data[i], earMask.data[i], bodyMask.data[i]),
  );
  const background = reconstructBackground(analysis, anatomy, silhouette, coverage.coversEars);
  const viewport = createRegionViewport(scene.head, bust.region, 2.5);
  const matte = computeMatte(
    { photo: scene.photo, bust, silhouette, background: background.image, hairDistanceMm },
    viewport,
  );
  const skinTexture = createSkinTexture(scene);
  const strands = findStrayStrands(bust, hairDistanceMm);
  const hiddenBrowPoints = detectHiddenBrowPoints(analysis);
  const scalp = reconstructScalp(
    scene,
    analysis,
    anatomy,
    strands,
    createEyeMask(analysis, hiddenBrowPoints),
  );
  if (anatomy.shoulders.length > 0)
    compositeFill(scene, reconstructTorso(scene, analysis, anatomy, strands), { skinTexture });
  compositeFill(scene, scalp, { skinTexture });
  hiddenBrowPoints.forEach((points, sideIndex) => {
    if (points.includes(true)) drawEyebrow(scene, sideIndex, scalp, analysis.beardColor.pigment);
  });
  for (const ear of anatomy.ears) {
    if (!coverage.coversEars) drawHiddenEar(scene, bust, anatomy, ear, scalp.image, skinTexture);
  }
  compositeFill(scene, background, {
    foreground: { grid: viewport, mask: matte },
    grainSigma: background.grainSigma,
  });
  const head = magnifyMask(headMask, bust, viewport);
  const ears = resamplePlane(
    generatePlane(bust, (i) => (earMask.data[i] > bodyMask.data[i] + 0.01 ? 1 : 0)),
    bust,
    viewport,
  );
  const body = createPlane(viewport);
  for (let i = 0; i < body.data.length; i++) {
    head.data[i] = Math.min(head.data[i], matte.data[i]);
    ears.data[i] *= matte.data[i] - head.data[i];
    body.data[i] = matte.data[i] - head.data[i] - ears.data[i];
  }
  return { viewport, head, ears, body };
}
