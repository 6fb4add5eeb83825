/** A soft stroke. `path` is in fractions of the ear's width and height. */
interface Fold {
  readonly path: readonly (readonly [across: number, up: number])[];
  readonly radiusMm: number;
  readonly brightness: number;
}

/** The folds of an average ear. Later folds are drawn over earlier ones. */
export const EAR_FOLDS: Record<string, Fold> = {
  outerEdge: {
    path: [
      [0.3, -0.02],
      [0.68, 0.1],
      [0.78, 0.27],
      [0.98, 0.45],
      [1.08, 0.75],
    ],
    radiusMm: 2,
    brightness: 0.72,
  },
  lobe: {
    path: [
      [0.25, 0.09],
      [0.38, 0.17],
    ],
    radiusMm: 3.5,
    brightness: 1.06,
  },
  triangularFossa: {
    path: [
      [0.15, 0.7],
      [0.35, 0.82],
      [0.55, 0.87],
    ],
    radiusMm: 3.2,
    brightness: 0.66,
  },
  concha: {
    path: [
      [0.12, 0.3],
      [0.22, 0.42],
      [0.22, 0.56],
    ],
    radiusMm: 3.4,
    brightness: 0.5,
  },
  scapha: {
    path: [
      [0.62, 0.36],
      [0.74, 0.55],
      [0.76, 0.78],
      [0.62, 0.9],
      [0.4, 0.88],
    ],
    radiusMm: 1.4,
    brightness: 0.58,
  },
  antihelix: {
    path: [
      [0.3, 0.29],
      [0.5, 0.4],
      [0.56, 0.56],
      [0.5, 0.73],
    ],
    radiusMm: 1.8,
    brightness: 1.1,
  },
  inferiorCrus: {
    path: [
      [0.5, 0.58],
      [0.36, 0.65],
      [0.2, 0.67],
    ],
    radiusMm: 1.1,
    brightness: 0.95,
  },
  helix: {
    path: [
      [0.78, 0.42],
      [0.9, 0.66],
      [0.88, 0.86],
      [0.62, 0.96],
      [0.28, 0.92],
      [0.04, 0.76],
      [0.04, 0.56],
    ],
    radiusMm: 1.3,
    brightness: 1.04,
  },
  tragus: {
    path: [
      [0.02, 0.36],
      [0.07, 0.42],
      [0.02, 0.48],
    ],
    radiusMm: 1.4,
    brightness: 0.92,
  },
};
