import { Matrix4 } from "three";
import { StrandBuffer } from "../strand-buffer";

type Position = readonly [x: number, y: number, z: number];

export interface Segment {
  readonly start: Position;
  readonly end: Position;
  readonly width: number;
  readonly greyAmount?: number;
}

/** Returns one strand per segment, for a head whose millimetres are pixels. */
export function createSegments(segments: readonly Segment[]) {
  const identity = new Matrix4();
  const strands = new StrandBuffer({
    imagePoints: [],
    points: [],
    headToImage: identity,
    imageToHead: identity,
    pixelsPerMm: 1,
  });
  for (const { start, end, width, greyAmount = 0 } of segments) {
    strands.beginStrand(greyAmount, 0);
    strands.addVertex(...start, width, 1, 1, 1);
    strands.addVertex(...end, width, 1, 1, 1);
  }
  return strands;
}
