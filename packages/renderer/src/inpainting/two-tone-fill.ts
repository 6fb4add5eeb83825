/**
 * Piecewise-smooth inpainting of a light and a dark region, such as a collar on a jacket. Each gets
 * its own membrane, and the level set of a third continues the boundary as a smooth, sharp curve.
 */
import { blurPlane } from "../image/blur";
import { computeLuminancePlane, mapChannels, type Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { fillPlane, fillSmooth } from "./smooth-fill";

const EXTREME_QUANTILE = 0.06;
const MIN_CONTRAST = 0.35;
/** At most this fraction of the pixels lies in the middle third between the two tones. */
const MAX_MIDTONE_FRACTION = 0.14;
const BOUNDARY_SIGMA_PX = 2.5;
/** Values of the blurred light region between which the boundary is antialiased. */
const BOUNDARY_EDGE = [0.4, 0.6] as const;

/** Returns undefined unless the pixels of `border`, which surround the hole, have two tones. */
export function fillTwoTone(image: Image, known: Plane, border: Plane): Image | undefined {
  const luminances = computeLuminancePlane(image).data;
  const samples = luminances.filter((_, index) => border.data[index] > 0);
  const dark = computeQuantile(samples, EXTREME_QUANTILE);
  const light = computeQuantile(samples, 1 - EXTREME_QUANTILE);
  const [maxDark, minLight] = [1 / 3, 2 / 3].map((fraction) => lerp(dark, light, fraction));
  const midtoneCount = samples.filter((value) => value > maxDark && value < minLight).length;
  if (light - dark < MIN_CONTRAST || midtoneCount > MAX_MIDTONE_FRACTION * samples.length)
    return undefined;

  const knownDark = generatePlane(image, (index) =>
    luminances[index] < maxDark ? known.data[index] : 0,
  );
  const knownLight = generatePlane(image, (index) =>
    luminances[index] > minLight ? known.data[index] : 0,
  );
  const lightness = fillPlane(knownLight, known).data;
  const lightRegion = blurPlane(
    generatePlane(image, (index) => Math.round(lightness[index])),
    BOUNDARY_SIGMA_PX,
  ).data;
  const lightFill = fillSmooth(image, knownLight);
  return mapChannels(fillSmooth(image, knownDark), ({ data }, channel) =>
    generatePlane(image, (index) => {
      if (known.data[index] > 0) return image.channels[channel].data[index];
      const weight = smoothstep(BOUNDARY_EDGE[0], BOUNDARY_EDGE[1], lightRegion[index]);
      return lerp(data[index], lightFill.channels[channel].data[index], weight);
    }),
  );
}
