/** Adapts a haircut, which is described for straight hair, to wavy, curly or coily hair. */
import { smoothstep, type Curve } from "../../math/scalar";
import { isCoiled } from "../../strands/card-atlas";
import type { CombedShape, Curl, DrapedShape, HaircutStyle, Section } from "../haircut-style";

interface HairTexture {
  readonly minCurliness: number;
  /** Waves move the coarsest locks (0); curls wind each of the next level's locks (1) by itself. */
  readonly curlLevelIndex: number;
  readonly curls: Readonly<Record<Section["shape"]["kind"], Curl>>;
  /** Curls hold the hairs of a lock together at least this much. */
  readonly minAttraction: number;
  /** Multipliers of the section's or the style's own values. */
  readonly segmentGain: number;
  readonly guideGain: number;
  readonly volumeGain: number;
  readonly glossGain: number;
  /** Distance by which hanging hair stands further out at the jaw. */
  readonly flareMm: number;
  /** Distance by which a fringe springs up. */
  readonly shrinkageMm: number;
  readonly card?: Partial<Section["card"]>;
}

const WAVY: HairTexture = {
  minCurliness: 0.18,
  curlLevelIndex: 0,
  curls: { draped: { radiusMm: 5.5, periodMm: 105 }, combed: { radiusMm: 3, periodMm: 75 } },
  minAttraction: 0.4,
  segmentGain: 1.3,
  guideGain: 0.85,
  volumeGain: 1.08,
  glossGain: 0.75,
  flareMm: 2,
  shrinkageMm: 2,
};

const CURLY: HairTexture = {
  minCurliness: 0.6,
  curlLevelIndex: 1,
  curls: { draped: { radiusMm: 6.5, periodMm: 42 }, combed: { radiusMm: 4.5, periodMm: 30 } },
  minAttraction: 0.65,
  segmentGain: 3,
  guideGain: 0.52,
  volumeGain: 1.3,
  glossGain: 0.7,
  flareMm: 3,
  shrinkageMm: 4,
  card: { widthMm: 9, hairCount: 8, opacity: 0.26, driftMm: 2.2, driftPeriodMm: 20 },
};

const LOOSELY_CURLED: HairTexture = {
  ...CURLY,
  minCurliness: 0.42,
  curls: { draped: { radiusMm: 7.5, periodMm: 62 }, combed: { radiusMm: 5, periodMm: 44 } },
  segmentGain: 2.2,
  guideGain: 0.65,
  volumeGain: 1.2,
  shrinkageMm: 3,
};

const COILY: HairTexture = {
  minCurliness: 0.8,
  curlLevelIndex: 1,
  curls: { draped: { radiusMm: 3, periodMm: 24 }, combed: { radiusMm: 2.5, periodMm: 22 } },
  minAttraction: 0.6,
  segmentGain: 2,
  guideGain: 0.52,
  volumeGain: 1.9,
  glossGain: 0.1,
  flareMm: 4,
  shrinkageMm: 10,
  card: { widthMm: 10, hairCount: 9, opacity: 0.36, coilRadiusMm: 1.4, disorder: 0.6 },
};

const TEXTURES = [WAVY, LOOSELY_CURLED, CURLY, COILY];
const FLAT_WAVE_CURLINESS = 0.1;
/** Hair in a section with fewer segments is too short to curl. */
const MIN_CURLED_SEGMENT_COUNT = 6;
/** Reduces `volumeGain` and `guideGain` for combed hair, which has few layers. */
const COMBED_GAIN_EXPONENT = 0.3;

function offsetCurve(curve: Curve, offset: number): Curve {
  return curve.map(([x, y]) => [x, y + offset]);
}

function inflateDrape(shape: DrapedShape, { volumeGain, flareMm }: HairTexture): DrapedShape {
  return {
    ...shape,
    rootLiftMm: shape.rootLiftMm * Math.sqrt(volumeGain),
    tipSigmaMm: shape.tipSigmaMm * Math.sqrt(volumeGain),
    flareMm: shape.flareMm + flareMm,
    profiles: shape.profiles.map((profile) => ({
      ...profile,
      volumeMm: profile.volumeMm * volumeGain,
    })),
  };
}

function inflateComb(shape: CombedShape, { volumeGain, shrinkageMm }: HairTexture): CombedShape {
  const gain = volumeGain ** COMBED_GAIN_EXPONENT;
  return {
    ...shape,
    cutYMm: shape.cutYMm && offsetCurve(shape.cutYMm, shrinkageMm),
    points: shape.points.map((point) => ({
      ...point,
      archHeightMm: point.archHeightMm * gain,
      tipHeightMm: point.tipHeightMm * gain,
    })),
  };
}

function curlSection(section: Section, texture: HairTexture, strength: number): Section {
  const { shape, levels, segmentCount, card } = section;
  if (segmentCount < MIN_CURLED_SEGMENT_COUNT || isCoiled(card) || section.isFiller) return section;
  const guideGain = texture.guideGain ** (shape.kind === "combed" ? COMBED_GAIN_EXPONENT : 1);
  const { radiusMm, periodMm } = texture.curls[shape.kind];
  return {
    ...section,
    shape: shape.kind === "draped" ? inflateDrape(shape, texture) : inflateComb(shape, texture),
    segmentCount: Math.round(segmentCount * texture.segmentGain),
    card: { ...card, ...texture.card },
    levels: levels.map((level, index) => ({
      ...level,
      guideCount: Math.round(level.guideCount * (index === levels.length - 1 ? guideGain : 1)),
      attraction:
        index > texture.curlLevelIndex
          ? Math.max(level.attraction, texture.minAttraction)
          : level.attraction,
      curl:
        index === texture.curlLevelIndex ? { radiusMm: strength * radiusMm, periodMm } : undefined,
    })),
  };
}

/** Returns `style` in hair of `curliness`, from 0 for straight to 1 for coily. */
export function applyHairTexture(style: HaircutStyle, curliness: number): HaircutStyle {
  const texture = TEXTURES.findLast(({ minCurliness }) => curliness >= minCurliness);
  if (!texture) return style;
  if (texture === COILY && style.coilyVariant) return { ...style, ...style.coilyVariant };
  // Waves deepen gradually, so that a small error in `curliness` changes little.
  const strength = smoothstep(FLAT_WAVE_CURLINESS, LOOSELY_CURLED.minCurliness, curliness);
  return {
    ...style,
    gloss: style.gloss * texture.glossGain,
    sections: style.sections.map((section) => curlSection(section, texture, strength)),
  };
}
