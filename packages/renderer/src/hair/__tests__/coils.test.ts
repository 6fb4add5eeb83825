import { expect, it } from "vitest";
import { generatePlane } from "../../image/plane";
import { sampleNoise2D } from "../../math/noise";
import { readBust } from "../bust";
import { detectCoilyHair } from "../coils";
import { createPortrait, createShortHair } from "./portraits";

const paintHair = createShortHair();
const scene = createPortrait([]);
const bust = await readBust(scene, "coarse");
const hairMask = generatePlane(bust, (index) =>
  Number(Boolean(paintHair(bust.x[index], bust.y[index]))),
);
/** The hair lies above this row of the photo, and the cheeks below it. */
const EYE_ROW = 195;

/** `getLevel` gives the 8-bit green level of a pixel from isotropic noise in [-1, 1] and its row. */
function detectCoils(getLevel: (noise: number, row: number) => number) {
  const { width, height } = scene.photo;
  const data = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const row = Math.floor(index / width);
    data[index * 4 + 1] = getLevel(sampleNoise2D((index % width) / 3, row / 3), row);
  }
  return detectCoilyHair({ ...scene, photo: { width, height, data } }, bust, hairMask);
}

it("detects faint coils above smooth cheeks", () => {
  expect(detectCoils((noise, row) => (row < EYE_ROW ? 30 + 8 * noise : 120))).toBe(true);
});

it("detects coils under strong shading", () => {
  expect(
    detectCoils((noise, row) => (row < EYE_ROW ? 50 + 35 * Math.sin(row / 8) + 9 * noise : 120)),
  ).toBe(true);
});

it("rejects noise that the cheeks have too", () => {
  expect(detectCoils((noise, row) => (row < EYE_ROW ? 30 : 120) + 8 * noise)).toBe(false);
});

it("rejects stubble on a light scalp", () => {
  expect(detectCoils((noise, row) => (row < EYE_ROW ? 160 + 14 * noise : 160))).toBe(false);
});
