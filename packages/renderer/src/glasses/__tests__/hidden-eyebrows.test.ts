import { expect, it } from "vitest";
import { findChangedPixels, measureMeanColor } from "../../../test/pixels";
import { cloneScene } from "../../../test/scenes";
import { createPortrait, SKIN } from "../../hair/__tests__/portraits";
import { getLuminanceRatio } from "../../image/color";
import { createPlane, generatePlane } from "../../image/plane";
import { computeCoronalCoordinates, projectToImage } from "../../scene/head";
import type { Scene } from "../../scene/scene";
import { createBrowMask } from "../feature-masks";
import { createFrontView, createTracingView } from "../front-view";
import { redrawEyebrows } from "../hidden-eyebrows";

const plainSkin = createPortrait([() => SKIN]);
const tracingView = createTracingView(plainSkin, { x: [-80, 80], y: [20, 70], z: [0, 0] });
const view = createFrontView(plainSkin, tracingView);
const glasses = { view, features: { brows: createBrowMask(view.viewport) } };
const { x } = computeCoronalCoordinates(view.viewport.head, view.viewport, 0);

/** Redraws the eyebrows in a hole that covers everything to the right of `minXMm`. */
function redrawInHole({ minXMm, skinWeight = 1 }) {
  const scene = cloneScene(plainSkin);
  const hole = generatePlane(x, (index) => Number(x.data[index] > minXMm));
  redrawEyebrows(scene, glasses, hole, hole, createPlane(hole, skinWeight));
  return scene;
}

function measureBrowBrightness(scene: Scene, xMm: number) {
  return getLuminanceRatio(
    measureMeanColor(scene, projectToImage(scene.head, xMm, 48, 0), 2),
    SKIN,
  );
}

it("draws an eyebrow that lies in the hole", () => {
  expect(measureBrowBrightness(redrawInHole({ minXMm: 0 }), 33)).toBeLessThan(0.8);
});

it("draws no eyebrow outside the hole", () => {
  expect(measureBrowBrightness(redrawInHole({ minXMm: 0 }), -33)).toBeCloseTo(1);
});

it("draws nothing if the hole covers only the tail of an eyebrow", () => {
  const { photo } = redrawInHole({ minXMm: 48 });

  expect(findChangedPixels(plainSkin.photo, photo)).toEqual([]);
});

it("draws nothing where the hole was not filled with skin", () => {
  const { photo } = redrawInHole({ minXMm: 0, skinWeight: 0 });

  expect(findChangedPixels(plainSkin.photo, photo)).toEqual([]);
});
