/** A displacement map of the soft tissue of the lower face, which the face mesh is too coarse for. */
import { LEFT_MOUTH_CORNER_INDEX, RIGHT_MOUTH_CORNER_INDEX } from "@facewise/face";
import { createPlane, generatePlane, samplePlane, type Plane } from "../image/plane";
import { sampleNoise2D } from "../math/noise";
import { evaluateCurve, evaluateGaussian, lerp, smoothstep, type Curve } from "../math/scalar";
import type { BeardChart } from "./beard-surface";

/** Gaussian bumps and hollows on both halves of the chart. Heights are `[at rest, smiling]`. */
const BUMPS = Object.values({
  philtrumGroove: { u: 0, v: -29, sigmaU: 2.4, sigmaV: 4, heightMm: [-1, -0.4] },
  philtrumRidge: { u: 5.5, v: -30, sigmaU: 2.4, sigmaV: 5, heightMm: [0.5, 0.2] },
  mouthCorner: { u: 26, v: -43, sigmaU: 3, sigmaV: 3, heightMm: [-1, -1.8] },
  modiolus: { u: 32, v: -48, sigmaU: 4.5, sigmaV: 8, heightMm: [0.9, 0.7] },
  lowerLipPillar: { u: 17, v: -56, sigmaU: 6, sigmaV: 4.5, heightMm: [0.9, 0.3] },
  labiomentalSulcus: { u: 0, v: -59, sigmaU: 11, sigmaV: 2.6, heightMm: [-1.3, -0.9] },
  sulcusEnd: { u: 17, v: -65, sigmaU: 5, sigmaV: 4, heightMm: [-0.8, -0.5] },
  mentalTubercle: { u: 8, v: -78, sigmaU: 10, sigmaV: 8, heightMm: [2.2, 2.6] },
  prejowlSulcus: { u: 30, v: -76, sigmaU: 5, sigmaV: 10, heightMm: [-1.2, -0.7] },
});

/** A crease along `uByV`, outside which the cheek bulges. */
interface Fold {
  readonly uByV: Curve;
  readonly weightByV: Curve;
  readonly depthMm: readonly [rest: number, smiling: number];
}

const NASOLABIAL_FOLD: Fold = {
  uByV: [
    [-56, 30],
    [-46, 33],
    [-39, 34.5],
    [-32, 34],
    [-24, 30.5],
    [-16, 25],
    [-8, 19],
  ],
  weightByV: [
    [-56, 0],
    [-38, 0.8],
    [-20, 1],
    [-6, 0],
  ],
  depthMm: [0.35, 1.7],
};
const JOWL_FOLD: Fold = {
  uByV: [
    [-88, 26],
    [-78, 35],
    [-68, 41],
    [-56, 45],
    [-44, 47.5],
    [-32, 48],
  ],
  weightByV: [
    [-88, 0],
    [-70, 0.8],
    [-54, 1],
    [-32, 0],
  ],
  depthMm: [0, 0.8],
};
const CREASE_HALF_WIDTH_MM = 2;
const BULGE = { offsetMm: 7, sigmaMm: 5 };

/** The right half of the chart at one sample per millimetre. */
const MAP_SIZE = { width: 72, height: 104 };
const MAP_MIN_V_MM = -104;
const SMILE_MOUTH_WIDTH_RANGE_MM = [56, 74] as const;
/** Octaves of noise for the unevenness of the fat and muscle under the skin. */
const UNEVENNESS = [
  { frequencyPerMm: 0.055, heightMm: 0.26 },
  { frequencyPerMm: 0.16, heightMm: 0.06 },
];

function computeHeightMm(u: number, v: number, expressionIndex: number): number {
  let heightMm = 0;
  for (const bump of BUMPS) {
    heightMm +=
      bump.heightMm[expressionIndex] *
      evaluateGaussian(u - bump.u, bump.sigmaU) *
      evaluateGaussian(v - bump.v, bump.sigmaV);
  }
  for (const { uByV, weightByV, depthMm } of [NASOLABIAL_FOLD, JOWL_FOLD]) {
    const offsetMm = u - evaluateCurve(uByV, v);
    const crease = 1 / (1 + (offsetMm / CREASE_HALF_WIDTH_MM) ** 2);
    const bulge = evaluateGaussian(offsetMm - BULGE.offsetMm, BULGE.sigmaMm) / 2;
    heightMm += depthMm[expressionIndex] * evaluateCurve(weightByV, v) * (bulge - crease);
  }
  return heightMm;
}

const [REST_MAP, SMILE_MAP] = [0, 1].map((expressionIndex) =>
  generatePlane(MAP_SIZE, (_, column, row) =>
    computeHeightMm(column + 0.5, MAP_MIN_V_MM + row + 0.5, expressionIndex),
  ),
);

/** Returns the height of the skin above the face mesh, in millimetres, at each pixel of `chart`. */
export function renderSkinRelief({ surface, viewport, u, v }: BeardChart): Plane {
  const mouthWidthMm =
    surface.points[RIGHT_MOUTH_CORNER_INDEX].x - surface.points[LEFT_MOUTH_CORNER_INDEX].x;
  const smileWeight = smoothstep(...SMILE_MOUTH_WIDTH_RANGE_MM, mouthWidthMm);
  const relief = createPlane(viewport);
  for (let index = 0; index < relief.data.length; index++) {
    const mapX = Math.abs(u.data[index]);
    const mapY = v.data[index] - MAP_MIN_V_MM;
    const xMm = (index % viewport.width) / viewport.head.pixelsPerMm;
    const yMm = Math.floor(index / viewport.width) / viewport.head.pixelsPerMm;
    let heightMm = lerp(
      samplePlane(REST_MAP, mapX, mapY),
      samplePlane(SMILE_MAP, mapX, mapY),
      smileWeight,
    );
    for (const octave of UNEVENNESS) {
      heightMm +=
        octave.heightMm * sampleNoise2D(xMm * octave.frequencyPerMm, yMm * octave.frequencyPerMm);
    }
    relief.data[index] = heightMm;
  }
  return relief;
}
