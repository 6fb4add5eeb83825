import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";
import { LEFT_NAPE, RIGHT_NAPE } from "./nape";

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 10,
  flareMm: 6,
  waveAmplitudeMm: [
    [-60, 3.5],
    [45, 0],
  ],
  wavePeriodMm: 150,
  tipSigmaMm: 6,
  turnSigmaDeg: 3,
  profiles: [
    {
      rootAngleDeg: 52,
      exitAzimuthDeg: 56,
      sagDeg: 6,
      volumeMm: 13,
      tipYMm: -103,
      outwardMm: [
        [-102, -19],
        [-90, -11],
        [-75, -4],
        [-55, 1],
        [-30, 4],
        [10, 3],
        [45, 0],
      ],
      forwardMm: [
        [-100, -6],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 72,
      exitAzimuthDeg: 66,
      sagDeg: 5,
      volumeMm: 18,
      tipYMm: -103,
      outwardMm: [
        [-102, -19],
        [-90, -9],
        [-75, -2],
        [-55, 3],
        [-30, 5],
        [5, 4],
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
      volumeMm: 19,
      tipYMm: -99,
      outwardMm: [
        [-100, -22],
        [-88, -10],
        [-73, -1],
        [-55, 4],
        [-30, 6],
        [5, 4],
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
      tipYMm: -95,
      outwardMm: [
        [-100, -4],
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

const LEFT_SHAPE: DrapedShape = { ...RIGHT_SHAPE, side: -1 };

const RIGHT_SIDE: Section = {
  bounds: [{ normal: [1, 0, -1], offsetMm: -12 }],
  partingSide: 1,
  segmentCount: 23,
  vellusLengthMm: 0,
  flyaways: { count: 380, lengthMm: 20 },
  levels: [
    { guideCount: 26, attraction: 0, variation: 0.8, frizzMm: 4, toneSigma: 0.14 },
    { guideCount: 90, attraction: 0.35, variation: 0.55, frizzMm: 2.4, toneSigma: 0.12 },
    {
      guideCount: 250,
      attraction: 0.55,
      variation: 0.3,
      frizzMm: 1.2,
      strayFrizzMm: 8,
      toneSigma: 0.05,
    },
  ],
  card: { widthMm: 6, hairCount: 11, opacity: 0.36, rootSpreadMm: 6, thinning: 0.16, driftMm: 1 },
  tone: [
    [0, 0.55],
    [50, 1],
  ],
  shape: RIGHT_SHAPE,
};

const LEFT_SIDE: Section = {
  ...RIGHT_SIDE,
  bounds: [{ normal: [-1, 0, -1], offsetMm: -12 }],
  partingSide: -1,
  shape: LEFT_SHAPE,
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
  flyaways: { count: 120, lengthMm: 16 },
  levels: [
    { guideCount: 14, attraction: 0, variation: 0.7, frizzMm: 2.5, toneSigma: 0.12 },
    { guideCount: 48, attraction: 0.25, variation: 0.7, frizzMm: 1, toneSigma: 0.1 },
    { guideCount: 250, attraction: 0.6, variation: 0.4, frizzMm: 0.7, toneSigma: 0.05 },
  ],
  card: {
    widthMm: 5.5,
    hairCount: 12,
    opacity: 0.29,
    rootSpreadMm: 8,
    thinning: 0.19,
    driftMm: 0.7,
  },
  tone: [
    [0, 0.7],
    [50, 0.9],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 4.5,
    reachSigma: 0.15,
    heightSigma: 0.16,
    cutYMm: [
      [0, 46],
      [35, 47],
      [52, 44],
      [64, 28],
      [74, 0],
    ],
    points: [
      {
        azimuthDeg: 0,
        elevationDeg: 42,
        reachMm: 80,
        archHeightMm: 8,
        tipHeightMm: 4,
        rootLean: 0.7,
        rootDirection: [0, -1, 0.5],
        tipDirection: [0, -1, 0.5],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 72,
        reachMm: 135,
        archHeightMm: 19,
        tipHeightMm: 6,
        rootLean: 0.25,
        rootDirection: [0, -0.6, 1],
        tipDirection: [0, -1, 0.3],
      },
      {
        azimuthDeg: 48,
        elevationDeg: 38,
        reachMm: 90,
        archHeightMm: 10,
        tipHeightMm: 7,
        rootLean: 0.7,
        rootDirection: [0.3, -1, 0.4],
        tipDirection: [0.3, -1, 0.1],
      },
      {
        azimuthDeg: 45,
        elevationDeg: 60,
        reachMm: 130,
        archHeightMm: 15,
        tipHeightMm: 9,
        rootLean: 0.5,
        rootDirection: [0.6, -0.6, 0.7],
        tipDirection: [0.4, -1, 0.2],
      },
    ],
  },
};

/** A chin-length bob that turns under at the ends, with a fringe to the eyebrows. */
export const BOB_WITH_FRINGE: HaircutStyle = {
  sections: [
    LEFT_SIDE,
    RIGHT_SIDE,
    { ...LEFT_NAPE, shape: LEFT_SHAPE },
    { ...RIGHT_NAPE, shape: RIGHT_SHAPE },
    FRINGE,
  ],
  seed: 6,
  coverage: { coversEars: true, coversShoulders: false },
  fade: [
    [0, 1],
    [100, 1],
  ],
  scalpOpacity: 0.9,
  gloss: 1.5,
  contactShadowStrength: 0.45,
};
