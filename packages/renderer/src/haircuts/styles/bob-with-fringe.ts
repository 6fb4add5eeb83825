import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 8,
  waveAmplitudeMm: [
    [-60, 1.6],
    [45, 0],
  ],
  wavePeriodMm: 130,
  tipSigmaMm: 2.5,
  turnSigmaDeg: 3,
  profiles: [
    {
      rootAngleDeg: 45,
      exitAzimuthDeg: 57,
      volumeMm: 9,
      tipYMm: -94,
      outwardMm: [
        [-100, -12],
        [-70, -3],
        [-30, 2],
        [10, 2],
        [45, 0],
      ],
      forwardMm: [
        [-100, 4],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 65,
      exitAzimuthDeg: 72,
      volumeMm: 15,
      tipYMm: -94,
      outwardMm: [
        [-100, -13],
        [-75, -2],
        [-40, 4],
        [0, 4],
        [45, 0],
      ],
      forwardMm: [
        [-100, 8],
        [-40, 4],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 95,
      exitAzimuthDeg: 98,
      volumeMm: 18,
      tipYMm: -88,
      outwardMm: [
        [-100, -13],
        [-70, 0],
        [-35, 5],
        [0, 4],
        [45, 0],
      ],
      forwardMm: [
        [-100, 8],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 140,
      exitAzimuthDeg: 155,
      volumeMm: 14,
      tipYMm: -84,
      outwardMm: [
        [-100, -4],
        [-30, 3],
        [45, 0],
      ],
      forwardMm: [
        [-100, 20],
        [45, 0],
      ],
    },
  ],
};

const RIGHT_SIDE: Section = {
  bounds: [
    { normal: [1, 0, 0], offsetMm: 0 },
    { normal: [1, 0, -0.85], offsetMm: -6 },
  ],
  segmentCount: 20,
  vellusLengthMm: 10,
  levels: [
    { guideCount: 26, attraction: 0, variation: 0.7, frizzMm: 2.5, toneSigma: 0.12 },
    { guideCount: 150, attraction: 0.25, variation: 0.6, frizzMm: 1.8, toneSigma: 0.14 },
    { guideCount: 850, attraction: 0.5, variation: 0.35, frizzMm: 1, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.22,
    rootSpreadMm: 1,
    tipSpreadMm: 1,
    frizzMm: 0.7,
    thinning: 0.12,
    flyawayFraction: 0.035,
    flyawayMm: 10,
  },
  tone: [
    [0, 0.7],
    [50, 1],
    [200, 1.15],
  ],
  shape: RIGHT_SHAPE,
};

const LEFT_SIDE: Section = {
  ...RIGHT_SIDE,
  bounds: [
    { normal: [-1, 0, 0], offsetMm: 0 },
    { normal: [-1, 0, -0.85], offsetMm: -6 },
  ],
  shape: { ...RIGHT_SHAPE, side: -1 },
};

/** A triangle from the top of the head to the corners of the forehead. */
const FRINGE: Section = {
  bounds: [
    { normal: [-1, 0, 0.85], offsetMm: 4 },
    { normal: [1, 0, 0.85], offsetMm: 4 },
  ],
  segmentCount: 12,
  vellusLengthMm: 0,
  levels: [
    { guideCount: 22, attraction: 0, variation: 0.6, frizzMm: 1.2, toneSigma: 0.1 },
    { guideCount: 90, attraction: 0.22, variation: 0.7, frizzMm: 1.2, toneSigma: 0.13 },
    { guideCount: 620, attraction: 0.6, variation: 0.4, frizzMm: 0.7, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.15,
    rootSpreadMm: 1.1,
    tipSpreadMm: 0.6,
    frizzMm: 0.5,
    thinning: 0.25,
    flyawayFraction: 0.02,
    flyawayMm: 5,
  },
  tone: [
    [0, 0.72],
    [50, 1.05],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 3.5,
    reachSigma: 0.11,
    heightSigma: 0.2,
    cutYMm: [
      [0, 50],
      [35, 49],
      [52, 43],
      [66, 18],
    ],
    points: [
      {
        azimuthDeg: 0,
        elevationDeg: 42,
        reachMm: 75,
        archHeightMm: 7,
        tipHeightMm: 4,
        rootLean: 0.7,
        rootDirection: [0, -1, 0.5],
        tipDirection: [0, -1, 0.5],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 72,
        reachMm: 130,
        archHeightMm: 14,
        tipHeightMm: 7,
        rootLean: 0.4,
        rootDirection: [0, -0.6, 1],
        tipDirection: [0, -1, 0.3],
      },
      {
        azimuthDeg: 45,
        elevationDeg: 38,
        reachMm: 80,
        archHeightMm: 8,
        tipHeightMm: 5,
        rootLean: 0.7,
        rootDirection: [0.35, -1, 0.4],
        tipDirection: [0.1, -1, 0.1],
      },
      {
        azimuthDeg: 40,
        elevationDeg: 60,
        reachMm: 120,
        archHeightMm: 14,
        tipHeightMm: 8,
        rootLean: 0.4,
        rootDirection: [0.6, -0.6, 0.8],
        tipDirection: [0.2, -1, 0.2],
      },
    ],
  },
};

/** A chin-length bob that turns under at the ends, with a fringe to the eyebrows. */
export const BOB_WITH_FRINGE: HaircutStyle = {
  sections: [LEFT_SIDE, RIGHT_SIDE, FRINGE],
  coverage: { coversEars: true, coversForehead: true, coversShoulders: false },
  fade: [
    [0, 1],
    [100, 1],
  ],
  scalpOpacity: 0.9,
  partingXMm: 0,
  gloss: 1.3,
  contactShadowStrength: 0.5,
};
