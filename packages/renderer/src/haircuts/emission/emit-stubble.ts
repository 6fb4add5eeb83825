/** Clipped hair is too short for a card, so each of its hairs is one line. */
import { Vector3 } from "three";
import { sampleNormal } from "../../math/random";
import { evaluateCurve, lerp, type Curve } from "../../math/scalar";
import { sampleLightHairShare, setRandomOffset, type Emitter } from "./emitter";
import type { Guide } from "../guides/guide";
import type { Section } from "../haircut-style";
import { getFollicleDensity } from "../scalp/roots";

const TONE_SIGMA = 0.5;
/** Largest displacement of a tip, per millimetre of length, if the card has no `disorder`. */
const TIP_SCATTER = 0.17;
/** Relative width of the hairs at the very hairline. */
const HAIRLINE_WIDTH = 0.25;
/** Width by the root's cosine to the camera: the background shines through hair on the outline. */
const RIM_WIDTH_CURVE: Curve = [
  [0.05, 0.4],
  [0.4, 1],
];

const start = new Vector3();
const end = new Vector3();
const axis = new Vector3();
const offset = new Vector3();

export function emitStubble(emitter: Emitter, section: Section, guide: Guide): void {
  const { strands, random } = emitter;
  const { card } = section;
  const { root, points, lengthMm } = guide;
  if (!emitter.visibility.isPointVisible(points, points.length - 3)) return;
  const density = getFollicleDensity(emitter.hairline, root);
  const hairCount = card.hairCount * Math.sqrt(density);
  const widthMm =
    ((card.opacity * card.widthMm) / card.hairCount) *
    lerp(HAIRLINE_WIDTH, 1, density) *
    evaluateCurve(emitter.fade, points[1]) *
    evaluateCurve(RIM_WIDTH_CURVE, root.dot(emitter.cameraDirection));
  const guideTone = Math.exp(guide.logTone) * evaluateCurve(section.tone, lengthMm);
  axis.fromArray(points, points.length - 3).sub(start.fromArray(points));
  for (let index = 0; index < hairCount; index++) {
    setRandomOffset(offset, card.widthMm / 2, random);
    start.fromArray(points).add(offset).addScaledVector(root, -offset.dot(root));
    setRandomOffset(end, (card.disorder ?? TIP_SCATTER) * lengthMm, random).add(axis);
    end.multiplyScalar(1 - card.thinning * random() ** 2).add(start);
    const tone = guideTone * Math.exp(TONE_SIGMA * sampleNormal(random));
    strands.beginStrand(sampleLightHairShare(emitter, guide), 0);
    strands.addVertex(start.x, start.y, start.z, widthMm, tone, 1, tone);
    strands.addVertex(end.x, end.y, end.z, widthMm, tone, 1, tone);
  }
}
