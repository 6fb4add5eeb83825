/** Turns a style into strands: guides first, then every kind of strand that follows them. */
import { Box3, Vector3 } from "three";
import type { HairColor } from "../hair/hair-color";
import { getLuminance } from "../image/color";
import { createRandom } from "../math/random";
import { evaluateCurve, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import { StrandBuffer } from "../strands/strand-buffer";
import { SHADOW_MARGIN_MM } from "./bust-occluder";
import { emitBundles } from "./emit-bundle";
import { emitCoils } from "./emit-coils";
import { emitFlyaways, emitVellus } from "./emit-single-hairs";
import { growGuides } from "./grow-guides";
import type { Guide } from "./guide";
import type { HaircutStyle } from "./haircut-style";
import type { Hairline } from "./hairline";
import { getCameraDirection } from "./scalp-plane";

const MAX_PIXELS_PER_MM = 3;
/** Every level of every section has its own random sequence. */
const SEEDS_PER_SECTION = 10;
const SEEDS_PER_STYLE = 100;
/** By the pigment's luminance: fair hair has darker roots and more distinct locks than dark hair. */
const TONE_CONTRAST_CURVE: Curve = [
  [0.25, 1],
  [0.55, 1.9],
];

function createHairViewport({ head, photo }: Scene, guides: readonly Guide[]): Viewport {
  const box = new Box3();
  const point = new Vector3();
  for (const { points } of guides) {
    for (let offset = 0; offset < points.length; offset += 3) {
      box.expandByPoint(point.fromArray(points, offset).applyMatrix4(head.headToImage));
    }
  }
  const region = getEnclosingRegion(box.expandByScalar(SHADOW_MARGIN_MM * head.pixelsPerMm), photo);
  return createRegionViewport(head, region, MAX_PIXELS_PER_MM);
}

/** Returns the strands in the pixels of a viewport that encloses them. */
export function growStrands(
  scene: Scene,
  style: HaircutStyle,
  hairline: Hairline,
  { pigment, greyFraction }: Pick<HairColor, "pigment" | "greyFraction">,
): { strands: StrandBuffer; viewport: Viewport } {
  const context = {
    hairline,
    gravity: new Vector3(0, 1, 0).transformDirection(scene.head.imageToHead),
    cameraDirection: getCameraDirection(scene.head),
  };
  const levelsBySection = style.sections.map((section, index) =>
    growGuides(section, context, style.seed * SEEDS_PER_STYLE + index * SEEDS_PER_SECTION),
  );
  const viewport = createHairViewport(scene, levelsBySection.flat(2));
  const emitter = {
    strands: new StrandBuffer(viewport.head),
    hairline,
    fade: style.fade,
    greyFraction,
    toneContrast: evaluateCurve(TONE_CONTRAST_CURVE, getLuminance(pigment)),
    random: createRandom(style.seed),
  };
  style.sections.forEach((section, index) => {
    const levels = levelsBySection[index];
    const guides = levels[levels.length - 1];
    emitBundles(emitter, section, guides);
    emitFlyaways(emitter, section, guides);
    if (section.coils) emitCoils(emitter, section.coils, guides);
    if (section.vellusLengthMm > 0) emitVellus(emitter, section, levels[0]);
  });
  return { strands: emitter.strands, viewport };
}
