import { expect, it } from "vitest";
import { createViewport } from "../../scene/viewport";
import { sampleOutlinePlane } from "../bust";
import { findUpperFaceCover } from "../upper-face-cover";
import { createPortrait, createShortHair, paintFringe, type Painter } from "./portraits";

function sampleCoverAtEyebrow(layers: Painter[]) {
  const scene = createPortrait(layers);
  const viewport = createViewport(scene, { x: [-80, 80], y: [0, 100], z: [0, 0] });
  return sampleOutlinePlane(viewport, findUpperFaceCover(scene, viewport), 33, 50);
}

it("covers an eyebrow under a fringe", () => {
  expect(sampleCoverAtEyebrow([paintFringe, createShortHair()])).toBeGreaterThan(0.9);
});

it("does not take a bare eyebrow for a fringe", () => {
  expect(sampleCoverAtEyebrow([createShortHair()])).toBeLessThan(0.1);
});
