/** The silhouette at photo resolution: its magnified contour, refined by a difference matte. */
import { getSideIndex } from "../hair/bust";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import { createPlane, getPixelIndex, samplePlane, type Plane } from "../image/plane";
import type { Region } from "../image/resample";
import { interpolateRow, mapColumns, type Matte } from "../inpainting/fill";
import { lerp, smoothstep } from "../math/scalar";
import type { Scene } from "../scene/scene";
import { MASK_SIGMA_PX } from "./anatomy";
import type { Subject } from "./subject";

interface MatteSource extends Subject {
  readonly photo: Photo;
  readonly blurSigmaPx: number;
  readonly silhouette: Plane;
}

/** A smoothstep of this half width matches a Gaussian edge. */
const EDGE_HALF_WIDTH_PER_SIGMA = 2;
const MIN_EDGE_HALF_WIDTH_PX = 1.3;
/** The colours of person and background are read this many mask pixels to each side. */
const PROBE_OFFSET_PX = 3;
/** If the outer probe finds more of the person than this, the edge is not an outline. */
const MAX_BACKGROUND_VALUE = 0.5;
/** The matte is trusted away from hair, and where person and background differ in colour. */
const TRUSTED_HAIR_DISTANCE_MM = [3, 8] as const;
/** Below the ears, wisps surround long hair by this much more. */
const NAPE_Y_MM = -22;
const NAPE_MARGIN_MM = 26;
/** Above this height, wisps and earrings touch the outline, so only the fitted one is clean. */
const JAW_Y_MM = -80;
const TRUSTED_SQUARED_CONTRAST = [0.01, 0.04] as const;
/** Values of the silhouette this close to 0 or 1 are outside the band that is refined. */
const MIN_EDGE_VALUE = 0.06;
const SKIN_PROBABILITY = { transparent: 0.4, opaque: 0.6 };
/** Position of a pixel's colour on the line from the background (0) to the person (1). */
const COLOR_POSITION = { transparent: 0.15, opaque: 0.85 };

/** Returns half the width of an edge that is as sharp as those of the photo. */
export function getEdgeHalfWidthPx({ blurSigmaPx }: Pick<Scene, "blurSigmaPx">): number {
  return Math.max(MIN_EDGE_HALF_WIDTH_PX, EDGE_HALF_WIDTH_PER_SIGMA * blurSigmaPx);
}

/** Projects the photo's colour at (x, y) on the line from the background to the person. */
function refineAlpha(source: MatteSource, x: number, y: number, contourAlpha: number): number {
  const { photo, bust, silhouette, hairDistanceMm } = source;
  const { data } = silhouette;
  const maskX = ((x - bust.region.left) * bust.width) / bust.region.width;
  const maskY = ((y - bust.region.top) * bust.height) / bust.region.height;
  const index = getPixelIndex(silhouette, maskX, maskY);
  const hasLongHair = source.hasLongHair[getSideIndex(bust, index)];
  const isAmongWisps = bust.y[index] < NAPE_Y_MM || source.hasLooseHair.includes(true);
  if (hasLongHair && isAmongWisps && bust.y[index] > JAW_Y_MM) return contourAlpha;
  const napeWeight = hasLongHair ? smoothstep(0, NAPE_Y_MM, bust.y[index]) : 0;
  const distanceMm = hairDistanceMm.data[index] - napeWeight * NAPE_MARGIN_MM;
  if (distanceMm < TRUSTED_HAIR_DISTANCE_MM[0]) return contourAlpha;
  const slopeX =
    data[getPixelIndex(silhouette, maskX + 1, maskY)] -
    data[getPixelIndex(silhouette, maskX - 1, maskY)];
  const slopeY =
    data[getPixelIndex(silhouette, maskX, maskY + 1)] -
    data[getPixelIndex(silhouette, maskX, maskY - 1)];
  const step = PROBE_OFFSET_PX / (Math.sqrt(slopeX * slopeX + slopeY * slopeY) + Number.EPSILON);
  const inside = getPixelIndex(silhouette, maskX + slopeX * step, maskY + slopeY * step);
  const outside = getPixelIndex(silhouette, maskX - slopeX * step, maskY - slopeY * step);
  if (silhouette.data[outside] + source.skinMask.data[outside] > MAX_BACKGROUND_VALUE) {
    const skin = samplePlane(source.skinMask, maskX, maskY);
    return Math.max(
      contourAlpha,
      smoothstep(SKIN_PROBABILITY.transparent, SKIN_PROBABILITY.opaque, skin),
    );
  }
  const photoOffset = ((y | 0) * photo.width + (x | 0)) * BYTES_PER_PIXEL;
  let projection = 0;
  let squaredContrast = Number.EPSILON;
  for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
    const channel = bust.image.channels[channelIndex].data;
    const contrast = channel[inside] - channel[outside];
    projection += (photo.data[photoOffset + channelIndex] / 255 - channel[outside]) * contrast;
    squaredContrast += contrast * contrast;
  }
  const confidence =
    smoothstep(TRUSTED_HAIR_DISTANCE_MM[0], TRUSTED_HAIR_DISTANCE_MM[1], distanceMm) *
    smoothstep(TRUSTED_SQUARED_CONTRAST[0], TRUSTED_SQUARED_CONTRAST[1], squaredContrast);
  const position = projection / squaredContrast;
  const colorAlpha = smoothstep(COLOR_POSITION.transparent, COLOR_POSITION.opaque, position);
  return lerp(contourAlpha, colorAlpha, confidence);
}

/** Returns the opacity in `region` of the person without hair. `source.photo` must be unedited. */
export function computeMatte(source: MatteSource, region: Region): Matte {
  const { bust, silhouette } = source;
  const sigmaPx = (MASK_SIGMA_PX * bust.region.width) / bust.width;
  const halfRange = getEdgeHalfWidthPx(source) / (sigmaPx * Math.sqrt(2 * Math.PI));
  const computeEdgeAlpha = (value: number, column: number, row: number) => {
    if (value < MIN_EDGE_VALUE || value > 1 - MIN_EDGE_VALUE) return Math.round(value);
    const contourAlpha = smoothstep(0.5 - halfRange, 0.5 + halfRange, value);
    return refineAlpha(source, region.left + column + 0.5, region.top + row + 0.5, contourAlpha);
  };
  const columns = mapColumns(bust, region);
  const values = new Float32Array(bust.width + 1);
  // The columns of the region between two of the bust form a span, which is mostly uniform.
  const spanStarts = [...columns.keys()].filter(
    (column) => column === 0 || (columns[column] | 0) > (columns[column - 1] | 0),
  );
  spanStarts.push(columns.length);
  const alpha = createPlane(region);
  for (let row = 0; row < region.height; row++) {
    interpolateRow(silhouette, bust, region.top + row, values);
    const rowStart = row * columns.length;
    for (let span = 0; span < spanStarts.length - 1; span++) {
      const first = columns[spanStarts[span]] | 0;
      if (values[first] < MIN_EDGE_VALUE && values[first + 1] < MIN_EDGE_VALUE) continue;
      const isOpaque = values[first] > 1 - MIN_EDGE_VALUE && values[first + 1] > 1 - MIN_EDGE_VALUE;
      for (let column = spanStarts[span]; column < spanStarts[span + 1]; column++) {
        alpha.data[rowStart + column] = isOpaque
          ? 1
          : computeEdgeAlpha(
              lerp(values[first], values[first + 1], columns[column] - first),
              column,
              row,
            );
      }
    }
  }
  return { region, alpha };
}
