import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 6,
  waveAmplitudeMm: [
    [-60, 2.2],
    [45, 0],
  ],
  wavePeriodMm: 140,
  tipSigmaMm: 2.5,
  turnSigmaDeg: 3,
  profiles: [
    {
      rootAngleDeg: 52,
      exitAzimuthDeg: 51,
      sagDeg: 6,
      volumeMm: 13,
      tipYMm: -96,
      outwardMm: [
        [-100, -9],
        [-85, -2],
        [-60, 4],
        [-30, 6],
        [10, 4],
        [45, 0],
      ],
      forwardMm: [
        [-100, -6],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 72,
      exitAzimuthDeg: 64,
      sagDeg: 5,
      volumeMm: 16,
      tipYMm: -97,
      outwardMm: [
        [-100, -12],
        [-85, -3],
        [-65, 3],
        [-35, 7],
        [0, 5],
        [45, 0],
      ],
      forwardMm: [
        [-100, 2],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 100,
      exitAzimuthDeg: 92,
      sagDeg: 3,
      volumeMm: 17,
      tipYMm: -92,
      outwardMm: [
        [-100, -16],
        [-85, -5],
        [-65, 3],
        [-35, 7],
        [0, 5],
        [45, 0],
      ],
      forwardMm: [
        [-100, 8],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 150,
      exitAzimuthDeg: 150,
      sagDeg: 0,
      volumeMm: 14,
      tipYMm: -88,
      outwardMm: [
        [-100, -2],
        [-30, 5],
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
    { normal: [1, 0, -1], offsetMm: -12 },
  ],
  segmentCount: 20,
  vellusLengthMm: 10,
  flyaways: { count: 200, lengthMm: 30 },
  levels: [
    { guideCount: 26, attraction: 0, variation: 0.7, frizzMm: 3.5, toneSigma: 0.12 },
    { guideCount: 150, attraction: 0.25, variation: 0.6, frizzMm: 2.8, toneSigma: 0.15 },
    { guideCount: 850, attraction: 0.55, variation: 0.35, frizzMm: 1.4, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.18,
    rootSpreadMm: 1,
    tipSpreadMm: 1,
    frizzMm: 0.9,
    thinning: 0.12,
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
    { normal: [-1, 0, -1], offsetMm: -12 },
  ],
  shape: { ...RIGHT_SHAPE, side: -1 },
};

/** Wide strands that close the shaded space behind the neck at little cost. */
const RIGHT_NAPE: Section = {
  bounds: [
    { normal: [1, 0, 0], offsetMm: 0 },
    { normal: [0, 0, -1], offsetMm: 12 },
    { normal: [0, -1, 0], offsetMm: -45 },
  ],
  segmentCount: 12,
  vellusLengthMm: 0,
  levels: [{ guideCount: 400, attraction: 0, variation: 0.8, frizzMm: 2, toneSigma: 0.2 }],
  bundle: {
    strandCount: 3,
    widthMm: 0.7,
    rootSpreadMm: 2,
    tipSpreadMm: 2,
    frizzMm: 1,
    thinning: 0.12,
  },
  tone: [
    [0, 0.7],
    [200, 0.9],
  ],
  shape: RIGHT_SHAPE,
};

const LEFT_NAPE: Section = {
  ...RIGHT_NAPE,
  bounds: [
    { normal: [-1, 0, 0], offsetMm: 0 },
    { normal: [0, 0, -1], offsetMm: 12 },
    { normal: [0, -1, 0], offsetMm: -45 },
  ],
  shape: { ...RIGHT_SHAPE, side: -1 },
};

/** A triangle from the top of the head to the corners of the forehead. */
const FRINGE: Section = {
  bounds: [
    { normal: [-1, 0, 1.5], offsetMm: 4 },
    { normal: [1, 0, 1.5], offsetMm: 4 },
    { normal: [0, 1, 0], offsetMm: 40 },
  ],
  segmentCount: 12,
  vellusLengthMm: 0,
  flyaways: { count: 50, lengthMm: 18 },
  levels: [
    { guideCount: 22, attraction: 0, variation: 0.6, frizzMm: 1.8, toneSigma: 0.1 },
    { guideCount: 90, attraction: 0.25, variation: 0.7, frizzMm: 1.6, toneSigma: 0.14 },
    { guideCount: 720, attraction: 0.68, variation: 0.4, frizzMm: 0.9, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.14,
    rootSpreadMm: 1.1,
    tipSpreadMm: 0.6,
    frizzMm: 0.6,
    thinning: 0.3,
  },
  tone: [
    [0, 0.7],
    [50, 1],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 4,
    reachSigma: 0.12,
    heightSigma: 0.2,
    cutYMm: [
      [0, 53],
      [35, 51],
      [52, 45],
      [64, 28],
      [74, 0],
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
        rootLean: 0.5,
        rootDirection: [0, -0.6, 1],
        tipDirection: [0, -1, 0.3],
      },
      {
        azimuthDeg: 48,
        elevationDeg: 38,
        reachMm: 90,
        archHeightMm: 9,
        tipHeightMm: 7,
        rootLean: 0.7,
        rootDirection: [0.35, -1, 0.4],
        tipDirection: [0.3, -1, 0.1],
      },
      {
        azimuthDeg: 45,
        elevationDeg: 60,
        reachMm: 130,
        archHeightMm: 13,
        tipHeightMm: 10,
        rootLean: 0.5,
        rootDirection: [0.7, -0.6, 0.7],
        tipDirection: [0.45, -1, 0.2],
      },
    ],
  },
};

/** A chin-length bob that turns under at the ends, with a fringe to the eyebrows. */
export const BOB_WITH_FRINGE: HaircutStyle = {
  sections: [LEFT_SIDE, RIGHT_SIDE, LEFT_NAPE, RIGHT_NAPE, FRINGE],
  seed: 1,
  coverage: { coversEars: true, coversForehead: true, coversShoulders: false },
  fade: [
    [0, 1],
    [100, 1],
  ],
  scalpOpacity: 0.9,
  gloss: 1.3,
  contactShadowStrength: 0.5,
};
