/** The surroundings of one ear as a viewport, with the ear's own coordinates at each pixel. */
import { Box3 } from "three";
import { OUTLINE_Z_MM } from "../../hair/bust";
import { createPlane, type Plane } from "../../image/plane";
import { computePolygonInsetMm } from "../../image/polygon-distance";
import { resamplePlane } from "../../image/resample";
import type { Matte } from "../../inpainting/fill";
import { lerp, smoothstep } from "../../math/scalar";
import { computeCoronalCoordinates } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../../scene/viewport";
import type { Ear } from "./ear-outline";
import { getEarAcross } from "./ear-template";
import { projectOutline, SIDES } from "../outline-fitting";
import type { Subject } from "../subject";

export interface EarView {
  readonly ear: Ear;
  readonly viewport: Viewport;
  /** Fractions of the ear's width and height. */
  readonly across: Float32Array;
  readonly up: Float32Array;
  /** Signed distance to the ear's outline: positive inside, and at least `-EAR_MARGIN_MM`. */
  readonly insetMm: Float32Array;
  readonly headMask: Float32Array;
  /** 1 on the ear and slightly beyond its outline, which the background then trims. */
  readonly coverage: Plane;
}

export const EAR_MARGIN_MM = 5;
/** Nearer to its outline, an ear is mixed with what lies behind it. */
export const EAR_EDGE_MM = 1.5;
const OVERSHOOT_MM = 2.25;
const FEATHER_MM = 0.75;
/** Values of the head mask: the cheek hides the ear's root, and merges softly with the lobe. */
const HEAD_EDGE = { opaque: 0.36, transparent: 0.72, lobeTransparent: 0.92 };
const LOBE_HEIGHT_FRACTION = 0.3;

/** Returns the index in `matte` of a photo pixel of the view's region, or -1 outside the matte. */
export function getMatteIndex(
  { viewport }: EarView,
  { region }: Matte,
  pixelIndex: number,
): number {
  const { left, top, width } = viewport.region;
  const column = left - region.left + (pixelIndex % width);
  const row = top - region.top + Math.floor(pixelIndex / width);
  const isInside = column >= 0 && row >= 0 && column < region.width && row < region.height;
  return isInside ? row * region.width + column : -1;
}

export function createEarView(
  { head, photo }: Scene,
  subject: Subject,
  ear: Ear,
  maxPixelsPerMm = Infinity,
): EarView {
  const bounds = new Box3()
    .setFromPoints(projectOutline({ head }, ear.outline, ear.side))
    .expandByScalar(EAR_MARGIN_MM * head.pixelsPerMm);
  const viewport = createRegionViewport(head, getEnclosingRegion(bounds, photo), maxPixelsPerMm);
  const { x, y } = computeCoronalCoordinates(viewport.head, viewport, OUTLINE_Z_MM);
  const polygon = projectOutline(viewport, ear.outline, ear.side);
  const { pixelsPerMm } = viewport.head;
  const insetMm = computePolygonInsetMm(viewport, polygon, pixelsPerMm, EAR_MARGIN_MM).data;
  const headMask = resamplePlane(subject.headMask, subject.bust, viewport).data;
  const across = new Float32Array(insetMm.length);
  const up = new Float32Array(insetMm.length);
  const coverage = createPlane(viewport);
  // Beside short hair, the new background ends above the lobe.
  const isLobeTrimmed = subject.hasLongHair[SIDES.indexOf(ear.side)];
  for (let index = 0; index < insetMm.length; index++) {
    across[index] = getEarAcross(ear, ear.side * x.data[index], y.data[index]);
    up[index] = (y.data[index] - ear.bottomYMm) / (ear.topYMm - ear.bottomYMm);
    const lobe = smoothstep(LOBE_HEIGHT_FRACTION, 0, up[index]);
    const transparent = lerp(HEAD_EDGE.transparent, HEAD_EDGE.lobeTransparent, lobe);
    const overshootMm = OVERSHOOT_MM * (isLobeTrimmed ? 1 : 1 - lobe);
    coverage.data[index] =
      smoothstep(-FEATHER_MM, FEATHER_MM, insetMm[index] + overshootMm) *
      smoothstep(transparent, HEAD_EDGE.opaque, headMask[index]);
  }
  return { ear, viewport, across, up, insetMm, headMask, coverage };
}
