import { assert, beforeAll, expect, it } from "vitest";
import { BROWN, createLongHair, createPortrait, SKIN } from "../../../hair/__tests__/portraits";
import { analyzeHair } from "../../../hair/analyze-hair";
import type { Rgb } from "../../../image/color";
import { mapChannels } from "../../../image/image";
import { createPlane, generatePlane } from "../../../image/plane";
import { computeMean } from "../../../math/statistics";
import { fitAnatomy } from "../../anatomy";
import { createSubject, type Subject } from "../../subject";
import { reconstructGarment, type Garment } from "../garment";
import { measureGarmentErrors } from "../garment-errors";
import { computeNeckShadow } from "../neck-shading";
import { reconstructTorso } from "../torso";
import { measureTorsoAreas } from "../torso-areas";
import { createTorsoLayout, type TorsoLayout } from "../torso-layout";

const FABRIC_AREA_MM2 = 8000;

const scene = createPortrait([createLongHair()]);
let layout: TorsoLayout;
let garment: Garment;
beforeAll(async () => {
  const analysis = await analyzeHair(scene);
  const subject = createSubject(analysis, fitAnatomy(analysis));
  assert(subject.body);
  layout = createTorsoLayout(scene, subject, subject.body);
  garment = reconstructGarment(layout, createMask(0));
});

function createMask(value: number) {
  return createPlane(layout.subject.bust, value);
}

function paintBust(color: Rgb, minYMm = -Infinity) {
  const { bust } = layout.subject;
  const image = mapChannels(bust.image, ({ data }, channel) =>
    generatePlane(bust, (index) => (bust.y[index] > minYMm ? color[channel] : data[index])),
  );
  return { ...bust, image };
}

function measureErrors(overrides: Partial<Subject>) {
  const subject = { ...layout.subject, ...overrides };
  return measureGarmentErrors({ ...layout, subject }, FABRIC_AREA_MM2);
}

it("measures no garment error for a correct segmentation", () => {
  for (const areaMm2 of Object.values(measureErrors({}))) expect(areaMm2).toBeLessThan(100);
});

it("measures skin that turns into clothing without an edge", () => {
  const errors = measureErrors({ bust: paintBust(SKIN), clothingMask: createMask(0.4) });

  expect(errors.edgelessNecklineAreaMm2).toBeGreaterThan(1000);
});

it("measures hair beside the neck that is labelled as clothing", () => {
  const errors = measureErrors({ bust: paintBust(BROWN, -120), clothingMask: createMask(1) });

  expect(errors.neckResidueAreaMm2).toBeGreaterThan(1000);
});

it("measures hair that may be a collar", () => {
  expect(measureErrors({ clothingMask: createMask(0.4) }).ambiguousCollarAreaMm2).toBeGreaterThan(
    1000,
  );
});

it("measures fabric that is copied from a blank border", () => {
  expect(measureErrors({ bust: paintBust([1, 1, 1]) }).clippedFabricAreaMm2).toBe(FABRIC_AREA_MM2);
});

it("measures the clothing that a neckline without straps erases", () => {
  const strapless = { ...layout, garmentInsetMm: createMask(-10) };

  expect(measureTorsoAreas(layout, garment, garment).erasedClothingAreaMm2).toBeLessThan(100);
  expect(measureTorsoAreas(strapless, garment, garment).erasedClothingAreaMm2).toBeGreaterThan(
    1000,
  );
});

it("measures skin outside the fitted head and body", () => {
  const blond = { ...layout, subject: { ...layout.subject, skinMask: layout.subject.hairMask } };

  expect(measureTorsoAreas(layout, garment, garment).outlierSkinAreaMm2).toBeLessThan(300);
  expect(measureTorsoAreas(blond, garment, garment).outlierSkinAreaMm2).toBeGreaterThan(1000);
});

it("measures the skin on a shoulder that fabric erases", () => {
  const bare = { ...layout, subject: { ...layout.subject, skinMask: createMask(1) } };

  expect(measureTorsoAreas(layout, garment, garment).erasedSkinAreaMm2).toBeLessThan(100);
  expect(measureTorsoAreas(bare, garment, garment).erasedSkinAreaMm2).toBeGreaterThan(1000);
});

it("copies no fabric from under a wisp", () => {
  const wispIndex = garment.sourceIndices.reduce((max, index) => Math.max(max, index));
  const wispAlpha = generatePlane(layout.hole, (index) => Number(index === wispIndex));

  expect(reconstructGarment(layout, wispAlpha).sourceIndices.includes(wispIndex)).toBe(false);
});

it("copies striped fabric although its lines pass for wisps", () => {
  expect(reconstructGarment(layout, createMask(1)).hasSource).toBe(true);
});

it("shades a bright neck less than a mid-tone one", () => {
  const [bright, midTone] = [0.9, 0.6].map((litGreen) =>
    computeMean(computeNeckShadow(scene, layout.subject, layout.body, litGreen).data),
  );

  expect(bright).toBeLessThan(0.8 * midTone);
});

it("mirrors a bare arm to the side that hair hides", () => {
  const { bust, skinMask, clothingMask } = layout.subject;
  const [bareMm2, sleevedMm2] = [1, 0].map((bareness) => {
    const subject = {
      ...layout.subject,
      hairDistanceMm: generatePlane(bust, (index) => Math.max(0, bust.x[index] + 30)),
      skinMask: generatePlane(bust, (index) =>
        bust.x[index] > 120 ? bareness : skinMask.data[index],
      ),
      clothingMask: generatePlane(bust, (index) =>
        bust.x[index] > 120 ? 1 - bareness : clothingMask.data[index],
      ),
    };
    return reconstructTorso(scene, subject)?.areas.skinAreaMm2 ?? 0;
  });

  expect(bareMm2).toBeGreaterThan(sleevedMm2 + 2000);
});
