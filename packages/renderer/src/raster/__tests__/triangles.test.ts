import fc from "fast-check";
import { expect, it } from "vitest";
import { createMesh, interpolateVertexValues, rasterizeMesh } from "../triangles";

const SIZE = { width: 8, height: 8 };
const SQUARE_INDICES = [0, 1, 2, 0, 2, 3];

function createSquare(z) {
  return [
    { x: 0, y: 0, z },
    { x: 8, y: 0, z },
    { x: 8, y: 8, z },
    { x: 0, y: 8, z },
  ];
}

it("leaves no gap between triangles that share edges", () => {
  const coordinate = fc.integer({ min: 1, max: 79 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const fan = createMesh(
        [...createSquare(0), { x, y, z: 0 }],
        [4, 0, 1, 4, 1, 2, 4, 3, 2, 4, 3, 0],
      );

      expect(rasterizeMesh(SIZE, fan).triangleOffsets).not.toContain(-1);
    }),
    { seed: 1 },
  );
});

it("keeps the nearer of two surfaces", () => {
  const indices = [...SQUARE_INDICES, ...SQUARE_INDICES.map((index) => index + 4)];

  const { depth } = rasterizeMesh(
    SIZE,
    createMesh([...createSquare(5), ...createSquare(2)], indices),
  );

  expect(new Set(depth.data)).toEqual(new Set([5]));
});

it("interpolates vertex values at pixel centres", () => {
  const fragments = rasterizeMesh(SIZE, createMesh(createSquare(0), SQUARE_INDICES));

  const { data } = interpolateVertexValues(fragments, [0, 8, 8, 0]);

  expect([...data.subarray(0, 3)]).toEqual([0.5, 1.5, 2.5]);
});
