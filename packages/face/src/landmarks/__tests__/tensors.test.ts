import { describe, expect, it } from "vitest";
import { mirrorTensor, sampleRegion, TENSOR_SIZE } from "../tensors";

/** Red holds each pixel's column and green its row. */
const PIXELS = {
  width: TENSOR_SIZE,
  height: TENSOR_SIZE,
  channelOrder: "RGBA",
  data: new Uint8Array(
    Array.from({ length: TENSOR_SIZE ** 2 }, (_, index) => [
      index % TENSOR_SIZE,
      Math.floor(index / TENSOR_SIZE),
      7,
      255,
    ]).flat(),
  ),
};
const FULL_REGION = { centerX: 96, centerY: 96, size: TENSOR_SIZE, rotationRad: 0 };
const SHIFTED_REGION = { ...FULL_REGION, centerX: 196 };

const sampleTensor = (region, border = "replicate") =>
  sampleRegion(PIXELS, region, { blackValue: 0, border });

function getColor(tensor, column, row) {
  const offset = (row * TENSOR_SIZE + column) * 3;
  return [...tensor.subarray(offset, offset + 3)].map((value) => Math.round(value * 2550) / 10);
}

describe("sampleRegion", () => {
  it("copies a region that is aligned with the pixels", () => {
    expect(getColor(sampleTensor(FULL_REGION), 10, 20)).toEqual([10, 20, 7]);
  });

  it("interpolates between pixels", () => {
    const region = { ...FULL_REGION, centerX: 96.5, centerY: 96.2 };

    expect(getColor(sampleTensor(region), 10, 20)).toEqual([10.5, 20.2, 7]);
  });

  it("rotates the region clockwise", () => {
    const region = { ...FULL_REGION, rotationRad: Math.PI / 2 };

    expect(getColor(sampleTensor(region), 10, 20)).toEqual([171, 10, 7]);
  });

  it("replicates the border", () => {
    expect(getColor(sampleTensor(SHIFTED_REGION), 150, 20)).toEqual([191, 20, 7]);
  });

  it("fills a black border", () => {
    expect(getColor(sampleTensor(SHIFTED_REGION, "black"), 150, 20)).toEqual([0, 0, 0]);
  });
});

describe("mirrorTensor", () => {
  it("reverses the columns and keeps the channel order", () => {
    expect(getColor(mirrorTensor(sampleTensor(FULL_REGION)), 10, 20)).toEqual([181, 20, 7]);
  });
});
