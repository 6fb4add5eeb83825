import type { FaceShape } from "@facewise/face";

interface ShapeInfo {
  readonly name: string;
  /** Noun phrase with its article, for sentences such as "Suits an oval face". */
  readonly facePhrase: string;
  readonly summary: string;
  readonly explanation: string;
}

/**
 * The texts compare a face with other faces, never one of its widths with another: shapes come from
 * calibrated scores, and on nearly every overlay `cheekWidth` is the largest width and `jawWidth`
 * the smallest.
 */
export const SHAPE_INFO: Record<FaceShape, ShapeInfo> = {
  oval: {
    name: "Oval",
    facePhrase: "an oval face",
    summary: "Even proportions with a gentle taper.",
    explanation:
      "Your proportions sit between those of the other shapes, with a gentle taper to the chin. There is little to offset, so frames as wide as your face, even beards and most haircuts keep that balance.",
  },
  round: {
    name: "Round",
    facePhrase: "a round face",
    summary: "Shorter than most, with a softly curved jaw.",
    explanation:
      "Your face is shorter for its width than most, and your jaw curves softly. Angular frames bring contrast to those curves, while height on top or a longer chin line adds length.",
  },
  square: {
    name: "Square",
    facePhrase: "a square face",
    summary: "A wider, more angular jaw than most.",
    explanation:
      "Your jaw is wider and more angular than most, and your face is on the shorter side. Curved or fine frames, a beard rounded at the chin and textured hair soften the corners without hiding them.",
  },
  heart: {
    name: "Heart",
    facePhrase: "a heart-shaped face",
    summary: "A wider forehead and finer jaw than most.",
    explanation:
      "You have a wider forehead and a narrower jaw than most, so your face tapers to the chin. Light frames and a fringe keep weight off the top, while fullness at the chin evens out the taper.",
  },
  diamond: {
    name: "Diamond",
    facePhrase: "a diamond-shaped face",
    summary: "Cheekbones that stand out more than most.",
    explanation:
      "Your forehead and jaw are both narrower than most, so your cheekbones stand out. Frames with a strong or upswept brow add width above them, and a fuller chin or a bob adds it below.",
  },
  oblong: {
    name: "Oblong",
    facePhrase: "an oblong face",
    summary: "Longer for its width than most faces.",
    explanation:
      "Your face is longer for its width than most. Deep lenses and a fringe break up that length, while fullness at the sides, rather than on top or at the chin, adds width.",
  },
  triangle: {
    name: "Triangle",
    facePhrase: "a triangular face",
    summary: "A wider jaw than most, with less taper.",
    explanation:
      "You have a wider jaw than most, so your face tapers less below the cheekbones. Frames with a bold top and volume at the crown balance that width, and a close trim avoids adding to it.",
  },
};
