/** What hides parts of a frame: the head, the ears, hair and head coverings. */
import type { Vector3 } from "three";
import type { Image } from "../image/image";
import { getPixelIndex, type Plane, type Size } from "../image/plane";
import { sampleNoise2D } from "../math/noise";
import { lerp, smoothstep } from "../math/scalar";
import { createMesh, rasterizeMesh } from "../raster/triangles";
import { FACE_CONTOUR_INDICES, FACE_TRIANGLES } from "../scene/face-mesh";
import type { Scene } from "../scene/scene";
import { createSkinTest } from "../scene/skin-resemblance";
import type { Ear } from "./ears";
import type { FrameCamera } from "./frame-camera";
import type { FramePass } from "./frame-pass";
import type { SurfaceSample } from "./shading";

const REAR_OF_HEAD_Z_MM = -150;
/** The mesh's depth is approximate, so a part fades out only this far behind it. */
const HIDDEN_DEPTH_MM = { visible: -4, hidden: -7 };
/** A temple disappears over this range of z, relative to the ear. */
const EAR_FADE_MM = { visible: 0, hidden: -8 };
/** Hair hangs from above, so it continues across a hole in the cover up to this height. */
const MAX_COVER_HOLE_MM = 5;
/** Under a fringe, the upper outer corner is always hidden, so that no piece of it is detached. */
const CORNER_X_MM = { visible: 22, hidden: 32 };
const CORNER_Y_MM = { visible: 5, hidden: 10 };
/** Hair that is lower than this hangs behind the lens. */
const FRINGE_Y_MM = { behind: -4, inFront: 8 };
/** A half-covered rim would look transparent, so the edge of the cover is broken into strands. */
const STRANDS_PER_MM = 0.55;
const STRAND_LENGTH_MM = 25;
const STRAND_THRESHOLD_AMPLITUDE = 0.33;
const STRAND_SOFTNESS = 0.16;
const TEMPLE_Z_MM = { start: -14, underCover: -24 };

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

function getFringeOpacity(
  cover: Plane,
  { column, row, position }: SurfaceSample,
  pixelsPerMm: number,
): number {
  const cornerWeight =
    smoothstep(CORNER_X_MM.visible, CORNER_X_MM.hidden, Math.abs(position.x)) *
    smoothstep(CORNER_Y_MM.visible, CORNER_Y_MM.hidden, position.y);
  const opacity = Math.max(
    cover.data[getPixelIndex(cover, column, row)],
    cover.data[getPixelIndex(cover, column, row + MAX_COVER_HOLE_MM * pixelsPerMm)],
    cornerWeight,
  );
  const density = opacity * smoothstep(FRINGE_Y_MM.behind, FRINGE_Y_MM.inFront, position.y);
  const strand = sampleNoise2D(position.x * STRANDS_PER_MM, position.y / STRAND_LENGTH_MM);
  return smoothstep(
    -STRAND_SOFTNESS,
    STRAND_SOFTNESS,
    density - 0.5 + STRAND_THRESHOLD_AMPLITUDE * strand,
  );
}

/** The planes have the size of the frame's layer. */
export interface Occluders {
  /** Opacity of a fringe or a head covering. */
  readonly cover: Plane;
  /** Left, then right: whether the top rim, and with it the whole temple, passes under `cover`. */
  readonly isRimUnderFringe: readonly boolean[];
  /** Opacity of the hair beside the eyes that hides every part. */
  readonly sideLocks: Plane | undefined;
  readonly headDepth: Plane;
  readonly ears: readonly Ear[];
}

export function createVisibilityTest(
  scene: Scene,
  occluders: Occluders,
  background: Image,
  pixelsPerMm: number,
): FramePass["getVisibility"] {
  const { cover, isRimUnderFringe, sideLocks, headDepth, ears } = occluders;
  const [red, green, blue] = background.channels.map((channel) => channel.data);
  const testSkin = createSkinTest(scene.skinColor);
  return (sample, depthPx) => {
    const { column, row, position } = sample;
    const index = row * headDepth.width + column;
    const clearanceMm = (depthPx - headDepth.data[index]) / pixelsPerMm;
    const side = position.x < 0 ? 0 : 1;
    const lockOpacity = sideLocks ? sideLocks.data[index] : 0;
    const visibility =
      smoothstep(HIDDEN_DEPTH_MM.hidden, HIDDEN_DEPTH_MM.visible, clearanceMm) * (1 - lockOpacity);
    if (position.z > TEMPLE_Z_MM.start) {
      if (!isRimUnderFringe[side]) return visibility;
      return visibility * (1 - getFringeOpacity(cover, sample, pixelsPerMm));
    }
    if (isRimUnderFringe[side]) return 0;

    // A temple lies on short hair, but passes under whatever covers the ear.
    const { restPoint, isVisible } = ears[side];
    const bareness = isVisible ? 1 : testSkin(red[index], green[index], blue[index]);
    return (
      visibility *
      (1 - cover.data[index]) *
      lerp(1, bareness, smoothstep(TEMPLE_Z_MM.start, TEMPLE_Z_MM.underCover, position.z)) *
      smoothstep(EAR_FADE_MM.hidden, EAR_FADE_MM.visible, position.z - restPoint.z)
    );
  };
}
