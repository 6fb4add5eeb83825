// Full-range BlazeFace: anchor decoding and weighted non-maximum suppression.

import type { PixelBuffer, RunModel } from "../types";
import { sampleRegion, selectOutput, TENSOR_SIZE, type Region } from "./tensors";

const ANCHOR_GRID_SIZE = 48;
const ANCHOR_COUNT = ANCHOR_GRID_SIZE * ANCHOR_GRID_SIZE;
/** Centre offset, width and height, then six keypoints, of which the first two are the eyes. */
const VALUES_PER_ANCHOR = 16;
/** Equals a probability of 0.5. */
const MIN_FACE_LOGIT = 0;
const MIN_SAME_FACE_IOU = 0.3;

interface Candidate extends Region {
  readonly score: number;
}

/** Returns one bounding square per face, in descending order of confidence. */
export async function detectFaceRegions(
  pixels: PixelBuffer,
  runDetector: RunModel,
): Promise<Region[]> {
  const letterbox: Region = {
    centerX: pixels.width / 2,
    centerY: pixels.height / 2,
    size: Math.max(pixels.width, pixels.height),
    rotationRad: 0,
  };
  const input = sampleRegion(pixels, letterbox, { blackValue: -1, border: "black" });
  return mergeCandidates(decodeCandidates(await runDetector(input), letterbox));
}

function decodeCandidates(outputs: readonly Float32Array[], letterbox: Region): Candidate[] {
  const logits = selectOutput(outputs, ANCHOR_COUNT);
  const boxes = selectOutput(outputs, ANCHOR_COUNT * VALUES_PER_ANCHOR);
  const scale = letterbox.size / TENSOR_SIZE;
  const getCellOffset = (cellIndex: number) =>
    ((cellIndex + 0.5) / ANCHOR_GRID_SIZE - 0.5) * letterbox.size;

  const candidates: Candidate[] = [];
  for (let anchorIndex = 0; anchorIndex < ANCHOR_COUNT; anchorIndex++) {
    if (logits[anchorIndex] < MIN_FACE_LOGIT) continue;
    const start = anchorIndex * VALUES_PER_ANCHOR;
    const [offsetX, offsetY, width, height, leftEyeX, leftEyeY, rightEyeX, rightEyeY] =
      boxes.subarray(start, start + VALUES_PER_ANCHOR);
    const column = anchorIndex % ANCHOR_GRID_SIZE;
    const row = Math.floor(anchorIndex / ANCHOR_GRID_SIZE);
    candidates.push({
      centerX: letterbox.centerX + getCellOffset(column) + offsetX * scale,
      centerY: letterbox.centerY + getCellOffset(row) + offsetY * scale,
      size: Math.max(width, height) * scale,
      rotationRad: Math.atan2(rightEyeY - leftEyeY, rightEyeX - leftEyeX),
      score: 1 / (1 + Math.exp(-logits[anchorIndex])),
    });
  }
  return candidates.filter((candidate) => candidate.size > 0);
}

/** Replaces each cluster of overlapping `candidates` by its score-weighted mean. */
function mergeCandidates(candidates: readonly Candidate[]): Region[] {
  const clusters: Candidate[][] = [];
  for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
    const cluster = clusters.find(([best]) => isSameFace(best, candidate));
    if (cluster) {
      cluster.push(candidate);
    } else {
      clusters.push([candidate]);
    }
  }
  return clusters.map(averageCluster);
}

function averageCluster(cluster: readonly Candidate[]): Region {
  const scoreSum = cluster.reduce((sum, candidate) => sum + candidate.score, 0);
  const averageField = (field: keyof Region) =>
    cluster.reduce((sum, candidate) => sum + candidate[field] * candidate.score, 0) / scoreSum;
  return {
    centerX: averageField("centerX"),
    centerY: averageField("centerY"),
    size: averageField("size"),
    rotationRad: averageField("rotationRad"),
  };
}

/** Compares by intersection over union, ignoring rotation. */
export function isSameFace(first: Region, second: Region): boolean {
  const measureOverlap = (centerDistance: number) => {
    const overlap = (first.size + second.size) / 2 - Math.abs(centerDistance);
    return Math.max(0, Math.min(first.size, second.size, overlap));
  };
  const intersection =
    measureOverlap(first.centerX - second.centerX) * measureOverlap(first.centerY - second.centerY);
  return intersection / (first.size ** 2 + second.size ** 2 - intersection) > MIN_SAME_FACE_IOU;
}
