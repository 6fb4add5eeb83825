import type { PixelPoint, RunModel } from "@facewise/face";
import { Vector3 } from "three";
import { computeTrimmedMean, type Rgb } from "../image/color";
import type { Photo } from "../image/photo";
import type { Plane } from "../image/plane";
import { resamplePlane, type Grid } from "../image/resample";
import { fitHead, type Head } from "./head";
import { estimateLighting, readSkinSamples, type Lighting } from "./lighting";
import { segmentPerson, type PersonMask } from "./person-mask";
import { estimateBlurSigma, estimateGrainSigma } from "./sensor";

/** The estimates that all looks share for one photo. A look is drawn into `photo` in place. */
export interface Scene {
  readonly photo: Photo;
  /** The head in the photo's pixels. */
  readonly head: Head;
  readonly lighting: Lighting;
  /** sRGB colour of lit facial skin. */
  readonly skinColor: Rgb;
  /** Standard deviation of the photo's blur, in the photo's pixels. */
  readonly blurSigmaPx: number;
  /** Standard deviation of the photo's noise, in sRGB units. */
  readonly grainSigma: number;
  /** Returns the probability that each pixel shows the person. The first call runs the model. */
  readonly readPersonMask: (grid: Grid) => Promise<Plane>;
}

/** Luminance ranks of the skin samples that are neither in shadow nor in a highlight. */
const LIT_SKIN_QUANTILES = [0.3, 0.8] as const;

export function estimateScene(
  photo: Photo,
  landmarks: readonly PixelPoint[],
  runSegmenter: RunModel,
): Scene {
  const head = fitHead(landmarks.map(({ x, y, z }) => new Vector3(x, y, -z)));
  const skinSamples = readSkinSamples(photo, head);
  let personMask: Promise<PersonMask> | undefined;
  return {
    photo,
    head,
    lighting: estimateLighting(photo, head, skinSamples),
    skinColor: computeTrimmedMean(skinSamples, ...LIT_SKIN_QUANTILES),
    blurSigmaPx: estimateBlurSigma(photo, head),
    grainSigma: estimateGrainSigma(photo, head),
    readPersonMask: async (targetGrid) => {
      personMask ??= segmentPerson(photo, head, runSegmenter);
      const { probability, grid } = await personMask;
      return resamplePlane(probability, grid, targetGrid);
    },
  };
}
