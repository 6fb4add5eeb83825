/**
 * Finds a lock of hair that hangs in front of the face beside an eye. Shade is as dark as hair, so
 * the lock is recognized by its inner edge: a sharp, continuous end of the skin inside the face.
 */
import { Vector3 } from "three";
import { blurPlane } from "../image/blur";
import { readPhotoColor } from "../image/photo";
import { createPlane, generatePlane, samplePlane, type Plane } from "../image/plane";
import type { Grid } from "../image/resample";
import { findSmoothPath, readPathValues, type PathConstraints } from "../image/smooth-path";
import { computeMean, computeQuantile } from "../math/statistics";
import { drawPolygon } from "../raster/polygon";
import { OUTER_EYE_CORNER_INDICES } from "../scene/face-mesh";
import { createFaceMask } from "../scene/face-regions";
import type { Scene } from "../scene/scene";
import { createSkinTest } from "../scene/skin-resemblance";
import { createViewport, getPhotoToGrid, type BoundsMm } from "../scene/viewport";
import type { FrameCamera } from "./frame-camera";

/** Maps a sample of the probe to the photo. Columns run outward and rows run upward. */
type ProbeProjection = (column: number, row: number) => Vector3;

/** The probe is a grid in frame space. Its origin is relative to the outer corner of the eye. */
const PROBE_SIZE = { width: 40, height: 14 };
const PROBE_ORIGIN_MM = { x: -6, y: -28 };
const PROBE_STEP_MM = { x: 1, y: 4 };
/** From the cheekbone to the tail of the eyebrow. */
const EYE_LEVEL_ROWS = [6, 7, 8, 9, 10];
const COMPARED_COLUMN_COUNT = 3;
const PATH: PathConstraints = {
  maxSlope: 4,
  maxBend: 2,
  slopeCost: 0.005,
  bendCost: 0.12,
  isClosed: false,
};
const MIN_EDGE_EVIDENCE = 0.6;
/** Hair that covers less of the face than this lies behind the frame. */
const MIN_OVERLAP_COLUMN_COUNT = 10;
/** Hair that ends farther from the eye lies beside the face, and the frame in front of it. */
const MAX_EDGE_COLUMN = 15;
/** Beyond the widest frame. */
const OUTER_COLUMN = 80;
const FACE_BOUNDS_MM: BoundsMm = { x: [-95, 95], y: [0, 60], z: [-20, 50] };
const FACE_PIXELS_PER_MM = 0.7;

function createProbeProjection(camera: FrameCamera, eyeCorner: Vector3): ProbeProjection {
  return (column, row) => {
    const x = Math.sign(eyeCorner.x) * (PROBE_ORIGIN_MM.x + column * PROBE_STEP_MM.x);
    const y = PROBE_ORIGIN_MM.y + row * PROBE_STEP_MM.y;
    return new Vector3(x, y, 0).add(eyeCorner).applyMatrix4(camera.frameToImage);
  };
}

/** Returns 1 where skin ends just before a sample, and 0 where it does not change. */
function computeEdgeEvidence(readSkin: (column: number, row: number) => number): Plane {
  const { width, data } = generatePlane(PROBE_SIZE, (_, column, row) => readSkin(column, row));
  return generatePlane(PROBE_SIZE, (index, column) => {
    if (column < COMPARED_COLUMN_COUNT || column > width - COMPARED_COLUMN_COUNT) return 0;
    const innerShare = computeMean(data.subarray(index - COMPARED_COLUMN_COUNT, index));
    return innerShare - computeMean(data.subarray(index, index + COMPARED_COLUMN_COUNT));
  });
}

function measureShareOnFace(scene: Scene, points: readonly Vector3[]): number {
  const viewport = createViewport(scene, FACE_BOUNDS_MM, FACE_PIXELS_PER_MM);
  const face = createFaceMask(viewport);
  const gridPoints = points.map((point) => point.clone().applyMatrix4(getPhotoToGrid(viewport)));
  return computeMean(gridPoints.map(({ x, y }) => samplePlane(face, x, y)));
}

function traceSideLock(scene: Scene, project: ProbeProjection): Vector3[] | undefined {
  const testSkin = createSkinTest(scene.skinColor);
  const readSkin = (column: number, row: number) => {
    const { x, y } = project(column, row);
    return testSkin(...readPhotoColor(scene.photo, x, y));
  };
  const hairColumn = MAX_EDGE_COLUMN + COMPARED_COLUMN_COUNT;
  if (EYE_LEVEL_ROWS.every((row) => readSkin(hairColumn, row) > 0.5)) return undefined;

  const evidence = computeEdgeEvidence(readSkin);
  const columns = findSmoothPath(evidence, PATH);
  if (computeQuantile(readPathValues(evidence, columns), 0.5) < MIN_EDGE_EVIDENCE) return undefined;

  const edgeColumn = computeMean(EYE_LEVEL_ROWS.map((row) => columns[row]));
  if (edgeColumn > MAX_EDGE_COLUMN) return undefined;

  const hairPoints = EYE_LEVEL_ROWS.map((row) =>
    project(columns[row] + MIN_OVERLAP_COLUMN_COUNT, row),
  );
  if (measureShareOnFace(scene, hairPoints) < 0.5) return undefined;

  const innerEdge = columns.map((column, row) => project(column, row));
  return [...innerEdge, project(OUTER_COLUMN, PROBE_SIZE.height), project(OUTER_COLUMN, 0)];
}

/** Returns the outline in the photo of each lock. `facePoints` is in frame space. */
export function findSideLocks(
  scene: Scene,
  camera: FrameCamera,
  facePoints: readonly Vector3[],
): Vector3[][] {
  return OUTER_EYE_CORNER_INDICES.map((index) =>
    traceSideLock(scene, createProbeProjection(camera, facePoints[index])),
  ).filter((outline) => outline !== undefined);
}
/** Returns the opacity on `grid` of the locks with the given `outlines`. */
export function drawSideLocks(
  grid: Grid,
  outlines: readonly Vector3[][],
  edgeSigmaPx: number,
): Plane {
  const photoToGrid = getPhotoToGrid(grid);
  const mask = createPlane(grid);
  for (const outline of outlines) {
    const polygon = outline.map((point) => point.clone().applyMatrix4(photoToGrid));
    drawPolygon(mask, polygon);
  }
  return blurPlane(mask, edgeSigmaPx);
}
