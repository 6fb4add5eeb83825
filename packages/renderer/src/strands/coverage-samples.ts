import { VERTEX_LAYOUT, type StrandBuffer } from "./strand-buffer";

const SAMPLE_SPACING_CELLS = 5;

/** Offsets within a sample. Offsets 0 to 2 hold its image-space position. */
export const SAMPLE_LAYOUT = { area: 3, stride: 4 } as const;

/** Points at regular distances along the strands, each with the area in pixels that it stands for. */
export interface CoverageSamples {
  /** `SAMPLE_LAYOUT` values per sample. */
  readonly values: Float32Array;
  readonly cellSizePx: number;
}

function computeSegmentLengths({ vertices, vertexCount }: StrandBuffer): Float32Array {
  const { stride, width } = VERTEX_LAYOUT;
  const lengths = new Float32Array(vertexCount);
  for (let index = 1; index < vertexCount; index++) {
    const end = index * stride;
    if (vertices[end + width] === 0) continue;
    const deltaX = vertices[end] - vertices[end - stride];
    const deltaY = vertices[end + 1] - vertices[end - stride + 1];
    const deltaZ = vertices[end + 2] - vertices[end - stride + 2];
    lengths[index] = Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
  }
  return lengths;
}

export function sampleCoverage(strands: StrandBuffer, cellSizePx: number): CoverageSamples {
  const { stride, width } = VERTEX_LAYOUT;
  const { vertices } = strands;
  const lengths = computeSegmentLengths(strands);
  let totalLength = 0;
  for (let index = 0; index < lengths.length; index++) totalLength += lengths[index];
  if (totalLength === 0) return { values: new Float32Array(0), cellSizePx };

  // Strands shorter than the regular spacing still get one sample for every second vertex.
  const spacing = Math.min(SAMPLE_SPACING_CELLS * cellSizePx, (2 * totalLength) / lengths.length);
  const values = new Float32Array((Math.ceil(totalLength / spacing) + 1) * SAMPLE_LAYOUT.stride);
  let offset = 0;
  let distance = 0;
  for (let index = 1; index < lengths.length; index++) {
    const end = index * stride;
    const start = end - stride;
    for (; distance < lengths[index]; distance += spacing) {
      const fraction = distance / lengths[index];
      for (let axis = 0; axis < 3; axis++) {
        values[offset++] =
          vertices[start + axis] + (vertices[end + axis] - vertices[start + axis]) * fraction;
      }
      values[offset++] = vertices[end + width] * spacing;
    }
    distance -= lengths[index];
  }
  return { values: values.subarray(0, offset), cellSizePx };
}
