import type { ImageSize, NormalizedPoint, PixelPoint } from "../types";

export function toNormalizedPoint({ x, y, z }: PixelPoint, size: ImageSize): NormalizedPoint {
  return [x / size.imageWidth, y / size.imageHeight, z / size.imageWidth];
}

export function toPixelPoint([x, y, z]: NormalizedPoint, size: ImageSize): PixelPoint {
  return { x: x * size.imageWidth, y: y * size.imageHeight, z: z * size.imageWidth };
}
