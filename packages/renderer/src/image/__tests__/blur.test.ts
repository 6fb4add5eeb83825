import { expect, it } from "vitest";
import { blurPlane, blurWeighted } from "../blur";
import { createPlane, generatePlane } from "../plane";

it.each([0.45, 1, 4.3])("spreads an impulse to a standard deviation of %f px", (sigmaPx) => {
  const impulse = generatePlane({ width: 41, height: 1 }, (index) => Number(index === 20));

  const { data } = blurPlane(impulse, sigmaPx);

  const variance = data.reduce((sum, value, index) => sum + value * (index - 20) ** 2, 0);
  expect(Math.sqrt(variance)).toBeCloseTo(sigmaPx, 3);
});

it("keeps a constant plane that is smaller than the kernel", () => {
  const { data } = blurPlane(createPlane({ width: 3, height: 2 }, 0.5), 10);

  expect([...data]).toEqual(Array(6).fill(expect.closeTo(0.5, 5)));
});

it("blurWeighted ignores the pixels of weight 0", () => {
  const weights = generatePlane({ width: 5, height: 1 }, (index) => Number(index !== 2));
  const plane = generatePlane(weights, (index) => (index === 2 ? 100 : 0.5));

  expect(blurWeighted(plane, weights, 1).data[2]).toBeCloseTo(0.5);
});

it("blurWeighted returns 0 if all weights are 0", () => {
  const zeros = createPlane({ width: 2, height: 2 });

  expect(blurWeighted(createPlane(zeros, 1), zeros, 1)).toEqual(zeros);
});
