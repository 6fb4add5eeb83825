import type { HaircutStyle, Section } from "../haircut-style";

const PARTING_X_MM = -44;
/** Height above the skull's centre at which the long top begins. */
const RIDGE_HEIGHT_MM = 50;

const TOP: Section = {
  bounds: [
    { normal: [0, 1, 0], offsetMm: RIDGE_HEIGHT_MM },
    { normal: [1, 0, 0], offsetMm: PARTING_X_MM },
  ],
  segmentCount: 11,
  vellusLengthMm: 9,
  levels: [
    { guideCount: 45, attraction: 0, variation: 0.75, frizzMm: 2, toneSigma: 0.1 },
    { guideCount: 260, attraction: 0.35, variation: 0.55, frizzMm: 1.5, toneSigma: 0.13 },
    { guideCount: 2000, attraction: 0.55, variation: 0.25, frizzMm: 0.8, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.16,
    rootSpreadMm: 1.2,
    tipSpreadMm: 0.7,
    frizzMm: 0.6,
    thinning: 0.4,
    flyawayFraction: 0.03,
    flyawayMm: 6,
  },
  tone: [
    [0, 0.65],
    [50, 1.2],
  ],
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 7,
    reachSigma: 0.1,
    heightSigma: 0.16,
    points: [
      {
        azimuthDeg: -35,
        elevationDeg: 42,
        reachMm: 55,
        archHeightMm: 30,
        tipHeightMm: 24,
        rootLean: 0.25,
        rootDirection: [0.7, 0.7, -0.3],
        tipDirection: [1, 0.1, -0.6],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 42,
        reachMm: 52,
        archHeightMm: 36,
        tipHeightMm: 24,
        rootLean: 0.05,
        rootDirection: [0.55, 0.8, -0.2],
        tipDirection: [1, 0.1, -0.7],
      },
      {
        azimuthDeg: 35,
        elevationDeg: 40,
        reachMm: 42,
        archHeightMm: 26,
        tipHeightMm: 15,
        rootLean: 0.2,
        rootDirection: [0.6, 0.6, -0.4],
        tipDirection: [0.6, -0.1, -1],
      },
      {
        azimuthDeg: -85,
        elevationDeg: 58,
        reachMm: 55,
        archHeightMm: 19,
        tipHeightMm: 17,
        rootLean: 0.45,
        rootDirection: [1, 0.4, -0.2],
        tipDirection: [1, 0, -0.4],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 75,
        reachMm: 52,
        archHeightMm: 22,
        tipHeightMm: 16,
        rootLean: 0.5,
        rootDirection: [1, 0, -0.4],
        tipDirection: [1, -0.1, -0.5],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 58,
        reachMm: 36,
        archHeightMm: 16,
        tipHeightMm: 11,
        rootLean: 0.6,
        rootDirection: [0.8, -0.2, -0.7],
        tipDirection: [0.5, -0.5, -0.8],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 33,
        reachMm: 25,
        archHeightMm: 8,
        tipHeightMm: 7,
        rootLean: 0.8,
        rootDirection: [0.3, -0.4, -1],
        tipDirection: [0.3, -0.4, -1],
      },
    ],
  },
};

/** Combed down and back from the parting. */
const PARTED_SIDE: Section = {
  bounds: [
    { normal: [0, 1, 0], offsetMm: RIDGE_HEIGHT_MM },
    { normal: [-1, 0, 0], offsetMm: -PARTING_X_MM },
  ],
  segmentCount: 6,
  vellusLengthMm: 7,
  levels: [
    { guideCount: 70, attraction: 0, variation: 0.8, frizzMm: 0.8, toneSigma: 0.12 },
    { guideCount: 650, attraction: 0.4, variation: 0.4, frizzMm: 0.5, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.14,
    rootSpreadMm: 1,
    tipSpreadMm: 0.8,
    frizzMm: 0.5,
    thinning: 0.4,
    flyawayFraction: 0.02,
    flyawayMm: 4,
  },
  tone: [
    [0, 0.7],
    [30, 1.1],
  ],
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 6,
    reachSigma: 0.1,
    heightSigma: 0.14,
    points: [
      {
        azimuthDeg: -80,
        elevationDeg: 55,
        reachMm: 28,
        archHeightMm: 11,
        tipHeightMm: 9,
        rootLean: 0.7,
        rootDirection: [-1, -0.4, -0.5],
        tipDirection: [-0.4, -0.6, -0.9],
      },
      {
        azimuthDeg: -80,
        elevationDeg: 33,
        reachMm: 22,
        archHeightMm: 7,
        tipHeightMm: 7,
        rootLean: 0.8,
        rootDirection: [-0.3, -0.6, -0.8],
        tipDirection: [-0.3, -0.6, -0.8],
      },
    ],
  },
};

const SIDES: Section = {
  bounds: [{ normal: [0, -1, 0], offsetMm: -RIDGE_HEIGHT_MM }],
  segmentCount: 3,
  vellusLengthMm: 5,
  levels: [
    { guideCount: 200, attraction: 0, variation: 0.7, frizzMm: 0.3, toneSigma: 0.08 },
    { guideCount: 2400, attraction: 0.2, variation: 0.6, frizzMm: 0.3, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.12,
    rootSpreadMm: 1.4,
    tipSpreadMm: 1.3,
    frizzMm: 0.6,
    thinning: 0.5,
    flyawayFraction: 0,
    flyawayMm: 0,
  },
  tone: [
    [0, 0.75],
    [20, 1],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 8,
    reachSigma: 0.15,
    heightSigma: 0.15,
    points: [
      {
        azimuthDeg: 85,
        elevationDeg: 36,
        reachMm: 20,
        archHeightMm: 6,
        tipHeightMm: 7,
        rootLean: 1,
        rootDirection: [0, -0.6, -0.8],
        tipDirection: [0, -0.6, -0.8],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 14,
        reachMm: 11,
        archHeightMm: 3,
        tipHeightMm: 4.5,
        rootLean: 1,
        rootDirection: [0, -1, -0.6],
        tipDirection: [0, -1, -0.6],
      },
      {
        azimuthDeg: 85,
        elevationDeg: -8,
        reachMm: 5,
        archHeightMm: 1.2,
        tipHeightMm: 2,
        rootLean: 1,
        rootDirection: [0, -1, -0.2],
        tipDirection: [0, -1, -0.2],
      },
    ],
  },
};

/** A front of 7 to 10 cm, swept up and away from a side parting, over tapered sides. */
export const SIDE_PART_QUIFF: HaircutStyle = {
  sections: [TOP, PARTED_SIDE, SIDES],
  coverage: { coversEars: false, coversForehead: false, coversShoulders: false },
  fade: [
    [5, 0.45],
    [35, 0.72],
    [70, 1],
  ],
  scalpOpacity: 0.85,
  partingXMm: PARTING_X_MM,
  gloss: 1.1,
  contactShadowStrength: 0.18,
};
