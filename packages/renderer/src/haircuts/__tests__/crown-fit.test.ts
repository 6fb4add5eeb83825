import { Matrix4 } from "three";
import { describe, expect, it } from "vitest";
import { transformHead } from "../../scene/head";
import { UNIT_HEAD } from "../../strands/__tests__/helpers";
import { fitExcessToPhoto } from "../guides/crown-fit";
import { SIDE_PART_QUIFF } from "../styles/side-part-quiff";

/** The skull ends at y = 136 mm, and the quiff about 18 mm above it. */
function fitQuiffBelow(photoTopYMm: number) {
  const transform = new Matrix4().makeScale(1, -1, 1).setPosition(0, photoTopYMm, 0);
  return fitExcessToPhoto(transformHead(UNIT_HEAD, transform), SIDE_PART_QUIFF, 0);
}

describe("fitExcessToPhoto", () => {
  it("keeps the height of a haircut that has room", () => {
    expect(fitQuiffBelow(200)).toBe(0);
  });

  it("lowers a haircut that would just leave the photo", () => {
    expect(fitQuiffBelow(152)).toBeGreaterThan(8);
  });

  it("keeps the height of a haircut that leaves the photo anyway", () => {
    expect(fitQuiffBelow(130)).toBe(0);
  });
});
