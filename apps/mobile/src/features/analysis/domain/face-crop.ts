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

/** The largest share of the view's height and width that the face fills. */
const FRAMINGS = {
  face: { heightFraction: 0.68, widthFraction: 0.72, staysInsideImage: true },
  /** Leaves room for the overlay's labels. */
  measurement: { heightFraction: 0.68, widthFraction: 0.5, staysInsideImage: true },
  /** Leaves room for a haircut and a beard. */
  head: { heightFraction: 0.54, widthFraction: 0.54, staysInsideImage: true },
  /** Gives the faces of different photos the same size and position. */
  aligned: { heightFraction: 0.52, widthFraction: Infinity, staysInsideImage: false },
} as const;

export type Framing = keyof typeof FRAMINGS;

/** Smallest crop, in face sizes, for an image whose proportions differ greatly from the view's. */
const MIN_CROP_FACE_RATIO = 1.08;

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
  const { heightFraction, widthFraction, staysInsideImage } = FRAMINGS[framing];
  const preferredHeight = Math.max(
    faceBounds.height / heightFraction,
    faceBounds.width / widthFraction / aspectRatio,
  );
  const maxHeight = staysInsideImage ? Math.min(imageHeight, imageWidth / aspectRatio) : Infinity;
  const minHeight =
    MIN_CROP_FACE_RATIO * Math.max(faceBounds.height, faceBounds.width / aspectRatio);

  const height = Math.max(Math.min(preferredHeight, maxHeight), minHeight);
  const width = height * aspectRatio;
  const x = faceBounds.x + (faceBounds.width - width) / 2;
  const y = faceBounds.y + (faceBounds.height - height) / 2;
  if (!staysInsideImage) return { x, y, width, height };
  return {
    x: clampSpanStart(x, width, imageWidth),
    y: clampSpanStart(y, height, imageHeight),
    width,
    height,
  };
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
