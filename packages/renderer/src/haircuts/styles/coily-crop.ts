/** The sections of the textured crop on coily hair: short twists over clipped sides. */
import type { Section } from "../haircut-style";

/** Height above the skull's centre at which the twists begin. */
const RIDGE_HEIGHT_MM = 50;

export const COILY_SIDES: Section = {
  bounds: [{ normal: [0, -1, 0], offsetMm: -RIDGE_HEIGHT_MM }],
  segmentCount: 1,
  vellusLengthMm: 3,
  levels: [
    { guideCount: 120, attraction: 0, variation: 0.6, frizzMm: 0, toneSigma: 0.1 },
    { guideCount: 1800, attraction: 0, variation: 0.7, frizzMm: 0, toneSigma: 0.2 },
  ],
  card: {
    widthMm: 4,
    hairCount: 5,
    opacity: 0.26,
    rootSpreadMm: 2,
    thinning: 0.4,
    driftMm: 0.5,
    coilRadiusMm: 0.6,
    disorder: 0.7,
  },
  tone: [
    [0, 0.75],
    [8, 0.95],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 80,
    reachSigma: 0.2,
    heightSigma: 0.1,
    points: [
      {
        azimuthDeg: 85,
        elevationDeg: 40,
        reachMm: 6,
        archHeightMm: 4,
        tipHeightMm: 6,
        rootLean: 1,
        rootDirection: [0, 1, 0],
        tipDirection: [0, 1, 0],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 18,
        reachMm: 4,
        archHeightMm: 1.5,
        tipHeightMm: 2,
        rootLean: 1,
        rootDirection: [0, -1, 0],
        tipDirection: [0, -1, 0],
      },
      {
        azimuthDeg: 85,
        elevationDeg: -8,
        reachMm: 2,
        archHeightMm: 0.7,
        tipHeightMm: 1,
        rootLean: 1,
        rootDirection: [0, -1, 0],
        tipDirection: [0, -1, 0],
      },
    ],
  },
};

export const COILY_TOP: Section = {
  bounds: [{ normal: [0, 1, 0], offsetMm: RIDGE_HEIGHT_MM }],
  segmentCount: 4,
  vellusLengthMm: 4,
  flyaways: { count: 200, lengthMm: 6 },
  levels: [
    { guideCount: 220, attraction: 0, variation: 0.8, frizzMm: 2, toneSigma: 0.1 },
    {
      guideCount: 1200,
      attraction: 0.3,
      variation: 0.6,
      frizzMm: 2,
      toneSigma: 0.08,
      curl: { radiusMm: 1.8, periodMm: 15 },
    },
  ],
  card: {
    widthMm: 6.5,
    hairCount: 5,
    opacity: 0.24,
    rootSpreadMm: 4,
    thinning: 0.2,
    driftMm: 1,
    coilRadiusMm: 0.9,
    disorder: 0.7,
  },
  tone: [
    [0, 0.6],
    [20, 0.8],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 60,
    reachSigma: 0.3,
    heightSigma: 0.08,
    points: [
      {
        azimuthDeg: 0,
        elevationDeg: 40,
        reachMm: 5,
        archHeightMm: 6,
        tipHeightMm: 11,
        rootLean: 1,
        rootDirection: [0, 0, 1],
        tipDirection: [0, 0, 1],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 75,
        reachMm: 5,
        archHeightMm: 9,
        tipHeightMm: 18,
        rootLean: 1,
        rootDirection: [0, 0, 1],
        tipDirection: [0, 0, 1],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 60,
        reachMm: 4,
        archHeightMm: 9,
        tipHeightMm: 17,
        rootLean: 1,
        rootDirection: [0, 1, 0.5],
        tipDirection: [0, 1, 0.5],
      },
      {
        azimuthDeg: 88,
        elevationDeg: 36,
        reachMm: 4,
        archHeightMm: 3,
        tipHeightMm: 5,
        rootLean: 1,
        rootDirection: [0, 1, 0],
        tipDirection: [0, 1, 0],
      },
    ],
  },
};
