import { expect, it } from "vitest";
import { computePriorCost, maximizeScore } from "../coordinate-ascent";

it("finds the candidates nearest to the mean of a prior", () => {
  const candidates = { x: [0, 1, 2, 3], y: [0, 5, 10] };

  const best = maximizeScore(
    { x: 0, y: 0 },
    candidates,
    (point) => -computePriorCost(point, { x: 2.2, y: 6 }, { x: 1, y: 3 }),
  );

  expect(best).toEqual({ x: 2, y: 5 });
});
