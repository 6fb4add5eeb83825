/**
 * A frame parts the hair that it meets: some strands fall in front of it and the others behind.
 * The share in front grows with the depth into the hair, and the brightest strands come first.
 */
import { Vector2, Vector3 } from "three";
import { blurPlane } from "../image/blur";
import { computeInsetMm } from "../image/distance";
import { readImage, readPhotoGreen } from "../image/photo";
import { createPlane, generatePlane, samplePlane, type Plane } from "../image/plane";
import { sampleNoise2D } from "../math/noise";
import { clamp, evaluateCurve, lerp, smoothstep, type Curve } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { getPhotoToGrid, type Viewport } from "../scene/viewport";
import type { FrameCamera } from "./frame-camera";

/** Returns the opacity of the hair in front of a frame-space point. */
export type HairOcclusion = (position: Vector3) => number;

const DENSITY_BY_DEPTH_MM: Curve = [
  [0, 0],
  [3, 0.36],
  [8, 0.56],
  [16, 0.7],
  [28, 0.85],
];
/** Closes the gaps that sheen and shadow leave in the cover. */
const COVER_SIGMA_MM = 2.5;
/** Hair that is lower than this in frame space hangs behind the lens. */
const FRINGE_Y_MM = { behind: -10, inFront: 12 };
/** The tips of a blunt fringe form a level edge, which is not the direction of its strands. */
const MIN_STRAND_DEPTH_MM = 3;
const NOISE_ENERGY = 4e-4;
const DIRECTION_SIGMA_MM = 7;
/** The coherence with which hair is assumed to hang straight down. */
const GRAVITY_COHERENCE = 0.04;
const MAX_STRAND_SLOPE = 1.8;
/** A strand is identified by the x at which it crosses this height of frame space. */
const REFERENCE_Y_MM = 15;
const STRAND_LENGTH_MM = 30;
const STRAND_OCTAVES = [
  { cyclesPerMm: 0.2, amplitude: 0.22 },
  { cyclesPerMm: 0.75, amplitude: 0.3 },
];
const PERIOD_PX = { aliased: 1, resolved: 3 };
const RIDGE_RADIUS_MM = 2;
const RIDGE_STEPS_MM = [-4, -2, 0, 2, 4];
/** The sRGB contrast of a strand that lies on top, and how far that raises the density. */
const FULL_RIDGE_CONTRAST = 0.05;
const RIDGE_AMPLITUDE = 0.22;
const STRAND_EDGES = { behind: 0.3, inFront: 0.75 };
/** Single hairs between the strands, per unit of density. */
const FINE_HAIR_OPACITY = 0.35;
/** The frame stays faintly visible, so that the eye joins its pieces. */
const MAX_OPACITY = 0.93;
const MIN_OPAQUE_DENSITY = 0.2;

/** Returns the change of x per unit of height along the strands, from the structure tensor. */
function measureStrandSlopes(scene: Scene, viewport: Viewport, depthMm: Plane): Plane {
  const { headToImage, pixelsPerMm } = viewport.head;
  const { width, data } = readImage(scene.photo, viewport).channels[1];
  // The gradient as a vector at twice its angle, so that the two sides of a strand add up.
  const doubled = [createPlane(viewport), createPlane(viewport)];
  for (let index = width; index < data.length - width; index++) {
    if (depthMm.data[index] < MIN_STRAND_DEPTH_MM) continue;
    const x = data[index + 1] - data[index - 1];
    const y = data[index + width] - data[index - width];
    const energy = x * x + y * y + NOISE_ENERGY;
    doubled[0].data[index] = (x * x - y * y) / energy;
    doubled[1].data[index] = (2 * x * y) / energy;
  }
  const [cosines, sines] = doubled.map(
    (plane) => blurPlane(plane, DIRECTION_SIGMA_MM * pixelsPerMm).data,
  );
  const [rightX, rightY] = headToImage.elements;
  const rollRad = Math.atan2(rightY, rightX);
  return generatePlane(depthMm, (index) => {
    if (depthMm.data[index] === 0) return 0;
    const leanRad = Math.atan2(sines[index], GRAVITY_COHERENCE + cosines[index]) / 2;
    return clamp(Math.tan(leanRad - rollRad), -MAX_STRAND_SLOPE, MAX_STRAND_SLOPE);
  });
}

