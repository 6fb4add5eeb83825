/** Measures signs that the segmentation mistook skin, hair or a blank border for the garment. */
import { Vector3 } from "three";
import { computeTrimmedMean, type Rgb } from "../../image/color";
import { getPixel } from "../../image/image";
import { generatePlane } from "../../image/plane";
import { measureEdgeContrast } from "../background/background-analysis";
import { measureAreaMm2 } from "../subject";
import { computeBodyCoordinates } from "./body-space";
import { collectColors } from "./hair-tips";
import type { TorsoLayout } from "./torso-layout";

export interface GarmentErrors {
  /** Where skin turns into clothing without an edge, if much fabric is copied from it. */
  readonly edgelessNecklineAreaMm2: number;
  /** Clothing that stays beside the neck, with the colour of the hair and not of the garment. */
  readonly neckResidueAreaMm2: number;
  /** Where hair and a collar may have been mistaken for each other. */
  readonly ambiguousCollarAreaMm2: number;
  /** Synthesized fabric, if most of its source is clipped to white, like a photo's border. */
  readonly clippedFabricAreaMm2: number;
}

const EDGELESS = { minFabricAreaMm2: 5000, minProbability: 0.25, maxContrast: 0.09 };
/** The height is relative to `Body.shoulderYMm`, and the contrast is a distance in sRGB. */
const RESIDUE = { minHeightMm: 10, maxHairDistanceMm: 25, minGarmentContrast: 0.12 };
const COLLAR_MM = { minY: -125, maxX: 110 };
const CLIPPING = { minValue: 0.985, maxFraction: 0.6 };
const MEDIAN_QUANTILES = [0.4, 0.6] as const;

function measureEdgelessNecklineMm2({ subject, interior }: TorsoLayout): number {
  const { bust, skinMask, clothingMask } = subject;
  const edgeless = generatePlane(bust, (index, column, row) =>
    Math.min(skinMask.data[index], clothingMask.data[index]) > EDGELESS.minProbability &&
    measureEdgeContrast(bust.image, column, row) < EDGELESS.maxContrast
      ? interior.data[index]
      : 0,
  );
  return measureAreaMm2(bust, edgeless);
}

function measureNeckResidueMm2({ subject, body, alpha }: TorsoLayout, garmentColor: Rgb): number {
  const { bust, clothingMask, hairDistanceMm, hairColor } = subject;
  const { y } = computeBodyCoordinates(bust);
  const garment = new Vector3(...garmentColor);
  const hair = new Vector3(...hairColor.pigment);
  const residue = generatePlane(bust, (index) => {
    if (clothingMask.data[index] < 0.5 || alpha.data[index] > 0.5) return 0;
    if (y[index] < body.shoulderYMm + RESIDUE.minHeightMm) return 0;
    if (hairDistanceMm.data[index] > RESIDUE.maxHairDistanceMm) return 0;
    const color = new Vector3(...getPixel(bust.image, index));
    const contrast = color.distanceTo(garment);
    return Number(contrast > RESIDUE.minGarmentContrast && color.distanceTo(hair) < contrast / 2);
  });
  return measureAreaMm2(bust, residue);
}

/** `fabricAreaMm2` is the area of the synthesized fabric. */
export function measureGarmentErrors(layout: TorsoLayout, fabricAreaMm2: number): GarmentErrors {
  const { subject, visible, garmentInsetMm } = layout;
  const { bust, hairMask, clothingMask } = subject;
  const colors = collectColors(
    bust.image,
    (index) => visible.data[index] > 0 && garmentInsetMm.data[index] > 0,
  );
  const clippedColors = colors.filter((color) => Math.min(...color) > CLIPPING.minValue);
  const ambiguousCollar = generatePlane(bust, (index) =>
    bust.y[index] > COLLAR_MM.minY && Math.abs(bust.x[index]) < COLLAR_MM.maxX
      ? Math.min(hairMask.data[index], clothingMask.data[index])
      : 0,
  );
  return {
    edgelessNecklineAreaMm2:
      fabricAreaMm2 > EDGELESS.minFabricAreaMm2 ? measureEdgelessNecklineMm2(layout) : 0,
    neckResidueAreaMm2: measureNeckResidueMm2(
      layout,
      computeTrimmedMean(colors, ...MEDIAN_QUANTILES),
    ),
    ambiguousCollarAreaMm2: measureAreaMm2(bust, ambiguousCollar),
    clippedFabricAreaMm2:
      clippedColors.length > CLIPPING.maxFraction * colors.length ? fabricAreaMm2 : 0,
  };
}
