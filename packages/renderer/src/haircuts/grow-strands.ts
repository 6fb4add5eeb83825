/** Turns a style into strands: guides first, then every kind of strand that follows them. */
import { LEFT_BROW_TOP_INDEX, RIGHT_BROW_TOP_INDEX } from "@facewise/face";
import { Box3, Vector3 } from "three";
import { getLuminance } from "../image/color";
import { createRandom } from "../math/random";
import { evaluateCurve, type Curve } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { CANONICAL_POINTS, CHIN_INDEX } from "../scene/face-mesh";
import { getCameraDirection } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import type { Occluder } from "../strands/rasterize-strands";
import { StrandBuffer } from "../strands/strand-buffer";
import type { BaldPerson, HairTraits } from "./bald-person";
import { createBustOccluder } from "./bust-occluder";
import { emitCards } from "./emission/emit-cards";
import { emitLooseHairs } from "./emission/emit-loose-hairs";
import { emitFlyaways, emitVellus } from "./emission/emit-single-hairs";
import { createHairMass, type HairMass } from "./emission/hair-mass";
import { growGuides } from "./guides/grow-guides";
import type { Guide } from "./guides/guide";
import { hasGreyHair } from "./color/hair-material";
import type { HaircutStyle } from "./haircut-style";
import { VisibilityGrid } from "./emission/visibility-grid";

/** `strands` and `occluder` are in the pixels of `viewport`, which encloses the hair. */
export interface GrownHair {
  readonly viewport: Viewport;
  readonly strands: StrandBuffer;
  readonly occluder: Occluder;
  readonly mass: HairMass;
}

const MAX_PIXELS_PER_MM = 2.4;
/** Room around the guides for single hairs, and further room below them for the shadow. */
const MARGIN_MM = 13;
const SHADOW_LENGTH_MM = 8;
/** Holds a typical haircut, so that the buffer is not copied as it grows. */
const VERTEX_CAPACITY = 50_000;
const BROW_TOP_INDICES = [LEFT_BROW_TOP_INDEX, RIGHT_BROW_TOP_INDEX];
/** Every level of every section has its own random sequence. */
const SEEDS_PER_SECTION = 10;
const SEEDS_PER_STYLE = 100;
/** By the pigment's luminance: fair hair has darker roots and more distinct locks than dark hair. */
const TONE_CONTRAST_CURVE: Curve = [
  [0.25, 1],
  [0.55, 1.6],
];

/** Returns how far the landmarks lie above those of the average face. */
function measureOffsetYMm({ head }: Scene, indices: readonly number[]): number {
  return computeMean(indices.map((index) => head.points[index].y - CANONICAL_POINTS[index].y));
}

function createHairViewport({ head, photo }: Scene, guides: readonly Guide[]): Viewport {
  const box = new Box3();
  const point = new Vector3();
  for (const { points } of guides) {
    for (let offset = 0; offset < points.length; offset += 3) {
      box.expandByPoint(point.fromArray(points, offset).applyMatrix4(head.headToImage));
    }
  }
  box.max.y += SHADOW_LENGTH_MM * head.pixelsPerMm;
  const region = getEnclosingRegion(box.expandByScalar(MARGIN_MM * head.pixelsPerMm), photo);
  return createRegionViewport(head, region, MAX_PIXELS_PER_MM);
}

export function growStrands(
  scene: Scene,
  style: HaircutStyle,
  { masks, hairline, hairColor, skullExcessMm }: BaldPerson & HairTraits,
): GrownHair {
  const context = {
    hairline,
    skullExcessMm,
    partingXMm: style.parting?.xMm ?? 0,
    gravity: new Vector3(0, 1, 0).transformDirection(scene.head.imageToHead),
    cameraDirection: getCameraDirection(scene.head),
    browOffsetMm: measureOffsetYMm(scene, BROW_TOP_INDICES),
    chinOffsetMm: measureOffsetYMm(scene, [CHIN_INDEX]),
  };
  const levelsBySection = style.sections.map((section, index) =>
    growGuides(section, context, style.seed * SEEDS_PER_STYLE + index * SEEDS_PER_SECTION),
  );
  const viewport = createHairViewport(
    scene,
    levelsBySection.flatMap((levels) => levels[levels.length - 1]),
  );
  const occluder = createBustOccluder(scene, viewport, masks, style.coverage.coversEars);
  const cardGroups = style.sections.map(({ card, levels }, index) => ({
    guides: levelsBySection[index][levels.length - 1],
    card,
  }));
  const visibility = new VisibilityGrid(viewport, occluder, cardGroups);
  const mass = createHairMass(viewport, visibility.totalLayerCounts, occluder.alpha);
  const sharedEmitter = {
    visibility,
    mass,
    strands: new StrandBuffer(viewport.head, VERTEX_CAPACITY),
    hairline,
    cameraDirection: context.cameraDirection,
    partingXMm: style.parting?.xMm,
    fade: style.fade,
    greyFraction: hairColor.greyFraction,
    isGreying: hasGreyHair(hairColor),
    toneContrast: evaluateCurve(TONE_CONTRAST_CURVE, getLuminance(hairColor.pigment)),
  };
  style.sections.forEach((section, index) => {
    const emitter = { random: createRandom(style.seed + index), ...sharedEmitter };
    const { guides } = cardGroups[index];
    emitCards(emitter, section, guides);
    emitLooseHairs(emitter, section, guides);
    emitFlyaways(emitter, section, guides);
    if (section.vellusLengthMm > 0) emitVellus(emitter, section, levelsBySection[index][0]);
  });
  return { strands: sharedEmitter.strands, viewport, occluder, mass };
}
