import { describe, expect, it } from "vitest";
import { cropPlane, findMaskBounds } from "../crop";
import { createPlane, generatePlane } from "../plane";

const SIZE = { width: 4, height: 3 };

describe("findMaskBounds", () => {
  it("encloses a pixel in the last column", () => {
    const mask = generatePlane(SIZE, (_, column, row) => Number(column === 3 && row === 1));

    expect(findMaskBounds(mask)).toMatchObject({ min: { x: 3, y: 1 }, max: { x: 4, y: 2 } });
  });

  it("is empty for a mask of zeros", () => {
    expect(findMaskBounds(createPlane(SIZE)).isEmpty()).toBe(true);
  });
});

it("cropPlane copies the rows of the window", () => {
  const indices = generatePlane(SIZE, (index) => index);

  const { data } = cropPlane(indices, { left: 2, top: 1, width: 2, height: 2 });

  expect([...data]).toEqual([6, 7, 10, 11]);
});
