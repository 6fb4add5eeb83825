import { expect, it } from "vitest";
import { fillPolygon } from "../polygon";

/** Returns the pixels of a plane of 3 by 3, after filling its middle row from `left` to `right`. */
function fillMiddleRow(left: number, right: number) {
  const rectangle = [
    { x: left, y: 1 },
    { x: right, y: 1 },
    { x: right, y: 2 },
    { x: left, y: 2 },
  ];
  return [...fillPolygon({ width: 3, height: 3 }, rectangle).data];
}

it("fills only the pixels whose centres are inside", () => {
  expect(fillMiddleRow(0.6, 2.4)).toEqual([0, 0, 0, 0, 1, 0, 0, 0, 0]);
});

it("does not wrap a polygon that is wider than the plane into other rows", () => {
  expect(fillMiddleRow(-5, 9)).toEqual([0, 0, 0, 1, 1, 1, 0, 0, 0]);
});
