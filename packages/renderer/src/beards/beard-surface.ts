/**
 * The skin that can carry a beard: the face mesh, extended by one strip under the jaw.
 *
 * Chart coordinates unwrap this surface in millimetres of the canonical face, so they follow each
 * person's features and expression. `u` runs from the midline toward the ears (about ±99), and `v`
 * is the canonical height: -21 under the nose, -43 at the mouth corners and -94 at the chin.
 */
import { Box3, Vector3 } from "three";
import type { Plane } from "../image/plane";
import type { Region } from "../image/resample";
import { evaluateCurve, type Curve } from "../math/scalar";
import { createMesh, interpolateVertexValues, rasterizeMesh } from "../raster/triangles";
import { CANONICAL_POINTS, FACE_TRIANGLES, JAW_CONTOUR_INDICES } from "../scene/face-mesh";
import {
  createRegionViewport,
  getEnclosingRegion,
  type SceneGeometry,
  type Viewport,
} from "../scene/viewport";

export interface BeardSurface {
  /** Head-space positions. The first 468 are the landmarks. */
  readonly points: readonly Vector3[];
  /** Per point: `u` as x, `v` as y, and the distance beyond the jaw line as z. */
  readonly chartPoints: readonly Vector3[];
  readonly triangles: readonly number[];
}

/** The surface as seen in a viewport. */
export interface BeardChart {
  readonly surface: BeardSurface;
  readonly viewport: Viewport;
  readonly u: Plane;
  readonly v: Plane;
  /** Millimetres beyond the jaw line: 0 on the face, `NECK_STRIP_WIDTH_MM` off the surface. */
  readonly jawDistance: Plane;
}

const NECK_STRIP_WIDTH_MM = 50;
/** By canonical height, how far the strip flares: little at the ears, and down the neck at the chin. */
const NECK_STRIP_FLARE_MM: Curve = [
  [-80, 38],
  [-48, 22],
  [-28, 4],
  [-10, 1],
];
const NECK_STRIP_ORIGIN_MM = new Vector3(0, 5, 0);
/** Behind this depth the cheek turns away from the camera, and depth adds to `u`. */
const CHEEK_FRONT_Z_MM = 20;
const U_PER_DEPTH = 0.5;
const CHART_PIXELS_PER_MM = 0.63;
const MAX_BEARD_DROP_MM = 45;
const REGION_MARGIN_MM = 18;

function getChartPoint({ x, y, z }: Vector3): Vector3 {
  return new Vector3(x + Math.sign(x) * U_PER_DEPTH * Math.max(0, CHEEK_FRONT_Z_MM - z), y, 0);
}

/** `facePoints` holds the 468 landmarks in head space. */
function createBeardSurface(facePoints: readonly Vector3[]): BeardSurface {
  const points = [...facePoints];
  const chartPoints = CANONICAL_POINTS.map(getChartPoint);
  const triangles = [...FACE_TRIANGLES];
  JAW_CONTOUR_INDICES.forEach((jawIndex, contourIndex) => {
    const canonical = CANONICAL_POINTS[jawIndex];
    const offset = canonical.clone().sub(NECK_STRIP_ORIGIN_MM).setZ(0);
    offset.setLength(evaluateCurve(NECK_STRIP_FLARE_MM, canonical.y)).setZ(-NECK_STRIP_WIDTH_MM);
    const neckIndex = points.length;
    points.push(offset.add(points[jawIndex]));
    chartPoints.push(chartPoints[jawIndex].clone().setZ(NECK_STRIP_WIDTH_MM));
    if (contourIndex === 0) return;
    const previousJawIndex = JAW_CONTOUR_INDICES[contourIndex - 1];
    triangles.push(
      previousJawIndex,
      jawIndex,
      neckIndex,
      previousJawIndex,
      neckIndex,
      neckIndex - 1,
    );
  });
  return { points, chartPoints, triangles };
}

function findBeardRegion({ head, photo }: SceneGeometry): Region {
  const jawPoints = JAW_CONTOUR_INDICES.map((index) => head.points[index]);
  const tipPoints = jawPoints.map((point) => point.clone().setY(point.y - MAX_BEARD_DROP_MM));
  const imagePoints = [...jawPoints, ...tipPoints].map((point) =>
    point.clone().applyMatrix4(head.headToImage),
  );
  const box = new Box3()
    .setFromPoints(imagePoints)
    .expandByScalar(REGION_MARGIN_MM * head.pixelsPerMm);
  // Hair grows downward, so it needs no margin above the sideburns.
  box.min.y += REGION_MARGIN_MM * head.pixelsPerMm;
  return getEnclosingRegion(box, photo);
}

function rasterizeSurface({ points, triangles }: BeardSurface, viewport: Viewport) {
  const imagePoints = points.map((point) => point.clone().applyMatrix4(viewport.head.headToImage));
  return rasterizeMesh(viewport, createMesh(imagePoints, triangles));
}

/** Replaces each NaN with the nearest value in its row, or with the value above in an empty row. */
function extendRows(plane: Plane): Plane {
  const { width, data } = plane;
  for (let first = 0; first < data.length; first += width) {
    const row = data.subarray(first, first + width);
    let value = row.find((candidate) => !Number.isNaN(candidate));
    for (let column = 0; column < width; column++) {
      if (!Number.isNaN(row[column])) value = row[column];
      row[column] = value ?? (first > 0 ? data[first - width + column] : 0);
    }
  }
  return plane;
}

export function renderBeardChart(scene: SceneGeometry): BeardChart {
  const surface = createBeardSurface(scene.head.points);
  const viewport = createRegionViewport(scene.head, findBeardRegion(scene), CHART_PIXELS_PER_MM);
  const fragments = rasterizeSurface(surface, viewport);
  const interpolateAxis = (axis: "x" | "y" | "z", emptyValue: number) =>
    interpolateVertexValues(
      fragments,
      surface.chartPoints.map((point) => point[axis]),
      emptyValue,
    );
  const jawDistance = interpolateAxis("z", NECK_STRIP_WIDTH_MM);
  return {
    surface,
    viewport,
    u: extendRows(interpolateAxis("x", NaN)),
    v: extendRows(interpolateAxis("y", NaN)),
    jawDistance,
  };
}

export function renderBeardDepth(surface: BeardSurface, viewport: Viewport): Plane {
  return rasterizeSurface(surface, viewport).depth;
}
