import { describe, expect, it } from "vitest";
import type { Image } from "../../image/image";
import { createPlane, generatePlane, samplePlane } from "../../image/plane";
import { fillAlongEdges } from "../directional-fill";
import { fillPatches } from "../patch-fill";
import { fillPlane } from "../smooth-fill";

const SIZE = { width: 65, height: 64 };
const hole = generatePlane(SIZE, (_, column, row) =>
  Number(Math.abs(column - 32) < 7 && Math.abs(row - 32) < 12),
);
const known = generatePlane(SIZE, (index) => 1 - hole.data[index]);
const stripes = generatePlane(SIZE, (index, _, row) => known.data[index] * ((row >> 3) % 2));
const stripedImage: Image = { ...SIZE, channels: [stripes, stripes, stripes] };

describe("fillPlane", () => {
  const ramp = generatePlane(SIZE, (index, column) => (known.data[index] * column) / 64);

  it("continues a gradient across a hole", () => {
    expect(samplePlane(fillPlane(ramp, known), 32.5, 32.5)).toBeCloseTo(0.5, 1);
  });

  it("keeps every known value", () => {
    const knownValues = fillPlane(ramp, known).data.map(
      (value, index) => value * known.data[index],
    );

    expect(knownValues).toEqual(ramp.data);
  });

  it("returns zeros if no pixel is known", () => {
    expect(fillPlane(ramp, createPlane(SIZE))).toEqual(createPlane(SIZE));
  });
});

describe("fillPatches", () => {
  it("continues stripes across a hole", () => {
    const [filled] = fillPatches(stripedImage, known, hole).channels;

    expect(samplePlane(filled, 32, 28) - samplePlane(filled, 32, 36)).toBeGreaterThan(0.8);
  });
});

describe("fillAlongEdges", () => {
  it("prefers the direction whose ends have the same colour", () => {
    const directions = [
      { x: 1, y: 0, weight: 1 },
      { x: 0, y: 1, weight: 1 },
    ];

    const [filled] = fillAlongEdges(stripedImage, known, hole, directions, 40).image.channels;

    expect(samplePlane(filled, 32, 28) - samplePlane(filled, 32, 36)).toBeGreaterThan(0.95);
  });
});
