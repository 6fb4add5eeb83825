/** Gives the bald person's masks a depth, so that hair can pass behind the head, ears and neck. */
import { createPlane, type Plane } from "../image/plane";
import { resamplePlane, type Grid } from "../image/resample";
import { FAR_DEPTH } from "../raster/triangles";
import { projectToImage } from "../scene/head";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import type { Viewport } from "../scene/viewport";
import type { Occluder } from "../strands/rasterize-strands";

/** Soft masks of a person without hair, on the grid `viewport`. */
export interface BustMasks {
  readonly viewport: Grid;
  readonly head: Plane;
  readonly ears: Plane;
  readonly body: Plane;
}

const EAR_POSITION_MM = { x: 80, y: 10, z: -22 };
const NECK_POSITION_MM = { y: -70, z: -48 };
const MIN_ALPHA = 0.01;

export function createBustOccluder(viewport: Viewport, masks: BustMasks): Occluder {
  const [head, ears, body] = [masks.head, masks.ears, masks.body].map(
    (mask) => resamplePlane(mask, masks.viewport, viewport).data,
  );
  const faceDepths = renderFaceDepth(viewport).data;
  const skullDepths = renderSkullDepth(viewport).data;
  const [leftEar, rightEar] = [-1, 1].map((side) =>
    projectToImage(viewport.head, side * EAR_POSITION_MM.x, EAR_POSITION_MM.y, EAR_POSITION_MM.z),
  );
  const middleColumn = (leftEar.x + rightEar.x) / 2;
  const neckDepth = projectToImage(viewport.head, 0, NECK_POSITION_MM.y, NECK_POSITION_MM.z).z;
  const depth = createPlane(viewport, FAR_DEPTH);
  const alpha = createPlane(viewport);
  for (let index = 0; index < head.length; index++) {
    alpha.data[index] = Math.min(1, head[index] + ears[index] + body[index]);
    if (alpha.data[index] < MIN_ALPHA) continue;
    const ear = index % viewport.width < middleColumn ? leftEar : rightEar;
    const flatDepth = ears[index] > body[index] ? ear.z : neckDepth;
    const headDepth = Math.max(faceDepths[index], skullDepths[index]);
    depth.data[index] = headDepth === FAR_DEPTH ? flatDepth : headDepth;
  }
  return { depth, alpha };
}