/** Returns by how much the photo is brighter along a strand than on both sides of it. */
function measureRidge({ photo, head }: Scene, center: Vector3, direction: Vector2): number {
  const acrossX = -direction.y * RIDGE_RADIUS_MM * head.pixelsPerMm;
  const acrossY = direction.x * RIDGE_RADIUS_MM * head.pixelsPerMm;
  let sum = 0;
  for (const stepMm of RIDGE_STEPS_MM) {
    const x = center.x + direction.x * stepMm * head.pixelsPerMm;
    const y = center.y + direction.y * stepMm * head.pixelsPerMm;
    const sides =
      readPhotoGreen(photo, x + acrossX, y + acrossY) +
      readPhotoGreen(photo, x - acrossX, y - acrossY);
    sum += readPhotoGreen(photo, x, y) - sides / 2;
  }
  return sum / RIDGE_STEPS_MM.length;
}

/** `cover` is the opacity of the hair on `viewport`, and `camera` projects to the photo. */
export function createHairOcclusion(
  scene: Scene,
  camera: FrameCamera,
  viewport: Viewport,
  cover: Plane,
): HairOcclusion {
  const { pixelsPerMm } = viewport.head;
  const depthMm = computeInsetMm(blurPlane(cover, COVER_SIGMA_MM * pixelsPerMm), pixelsPerMm);
  const slopes = measureStrandSlopes(scene, viewport, depthMm);
  // Detail that is finer than the photo's pixels would alias.
  const getVisibility = (periodMm: number): number =>
    smoothstep(PERIOD_PX.aliased, PERIOD_PX.resolved, periodMm * camera.pixelsPerMm);
  const ridgeVisibility = getVisibility(RIDGE_RADIUS_MM);
  const octaves = STRAND_OCTAVES.map(({ cyclesPerMm, amplitude }) => ({
    cyclesPerMm,
    amplitude: amplitude * getVisibility(1 / cyclesPerMm),
  }));
  const photoToGrid = getPhotoToGrid(viewport);
  const photoPoint = new Vector3();
  const gridPoint = new Vector3();
  const tangent = new Vector3();
  const direction = new Vector2();
  return (position) => {
    photoPoint.copy(position).applyMatrix4(camera.frameToImage);
    const { x, y } = gridPoint.copy(photoPoint).applyMatrix4(photoToGrid);
    const density =
      evaluateCurve(DENSITY_BY_DEPTH_MM, samplePlane(depthMm, x, y)) *
      smoothstep(FRINGE_Y_MM.behind, FRINGE_Y_MM.inFront, position.y);
    if (density === 0) return 0;

    const slope = samplePlane(slopes, x, y);
    direction.copy(tangent.set(slope, 1, 0).applyMatrix4(camera.orientation)).normalize();
    const ridge = clamp(measureRidge(scene, photoPoint, direction) / FULL_RIDGE_CONTRAST, -1, 1);
    const strandXMm = position.x + slope * (REFERENCE_Y_MM - position.y);
    let level = density + RIDGE_AMPLITUDE * ridgeVisibility * ridge;
    for (const { cyclesPerMm, amplitude } of octaves) {
      level += amplitude * sampleNoise2D(strandXMm * cyclesPerMm, position.y / STRAND_LENGTH_MM);
    }
    const strandOpacity = smoothstep(STRAND_EDGES.behind, STRAND_EDGES.inFront, level);
    const opacity = lerp(FINE_HAIR_OPACITY * density, MAX_OPACITY, strandOpacity);
    return opacity * smoothstep(0, MIN_OPAQUE_DENSITY, density);
  };
}
