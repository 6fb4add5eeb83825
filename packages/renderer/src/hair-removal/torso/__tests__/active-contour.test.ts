import { Vector2 } from "three";
import { expect, it } from "vitest";
import { fitContour } from "../active-contour";

/** The boundary at x = 10 is visible below y = 60 only. */
const contour = fitContour([new Vector2(0, 0), new Vector2(0, 400)], (x, y) =>
  y < 60 ? Math.sign(10 - x) : 0,
);

it("follows the visible boundary", () => {
  expect(contour[5].x).toBeCloseTo(10, 0);
});

it("returns to the template where the boundary is hidden", () => {
  expect(contour[contour.length - 1].x).toBeLessThan(2);
});

it("has no step where the visible boundary ends", () => {
  const stepsMm = contour.slice(1).map(({ x }, index) => Math.abs(x - contour[index].x));

  expect(Math.max(...stepsMm)).toBeLessThan(1.5);
});
