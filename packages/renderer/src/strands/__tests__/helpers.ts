import { Matrix4 } from "three";
import { StrandBuffer } from "../strand-buffer";

type Position = readonly [x: number, y: number, z: number];

export interface Segment {
  readonly start: Position;
  readonly end: Position;
  readonly width: number;
  readonly greyAmount?: number;
}

/** A head whose millimetres are pixels. */
export const UNIT_HEAD = {
  imagePoints: [],
  points: [],
  headToImage: new Matrix4(),
  imageToHead: new Matrix4(),
  pixelsPerMm: 1,
};

/** Returns one strand per segment, on `UNIT_HEAD`. */
export function createSegments(segments: readonly Segment[]) {
  const strands = new StrandBuffer(UNIT_HEAD);
  for (const { start, end, width, greyAmount = 0 } of segments) {
    strands.beginStrand(greyAmount, 0);
    strands.addVertex(...start, width, 1, 1, 1);
    strands.addVertex(...end, width, 1, 1, 1);
  }
  return strands;
}
