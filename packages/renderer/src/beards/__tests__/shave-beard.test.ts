import { describe, expect, it } from "vitest";
import { cloneScene, createScene, openBareFacePhoto, openScenePhoto } from "../../../test/scenes";
import { createPlane } from "../../image/plane";
import { CHIN_INDEX } from "../../scene/face-mesh";
import { BEARD_STYLES, type BeardStyle } from "../beard-styles";
import { renderBeardChart } from "../beard-surface";
import { drawBeard } from "../draw-beard";
import {
  CHIN_FRONT_INDEX,
  JAW_SIDE_INDEX,
  measureLuminance,
  measureRoughness,
  renderOnCopy,
} from "./helpers";

const LONG_STYLE = {
  ...BEARD_STYLES["beard-full-beard"],
  lengthMm: { moustache: 14, cheeks: 40, chin: 40 },
  necklineMm: 120,
};

/** Only the head and neck, at a resolution that shows the texture of hair. */
const shavedScene = await createScene(
  openBareFacePhoto(720).extract({ left: 160, top: 0, width: 400, height: 600 }),
);

function createBeardedScene(style: BeardStyle, greyFraction = 0) {
  const scene = cloneScene(shavedScene);
  const chart = renderBeardChart(scene);
  const ones = createPlane(chart.viewport, 1);
  const target = { chart, growthMask: ones, writeMask: ones, personMask: ones, illumination: ones };
  drawBeard(scene, target, style, {
    pigmentColor: [0.22, 0.16, 0.12],
    greyColor: [0.85, 0.85, 0.85],
    greyFraction,
    coilWeight: 0,
    widthGain: 1,
  });
  return createScene(openScenePhoto(scene));
}

describe("a moustache on a person with a short beard", async () => {
  const beardedScene = await createBeardedScene(BEARD_STYLES["beard-short-boxed"]);
  const result = await renderOnCopy(beardedScene, "beard-moustache");

  it.each([CHIN_FRONT_INDEX, JAW_SIDE_INDEX])("restores the skin at landmark %i", (index) => {
    const expected = measureLuminance(shavedScene, index);

    expect(measureLuminance(beardedScene, index)).toBeLessThan(0.6 * expected);
    expect(Math.abs(measureLuminance(result, index) / expected - 1)).toBeLessThan(0.25);
  });

  it("shades the underside of the chin", () => {
    expect(measureLuminance(result, CHIN_INDEX)).toBeLessThan(
      0.85 * measureLuminance(result, CHIN_FRONT_INDEX),
    );
  });

  it("gives the chin the texture of skin", () => {
    expect(measureRoughness(result, CHIN_FRONT_INDEX)).toBeGreaterThan(
      0.5 * measureRoughness(shavedScene, CHIN_FRONT_INDEX),
    );
  });

  it("removes the texture of the beard from the chin", () => {
    expect(measureRoughness(result, CHIN_FRONT_INDEX)).toBeLessThan(
      0.75 * measureRoughness(beardedScene, CHIN_FRONT_INDEX),
    );
  });
});

describe("a person with a beard that hides the neck", async () => {
  const beardedScene = await createBeardedScene(LONG_STYLE);

  it("fails with beard_not_removable for stubble", async () => {
    await expect(renderOnCopy(beardedScene, "beard-light-stubble")).rejects.toMatchObject({
      code: "beard_not_removable",
    });
  });

  it("renders a full beard", async () => {
    const result = await renderOnCopy(beardedScene, "beard-full-beard");

    expect(measureLuminance(result, JAW_SIDE_INDEX)).not.toBe(
      measureLuminance(beardedScene, JAW_SIDE_INDEX),
    );
  });
});

describe("a person with brown hair and a grey beard", () => {
  it("gets a grey beard", async () => {
    const beardedScene = await createBeardedScene(BEARD_STYLES["beard-short-boxed"], 1);

    const grey = await renderOnCopy(beardedScene, "beard-full-beard");
    const brown = await renderOnCopy(shavedScene, "beard-full-beard");

    expect(measureLuminance(grey, CHIN_INDEX)).toBeGreaterThan(
      1.4 * measureLuminance(brown, CHIN_INDEX),
    );
  });
});
