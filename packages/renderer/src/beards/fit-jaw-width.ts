/**
 * The landmarks of the jaw lie outside a narrow face and inside a full one. Either leaves a beard
 * without sides, so the width of the surface is fitted to the skin.
 */
import { samplePlane, type Plane } from "../image/plane";
import { createRange, smoothstep } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { JAW_CONTOUR_INDICES } from "../scene/face-mesh";
import { projectToImage } from "../scene/head";
import type { BeardChart, BeardSurface } from "./beard-surface";

/** Between these chart heights, neither the neck nor an ear lies behind the jaw. */
const SILHOUETTE_V_MM = { min: -62, max: -20 };
const MAX_INSET_MM = 7;
const MAX_OUTSET_MM = 4;
/** The outset fades toward the ears, which it would cover. */
const OUTSET_V_RANGE = [-5, -35] as const;
const CANDIDATE_INSETS_MM = createRange(-MAX_OUTSET_MM, MAX_INSET_MM, 0.5);
const MIN_SKIN_PROBABILITY = 0.7;
/** The inset applies from not at all beside the mouth to fully on the side of the jaw. */
const INSET_U_RANGE = [32, 68] as const;

/** Returns the mean distance from the jaw's landmarks to the skin, where `x` has the sign `side`. */
function measureInsetMm({ surface, viewport }: BeardChart, skinMask: Plane, side: number): number {
  const insetsMm = JAW_CONTOUR_INDICES.filter((index) => {
    const { x: u, y: v } = surface.chartPoints[index];
    return u * side > 0 && v > SILHOUETTE_V_MM.min && v < SILHOUETTE_V_MM.max;
  }).map((index) => {
    const { x, y, z } = surface.points[index];
    const isOnSkin = (insetMm: number) => {
      const position = projectToImage(viewport.head, x - side * insetMm, y, z);
      return samplePlane(skinMask, position.x, position.y) > MIN_SKIN_PROBABILITY;
    };
    return CANDIDATE_INSETS_MM.find(isOnSkin) ?? MAX_INSET_MM;
  });
  return computeMean(insetsMm);
}

/** Returns the surface of `chart` with each side moved toward the edge of `skinMask`. */
export function fitJawWidth(chart: BeardChart, skinMask: Plane): BeardSurface {
  const { surface } = chart;
  const leftInsetMm = measureInsetMm(chart, skinMask, -1);
  const rightInsetMm = measureInsetMm(chart, skinMask, 1);
  const points = surface.points.map((point, index) => {
    const { x: u, y: v } = surface.chartPoints[index];
    const minInsetMm = -MAX_OUTSET_MM * smoothstep(...OUTSET_V_RANGE, v);
    const offsetMm = -Math.sign(u) * Math.max(minInsetMm, u < 0 ? leftInsetMm : rightInsetMm);
    return point.clone().setX(point.x + offsetMm * smoothstep(...INSET_U_RANGE, Math.abs(u)));
  });
  return { ...surface, points };
}
