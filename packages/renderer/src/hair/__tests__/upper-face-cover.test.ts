import { expect, it } from "vitest";
import { createViewport } from "../../scene/viewport";
import { sampleOutlinePlane } from "../bust";
import { findUpperFaceCover } from "../upper-face-cover";
import {
  BROWN,
  createPortrait,
  createShortHair,
  isInEllipse,
  paintFringe,
  paintStrands,
  type Painter,
} from "./portraits";

function sampleCoverAtEyebrow(layers: Painter[]) {
  const scene = createPortrait(layers);
  const viewport = createViewport(scene, { x: [-80, 80], y: [0, 100], z: [0, 0] });
  return sampleOutlinePlane(viewport, findUpperFaceCover(scene, viewport), 33, 50);
}

it("covers an eyebrow under a fringe", () => {
  expect(sampleCoverAtEyebrow([paintFringe, createShortHair()])).toBeGreaterThan(0.9);
});

it("does not take a hair-coloured eyebrow for a fringe", () => {
  const paintEyebrow: Painter = (x, y) =>
    isInEllipse(x - 33, y - 49, 21, 5) && paintStrands(BROWN, x, y);

  expect(sampleCoverAtEyebrow([paintEyebrow, createShortHair()])).toBeLessThan(0.1);
});
