/** Decides whether hair or cloth on the forehead hangs in front of a frame. */
import { Vector3 } from "three";
import { UPPER_BROW_INDICES } from "../hair/face-regions";
import { getLuminance } from "../image/color";
import { readPhotoColor } from "../image/photo";
import { samplePlane, type Plane } from "../image/plane";
import { computeMean } from "../math/statistics";
import { projectToImage } from "../scene/head";
import { getPatchPositions, type Patch } from "../scene/patches";
import type { Scene } from "../scene/scene";
import type { FrameCamera } from "./frame-camera";
import type { FramePart } from "./frame-parts";

const FOREHEAD_PATCH: Patch = { halfWidthMm: 42, halfHeightMm: 5, stepMm: 2 };
const PATCH_ABOVE_BROWS_MM = 11;
const FOREHEAD_Z_MM = 55;
/** Relative to the luminance of lit skin. Fair hair differs from skin only by its strands. */
const MAX_HAIR_LUMINANCE = 0.55;
const MIN_STRAND_CONTRAST = 0.09;
const NOISE_FLOOR = 0.05;
const STRAND_SPACING_MM = 1.5;
const MIN_COVERED_SHARE = 0.3;

/** The part of a rim above the eye, in frame space. */
const TOP_RIM_MM = { minX: 20, maxX: 50, minY: 8 };
/** A shorter hidden stretch looks like a gap in the rim, so the hair's tips go behind it. */
const MIN_COVERED_RIM_SHARE = 0.6;

/** Returns whether a cover reaches the eyebrows, from the skin that should lie above them. */
export function hasFringe({ photo, head, skinColor }: Scene): boolean {
  const browTopY = Math.max(...UPPER_BROW_INDICES.flat().map((index) => head.points[index].y));
  const center = projectToImage(head, 0, browTopY + PATCH_ABOVE_BROWS_MM, FOREHEAD_Z_MM);
  const skinLuminance = getLuminance(skinColor);
  const minStrandStep = Math.max(MIN_STRAND_CONTRAST * skinLuminance, NOISE_FLOOR);
  const coverage = getPatchPositions(head, center, FOREHEAD_PATCH).map(({ x, y }) => {
    const luminance = getLuminance(readPhotoColor(photo, x, y));
    const neighbor = getLuminance(
      readPhotoColor(photo, x + STRAND_SPACING_MM * head.pixelsPerMm, y),
    );
    const isStrand =
      Math.min(luminance, neighbor) < skinLuminance &&
      Math.abs(luminance - neighbor) > minStrandStep;
    return Number(isStrand || luminance < MAX_HAIR_LUMINANCE * skinLuminance);
  });
  return computeMean(coverage) > MIN_COVERED_SHARE;
}
/** Returns, left then right, whether the top rim passes under `cover`, a plane in `camera`'s pixels. */
export function findRimsUnderFringe(
  parts: readonly FramePart[],
  camera: FrameCamera,
  cover: Plane,
): boolean[] {
  const { minX, maxX, minY } = TOP_RIM_MM;
  const opacitiesBySide: number[][] = [[], []];
  const point = new Vector3();
  for (const { positions } of parts) {
    for (let offset = 0; offset < positions.length; offset += 3) {
      const { x, y } = point.fromArray(positions, offset);
      if (Math.abs(x) < minX || Math.abs(x) > maxX || y < minY) continue;
      point.applyMatrix4(camera.frameToImage);
      opacitiesBySide[x < 0 ? 0 : 1].push(samplePlane(cover, point.x, point.y));
    }
  }
  return opacitiesBySide.map((opacities) => computeMean(opacities) > MIN_COVERED_RIM_SHARE);
}
