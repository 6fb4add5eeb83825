/** Flat metal parts and the nose pad of the half of a frame with x >= 0. */
import { Euler, Matrix4, Vector2, type BufferGeometry, type Vector3Tuple } from "three";
import type { Point } from "../image/plane";
import type { FrameStyle, WireStyle } from "./frame-styles";
import { parsePath } from "./outline";
import {
  createEllipsoid,
  interpolatePath,
  sweepOutline,
  sweepProfile,
  X_AXIS,
  Y_AXIS,
} from "./sweep";

/** Distance from the front to the hinge of a metal temple. */
export const END_PIECE_DEPTH_MM = 7;

const SEGMENT_COUNT = 12;
const RIM_HALF_DEPTH_MM = 1.1;
const BAR_HALF_DEPTH_MM = 0.9;
const END_PIECE_RADII_MM = [1.4, 0.8] as const;
const END_PIECE_BEND_MM = 2.2;
const HINGE_RADII_MM = [1.3, 1.9, 1.5] as const;
const DRILL_INSET_MM = 4.5;
const SCREW_RADII_MM = [1.3, 1.3, 1] as const;

const PAD_ANCHOR_MM = new Vector2(8, -2);
/** The arm and the pad are placed relative to the point of the lens nearest to the anchor. */
const PAD_ARM_PATH_MM: Vector3Tuple[] = [
  [0, 0, -0.5],
  [-0.8, 0.4, -2.5],
  [-0.6, -2, -4],
  [-0.8, -4.5, -4.2],
];
const PAD_TRANSFORM = new Matrix4()
  .makeRotationFromEuler(new Euler(0, 0.8, 0.33, "ZYX"))
  .setPosition(-1, -5, -4.5);
const PAD_ARM_RADII_MM = [0.45, 0.45] as const;
const PAD_CORE_RADII_MM = [1.1, 2.1, 1.15] as const;
const PAD_RADII_MM = [3.2, 6, 0.8] as const;

function findNearestPoint(outline: readonly Vector2[], target: Point): Vector2 {
  return outline.reduce((nearest, point) =>
    point.distanceTo(target) < nearest.distanceTo(target) ? point : nearest,
  );
}

function moveToPadAnchor(geometry: BufferGeometry, lens: readonly Vector2[]): BufferGeometry {
  const { x, y } = findNearestPoint(lens, PAD_ANCHOR_MM);
  return geometry.translate(x, y, 0);
}

function buildPadMount(lens: readonly Vector2[]): BufferGeometry[] {
  const arm = sweepProfile(
    interpolatePath(PAD_ARM_PATH_MM, SEGMENT_COUNT),
    X_AXIS,
    () => PAD_ARM_RADII_MM,
  );
  const core = createEllipsoid(PAD_CORE_RADII_MM).applyMatrix4(PAD_TRANSFORM);
  return [moveToPadAnchor(arm, lens), moveToPadAnchor(core, lens)];
}

function buildEndPiece(startX: number, { x, y }: Point): BufferGeometry[] {
  const controlPoints: Vector3Tuple[] = [
    [startX, y, 0],
    [x - END_PIECE_BEND_MM, y, 0],
    [x, y, -END_PIECE_BEND_MM],
    [x, y, -END_PIECE_DEPTH_MM],
  ];
  return [
    sweepProfile(interpolatePath(controlPoints, SEGMENT_COUNT), Y_AXIS, () => END_PIECE_RADII_MM),
    createEllipsoid(HINGE_RADII_MM).translate(x, y, -END_PIECE_DEPTH_MM),
  ];
}

function buildScrew({ x, y }: Point): BufferGeometry {
  return createEllipsoid(SCREW_RADII_MM).translate(x, y, RIM_HALF_DEPTH_MM);
}

export function buildWireParts(
  { hingeMm, acetate }: FrameStyle,
  wire: WireStyle,
  lens: readonly Vector2[],
): BufferGeometry[] {
  const bars = wire.barPaths.map(parsePath);
  const isRimless = wire.rimRadiusMm === 0;
  const endPieceX = findNearestPoint(lens, hingeMm).x - (isRimless ? DRILL_INSET_MM : 0);
  const lensMounts = isRimless
    ? [buildScrew(bars[0][bars[0].length - 1]), buildScrew({ x: endPieceX, y: hingeMm.y })]
    : [sweepOutline(lens, RIM_HALF_DEPTH_MM, wire.rimRadiusMm)];
  return [
    ...bars.map((bar) => sweepOutline(bar, BAR_HALF_DEPTH_MM, wire.barRadiusMm)),
    ...lensMounts,
    ...(acetate ? [] : buildEndPiece(endPieceX, hingeMm)),
    ...buildPadMount(lens),
  ];
}

export function buildNosePad(lens: readonly Vector2[]): BufferGeometry {
  return moveToPadAnchor(createEllipsoid(PAD_RADII_MM).applyMatrix4(PAD_TRANSFORM), lens);
}
