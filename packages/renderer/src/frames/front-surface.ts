/** The curved surface on which the front of a frame lies. */
import { MathUtils, type BufferGeometry } from "three";

const WRAP_RADIUS_MM = 480;
const BASE_CURVE_RADIUS_MM = 130;
const PANTOSCOPIC_SLOPE = Math.tan(MathUtils.degToRad(7));
const LENS_APEX_MM = { x: 35, y: -3, z: 2 };
/** The base curve follows a cosine of this scale, which flattens toward the end piece. */
const BASE_CURVE_SCALE_MM = 16;
const BRIDGE_SMOOTHING_MM = 8;
const DIFFERENCE_STEP_MM = 0.01;

/** Returns the frame-space z of the surface: pantoscopic tilt, face-form wrap and base curve. */
export function getFrontDepth(x: number, y: number): number {
  const offsetX = Math.sqrt(x * x + BRIDGE_SMOOTHING_MM ** 2) - LENS_APEX_MM.x;
  const offsetY = y - LENS_APEX_MM.y;
  const squaredOffsetX =
    2 * BASE_CURVE_SCALE_MM ** 2 * (1 - Math.cos(offsetX / BASE_CURVE_SCALE_MM));
  const sagitta = (squaredOffsetX + offsetY * offsetY) / (2 * BASE_CURVE_RADIUS_MM);
  return LENS_APEX_MM.z + y * PANTOSCOPIC_SLOPE - (x * x) / (2 * WRAP_RADIUS_MM) - sagitta;
}

/** Bends a part that was built around z = 0 onto the surface, in place. */
export function bendToFront(geometry: BufferGeometry): BufferGeometry {
  const { position, normal } = geometry.attributes;
  for (let index = 0; index < position.count; index++) {
    const x = position.getX(index);
    const y = position.getY(index);
    const depth = getFrontDepth(x, y);
    const slopeX = (getFrontDepth(x + DIFFERENCE_STEP_MM, y) - depth) / DIFFERENCE_STEP_MM;
    const slopeY = (getFrontDepth(x, y + DIFFERENCE_STEP_MM) - depth) / DIFFERENCE_STEP_MM;
    position.setZ(index, position.getZ(index) + depth);
    normal.setX(index, normal.getX(index) - slopeX * normal.getZ(index));
    normal.setY(index, normal.getY(index) - slopeY * normal.getZ(index));
  }
  return geometry;
}
