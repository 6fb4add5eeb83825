/** Sharp masks at photo resolution: magnified contours, refined by a difference matte. */
import type { Bust } from "../hair/bust";
import type { Image } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import { getPixelIndex, type Plane } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { clamp, lerp, smoothstep } from "../math/scalar";
import type { Viewport } from "../scene/viewport";
import { MASK_SIGMA_PX } from "./anatomy";

const EDGE_HALF_WIDTH_PX = 1.1;
/** The person's colour is read this many mask pixels inside the edge. */
const INTERIOR_OFFSET_PX = 3;
/** The matte is trusted away from hair, and where person and background differ in colour. */
const TRUSTED_HAIR_DISTANCE_MM = [3, 8] as const;
const TRUSTED_SQUARED_CONTRAST = [0.01, 0.04] as const;
const MIN_EDGE_VALUE = 0.04;

/** Returns the change in a blurred mask's value over half the width of a sharp edge. */
function getEdgeHalfRange(bust: Bust, viewport: Viewport): number {
  const sigmaPx = (MASK_SIGMA_PX * viewport.head.pixelsPerMm) / bust.head.pixelsPerMm;
  return EDGE_HALF_WIDTH_PX / (sigmaPx * Math.sqrt(2 * Math.PI));
}

/** Returns the inside of the 0.5 contour of `mask`, anti-aliased on `viewport`. */
export function magnifyMask(mask: Plane, bust: Bust, viewport: Viewport): Plane {
  const halfRange = getEdgeHalfRange(bust, viewport);
  const magnified = resamplePlane(mask, bust, viewport);
  const { data } = magnified;
  for (let index = 0; index < data.length; index++)
    data[index] = smoothstep(0.5 - halfRange, 0.5 + halfRange, data[index]);
  return magnified;
}

interface MatteSource {
  readonly photo: Photo;
  readonly bust: Bust;
  readonly silhouette: Plane;
  readonly background: Image;
  readonly hairDistanceMm: Plane;
}

/** Projects the photo's colour at (x, y) on the line from the background to the person. */
function refineAlpha(source: MatteSource, x: number, y: number, contourAlpha: number): number {
  const { photo, bust, silhouette, background } = source;
  const maskX = ((x - bust.region.left) * bust.width) / bust.region.width;
  const maskY = ((y - bust.region.top) * bust.height) / bust.region.height;
  const index = getPixelIndex(bust, maskX, maskY);
  const slopeX =
    silhouette.data[getPixelIndex(bust, maskX + 1, maskY)] -
    silhouette.data[getPixelIndex(bust, maskX - 1, maskY)];
  const slopeY =
    silhouette.data[getPixelIndex(bust, maskX, maskY + 1)] -
    silhouette.data[getPixelIndex(bust, maskX, maskY - 1)];
  const step = INTERIOR_OFFSET_PX / (Math.sqrt(slopeX * slopeX + slopeY * slopeY) + 1e-6);
  const interiorIndex = getPixelIndex(bust, maskX + slopeX * step, maskY + slopeY * step);
  const photoOffset = getPixelIndex(photo, x, y) * BYTES_PER_PIXEL;
  let projection = 0;
  let squaredContrast = 1e-6;
  for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
    const behind = background.channels[channelIndex].data[index];
    const contrast = bust.image.channels[channelIndex].data[interiorIndex] - behind;
    projection += (photo.data[photoOffset + channelIndex] / 255 - behind) * contrast;
    squaredContrast += contrast * contrast;
  }
  const trust =
    smoothstep(
      TRUSTED_HAIR_DISTANCE_MM[0],
      TRUSTED_HAIR_DISTANCE_MM[1],
      source.hairDistanceMm.data[index],
    ) * smoothstep(TRUSTED_SQUARED_CONTRAST[0], TRUSTED_SQUARED_CONTRAST[1], squaredContrast);
  return lerp(contourAlpha, clamp((projection / squaredContrast - 0.2) / 0.6), trust);
}

/** Returns the opacity on `viewport` of the person without hair. `source.photo` must be unedited. */
export function computeMatte(source: MatteSource, viewport: Viewport): Plane {
  const { width, height, region } = viewport;
  const halfRange = getEdgeHalfRange(source.bust, viewport);
  const matte = resamplePlane(source.silhouette, source.bust, viewport);
  const { data } = matte;
  for (let index = 0; index < data.length; index++) {
    const value = data[index];
    if (value < MIN_EDGE_VALUE || value > 1 - MIN_EDGE_VALUE) {
      data[index] = value < 0.5 ? 0 : 1;
      continue;
    }
    const x = region.left + (((index % width) + 0.5) * region.width) / width;
    const y = region.top + ((Math.floor(index / width) + 0.5) * region.height) / height;
    data[index] = refineAlpha(source, x, y, smoothstep(0.5 - halfRange, 0.5 + halfRange, value));
  }
  return matte;
}
