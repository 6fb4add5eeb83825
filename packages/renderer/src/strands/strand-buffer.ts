/** Hair strands as polylines in one flat array, projected to image space as they are added. */
import type { Head } from "../scene/head";
import { CardAtlas } from "./card-atlas";

/** Offsets within a vertex. Offsets 0 to 2 hold its image-space position. */
export const VERTEX_LAYOUT = {
  /** Width in pixels of the segment that ends at this vertex; 0 at the root of a strand. */
  width: 3,
  tone: 4,
  exposure: 5,
  gloss: 6,
  greyAmount: 7,
  highlightShift: 8,
  /** Width in pixels of the card over which that hair is spread; 0 for a plain line. */
  cardWidth: 9,
  atlasRow: 10,
  disorder: 11,
  stride: 12,
} as const;

const DEFAULT_VERTEX_CAPACITY = 1 << 16;

export class StrandBuffer {
  vertices: Float32Array;
  vertexCount = 0;
  readonly pixelsPerMm: number;
  readonly atlas: CardAtlas;
  private readonly headToImage: Float64Array;
  private rootIndex = 0;
  private previousWidthMm = 0;
  private greyAmount = 0;
  private highlightShift = 0;

  /** `head` belongs to the viewport in which the strands are drawn. */
  constructor(head: Head, initialVertexCapacity = DEFAULT_VERTEX_CAPACITY) {
    this.vertices = new Float32Array(Math.max(1, initialVertexCapacity) * VERTEX_LAYOUT.stride);
    this.headToImage = Float64Array.from(head.headToImage.elements);
    this.pixelsPerMm = head.pixelsPerMm;
    this.atlas = new CardAtlas(head.pixelsPerMm);
  }

  /**
   * Makes the next vertex a root. `greyAmount` is 1 for a grey or bleached strand, otherwise 0.
   * `highlightShift` moves the specular band along the strand, as a cosine of about ±0.1.
   */
  beginStrand(greyAmount: number, highlightShift: number): void {
    this.rootIndex = this.vertexCount;
    this.greyAmount = greyAmount;
    this.highlightShift = highlightShift;
  }

  /**
   * Appends a head-space vertex. The last three parameters are multipliers around 1: `tone` of the
   * pigment's reflectance, `exposure` of the incident light and `gloss` of the highlight.
   */
  addVertex(
    x: number,
    y: number,
    z: number,
    widthMm: number,
    tone: number,
    exposure: number,
    gloss: number,
  ): void {
    const offset = this.vertexCount * VERTEX_LAYOUT.stride;
    if (offset === this.vertices.length) this.doubleCapacity();
    const { vertices, headToImage: matrix } = this;
    const segmentWidthMm =
      this.vertexCount === this.rootIndex ? 0 : (this.previousWidthMm + widthMm) / 2;
    vertices[offset] = matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12];
    vertices[offset + 1] = matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13];
    vertices[offset + 2] = matrix[2] * x + matrix[6] * y + matrix[10] * z + matrix[14];
    vertices[offset + VERTEX_LAYOUT.width] = segmentWidthMm * this.pixelsPerMm;
    vertices[offset + VERTEX_LAYOUT.tone] = tone;
    vertices[offset + VERTEX_LAYOUT.exposure] = exposure;
    vertices[offset + VERTEX_LAYOUT.gloss] = gloss;
    vertices[offset + VERTEX_LAYOUT.greyAmount] = this.greyAmount;
    vertices[offset + VERTEX_LAYOUT.highlightShift] = this.highlightShift;
    this.previousWidthMm = widthMm;
    this.vertexCount++;
  }

  /** Changes `greyAmount` for the remaining vertices of the strand. */
  setGreyAmount(greyAmount: number): void {
    this.greyAmount = greyAmount;
  }

  /**
   * Makes the last vertex part of a hair card. A negative `cardWidthMm` mirrors the texture.
   * `disorder` is 0 if the hairs run along the card, and 1 if they point in every direction.
   */
  mapVertexToCard(cardWidthMm: number, atlasRow: number, disorder: number): void {
    const offset = (this.vertexCount - 1) * VERTEX_LAYOUT.stride;
    this.vertices[offset + VERTEX_LAYOUT.cardWidth] = cardWidthMm * this.pixelsPerMm;
    this.vertices[offset + VERTEX_LAYOUT.atlasRow] = atlasRow;
    this.vertices[offset + VERTEX_LAYOUT.disorder] = disorder;
  }

  hasSegmentTo(index: number): boolean {
    const { stride, width } = VERTEX_LAYOUT;
    return index < this.vertexCount && this.vertices[index * stride + width] > 0;
  }

  private doubleCapacity(): void {
    const vertices = new Float32Array(this.vertices.length * 2);
    vertices.set(this.vertices);
    this.vertices = vertices;
  }
}
