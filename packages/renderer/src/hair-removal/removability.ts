/** The limits beyond which a reconstruction no longer looks like the photo. */
import type { PhotoErrorCode } from "@facewise/contract";
import { cropPlane } from "../image/crop";
import type { Plane } from "../image/plane";
import { RenderError } from "../render-error";
import { getYawDeg, projectToImage } from "../scene/head";
import type { Scene } from "../scene/scene";
import type { Background } from "./background/background";
import type { HaircutCoverage } from "./remove-hair";
import type { Subject } from "./subject";
import type { TorsoAreas } from "./torso/torso-areas";

/** Beyond this yaw, the templates of the ears and the neck no longer fit. */
const MAX_YAW_DEG = 20;
/** A photo that is cropped below this point shows too little of a haircut. */
const HAIRLINE_MM = { y: 95, z: 40 };

/** Skin in this region beside the head is a raised hand or arm, which removal would cut off. */
const BESIDE_HEAD_MM = { minX: 102, minY: -60, maxHairDistance: 40 };
const MAX_HAND_AREA_MM2 = 900;

/** With less of it in view, what the background looks like is unknown. */
const MIN_BACKGROUND_AREA_MM2 = 500;
/** What passes for clothes beside the head is another person, a chair or a cushion. */
const MAX_OBJECT_AREA_MM2 = 3000;

const MAX_BORDER_HAIR_MM = 30;
const MAX_AMBIGUOUS_AREA_MM2 = 6500;
const MAX_MISSED_HAIR_AREA_MM2 = 4000;
const MAX_SKIN_AREA_MM2 = 22_000;
/** Clothes that are mistaken for hair must never be replaced with skin. */
const MAX_BARE_CHEST_AREA_MM2 = 2500;
const MAX_AMBIGUOUS_SKIN_AREA_MM2 = 2750;
const MAX_ERASED_CLOTHING_AREA_MM2 = 1000;
const MAX_ERASED_SKIN_AREA_MM2 = 2100;
const MAX_OUTLIER_FILL_AREA_MM2 = 200;
const MAX_FABRIC_EDGE_AREA_MM2 = 2500;
const MAX_UNSEEN_FABRIC_AREA_MM2 = 15_000;
const MAX_SEAM_AREA_MM2 = 100;
const MAX_EDGELESS_NECKLINE_AREA_MM2 = 300;
const MAX_NECK_RESIDUE_AREA_MM2 = 250;
const MAX_AMBIGUOUS_COLLAR_AREA_MM2 = 900;
const MAX_OUTLIER_SKIN_AREA_MM2 = 650;
const MAX_CLIPPED_FABRIC_AREA_MM2 = 500;

/** Hair that lies on the shoulders hides the neckline and most seams. */
const COVERED_SHOULDERS_TOLERANCE = 1.8;

function assertAtMost(code: PhotoErrorCode, name: string, value: number, max: number): void {
  if (value <= max) return;
  throw new RenderError(code, `${name}=${Math.round(value)}; expected at most ${max}`);
}

function assertAtLeast(code: PhotoErrorCode, name: string, value: number, min: number): void {
  if (value >= min) return;
  throw new RenderError(code, `${name}=${Math.round(value)}; expected at least ${min}`);
}

/** Returns the area of `mask` that touches the hair beside the head. */
function measureBesideHeadMm2({ bust, hairDistanceMm }: Subject, { data }: Plane): number {
  const { minX, minY, maxHairDistance } = BESIDE_HEAD_MM;
  let pixelCount = 0;
  for (let index = 0; index < data.length; index++) {
    if (data[index] < 0.5 || bust.y[index] < minY || Math.abs(bust.x[index]) < minX) continue;
    if (hairDistanceMm.data[index] < maxHairDistance) pixelCount++;
  }
  return pixelCount / bust.head.pixelsPerMm ** 2;
}

/** Throws `RenderError` with `head_turned` or `head_cropped`. */
export function assertHeadInView({ head }: Scene): void {
  assertAtMost("head_turned", "yawDeg", Math.abs(getYawDeg(head)), MAX_YAW_DEG);
  const hairline = projectToImage(head, 0, HAIRLINE_MM.y, HAIRLINE_MM.z);
  assertAtMost("head_cropped", "croppedForeheadMm", Math.ceil(-hairline.y / head.pixelsPerMm), 0);
}

