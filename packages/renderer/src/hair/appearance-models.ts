/** Builds the colour models of hair, skin, clothes and background from seed pixels of each class. */
import { blurPlane } from "../image/blur";
import type { Rgb } from "../image/color";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { generatePlane } from "../image/plane";
import { createRange, lerp } from "../math/scalar";
import { computeMean } from "../math/statistics";
import { getSideIndex, sampleOutlinePlane, type Bust } from "./bust";
import {
  buildColorModel,
  computeFeatureBins,
  type ColorModel,
  type FeatureBins,
} from "./color-model";
import { createFaceMask } from "./face-regions";

export interface AppearanceModels {
  readonly bins: FeatureBins;
  /** The person mask, blurred by its uncertainty. */
  readonly softPerson: Float32Array;
  readonly faceDistanceMm: Float32Array;
  readonly hair: ColorModel;
  readonly skin: ColorModel;
  readonly shadedSkin: ColorModel;
  readonly clothing: ColorModel;
  readonly background: ColorModel;
  /** `[left, right]`: whether loose hair hangs beside the ear lobe. */
  readonly hasLooseHair: readonly boolean[];
  readonly mayCoverChest: readonly boolean[];
  readonly hasBeard: boolean;
}

type SeedRegion =
  "background" | "cheek" | "chin" | "face" | "crown" | "neck" | "besideEar" | "besideJaw" | "chest";
/** Pixel indices per region. */
type Seeds = Record<SeedRegion, number[]>;

const PERSON_SIGMA_MM = 4;
const MAX_BACKGROUND_PROBABILITY = 0.03;
const MIN_PERSON_PROBABILITY = 0.88;
const BACKGROUND_MAX_X_MM = 170;
const CHEEK_MM = { minY: -25, maxY: 14, noseHalfWidth: 20, maxX: 62 };
const CHIN_MM = { maxY: -68, halfWidth: 30 };
/** Hair is expected outside this ellipse around the forehead. */
const FOREHEAD_MM = { centerY: 45, radius: 72 };
/** The crown's depth, as a fraction of the way from the ears to the forehead. */
const CROWN_DEPTH_FRACTION = 0.6;
const NECK_MM = { minY: -130, halfWidth: 40 };
const BESIDE_EAR_MM = { minY: -42, maxY: -8, minFaceDistance: 4, maxFaceDistance: 22 };
const BESIDE_JAW_MM = { minY: -75, maxFaceDistance: 26 };
const CHEST_MM = { maxY: -148, necklineY: -190, necklineHalfWidth: 60, bottomStrip: 30 };
const NECK_GAP_X_MM = 95;
const NECK_GAP_ROWS_MM = createRange(-110, -50, 5);
const SEED_SPACING_MM = 3;
const SHADE_GAINS = [0.75, 0.55, 0.4];

/** A seed counts for a class if that class has this many times more of its colour than another. */
const DOMINANCE = 2;
const MIN_LOOSE_HAIR_AREA_MM2 = 240;
const MIN_LOCK_AREA_MM2 = 30;
/** A beard or a fringe has this much more texture energy than the cheeks. */
const MIN_HAIR_TEXTURE_EXCESS = 0.13;
const MAX_SKIN_LIKELIHOOD_OF_CLOTHING = 1e-4;

function classifyFacePixel({ faceX, faceY }: Bust, index: number): SeedRegion | undefined {
  const x = Math.abs(faceX[index]);
  const y = faceY[index];
  if (x > CHEEK_MM.maxX) return "face";
  if (y > CHEEK_MM.minY && y < CHEEK_MM.maxY && (x > CHEEK_MM.noseHalfWidth || y > 0)) {
    return "cheek";
  }
  return y < CHIN_MM.maxY && x < CHIN_MM.halfWidth ? "chin" : "face";
}

