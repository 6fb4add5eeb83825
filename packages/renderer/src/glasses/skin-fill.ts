/**
 * Anisotropic membrane fill of the skin's albedo, shaded again by the relief of the face. The
 * pyramid fill barely weighs the thin strips of skin inside a lens, so it is only the start value.
 */
import { Vector2 } from "three";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { fillSmooth } from "../inpainting/smooth-fill";
import { lerp, smoothstep } from "../math/scalar";
import { NOSE_BRIDGE_INDEX } from "../scene/face-mesh";
import type { FrontView } from "./front-view";

const ITERATION_COUNT = 16;
const OVER_RELAXATION = 1.7;
/** Subsurface scattering carries red light into the shade. */
const SHADING_SHARES = [0.7, 1, 1];
/** Weight of the vertical neighbours. The highlight and the shade of the nose run along it. */
const VERTICAL_WEIGHT = { cheek: 0.5, nose: 0.88 };
const MIDLINE_DISTANCE_MM = { nose: 8, cheek: 18 };

function computeVerticalWeights({ viewport }: FrontView, indices: Int32Array): Float32Array {
  const { width, head } = viewport;
  const [rightX, rightY] = head.headToImage.elements;
  const right = new Vector2(rightX, rightY).setLength(1 / head.pixelsPerMm);
  const bridge = head.imagePoints[NOSE_BRIDGE_INDEX];
  return new Float32Array(indices).map((index) => {
    const offsetMm = ((index % width) - bridge.x) * right.x + (index / width - bridge.y) * right.y;
    const noseWeight = smoothstep(
      MIDLINE_DISTANCE_MM.cheek,
      MIDLINE_DISTANCE_MM.nose,
      Math.abs(offsetMm),
    );
    return lerp(VERTICAL_WEIGHT.cheek, VERTICAL_WEIGHT.nose, noseWeight);
  });
}

/** Successive over-relaxation of the Laplace equation at `indices`. */
function relaxPixels(
  { width, data }: Plane,
  indices: Int32Array,
  verticalWeights: Float32Array,
): void {
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let position = 0; position < indices.length; position++) {
      const index = indices[position];
      const horizontal = data[index - 1] + data[index + 1];
      const vertical = data[index - width] + data[index + width];
      const mean = lerp(horizontal, vertical, verticalWeights[position]) / 2;
      data[index] += OVER_RELAXATION * (mean - data[index]);
    }
  }
}

/** Returns the pixels of a mask in red-black order, in which no update waits for the one before. */
function listInnerIndices({ width, height, data }: Plane): Int32Array {
  const indices: number[] = [];
  for (let parity = 0; parity < 2; parity++) {
    for (let row = 1; row < height - 1; row++) {
      for (let column = 1 + ((row + parity) % 2); column < width - 1; column += 2) {
        if (data[row * width + column] > 0) indices.push(row * width + column);
      }
    }
  }
  return new Int32Array(indices);
}

/** Interpolates the pixels of `target` from those of `known`. `relief` is a log brightness. */
export function fillSkin(view: FrontView, known: Plane, target: Plane, relief: Plane): Image {
  const brightness = relief.data.map(Math.exp);
  const gains = SHADING_SHARES.map((share) =>
    generatePlane(relief, (index) => lerp(1, brightness[index], share)),
  );
  const albedo = mapChannels(view.image, ({ data }, channel) =>
    generatePlane(relief, (index) => data[index] / gains[channel].data[index]),
  );
  const indices = listInnerIndices(target);
  const verticalWeights = computeVerticalWeights(view, indices);
  return mapChannels(fillSmooth(albedo, known), (plane, channel) => {
    relaxPixels(plane, indices, verticalWeights);
    return multiplyPlanes(plane, gains[channel]);
  });
}
