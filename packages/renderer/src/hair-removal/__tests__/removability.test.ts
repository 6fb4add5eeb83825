import { expect, it } from "vitest";
import { assertBackgroundPlausible, assertTorsoPlausible } from "../removability";

const TYPICAL_TORSO = {
  ambiguousAreaMm2: 1500,
  skinAreaMm2: 5000,
  bareChestAreaMm2: 0,
  fabricEdgeAreaMm2: 0,
  unseenFabricAreaMm2: 0,
  seamAreaMm2: 20,
};

it("accepts a torso with the areas of shoulder-length hair", () => {
  expect(() => assertTorsoPlausible(TYPICAL_TORSO)).not.toThrow();
});

it.each(Object.keys(TYPICAL_TORSO))("reports hair_not_removable for an excessive %s", (name) => {
  expect(() => assertTorsoPlausible({ ...TYPICAL_TORSO, [name]: 50_000 })).toThrow(
    expect.objectContaining({ code: "hair_not_removable" }),
  );
});

it.each([
  ["head_cropped", { sourceAreaMm2: 100, edgeAreaMm2: 0 }],
  ["background_cluttered", { sourceAreaMm2: 50_000, edgeAreaMm2: 10_000 }],
])("reports %s for the background %o", (code, background) => {
  expect(() => assertBackgroundPlausible(background)).toThrow(expect.objectContaining({ code }));
});