function classifyOuterPixel(
  bust: Bust,
  index: number,
  faceDistanceMm: number,
  isAtBottom: boolean,
): SeedRegion | undefined {
  const x = Math.abs(bust.x[index]);
  const y = bust.y[index];
  if (y > FOREHEAD_MM.centerY) {
    const height = lerp(y, bust.faceY[index], CROWN_DEPTH_FRACTION) - FOREHEAD_MM.centerY;
    return x * x + height * height > FOREHEAD_MM.radius ** 2 ? "crown" : undefined;
  }
  if (x < NECK_MM.halfWidth && y > NECK_MM.minY) return "neck";
  if (y < (x < CHEST_MM.necklineHalfWidth ? CHEST_MM.necklineY : CHEST_MM.maxY)) return "chest";
  // A tight crop shows no chest, so its lower edge is the best sample of the clothes.
  if (isAtBottom && y < BESIDE_JAW_MM.minY) return "chest";
  if (y < BESIDE_JAW_MM.minY || faceDistanceMm > BESIDE_JAW_MM.maxFaceDistance) return undefined;
  if (faceDistanceMm < BESIDE_EAR_MM.minFaceDistance) return undefined;
  const isBesideEar =
    y > BESIDE_EAR_MM.minY &&
    y < BESIDE_EAR_MM.maxY &&
    faceDistanceMm < BESIDE_EAR_MM.maxFaceDistance;
  return isBesideEar ? "besideEar" : "besideJaw";
}

function collectSeeds(
  bust: Bust,
  softPerson: Float32Array,
  faceDistanceMm: Float32Array,
  step: number,
): Seeds {
  const seeds: Seeds = {
    background: [],
    cheek: [],
    chin: [],
    face: [],
    crown: [],
    neck: [],
    besideEar: [],
    besideJaw: [],
    chest: [],
  };
  for (let row = 0; row < bust.height; row += step) {
    const isAtBottom = bust.height - row < CHEST_MM.bottomStrip * bust.head.pixelsPerMm;
    for (let index = row * bust.width; index < (row + 1) * bust.width; index += step) {
      let region: SeedRegion | undefined;
      if (faceDistanceMm[index] === 0) region = classifyFacePixel(bust, index);
      else if (softPerson[index] > MIN_PERSON_PROBABILITY) {
        region = classifyOuterPixel(bust, index, faceDistanceMm[index], isAtBottom);
      } else if (
        softPerson[index] < MAX_BACKGROUND_PROBABILITY &&
        Math.abs(bust.x[index]) < BACKGROUND_MAX_X_MM
      ) {
        region = "background";
      }
      if (region) seeds[region].push(index);
    }
  }
  return seeds;
}

/** Returns the model that the pixels at `indices` would have under varying amounts of shade. */
function buildShadedModel(bust: Bust, indices: readonly number[], skinColor: Rgb): ColorModel {
  const size = { width: indices.length, height: SHADE_GAINS.length };
  const image = mapChannels(bust.image, ({ data }) =>
    generatePlane(size, (_, column, row) => data[indices[column]] * SHADE_GAINS[row]),
  );
  const texture = generatePlane(size, (_, column) => bust.texture.data[indices[column]]);
  const bins = computeFeatureBins(image, texture, skinColor);
  return buildColorModel(bins, [...bins.keys()]);
}

/** Returns whether the silhouette shows that the hair on one side ends above the shoulder. */
function hasNeckGap(bust: Bust, side: number): boolean {
  return NECK_GAP_ROWS_MM.some(
    (y) => sampleOutlinePlane(bust, bust.personMask, side * NECK_GAP_X_MM, y) < 0.5,
  );
}

