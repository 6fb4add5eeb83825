import { FACE_SHAPES } from "@facewise/face";
import { LOOKS } from "../catalog";

const MAX_EFFECT_LENGTH = 52;
const MAX_SHOP_NOTE_LENGTH = 34;

describe("effectText", () => {
  const effectLines = LOOKS.flatMap((look) => FACE_SHAPES.map((shape) => look.effectText[shape]));

  it("differs for all 168 pairs of look and shape", () => {
    expect(new Set(effectLines).size).toBe(168);
  });

  it("is one sentence", () => {
    expect(effectLines.filter((line) => !/^[A-Z][^.]+\.$/.test(line))).toEqual([]);
  });

  it("stays within the length limit of a card", () => {
    expect(effectLines.filter((line) => line.length > MAX_EFFECT_LENGTH)).toEqual([]);
  });
});

describe("shopNotes", () => {
  const shopNotes = LOOKS.flatMap((look) => look.shopNotes);

  it.each(LOOKS)("has three distinct labels for $id", (look) => {
    expect(new Set(look.shopNotes.map((note) => note.label)).size).toBe(3);
  });

  it("has one-word labels", () => {
    expect(shopNotes.filter((note) => !/^[A-Z][a-z]+$/.test(note.label))).toEqual([]);
  });

  it("keeps values within the length limit of a row", () => {
    expect(shopNotes.filter((note) => note.value.length > MAX_SHOP_NOTE_LENGTH)).toEqual([]);
  });
});
