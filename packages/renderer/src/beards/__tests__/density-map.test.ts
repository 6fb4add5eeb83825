import { describe, expect, it } from "vitest";
import { BEARD_STYLES } from "../beard-styles";
import { createDensityMap, sampleDensity } from "../density-map";

describe("the density map of the goatee", () => {
  const map = createDensityMap(BEARD_STYLES["beard-goatee"]);

  it("joins the lower lip to the chin", () => {
    const densities = [-56, -62, -68, -74, -80].map((v) => sampleDensity(map, 0, v, 0));

    expect(Math.min(...densities)).toBeGreaterThan(0.6);
  });

  it("rises toward the corners of the mouth", () => {
    expect(sampleDensity(map, 25, -62, 0)).toBeGreaterThan(0.3);
  });

  it("ends at the width of the mouth", () => {
    expect(sampleDensity(map, 35, -78, 0)).toBeLessThan(0.05);
  });
});

describe("the density map of the chin strap", () => {
  const map = createDensityMap(BEARD_STYLES["beard-chin-strap"]);

  it("covers the part of the jaw below the ear that a frontal photo shows", () => {
    expect(sampleDensity(map, 73, -20, 0)).toBeGreaterThan(0.7);
  });

  it("leaves the cheek bare", () => {
    expect(sampleDensity(map, 46, -32, 0)).toBeLessThan(0.05);
  });
});
