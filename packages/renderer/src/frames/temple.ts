/** The temple with x > 0, from its hinge over the ear. */
import type { BufferGeometry, Vector3, Vector3Tuple } from "three";
import { lerp, smoothstep } from "../math/scalar";
import type { FrameStyle } from "./frame-styles";
import { getFrontDepth } from "./front-surface";
import { interpolatePath, sweepProfile, Y_AXIS, type ProfileRadii } from "./sweep";
import { END_PIECE_DEPTH_MM } from "./wire-parts";

const SEGMENT_COUNT = 28;
const ACETATE_HINGE_DEPTH_MM = 1.5;
/** Share of its outward travel that the temple has made halfway to the ear. */
const BOW_FRACTION = 0.55;
/** The tip, relative to the point where the temple rests on the ear. */
const TIP_PATH_MM: Vector3Tuple[] = [
  [0, 0, 0],
  [-2, -5, -16],
  [-7, -21, -36],
];
const WIRE_RADII_MM: ProfileRadii = [1.15, 0.75];
const ACETATE_TIP_RADII_MM: ProfileRadii = [2, 1.6];
const TAPER_START_FRACTION = 0.1;
const TAPER_END_FRACTION = 0.7;

function getRadii({ acetate }: FrameStyle, fraction: number): ProfileRadii {
  if (!acetate) return WIRE_RADII_MM;
  const [tipHalfHeight, halfThickness] = ACETATE_TIP_RADII_MM;
  const taper = smoothstep(TAPER_START_FRACTION, TAPER_END_FRACTION, fraction);
  return [lerp(acetate.templeHeightMm / 2, tipHalfHeight, taper), halfThickness];
}

/** `ear` is in frame space; the sign of its x is ignored. */
export function buildTemple(style: FrameStyle, ear: Vector3): BufferGeometry {
  const { x, y } = style.hingeMm;
  const z = getFrontDepth(x, y) - (style.acetate ? ACETATE_HINGE_DEPTH_MM : END_PIECE_DEPTH_MM);
  const earX = Math.abs(ear.x);
  const controlPoints: Vector3Tuple[] = [
    [x, y, z],
    [lerp(x, earX, BOW_FRACTION), (y + ear.y) / 2, (z + ear.z) / 2],
    ...TIP_PATH_MM.map((offset): Vector3Tuple => [
      earX + offset[0],
      ear.y + offset[1],
      ear.z + offset[2],
    ]),
  ];
  const path = interpolatePath(controlPoints, SEGMENT_COUNT);
  return sweepProfile(path, Y_AXIS, (fraction) => getRadii(style, fraction));
}
