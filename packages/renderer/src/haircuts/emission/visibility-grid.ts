/** Occlusion culling: a voxel grid of the hair between the camera and each point, built from the guides. */
import { Vector3 } from "three";
import { createPlane, getPixelIndex, type Plane } from "../../image/plane";
import { clamp } from "../../math/scalar";
import { projectToImage } from "../../scene/head";
import type { Viewport } from "../../scene/viewport";
import type { Occluder } from "../../strands/rasterize-strands";
import type { Guide } from "../guides/guide";
import type { Section } from "../haircut-style";

const CELL_MM = 4;
const SLICE_MM = 8;
const SLICE_COUNT = 32;
const FRONT_Z_MM = 110;
/** A point behind this many full layers of hair is hidden. */
const OPAQUE_LAYER_COUNT = 3;
/** So is one this far behind the person, or outside the photo. */
const HIDDEN_DISTANCE_MM = 12;
/** A cell beside one with fewer layers than this lies on the outline. */
const OUTLINE_LAYER_COUNT = 1;
const OPAQUE_OCCLUDER_ALPHA = 0.99;

const point = new Vector3();
const previous = new Vector3();

export class VisibilityGrid {
  /** The layers of hair along the whole ray through each cell. */
  readonly totalLayerCounts: Plane;
  private readonly cellPx: number;
  private readonly slicePx: number;
  private readonly frontDepth: number;
  private readonly columnsPerPx: number;
  private readonly rowsPerPx: number;
  private readonly layerCounts: Float32Array;

  constructor(
    private readonly viewport: Viewport,
    private readonly occluder: Occluder,
    groups: readonly { guides: readonly Guide[]; card: Section["card"] }[],
  ) {
    const { head, width, height } = viewport;
    this.cellPx = CELL_MM * head.pixelsPerMm;
    this.slicePx = SLICE_MM * head.pixelsPerMm;
    this.frontDepth = projectToImage(head, 0, 0, FRONT_Z_MM).z;
    this.totalLayerCounts = createPlane({
      width: Math.ceil(width / this.cellPx) | 0,
      height: Math.ceil(height / this.cellPx) | 0,
    });
    this.columnsPerPx = this.totalLayerCounts.width / width;
    this.rowsPerPx = this.totalLayerCounts.height / height;
    this.layerCounts = new Float32Array(this.totalLayerCounts.data.length * SLICE_COUNT);
    for (const { guides, card } of groups) {
      for (const { points } of guides) this.addCard(points, card);
    }
    this.accumulateSlices();
    this.clearOutlineCells();
  }

  /** Whether the head-space point at `offset` in `points` can contribute to the picture. */
  isPointVisible(points: Float32Array, offset: number): boolean {
    const { viewport, occluder } = this;
    const { x, y, z } = point.fromArray(points, offset).applyMatrix4(viewport.head.headToImage);
    const marginPx = HIDDEN_DISTANCE_MM * viewport.head.pixelsPerMm;
    if (Math.min(x, y, viewport.width - x, viewport.height - y) < -marginPx) return false;
    const pixelIndex = getPixelIndex(viewport, x, y);
    const isBehind = z + marginPx < occluder.depth.data[pixelIndex];
    if (isBehind && occluder.alpha.data[pixelIndex] > OPAQUE_OCCLUDER_ALPHA) return false;
    const voxelIndex = this.getVoxelIndex(x, y, z);
    return voxelIndex < 0 || this.layerCounts[voxelIndex] < OPAQUE_LAYER_COUNT;
  }

  /** Returns -1 outside the viewport. */
  private getVoxelIndex(x: number, y: number, z: number): number {
    if (x < 0 || y < 0 || x >= this.viewport.width || y >= this.viewport.height) return -1;
    const cellIndex =
      ((y * this.rowsPerPx) | 0) * this.totalLayerCounts.width + ((x * this.columnsPerPx) | 0);
    return (
      cellIndex * SLICE_COUNT +
      (clamp((this.frontDepth - z) / this.slicePx, 0, SLICE_COUNT - 1) | 0)
    );
  }

  private addCard(points: Float32Array, { widthMm, opacity, thinning }: Section["card"]): void {
    const { headToImage } = this.viewport.head;
    let distancePx = this.cellPx / 2;
    point.fromArray(points).applyMatrix4(headToImage);
    for (let offset = 3; offset < points.length; offset += 3) {
      const { x, y, z } = previous.copy(point);
      point.fromArray(points, offset).applyMatrix4(headToImage);
      const lengthPx = Math.sqrt((point.x - x) ** 2 + (point.y - y) ** 2);
      const remainingShare = 1 - (offset / 3 - 0.5) / (points.length / 3 - 1);
      const layerCount = (Math.min(1, remainingShare / thinning) * opacity * widthMm) / CELL_MM;
      for (; distancePx < lengthPx; distancePx += this.cellPx) {
        const fraction = distancePx / lengthPx;
        const voxelIndex = this.getVoxelIndex(
          x + (point.x - x) * fraction,
          y + (point.y - y) * fraction,
          z + (point.z - z) * fraction,
        );
        if (voxelIndex >= 0) this.layerCounts[voxelIndex] += layerCount;
      }
      distancePx -= lengthPx;
    }
  }

  /** A card whose axis is hidden can still reach past the outline, so nothing is culled there. */
  private clearOutlineCells(): void {
    const { data } = this.totalLayerCounts;
    for (let index = 1; index < data.length - 1; index++) {
      if (data[index] < OPAQUE_LAYER_COUNT) continue;
      if (Math.min(data[index - 1], data[index + 1]) >= OUTLINE_LAYER_COUNT) continue;
      this.layerCounts.fill(0, index * SLICE_COUNT, (index + 1) * SLICE_COUNT);
    }
  }

  /** Replaces each voxel's own hair with the sum of the voxels in front of it. */
  private accumulateSlices(): void {
    const { layerCounts } = this;
    for (let first = 0; first < layerCounts.length; first += SLICE_COUNT) {
      let sum = 0;
      for (let index = first; index < first + SLICE_COUNT; index++) {
        const own = layerCounts[index];
        layerCounts[index] = sum;
        sum += own;
      }
      this.totalLayerCounts.data[first / SLICE_COUNT] = sum;
    }
  }
}
