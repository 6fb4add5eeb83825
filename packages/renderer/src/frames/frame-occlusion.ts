/** What hides parts of a frame: the head, the ears, hair and head coverings. */
import type { Vector3 } from "three";
import type { Plane, Size } from "../image/plane";
import { lerp, smoothstep } from "../math/scalar";
import { createMesh, rasterizeMesh } from "../raster/triangles";
import { FACE_CONTOUR_INDICES, FACE_TRIANGLES } from "../scene/face-mesh";
import type { FrameCamera } from "./frame-camera";
import type { FramePass } from "./frame-pass";

const REAR_OF_HEAD_Z_MM = -150;
/** The mesh's depth is approximate, so a part fades out only this far behind it. */
const HIDDEN_DEPTH_MM = { visible: -4, hidden: -7 };
/** A temple disappears over this range of z, relative to the ear. */
const EAR_FADE_MM = { visible: 10, hidden: -3 };
/** Hair in front of the face covers a rim; hair beside the face lies behind the end pieces. */
const FRINGE_X_MM = { inFront: 52, behind: 62 };
const TEMPLE_Z_MM = { uncovered: -12, covered: -30 };

/** Rasterizes the face mesh with its contour extruded to the rear. `facePoints` is in frame space. */
export function renderHeadDepth(
  size: Size,
  facePoints: readonly Vector3[],
  camera: FrameCamera,
): Plane {
  const rearPoints = FACE_CONTOUR_INDICES.map((index) =>
    facePoints[index].clone().setZ(REAR_OF_HEAD_Z_MM),
  );
  const sideTriangles = FACE_CONTOUR_INDICES.flatMap((front, position) => {
    const nextPosition = (position + 1) % FACE_CONTOUR_INDICES.length;
    const nextFront = FACE_CONTOUR_INDICES[nextPosition];
    const rear = facePoints.length + position;
    return [front, nextFront, rear, nextFront, facePoints.length + nextPosition, rear];
  });
  const points = [...facePoints, ...rearPoints].map((point) =>
    point.clone().applyMatrix4(camera.frameToImage),
  );
  return rasterizeMesh(size, createMesh(points, FACE_TRIANGLES.concat(sideTriangles))).depth;
}

export function createVisibilityTest(
  headDepth: Plane,
  cover: Plane,
  ears: readonly Vector3[],
  { pixelsPerMm }: FrameCamera,
): FramePass["getVisibility"] {
  return ({ column, row, position }, depthPx) => {
    const index = row * headDepth.width + column;
    const clearanceMm = (depthPx - headDepth.data[index]) / pixelsPerMm;
    const ear = ears[position.x < 0 ? 0 : 1];
    const coverWeight = lerp(
      smoothstep(FRINGE_X_MM.behind, FRINGE_X_MM.inFront, Math.abs(position.x)),
      0,
      smoothstep(TEMPLE_Z_MM.uncovered, TEMPLE_Z_MM.covered, position.z),
    );
    return (
      smoothstep(HIDDEN_DEPTH_MM.hidden, HIDDEN_DEPTH_MM.visible, clearanceMm) *
      smoothstep(EAR_FADE_MM.hidden, EAR_FADE_MM.visible, position.z - ear.z) *
      (1 - coverWeight * cover.data[index])
    );
  };
}
