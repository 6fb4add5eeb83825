import { describe, expect, it } from "vitest";
import { createRange } from "../../math/scalar";
import { VERTEX_LAYOUT } from "../strand-buffer";
import { createSegments } from "./helpers";

describe("StrandBuffer", () => {
  it("keeps every vertex when it grows", () => {
    const { vertices, vertexCount } = createSegments(
      createRange(1, 50_000, 1).map((x) => ({ start: [x, 0, 0], end: [x, 1, 0], width: 1 })),
    );

    expect([vertices[0], vertices[(vertexCount - 1) * VERTEX_LAYOUT.stride]]).toEqual([1, 50_000]);
  });
});
