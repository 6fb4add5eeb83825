/** Draws an eyebrow hair by hair: short arcs in a herringbone flow, accumulated as optical depth. */
import { Box3, CatmullRomCurve3, MathUtils, Vector3 } from "three";
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeColor, compositeShadow } from "../image/compositor";
import { createPlane, generatePlane, multiplyPlanes, type Plane, type Point } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { createRandom, sampleNormal, type Random } from "../math/random";
import { evaluateCurve, lerp, type Curve } from "../math/scalar";
import { LOWER_BROW_INDICES, UPPER_BROW_INDICES } from "../scene/face-regions";
import type { Head } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../scene/viewport";
import type { Fill } from "./fill";

export interface BrowShape {
  /** Height of the eyebrow above the axis that the landmarks give. */
  readonly offsetMm: number;
  /** Added to `offsetMm` halfway along the eyebrow. */
  readonly archMm: number;
  /** At the thickest point. */
  readonly thicknessMm: number;
}

/** A head-space point of an eyebrow's axis, with unit vectors toward its tail and its upper edge. */
export interface BrowSection {
  readonly center: Vector3;
  readonly tangent: Vector3;
  readonly normal: Vector3;
}

export const AVERAGE_BROW: BrowShape = { offsetMm: 0, archMm: 0, thicknessMm: 6 };

/** Per pair of landmarks: where the axis runs, from the lower (0) to the upper one (1). */
const AXIS_FRACTIONS = [0.35, 0.42, 0.5, 0.55, 0.55];
const SECTION_COUNT = 64;
const HAIRS_PER_SECTION = 5;
const MARGIN_MM = 14;

/** The curves are over the position along the axis, from the head (0) to the tail (1). */
const THICKNESS_CURVE: Curve = [
  [0, 0.85],
  [0.15, 1],
  [0.55, 0.8],
  [0.8, 0.52],
  [1, 0.2],
];
const OPTICAL_DEPTH_CURVE: Curve = [
  [0, 0.3],
  [0.12, 0.8],
  [0.35, 1.05],
  [0.7, 1],
  [1, 0.7],
];
/** The angle between a hair on the axis and the axis. */
const FLOW_CURVE_DEG: Curve = [
  [0, 75],
  [0.12, 42],
  [0.3, 14],
  [0.6, 2],
  [1, 0],
];
/** Hairs at both edges lean toward the axis by this angle. */
const CONVERGENCE_DEG = 17;
const FLOW_SIGMA_DEG = 8;
/** A hair's tip has turned toward the tail by this fraction of its root's angle. */
const HAIR_BEND = 0.45;
const HAIR_LENGTH_MM = [3.5, 7] as const;
const SAMPLES_PER_HAIR = 14;
const ROOT_SIGMA_MM = 0.55;
/** Fine hair and the shadow on the skin: a warm, blurred copy of the hairs. */
const UNDERTONE_SIGMA_MM = 1.9;
const UNDERTONE_ABSORPTION: Rgb = [0.36, 0.46, 0.52];

/** Returns `count` evenly spaced sections, from the head of the eyebrow to its tail. */
export function getBrowSections({ points }: Head, sideIndex: number, count: number): BrowSection[] {
  const axis = new CatmullRomCurve3(
    AXIS_FRACTIONS.map((fraction, index) =>
      points[LOWER_BROW_INDICES[sideIndex][index]]
        .clone()
        .lerp(points[UPPER_BROW_INDICES[sideIndex][index]], fraction),
    ),
  );
  const sign = sideIndex === 0 ? -1 : 1;
  return axis.getSpacedPoints(count - 1).map((center, index) => {
    const tangent = axis.getTangentAt(index / (count - 1));
    const normal = new Vector3(-sign * tangent.y, sign * tangent.x, 0).normalize();
    return { center, tangent, normal };
  });
}

/** Distributes `amount` bilinearly over the four pixels around a point. */
function splatPoint({ width, height, data }: Plane, { x, y }: Point, amount: number): void {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  if (column < 0 || row < 0 || column >= width - 1 || row >= height - 1) return;
  const right = x - 0.5 - column;
  const lower = y - 0.5 - row;
  const index = row * width + column;
  data[index] += amount * (1 - right) * (1 - lower);
  data[index + 1] += amount * right * (1 - lower);
  data[index + width] += amount * (1 - right) * lower;
  data[index + width + 1] += amount * right * lower;
}

