import { describe, expect, it } from "vitest";
import { computeMean, computeQuantile, findMaxIndex } from "../statistics";

describe("computeQuantile", () => {
  it("orders the values numerically", () => {
    expect(computeQuantile([10, 2, 9], 0.5)).toBe(9);
  });

  it("returns the fallback for no values", () => {
    expect(computeQuantile([], 0.5, 7)).toBe(7);
  });
});

it("computeMean returns 0 for no values", () => {
  expect(computeMean([])).toBe(0);
});

it("findMaxIndex returns the first of equal maxima", () => {
  expect(findMaxIndex([-Infinity, 3, 1, 3])).toBe(1);
});
