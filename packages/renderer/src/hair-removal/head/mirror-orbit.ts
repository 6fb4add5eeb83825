/**
 * Copies an eyebrow and its eyelids to the other side of the face through the mirrored face mesh.
 * What is copied is the ratio of the photo to bare skin, so each side keeps its own light.
 */
import { MIRROR_INDICES } from "@facewise/face";
import { Box3 } from "three";
import { blurPlane } from "../../image/blur";
import { compositeImage } from "../../image/compositor";
import { mapChannels } from "../../image/image";
import { readImage } from "../../image/photo";
import { samplePlane } from "../../image/plane";
import { resamplePlane } from "../../image/resample";
import type { Fill } from "../../inpainting/fill";
import { smoothstep } from "../../math/scalar";
import { fillPolygon } from "../../raster/polygon";
import { createMesh, interpolateVertexValues, rasterizeMesh } from "../../raster/triangles";
import { FACE_TRIANGLES } from "../../scene/face-mesh";
import type { Scene } from "../../scene/scene";
import { createRegionViewport, getEnclosingRegion, type Viewport } from "../../scene/viewport";

/** Around the left eye and eyebrow. */
const LEFT_ORBIT_INDICES = [9, 108, 69, 104, 68, 21, 162, 34, 116, 117, 118, 119, 120, 188, 168];
const ORBIT_INDICES = [
  LEFT_ORBIT_INDICES,
  LEFT_ORBIT_INDICES.map((index) => MIRROR_INDICES[index]),
];
const FEATHER_SIGMA_MM = 2.5;
/** Highlights belong to the light on their own side. */
const MAX_RATIO = 1.12;

function createOrbitViewport({ head, photo }: Scene, sideIndex: number): Viewport {
  const bounds = new Box3()
    .setFromPoints(ORBIT_INDICES[sideIndex].map((index) => head.imagePoints[index]))
    .expandByScalar(FEATHER_SIGMA_MM * head.pixelsPerMm);
  return createRegionViewport(head, getEnclosingRegion(bounds, photo));
}

/** Draws on the side of `sideIndex`, as far as `skin` has erased it. */
export function mirrorOrbit(scene: Scene, sideIndex: number, skin: Fill): void {
  const target = createOrbitViewport(scene, sideIndex);
  const source = createOrbitViewport(scene, 1 - sideIndex);
  const { imagePoints, pixelsPerMm } = target.head;
  const fragments = rasterizeMesh(target, createMesh(imagePoints, FACE_TRIANGLES));
  const opposites = MIRROR_INDICES.map((index) => source.head.imagePoints[index]);
  const [sourceX, sourceY] = [opposites.map(({ x }) => x), opposites.map(({ y }) => y)].map(
    (values) => interpolateVertexValues(fragments, values).data,
  );
  const outline = ORBIT_INDICES[sideIndex].map((index) => imagePoints[index]);
  const orbit = blurPlane(fillPolygon(target, outline), FEATHER_SIGMA_MM * pixelsPerMm).data;
  const alpha = resamplePlane(skin.alpha, skin.grid, target);
  for (let index = 0; index < orbit.length; index++) {
    alpha.data[index] *=
      fragments.triangleOffsets[index] < 0 ? 0 : smoothstep(0.5, 1, orbit[index]);
  }
  const image = mapChannels(readImage(scene.photo, source), (ratio, channelIndex) => {
    const bareSource = resamplePlane(skin.image.channels[channelIndex], skin.grid, source).data;
    for (let index = 0; index < bareSource.length; index++) {
      ratio.data[index] = Math.min(
        MAX_RATIO,
        ratio.data[index] / (bareSource[index] + Number.EPSILON),
      );
    }
    const channel = resamplePlane(skin.image.channels[channelIndex], skin.grid, target);
    for (let index = 0; index < orbit.length; index++) {
      if (alpha.data[index] === 0) continue;
      channel.data[index] *= samplePlane(ratio, sourceX[index], sourceY[index]);
    }
    return channel;
  });
  compositeImage(scene.photo, target, image, alpha);
}
