/**
 * Procedural textures for hair cards. Each texture holds the single hairs of one thin lock, splatted
 * with a tent filter as wide as a pixel of the picture, so that a card needs one lookup per pixel.
 */
import { sampleNormal, type Random } from "../math/random";
import { lerp, smoothstep } from "../math/scalar";
import { sampleWave } from "./wave-noise";

export const ATLAS_COLUMN_COUNT = 40;
/** `density` has a mean of 1 across a row that holds every hair, and `reflectance` is around 1. */
export const TEXEL_LAYOUT = { density: 0, reflectance: 1, stride: 2 } as const;

/** The hairs of one card. */
export interface CardPattern {
  readonly widthMm: number;
  readonly hairCount: number;
  /** The hairs begin within this distance of the card's root. */
  readonly rootSpreadMm: number;
  /** Largest share of the card's length by which a hair is shorter. */
  readonly thinning: number;
  /** Amplitude of each hair's slow sideways drift. */
  readonly driftMm: number;
  /** Length of one wave of that drift; shorter in frizzy hair. */
  readonly driftPeriodMm?: number;
  /** Radius of each hair's helix; straight hair has none. */
  readonly coilRadiusMm?: number;
}

interface TextureRequest {
  readonly pattern: CardPattern;
  readonly lengthMm: number;
  /** Standard deviation of the logarithm of a hair's reflectance. */
  readonly toneSigma: number;
}

/** Consecutive rows of the atlas, from the root to the tip. */
export interface CardTexture extends TextureRequest {
  readonly firstRow: number;
  readonly rowCount: number;
}

const STRAIGHT_ROWS_PER_PX = 0.5;
const COILED_ROWS_PER_PX = 1.5;
const MIN_ROW_COUNT = 8;
/** Share of the card's width over which the hairs are distributed, most densely in the middle. */
const HAIR_SPREAD = 0.9;
const DRIFT_PERIOD_MM = 45;
const COIL_PERIOD_RADII = 3.4;
/** A helix seen obliquely also swings along its axis, by this share of its radius. */
const COIL_OBLIQUITY = 0.7;
const COIL_PHASE_NOISE_RAD = 2.5;
const TURNS_PER_NOISE_WAVE = 3;
/** Multipliers of `coilRadiusMm` between hairs. */
const COIL_SIZE_RANGE = { min: 0.6, max: 1.3 };
/** A coil also runs sideways, so it needs more than one sample per row. */
const COILED_ROW_STEP = 0.5;
/** Neighbouring hairs share a part of their reflectance, in units of `toneSigma`. */
const STREAK_GAIN = 1.3;
const STREAK_PERIOD_MM = 4;
/** A hair twists, so its reflectance varies along it. */
const GLINT_PERIOD_MM = 9;
const GLINT_AMPLITUDE = 0.2;
const COIL_GLINT_GAIN = 1.6;
/** Below 1, few hairs reach the tip, so the ends are wispy. */
const THINNING_EXPONENT = 0.8;
/** This share of a coiled lock's hairs winds in one ringlet, which is wider than a single coil. */
const RINGLET = { hairShare: 0.5, sizeGain: 1.8, spreadShare: 0.3, phaseSpreadTurns: 0.25 };
const TAPER_LENGTH_MM = 5;
/** Straight hairs gather toward the tip of their lock: by this share, over this length. */
const TIP_CONVERGENCE = 0.42;
const CONVERGENCE_LENGTH_MM = 35;

const ROW_STRIDE = ATLAS_COLUMN_COUNT * TEXEL_LAYOUT.stride;

/** One texture while it is drawn. Its reflectance is premultiplied by its density. */
interface Canvas {
  readonly texels: Float32Array;
  readonly rowCount: number;
  readonly columnRadius: number;
  readonly rowRadius: number;
  readonly lockSeed: number;
}

interface Coil {
  readonly radiusMm: number;
  readonly phaseTurns: number;
  /** Multiplier of the distance of its axis from that of the card. */
  readonly spreadShare: number;
  readonly seed: number;
}

export function isCoiled({ coilRadiusMm = 0 }: CardPattern): boolean {
  return coilRadiusMm > 0;
}

function splatSample(
  { texels, rowCount, columnRadius, rowRadius }: Canvas,
  x: number,
  y: number,
  weight: number,
  reflectance: number,
): void {
  const firstColumn = Math.max(0, Math.ceil(x - columnRadius));
  const endColumn = Math.min(ATLAS_COLUMN_COUNT, x + columnRadius);
  const endRow = Math.min(rowCount, y + rowRadius);
  for (let row = Math.max(0, Math.floor(y - rowRadius + 1)); row < endRow; row++) {
    const rowWeight = (weight * (1 - Math.abs(row - y) / rowRadius)) / (rowRadius * columnRadius);
    for (let column = firstColumn; column < endColumn; column++) {
      const density = rowWeight * (1 - Math.abs(column - x) / columnRadius);
      const offset = row * ROW_STRIDE + column * TEXEL_LAYOUT.stride;
      texels[offset + TEXEL_LAYOUT.density] += density;
      texels[offset + TEXEL_LAYOUT.reflectance] += density * reflectance;
    }
  }
}

/** Returns the helix of one hair, which is its own or that of its lock's ringlet. */
function createCoil(coilRadiusMm: number, lockSeed: number, random: Random): Coil {
  const isInRinglet = random() < RINGLET.hairShare;
  const seed = isInRinglet ? lockSeed : random();
  const size = lerp(COIL_SIZE_RANGE.min, COIL_SIZE_RANGE.max, seed);
  return {
    radiusMm: coilRadiusMm * size * (isInRinglet ? RINGLET.sizeGain : 1),
    phaseTurns: RINGLET.phaseSpreadTurns * random(),
    spreadShare: isInRinglet ? RINGLET.spreadShare : 1,
    seed,
  };
}

