import type { HaircutLookId } from "@facewise/contract";
import { LOWER_LIP_INNER_INDEX, UPPER_LIP_INNER_INDEX } from "@facewise/face";
import { beforeAll, describe, expect, it } from "vitest";
import { measureMeanColor } from "../../../test/pixels";
import { cloneScene, createScene, openBareFacePhoto } from "../../../test/scenes";
import { getLuminance, type Rgb } from "../../image/color";
import type { Point } from "../../image/plane";
import { computeMean } from "../../math/statistics";
import { LOWER_EYELID_INDICES, UPPER_EYELID_INDICES } from "../../scene/face-mesh";
import { getMidpoint, projectToImage } from "../../scene/head";
import { getPatchPositions, readColors } from "../../scene/patches";
import type { Scene } from "../../scene/scene";
import { renderHaircut } from "../render-haircut";

const FACE_FRAMING_LOOK_IDS = [
  "haircut-textured-crop",
  "haircut-bob-with-fringe",
  "haircut-long-layers",
] as const;
const PHOTO_SIZE_PX = 300;
const FEATURE_INDEX_PAIRS = [
  [UPPER_EYELID_INDICES[0], LOWER_EYELID_INDICES[0]],
  [UPPER_EYELID_INDICES[1], LOWER_EYELID_INDICES[1]],
  [UPPER_LIP_INNER_INDEX, LOWER_LIP_INNER_INDEX],
] as const;

let original: Scene;

beforeAll(async () => {
  original = await createScene(openBareFacePhoto(PHOTO_SIZE_PX));
});

async function renderCopy(source: Scene, lookId: HaircutLookId) {
  const scene = cloneScene(source);
  await renderHaircut(scene, lookId);
  return scene;
}

/** Returns the luminances around `center` relative to their mean, which a soft shadow preserves. */
function readPattern({ photo, head }: Scene, center: Point) {
  const patch = { halfWidthMm: 12, halfHeightMm: 4, stepMm: 2 };
  const luminances = readColors(photo, getPatchPositions(head, center, patch)).map(getLuminance);
  return luminances.map((luminance) => luminance / computeMean(luminances));
}

describe("renderHaircut", () => {
  it.each(FACE_FRAMING_LOOK_IDS)(
    "keeps the detail of the eyes and lips under %s",
    async (lookId) => {
      const result = await renderCopy(original, lookId);

      for (const indexPair of FEATURE_INDEX_PAIRS) {
        const center = getMidpoint(original.head.imagePoints, indexPair);
        const expected = readPattern(original, center);
        const errors = readPattern(result, center).map((value, index) =>
          Math.abs(value - expected[index]),
        );
        expect(computeMean(errors)).toBeLessThan(0.05);
      }
    },
  );
});

describe("renderHaircut in a different light", () => {
  let neutralColor: Rgb;

  async function measureQuiffColor(source: Scene) {
    const result = await renderCopy(source, "haircut-side-part-quiff");
    return measureMeanColor(result, projectToImage(result.head, 0, 130, 20), 12);
  }

  beforeAll(async () => {
    neutralColor = await measureQuiffColor(original);
  });

  it("draws darker hair on a darker photo", async () => {
    const darker = await createScene(openBareFacePhoto(PHOTO_SIZE_PX).linear(0.55, 0));

    const color = await measureQuiffColor(darker);

    expect(getLuminance(color)).toBeLessThan(0.7 * getLuminance(neutralColor));
  });

  it("draws warmer hair on a warmer photo", async () => {
    const warmer = await createScene(
      openBareFacePhoto(PHOTO_SIZE_PX).linear([1, 0.88, 0.68], [0, 0, 0]),
    );

    const [red, , blue] = await measureQuiffColor(warmer);

    expect(blue / red).toBeLessThan((0.9 * neutralColor[2]) / neutralColor[0]);
  });
});
