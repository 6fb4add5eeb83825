/** Gives the bald person's masks a depth, so that hair can pass behind the head, ears and neck. */
import { blurPlane } from "../image/blur";
import { generatePlane, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { smoothstep } from "../math/scalar";
import { FAR_DEPTH } from "../raster/triangles";
import { projectToImage } from "../scene/head";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import type { Scene } from "../scene/scene";
import { createRegionViewport, type Viewport } from "../scene/viewport";
import type { Occluder } from "../strands/rasterize-strands";

/** A person without hair, on the grid `viewport`. */
export interface BustMasks {
  readonly viewport: Viewport;
  readonly silhouette: Plane;
  /** Ears that `silhouette` leaves out; they are added unless the haircut covers them. */
  readonly ears?: Plane;
}

const EAR_POSITION_MM = { x: 80, y: 10, z: -8 };
const NECK_POSITION_MM = { y: -90, z: -48 };
const EARLOBE_Y_MM = -45;
/** The skull, on which sideburns grow, lies up to this far beneath the face mesh. */
const SIDEBURN_DEPTH_MM = 10;
/** The chest comes forward by this much per millimetre below the neck. */
const CHEST_SLOPE = 0.3;
/** Hanging hair fades in over the edge of the jaw and the neck, which lies in its shade. */
const SHADED_EDGE_SIGMA_MM = 3.5;
const SHADED_EDGE_PIXELS_PER_MM = 0.8;
const SHADED_EDGE_RANGE = { min: 0.45, max: 0.8 };

/** Returns the person's silhouette on the grid `target`. */
function createSilhouette(
  scene: Scene,
  target: Viewport,
  masks: BustMasks,
  coversEars: boolean,
): Plane {
  const { viewport, silhouette, ears } = masks;
  if (!coversEars) {
    const withEars = ears
      ? generatePlane(ears, (index) => Math.min(1, silhouette.data[index] + ears.data[index]))
      : silhouette;
    return resamplePlane(withEars, viewport, target);
  }
  const coarse = createRegionViewport(scene.head, target.region, SHADED_EDGE_PIXELS_PER_MM);
  const sigmaPx = SHADED_EDGE_SIGMA_MM * coarse.head.pixelsPerMm;
  const eroded = blurPlane(resamplePlane(silhouette, viewport, coarse), sigmaPx);
  const { data } = eroded;
  for (let index = 0; index < data.length; index++) {
    data[index] = smoothstep(SHADED_EDGE_RANGE.min, SHADED_EDGE_RANGE.max, data[index]);
  }
  return resamplePlane(eroded, coarse, target);
}

function renderBustDepth(viewport: Viewport, alpha: Plane, coversEars: boolean): Plane {
  const faceSetbackPx = coversEars ? 0 : SIDEBURN_DEPTH_MM * viewport.head.pixelsPerMm;
  const { width, height, head } = viewport;
  const faceDepths = renderFaceDepth(viewport).data;
  const depth = renderSkullDepth(viewport);
  const [leftEar, rightEar] = [-1, 1].map((side) =>
    projectToImage(head, side * EAR_POSITION_MM.x, EAR_POSITION_MM.y, EAR_POSITION_MM.z),
  );
  const betweenEarlobes = projectToImage(head, 0, EARLOBE_Y_MM, EAR_POSITION_MM.z);
  const neck = projectToImage(head, 0, NECK_POSITION_MM.y, NECK_POSITION_MM.z);
  const { data: depths } = depth;
  const { data: opacities } = alpha;
  for (let row = 0; row < height; row++) {
    const bodyDepth = neck.z + CHEST_SLOPE * Math.max(0, row - neck.y);
    const isEarRow = !coversEars && row < betweenEarlobes.y;
    const leftDepth = isEarRow ? leftEar.z : bodyDepth;
    const rightDepth = isEarRow ? rightEar.z : bodyDepth;
    const middleIndex = row * width + betweenEarlobes.x;
    for (let index = row * width; index < (row + 1) * width; index++) {
      if (opacities[index] === 0) continue;
      const faceDepth = faceDepths[index] - faceSetbackPx;
      if (faceDepth > depths[index]) depths[index] = faceDepth;
      if (depths[index] === FAR_DEPTH) depths[index] = index < middleIndex ? leftDepth : rightDepth;
    }
  }
  return depth;
}

export function createBustOccluder(
  scene: Scene,
  viewport: Viewport,
  masks: BustMasks,
  coversEars: boolean,
): Occluder {
  const alpha = createSilhouette(scene, viewport, masks, coversEars);
  return { depth: renderBustDepth(viewport, alpha, coversEars), alpha };
}
