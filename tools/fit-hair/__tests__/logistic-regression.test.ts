import { Matrix } from "ml-matrix";
import { expect, it } from "vitest";
import { fitLogisticRegression } from "../logistic-regression";

const POSITIONS = [-2, -1, 0, 1, 2];
/** The bias and the slope of each class other than the reference. */
const COEFFICIENTS = new Matrix([
  [0.5, 2],
  [-1, -1.5],
]);

/** Observes each class in proportion to its odds under `COEFFICIENTS`. */
function generateBatch() {
  const features = new Matrix([POSITIONS.map(() => 1), POSITIONS]);
  const targets = COEFFICIENTS.mmul(features)
    .exp()
    .addRow(
      2,
      POSITIONS.map(() => 1),
    );
  return { features, targets };
}

it("recovers the coefficients that generated the targets", () => {
  const coefficients = fitLogisticRegression([generateBatch()], [0, 0]);

  expect(coefficients.sub(COEFFICIENTS).abs().max()).toBeLessThan(0.01);
});

it("shrinks the coefficients of a feature with a high penalty to zero", () => {
  const coefficients = fitLogisticRegression([generateBatch()], [0, 1e6]);

  expect(coefficients.getColumn(1)).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});
