import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";
import { LEFT_NAPE, RIGHT_NAPE } from "./nape";

const PARTING_X_MM = -17;
/** The main locks begin this far from the parting, and leave its edges to the fine roots. */
const PARTING_GAP_MM = 3;

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 9,
  waveAmplitudeMm: [
    [-160, 12],
    [-60, 7.5],
    [0, 1.5],
    [45, 0],
  ],
  wavePeriodMm: 145,
  tipSigmaMm: 13,
  turnSigmaDeg: 3,
  profiles: [
    {
      rootAngleDeg: 38,
      exitAzimuthDeg: 51,
      sagDeg: 8,
      volumeMm: 12,
      tipYMm: -125,
      outwardMm: [
        [-140, -14],
        [-100, -6],
        [-55, 5],
        [-15, 9],
        [20, 5],
        [45, 0],
      ],
      forwardMm: [
        [-120, -8],
        [-20, -12],
        [45, 0],
      ],
    },
    {
      rootAngleDeg: 56,
      exitAzimuthDeg: 59,
      sagDeg: 14,
      volumeMm: 17,
      tipYMm: -200,
      outwardMm: [
        [-220, -22],
        [-150, -19],
        [-100, -9],
        [-60, 1],
        [-10, 5],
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
      sagDeg: 6,
      volumeMm: 18,
      tipYMm: -220,
      outwardMm: [
        [-220, -12],
        [-150, 0],
        [-80, 7],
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
      exitAzimuthDeg: 110,
      sagDeg: 0,
      volumeMm: 17,
      tipYMm: -200,
      outwardMm: [
        [-200, 14],
        [-120, 13],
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

const LEFT_SHAPE: DrapedShape = { ...RIGHT_SHAPE, side: -1 };

const RIGHT_SIDE: Section = {
  bounds: [{ normal: [1, 0, 0], offsetMm: PARTING_X_MM + PARTING_GAP_MM }],
  segmentCount: 28,
  vellusLengthMm: 12,
  flyaways: { count: 700, lengthMm: 24 },
  levels: [
    { guideCount: 30, attraction: 0, variation: 0.9, frizzMm: 3.5, toneSigma: 0.12 },
    { guideCount: 140, attraction: 0.5, variation: 0.55, frizzMm: 1.8, toneSigma: 0.16 },
    { guideCount: 740, attraction: 0.78, variation: 0.22, frizzMm: 0.7, toneSigma: 0.08 },
  ],
  bundle: {
    strandCount: 3,
    widthMm: 0.29,
    rootSpreadMm: 1.9,
    tipSpreadMm: 0.9,
    frizzMm: 0.8,
    thinning: 0.3,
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
  bounds: [{ normal: [-1, 0, 0], offsetMm: -PARTING_X_MM + PARTING_GAP_MM }],
  shape: LEFT_SHAPE,
};

/** Fine hair that lies on the scalp beside the parting. */
const RIGHT_ROOTS: Section = {
  bounds: [
    { normal: [1, 0, 0], offsetMm: PARTING_X_MM + 1 },
    { normal: [-1, 0, 0], offsetMm: -PARTING_X_MM - 12 },
    { normal: [0, 1, 0], offsetMm: 40 },
  ],
  segmentCount: 5,
  vellusLengthMm: 0,
  flyaways: { count: 60, lengthMm: 12 },
  levels: [{ guideCount: 260, attraction: 0, variation: 1, frizzMm: 1, toneSigma: 0.15 }],
  bundle: {
    strandCount: 4,
    widthMm: 0.09,
    rootSpreadMm: 0.9,
    tipSpreadMm: 2,
    frizzMm: 1,
    thinning: 0.4,
  },
  tone: [
    [0, 0.6],
    [35, 0.9],
  ],
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 10,
    reachSigma: 0.2,
    heightSigma: 0.25,
    points: [
      {
        azimuthDeg: 0,
        elevationDeg: 60,
        reachMm: 34,
        archHeightMm: 7,
        tipHeightMm: 6,
        rootLean: 0.6,
        rootDirection: [1, 0, -0.15],
        tipDirection: [1, 0, -0.15],
      },
    ],
  },
};

const LEFT_ROOTS: Section = {
  ...RIGHT_ROOTS,
  bounds: [
    { normal: [-1, 0, 0], offsetMm: -PARTING_X_MM + 1 },
    { normal: [1, 0, 0], offsetMm: PARTING_X_MM - 12 },
    { normal: [0, 1, 0], offsetMm: 40 },
  ],
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 10,
    reachSigma: 0.2,
    heightSigma: 0.25,
    points: [
      {
        azimuthDeg: 0,
        elevationDeg: 60,
        reachMm: 34,
        archHeightMm: 7,
        tipHeightMm: 6,
        rootLean: 0.6,
        rootDirection: [-1, 0, -0.15],
        tipDirection: [-1, 0, -0.15],
      },
    ],
  },
};

/** Loose waves past the collarbone from an off-centre parting; the shortest layer frames the jaw. */
export const LONG_LAYERS: HaircutStyle = {
  sections: [
    LEFT_SIDE,
    RIGHT_SIDE,
    { ...LEFT_NAPE, shape: LEFT_SHAPE },
    { ...RIGHT_NAPE, shape: RIGHT_SHAPE },
    LEFT_ROOTS,
    RIGHT_ROOTS,
  ],
  seed: 1,
  coverage: { coversEars: true, coversForehead: false, coversShoulders: true },
  fade: [
    [0, 1],
    [100, 1],
  ],
  scalpOpacity: 0.9,
  partingXMm: PARTING_X_MM,
  keepsOwnHairline: true,
  hasBacking: true,
  gloss: 1.3,
  contactShadowStrength: 0.6,
};
