/**
 * Finds what shows of the eyes and eyebrows by casting rays outward from them. Where a ray meets
 * bare skin, the feature ends there; where it meets none, hair touches the feature.
 */
import { Vector3 } from "three";
import { fillLandmarkPolygon } from "../hair/face-regions";
import { createPlane, getPixelIndex, samplePlane, type Plane } from "../image/plane";
import { computePolygonInsetMm } from "../image/polygon-distance";
import { getBrowSections, type BrowSection } from "../inpainting/eyebrow";
import { clamp, createRange } from "../math/scalar";
import { computeMean, computeQuantile } from "../math/statistics";
import { drawPolygon } from "../raster/polygon";
import type { Viewport } from "../scene/viewport";
import type { SkinModel } from "./skin-shading";
import type { Subject } from "./subject";

export interface ObservedSection extends BrowSection {
  readonly isHidden: boolean;
  /** Distance along the normal to the skin above the eyebrow. */
  readonly topMm: number;
}

/** Arrays are `[left, right]`. Planes lie on the grid of the subject's bust. */
export interface VisibleFeatures {
  readonly brows: readonly (readonly ObservedSection[])[];
  /** The fraction of each eye's contour that hair touches. */
  readonly eyeContacts: readonly number[];
  /** Distance to the features that stay; exact up to `FEATURE_REACH_MM`. */
  readonly distanceMm: Plane;
  /** 1 around the hidden sections and between hidden eyebrows: all of it is erased. */
  readonly hiddenBrowMask: Plane;
}

/** `[left, right]`: from the inner corner along the upper eyelid, and back along the lower one. */
const EYE_CONTOURS = [
  [133, 173, 157, 158, 159, 160, 161, 246, 33, 7, 163, 144, 145, 153, 154, 155],
  [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382],
];
/** Around the nose, the folds beside it and the lips, which always stay. */
const NOSE_AND_MOUTH_INDICES = [
  195, 126, 203, 206, 216, 57, 43, 106, 182, 18, 406, 335, 273, 287, 436, 426, 423, 355,
];
const FEATURE_REACH_MM = 8;
/** Lashes and make-up end within these distances of the eye's contour. */
const EYE_RAYS_MM = { inner: createRange(1, 7, 1), outer: createRange(1, 11, 1) };
const MAX_INNER_NORMAL_X = -0.4;
/** What stays around the eye where hair touches it. */
const LASH_MARGIN_MM = { upper: 0.8, lower: 2.5 };
const BROW_RAY_MM = createRange(3, 9, 1);
const BROW_SECTION_COUNT = 10;
const BROW_BOTTOM_MM = 4;
const BROW_TOP_INSET_MM = 1.5;
const HIDDEN_SECTION_MM = { halfLength: 4, halfHeight: 6 };
/** A shorter visible part would make a patchwork of real and drawn hairs. */
const MIN_VISIBLE_SECTION_COUNT = 6;
/** Hair beside the temple may hide this many sections without coming near the eye. */
const TAIL_SECTION_COUNT = 2;
const MIN_TAIL_CLEARANCE_MM = 9;
const MAX_BLOND_DISTANCE_MM = 12;
/** Between the eyebrows, where the tips of a fringe gather. */
const GLABELLA_INDICES = [107, 336, 285, 417, 168, 193, 55];
const BARE_SKIN = {
  minBrightness: 0.72,
  maxHairProbability: 0.6,
  maxStrandAngleDeg: 55,
  minLengthMm: 2,
};

type RayCaster = (origin: Vector3, direction: Vector3, stepsMm: number[]) => number | undefined;

/** The caster returns the first of `stepsMm` at which a head-space ray meets bare skin. */
function createRayCaster(
  { bust, hairMask, hairDistanceMm, isBald }: Subject,
  model: SkinModel,
): RayCaster {
  const point = new Vector3();
  const isBare = (origin: Vector3, direction: Vector3, stepMm: number) => {
    point.copy(origin).addScaledVector(direction, stepMm).applyMatrix4(bust.head.headToImage);
    const index = getPixelIndex(bust, point.x, point.y);
    if (model.blondMask.data[index] === 1 && hairDistanceMm.data[index] < MAX_BLOND_DISTANCE_MM)
      return false;
    return (
      samplePlane(model.brightness, point.x, point.y) > BARE_SKIN.minBrightness &&
      model.strandAnglesDeg.data[index] < BARE_SKIN.maxStrandAngleDeg &&
      (isBald || samplePlane(hairMask, point.x, point.y) < BARE_SKIN.maxHairProbability)
    );
  };
  return (origin, direction, stepsMm) =>
    stepsMm.find(
      (stepMm) =>
        isBare(origin, direction, stepMm) &&
        isBare(origin, direction, stepMm + BARE_SKIN.minLengthMm),
    );
}

function observeBrow(
  { bust: { head }, hairDistanceMm }: Subject,
  sideIndex: number,
  castRay: RayCaster,
): ObservedSection[] {
  const sections = getBrowSections(head, sideIndex, BROW_SECTION_COUNT);
  const topsMm = sections.map(({ center, normal }, index) => {
    const { x, y } = center.clone().applyMatrix4(head.headToImage);
    // A temple can be too dark for bare skin without any hair on it.
    const isClearTail =
      index >= sections.length - TAIL_SECTION_COUNT &&
      samplePlane(hairDistanceMm, x, y) > MIN_TAIL_CLEARANCE_MM;
    return castRay(center, normal, BROW_RAY_MM) ?? (isClearTail ? BROW_RAY_MM[0] : undefined);
  });
  const isVisible = topsMm.map((topMm) => topMm !== undefined);
  // Only a long run of visible sections stays, and it must begin near the head of the eyebrow.
  const start = isVisible.indexOf(true);
  const end = [...isVisible, false].indexOf(false, start);
  const isRunKept = start >= 0 && start <= 1 && end - start >= MIN_VISIBLE_SECTION_COUNT;
  return sections.map((section, index) => ({
    topMm: topsMm[index] ?? 0,
    isHidden: !isRunKept || index < start || index >= end,
    ...section,
  }));
}

