/**
 * Finds what shows of the eyes and eyebrows by casting rays outward from them. Where a ray meets
 * bare skin, the feature ends there; where it meets none, hair touches the feature.
 */
import { Vector3 } from "three";
import { createPlane, type Plane } from "../../image/plane";
import { computePolygonInsetMm } from "../../image/polygon-distance";
import type { BrowSection } from "../../inpainting/eyebrow";
import { clamp, createRange } from "../../math/scalar";
import { computeMean, computeQuantile } from "../../math/statistics";
import { drawPolygon } from "../../raster/polygon";
import { EYE_CONTOURS } from "../../scene/face-mesh";
import { fillLandmarkPolygon } from "../../scene/face-regions";
import type { Viewport } from "../../scene/viewport";
import type { Subject } from "../subject";
import { createRayCaster, type RayCaster } from "./bare-skin-rays";
import type { SkinModel } from "./skin-shading";
import { isUnderFringe, observeEyebrows, type ObservedSection } from "./visible-eyebrows";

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
const BROW_BOTTOM_MM = 4;
const BROW_TOP_INSET_MM = 1.5;
const HIDDEN_SECTION_MM = { halfLength: 4, halfHeight: 6 };
/** The glabella, where the tips of a fringe gather. */
const BETWEEN_BROWS_INDICES = [107, 336, 285, 417, 168, 193, 55];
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
  const isGlabellaHidden = brows.some(([innermost]) => innermost.isHidden);
  const mask = isGlabellaHidden
    ? fillLandmarkPolygon(viewport, BETWEEN_BROWS_INDICES)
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
  const brows = observeEyebrows(subject, castRay);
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
