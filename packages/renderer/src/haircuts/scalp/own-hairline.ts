/** Carries the photographed hairline and sideburns, with their fine hairs, over to the new haircut. */
import type { HairAnalysis } from "../../hair/analyze-hair";
import type { Fill } from "../../inpainting/fill";
import { blurPlane } from "../../image/blur";
import { readImage } from "../../image/photo";
import type { Plane } from "../../image/plane";
import { resamplePlane } from "../../image/resample";
import { evaluateCurve, smoothstep, type Curve } from "../../math/scalar";
import { getCameraDirection } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { createViewport, type BoundsMm, type Viewport } from "../../scene/viewport";
import type { HaircutStyle } from "../haircut-style";
import { getHairlineDistanceMm, type Hairline } from "./hairline";
import { getPartingCover } from "./parting";
import { generateScalpPlane, SCALP_BOUNDS_MM } from "./scalp-plane";

type OwnHair = Pick<HairAnalysis, "hairMask" | "hairlineYMm" | "hasBeard" | "hasLooseHair"> & {
  readonly bust: Viewport;
};

const STRIP_BOUNDS_MM: BoundsMm = { x: [-84, 84], y: [-10, 130], z: [-30, 55] };
const MAX_PIXELS_PER_MM = 3;
const MASK_PIXELS_PER_MM = 0.5;
/** By the distance from the hairline in millimetres. */
const STRIP_OPACITY: Curve = [
  [-13, 0],
  [-6, 1],
  [3, 1],
  [14, 0],
];
/** Hair this far in front of the hairline is a fringe or a stray lock, and must stay removed. */
const OVERHANG_DISTANCE_MM = -3;
const OVERHANG_SIGMA_MM = 11;
const MAX_OVERHANG_COVERAGE = 0.07;
/** Cosines to the camera between which the strip fades out toward the outline of the skull. */
const GRAZING_COSINES = { min: 0.08, max: 0.35 };
/** Values of the style's fade between which the new hair is thick enough to continue the old. */
const THICKNESS_RANGE = { min: 0.3, max: 0.85 };
const SIDEBURN_BOUNDS_MM: BoundsMm = { x: [-84, 84], y: [-10, 45], z: [-50, 10] };
/** By y in millimetres: the own sideburn fades into the new sides. */
const SIDEBURN_OPACITY: Curve = [
  [8, 1],
  [24, 0.45],
  [42, 0],
];
/** By the root's z: a sideburn lies between the ear and the cheek. */
const SIDEBURN_DEPTH_OPACITY: Curve = [
  [0, 0],
  [0.12, 1],
  [0.45, 1],
  [0.6, 0],
];

function copyRegion(scene: Scene, bounds: BoundsMm, mask: Plane, maskGrid: Viewport): Fill {
  const grid = createViewport(scene, bounds, MAX_PIXELS_PER_MM);
  return { grid, image: readImage(scene.photo, grid), alpha: resamplePlane(mask, maskGrid, grid) };
}

function copyHairlineStrip(
  scene: Scene,
  { bust, hairMask }: OwnHair,
  hairline: Hairline,
  style: HaircutStyle,
): Fill {
  const coarse = createViewport(scene, SCALP_BOUNDS_MM, MASK_PIXELS_PER_MM);
  const hair = resamplePlane(hairMask, bust, coarse).data;
  const overhang = blurPlane(
    generateScalpPlane(coarse, (root, _, index) =>
      getHairlineDistanceMm(hairline, root) < OVERHANG_DISTANCE_MM ? hair[index] : 0,
    ),
    OVERHANG_SIGMA_MM * coarse.head.pixelsPerMm,
  ).data;
  const cameraDirection = getCameraDirection(scene.head);
  const alpha = generateScalpPlane(
    coarse,
    (root, point, index) =>
      evaluateCurve(STRIP_OPACITY, getHairlineDistanceMm(hairline, root)) *
      getPartingCover(root, style.parting?.xMm) *
      smoothstep(MAX_OVERHANG_COVERAGE, 0, overhang[index]) *
      smoothstep(GRAZING_COSINES.min, GRAZING_COSINES.max, root.dot(cameraDirection)) *
      smoothstep(THICKNESS_RANGE.min, THICKNESS_RANGE.max, evaluateCurve(style.fade, point.y)),
  );
  return copyRegion(scene, STRIP_BOUNDS_MM, alpha, coarse);
}

/** The sideburns join the person's beard to the new haircut. */
function copySideburns(scene: Scene): Fill {
  const coarse = createViewport(scene, SIDEBURN_BOUNDS_MM, MASK_PIXELS_PER_MM);
  const alpha = generateScalpPlane(
    coarse,
    (root, point) =>
      evaluateCurve(SIDEBURN_OPACITY, point.y) * evaluateCurve(SIDEBURN_DEPTH_OPACITY, root.z),
  );
  return copyRegion(scene, SIDEBURN_BOUNDS_MM, alpha, coarse);
}

/** Returns the parts of the person's own hair that `style` keeps. Call it before the hair is removed. */
export function copyKeptHair(
  scene: Scene,
  analysis: OwnHair,
  hairline: Hairline,
  style: HaircutStyle,
): Fill[] {
  const copies: Fill[] = [];
  // Loose hair shades its hairline, which a haircut that bares the ears would not.
  const isShaded = analysis.hasLooseHair.includes(true) && !style.coverage.coversEars;
  if (style.keepsOwnHairline && !isShaded && analysis.hairlineYMm !== undefined) {
    copies.push(copyHairlineStrip(scene, analysis, hairline, style));
  }
  if (analysis.hasBeard && !style.coverage.coversEars) copies.push(copySideburns(scene));
  return copies;
}
