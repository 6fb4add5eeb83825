/** Edge-aware blur: the recursive domain transform filter (Gastal and Oliveira 2011). */
import type { Image } from "./image";
import { clonePlane, type Plane } from "./plane";

const PASS_COUNT = 2;

/** Per pixel, the feedback coefficient toward the pixel `stride` before it. */
function computeFeedback(guide: Image, stride: number, sigmaPx: number, sigmaColor: number) {
  const [red, green, blue] = guide.channels.map((channel) => channel.data);
  const feedback = new Float32Array(red.length);
  for (let index = stride; index < red.length; index++) {
    const difference =
      Math.abs(red[index] - red[index - stride]) +
      Math.abs(green[index] - green[index - stride]) +
      Math.abs(blue[index] - blue[index - stride]);
    feedback[index] = Math.exp(-Math.SQRT2 * (1 / sigmaPx + difference / sigmaColor));
  }
  return feedback;
}

function filterRange(
  data: Float32Array,
  feedback: Float32Array,
  start: number,
  end: number,
  stride: number,
) {
  for (let index = start + stride; index < end; index++) {
    data[index] += feedback[index] * (data[index - stride] - data[index]);
  }
  for (let index = end - 1 - stride; index >= start; index--) {
    data[index] += feedback[index + stride] * (data[index + stride] - data[index]);
  }
}

/** Returns a blur that does not cross edges of `guide` whose summed contrast exceeds `sigmaColor`. */
export function createEdgeAwareBlur(
  guide: Image,
  sigmaPx: number,
  sigmaColor: number,
): (plane: Plane) => Plane {
  const { width } = guide;
  const rowFeedback = computeFeedback(guide, 1, sigmaPx, sigmaColor);
  const columnFeedback = computeFeedback(guide, width, sigmaPx, sigmaColor);
  return (plane) => {
    const output = clonePlane(plane);
    const { data } = output;
    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
      for (let start = 0; start < data.length; start += width) {
        filterRange(data, rowFeedback, start, start + width, 1);
      }
      filterRange(data, columnFeedback, 0, data.length, width);
    }
    return output;
  };
}
