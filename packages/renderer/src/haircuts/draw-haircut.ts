/** Grows a haircut on a bald head and draws it. */
import type { HaircutLookId } from "@facewise/contract";
import { Box3, Vector3 } from "three";
import type { HairColor } from "../hair/hair-color";
import { lerpRgb, scaleRgb } from "../image/color";
import { createPlane } from "../image/plane";
import { createRandom } from "../math/random";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import { drawStrands } from "../strands/draw-strands";
import { StrandBuffer } from "../strands/strand-buffer";
import { applyAmbientOcclusion } from "./ambient-occlusion";
import { createBustOccluder, type BustMasks } from "./bust-occluder";
import { emitBundles } from "./emit-bundle";
import { emitFlyaways, emitVellus } from "./emit-single-hairs";
import { growGuides } from "./grow-guides";
import type { Guide } from "./guide";
import { AVERAGE_OVERHEAD_INTENSITY, createHairLights } from "./hair-lights";
import { AVERAGE_HAIRLINE, type Hairline } from "./hairline";
import { paintScalpUnderlay } from "./scalp-underlay";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";

export interface BaldPerson {
  readonly masks: BustMasks;
  readonly hairColor: Pick<HairColor, "pigment" | "grey" | "greyFraction">;
  /** Defaults to the average hairline. */
  readonly hairline?: Hairline;
  /** Of the light above the head, relative to the key light. */
  readonly overheadIntensity?: number;
}

const SEEDS_PER_SECTION = 1000;
/** Multiplier of the gloss per unit of overhead light, on top of 1. */
const OVERHEAD_GLOSS_GAIN = 0.8;
const MAX_PIXELS_PER_MM = 3;
/** Room around the guides for flyaway hairs and shadows. */
const MARGIN_MM = 22;
const VOLUME_CENTER_MM = { x: 0, y: 30, z: -50 };
const SHADOW_CELL_MM = 2.2;
const CAST_SHADOW_STRENGTH = 0.5;
const UNDERLAY_BRIGHTNESS = 0.8;

function createHairViewport({ head, photo }: Scene, guides: readonly Guide[]): Viewport {
  const box = new Box3();
  const point = new Vector3();
  for (const { points } of guides) {
    for (let offset = 0; offset < points.length; offset += 3) {
      box.expandByPoint(point.fromArray(points, offset).applyMatrix4(head.headToImage));
    }
  }
  const region = getEnclosingRegion(box.expandByScalar(MARGIN_MM * head.pixelsPerMm), photo);
  return createRegionViewport(head, region, MAX_PIXELS_PER_MM);
}

/** Draws the haircut into `scene.photo`, which shows `person` without hair. */
export function drawHaircut(scene: Scene, lookId: HaircutLookId, person: BaldPerson): void {
  const style = HAIRCUT_STYLES[lookId];
  const {
    masks,
    hairColor,
    hairline = AVERAGE_HAIRLINE,
    overheadIntensity = AVERAGE_OVERHEAD_INTENSITY,
  } = person;
  const { pigment, grey, greyFraction } = hairColor;
  const random = createRandom(style.seed);
  const context = {
    hairline,
    gravity: new Vector3(0, 1, 0).transformDirection(scene.head.imageToHead),
    cameraDirection: new Vector3(0, 0, 1).transformDirection(scene.head.imageToHead),
  };
  const guidesBySection = style.sections.map((section, index) =>
    growGuides(section, context, 10 * style.seed + index * SEEDS_PER_SECTION),
  );

  const viewport = createHairViewport(scene, guidesBySection.flat(2));
  const strands = new StrandBuffer(viewport.head);
  const emitter = { strands, hairline, fade: style.fade, greyFraction, random };
  style.sections.forEach((section, index) => {
    const levels = guidesBySection[index];
    emitBundles(emitter, section, levels[levels.length - 1]);
    emitFlyaways(emitter, section, levels[levels.length - 1]);
    if (section.vellusLengthMm > 0) emitVellus(emitter, section, levels[0]);
  });

  applyAmbientOcclusion(strands, viewport);

  paintScalpUnderlay(
    scene,
    style,
    context,
    scaleRgb(lerpRgb(pigment, grey, greyFraction), UNDERLAY_BRIGHTNESS),
  );
  drawStrands(scene, viewport, strands, {
    occluder: createBustOccluder(
      viewport,
      style.coverage.coversEars ? { ...masks, ears: createPlane(masks.ears) } : masks,
    ),
    pigmentColor: pigment,
    greyColor: grey,
    gloss: style.gloss * (1 + OVERHEAD_GLOSS_GAIN * overheadIntensity),
    ...{
      litColor: (hairColor as HairColor).highlight,
      lights: createHairLights(scene.lighting, overheadIntensity),
    },
    volumeCenterMm: VOLUME_CENTER_MM,
    shadowCellMm: SHADOW_CELL_MM,
    castShadowStrength: CAST_SHADOW_STRENGTH,
    contactShadowStrength: style.contactShadowStrength,
  });
}
