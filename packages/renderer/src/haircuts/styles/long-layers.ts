import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";

const PARTING_X_MM = -14;

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 7,
  waveAmplitudeMm: [
    [-160, 9],
    [-50, 6],
    [10, 1.5],
    [45, 0],
  ],
  wavePeriodMm: 120,
  tipSigmaMm: 13,
  turnSigmaDeg: 3.5,
  profiles: [
    {
      rootAngleDeg: 40,
      exitAzimuthDeg: 50,
      sagDeg: 9,
      volumeMm: 12,
      tipYMm: -120,
      outwardMm: [
        [-140, -6],
        [-90, 4],
        [-45, 11],
        [-10, 11],
        [20, 6],
        [45, 0],
      ],
      forwardMm: [
        [-120, -8],
        [-20, -12],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 58,
      exitAzimuthDeg: 62,
      sagDeg: 7,
      volumeMm: 17,
      tipYMm: -195,
      outwardMm: [
        [-220, -16],
        [-140, -10],
        [-80, 1],
        [-10, 7],
        [45, 0],
      ],
      forwardMm: [
        [-220, 35],
        [-90, 0],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 88,
      exitAzimuthDeg: 86,
      sagDeg: 3,
      volumeMm: 18,
      tipYMm: -215,
      outwardMm: [
        [-220, -4],
        [-150, 9],
        [-80, 12],
        [-10, 7],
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
      exitAzimuthDeg: 110,
      sagDeg: 0,
      volumeMm: 17,
      tipYMm: -200,
      outwardMm: [
        [-200, 18],
        [-120, 17],
        [45, 0],
      ],
      forwardMm: [
        [-200, -10],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 150,
      exitAzimuthDeg: 150,
      sagDeg: 0,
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
  flyaways: { count: 300, lengthMm: 38 },
  levels: [
    { guideCount: 30, attraction: 0, variation: 0.9, frizzMm: 5, toneSigma: 0.14 },
    { guideCount: 140, attraction: 0.55, variation: 0.55, frizzMm: 4, toneSigma: 0.16 },
    { guideCount: 800, attraction: 0.65, variation: 0.3, frizzMm: 2, toneSigma: 0.1 },
  ],
  bundle: {
    strandCount: 5,
    widthMm: 0.19,
    rootSpreadMm: 1,
    tipSpreadMm: 1.2,
    frizzMm: 1.3,
    thinning: 0.25,
  },
  tone: [
    [0, 0.6],
    [60, 0.95],
    [260, 1.3],
  ],
  shape: RIGHT_SHAPE,
};

const LEFT_SIDE: Section = {
  ...RIGHT_SIDE,
  bounds: [{ normal: [-1, 0, 0], offsetMm: -PARTING_X_MM }],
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

/** Loose waves past the collarbone from an off-centre parting; the shortest layer frames the jaw. */
export const LONG_LAYERS: HaircutStyle = {
  sections: [LEFT_SIDE, RIGHT_SIDE, LEFT_NAPE, RIGHT_NAPE],
  seed: 1,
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
