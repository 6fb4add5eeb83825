import { describe, expect, it } from "vitest";
import { fillByMedian } from "../median-fill";
import { generatePlane } from "../plane";

const SIZE = { width: 20, height: 8 };

describe("fillByMedian", () => {
  const known = generatePlane(SIZE, (_, __, row) => Number(row < 5));
  const hole = generatePlane(SIZE, (index) => 1 - known.data[index]);
  const plane = generatePlane(SIZE, (index, column) =>
    known.data[index] ? Number(column < 10) : 0.5,
  );

  it("continues an edge into the hole without blurring it", () => {
    const { channels } = fillByMedian({ ...SIZE, channels: [plane, plane, plane] }, known, hole);

    expect(channels[0].data.slice(-SIZE.width).join("")).toMatch(/^1{7,}0{7,}$/);
  });
});
