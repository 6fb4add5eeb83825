import { createPlane, type Plane, type Size } from "./plane";

/** Minifies like `resizePlane`, but faster: each result averages only `tapCount` squared pixels. */
export function subsamplePlane(
  { width, height, data }: Plane,
  size: Size,
  tapCount: number,
): Plane {
  const means = createPlane(size);
  const stepX = width / (size.width * tapCount);
  const stepY = height / (size.height * tapCount);
  const weight = 1 / tapCount ** 2;
  for (let tapRow = 0; tapRow < size.height * tapCount; tapRow++) {
    const sourceOffset = (((tapRow + 0.5) * stepY) | 0) * width;
    const targetOffset = ((tapRow / tapCount) | 0) * size.width;
    for (let column = 0; column < size.width; column++) {
      let sum = 0;
      for (let tap = column * tapCount; tap < (column + 1) * tapCount; tap++) {
        sum += data[sourceOffset + (((tap + 0.5) * stepX) | 0)];
      }
      means.data[targetOffset + column] += weight * sum;
    }
  }
  return means;
}