function accumulateHairs(
  viewport: Viewport,
  sections: readonly BrowSection[],
  shape: BrowShape,
  random: Random,
): Plane {
  const { headToImage, pixelsPerMm } = viewport.head;
  const depth = createPlane(viewport);
  const spacingMm = sections[0].center.distanceTo(sections[1].center);
  const point = new Vector3();
  sections.forEach(({ center, tangent, normal }, sectionIndex) => {
    const position = sectionIndex / (sections.length - 1);
    const thicknessMm = shape.thicknessMm * evaluateCurve(THICKNESS_CURVE, position);
    const offsetMm = shape.offsetMm + shape.archMm * Math.sin(Math.PI * position);
    const areaPx = thicknessMm * spacingMm * pixelsPerMm ** 2;
    const hairAmount = (areaPx * evaluateCurve(OPTICAL_DEPTH_CURVE, position)) / HAIRS_PER_SECTION;
    for (let hairIndex = 0; hairIndex < HAIRS_PER_SECTION; hairIndex++) {
      const across = (2 * (hairIndex + random())) / HAIRS_PER_SECTION - 1;
      const flowDeg = evaluateCurve(FLOW_CURVE_DEG, position) - CONVERGENCE_DEG * across;
      const rootAngle = MathUtils.degToRad(flowDeg + FLOW_SIGMA_DEG * sampleNormal(random));
      const lengthMm = lerp(HAIR_LENGTH_MM[0], HAIR_LENGTH_MM[1], random());
      // A few coarse hairs among many fine ones; the factor has a mean of 1.
      const amount = (3 * random() ** 2 * hairAmount) / SAMPLES_PER_HAIR;
      let alongMm = ROOT_SIGMA_MM * sampleNormal(random) - (Math.cos(rootAngle) * lengthMm) / 2;
      let acrossMm = offsetMm + ROOT_SIGMA_MM * sampleNormal(random);
      acrossMm += (across * thicknessMm - Math.sin(rootAngle) * lengthMm) / 2;
      for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_HAIR; sampleIndex++) {
        const angle = rootAngle * (1 - (HAIR_BEND * sampleIndex) / SAMPLES_PER_HAIR);
        alongMm += (Math.cos(angle) * lengthMm) / SAMPLES_PER_HAIR;
        acrossMm += (Math.sin(angle) * lengthMm) / SAMPLES_PER_HAIR;
        point.copy(center).addScaledVector(tangent, alongMm).addScaledVector(normal, acrossMm);
        splatPoint(depth, point.applyMatrix4(headToImage), amount);
      }
    }
  });
  return depth;
}

/** Draws one eyebrow with hairs of the sRGB `color`, as far as `skin` has erased it. */
export function drawEyebrow(
  scene: Scene,
  sideIndex: number,
  skin: Pick<Fill, "grid" | "alpha">,
  color: Rgb,
  shape = AVERAGE_BROW,
): void {
  const { head, photo } = scene;
  const sections = getBrowSections(head, sideIndex, SECTION_COUNT);
  const bounds = new Box3()
    .setFromPoints(sections.map(({ center }) => center.clone().applyMatrix4(head.headToImage)))
    .expandByScalar(MARGIN_MM * head.pixelsPerMm);
  const viewport = createRegionViewport(head, getEnclosingRegion(bounds, photo));
  const hairs = accumulateHairs(viewport, sections, shape, createRandom(sideIndex + 1));
  const opacity = generatePlane(viewport, (index) => 1 - Math.exp(-hairs.data[index]));
  const erased = resamplePlane(skin.alpha, skin.grid, viewport);
  const undertone = blurPlane(opacity, UNDERTONE_SIGMA_MM * head.pixelsPerMm);
  const alpha = blurPlane(opacity, scene.blurSigmaPx);
  compositeShadow(photo, viewport, multiplyPlanes(undertone, erased), UNDERTONE_ABSORPTION);
  compositeColor(photo, viewport, color, multiplyPlanes(alpha, erased));
}
