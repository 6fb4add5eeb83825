import { expect, it } from "vitest";
import { assertTorsoPlausible } from "../removability";

const TYPICAL_TORSO = {
  ambiguousAreaMm2: 1500,
  skinAreaMm2: 5000,
  bareChestAreaMm2: 0,
  ambiguousSkinAreaMm2: 0,
  fabricEdgeAreaMm2: 0,
  unseenFabricAreaMm2: 0,
  seamAreaMm2: 20,
};

it("accepts a torso with the areas of shoulder-length hair", () => {
  expect(() => assertTorsoPlausible(TYPICAL_TORSO, false)).not.toThrow();
});

it.each(Object.keys(TYPICAL_TORSO))("reports hair_not_removable for an excessive %s", (name) => {
  expect(() => assertTorsoPlausible({ ...TYPICAL_TORSO, [name]: 90_000 }, true)).toThrow(
    expect.objectContaining({ code: "hair_not_removable" }),
  );
});

it("tolerates longer seams under a haircut that covers the shoulders", () => {
  const areas = { ...TYPICAL_TORSO, seamAreaMm2: 150 };

  expect(() => assertTorsoPlausible(areas, false)).toThrow("seamAreaMm2");
  expect(() => assertTorsoPlausible(areas, true)).not.toThrow();
});