/** Throws `RenderError` with `face_covered` for hair over an eye or a hand in the hair. */
export function assertFaceUncovered(subject: Subject, hiddenEyeCount: number): void {
  assertAtMost("face_covered", "hiddenEyeCount", hiddenEyeCount, 0);
  assertAtMost(
    "face_covered",
    "handAreaMm2",
    measureBesideHeadMm2(subject, subject.skinMask),
    MAX_HAND_AREA_MM2,
  );
}

/** Throws `RenderError` with `head_cropped` or `background_cluttered`. */
export function assertBackgroundPlausible(subject: Subject, { sourceAreaMm2 }: Background): void {
  assertAtLeast("head_cropped", "backgroundAreaMm2", sourceAreaMm2, MIN_BACKGROUND_AREA_MM2);
  const objectAreaMm2 = measureBesideHeadMm2(subject, subject.clothingMask);
  assertAtMost("background_cluttered", "objectAreaMm2", objectAreaMm2, MAX_OBJECT_AREA_MM2);
}

/** Throws `RenderError` with `hair_not_removable` if hair continues in the photo beyond the bust. */
export function assertHairInView({ photo }: Scene, { bust, hairMask }: Subject): void {
  const { width, height, region } = bust;
  const borders = [
    region.left > 0 && { left: 0, top: 0, width: 1, height },
    region.left + region.width < photo.width && { left: width - 1, top: 0, width: 1, height },
    region.top > 0 && { left: 0, top: 0, width, height: 1 },
    region.top + region.height < photo.height && { left: 0, top: height - 1, width, height: 1 },
  ].filter((border) => border !== false);
  const crossing = borders
    .flatMap((border) => [...cropPlane(hairMask, border).data])
    .filter((value) => value > 0.5);
  const lengthMm = crossing.length / bust.head.pixelsPerMm;
  assertAtMost("hair_not_removable", "borderHairMm", lengthMm, MAX_BORDER_HAIR_MM);
}

/** Throws `RenderError` with `hair_not_removable`. */
export function assertTorsoPlausible(
  areas: TorsoAreas,
  { coversEars, coversShoulders }: HaircutCoverage,
): void {
  const tolerance = coversShoulders ? COVERED_SHOULDERS_TOLERANCE : 1;
  const assertArea = (name: keyof TorsoAreas, maxMm2: number) =>
    assertAtMost("hair_not_removable", name, areas[name], maxMm2);
  assertArea("ambiguousAreaMm2", MAX_AMBIGUOUS_AREA_MM2);
  assertArea("missedHairAreaMm2", MAX_MISSED_HAIR_AREA_MM2);
  assertArea("skinAreaMm2", tolerance * MAX_SKIN_AREA_MM2);
  assertArea("bareChestAreaMm2", MAX_BARE_CHEST_AREA_MM2);
  assertArea("ambiguousSkinAreaMm2", MAX_AMBIGUOUS_SKIN_AREA_MM2);
  assertArea("erasedClothingAreaMm2", MAX_ERASED_CLOTHING_AREA_MM2);
  assertArea("erasedSkinAreaMm2", MAX_ERASED_SKIN_AREA_MM2);
  assertArea("outlierFillAreaMm2", MAX_OUTLIER_FILL_AREA_MM2);
  assertArea("fabricEdgeAreaMm2", tolerance * MAX_FABRIC_EDGE_AREA_MM2);
  assertArea("unseenFabricAreaMm2", tolerance * MAX_UNSEEN_FABRIC_AREA_MM2);
  assertArea("seamAreaMm2", tolerance * MAX_SEAM_AREA_MM2);
  assertArea("edgelessNecklineAreaMm2", MAX_EDGELESS_NECKLINE_AREA_MM2);
  assertArea("clippedFabricAreaMm2", MAX_CLIPPED_FABRIC_AREA_MM2);
  // Hair that covers the ears also hides the sides of the neck.
  if (coversEars) return;
  assertArea("outlierSkinAreaMm2", MAX_OUTLIER_SKIN_AREA_MM2);
  assertArea("neckResidueAreaMm2", MAX_NECK_RESIDUE_AREA_MM2);
  assertArea("ambiguousCollarAreaMm2", MAX_AMBIGUOUS_COLLAR_AREA_MM2);
}
