/** Coily hair: short helices scattered along the guides, mostly near the tips, where they are seen. */
import { Vector3 } from "three";
import { sampleNormal } from "../../math/random";
import { lerp } from "../../math/scalar";
import { applyCoil } from "../../strands/coil";
import { sampleGreyAmount, setRandomNormal, type Emitter } from "./emitter";
import type { Guide } from "../guides/guide";
import type { Coils } from "../haircut-style";
import { getFollicleDensity } from "../scalp/roots";

const TURN_COUNT = 1.5;
const POINT_COUNT = 8;
/** A coil's distance from the tip is a uniform share of the guide, raised to this power. */
const HAIRLINE_DEPTH_EXPONENT = 0.6;
const INTERIOR_DEPTH_EXPONENT = 2.5;
const AXIS_SIGMA = 0.6;
const SIZE_SIGMA = 0.25;
const TONE_SIGMA = 0.14;
/** Hair shorter than this has proportionally smaller coils. */
const FULL_SIZE_LENGTH_MM = 12;

const points = new Float32Array(POINT_COUNT * 3);
const center = new Vector3();
const axis = new Vector3();
const point = new Vector3();

function traceCoil(
  { random }: Emitter,
  coils: Coils,
  guide: Guide,
  depthExponent: number,
  scale: number,
): void {
  const segmentCount = guide.points.length / 3 - 1;
  const position = segmentCount * (1 - random() ** depthExponent);
  const segment = Math.min(segmentCount - 1, Math.floor(position));
  center.fromArray(guide.points, segment * 3);
  axis.fromArray(guide.points, (segment + 1) * 3).sub(center);
  center.addScaledVector(axis, position - segment);
  center.addScaledVector(setRandomNormal(point, random), scale * coils.spreadMm);
  axis.normalize().addScaledVector(setRandomNormal(point, random), AXIS_SIGMA);

  const size = scale * (1 + SIZE_SIGMA * sampleNormal(random));
  axis.setLength(TURN_COUNT * size * coils.periodMm);
  for (let index = 0; index < POINT_COUNT; index++) {
    point
      .copy(center)
      .addScaledVector(axis, index / POINT_COUNT - 0.5)
      .toArray(points, index * 3);
  }
  applyCoil(
    points,
    POINT_COUNT,
    size * coils.radiusMm,
    size * coils.periodMm,
    2 * Math.PI * random(),
  );
}

export function emitCoils(emitter: Emitter, coils: Coils, guides: readonly Guide[]): void {
  const { strands, visibility, hairline, random } = emitter;
  for (const guide of guides) {
    if (!visibility.isPointVisible(guide.points, guide.points.length - 3)) continue;
    const density = getFollicleDensity(hairline, guide.root);
    const depthExponent = lerp(
      HAIRLINE_DEPTH_EXPONENT,
      INTERIOR_DEPTH_EXPONENT,
      Math.floor(density),
    );
    const lengthMm = point
      .fromArray(guide.points, guide.points.length - 3)
      .distanceTo(center.fromArray(guide.points));
    const scale = Math.min(1, Math.sqrt(lengthMm / FULL_SIZE_LENGTH_MM));
    for (let coilIndex = 0; coilIndex < coils.countPerGuide * scale * scale; coilIndex++) {
      traceCoil(emitter, coils, guide, depthExponent, scale);
      const tone = Math.exp(guide.logTone + TONE_SIGMA * sampleNormal(random));
      strands.beginStrand(sampleGreyAmount(emitter, guide), 0);
      for (let offset = 0; offset < points.length; offset += 3) {
        strands.addVertex(
          points[offset],
          points[offset + 1],
          points[offset + 2],
          coils.widthMm,
          tone,
          1,
          tone,
        );
      }
    }
  }
}
