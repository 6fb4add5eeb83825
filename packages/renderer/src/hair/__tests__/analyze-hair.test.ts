import { describe, expect, it } from "vitest";
import { createScene, openGlassesAndCapPhoto } from "../../../test/scenes";
import { getLuminance, lerpRgb, type Rgb } from "../../image/color";
import { createPlane, type Size } from "../../image/plane";
import { analyzeHair } from "../analyze-hair";
import { sampleOutlinePlane } from "../bust";
import {
  BROWN,
  createLongHair,
  createPortrait,
  createShortHair,
  isInEllipse,
  isOnShirt,
  paintCoils,
  paintFringe,
  paintHat,
  paintStrands,
  SKIN,
  type Painter,
} from "./portraits";

const WHITE: Rgb = [0.78, 0.77, 0.75];
const HAZY_BLACK: Rgb = [0.3, 0.3, 0.3];
const PLATINUM: Rgb = [0.82, 0.8, 0.7];
const ORANGE: Rgb = [0.9, 0.28, 0.1];
const BLOND: Rgb = [0.7, 0.58, 0.38];

const analyzePortrait = (...layers: Painter[]) => analyzeHair(createPortrait(layers));
const shortHair = await analyzePortrait(createShortHair());
const longHair = await analyzePortrait(createLongHair());

describe("masks", () => {
  it("separates long hair from the face, the shirt and the wall", () => {
    const { bust, hairMask } = longHair;
    const isHair = (x: number, y: number) => sampleOutlinePlane(bust, hairMask, x, y) > 0.5;

    expect({
      crown: isHair(0, 130),
      shoulder: isHair(90, -160),
      forehead: isHair(0, 75),
      shirt: isHair(90, -200),
      wall: isHair(150, 0),
    }).toEqual({ crown: true, shoulder: true, forehead: false, shirt: false, wall: false });
  });

  it("follows hair that lightens down the chest to the edge of the photo", async () => {
    const paintEnds: Painter = (x, y) =>
      y < -100 &&
      Math.abs(Math.abs(x) - 82) < 33 &&
      paintStrands(lerpRgb(BROWN, BLOND, (y + 100) / -200), x, y);

    const { bust, hairMask } = await analyzePortrait(paintEnds, createLongHair());

    expect(sampleOutlinePlane(bust, hairMask, 82, -230)).toBeGreaterThan(0.5);
  });

  describe("with a ponytail and a strap of the same colour", async () => {
    const paintPonytail: Painter = (x, y) =>
      isInEllipse(x - 68, y + 85, 14, 45) && paintStrands(BROWN, x, y);
    const paintStrap: Painter = (x, y) =>
      Math.abs(x + 125) < 10 && isOnShirt(x, y) && paintStrands(BROWN, x, y);

    const { bust, hairMask } = await analyzePortrait(paintPonytail, paintStrap, createShortHair());

    it("finds the ponytail", () => {
      expect(sampleOutlinePlane(bust, hairMask, 70, -90)).toBeGreaterThan(0.5);
    });

    it("leaves out the strap", () => {
      expect(sampleOutlinePlane(bust, hairMask, -125, -170)).toBeLessThan(0.1);
    });
  });

  it("reports more ambiguous area on a shirt that looks like the hair", async () => {
    const paintShirt: Painter = (x, y) => isOnShirt(x, y) && paintStrands(BROWN, x, y);

    const { ambiguousAreaMm2 } = await analyzePortrait(createLongHair(), paintShirt);

    expect(ambiguousAreaMm2).toBeGreaterThan(2 * longHair.ambiguousAreaMm2);
  });

  it("gives empty masks if the person mask is empty", async () => {
    const scene = {
      ...createPortrait([]),
      readPersonMask: (grid: Size) => Promise.resolve(createPlane(grid)),
    };

    const { hairMask } = await analyzeHair(scene, "coarse");

    expect(hairMask.data.every((value) => value === 0)).toBe(true);
  });

  it("measures the hairline to within 6 mm", () => {
    const { hairlineYMm } = shortHair;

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
    ["platinum", PLATINUM],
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

  describe("without hair", async () => {
    const { isBald, hairColor } = await analyzePortrait();

    it("reports isBald", () => {
      expect(isBald).toBe(true);
    });

    it("takes the dark colour of the eyebrows", () => {
      expect(getLuminance(hairColor.pigment)).toBeLessThan(0.4 * getLuminance(SKIN));
    });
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
  it("is low for parallel strands", () => {
    expect(shortHair.curliness).toBeLessThan(0.2);
  });

  it("is intermediate for curls", async () => {
    const paintCurls = (color: Rgb, x: number, y: number) =>
      paintStrands(color, x + 5 * Math.sin(y / 5), y);

    const { curliness } = await analyzePortrait(createShortHair(BLOND, paintCurls));

    expect(curliness).toBeGreaterThan(0.2);
    expect(curliness).toBeLessThan(0.8);
  });

  it("is high for coils", async () => {
    expect((await analyzePortrait(createShortHair(BROWN, paintCoils))).curliness).toBeGreaterThan(
      0.8,
    );
  });
});

describe("partingXMm", () => {
  it("is where the strands fall to both sides", async () => {
    const paintParted = (color: Rgb, x: number, y: number) =>
      paintStrands(color, y + Math.abs(x + 9), x);

    const { partingXMm } = await analyzePortrait(createShortHair(BROWN, paintParted));

    expect(Math.abs(Number(partingXMm) + 9)).toBeLessThanOrEqual(3);
  });

  it("is undefined for hair that is combed straight back", () => {
    expect(shortHair.partingXMm).toBeUndefined();
  });
});

describe("isCovered", () => {
  const paintBeanie: Painter = (x, y) => paintHat(x, y) && paintStrands(BROWN, x, y);
  const paintDyedFringe: Painter = (x, y) =>
    paintFringe(x, y) && lerpRgb(ORANGE, paintStrands(ORANGE, x, y), 0.25);
  const paintScarf: Painter = (x, y) =>
    isInEllipse(x, y, 105, 155) && !isInEllipse(x, y - 3, 70, 97) && BROWN;

  it.each([
    ["a hat", true, [paintHat]],
    ["a ribbed hat in a hair colour", true, [paintBeanie]],
    ["a headscarf in a hair colour", true, [paintScarf]],
    ["a blunt fringe", false, [paintFringe, createLongHair()]],
    ["a blunt fringe dyed orange", false, [paintDyedFringe]],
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
