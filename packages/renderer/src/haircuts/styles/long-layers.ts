import type { DrapedShape, HaircutStyle, Section } from "../haircut-style";
import { LEFT_NAPE, RIGHT_NAPE } from "./nape";

const RIGHT_SHAPE: DrapedShape = {
  kind: "draped",
  side: 1,
  rootLiftMm: 12,
  flareMm: 15,
  waveAmplitudeMm: [
    [-160, 12],
    [-60, 6],
    [0, 1],
    [45, 0],
  ],
  wavePeriodMm: 165,
  tipSigmaMm: 13,
  turnSigmaDeg: 3,
  profiles: [
    {
      rootAngleDeg: 38,
      exitAzimuthDeg: 51,
      sagDeg: 5,
      volumeMm: 12,
      tipYMm: -115,
      outwardMm: [
        [-140, -14],
        [-100, -6],
        [-55, 0],
        [-15, 3],
        [20, 2],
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
      sagDeg: 10,
      volumeMm: 17,
      tipYMm: -225,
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
      tipYMm: -255,
      outwardMm: [
        [-220, -3],
        [-150, 7],
        [-80, 9],
        [-10, 6],
        [45, 0],
      ],
      forwardMm: [
        [-250, 66],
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
        [-200, 2],
        [-120, 10],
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
  bounds: [],
  partingSide: 1,
  segmentCount: 28,
  vellusLengthMm: 12,
  flyaways: { count: 380, lengthMm: 22 },
  levels: [
    { guideCount: 26, attraction: 0, variation: 0.9, frizzMm: 4.5, toneSigma: 0.17 },
    { guideCount: 90, attraction: 0.5, variation: 0.42, frizzMm: 2.4, toneSigma: 0.13 },
    {
      guideCount: 270,
      attraction: 0.55,
      variation: 0.2,
      frizzMm: 1,
      strayFrizzMm: 9,
      toneSigma: 0.05,
    },
  ],
  card: { widthMm: 6.5, hairCount: 12, opacity: 0.41, rootSpreadMm: 5, thinning: 0.22, driftMm: 1 },
  tone: [
    [0, 0.55],
    [60, 1],
    [260, 0.9],
  ],
  shape: RIGHT_SHAPE,
};

const LEFT_SIDE: Section = {
  ...RIGHT_SIDE,
  partingSide: -1,
  shape: LEFT_SHAPE,
};

/** Loose waves past the collarbone from an off-centre parting; the shortest layer frames the jaw. */
export const LONG_LAYERS: HaircutStyle = {
  sections: [
    LEFT_SIDE,
    RIGHT_SIDE,
    { ...LEFT_NAPE, shape: LEFT_SHAPE },
    { ...RIGHT_NAPE, shape: RIGHT_SHAPE },
  ],
  seed: 3,
  coverage: { coversEars: true, coversShoulders: true },
  fade: [
    [0, 1],
    [100, 1],
  ],
  scalpOpacity: 0.9,
  parting: { xMm: -17, minOffsetMm: 0, maxOffsetMm: 32 },
  keepsOwnHairline: true,
  gloss: 1.3,
  contactShadowStrength: 0.6,
};
