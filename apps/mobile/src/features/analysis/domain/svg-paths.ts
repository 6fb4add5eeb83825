import type { ViewPoint } from "./face-crop";

export interface SvgPath {
  readonly commands: string;
  /** At least the length of the path. */
  readonly length: number;
}

function formatPoint({ x, y }: ViewPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function measureDistance(start: ViewPoint, end: ViewPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function interpolatePoints(start: ViewPoint, end: ViewPoint, fraction: number): ViewPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function createLinePath(points: readonly ViewPoint[]): SvgPath {
  const segmentLengths = points
    .slice(1)
    .map((point, index) => measureDistance(points[index], point));
  return {
    commands: `M ${points.map(formatPoint).join(" L ")}`,
    length: segmentLengths.reduce((sum, length) => sum + length, 0),
  };
}

/** Returns the closed quadratic B-spline whose control points are `points`. */
export function createOutlinePath(points: readonly ViewPoint[]): SvgPath {
  const midpoints = points.map((point, index) =>
    interpolatePoints(point, points[(index + 1) % points.length], 0.5),
  );
  const curves = points.map(
    (point, index) => `Q ${formatPoint(point)} ${formatPoint(midpoints[index])}`,
  );
  return {
    commands: `M ${formatPoint(midpoints[points.length - 1])} ${curves.join(" ")} Z`,
    length: createLinePath([...points, points[0]]).length,
  };
}

/** Returns two arms of `armLength` that start at `vertex` and point at `start` and `end`. */
export function createAngleMarkPath(
  [start, vertex, end]: readonly ViewPoint[],
  armLength: number,
): SvgPath {
  const getArmEnd = (target: ViewPoint) =>
    interpolatePoints(vertex, target, armLength / measureDistance(vertex, target));
  return createLinePath([getArmEnd(start), vertex, getArmEnd(end)]);
}
