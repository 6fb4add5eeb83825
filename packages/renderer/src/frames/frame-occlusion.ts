/** What hides parts of a frame: the head, the ears, hair and head coverings. */
import type { Vector3 } from "three";
import type { Image } from "../image/image";
import type { Plane, Size } from "../image/plane";
import { lerp, smoothstep } from "../math/scalar";
import { createMesh, rasterizeMesh } from "../raster/triangles";
import { FACE_CONTOUR_INDICES, FACE_TRIANGLES } from "../scene/face-mesh";
import type { Scene } from "../scene/scene";
import { createSkinTest } from "../scene/skin-resemblance";
import type { Ear } from "./ears";
import type { FrameCamera } from "./frame-camera";
import type { FramePass } from "./frame-pass";

const REAR_OF_HEAD_Z_MM = -150;
/** The mesh's depth is approximate, so a part fades out only this far behind it. */
const HIDDEN_DEPTH_MM = { visible: -4, hidden: -7 };
/** A temple disappears over this range of z, relative to the ear. */
const EAR_FADE_MM = { visible: 0, hidden: -8 };
/** Hair in front of the face covers a rim; hair beside the face lies behind the end pieces. */
const FRINGE_X_MM = { inFront: 46, behind: 66 };
const FRINGE_CLEARANCE_MM = { inFront: 18, behind: 34 };
/** A half-covered rim would look transparent, so the cover's edge is sharpened to this range. */
const FRINGE_EDGE = { none: 0.3, full: 0.75 };
const TEMPLE_Z_MM = { start: -16, underCover: -30 };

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

/** The planes and the image have the size of the frame's layer. */
interface Occluders {
  /** Opacity of a fringe or a head covering. */
  readonly cover: Plane;
  readonly headDepth: Plane;
  readonly background: Image;
  readonly ears: readonly Ear[];
  readonly pixelsPerMm: number;
}

export function createVisibilityTest(
  scene: Scene,
  occluders: Occluders,
): FramePass["getVisibility"] {
  const { cover, headDepth, background, ears, pixelsPerMm } = occluders;
  const [red, green, blue] = background.channels.map((channel) => channel.data);
  const testSkin = createSkinTest(scene.skinColor);
  return ({ column, row, position }, depthPx) => {
    const index = row * headDepth.width + column;
    const clearanceMm = (depthPx - headDepth.data[index]) / pixelsPerMm;
    const visibility = smoothstep(HIDDEN_DEPTH_MM.hidden, HIDDEN_DEPTH_MM.visible, clearanceMm);
    if (position.z > TEMPLE_Z_MM.start) {
      if (position.y < 0 || cover.data[index] === 0) return visibility;
      const fringeWeight =
        smoothstep(FRINGE_X_MM.behind, FRINGE_X_MM.inFront, Math.abs(position.x)) *
        smoothstep(FRINGE_CLEARANCE_MM.behind, FRINGE_CLEARANCE_MM.inFront, clearanceMm);
      return (
        visibility *
        (1 - smoothstep(FRINGE_EDGE.none, FRINGE_EDGE.full, fringeWeight * cover.data[index]))
      );
    }

    // A temple lies on short hair, but passes under whatever covers the ear.
    const { restPoint, isVisible } = ears[position.x < 0 ? 0 : 1];
    const bareness = isVisible
      ? 1
      : testSkin(red[index], green[index], blue[index]) * (1 - cover.data[index]);
    return (
      visibility *
      lerp(1, bareness, smoothstep(TEMPLE_Z_MM.start, TEMPLE_Z_MM.underCover, position.z)) *
      smoothstep(EAR_FADE_MM.hidden, EAR_FADE_MM.visible, position.z - restPoint.z)
    );
  };
}
