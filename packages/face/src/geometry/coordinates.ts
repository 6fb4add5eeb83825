import type { DetectedFace, FaceGeometry, ImageSize, NormalizedPoint, PixelPoint } from "../types";

export function toNormalizedPoint({ x, y, z }: PixelPoint, size: ImageSize): NormalizedPoint {
  return [x / size.imageWidth, y / size.imageHeight, z / size.imageWidth];
}

export function toPixelPoint([x, y, z]: NormalizedPoint, size: ImageSize): PixelPoint {
  return { x: x * size.imageWidth, y: y * size.imageHeight, z: z * size.imageWidth };
}

export function toFaceGeometry({ points, outline }: DetectedFace, size: ImageSize): FaceGeometry {
  return {
    points: points.map((point) => toPixelPoint(point, size)),
    outline: outline.map((point) => toPixelPoint(point, size)),
  };
}
