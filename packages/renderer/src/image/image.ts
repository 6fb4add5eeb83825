import { lerp } from "../math/scalar";
import { computeLuminance, type Rgb } from "./color";
import { createPlane, type Plane, type Size } from "./plane";

/** Planar sRGB image with components in [0, 1]. */
export interface Image extends Size {
  readonly channels: readonly [red: Plane, green: Plane, blue: Plane];
}

export function createImage(size: Size, [red, green, blue]: Rgb = [0, 0, 0]): Image {
  return {
    width: size.width,
    height: size.height,
    channels: [createPlane(size, red), createPlane(size, green), createPlane(size, blue)],
  };
}

/** Applies a plane operation, such as a blur or a resize, to each channel of `image`. */
export function mapChannels(
  image: Image,
  transform: (channel: Plane, channelIndex: number) => Plane,
): Image {
  const [red, green, blue] = image.channels.map((channel, index) => transform(channel, index));
  return { width: red.width, height: red.height, channels: [red, green, blue] };
}

export function getPixel({ channels }: Image, index: number): Rgb {
  return [channels[0].data[index], channels[1].data[index], channels[2].data[index]];
}

export function computeLuminancePlane(image: Image): Plane {
  const [red, green, blue] = image.channels.map((channel) => channel.data);
  const luminance = createPlane(image);
  for (let index = 0; index < red.length; index++) {
    luminance.data[index] = computeLuminance(red[index], green[index], blue[index]);
  }
  return luminance;
}

/** Moves each pixel of `target` toward `source` by its weight, in place. */
export function blendInto(target: Image, source: Image, { data: weights }: Plane): void {
  for (const [channelIndex, { data }] of target.channels.entries()) {
    const sourceData = source.channels[channelIndex].data;
    for (let index = 0; index < weights.length; index++) {
      if (weights[index] > 0) data[index] = lerp(data[index], sourceData[index], weights[index]);
    }
  }
}

/** Returns the squared Euclidean distance in sRGB between a pixel of `first` and one of `second`. */
export function computeSquaredColorDistance(
  first: Image,
  firstIndex: number,
  second: Image,
  secondIndex: number,
): number {
  const red = first.channels[0].data[firstIndex] - second.channels[0].data[secondIndex];
  const green = first.channels[1].data[firstIndex] - second.channels[1].data[secondIndex];
  const blue = first.channels[2].data[firstIndex] - second.channels[2].data[secondIndex];
  return red * red + green * green + blue * blue;
}
