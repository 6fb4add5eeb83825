import { describe, expect, it } from "vitest";
import { createImage, mapChannels } from "../image";
import { createPlane, generatePlane } from "../plane";
import { computeSuperpixels, findBorders, listMembers, NO_SUPERPIXEL } from "../superpixels";

const SIZE = { width: 18, height: 12 };
const STEP_EDGE = generatePlane(SIZE, (_, column) => Number(column > 7));
const IMAGE = mapChannels(createImage(SIZE), () => STEP_EDGE);

describe("computeSuperpixels", () => {
  it("does not cross an edge that runs through a grid cell", () => {
    const members = listMembers(computeSuperpixels(IMAGE, createPlane(SIZE, 1), 6));

    const colorCounts = members.map(
      (indices) => new Set(indices.map((index) => STEP_EDGE.data[index])).size,
    );
    expect(Math.max(...colorCounts)).toBe(1);
  });

  it("labels exactly the pixels of the mask", () => {
    const { labels } = computeSuperpixels(IMAGE, STEP_EDGE, 6);

    expect(Float32Array.from(labels, (label) => Number(label !== NO_SUPERPIXEL))).toEqual(
      STEP_EDGE.data,
    );
  });
});

describe("findBorders", () => {
  it("lists each adjacent pair once, with its length", () => {
    const labels = Int16Array.of(0, 1, 2, 0, 1, NO_SUPERPIXEL);

    expect(findBorders({ labels, count: 3 }, 3)).toEqual([
      { first: 0, second: 1, length: 2 },
      { first: 1, second: 2, length: 1 },
    ]);
  });
});
