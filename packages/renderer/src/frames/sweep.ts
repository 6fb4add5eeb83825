/** Lofted and swept surfaces for wire, temples and lenses. */
import {
  BufferGeometry,
  CatmullRomCurve3,
  SphereGeometry,
  Vector3,
  type Vector2,
  type Vector3Tuple,
} from "three";

/** Half-extents of a cross-section: along the sweep's reference axis, and across it. */
export type ProfileRadii = readonly [alongAxisMm: number, acrossAxisMm: number];

export const X_AXIS = new Vector3(1, 0, 0);
export const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);

const PROFILE_POINT_COUNT = 10;
/** 1 is an ellipse; smaller exponents approach a rectangle. */
const SUPERELLIPSE_EXPONENT = 0.75;
const PROFILE = Array.from({ length: PROFILE_POINT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PROFILE_POINT_COUNT;
  return [Math.cos(angle), Math.sin(angle)].map(
    (value) => Math.sign(value) * Math.abs(value) ** SUPERELLIPSE_EXPONENT,
  );
});

/** Connects consecutive closed rings of equal length with triangles. */
export function loftRings(rings: readonly Vector3[][]): BufferGeometry {
  const ringSize = rings[0].length;
  const indices: number[] = [];
  for (let vertex = 0; vertex < (rings.length - 1) * ringSize; vertex++) {
    const next = vertex - (vertex % ringSize) + ((vertex + 1) % ringSize);
    indices.push(vertex, next, vertex + ringSize, next, next + ringSize, vertex + ringSize);
  }
  const geometry = new BufferGeometry().setFromPoints(rings.flat()).setIndex(indices);
  geometry.computeVertexNormals();
  return geometry;
}

/** Sweeps a superellipse along `path`. `getRadii` receives the fraction of the path. */
export function sweepProfile(
  path: readonly Vector3[],
  axis: Vector3,
  getRadii: (fraction: number) => ProfileRadii,
): BufferGeometry {
  const rings = path.map((point, index) => {
    const tangent = new Vector3().subVectors(path[index + 1] ?? point, path[index - 1] ?? point);
    const across = tangent.clone().cross(axis).normalize();
    const along = across.clone().cross(tangent).normalize();
    const [alongRadius, acrossRadius] = getRadii(index / (path.length - 1));
    return PROFILE.map(([cosine, sine]) =>
      point
        .clone()
        .addScaledVector(along, alongRadius * cosine)
        .addScaledVector(across, acrossRadius * sine),
    );
  });
  const first = path[0];
  const last = path[path.length - 1];
  if (first.equals(last)) return loftRings(rings);
  // A path that starts at x = 0 continues into its mirror image and needs no cap there.
  const startCaps = first.x === 0 ? [] : [PROFILE.map(() => first)];
  return loftRings([...startCaps, ...rings, PROFILE.map(() => last)]);
}

/** Sweeps a constant cross-section along `outline` in the plane z = 0. */
export function sweepOutline(
  outline: readonly Vector2[],
  halfDepthMm: number,
  halfWidthMm: number,
): BufferGeometry {
  const path = outline.map(({ x, y }) => new Vector3(x, y, 0));
  return sweepProfile(path, Z_AXIS, () => [halfDepthMm, halfWidthMm]);
}

export function interpolatePath(
  controlPoints: readonly Vector3Tuple[],
  segmentCount: number,
): Vector3[] {
  const curve = new CatmullRomCurve3(controlPoints.map((point) => new Vector3(...point)));
  return curve.getSpacedPoints(segmentCount);
}

export function createEllipsoid(radiiMm: Readonly<Vector3Tuple>): BufferGeometry {
  return new SphereGeometry(1, 12, 8).deleteAttribute("uv").scale(...radiiMm);
}