export function isUnderFringe(sections: readonly ObservedSection[]): boolean {
  return sections.slice(0, -TAIL_SECTION_COUNT).some(({ isHidden }) => isHidden);
}

/** Returns the head-space outline of the eye with its lashes and make-up. */
function observeEye(
  { head }: Viewport,
  sideIndex: number,
  castRay: RayCaster,
  isNearHair: boolean,
) {
  const contour = EYE_CONTOURS[sideIndex].map((index) => head.points[index]);
  const sign = sideIndex === 0 ? -1 : 1;
  const getNeighbors = <Item>(items: readonly Item[], index: number) =>
    [-1, 0, 1].map((offset) => items[(index + offset + items.length) % items.length]);
  const normals = contour.map((_, index) => {
    const [previous, , next] = getNeighbors(contour, index);
    return new Vector3(sign * (previous.y - next.y), sign * (next.x - previous.x), 0).normalize();
  });
  const hitsMm = contour.map((point, index) => {
    const isInner = sign * normals[index].x < MAX_INNER_NORMAL_X;
    const stepsMm = isInner ? EYE_RAYS_MM.inner : EYE_RAYS_MM.outer;
    return castRay(point, normals[index], stepsMm) ?? (isNearHair ? undefined : stepsMm.at(-1));
  });
  const marginsMm = hitsMm.map(
    (hitMm, index) => hitMm ?? LASH_MARGIN_MM[index < contour.length / 2 ? "upper" : "lower"],
  );
  return {
    contact: computeMean(hitsMm.map((hitMm) => Number(hitMm === undefined))),
    center: contour[0].clone().lerp(contour[contour.length / 2], 0.5),
    outline: contour.map((point, index) =>
      point
        .clone()
        .addScaledVector(normals[index], computeQuantile(getNeighbors(marginsMm, index), 0.5)),
    ),
  };
}

function projectPoints({ head }: Viewport, points: readonly Vector3[]): Vector3[] {
  return points.map((point) => point.clone().applyMatrix4(head.headToImage));
}

/** Unlike a distance transform, it resolves the edges of head-space `polygons` below a pixel. */
function computePolygonDistanceMm(viewport: Viewport, polygons: readonly Vector3[][]): Plane {
  const { pixelsPerMm } = viewport.head;
  const distanceMm = createPlane(viewport, FEATURE_REACH_MM);
  for (const polygon of polygons) {
    const outline = projectPoints(viewport, polygon);
    const insetMm = computePolygonInsetMm(viewport, outline, pixelsPerMm, FEATURE_REACH_MM).data;
    for (let index = 0; index < insetMm.length; index++) {
      distanceMm.data[index] = clamp(-insetMm[index], 0, distanceMm.data[index]);
    }
  }
  return distanceMm;
}

function createHiddenBrowMask(viewport: Viewport, brows: readonly ObservedSection[][]): Plane {
  const isGlabellaHidden = brows.some(([head]) => head.isHidden);
  const mask = isGlabellaHidden
    ? fillLandmarkPolygon(viewport, GLABELLA_INDICES)
    : createPlane(viewport);
  for (const { center, tangent, normal, isHidden } of brows.flat()) {
    if (!isHidden) continue;
    const corners = [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ].map(([along, across]) =>
      center
        .clone()
        .addScaledVector(tangent, along * HIDDEN_SECTION_MM.halfLength)
        .addScaledVector(normal, across * HIDDEN_SECTION_MM.halfHeight),
    );
    drawPolygon(mask, projectPoints(viewport, corners));
  }
  return mask;
}

export function findVisibleFeatures(subject: Subject, model: SkinModel): VisibleFeatures {
  const { bust } = subject;
  const castRay = createRayCaster(subject, model);
  const brows = EYE_CONTOURS.map((_, sideIndex) => observeBrow(subject, sideIndex, castRay));
  const eyes = brows.map((sections, sideIndex) =>
    observeEye(bust, sideIndex, castRay, isUnderFringe(sections)),
  );
  // The skin between an eye and the visible part of its eyebrow stays too.
  const orbits = brows.map((sections, sideIndex) => {
    const visible = sections.filter(({ isHidden }) => !isHidden);
    const getEdge = ({ center, normal }: BrowSection, heightMm: number) =>
      center.clone().addScaledVector(normal, heightMm);
    return [
      eyes[sideIndex].center,
      ...visible.slice(0, 1).map((section) => getEdge(section, -BROW_BOTTOM_MM)),
      ...visible.map((section) => getEdge(section, section.topMm - BROW_TOP_INSET_MM)),
      ...visible.slice(-1).map((section) => getEdge(section, -BROW_BOTTOM_MM)),
    ];
  });
  const noseAndMouth = NOSE_AND_MOUTH_INDICES.map((index) => bust.head.points[index]);
  return {
    brows,
    eyeContacts: eyes.map(({ contact }) => contact),
    distanceMm: computePolygonDistanceMm(bust, [
      noseAndMouth,
      ...orbits,
      ...eyes.map(({ outline }) => outline),
    ]),
    hiddenBrowMask: createHiddenBrowMask(bust, brows),
  };
}
