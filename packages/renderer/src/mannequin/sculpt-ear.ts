/** An ear as a tilted oval plate with a rim, an inner ridge and a bowl. Units are millimetres. */
import { evaluateGaussian, smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";

const CENTER = { x: 79.5, y: 7, z: -32 };
const HALF_WIDTH = 11.5;
const HALF_HEIGHT = 29;
/** The top of the ear leans outward and is wider than the lobe. */
const LEAN_SLOPE = 0.17;
const TAPER = 0.16;
const SWEEP_SLOPE = 0.5;
const EDGE_THICKNESS = 3;
/** Radii and sigmas are fractions of the oval. */
const HELIX = { radius: 0.87, sigma: 0.11, height: 2.6 };
const ANTIHELIX = { radius: 0.48, sigma: 0.11, height: 1.8 };
const CONCHA = { along: -0.12, sigma: 0.27, height: -5 };
const LOBE = { along: -0.72, sigma: 0.3, height: 2 };

/** Returns the head-space z of the ear at (x, y), or `FAR_DEPTH` beside it. */
export function getEarDepth(signedX: number, y: number): number {
  const along = (y - CENTER.y) / HALF_HEIGHT;
  if (Math.abs(along) >= 1) return FAR_DEPTH;
  const offsetX = Math.abs(signedX) - CENTER.x - LEAN_SLOPE * (y - CENTER.y);
  const across = offsetX / (HALF_WIDTH * (1 + TAPER * along));
  const radius = Math.hypot(across, along);
  if (radius >= 1) return FAR_DEPTH;

  const plate = CENTER.z - SWEEP_SLOPE * offsetX + EDGE_THICKNESS * Math.sqrt(1 - radius ** 8);
  const ridges = [HELIX, ANTIHELIX].reduce(
    (sum, ridge) => sum + ridge.height * evaluateGaussian(radius - ridge.radius, ridge.sigma),
    0,
  );
  const bumps = [CONCHA, LOBE].reduce(
    (sum, bump) =>
      sum + bump.height * evaluateGaussian(Math.hypot(across, along - bump.along), bump.sigma),
    0,
  );
  return plate + ridges * smoothstep(LOBE.along, CONCHA.along, along) + bumps;
}
