/** The sections of the quiff on coily hair: a raised front beside a clipped parting, over a taper. */
import type { Section } from "../haircut-style";
import { COILY_SIDES, COILY_TOP } from "./coily-crop";

const TOP: Section = {
  ...COILY_TOP,
  partingSide: 1,
  segmentCount: 5,
  shape: {
    kind: "combed",
    isMirrored: false,
    turnSigmaDeg: 45,
    reachSigma: 0.25,
    heightSigma: 0.05,
    points: [
      {
        azimuthDeg: -38,
        elevationDeg: 38,
        reachMm: 10,
        archHeightMm: 9,
        tipHeightMm: 15,
        rootLean: 1,
        rootDirection: [1, 0.6, 0],
        tipDirection: [1, 0.6, 0],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 40,
        reachMm: 12,
        archHeightMm: 14,
        tipHeightMm: 25,
        rootLean: 1,
        rootDirection: [0.7, 0.7, 0],
        tipDirection: [0.7, 0.7, 0],
      },
      {
        azimuthDeg: 35,
        elevationDeg: 40,
        reachMm: 10,
        archHeightMm: 11,
        tipHeightMm: 17,
        rootLean: 1,
        rootDirection: [0.3, 0.8, -0.3],
        tipDirection: [0.3, 0.8, -0.3],
      },
      {
        azimuthDeg: -85,
        elevationDeg: 56,
        reachMm: 12,
        archHeightMm: 11,
        tipHeightMm: 15,
        rootLean: 1,
        rootDirection: [1, 0.4, 0],
        tipDirection: [1, 0.4, 0],
      },
      {
        azimuthDeg: 0,
        elevationDeg: 75,
        reachMm: 12,
        archHeightMm: 14,
        tipHeightMm: 23,
        rootLean: 1,
        rootDirection: [1, 0, 0.3],
        tipDirection: [1, 0, 0.3],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 62,
        reachMm: 8,
        archHeightMm: 11,
        tipHeightMm: 16,
        rootLean: 1,
        rootDirection: [0.5, 0, 0.5],
        tipDirection: [0.5, 0, 0.5],
      },
      {
        azimuthDeg: 85,
        elevationDeg: 36,
        reachMm: 4,
        archHeightMm: 2.5,
        tipHeightMm: 4,
        rootLean: 1,
        rootDirection: [0, 1, 0],
        tipDirection: [0, 1, 0],
      },
    ],
  },
};

const PARTED_SIDE: Section = {
  ...COILY_SIDES,
  bounds: COILY_TOP.bounds,
  partingSide: -1,
  levels: [{ guideCount: 330, attraction: 0, variation: 0.9, frizzMm: 0, toneSigma: 0.2 }],
};

export const COILY_QUIFF_SECTIONS: readonly Section[] = [TOP, PARTED_SIDE, COILY_SIDES];
