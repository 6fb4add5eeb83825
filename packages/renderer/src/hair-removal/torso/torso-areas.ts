/** Measures how much of a rebuilt torso is synthesized, and how badly it joins the photo. */
import { generatePlane, type Plane } from "../../image/plane";
import type { Fill } from "../../inpainting/fill";
import { measureAreaMm2 } from "../subject";
import { computeBodyCoordinates } from "./body-space";
import type { Garment } from "./garment";
import { measureGarmentErrors, type GarmentErrors } from "./garment-errors";
import type { TorsoLayout } from "./torso-layout";

export interface TorsoAreas extends GarmentErrors {
  /** Where hair and clothes may have been mistaken for each other. */
  readonly ambiguousAreaMm2: number;
  /** Hair that probably stays because it passes for clothing. */
  readonly missedHairAreaMm2: number;
  /** Synthesized skin. */
  readonly skinAreaMm2: number;
  /** Synthesized skin where nearly any garment would cover the chest. */
  readonly bareChestAreaMm2: number;
  /** Synthesized skin on the shoulders, as far as the hair there may have been clothes. */
  readonly ambiguousSkinAreaMm2: number;
  /** What passes for skin outside the fitted head and body: blond hair, a shadow or an arm. */
  readonly outlierSkinAreaMm2: number;
  /** Synthesized body outside the person mask, where the template does not fit the pose. */
  readonly outlierFillAreaMm2: number;
  /** Visible clothing that the fitted neckline or armholes replace with skin. */
  readonly erasedClothingAreaMm2: number;
  /** Visible skin on the shoulders, such as a hand, that is replaced with fabric. */
  readonly erasedSkinAreaMm2: number;
  /** Synthesized edges between the colours of the garment. */
  readonly fabricEdgeAreaMm2: number;
  /** Synthesized fabric, if the photo shows none. */
  readonly unseenFabricAreaMm2: number;
  /** Where the fill fades into a different colour: left-over hair, or a cut collar or necklace. */
  readonly seamAreaMm2: number;
}

/** Relative to the neck's axis and to `Body.shoulderYMm`. */
const CHEST_MM = { minX: 45, maxX: 140, maxY: -105 };
const MIN_SHOULDER_X_MM = 85;
const EAR_LOBE_Y_MM = -30;
const SEAM = { minAlpha: 0.05, maxAlpha: 0.8, minContrast: 0.5 };

export function measureTorsoAreas(layout: TorsoLayout, skin: Fill, garment: Garment): TorsoAreas {
  const { subject, body, hole, alpha, interior, garmentInsetMm } = layout;
  const { bust, skinMask, clothingMask, bodyMask, headMask } = subject;
  const { x, y } = computeBodyCoordinates(bust);
  const filledIndices: number[] = [];
  for (let index = 0; index < x.length; index++) {
    if (alpha.data[index] > SEAM.minAlpha) filledIndices.push(index);
  }
  const measureFilledMm2 = (isCounted: (index: number) => boolean) =>
    filledIndices.filter(isCounted).length / bust.head.pixelsPerMm ** 2;

  const isFabric = (index: number) => garmentInsetMm.data[index] > 0;
  const isNewFabric = (index: number) => hole.data[index] > 0 && isFabric(index);
  const isNewSkin = (index: number) => hole.data[index] > 0 && !isFabric(index);
  const isOnShoulder = (index: number) =>
    Math.abs(x[index] - body.neckCenterXMm) > MIN_SHOULDER_X_MM;
  const isErased = (mask: Plane, index: number) =>
    Math.min(alpha.data[index], mask.data[index]) > 0.5;
  const isOnChest = (index: number) => {
    const distanceMm = Math.abs(x[index] - body.neckCenterXMm);
    return (
      distanceMm > CHEST_MM.minX &&
      distanceMm < CHEST_MM.maxX &&
      y[index] - body.shoulderYMm < CHEST_MM.maxY
    );
  };
  const isOnSeam = (index: number) => {
    if (alpha.data[index] > SEAM.maxAlpha || interior.data[index] === 0) return false;
    const isRelit = !isFabric(index) && skinMask.data[index] > 0.5;
    if (isRelit) return false;
    const contrast = (isFabric(index) ? garment : skin).image.channels.reduce(
      (sum, { data }, channel) =>
        sum + Math.abs(data[index] - bust.image.channels[channel].data[index]),
      0,
    );
    return contrast > SEAM.minContrast;
  };
  const outlierSkin = generatePlane(bust, (index) =>
    Number(
      skinMask.data[index] > 0.5 &&
        y[index] < EAR_LOBE_Y_MM &&
        Math.max(bodyMask.data[index], headMask.data[index]) < 0.5,
    ),
  );
  return {
    ambiguousAreaMm2: subject.ambiguousAreaMm2,
    missedHairAreaMm2: subject.missedHairAreaMm2,
    skinAreaMm2: measureFilledMm2(isNewSkin),
    bareChestAreaMm2: measureFilledMm2((index) => isNewSkin(index) && isOnChest(index)),
    ambiguousSkinAreaMm2: Math.min(
      subject.ambiguousAreaMm2,
      measureFilledMm2((index) => isNewSkin(index) && isOnShoulder(index)),
    ),
    outlierSkinAreaMm2: measureAreaMm2(bust, outlierSkin),
    outlierFillAreaMm2: measureFilledMm2(
      (index) =>
        hole.data[index] > 0 && interior.data[index] > 0 && bust.personMask.data[index] < 0.5,
    ),
    erasedClothingAreaMm2: measureFilledMm2(
      (index) => !isFabric(index) && isErased(clothingMask, index),
    ),
    erasedSkinAreaMm2: measureFilledMm2(
      (index) => isFabric(index) && isOnShoulder(index) && isErased(skinMask, index),
    ),
    fabricEdgeAreaMm2: measureFilledMm2((index) => garment.edges.data[index] > 0),
    unseenFabricAreaMm2: garment.hasSource ? 0 : measureFilledMm2(isFabric),
    seamAreaMm2: measureFilledMm2(isOnSeam),
    ...measureGarmentErrors(layout, measureFilledMm2(isNewFabric)),
  };
}
