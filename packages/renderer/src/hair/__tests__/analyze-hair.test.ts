import { describe, expect, it } from "vitest";
import { createScene, openGlassesAndCapPhoto } from "../../../test/scenes";
import { getLuminance, type Rgb } from "../../image/color";
import { analyzeHair } from "../analyze-hair";
import { sampleOutlinePlane } from "../bust";
import {
  BROWN,
  createLongHair,
  createPortrait,
  createShortHair,
  isInEllipse,
  paintCoils,
  paintFringe,
  paintHat,
  SKIN,
  type Painter,
} from "./portraits";

const WHITE: Rgb = [0.78, 0.77, 0.75];
const HAZY_BLACK: Rgb = [0.3, 0.3, 0.3];
const BLOND: Rgb = [0.7, 0.58, 0.38];

const analyzePortrait = (...layers: Painter[]) => analyzeHair(createPortrait(layers));

describe("masks", () => {
  it("separates long hair from the face, the shirt and the wall", async () => {
    const { bust, hairMask } = await analyzePortrait(createLongHair());
    const isHair = (x: number, y: number) => sampleOutlinePlane(bust, hairMask, x, y) > 0.5;

    expect({
      crown: isHair(0, 130),
      shoulder: isHair(90, -160),
      forehead: isHair(0, 75),
      shirt: isHair(90, -200),
      wall: isHair(150, 0),
    }).toEqual({ crown: true, shoulder: true, forehead: false, shirt: false, wall: false });
  });

  it("measures the hairline to within 6 mm", async () => {
    const { hairlineYMm } = await analyzePortrait(createShortHair());

    expect(Math.abs(Number(hairlineYMm) - 104)).toBeLessThan(6);
  });

  it("reports no hairline under a fringe", async () => {
    expect((await analyzePortrait(paintFringe, createShortHair())).hairlineYMm).toBeUndefined();
  });
});

describe("colour", () => {
  it.each([
    ["brown", BROWN],
    ["blond", BLOND],
  ])("measures %s hair without grey", async (_, expected) => {
    const { hairColor } = await analyzePortrait(createShortHair(expected));

    expect(hairColor.greyFraction).toBe(0);
    expect(hairColor.pigment).toEqual(expected.map((value) => expect.closeTo(value, 1)));
  });

  it("reports white hair as light grey strands", async () => {
    const { hairColor } = await analyzePortrait(createShortHair(WHITE));

    expect(hairColor.greyFraction).toBeGreaterThan(0.9);
    expect(getLuminance(hairColor.grey)).toBeGreaterThan(0.7);
  });

  it("finds no grey in hair that is as dark as the black of a hazy photo", async () => {
    const { hairColor } = await analyzePortrait(createShortHair(HAZY_BLACK));

    expect(hairColor.greyFraction).toBe(0);
  });

  it("gives a bald head the dark colour of its eyebrows", async () => {
    const { isBald, hairColor } = await analyzePortrait();

    expect(isBald).toBe(true);
    expect(getLuminance(hairColor.pigment)).toBeLessThan(0.4 * getLuminance(SKIN));
  });

  it("gives a bald head the grey of its beard", async () => {
    const paintBeard: Painter = (x, y) => isInEllipse(x, y + 80, 40, 22) && paintCoils(WHITE, x, y);

    expect((await analyzePortrait(paintBeard)).hairColor.greyFraction).toBeGreaterThan(0.5);
  });

  it("does not take the colour of a hat", async () => {
    const [red, green] = (await analyzePortrait(paintHat)).beardColor.pigment;

    expect(red / green).toBeLessThan(1.4);
  });
});

describe("curliness", () => {
  it("is low for parallel strands", async () => {
    expect((await analyzePortrait(createShortHair())).curliness).toBeLessThan(0.2);
  });

  it("is high for coils", async () => {
    expect((await analyzePortrait(createShortHair(BROWN, paintCoils))).curliness).toBeGreaterThan(
      0.8,
    );
  });
});

describe("isCovered", () => {
  const paintScarf: Painter = (x, y) =>
    isInEllipse(x, y, 105, 155) && !isInEllipse(x, y - 3, 70, 97) && BROWN;

  it.each([
    ["a hat", true, [paintHat]],
    ["a headscarf in a hair colour", true, [paintScarf]],
    ["a blunt fringe", false, [paintFringe, createLongHair()]],
    ["hair dyed blue", false, [createLongHair([0.15, 0.25, 0.6])]],
  ])("for %s is %s", async (_, expected, layers) => {
    expect((await analyzePortrait(...layers)).isCovered).toBe(expected);
  });

  it.each(["coarse", "fine"] as const)(
    "is true for a photo of a cap at %s resolution",
    async (resolution) => {
      const scene = await createScene(openGlassesAndCapPhoto());

      expect((await analyzeHair(scene, resolution)).isCovered).toBe(true);
    },
  );

  it("is false for a photo of hair", async () => {
    expect((await analyzeHair(await createScene())).isCovered).toBe(false);
  });
});
