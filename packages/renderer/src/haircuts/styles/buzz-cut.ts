import type { CombedShape, HaircutStyle, Section } from "../haircut-style";

const SHAPE: CombedShape = {
  kind: "combed",
  isMirrored: true,
  turnSigmaDeg: 14,
  reachSigma: 0.15,
  heightSigma: 0.08,
  points: [
    {
      azimuthDeg: 0,
      elevationDeg: 60,
      reachMm: 6.5,
      archHeightMm: 2,
      tipHeightMm: 2.3,
      rootLean: 1,
      rootDirection: [0, -0.3, 1],
      tipDirection: [0, -0.3, 1],
    },
    {
      azimuthDeg: 80,
      elevationDeg: 40,
      reachMm: 4.5,
      archHeightMm: 1.7,
      tipHeightMm: 1.9,
      rootLean: 1,
      rootDirection: [0.3, -1, 0.5],
      tipDirection: [0.3, -1, 0.5],
    },
    {
      azimuthDeg: 90,
      elevationDeg: 0,
      reachMm: 2,
      archHeightMm: 0.7,
      tipHeightMm: 1,
      rootLean: 1,
      rootDirection: [0, -1, 0],
      tipDirection: [0, -1, 0],
    },
  ],
};

const SCALP: Section = {
  bounds: [],
  segmentCount: 1,
  vellusLengthMm: 3,
  levels: [
    { guideCount: 80, attraction: 0, variation: 0.6, frizzMm: 0, toneSigma: 0.08 },
    { guideCount: 1700, attraction: 0, variation: 0.6, frizzMm: 0, toneSigma: 0.1 },
  ],
  card: { widthMm: 5.5, hairCount: 9, opacity: 0.24, rootSpreadMm: 2, thinning: 0.5, driftMm: 0.8 },
  tone: [
    [0, 1],
    [6, 1],
  ],
  shape: SHAPE,
};

/** Clipped coils stand up as dots. */
const COILY_SCALP: Section = {
  ...SCALP,
  card: { ...SCALP.card, opacity: 0.38, coilRadiusMm: 0.55, disorder: 0.7 },
  shape: {
    ...SHAPE,
    turnSigmaDeg: 80,
    points: SHAPE.points.map((point) => ({ ...point, reachMm: 1.5 })),
  },
};

/** Guard 2 on top, fading to the skin at the ears. */
export const BUZZ_CUT: HaircutStyle = {
  sections: [SCALP],
  seed: 1,
  coverage: { coversEars: false, coversShoulders: false },
  fade: [
    [10, 0.3],
    [48, 0.54],
    [105, 1],
  ],
  scalpOpacity: 0.54,
  hairlineSoftness: 1.2,
  isClipped: true,
  coilyVariant: { sections: [COILY_SCALP], gloss: 1.1, scalpOpacity: 0.38, hairlineSoftness: 0.7 },
  gloss: 1.9,
  contactShadowStrength: 0.04,
};
