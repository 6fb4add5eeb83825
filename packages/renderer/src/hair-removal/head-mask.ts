/** The antialiased silhouette of the face mesh and the skull, with the chin moved to its real edge. */
import type { Bust } from "../hair/bust";
import { createPlane, samplePlane, type Plane } from "../image/plane";
import { createRange, smoothstep } from "../math/scalar";
import { computeMean, findMaxIndex } from "../math/statistics";
import { FAR_DEPTH } from "../raster/triangles";
import { CHIN_INDEX } from "../scene/face-mesh";
import { transformHead, type Head } from "../scene/head";
import { renderFaceDepth, renderSkullDepth } from "../scene/head-depth";
import { createViewport, getPhotoToGrid, type BoundsMm } from "../scene/viewport";

const HEAD_BOUNDS_MM: BoundsMm = { x: [-95, 95], y: [-135, 145], z: [-60, 50] };
const SUPERSAMPLING = 2;
/** Below this height the skull lies behind the face and the neck. */
const MIN_SKULL_Y_MM = 10;

const CHIN_CONTOUR_INDICES = [176, 148, CHIN_INDEX, 377, 400];
const CHIN_DROPS_MM = createRange(0, 6, 0.5);
const CHIN_EDGE = { halfWidthMm: 1.5, minContrast: 0.06 };
/** The drop fades out over this height above the chin. */
const JAW_HEIGHT_MM = 60;

/** Returns how far below its landmarks the lit chin meets its shadow, or 0 if it casts none. */
function measureChinDropMm({ head, image }: Bust): number {
  const sampleGreen = (dropMm: number) =>
    computeMean(
      CHIN_CONTOUR_INDICES.map((index) => head.imagePoints[index]).map(({ x, y }) =>
        samplePlane(image.channels[1], x, y + dropMm * head.pixelsPerMm),
      ),
    );
  const contrasts = CHIN_DROPS_MM.map(
    (dropMm) =>
      sampleGreen(dropMm - CHIN_EDGE.halfWidthMm) - sampleGreen(dropMm + CHIN_EDGE.halfWidthMm),
  );
  const edgeIndex = findMaxIndex(contrasts);
  return contrasts[edgeIndex] > CHIN_EDGE.minContrast ? CHIN_DROPS_MM[edgeIndex] : 0;
}

function lowerChin(head: Head, dropMm: number): Head {
  const { points, headToImage, imageToHead, pixelsPerMm } = head;
  const imagePoints = head.imagePoints.map((point, index) => {
    const weight = smoothstep(JAW_HEIGHT_MM, 0, points[index].y - points[CHIN_INDEX].y);
    return point.clone().setY(point.y + weight * dropMm * pixelsPerMm);
  });
  return { imagePoints, points, headToImage, imageToHead, pixelsPerMm };
}

/** Returns the fraction of each pixel of `bust` that the bald head covers. */
export function rasterizeHead(bust: Bust): Plane {
  const head = lowerChin(bust.head, measureChinDropMm(bust));
  // The bust's pixels serve as the photo of a supersampled viewport around the head.
  const { region } = createViewport({ photo: bust, head }, HEAD_BOUNDS_MM);
  const grid = {
    width: region.width * SUPERSAMPLING,
    height: region.height * SUPERSAMPLING,
    region,
  };
  const viewport = { head: transformHead(head, getPhotoToGrid(grid)), ...grid };
  const [face, skull] = [renderFaceDepth(viewport), renderSkullDepth(viewport)];
  const mask = createPlane(bust);
  for (let row = 0; row < grid.height; row++) {
    const rowStart = (region.top + Math.floor(row / SUPERSAMPLING)) * bust.width + region.left;
    for (let column = 0; column < grid.width; column++) {
      const index = rowStart + Math.floor(column / SUPERSAMPLING);
      const sample = row * grid.width + column;
      const isSkull = skull.data[sample] > FAR_DEPTH && bust.y[index] > MIN_SKULL_Y_MM;
      if (isSkull || face.data[sample] > FAR_DEPTH) mask.data[index] += 1 / SUPERSAMPLING ** 2;
    }
  }
  return mask;
}
