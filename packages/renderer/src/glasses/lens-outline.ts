/** The traced outline of one lens, with its normals and arcs. */
import { Vector2 } from "three";
import type { Point } from "../image/plane";
import type { Ray } from "./strips";

export interface LensOutline {
  /** The inner edge of the rim in frame space: from the temple side, over the top, to the nose. */
  readonly points: readonly Point[];
  readonly evidence: readonly number[];
}

/** The parts of an outline above the eye and on the cheek, as fractions of the full turn. */
const UPPER_ARC = { start: 0.17, end: 0.36 };
const LOWER_ARC = { start: 0.55, end: 0.92 };

/** Returns the outward normal at each point of the outline. */
export function createOutwardRays({ points }: LensOutline, side: number): Ray[] {
  const getPoint = (index: number): Point => points[(index + points.length) % points.length];
  return points.map((origin, index) => {
    const tangent = new Vector2().subVectors(getPoint(index + 1), getPoint(index - 1));
    tangent.setLength(side === 0 ? -1 : 1);
    return { origin, direction: { x: tangent.y, y: -tangent.x } };
  });
}

/** Selects from `values`, which are evenly spaced around an outline, those on the cheek. */
export function selectLowerArc<Value>(values: readonly Value[]): Value[] {
  return values.slice(LOWER_ARC.start * values.length, LOWER_ARC.end * values.length);
}

/** Like `selectLowerArc`, for the values above the eye. */
export function selectUpperArc<Value>(values: readonly Value[]): Value[] {
  return values.slice(UPPER_ARC.start * values.length, UPPER_ARC.end * values.length);
}
