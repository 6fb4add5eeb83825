import type { FaceGeometry, FaceShape, PixelPoint } from "@facewise/face";

export interface Sample {
  /** Relative to the dataset directory, with forward slashes. */
  readonly path: string;
  /** Undefined when `analyzeFace` rejects the photo. */
  readonly face?: FaceGeometry;
  /** Computed for the population only. */
  readonly mirroredFace?: FaceGeometry;
  readonly halfSizeFace?: FaceGeometry;
  /** Defined when a .tem file accompanies an accepted photo. */
  readonly reference?: {
    readonly templatePoints: readonly PixelPoint[];
    readonly skinLuma: number;
  };
}

/** Two accepted photos of one person. `sample` is the source of the first face. */
export interface FacePair {
  readonly sample: Sample;
  readonly faces: readonly [FaceGeometry, FaceGeometry];
}

const POPULATION_PATH_PATTERN = /^(labelled|london\/neutral|portraits)\//;
const FRONTAL_POSE_NAME = "pitch0_yaw0";

/** The population is the set of photos over which shares and quantiles are computed. */
export function isInPopulation({ path }: Pick<Sample, "path">): boolean {
  return POPULATION_PATH_PATTERN.test(path);
}

export function hasLabel({ path }: Sample, shape: FaceShape): boolean {
  return path.startsWith(`labelled/${shape}/`);
}

/** The labelled photos carry no identity, so each counts as one person. */
export function getPersonId({ path }: Sample): string {
  const [setName, ...segments] = path.split("/");
  const fileName = segments[segments.length - 1];
  return `${setName}/${setName === "pose" ? fileName.split("_")[0] : fileName}`;
}

export function listSmilePairs(samples: readonly Sample[]): FacePair[] {
  return listRenamedPairs(samples, "london/neutral/", "london/smiling/");
}

/** Pairs each frontal photo with those at a nominal pitch of plus and minus `angleDeg`. */
export function listPitchPairs(samples: readonly Sample[], angleDeg: number): FacePair[] {
  return [angleDeg, -angleDeg].flatMap((pitchDeg) =>
    listRenamedPairs(samples, FRONTAL_POSE_NAME, `pitch${pitchDeg}_yaw0`),
  );
}

/** Pairs each frontal photo with those at a nominal yaw of plus and minus `angleDeg`. */
export function listYawPairs(samples: readonly Sample[], angleDeg: number): FacePair[] {
  return [angleDeg, -angleDeg].flatMap((yawDeg) =>
    listRenamedPairs(samples, FRONTAL_POSE_NAME, `pitch0_yaw${yawDeg}`),
  );
}

export function listPairs(
  samples: readonly Sample[],
  getSecondFace: (sample: Sample) => FaceGeometry | undefined,
): FacePair[] {
  return samples.flatMap((sample) => {
    const secondFace = getSecondFace(sample);
    return sample.face && secondFace ? [{ sample, faces: [sample.face, secondFace] }] : [];
  });
}

function listRenamedPairs(
  samples: readonly Sample[],
  firstName: string,
  secondName: string,
): FacePair[] {
  const facesByPath = new Map(samples.map(({ path, face }) => [path, face]));
  return listPairs(
    samples.filter(({ path }) => path.includes(firstName)),
    ({ path }) => facesByPath.get(path.replace(firstName, secondName)),
  );
}
