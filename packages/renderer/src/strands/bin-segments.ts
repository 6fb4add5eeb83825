/** Bins segments into horizontal bands, whose pixels stay in the processor's cache while they are drawn. */
import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

export const BAND_ROW_COUNT = 64;

/** Returns, for each band of an image of `height` rows, the vertices of `order` that can cover it. */
export function binSegments(strands: StrandBuffer, order: Int32Array, height: number): number[][] {
  const { vertices } = strands;
  const { stride, width, cardWidth } = VERTEX_LAYOUT;
  const bands = Array.from({ length: Math.ceil(height / BAND_ROW_COUNT) }, (): number[] => []);
  for (let rank = 0; rank < order.length; rank++) {
    const index = order[rank];
    const offset = index * stride;
    const y = vertices[offset + 1];
    const previousY = strands.hasSegmentTo(index) ? vertices[offset - stride + 1] : y;
    const nextY = strands.hasSegmentTo(index + 1) ? vertices[offset + stride + 1] : y;
    const marginPx =
      1 + Math.max(vertices[offset + width], Math.abs(vertices[offset + cardWidth]) / 2);
    const firstBand = Math.max(0, (Math.min(previousY, y, nextY) - marginPx) / BAND_ROW_COUNT) | 0;
    const endRow = Math.min(height, Math.max(previousY, y, nextY) + marginPx);
    for (let band = firstBand; band * BAND_ROW_COUNT < endRow; band++) bands[band].push(index);
  }
  return bands;
}
