import type { HaircutStyle, Section } from "../haircut-style";
import { COILY_QUIFF_SECTIONS } from "./coily-quiff";

/** Height above the skull's centre at which the long top begins. */
const RIDGE_HEIGHT_MM = 47;

const TOP: Section = {
  bounds: [{ normal: [0, 1, 0], offsetMm: RIDGE_HEIGHT_MM }],
  partingSide: 1,
  segmentCount: 11,
  vellusLengthMm: 10,
  flyaways: { count: 500, lengthMm: 13 },
  levels: [
    { guideCount: 40, attraction: 0, variation: 0.75, frizzMm: 2.5, toneSigma: 0.12 },
    { guideCount: 180, attraction: 0.25, variation: 0.45, frizzMm: 1.4, toneSigma: 0.1 },
    { guideCount: 850, attraction: 0.35, variation: 0.3, frizzMm: 1, toneSigma: 0.05 },
  ],
  card: { widthMm: 6, hairCount: 10, opacity: 0.26, rootSpreadMm: 9, thinning: 0.4, driftMm: 1.2 },
  tone: [
    [0, 0.7],
    [50, 1.2],
  ],
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 8,
    reachSigma: 0.1,
    heightSigma: 0.17,
    points: [
      {
        azimuthDeg: -38,
        elevationDeg: 40,
        reachMm: 58,
        archHeightMm: 21,
        tipHeightMm: 18,
        rootLean: 0.4,
        rootDirection: [0.7, 0.7, -0.3],
        tipDirection: [1, 0.1, -0.5],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 40,
        reachMm: 52,
        archHeightMm: 25,
        tipHeightMm: 18,
        rootLean: 0.1,
        rootDirection: [0.7, 0.7, -0.2],
        tipDirection: [1, 0.1, -0.6],
      },
      {
        azimuthDeg: 35,
        elevationDeg: 40,
        reachMm: 40,
        archHeightMm: 22,
        tipHeightMm: 14,
        rootLean: 0.2,
        rootDirection: [0.6, 0.6, -0.4],
        tipDirection: [0.6, 0, -1],
      },
      {
        azimuthDeg: -85,
        elevationDeg: 56,
        reachMm: 58,
        archHeightMm: 13,
        tipHeightMm: 14,
        rootLean: 0.7,
        rootDirection: [1, 0.4, -0.2],
        tipDirection: [1, 0, -0.4],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 75,
        reachMm: 52,
        archHeightMm: 15,
        tipHeightMm: 13,
        rootLean: 0.5,
        rootDirection: [1, 0, -0.4],
        tipDirection: [1, -0.1, -0.5],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 58,
        reachMm: 36,
        archHeightMm: 14,
        tipHeightMm: 8,
        rootLean: 0.6,
        rootDirection: [0.8, -0.2, -0.7],
        tipDirection: [0.5, -0.5, -0.8],
      },
      {
        azimuthDeg: 75,
        elevationDeg: 32,
        reachMm: 25,
        archHeightMm: 8.5,
        tipHeightMm: 6.5,
        rootLean: 0.9,
        rootDirection: [0.3, -0.3, -1],
        tipDirection: [0.3, -0.3, -1],
      },
    ],
  },
};

/** Combed down and back from the parting. */
const PARTED_SIDE: Section = {
  bounds: [{ normal: [0, 1, 0], offsetMm: RIDGE_HEIGHT_MM }],
  partingSide: -1,
  segmentCount: 6,
  vellusLengthMm: 7,
  flyaways: { count: 60, lengthMm: 9 },
  levels: [
    { guideCount: 50, attraction: 0, variation: 0.8, frizzMm: 0.8, toneSigma: 0.1 },
    { guideCount: 300, attraction: 0.3, variation: 0.4, frizzMm: 0.5, toneSigma: 0.1 },
  ],
  card: { widthMm: 4, hairCount: 8, opacity: 0.34, rootSpreadMm: 4, thinning: 0.4, driftMm: 0.6 },
  tone: [
    [0, 0.75],
    [30, 1.1],
  ],
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 7,
    reachSigma: 0.1,
    heightSigma: 0.16,
    points: [
      {
        azimuthDeg: -80,
        elevationDeg: 55,
        reachMm: 26,
        archHeightMm: 12,
        tipHeightMm: 11,
        rootLean: 0.7,
        rootDirection: [-1, -0.4, -0.5],
        tipDirection: [-0.4, -0.6, -0.9],
      },
      {
        azimuthDeg: -80,
        elevationDeg: 33,
        reachMm: 20,
        archHeightMm: 9,
        tipHeightMm: 9,
        rootLean: 0.9,
        rootDirection: [-0.3, -0.6, -0.8],
        tipDirection: [-0.3, -0.6, -0.8],
      },
    ],
  },
};

const SIDES: Section = {
  bounds: [{ normal: [0, -1, 0], offsetMm: -RIDGE_HEIGHT_MM }],
  segmentCount: 3,
  vellusLengthMm: 6,
  flyaways: { count: 150, lengthMm: 5 },
  levels: [
    { guideCount: 150, attraction: 0, variation: 0.7, frizzMm: 0.3, toneSigma: 0.1 },
    { guideCount: 1100, attraction: 0.2, variation: 0.6, frizzMm: 0.3, toneSigma: 0.12 },
  ],
  card: { widthMm: 4, hairCount: 8, opacity: 0.31, rootSpreadMm: 4, thinning: 0.4, driftMm: 0.8 },
  tone: [
    [0, 0.75],
    [20, 1.1],
  ],
  shape: {
    kind: "combed",
    isMirrored: true,
    turnSigmaDeg: 11,
    reachSigma: 0.15,
    heightSigma: 0.17,
    points: [
      {
        azimuthDeg: 85,
        elevationDeg: 36,
        reachMm: 20,
        archHeightMm: 9,
        tipHeightMm: 7.5,
        rootLean: 1,
        rootDirection: [0, -0.6, -0.8],
        tipDirection: [0, -0.6, -0.8],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 14,
        reachMm: 12,
        archHeightMm: 5.5,
        tipHeightMm: 5,
        rootLean: 1,
        rootDirection: [0, -1, -0.6],
        tipDirection: [0, -1, -0.6],
      },
      {
        azimuthDeg: 85,
        elevationDeg: -8,
        reachMm: 6,
        archHeightMm: 1.8,
        tipHeightMm: 2.8,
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
  seed: 6,
  coverage: { coversEars: false, coversShoulders: false },
  fade: [
    [5, 0.5],
    [40, 0.76],
    [80, 1],
  ],
  scalpOpacity: 0.8,
  parting: { xMm: -49, minOffsetMm: 45, maxOffsetMm: 52 },
  keepsOwnHairline: true,
  coilyVariant: { sections: COILY_QUIFF_SECTIONS, gloss: 0.18, hairlineSoftness: 0.75 },
  gloss: 1,
  contactShadowStrength: 0.14,
};
