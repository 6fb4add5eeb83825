import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";

const PARTING_X_MM = -12;

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 9,
  waveAmplitudeMm: [
    [-160, 9],
    [-50, 6],
    [10, 1.5],
    [45, 0],
  ],
  wavePeriodMm: 125,
  tipSigmaMm: 13,
  turnSigmaDeg: 3.5,
  profiles: [
    {
      rootAngleDeg: 40,
      exitAzimuthDeg: 56,
      volumeMm: 10,
      tipYMm: -120,
      outwardMm: [
        [-140, -14],
        [-90, -4],
        [-40, 5],
        [0, 6],
        [45, 0],
      ],
      forwardMm: [
        [-120, 0],
        [-20, -6],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 58,
      exitAzimuthDeg: 67,
      volumeMm: 15,
      tipYMm: -195,
      outwardMm: [
        [-220, -20],
        [-140, -14],
        [-80, -3],
        [-10, 4],
        [45, 0],
      ],
      forwardMm: [
        [-220, 35],
        [-90, 4],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 88,
      exitAzimuthDeg: 90,
      volumeMm: 19,
      tipYMm: -215,
      outwardMm: [
        [-220, -4],
        [-150, 8],
        [-80, 10],
        [-10, 6],
        [45, 0],
      ],
      forwardMm: [
        [-220, 60],
        [-110, 26],
        [-30, 4],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 105,
      exitAzimuthDeg: 115,
      volumeMm: 18,
      tipYMm: -200,
      outwardMm: [
        [-200, 16],
        [-120, 14],
        [45, 0],
      ],
      forwardMm: [
        [-200, -10],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 140,
      exitAzimuthDeg: 155,
      volumeMm: 14,
      tipYMm: -200,
      outwardMm: [
        [-200, 10],
        [45, 0],
      ],
      forwardMm: [
        [-200, 15],
        [45, 0],
      ],
    },
  ],
};

const RIGHT_SIDE: Section = {
  bounds: [{ normal: [1, 0, 0], offsetMm: PARTING_X_MM }],
  segmentCount: 28,
  vellusLengthMm: 12,
  levels: [
    { guideCount: 26, attraction: 0, variation: 0.8, frizzMm: 4, toneSigma: 0.14 },
    { guideCount: 140, attraction: 0.5, variation: 0.5, frizzMm: 2.8, toneSigma: 0.14 },
    { guideCount: 850, attraction: 0.6, variation: 0.3, frizzMm: 1.5, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.23,
    rootSpreadMm: 1,
    tipSpreadMm: 1.2,
    frizzMm: 1,
    thinning: 0.25,
    flyawayFraction: 0.035,
    flyawayMm: 14,
  },
  tone: [
    [0, 0.65],
    [50, 0.95],
    [260, 1.3],
  ],
  shape: RIGHT_SHAPE,
};

const LEFT_SIDE: Section = {
  ...RIGHT_SIDE,
  bounds: [{ normal: [-1, 0, 0], offsetMm: -PARTING_X_MM }],
  shape: { ...RIGHT_SHAPE, side: -1 },
};

/** Loose waves past the collarbone from an off-centre parting; the shortest layer frames the jaw. */
export const LONG_LAYERS: HaircutStyle = {
  sections: [LEFT_SIDE, RIGHT_SIDE],
  coverage: { coversEars: true, coversForehead: false, coversShoulders: true },
  fade: [
    [0, 1],
    [100, 1],
  ],
  scalpOpacity: 0.9,
  partingXMm: PARTING_X_MM,
  gloss: 1.2,
  contactShadowStrength: 0.5,
};
