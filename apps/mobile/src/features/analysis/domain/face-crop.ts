import type { NormalizedPoint } from "@facewise/face";

/** In image pixels. */
export interface Rectangle {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

interface ImageSize {
  readonly imageWidth: number;
  readonly imageHeight: number;
}

export interface FaceGeometry extends ImageSize {
  readonly faceBounds: Rectangle;
}

export interface ViewPoint {
  readonly x: number;
  readonly y: number;
}

interface FramingRule {
  /** The largest share of the view's height and width that the face fills, if the image allows. */
  readonly heightFraction: number;
  readonly widthFraction: number;
  /** The share of the remaining height that lies above the face. */
  readonly topFraction: number;
  /** Smallest crop, in face sizes, for an image whose proportions differ from the view's. */
  readonly minCropRatio: number;
}

const FRAMINGS = {
  face: { heightFraction: 0.66, widthFraction: 0.72, topFraction: 0.58, minCropRatio: 1.08 },
  /** Leaves room for the overlay's labels. */
  measurement: { heightFraction: 0.66, widthFraction: 0.5, topFraction: 0.62, minCropRatio: 1.08 },
  /** Leaves room for a haircut and a beard. */
  head: { heightFraction: 0.52, widthFraction: 0.52, topFraction: 0.58, minCropRatio: 1.35 },
  /** Gives the faces of different photos the same size and position. */
  aligned: { heightFraction: 0.5, widthFraction: Infinity, topFraction: 0.54, minCropRatio: 1 },
} satisfies Record<string, FramingRule>;

export type Framing = keyof typeof FRAMINGS;

export function computeFaceBounds(
  outline: readonly NormalizedPoint[],
  { imageWidth, imageHeight }: ImageSize,
): Rectangle {
  const xValues = outline.map(([x]) => x * imageWidth);
  const yValues = outline.map(([, y]) => y * imageHeight);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Moves the span at `start` inside the image, or centres it when it is longer than the image. */
function clampSpanStart(start: number, length: number, imageLength: number): number {
  const maxStart = imageLength - length;
  return maxStart < 0 ? maxStart / 2 : Math.min(Math.max(start, 0), maxStart);
}

/**
 * Returns the part of the image that a view of `aspectRatio` (width / height) shows. Except for
 * `aligned`, it extends past the image only where the face would otherwise be cut off.
 */
export function computeFaceCrop(
  { faceBounds, imageWidth, imageHeight }: FaceGeometry,
  aspectRatio: number,
  framing: Framing,
): Rectangle {
  const { heightFraction, widthFraction, topFraction, minCropRatio } = FRAMINGS[framing];
  const staysInsideImage = framing !== "aligned";
  const preferredHeight = Math.max(
    faceBounds.height / heightFraction,
    faceBounds.width / widthFraction / aspectRatio,
  );
  const maxHeight = staysInsideImage ? Math.min(imageHeight, imageWidth / aspectRatio) : Infinity;
  const minHeight = Math.max(
    Math.min(minCropRatio * faceBounds.height, imageHeight),
    Math.min(minCropRatio * faceBounds.width, imageWidth) / aspectRatio,
  );

  const height = Math.max(Math.min(preferredHeight, maxHeight), minHeight);
  const width = height * aspectRatio;
  const x = faceBounds.x + (faceBounds.width - width) / 2;
  const y = faceBounds.y + (faceBounds.height - height) * topFraction;
  if (!staysInsideImage) return { x, y, width, height };
  return {
    x: clampSpanStart(x, width, imageWidth),
    y: clampSpanStart(y, height, imageHeight),
    width,
    height,
  };
}

/** Returns whether `crop` extends past an edge of the image by more than a rounding error. */
export function exceedsImage(crop: Rectangle, { imageWidth, imageHeight }: ImageSize): boolean {
  const rightMargin = imageWidth - crop.x - crop.width;
  const bottomMargin = imageHeight - crop.y - crop.height;
  return Math.round(Math.min(crop.x, crop.y, rightMargin, bottomMargin)) < 0;
}

/** Returns the position of `point` in a view of `viewWidth` that shows `crop`. */
export function projectToView(
  [x, y]: NormalizedPoint,
  { imageWidth, imageHeight }: ImageSize,
  crop: Rectangle,
  viewWidth: number,
): ViewPoint {
  const scale = viewWidth / crop.width;
  return { x: (x * imageWidth - crop.x) * scale, y: (y * imageHeight - crop.y) * scale };
}
