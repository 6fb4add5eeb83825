import { Vector3 } from "three";
import { describe, expect, it } from "vitest";
import { createRandom } from "../../math/random";
import { createLights } from "../../scene/lighting";
import { chooseBeardAppearance } from "../beard-appearance";
import { BEARD_STYLES } from "../beard-styles";
import { MAX_POINT_COUNT, traceBeardStrand } from "../trace-beard-strand";

const COLOR = [0.2, 0.15, 0.1] as const;
const BEARD_COLOR = { pigment: COLOR, grey: COLOR, highlight: COLOR, greyFraction: 0 };
const SCENE = {
  skinColor: COLOR,
  lighting: { lights: createLights(new Vector3(0, 0, 1)), whiteLevel: COLOR, blackLevel: COLOR },
};
const CHIN_FOLLICLE = {
  root: new Vector3(0, -80, 50),
  u: 0,
  v: -80,
  jawDistanceMm: 0,
  lipDistanceMm: 0,
  density: 1,
  illumination: 1,
};

/** Returns the length of a chin strand divided by the distance from its root to its tip. */
function measureTortuosity(curliness: number) {
  const { coilWeight } = chooseBeardAppearance(
    { beardColor: BEARD_COLOR, hairColor: BEARD_COLOR, curliness },
    SCENE,
  );
  const values = new Float32Array(MAX_POINT_COUNT * 3);
  const length = traceBeardStrand(
    CHIN_FOLLICLE,
    BEARD_STYLES["beard-full-beard"],
    coilWeight,
    createRandom(1),
    values,
  );
  const points = Array.from({ length }, (_, index) => new Vector3().fromArray(values, index * 3));
  const pathLength = points
    .slice(1)
    .reduce((sum, point, index) => sum + point.distanceTo(points[index]), 0);
  return pathLength / points[0].distanceTo(points[length - 1]);
}

describe("traceBeardStrand", () => {
  it("traces a slight wave for straight hair", () => {
    expect(measureTortuosity(0)).toBeLessThan(1.15);
  });

  it("traces a coil for coily hair", () => {
    expect(measureTortuosity(1)).toBeGreaterThan(1.5);
  });
});
