export const FACE_SHAPES = [
  "oval",
  "round",
  "square",
  "heart",
  "diamond",
  "oblong",
  "triangle",
] as const;
export type FaceShape = (typeof FACE_SHAPES)[number];

/** Properties of a photo that limit the result without preventing it. */
export const PHOTO_TIPS = [
  "smiling",
  "mouth_open",
  "chin_up",
  "chin_down",
  "cropped",
  "small",
  "dark",
  "blurred",
] as const;
export type PhotoTip = (typeof PHOTO_TIPS)[number];

export type ChannelOrder = "RGBA" | "BGRA" | "ARGB" | "ABGR";

/** Upright pixels, four bytes each, with no padding between rows. */
export interface PixelBuffer {
  readonly width: number;
  readonly height: number;
  readonly channelOrder: ChannelOrder;
  readonly data: Uint8Array | Uint8ClampedArray;
}

/** Image pixels, origin top left. `z` has the scale of `x` and increases away from the camera. */
export interface PixelPoint {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** Fractions of the image: `x` and `z` of its width, `y` of its height. Not for geometry. */
export type NormalizedPoint = readonly [x: number, y: number, z: number];

/** Runs one inference. Outputs belong to the caller; their order is unspecified. */
export type RunModel = (input: Float32Array) => Promise<Float32Array[]>;

export interface FaceModels {
  readonly runDetector: RunModel;
  readonly runMesh: RunModel;
}

export interface ImageSize {
  readonly imageWidth: number;
  readonly imageHeight: number;
}

export interface HeadPose {
  /** Positive when the face is turned toward the right of the image. */
  readonly yawDeg: number;
  /** Positive when the head is tilted clockwise in the image. */
  readonly rollDeg: number;
  /** Positive when the chin is lowered. */
  readonly pitchDeg: number;
}

export interface PhotoQuality {
  /** 99th percentile of the face's luma, 0 to 255. Depends less on skin tone than the mean. */
  readonly highlightLuma: number;
  /** RMS Laplacian divided by RMS gradient. Invariant to exposure and contrast. */
  readonly sharpness: number;
}

export interface LandmarkDetection {
  readonly faceCount: number;
  /** The 468 mesh landmarks. Defined exactly when `faceCount` is 1. */
  readonly points?: readonly PixelPoint[];
}

export interface DetectedFace extends HeadPose {
  /** The 468 mesh landmarks. */
  readonly points: readonly NormalizedPoint[];
  /** See `FaceGeometry.outline`. */
  readonly outline: readonly NormalizedPoint[];
  readonly quality: PhotoQuality;
}

export interface FaceGeometry {
  /** The 468 mesh landmarks. */
  readonly points: readonly PixelPoint[];
  /** One vertex for each of `FACE_CONTOUR_INDICES`, moved to the hairline and the face's edges. */
  readonly outline: readonly PixelPoint[];
}

/** Everything that an analysis needs from the pixels, as JSON-serializable data. */
export interface FaceDetection extends ImageSize {
  readonly faceCount: number;
  /** Defined exactly when `faceCount` is 1. */
  readonly face?: DetectedFace;
}

export interface FaceMetrics {
  readonly lengthWidthRatio: number;
  readonly jawCheekRatio: number;
  readonly foreheadCheekRatio: number;
  readonly jawAngleDeg: number;
}
export type MetricName = keyof FaceMetrics;

export type OverlayLine = readonly [start: NormalizedPoint, end: NormalizedPoint];

/** The measurements as drawn on the photo. Lines run left to right, or top to bottom. */
export interface FaceOverlay {
  /** Closed outline from the hairline around the chin. */
  readonly outline: readonly NormalizedPoint[];
  readonly faceLength: OverlayLine;
  readonly foreheadWidth: OverlayLine;
  readonly cheekWidth: OverlayLine;
  readonly jawWidth: OverlayLine;
  /** On the left side of the image. */
  readonly jawAngle: readonly [
    upper: NormalizedPoint,
    vertex: NormalizedPoint,
    chin: NormalizedPoint,
  ];
}

/** The inherited metrics are calibrated scores, rounded to display precision. */
export interface FaceAnalysis extends FaceMetrics {
  readonly shape: FaceShape;
  /** The four lengths are in pixels, corrected to a level head and a relaxed mouth. */
  readonly faceLength: number;
  readonly cheekWidth: number;
  readonly jawWidth: number;
  readonly foreheadWidth: number;
  /** The metrics before calibration. */
  readonly measuredMetrics: FaceMetrics;
  readonly yawDeg: number;
  readonly rollDeg: number;
  /** Positive when the chin is lowered. */
  readonly pitchDeg: number;
  readonly photoTips: readonly PhotoTip[];
  readonly imageWidth: number;
  readonly imageHeight: number;
}

export type AnalysisOutcome =
  | {
      readonly status: "ok";
      readonly analysis: FaceAnalysis;
      readonly points: readonly NormalizedPoint[];
      readonly overlay: FaceOverlay;
    }
  | { readonly status: "no_face" | "multiple_faces" | "not_frontal" };

export interface RuleCondition {
  readonly metric: MetricName;
  readonly operator: "<" | ">" | ">=";
  /** A threshold, or the name of another metric. */
  readonly operand: number | MetricName;
}

export interface ShapeRule {
  readonly shape: FaceShape;
  readonly conditions: readonly RuleCondition[];
}

export interface RuleResult {
  readonly shape: FaceShape;
  readonly status: "matched" | "not_matched" | "not_checked";
  readonly conditions: readonly (RuleCondition & { readonly isMet: boolean })[];
}

export interface Classification {
  readonly shape: FaceShape;
  /** One result per rule, in evaluation order. */
  readonly ruleResults: readonly RuleResult[];
}
