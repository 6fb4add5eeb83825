/** A flat layer of hair colour on the scalp and inside the outline, in place of the inner strands. */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { compositeColor } from "../image/compositor";
import { generatePlane, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import { subsamplePlane } from "../image/subsample";
import { clamp, evaluateCurve, lerp, smoothstep } from "../math/scalar";
import { getCameraDirection } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, type Viewport } from "../scene/viewport";
import type { HairMass } from "./emission/hair-mass";
import type { GrownHair } from "./grow-strands";
import type { HaircutStyle } from "./haircut-style";
import type { Hairline } from "./scalp/hairline";
import { getPartingCover } from "./scalp/parting";
import { getFollicleDensity } from "./scalp/roots";
import { generateScalpPlane } from "./scalp/scalp-plane";

const MAX_PIXELS_PER_MM = 0.6;
/** A dense underlay begins further behind the hairline, where the hair hides its edge. */
const SETBACK_EXPONENT = 6;
const SCALP_EDGE_SIGMA_PX = 0.5;
/** The underlay fades out between these heights, where the skull passes behind the cheeks. */
const LOWER_EDGE_Y_MM = { min: 10, max: 32 };

/** Shares of a neighbourhood, occupied at all and by hair, between which the backing fades in. */
const FILL_RANGE = { min: 0.8, max: 0.98 };
const HAIR_RANGE = { min: 0.1, max: 0.3 };

function computeScalpAlpha(viewport: Viewport, style: HaircutStyle, hairline: Hairline): Plane {
  const { scalpOpacity, fade, parting } = style;
  const cameraDirection = getCameraDirection(viewport.head);
  const alpha = generateScalpPlane(viewport, (root, point) => {
    const density = getFollicleDensity(hairline, root);
    if (density === 0) return 0;
    const edgeFade = smoothstep(LOWER_EDGE_Y_MM.min, LOWER_EDGE_Y_MM.max, point.y);
    const thickness = density * edgeFade * evaluateCurve(fade, point.y);
    const opacity =
      scalpOpacity *
      density ** (SETBACK_EXPONENT * scalpOpacity) *
      thickness *
      thickness *
      getPartingCover(root, parting?.xMm);
    // A ray at a grazing angle passes through more hair.
    const slant = 1 - clamp(root.dot(cameraDirection));
    return lerp(opacity, opacity * (2 - opacity), slant * slant);
  });
  return blurPlane(alpha, SCALP_EDGE_SIGMA_PX);
}

function computeBackingAlpha({ hairShare, filledShare }: HairMass): Plane {
  return generatePlane(
    hairShare,
    (index) =>
      smoothstep(FILL_RANGE.min, FILL_RANGE.max, filledShare.data[index]) *
      smoothstep(HAIR_RANGE.min, HAIR_RANGE.max, hairShare.data[index]),
  );
}

/** Keeps the background from showing through the mass of hair beyond the head. */
function addBacking(alpha: Plane, hair: GrownHair): void {
  const { data } = alpha;
  const backing = resizePlane(computeBackingAlpha(hair.mass), alpha).data;
  const person = subsamplePlane(hair.occluder.alpha, alpha, 1).data;
  for (let index = 0; index < data.length; index++) {
    data[index] = Math.min(1, data[index] + backing[index] * (1 - person[index]));
  }
}

export function paintUnderlay(
  scene: Scene,
  hair: GrownHair,
  style: HaircutStyle,
  hairline: Hairline,
  color: Rgb,
): void {
  const viewport = createRegionViewport(scene.head, hair.viewport.region, MAX_PIXELS_PER_MM);
  const alpha = computeScalpAlpha(viewport, style, hairline);
  if (!style.isClipped) addBacking(alpha, hair);
  compositeColor(scene.photo, viewport, color, alpha);
}
