import type { FrameLookId } from "@facewise/contract";
import type { Point } from "../image/plane";
import type { MetalFinishId } from "./finishes";

/** The silhouette is the lens widened by `rimWidthMm`, united with `browPath`, minus the lens. */
export interface AcetateStyle {
  /** 0 leaves only the brow. */
  readonly rimWidthMm: number;
  readonly browPath: string;
  readonly templeHeightMm: number;
  readonly hasRivets: boolean;
  /** Finish of the metal parts; the requested finish applies to the acetate. */
  readonly hardwareFinishId: MetalFinishId;
}

export interface WireStyle {
  /** 0 selects drilled, rimless lenses. */
  readonly rimRadiusMm: number;
  readonly barRadiusMm: number;
  /** The bridge, then any further bar. */
  readonly barPaths: readonly string[];
}

/**
 * The half of a frame with x >= 0. Paths are absolute SVG M, L and C commands in frame space:
 * millimetres, y up, z forward, with the pupil at (31.5, 0).
 */
export interface FrameStyle {
  readonly lensPath: string;
  readonly hingeMm: Point;
  readonly acetate?: AcetateStyle;
  readonly wire?: WireStyle;
}

export const FRAME_STYLES: Readonly<Record<FrameLookId, FrameStyle>> = {
  "frame-round": {
    lensPath:
      "M 34.5 17.5 C 48 17.5 58 9 58 -3.5 C 58 -16.5 48 -26.5 34.8 -26.5 " +
      "C 21.5 -26.5 11 -16 11 -3 C 11 9 21 17.5 34.5 17.5",
    hingeMm: { x: 65, y: 5.5 },
    acetate: {
      rimWidthMm: 3.2,
      templeHeightMm: 5,
      hasRivets: true,
      hardwareFinishId: "silver",
      browPath:
        "M -3 10.6 L 0 10.6 C 5 10.6 8 9.4 12 9.6 L 56 10 C 60 9.2 64 9 67 8.8 L 67 2.4 " +
        "C 63 2.2 61 1 59 -2 L 10 -3 L 6.4 -2 C 6.2 -0.5 6.6 0.5 6.2 2 C 5.4 5 3 6 0 6 L -3 6",
    },
  },
  "frame-square": {
    lensPath:
      "M 17 15.5 C 27 16.8 45 16.8 55 15.6 C 60 15 61.6 12.5 61.6 8 " +
      "C 61.6 -1 61 -10 59.6 -17 C 58.5 -22.5 55.5 -24.6 50 -25.2 C 42 -26 32 -26 24 -25 " +
      "C 18.5 -24.3 15.8 -22 14.2 -17 C 12 -10 10 0 9.8 7.5 C 9.7 12.5 12 14.9 17 15.5",
    hingeMm: { x: 66.5, y: 12 },
    acetate: {
      rimWidthMm: 3.3,
      templeHeightMm: 6,
      hasRivets: true,
      hardwareFinishId: "silver",
      browPath:
        "M -3 12 L 0 12 C 5 12 7 13 11 16.5 C 20 21.5 48 21 59 18.8 " +
        "C 62 18.2 65 17.4 68.5 16.4 L 68.5 8 C 66 7.5 65 6 63.5 2 L 10 0 C 7 4 5 6.4 0 6.4 " +
        "L -3 6.4",
    },
  },
  "frame-rectangle": {
    lensPath:
      "M 15 12.2 C 26 13.8 46 13.8 57 12.4 C 61.5 11.8 62.8 9.5 62.6 5.5 " +
      "C 62.4 -1 61.5 -8 60 -12.5 C 58.7 -16.5 56 -18 51 -18.6 C 42 -19.6 30 -19.5 22 -18.5 " +
      "C 17 -17.8 14.7 -16 13.2 -12 C 11.2 -6.5 9.5 0.5 9.2 5.5 C 9 9.5 10.8 11.6 15 12.2",
    hingeMm: { x: 66.8, y: 9 },
    acetate: {
      rimWidthMm: 2.7,
      templeHeightMm: 6,
      hasRivets: false,
      hardwareFinishId: "silver",
      browPath:
        "M -3 10.3 L 0 10.3 C 5 10.3 7 11.5 12 14.5 C 24 17.6 48 17.4 60 15.2 L 68.8 13 " +
        "L 68.8 5.8 C 66 5.4 65 4 64 0 L 10 -1 C 7 3 5 5.4 0 5.4 L -3 5.4",
    },
  },
  "frame-cat-eye": {
    lensPath:
      "M 21 11.5 C 32 15 47 17 57 16.2 C 61.5 15.8 62.6 13 62 8.5 C 61 0 58 -10 52 -16 " +
      "C 46 -22 35 -23 26 -21 C 16 -18.6 10.5 -9 9.8 -1 C 9.2 6 13.5 9.2 21 11.5",
    hingeMm: { x: 66.5, y: 16.5 },
    acetate: {
      rimWidthMm: 2.9,
      templeHeightMm: 5,
      hasRivets: true,
      hardwareFinishId: "gold",
      browPath:
        "M -3 8.6 L 0 8.6 C 6 8.6 9 10 15 13 C 30 19.5 50 21 62 22 " +
        "C 65 22.3 67.5 22.7 69.5 22.9 C 71 23 71.2 22 70.8 20.5 C 69.8 16.5 68 13 66.5 9 " +
        "C 65 5 63.5 0 61 -4 L 10 -3 C 7 1 5 3.8 0 3.8 L -3 3.8",
    },
  },
  "frame-browline": {
    lensPath:
      "M 20 13 C 30 14.6 45 14.6 54 12.8 C 59.5 11.7 61 8 60.8 3 C 60.5 -5 59 -13 54.5 -18.5 " +
      "C 50 -24 40 -25 32 -24.2 C 22 -23.2 17 -19 14 -12 C 12 -7.3 10.4 -1.5 10.4 3.5 " +
      "C 10.4 9.5 14 12 20 13",
    hingeMm: { x: 67, y: 13 },
    acetate: {
      rimWidthMm: 0,
      templeHeightMm: 5.5,
      hasRivets: true,
      hardwareFinishId: "gold",
      browPath:
        "M 7.8 2 C 7.2 10 9.5 15.5 17 17.6 C 28 20.4 50 20.4 62 18 L 69.3 17 L 69.3 9.6 " +
        "C 65.5 9 64.2 6 63.4 0.5 L 58 0.5 L 14 2",
    },
    wire: {
      rimRadiusMm: 0.75,
      barRadiusMm: 1.25,
      barPaths: ["M 0 8.4 C 3.5 8.4 6 7.6 9 6.2"],
    },
  },
  "frame-rimless": {
    lensPath:
      "M 18 12.5 C 28 14 45 14 54 12.6 C 60 11.7 61.8 8.5 61.5 3.5 " +
      "C 61.2 -2 60 -8 57.5 -12.5 C 54.5 -18 47 -19.6 37 -19.6 " +
      "C 27 -19.6 18.5 -18.5 14.8 -12.5 C 12 -8 10 -1.5 9.8 3.5 C 9.6 9 12.5 11.7 18 12.5",
    hingeMm: { x: 67, y: 6 },
    wire: {
      rimRadiusMm: 0,
      barRadiusMm: 0.85,
      barPaths: ["M 0 7.4 C 4 7.4 6 6.4 8 5.4 C 10 4.6 12 4.8 14.5 4.8"],
    },
  },
  "frame-oval": {
    lensPath:
      "M 35 14.2 C 50 14.2 61 8.5 61 -1.8 C 61 -13 49.5 -21 35 -21 " +
      "C 20.5 -21 9.8 -12.5 9.8 -1.8 C 9.8 8.5 20.5 14.2 35 14.2",
    hingeMm: { x: 67, y: 3 },
    wire: {
      rimRadiusMm: 0.8,
      barRadiusMm: 0.9,
      barPaths: ["M 0 6.6 C 4 6.6 7.5 5.6 11 3.6"],
    },
  },
  "frame-aviator": {
    lensPath:
      "M 22 16 C 31 17.5 44 17.4 52 15 C 61 12.3 64.5 4 64.5 -5 " +
      "C 64.5 -19 57.5 -31.5 44.5 -31.5 C 33 -31.5 22 -23 15 -13 C 11 -7.3 8 -1 8 4.5 " +
      "C 8 12 14 14.7 22 16",
    hingeMm: { x: 69, y: 4 },
    wire: {
      rimRadiusMm: 0.85,
      barRadiusMm: 0.95,
      barPaths: ["M 0 8 C 3.5 8 6 7 8 5", "M 0 16 C 8 16 16 16.2 26 16.7"],
    },
  },
  "frame-wayfarer": {
    lensPath:
      "M 19 12.6 C 29 15 46 15.4 55.5 13.8 C 60.5 13 61.8 10.5 61.3 6 " +
      "C 60.5 -1 58.6 -10 55.6 -16 C 52.8 -21.6 47 -23.2 38 -23.2 C 28 -23.2 21 -22 17.2 -16 " +
      "C 14 -11 11.3 -2.5 10.9 3 C 10.5 8.5 13.5 11.3 19 12.6",
    hingeMm: { x: 67.5, y: 14 },
    acetate: {
      rimWidthMm: 4,
      templeHeightMm: 8.5,
      hasRivets: true,
      hardwareFinishId: "silver",
      browPath:
        "M -3 13.2 L 0 13.2 C 6 13.2 9 15 15 17.2 C 28 21.6 50 21.6 62 20 " +
        "C 66 19.5 69 19.6 71.2 19.8 L 70.6 10 C 67 8.6 65.6 5 64 -1 L 10 -3 " +
        "C 7 2 5.5 5.6 0 5.6 L -3 5.6",
    },
  },
  "frame-oversized": {
    lensPath:
      "M 21 19.5 C 31 21.6 46 22 55 20.4 C 62.5 19 65.2 15 65.2 8 " +
      "C 65.2 -2 64.5 -13 61.5 -21 C 58.5 -29 51 -31.2 41 -31.2 " +
      "C 30 -31.2 21.5 -29.5 17 -21.5 C 13 -14.4 9.6 -3 9.4 6 C 9.2 14 13.5 17.9 21 19.5",
    hingeMm: { x: 70, y: 13 },
    acetate: {
      rimWidthMm: 4,
      templeHeightMm: 7.5,
      hasRivets: false,
      hardwareFinishId: "silver",
      browPath:
        "M -3 12 L 0 12 C 4 12 7 13 10 16 L 56 24.2 C 63 23 68 21 72 18.5 L 72 7.6 " +
        "C 70 7 69 5 67 0 L 10 -1 C 7 3 5 6 0 6 L -3 6",
    },
  },
};
