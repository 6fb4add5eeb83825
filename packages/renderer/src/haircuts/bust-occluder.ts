/** Gives the bald person's masks a depth, so that hair can pass behind the head, ears and neck. */
import { blurPlane } from "../image/blur";
import { createPlane, generatePlane, type Plane, type Size } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { projectToImage } from "../scene/head";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import type { Viewport } from "../scene/viewport";
import type { Occluder } from "../strands/rasterize-strands";

/** A person without hair, on the grid `viewport`. */
export interface BustMasks {
  readonly viewport: Viewport;
  readonly silhouette: Plane;
  /** Ears that `silhouette` leaves out; they are added unless the haircut covers them. */
  readonly ears?: Plane;
}

/** The viewport needs this much room around the hair. Shadows fade out within it. */
export const SHADOW_MARGIN_MM = 24;

const EAR_POSITION_MM = { x: 80, y: 10, z: -8 };
const NECK_POSITION_MM = { y: -90, z: -48 };
const EARLOBE_Y_MM = -45;
/** The skull, on which sideburns grow, lies up to this far beneath the face mesh. */
const SIDEBURN_DEPTH_MM = 10;
/** The chest comes forward by this much per millimetre below the neck. */
const CHEST_SLOPE = 0.3;
/** Hanging hair fades in over the edge of the jaw and the neck, which lies in its shade. */
const SHADED_EDGE_SIGMA_MM = 1.7;
const SHADED_EDGE_THRESHOLD = 0.4;

function createSilhouette({ viewport, silhouette, ears }: BustMasks, coversEars: boolean): Plane {
  if (!coversEars) {
    if (!ears) return silhouette;
    return generatePlane(ears, (index) => Math.min(1, silhouette.data[index] + ears.data[index]));
  }
  const { data } = blurPlane(silhouette, SHADED_EDGE_SIGMA_MM * viewport.head.pixelsPerMm);
  return generatePlane(silhouette, (index) => smoothstep(SHADED_EDGE_THRESHOLD, 1, data[index]));
}

/** Returns weights that fall to 0 at both ends, except at an end that is the photo's edge. */
function createMarginFade(
  length: number,
  marginPx: number,
  fadesIn: boolean,
  fadesOut: boolean,
): Float32Array {
  return Float32Array.from({ length }, (_, index) =>
    smoothstep(
      0,
      marginPx,
      Math.min(fadesIn ? index : Infinity, fadesOut ? length - 1 - index : Infinity),
    ),
  );
}

function fadeMargins(
  { data }: Plane,
  { width, height, region, head }: Viewport,
  photo: Size,
): void {
  const marginPx = SHADOW_MARGIN_MM * head.pixelsPerMm;
  const columnWeights = createMarginFade(
    width,
    marginPx,
    region.left > 0,
    region.left + region.width < photo.width,
  );
  const rowWeights = createMarginFade(
    height,
    marginPx,
    region.top > 0,
    region.top + region.height < photo.height,
  );
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      data[row * width + column] *= rowWeights[row] * columnWeights[column];
    }
  }
}

function renderBustDepth(viewport: Viewport, alpha: Plane, faceSetbackMm: number): Plane {
  const { width, height, head } = viewport;
  const faceDepths = renderFaceDepth(viewport).data;
  const skullDepths = renderSkullDepth(viewport).data;
  const [leftEar, rightEar] = [-1, 1].map((side) =>
    projectToImage(head, side * EAR_POSITION_MM.x, EAR_POSITION_MM.y, EAR_POSITION_MM.z),
  );
  const betweenEarlobes = projectToImage(head, 0, EARLOBE_Y_MM, EAR_POSITION_MM.z);
  const neck = projectToImage(head, 0, NECK_POSITION_MM.y, NECK_POSITION_MM.z);
  const depth = createPlane(viewport, FAR_DEPTH);
  for (let row = 0; row < height; row++) {
    const bodyDepth = neck.z + CHEST_SLOPE * Math.max(0, row - neck.y);
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (alpha.data[index] === 0) continue;
      const earDepth = column < betweenEarlobes.x ? leftEar.z : rightEar.z;
      const flatDepth = row < betweenEarlobes.y ? earDepth : bodyDepth;
      const headDepth = Math.max(
        faceDepths[index] - faceSetbackMm * head.pixelsPerMm,
        skullDepths[index],
      );
      depth.data[index] = headDepth === FAR_DEPTH ? flatDepth : headDepth;
    }
  }
  return depth;
}

export function createBustOccluder(
  photo: Size,
  viewport: Viewport,
  masks: BustMasks,
  coversEars: boolean,
): Occluder {
  const alpha = resamplePlane(createSilhouette(masks, coversEars), masks.viewport, viewport);
  fadeMargins(alpha, viewport, photo);
  return { depth: renderBustDepth(viewport, alpha, coversEars ? 0 : SIDEBURN_DEPTH_MM), alpha };
}
