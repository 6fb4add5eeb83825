/** Multinomial logistic regression with a ridge penalty, by damped Newton iterations. */
import { Matrix, solve } from "ml-matrix";

/** Both matrices have one column per sample. */
export interface Batch {
  /** One row per feature. */
  readonly features: Matrix;
  /** The weight of the observations of each class. The last row is the reference class. */
  readonly targets: Matrix;
}

const MAX_ITERATION_COUNT = 25;
/** Limits of the largest change of a coefficient in one iteration. */
const MAX_STEP = 3;
const CONVERGED_STEP = 0.05;

/** Adds the derivatives of the cross-entropy of `batch` to `gradient` and `hessian`. */
function addDerivatives(
  { features, targets }: Batch,
  coefficients: Matrix,
  gradient: Matrix,
  hessian: Matrix,
): void {
  const odds = coefficients.mmul(features).exp();
  const probabilities = odds.divRowVector(odds.sum("column").map((sum) => 1 + sum));
  const expected = probabilities.clone().mulRowVector(targets.sum("column"));
  const observed = targets.clone().removeRow(targets.rows - 1);
  gradient.add(features.mmul(Matrix.sub(expected, observed).transpose()).transpose());
  const blocks = Matrix.zeros(hessian.rows, hessian.columns);
  for (let first = 0; first < coefficients.rows; first++) {
    for (let second = 0; second <= first; second++) {
      const covariances = expected
        .getRow(first)
        .map(
          (weight, index) => weight * (Number(first === second) - probabilities.get(second, index)),
        );
      const block = features.mmulByTranspose(covariances);
      blocks.setSubMatrix(block, first * features.rows, second * features.rows);
      blocks.setSubMatrix(block, second * features.rows, first * features.rows);
    }
  }
  hessian.add(blocks);
}

/**
 * Returns the coefficients of the log-odds against the reference class: one row per other class and
 * one column per feature. `penalties` holds the ridge penalty of each feature.
 */
export function fitLogisticRegression(batches: readonly Batch[], penalties: number[]): Matrix {
  const coefficients = Matrix.zeros(batches[0].targets.rows - 1, penalties.length);
  const ridge = Matrix.rowVector(penalties).repeat({ rows: coefficients.rows });
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const gradient = Matrix.mul(ridge, coefficients);
    const hessian = Matrix.diag(ridge.to1DArray());
    for (const batch of batches) addDerivatives(batch, coefficients, gradient, hessian);
    const step = solve(hessian, Matrix.columnVector(gradient.to1DArray()));
    const largestChange = Matrix.abs(step).max();
    step.div(Math.max(1, largestChange / MAX_STEP));
    coefficients.sub(Matrix.from1DArray(coefficients.rows, coefficients.columns, step.to1DArray()));
    if (largestChange < CONVERGED_STEP) return coefficients;
  }
  throw new Error(`regression did not converge in ${MAX_ITERATION_COUNT} iterations`);
}
