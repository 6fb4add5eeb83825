/** Normalized convolution of an image, whose channels share one blur of the weights. */
import { blurPlane } from "./blur";
import { mapChannels, type Image } from "./image";
import { multiplyPlanes, type Plane } from "./plane";

const MIN_SUPPORT = 1e-4;

/** `support` is the blur of `weights`. Where it is near 0, `mean` is undefined. */
export function blurWeightedImage(
  image: Image,
  weights: Plane,
  sigmaPx: number,
): { mean: Image; support: Plane } {
  const support = blurPlane(weights, sigmaPx);
  const mean = mapChannels(image, (channel) => {
    const sums = blurPlane(multiplyPlanes(channel, weights), sigmaPx);
    const { data } = sums;
    for (let index = 0; index < data.length; index++) {
      if (support.data[index] > MIN_SUPPORT) data[index] /= support.data[index];
    }
    return sums;
  });
  return { mean, support };
}
