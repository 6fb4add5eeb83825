/** Polylines from SVG path data, and distances to them. */
import { Path, type Vector2 } from "three";
import { clamp } from "../math/scalar";

const SEGMENTS_PER_CURVE = 14;

/** Flattens absolute SVG M, L and C commands. */
export function parsePath(pathData: string): Vector2[] {
  const path = new Path();
  for (const [, command, operands] of pathData.matchAll(/([MLC])([^MLC]+)/g)) {
    const [x1, y1, x2, y2, x3, y3] = operands.trim().split(/\s+/).map(Number);
    if (command === "M") path.moveTo(x1, y1);
    else if (command === "L") path.lineTo(x1, y1);
    else path.bezierCurveTo(x1, y1, x2, y2, x3, y3);
  }
  return path.getPoints(SEGMENTS_PER_CURVE);
}

/** Returns the distance from (x, y) to a contour; it is negative inside. */
export type DistanceField = (x: number, y: number) => number;

export function createPolygonDistanceField(polygon: readonly Vector2[]): DistanceField {
  const coordinates = new Float64Array([...polygon, polygon[0]].flatMap(({ x, y }) => [x, y]));
  return (x, y) => {
    let minSquaredDistance = Infinity;
    let sign = 1;
    for (let offset = 0; offset < coordinates.length - 2; offset += 2) {
      const edgeX = coordinates[offset + 2] - coordinates[offset];
      const edgeY = coordinates[offset + 3] - coordinates[offset + 1];
      const deltaX = x - coordinates[offset];
      const deltaY = y - coordinates[offset + 1];
      const squaredLength = edgeX * edgeX + edgeY * edgeY + Number.EPSILON;
      const fraction = clamp((deltaX * edgeX + deltaY * edgeY) / squaredLength);
      const normalX = deltaX - edgeX * fraction;
      const normalY = deltaY - edgeY * fraction;
      const squaredDistance = normalX * normalX + normalY * normalY;
      if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
      const spansRow = coordinates[offset + 1] > y !== coordinates[offset + 3] > y;
      if (spansRow && deltaX < (edgeX * deltaY) / edgeY) sign = -sign;
    }
    return sign * Math.sqrt(minSquaredDistance);
  };
}
