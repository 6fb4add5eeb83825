import { measureFace } from "@facewise/face";
import { measurePlanarDistance } from "@facewise/face/evaluation";
import type { Sample } from "./dataset";
import { computeMean } from "./statistics";
import { LENGTH_NAMES, measureTemplate } from "./template";

/** Separates dark from light skin under the London Set's uniform lighting. */
const MAX_DARK_SKIN_LUMA = 90;

export interface LengthErrorRow {
  readonly groupName: string;
  readonly photoCount: number;
  /** Mean absolute relative errors, in the order of `LENGTH_NAMES`. */
  readonly meanErrors: readonly number[];
}

/**
 * Compares the lines that the overlay draws with the templates. The templates describe each photo
 * as taken, so the comparison is made before the correction for posture.
 */
export function measureLengthErrors(samples: readonly Sample[]): LengthErrorRow[] {
  const photos = samples.flatMap(({ face, reference }) => {
    if (!face || !reference) return [];
    const { lines } = measureFace(face);
    const expectedLengths = measureTemplate(reference.templatePoints, lines);
    const errors = LENGTH_NAMES.map((name) =>
      Math.abs(measurePlanarDistance(...lines[name]) / expectedLengths[name] - 1),
    );
    return [{ errors, hasDarkSkin: reference.skinLuma <= MAX_DARK_SKIN_LUMA }];
  });

  const photosByGroup = {
    all: photos,
    "light skin": photos.filter((photo) => !photo.hasDarkSkin),
    "dark skin": photos.filter((photo) => photo.hasDarkSkin),
  };
  return Object.entries(photosByGroup).map(([groupName, group]) => ({
    groupName,
    photoCount: group.length,
    meanErrors: LENGTH_NAMES.map((_, index) =>
      computeMean(group.map(({ errors }) => errors[index])),
    ),
  }));
}
