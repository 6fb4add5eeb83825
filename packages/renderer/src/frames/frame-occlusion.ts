/** What hides parts of a frame: the head, the ears, hair and head coverings. */
import type { Vector3 } from "three";
import type { Image } from "../image/image";
import type { Plane, Size } from "../image/plane";
import { evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import { createMesh, FAR_DEPTH, rasterizeMesh } from "../raster/triangles";
import { FACE_CONTOUR_INDICES, FACE_TRIANGLES } from "../scene/face-mesh";
import type { Scene } from "../scene/scene";
import { createSkinTest } from "../scene/skin-resemblance";
import type { Ear } from "./ears";
import type { FrameCamera } from "./frame-camera";
import type { FramePass } from "./frame-pass";
import type { HairOcclusion } from "./hair-occlusion";

const REAR_OF_HEAD_Z_MM = -150;
/** The mesh's depth is approximate, so a part fades out only this far behind it. */
const HIDDEN_DEPTH_MM = { visible: -4, hidden: -7 };
/** A real frame rests on a wide nose, which hides the far rim only when the head turns. */
const FRONT_TOLERANCE_MM_BY_YAW_SINE: Curve = [
  [0.3, 30],
  [0.36, 2],
];
/** Beyond this yaw, the face hides the temple on its far side. */
const MIN_FAR_SIDE_SINE = 0.14;
/** A temple disappears over this range of z, relative to the ear. */
const EAR_FADE_MM = { visible: 5, hidden: -4 };
const TEMPLE_Z_MM = { start: -14, underCover: -24, hairline: -60 };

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

/** The planes have the size of the frame's layer. */
export interface Occluders {
  /** Opacity of a fringe or a head covering. */
  readonly cover: Plane;
  readonly getHairOpacity: HairOcclusion | undefined;
  /** Opacity of the hair beside the eyes that hides every part. */
  readonly sideLocks: Plane | undefined;
  readonly headDepth: Plane;
  readonly ears: readonly Ear[];
}

/** A temple lies on short hair, but passes under whatever covers the ear. */
function getSideHairTransmittance(
  ear: Ear,
  zMm: number,
  skinWeight: number,
  isOverMesh: boolean,
): number {
  if (ear.isVisible) return 1;
  const faceWeight = isOverMesh ? smoothstep(TEMPLE_Z_MM.hairline, TEMPLE_Z_MM.underCover, zMm) : 0;
  const bareness = ear.isUnderFairHair ? skinWeight * faceWeight : skinWeight;
  return lerp(1, bareness, smoothstep(TEMPLE_Z_MM.start, TEMPLE_Z_MM.underCover, zMm));
}

export function createVisibilityTest(
  scene: Scene,
  occluders: Occluders,
  background: Image,
  { orientation, pixelsPerMm }: FrameCamera,
): FramePass["getVisibility"] {
  const { cover, getHairOpacity, sideLocks, headDepth, ears } = occluders;
  const [red, green, blue] = background.channels.map((channel) => channel.data);
  const testSkin = createSkinTest(scene.skinColor);
  // Element 2 is the depth that frame space gains toward the right.
  const farSideSines = [orientation.elements[2], -orientation.elements[2]];
  const frontToleranceMm = evaluateCurve(FRONT_TOLERANCE_MM_BY_YAW_SINE, Math.max(...farSideSines));

  function getTempleVisibility({ x, z }: Vector3, index: number): number {
    const side = x < 0 ? 0 : 1;
    const skinWeight = testSkin(red[index], green[index], blue[index]);
    const isOverMesh = headDepth.data[index] > FAR_DEPTH;
    const earFade = smoothstep(EAR_FADE_MM.hidden, EAR_FADE_MM.visible, z - ears[side].restPoint.z);
    const visibility = earFade * (1 - cover.data[index]);
    if (farSideSines[side] > MIN_FAR_SIDE_SINE) {
      return isOverMesh ? 0 : visibility * (1 - skinWeight);
    }
    return visibility * getSideHairTransmittance(ears[side], z, skinWeight, isOverMesh);
  }

  return ({ column, row, position }, depthPx) => {
    const index = row * headDepth.width + column;
    const isFront = position.z > TEMPLE_Z_MM.start;
    const clearanceMm =
      (depthPx - headDepth.data[index]) / pixelsPerMm + (isFront ? frontToleranceMm : 0);
    const lockOpacity = sideLocks ? sideLocks.data[index] : 0;
    const visibility =
      smoothstep(HIDDEN_DEPTH_MM.hidden, HIDDEN_DEPTH_MM.visible, clearanceMm) * (1 - lockOpacity);
    if (!isFront) return visibility * getTempleVisibility(position, index);
    return getHairOpacity ? visibility * (1 - getHairOpacity(position)) : visibility;
  };
}
