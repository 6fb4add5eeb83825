import { expect, it } from "vitest";
import { createPlane } from "../../../image/plane";
import { createRandom, sampleNormal } from "../../../math/random";
import { computeMean } from "../../../math/statistics";
import { createWallGrain } from "../wall-grain";

const SIZE = { width: 96, height: 96 };
const GRID = { ...SIZE, region: { ...SIZE, left: 0, top: 0 } };

it.each([0.01, 0.03])("matches a wall whose relative noise is %f", (sigma) => {
  const random = createRandom(1);
  const data = new Uint8ClampedArray(SIZE.width * SIZE.height * 4).map(
    () => 200 * (1 + sigma * sampleNormal(random)),
  );

  const grain = createWallGrain(
    { photo: { ...SIZE, data }, grainSigma: 0.02 },
    GRID,
    createPlane(SIZE, 1),
  );

  expect(Math.sqrt(computeMean(grain.data.map((value) => value * value)))).toBeCloseTo(sigma, 2);
});
