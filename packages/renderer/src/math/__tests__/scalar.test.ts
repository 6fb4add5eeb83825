import { describe, expect, it } from "vitest";
import { createRange, evaluateCurve, evaluateGaussian, smoothstep, type Curve } from "../scalar";

describe("evaluateCurve", () => {
  const curve: Curve = [
    [0, 1],
    [2, 3],
    [4, 0],
  ];

  it("interpolates linearly between two points", () => {
    expect(evaluateCurve(curve, 3)).toBe(1.5);
  });

  it("is constant beyond both ends", () => {
    expect([evaluateCurve(curve, -9), evaluateCurve(curve, 9)]).toEqual([1, 0]);
  });
});

it("smoothstep falls if zeroEdge exceeds oneEdge", () => {
  expect([0, 2, 4].map((value) => smoothstep(3, 1, value))).toEqual([1, 0.5, 0]);
});

it("evaluateGaussian falls to exp(-0.5) at one sigma", () => {
  expect(evaluateGaussian(-3, 3)).toBeCloseTo(Math.exp(-0.5));
});

it("createRange includes an end that rounding errors would exclude", () => {
  expect(createRange(0, 0.3, 0.1)).toHaveLength(4);
});
