/** A haircut as data. Positions are in head space; see scene/head.ts. */
import type { HaircutCoverage } from "../hair-removal/remove-hair";
import type { Curve } from "../math/scalar";
import type { CardPattern } from "../strands/card-atlas";

export type Direction = readonly [x: number, y: number, z: number];

/** The path of the hair at one point of the scalp. Hair between the points is interpolated. */
interface CombPoint {
  /** 0 is the front and 90 the image's right. */
  readonly azimuthDeg: number;
  /** 0 is just above the ears and 90 the top of the head. The forehead ends near 40. */
  readonly elevationDeg: number;
  /** Distance from root to tip, measured along the scalp. */
  readonly reachMm: number;
  /** Height above the scalp that the middle of the strand approaches. */
  readonly archHeightMm: number;
  readonly tipHeightMm: number;
  /** 1 for a root that lies in `rootDirection`, 0 for an upright one; negative leans against it. */
  readonly rootLean: number;
  readonly rootDirection: Direction;
  readonly tipDirection: Direction;
}

/** Hair that follows the scalp or stands on it. */
export interface CombedShape {
  readonly kind: "combed";
  readonly points: readonly CombPoint[];
  /** Whether `points` describe the image's right half, and the left half is its reflection. */
  readonly isMirrored: boolean;
  /** The y at which the hair is cut, by its distance from the midline in millimetres. */
  readonly cutYMm?: Curve;
  /** Standard deviation of the direction between locks. */
  readonly turnSigmaDeg: number;
  /** Standard deviations between locks, as fractions of the reach and of the heights. */
  readonly reachSigma: number;
  readonly heightSigma: number;
}

/** The path of the hair that grows at one angle from the forward axis. */
export interface FallProfile {
  /** About 40 at the front hairline, 90 from ear to ear and 180 at the back of the head. */
  readonly rootAngleDeg: number;
  /** Azimuth at which the hair leaves the widest part of the skull. */
  readonly exitAzimuthDeg: number;
  /** How far the hair sags toward the face on its way there. */
  readonly sagDeg: number;
  /** Height of the outermost hair above that part. */
  readonly volumeMm: number;
  readonly tipYMm: number;
  /** Displacements from a vertical fall, by y in millimetres. */
  readonly outwardMm: Curve;
  readonly forwardMm: Curve;
}

/** Hair that runs from a parting over the skull and then hangs. */
export interface DrapedShape {
  readonly kind: "draped";
  /** -1 for hair that falls to the image's left. */
  readonly side: -1 | 1;
  /** In ascending `rootAngleDeg`. */
  readonly profiles: readonly FallProfile[];
  /** Height to which the hair rises from the parting. */
  readonly rootLiftMm: number;
  /** Distance by which the outermost hair stands further out below the jaw. */
  readonly flareMm: number;
  /** By y in millimetres. */
  readonly waveAmplitudeMm: Curve;
  readonly wavePeriodMm: number;
  /** Standard deviations between locks. */
  readonly tipSigmaMm: number;
  readonly turnSigmaDeg: number;
}

/** A helix around a guide. */
export interface Curl {
  readonly radiusMm: number;
  readonly periodMm: number;
}

/** One scale of clumping. Each guide belongs to the nearest guide of the previous level. */
export interface ClumpLevel {
  readonly guideCount: number;
  /** Share of the distance to its parent that a guide closes at the tip. */
  readonly attraction: number;
  /** Multiplier of the shape's standard deviations at this level. */
  readonly variation: number;
  /** Amplitude of the guide's random bends. */
  readonly frizzMm: number;
  /** The same for the few guides that leave their lock; twice `frizzMm` by default. */
  readonly strayFrizzMm?: number;
  /** Standard deviation of the logarithm of the guide's reflectance. */
  readonly toneSigma: number;
  readonly curl?: Curl;
}

/** The ribbon of hairs along each guide of the last level. */
interface Card extends CardPattern {
  /** Share of the card's area that its hairs cover. */
  readonly opacity: number;
  /** From 0, the default, for hairs that shine as one lock, to 1 for hairs in every direction. */
  readonly disorder?: number;
}

/** The side of a plane to which `normal` points. The plane is `offsetMm` from the skull's centre. */
interface HalfSpace {
  readonly normal: Direction;
  readonly offsetMm: number;
}

/** A part of the scalp whose hair is cut alike. Locks never span two sections. */
export interface Section {
  /** The section is the intersection of these. */
  readonly bounds: readonly HalfSpace[];
  /** Limits the section to one side of the parting, or of the midline; -1 is the image's left. */
  readonly partingSide?: -1 | 1;
  readonly shape: CombedShape | DrapedShape;
  readonly segmentCount: number;
  /** From coarse to fine. */
  readonly levels: readonly ClumpLevel[];
  readonly card: Card;
  /** Reflectance by the distance from the root in millimetres, relative to the person's colour. */
  readonly tone: Curve;
  /** Length of the fine hairs along the hairline; 0 for none. */
  readonly vellusLengthMm: number;
  /** Whether the section only closes gaps in the shade, where its texture does not show. */
  readonly isFiller?: boolean;
  /** Single hairs that stand away from the locks. */
  readonly flyaways?: { readonly count: number; readonly lengthMm: number };
}

/** A line along which the scalp shows. */
interface Parting {
  readonly xMm: number;
  /** Distances from the midline between which it follows the person's own parting. */
  readonly minOffsetMm: number;
  readonly maxOffsetMm: number;
}

export interface HaircutStyle {
  readonly sections: readonly Section[];
  /** Selects the arrangement of the locks, which is the same for every person. */
  readonly seed: number;
  readonly coverage: HaircutCoverage;
  /** Relative thickness of the hair by y in millimetres. Values below 1 produce a fade. */
  readonly fade: Curve;
  /** 1, the default, for a natural hairline; lower for one that is lined up with clippers. */
  readonly hairlineSoftness?: number;
  /** Opacity of the hair-coloured underlay on the scalp. */
  readonly scalpOpacity: number;
  readonly parting?: Parting;
  /** Whether only the dark roots remain, through which the scalp shows. */
  readonly isClipped?: boolean;
  /** Multiplier of the highlight; 1 for straight, untreated hair. */
  readonly gloss: number;
  /** Darkening, 0 to 1, of the skin next to the hair. */
  readonly contactShadowStrength: number;
  /** Whether the hair is thick enough at the front to grow out of the photographed hairline. */
  readonly keepsOwnHairline?: boolean;
  /** Replacements for a person with coily hair. Without them, its own sections are coiled. */
  readonly coilyVariant?: Partial<
    Pick<HaircutStyle, "sections" | "gloss" | "scalpOpacity" | "hairlineSoftness">
  >;
}
