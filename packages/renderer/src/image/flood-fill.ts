import { createPlane, type Plane } from "./plane";

/** Returns 1 in the 4-connected regions of `mask` above 0.5 that contain a seed, and 0 elsewhere. */
export function selectConnected(mask: Plane, isSeed: (index: number) => boolean): Plane {
  const { width, data } = mask;
  const selection = createPlane(mask);
  const stack: number[] = [];
  const visitPixel = (index: number) => {
    if (data[index] <= 0.5 || selection.data[index] === 1) return;
    selection.data[index] = 1;
    stack.push(index);
  };
  for (let index = 0; index < data.length; index++) {
    if (data[index] > 0.5 && isSeed(index)) visitPixel(index);
  }
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const column = index % width;
    if (column > 0) visitPixel(index - 1);
    if (column < width - 1) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index < data.length - width) visitPixel(index + width);
  }
  return selection;
}
