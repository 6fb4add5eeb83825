/** Removes the person's hair by rebuilding what lies behind it: body, head, ears, background. */
import { Box3, Vector3 } from "three";
import type { HairAnalysis } from "../hair/analyze-hair";
import { OUTLINE_Z_MM } from "../hair/bust";
import { createPlane, type Plane } from "../image/plane";
import type { Region } from "../image/resample";
import { compositeFill, getFillRegion } from "../inpainting/fill";
import { createSkinTexture } from "../inpainting/skin-texture";
import { RenderError } from "../render-error";
import type { Scene } from "../scene/scene";
import {
  createRegionViewport,
  createViewport,
  getEnclosingRegion,
  type BoundsMm,
  type Viewport,
} from "../scene/viewport";
import { fitAnatomy, OPAQUE_MASK_VALUE } from "./anatomy";
import { reconstructBackground } from "./background/background";
import { defocusBackground } from "./background/defocus";
import { computeMatte } from "./matte";
import { reconstructHead } from "./head/reconstruct-head";
import {
  assertBackgroundPlausible,
  assertFaceUncovered,
  assertHairInView,
  assertHeadInView,
  assertTorsoPlausible,
} from "./removability";
import { createSubject, type Subject } from "./subject";
import { reconstructTorso } from "./torso/torso";

/** What the new haircut hides, and therefore need not be reconstructed. */
export interface HaircutCoverage {
  /** Hair hangs over both ears, down to the chin or further. */
  readonly coversEars: boolean;
  /** Hair fills the space beside the neck and lies on the shoulders. */
  readonly coversShoulders: boolean;
}

/** The person without hair, whom new hair passes in front of or behind. */
interface BaldSilhouette {
  readonly viewport: Viewport;
  /** Opacity on `viewport`. It includes the ears unless the haircut covers them. */
  readonly silhouette: Plane;
}

/** How far a haircut that leaves the ears bare reaches, with its shadow. */
const SHORT_HAIRCUT_BOUNDS_MM: BoundsMm = {
  x: [-135, 135],
  y: [-70, 165],
  z: [OUTLINE_Z_MM, OUTLINE_Z_MM],
};

/** The region in which hair that covers the ears is opaque: a column with a round top. */
const HANGING_HAIR_MM = { halfWidth: 95, crownCenterY: 45, bobY: -70 };

function extendToShortHaircut(scene: Scene, backgroundRegion: Region): Region {
  const { region } = createViewport(scene, SHORT_HAIRCUT_BOUNDS_MM);
  const corners = [region, backgroundRegion].flatMap(({ left, top, width, height }) => [
    new Vector3(left, top),
    new Vector3(left + width, top + height),
  ]);
  return getEnclosingRegion(new Box3().setFromPoints(corners), scene.photo);
}

function isBehindHaircut(
  { coversEars, coversShoulders }: HaircutCoverage,
  xMm: number,
  yMm: number,
): boolean {
  if (!coversEars) return false;
  const crownOffsetMm = Math.max(0, yMm - HANGING_HAIR_MM.crownCenterY);
  if (Math.hypot(xMm, crownOffsetMm) > HANGING_HAIR_MM.halfWidth) return false;
  return coversShoulders || yMm > HANGING_HAIR_MM.bobY;
}

function createSilhouette(subject: Subject, { coversEars }: HaircutCoverage): Plane {
  const { bust, headMask, earMask, bodyMask, hairMask, skinMask, clothingMask } = subject;
  const silhouette = createPlane(bust);
  for (let index = 0; index < silhouette.data.length; index++) {
    const fitted = Math.max(
      headMask.data[index],
      coversEars ? 0 : earMask.data[index],
      bodyMask.data[index],
    );
    // Hanging hair also covers background that the face mesh encloses beside the jaw.
    const isTrimmed =
      coversEars && bust.y[index] < 0 && headMask.data[index] > bodyMask.data[index];
    const observed = hairMask.data[index] + skinMask.data[index] + clothingMask.data[index];
    silhouette.data[index] = isTrimmed ? Math.min(fitted, observed) : fitted;
  }
  return silhouette;
}

/**
 * Edits `scene.photo` in place to show a bald person. Throws `RenderError`, before any edit, if a
 * covering hides the hair or if too much of the picture would have to be synthesized.
 */
export async function removeHair(
  scene: Scene,
  analysis: HairAnalysis,
  coverage: HaircutCoverage,
): Promise<BaldSilhouette> {
  if (analysis.isCovered)
    throw new RenderError("head_covered", "isCovered=true; expected visible hair or a bare scalp");
  assertHeadInView(scene);
  const { photo, blurSigmaPx } = scene;
  const subject = createSubject(analysis, fitAnatomy(analysis));
  const { bust } = subject;

  const head = reconstructHead(scene, subject, coverage);
  assertFaceUncovered(subject, head.hiddenEyeCount);
  assertHairInView(scene, subject);
  const torso = reconstructTorso(scene, subject);
  if (torso) assertTorsoPlausible(torso.areas, coverage);
  const silhouette = createSilhouette(subject, coverage);
  const background = reconstructBackground(
    scene,
    subject,
    (index) =>
      silhouette.data[index] > OPAQUE_MASK_VALUE ||
      isBehindHaircut(coverage, bust.x[index], bust.y[index]),
  );
  assertBackgroundPlausible(subject, background);

  const backgroundRegion = getFillRegion(photo, background);
  const region = coverage.coversEars
    ? backgroundRegion
    : extendToShortHaircut(scene, backgroundRegion);
  const matte = computeMatte({ photo, blurSigmaPx, silhouette, ...subject }, region);
  const skinTexture = createSkinTexture(scene);

  const defocused = background.needsDefocus
    ? await defocusBackground(scene, background)
    : undefined;

  if (defocused) compositeFill(photo, defocused.surroundings, background.grain);
  head.drawHead(skinTexture, matte);
  // The torso and the background both trim the head's fill.
  torso?.drawTorso(skinTexture);
  compositeFill(photo, defocused?.behindHair ?? background, background.grain, matte);
  // Hanging hair fades in over a blurred silhouette, for which the coarse one suffices.
  if (coverage.coversEars) return { viewport: bust, silhouette };
  return { viewport: createRegionViewport(scene.head, region), silhouette: matte.alpha };
}
