/** Outlines on one side of the head: their projection, and a smooth snap to the edge of a mask. */
import { Vector2 } from "three";
import { OUTLINE_Z_MM, sampleOutlinePlane } from "../hair/bust";
import type { Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import { projectToImage } from "../scene/head";
import type { Viewport } from "../scene/viewport";

/** The sign of head-space x. Outlines are fitted per side, with x measured away from the midline. */
export type Side = -1 | 1;
export const SIDES = [-1, 1] as const;

/** Returns a mask's value at a point of one side, in millimetres. */
export type SideSampler = (xMm: number, yMm: number) => number;

const EDGE_HALF_WIDTH_MM = 2;
/** The least edge strength that moves a point, and the weight of a point that stays. */
const TEMPLATE_WEIGHT = 0.15;

export function createSideSampler(viewport: Viewport, plane: Plane, side: Side): SideSampler {
  return (xMm, yMm) => sampleOutlinePlane(viewport, plane, side * xMm, yMm);
}

export function projectOutline(
  { head }: Pick<Viewport, "head">,
  outline: readonly Vector2[],
  side: Side,
) {
  return outline.map(({ x, y }) => projectToImage(head, side * x, y, OUTLINE_Z_MM));
}

/** Moves a counter-clockwise `outline` along its normals to where `sampleInterior` falls off. */
export function snapOutline(
  outline: readonly Vector2[],
  sampleInterior: SideSampler,
  maxShiftMm: number,
  smoothingMm: number,
): Vector2[] {
  const shiftsMm = createRange(-maxShiftMm, maxShiftMm, maxShiftMm / 8);
  const edges = outline.map((point, index) => {
    const previous = outline[Math.max(0, index - 1)];
    const next = outline[Math.min(outline.length - 1, index + 1)];
    const normal = new Vector2(next.y - previous.y, previous.x - next.x).normalize();
    const sampleAlongNormal = (offsetMm: number) =>
      sampleInterior(point.x + normal.x * offsetMm, point.y + normal.y * offsetMm);
    const edge = { point, normal, shiftMm: 0, strength: TEMPLATE_WEIGHT };
    for (const shiftMm of shiftsMm) {
      const contrast =
        sampleAlongNormal(shiftMm - EDGE_HALF_WIDTH_MM) -
        sampleAlongNormal(shiftMm + EDGE_HALF_WIDTH_MM);
      const strength = contrast * (1 - (shiftMm / maxShiftMm) ** 2 / 2);
      if (strength > edge.strength) Object.assign(edge, { shiftMm, strength });
    }
    return edge;
  });
  return edges.map(({ point, normal }) => {
    let shiftSum = 0;
    let weightSum = 0;
    for (const edge of edges) {
      const weight =
        edge.strength * Math.exp(-point.distanceToSquared(edge.point) / (2 * smoothingMm ** 2));
      shiftSum += weight * edge.shiftMm;
      weightSum += weight;
    }
    return point.clone().addScaledVector(normal, shiftSum / weightSum);
  });
}
