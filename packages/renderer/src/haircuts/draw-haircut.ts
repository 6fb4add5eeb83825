/** Grows a haircut on a bald head and draws it. */
import type { HaircutLookId } from "@facewise/contract";
import { Box3, Vector3 } from "three";
import type { HairColor } from "../hair/hair-color";
import { lerpRgb, scaleRgb } from "../image/color";
import { createRandom } from "../math/random";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import { drawStrands } from "../strands/draw-strands";
import { StrandBuffer } from "../strands/strand-buffer";
import { createBustOccluder, type BustMasks } from "./bust-occluder";
import { emitBundles } from "./emit-bundle";
import { emitVellus } from "./emit-vellus";
import { growGuides } from "./grow-guides";
import type { Guide } from "./guide";
import { AVERAGE_HAIRLINE, type Hairline } from "./hairline";
import { paintScalpUnderlay } from "./scalp-underlay";
import { HAIRCUT_STYLES } from "./styles/haircut-styles";

export interface BaldPerson {
  readonly masks: BustMasks;
  readonly hairColor: Pick<HairColor, "pigment" | "grey" | "greyFraction">;
  /** Defaults to the average hairline. */
  readonly hairline?: Hairline;
}

const RANDOM_SEED = 5;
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
  const { masks, hairColor, hairline = AVERAGE_HAIRLINE } = person;
  const { pigment, grey, greyFraction } = hairColor;
  const random = createRandom(RANDOM_SEED);
  const context = {
    hairline,
    gravity: new Vector3(0, 1, 0).transformDirection(scene.head.imageToHead),
    cameraDirection: new Vector3(0, 0, 1).transformDirection(scene.head.imageToHead),
  };
  const guidesBySection = style.sections.map((section) => growGuides(section, context, random));

  const viewport = createHairViewport(scene, guidesBySection.flat(2));
  const strands = new StrandBuffer(viewport.head);
  const emitter = { strands, hairline, fade: style.fade, greyFraction, random };
  style.sections.forEach((section, index) => {
    const levels = guidesBySection[index];
    emitBundles(emitter, section, levels[levels.length - 1]);
    if (section.vellusLengthMm > 0) emitVellus(emitter, section, levels[0]);
  });

  paintScalpUnderlay(
    scene,
    style,
    hairline,
    scaleRgb(lerpRgb(pigment, grey, greyFraction), UNDERLAY_BRIGHTNESS),
  );
  drawStrands(scene, viewport, strands, {
    occluder: createBustOccluder(viewport, masks),
    pigmentColor: pigment,
    greyColor: grey,
    gloss: style.gloss,
    volumeCenterMm: VOLUME_CENTER_MM,
    shadowCellMm: SHADOW_CELL_MM,
    castShadowStrength: CAST_SHADOW_STRENGTH,
    contactShadowStrength: style.contactShadowStrength,
  });
}
