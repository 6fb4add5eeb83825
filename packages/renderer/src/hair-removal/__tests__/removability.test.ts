import { expect, it } from "vitest";
import { assertTorsoPlausible } from "../removability";
import { LONG_CUT, SHORT_CUT } from "./bald-scene";

const TYPICAL_TORSO = {
  ambiguousAreaMm2: 1500,
  missedHairAreaMm2: 300,
  skinAreaMm2: 5000,
  bareChestAreaMm2: 0,
  ambiguousSkinAreaMm2: 0,
  fabricEdgeAreaMm2: 0,
  unseenFabricAreaMm2: 0,
  seamAreaMm2: 20,
  erasedSkinAreaMm2: 100,
  outlierSkinAreaMm2: 100,
  outlierFillAreaMm2: 20,
  erasedClothingAreaMm2: 50,
  edgelessNecklineAreaMm2: 20,
  neckResidueAreaMm2: 0,
  ambiguousCollarAreaMm2: 100,
  clippedFabricAreaMm2: 0,
};

it("accepts a torso with the areas of shoulder-length hair", () => {
  expect(() => assertTorsoPlausible(TYPICAL_TORSO, SHORT_CUT)).not.toThrow();
});

it.each(Object.keys(TYPICAL_TORSO))("reports hair_not_removable for an excessive %s", (name) => {
  expect(() => assertTorsoPlausible({ ...TYPICAL_TORSO, [name]: 90_000 }, SHORT_CUT)).toThrow(
    expect.objectContaining({ code: "hair_not_removable" }),
  );
});

it("tolerates longer seams under a haircut that covers the shoulders", () => {
  const areas = { ...TYPICAL_TORSO, seamAreaMm2: 150 };

  expect(() => assertTorsoPlausible(areas, SHORT_CUT)).toThrow("seamAreaMm2");
  expect(() => assertTorsoPlausible(areas, LONG_CUT)).not.toThrow();
});

it("rejects erased clothing under a haircut that covers the shoulders too", () => {
  const areas = { ...TYPICAL_TORSO, erasedClothingAreaMm2: 1200 };

  expect(() => assertTorsoPlausible(areas, LONG_CUT)).toThrow("erasedClothingAreaMm2");
});

it("tolerates residue beside the neck under a haircut that covers the ears", () => {
  const areas = { ...TYPICAL_TORSO, neckResidueAreaMm2: 400 };

  expect(() => assertTorsoPlausible(areas, { ...SHORT_CUT, coversEars: true })).not.toThrow();
});