function getCoilPhaseRad({ radiusMm, phaseTurns, seed }: Coil, distanceMm: number): number {
  const turnCount = distanceMm / (COIL_PERIOD_RADII * radiusMm);
  const phaseNoise = sampleWave(seed, turnCount / TURNS_PER_NOISE_WAVE);
  return 2 * Math.PI * (turnCount + phaseTurns) + COIL_PHASE_NOISE_RAD * phaseNoise;
}

function getLockWidthScale(distanceMm: number, lengthMm: number): number {
  const startMm = Math.max(0, lengthMm - CONVERGENCE_LENGTH_MM);
  return 1 - TIP_CONVERGENCE * smoothstep(startMm, startMm + CONVERGENCE_LENGTH_MM, distanceMm);
}

function drawHair(canvas: Canvas, texture: CardTexture, random: Random): void {
  const { pattern, lengthMm, rowCount } = texture;
  const rowsPerMm = rowCount / lengthMm;
  const columnsPerMm = ATLAS_COLUMN_COUNT / pattern.widthMm;
  const { coilRadiusMm = 0, driftPeriodMm = DRIFT_PERIOD_MM } = pattern;
  const coil = isCoiled(pattern) && createCoil(coilRadiusMm, canvas.lockSeed, random);
  const centerMm =
    (HAIR_SPREAD * (pattern.widthMm - 2 * coilRadiusMm) * (random() + random() - 1)) / 2;
  const startRow = Math.round(Math.min(pattern.rootSpreadMm, lengthMm / 2) * random() * rowsPerMm);
  const endRow = lerp(rowCount, startRow, pattern.thinning * random() ** THINNING_EXPONENT);
  const streak = coil ? 0 : sampleWave(canvas.lockSeed, centerMm / STREAK_PERIOD_MM);
  const tone = Math.exp(texture.toneSigma * (sampleNormal(random) + STREAK_GAIN * streak));
  const [driftSeed, glintSeed] = [random(), random()];
  const rowStep = coil ? COILED_ROW_STEP : 1;
  for (let row = startRow; row < endRow; row += rowStep) {
    const distanceMm = row / rowsPerMm;
    let xMm = centerMm + pattern.driftMm * sampleWave(driftSeed, distanceMm / driftPeriodMm);
    let y = row;
    let glint = sampleWave(glintSeed, distanceMm / GLINT_PERIOD_MM);
    if (coil) {
      const phaseRad = getCoilPhaseRad(coil, distanceMm);
      xMm = coil.spreadShare * xMm + coil.radiusMm * Math.sin(phaseRad);
      y += COIL_OBLIQUITY * coil.radiusMm * Math.cos(phaseRad) * rowsPerMm;
      glint += COIL_GLINT_GAIN * Math.cos(phaseRad);
    } else {
      xMm *= getLockWidthScale(distanceMm, lengthMm);
    }
    const taper = Math.min(1, (endRow - row) / (TAPER_LENGTH_MM * rowsPerMm));
    const weight = (rowStep * taper * ATLAS_COLUMN_COUNT) / pattern.hairCount;
    const x = (ATLAS_COLUMN_COUNT - 1) / 2 + xMm * columnsPerMm;
    splatSample(canvas, x, y, weight, tone * (1 + GLINT_AMPLITUDE * glint) ** 2);
  }
}

/** Undoes the premultiplication and sets the mean to 1, or cards that share a texture form a patch. */
function normalizeReflectance(texels: Float32Array): void {
  const { stride, density, reflectance } = TEXEL_LAYOUT;
  let [densitySum, reflectanceSum] = [0, 0];
  for (let offset = 0; offset < texels.length; offset += stride) {
    densitySum += texels[offset + density];
    reflectanceSum += texels[offset + reflectance];
  }
  for (let offset = 0; offset < texels.length; offset += stride) {
    texels[offset + reflectance] /= (reflectanceSum / densitySum) * texels[offset + density] || 1;
  }
}

export class CardAtlas {
  /** `TEXEL_LAYOUT` values in rows of `ATLAS_COLUMN_COUNT` texels. */
  texels = new Float32Array(0);
  private rowCount = 0;

  constructor(private readonly pixelsPerMm: number) {}

  addTexture({ pattern, lengthMm, toneSigma }: TextureRequest, random: Random): CardTexture {
    const rowsPerPx = isCoiled(pattern) ? COILED_ROWS_PER_PX : STRAIGHT_ROWS_PER_PX;
    const rowCount = Math.max(MIN_ROW_COUNT, Math.ceil(lengthMm * this.pixelsPerMm * rowsPerPx));
    const texture = { pattern, lengthMm, toneSigma, firstRow: this.rowCount, rowCount };
    const texels = this.appendRows(rowCount);
    const columnRadius = ATLAS_COLUMN_COUNT / (pattern.widthMm * this.pixelsPerMm);
    const rowRadius = Math.max(1, rowsPerPx);
    const canvas = { texels, rowCount, columnRadius, rowRadius, lockSeed: random() };
    for (let index = 0; index < pattern.hairCount; index++) drawHair(canvas, texture, random);
    normalizeReflectance(texels);
    return texture;
  }

  private appendRows(rowCount: number): Float32Array {
    const start = this.rowCount * ROW_STRIDE;
    const end = start + rowCount * ROW_STRIDE;
    if (end > this.texels.length) {
      const texels = new Float32Array(2 * end);
      texels.set(this.texels);
      this.texels = texels;
    }
    this.rowCount += rowCount;
    return this.texels.subarray(start, end);
  }
}
