import { expect, it } from "vitest";
import {
  BEARD_LOOK_IDS,
  FINISH_IDS,
  FRAME_LOOK_IDS,
  getFinishIds,
  getLookCategory,
  HAIRCUT_LOOK_IDS,
  LOOK_IDS,
} from "../looks";

it.each([
  ["frame", 10, FRAME_LOOK_IDS],
  ["beard", 8, BEARD_LOOK_IDS],
  ["haircut", 6, HAIRCUT_LOOK_IDS],
])("assigns the category %s to %i distinct looks", (category, expectedCount, expectedIds) => {
  const lookIds = LOOK_IDS.filter((lookId) => getLookCategory(lookId) === category);

  expect(lookIds).toEqual(expectedIds);
  expect(new Set(lookIds).size).toBe(expectedCount);
});

it("offers finishes for the frames only", () => {
  expect(LOOK_IDS.filter((lookId) => getFinishIds(lookId).length > 0)).toEqual(FRAME_LOOK_IDS);
});

it("offers every finish for at least one frame", () => {
  expect(new Set(FRAME_LOOK_IDS.flatMap(getFinishIds))).toEqual(new Set(FINISH_IDS));
});
