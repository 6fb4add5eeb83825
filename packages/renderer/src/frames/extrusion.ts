/** Extrudes a 2D distance field to a slab with bevelled edges, as cut from an acetate sheet. */
import { BufferGeometry, Float32BufferAttribute, Vector2 } from "three";
import { lerp } from "../math/scalar";
import type { DistanceField } from "./outline";

const CELL_SIZE_MM = 0.5;
const COLUMN_COUNT = 156;
const ROW_COUNT = 140;
const MIN_Y_MM = -39;
/** Nodes farther than this from the contour need only their sign. */
const EXACT_BAND_MM = 3 * CELL_SIZE_MM;

const BEVEL_RADIUS_MM = 1.2;
/** Polishing leaves the front slightly convex: this share of the tilt decays beyond the bevel. */
const CONVEXITY = 0.3;
const CONVEXITY_DECAY_MM = 1.4;

function getNodePosition(node: number): Vector2 {
  const row = Math.floor(node / COLUMN_COUNT);
  return new Vector2((node % COLUMN_COUNT) * CELL_SIZE_MM, MIN_Y_MM + row * CELL_SIZE_MM);
}

/** Sphere tracing along each row skips the nodes that are far outside. */
function sampleDistances(getDistance: DistanceField): Float32Array {
  const distances = new Float32Array(COLUMN_COUNT * ROW_COUNT).fill(EXACT_BAND_MM);
  for (let row = 0; row < ROW_COUNT; row++) {
    for (let column = 0; column < COLUMN_COUNT;) {
      const distance = getDistance(column * CELL_SIZE_MM, MIN_Y_MM + row * CELL_SIZE_MM);
      distances[row * COLUMN_COUNT + column] = distance;
      column += Math.max(1, Math.floor((distance - EXACT_BAND_MM) / CELL_SIZE_MM));
    }
  }
  return distances;
}

function computeGradient(distances: Float32Array, node: number): Vector2 {
  const isOnMirrorAxis = node % COLUMN_COUNT === 0;
  return new Vector2(
    isOnMirrorAxis ? 0 : distances[node + 1] - distances[node - 1],
    distances[node + COLUMN_COUNT] - distances[node - COLUMN_COUNT],
  ).divideScalar(2 * CELL_SIZE_MM);
}

/** Returns the front and the walls of the region with x >= 0, centred on z = 0. */
export function extrudeDistanceField(
  getDistance: DistanceField,
  thicknessMm: number,
): BufferGeometry {
  const distances = sampleDistances(getDistance);
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  const vertexByNode = new Int32Array(distances.length).fill(-1);

  /** An exterior node moves onto the contour, and its vertex is followed by one at the rear. */
  function getFrontVertex(node: number): number {
    if (vertexByNode[node] >= 0) return vertexByNode[node];
    vertexByNode[node] = positions.length / 3;
    const isExterior = distances[node] >= 0;
    const point = getNodePosition(node);
    const tilt = computeGradient(distances, node);
    if (isExterior) point.addScaledVector(tilt.normalize(), -distances[node]);
    const inset = Math.max(0, -distances[node]);
    const bevelSine = Math.max(0, 1 - inset / BEVEL_RADIUS_MM);
    const z = thicknessMm / 2 - BEVEL_RADIUS_MM * (1 - Math.sqrt(1 - bevelSine ** 2));
    tilt.multiplyScalar(lerp(bevelSine, Math.exp(-inset / CONVEXITY_DECAY_MM), CONVEXITY));
    positions.push(point.x, point.y, z);
    normals.push(tilt.x, tilt.y, Math.sqrt(Math.max(0, 1 - tilt.lengthSq())));
    if (isExterior) {
      positions.push(point.x, point.y, -thicknessMm / 2);
      normals.push(tilt.x, tilt.y, 0);
    }
    return vertexByNode[node];
  }

  for (let node = 0; node < COLUMN_COUNT * (ROW_COUNT - 1); node++) {
    const corners = [node, node + 1, node + 1 + COLUMN_COUNT, node + COLUMN_COUNT];
    const isLastColumn = (node + 1) % COLUMN_COUNT === 0;
    if (isLastColumn || corners.every((corner) => distances[corner] >= 0)) continue;
    const vertices = corners.map(getFrontVertex);
    indices.push(vertices[0], vertices[1], vertices[2], vertices[0], vertices[2], vertices[3]);
    for (let side = 0; side < 4; side++) {
      const nextSide = (side + 1) % 4;
      if (distances[corners[side]] < 0 || distances[corners[nextSide]] < 0) continue;
      const [start, end] = [vertices[side], vertices[nextSide]];
      indices.push(start, start + 1, end, end, start + 1, end + 1);
    }
  }
  return new BufferGeometry()
    .setAttribute("position", new Float32BufferAttribute(positions, 3))
    .setAttribute("normal", new Float32BufferAttribute(normals, 3))
    .setIndex(indices);
}
