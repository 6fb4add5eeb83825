import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { getGrowthDirection, getSkinNormal } from "../growth-field";

describe("getGrowthDirection", () => {
  it.each([-1, 1])("follows the jaw toward the midline below the ear on side %i", (side) => {
    const follicle = {
      root: new Vector3(68 * side, -35, -20),
      u: 88 * side,
      v: -35,
      jawDistanceMm: 0,
      lipDistanceMm: 0,
      density: 1,
      illumination: 1,
    };

    const direction = getGrowthDirection(
      follicle,
      getSkinNormal(follicle, new Vector3()),
      new Vector3(),
    );

    expect(direction.x * side).toBeLessThan(-0.2);
  });
});
