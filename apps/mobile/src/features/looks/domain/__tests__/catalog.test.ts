import { getLookCategory, LOOK_IDS } from "@facewise/contract";
import { FACE_SHAPES } from "@facewise/face";
import { getLook, getLookTitle, getSuggestedLooks, isLookSuited, LOOKS } from "../catalog";

describe("LOOKS", () => {
  it("has one entry per look ID, in contract order", () => {
    expect(LOOKS.map((look) => look.id)).toEqual(LOOK_IDS);
  });

  it("gives each look the category of its ID", () => {
    expect(LOOKS.filter((look) => look.category !== getLookCategory(look.id))).toEqual([]);
  });

  it("suits each look to at least one shape", () => {
    expect(LOOKS.filter((look) => look.suitedShapes.length === 0)).toEqual([]);
  });
});

describe("getLook", () => {
  it("returns the entry for lookId", () => {
    expect(getLook("beard-goatee").name).toBe("Goatee");
  });

  it("throws RangeError for an unknown lookId", () => {
    expect(() => getLook("frame-monocle")).toThrow(RangeError);
  });
});

describe("isLookSuited", () => {
  it("returns true for a shape in suitedShapes", () => {
    expect(isLookSuited(getLook("frame-round"), "square")).toBe(true);
  });

  it("returns false for a shape outside suitedShapes", () => {
    expect(isLookSuited(getLook("frame-round"), "round")).toBe(false);
  });
});

describe("getSuggestedLooks", () => {
  it("returns only the suited looks of the category", () => {
    const lookIds = getSuggestedLooks("round", "haircut").map((look) => look.id);

    expect(lookIds).toEqual(["haircut-side-part-quiff", "haircut-long-layers"]);
  });

  describe.each(FACE_SHAPES)("for shape %s", (shape) => {
    it.each([
      [2, "frame"],
      [1, "beard"],
      [1, "haircut"],
    ])("returns at least %i of category %s", (minimumCount, category) => {
      expect(getSuggestedLooks(shape, category).length).toBeGreaterThanOrEqual(minimumCount);
    });
  });
});

describe("getLookTitle", () => {
  it.each([
    ["frame-round", "Round frames"],
    ["beard-short-boxed", "Short boxed beard"],
    ["beard-full-beard", "Full beard"],
    ["beard-goatee", "Goatee"],
    ["haircut-bob-with-fringe", "Bob with fringe"],
  ])("formats %s as %s", (lookId, expectedTitle) => {
    expect(getLookTitle(getLook(lookId))).toBe(expectedTitle);
  });
});