export function learnAppearance(bust: Bust, skinColor: Rgb): AppearanceModels {
  const { pixelsPerMm } = bust.head;
  const bins = computeFeatureBins(bust.image, bust.texture, skinColor);
  const softPerson = blurPlane(bust.personMask, PERSON_SIGMA_MM * pixelsPerMm).data;
  const faceDistanceMm = computeDistanceMm(createFaceMask(bust), pixelsPerMm).data;
  const step = Math.max(1, Math.round(SEED_SPACING_MM * pixelsPerMm));
  const seeds = collectSeeds(bust, softPerson, faceDistanceMm, step);
  const selectSeeds = (
    indices: number[],
    model: ColorModel,
    otherModel: ColorModel,
    minRatio: number,
  ) => indices.filter((index) => model[bins[index]] > minRatio * otherModel[bins[index]]);

  const cheek = buildColorModel(bins, seeds.cheek);
  const crownSeeds = selectSeeds(seeds.crown, buildColorModel(bins, seeds.crown), cheek, DOMINANCE);
  const crown = buildColorModel(bins, crownSeeds);
  const getMeanTexture = (indices: number[]) =>
    computeMean(indices.map((index) => bust.texture.data[index]));
  const cheekTexture = getMeanTexture(seeds.cheek);
  // A fair fringe has the colour of skin, but not its smoothness.
  const smoothFaceSeeds = seeds.face.filter(
    (index) =>
      bust.faceY[index] < FOREHEAD_MM.centerY ||
      bust.texture.data[index] - cheekTexture < MIN_HAIR_TEXTURE_EXCESS,
  );
  const skinSeeds = selectSeeds(
    [...smoothFaceSeeds, ...seeds.chin, ...seeds.neck],
    cheek,
    crown,
    1 / DOMINANCE,
  );
  const skin = buildColorModel(bins, [...seeds.cheek, ...skinSeeds]);

  const hairBesideEars = selectSeeds(seeds.besideEar, crown, skin, 1);
  const looseAreasMm2 = [0, 1].map((sideIndex) => {
    const seedCount = hairBesideEars.filter(
      (index) => getSideIndex(bust, index) === sideIndex,
    ).length;
    return seedCount * (step / pixelsPerMm) ** 2;
  });
  // Once one side is loose, a thin lock is enough evidence for the other.
  const hasLooseHair = looseAreasMm2.map(
    (areaMm2) =>
      areaMm2 > MIN_LOCK_AREA_MM2 && Math.max(...looseAreasMm2) > MIN_LOOSE_HAIR_AREA_MM2,
  );
  // Loose hair is darker beside the neck, and often lighter at its ends, than on the crown.
  const chest = buildColorModel(bins, seeds.chest);
  const looseSeeds = [...seeds.besideEar, ...seeds.besideJaw].filter(
    (index) => hasLooseHair[getSideIndex(bust, index)],
  );
  const loose = buildColorModel(bins, looseSeeds);
  const looseHairSeeds = selectSeeds(
    selectSeeds(looseSeeds, loose, skin, DOMINANCE),
    loose,
    chest,
    1 / DOMINANCE,
  );
  const hair = buildColorModel(bins, [...crownSeeds, ...looseHairSeeds]);
  const mayCoverChest = looseAreasMm2.map(
    (areaMm2, sideIndex) =>
      areaMm2 > MIN_LOOSE_HAIR_AREA_MM2 && !hasNeckGap(bust, 2 * sideIndex - 1),
  );
  const clothingSeeds = seeds.chest.filter((index) => {
    const bin = bins[index];
    const minRatio = mayCoverChest[getSideIndex(bust, index)] ? DOMINANCE : 1 / DOMINANCE ** 2;
    return chest[bin] > minRatio * hair[bin] && skin[bin] < MAX_SKIN_LIKELIHOOD_OF_CLOTHING;
  });

  return {
    bins,
    softPerson,
    faceDistanceMm,
    hair,
    skin,
    shadedSkin: buildShadedModel(bust, seeds.cheek, skinColor),
    clothing: buildColorModel(bins, clothingSeeds),
    background: buildColorModel(bins, seeds.background),
    hasLooseHair,
    mayCoverChest,
    hasBeard: getMeanTexture(seeds.chin) - cheekTexture > MIN_HAIR_TEXTURE_EXCESS,
  };
}
