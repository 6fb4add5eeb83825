/** A bald clay bust as a scene, on which looks are drawn as on a photo. */
import { Vector3 } from "three";
import type { BustMasks } from "../haircuts/bust-occluder";
import type { Rgb } from "../image/color";
import { compositeImage } from "../image/compositor";
import { mapChannels, type Image } from "../image/image";
import { BYTES_PER_PIXEL, type Photo } from "../image/photo";
import { createPlane, generatePlane, type Size } from "../image/plane";
import { resamplePlane } from "../image/resample";
import { FAR_DEPTH } from "../raster/triangles";
import { CANONICAL_POINTS } from "../scene/face-mesh";
import { computeCoronalCoordinates, fitHead } from "../scene/head";
import { createLights, type Lighting } from "../scene/lighting";
import type { Scene } from "../scene/scene";
import type { Viewport } from "../scene/viewport";
import { getBodyDepth } from "./sculpt-body";
import { getEarDepth } from "./sculpt-ear";
import { sculptHead } from "./sculpt-head";
import { KEY_DIRECTION, shadeClay } from "./shade-clay";

/** The picture's size in pixels, and the head-space heights of its top and bottom edge. */
export interface MannequinFraming extends Size {
  readonly topMm: number;
  readonly bottomMm: number;
}

export interface Mannequin {
  readonly scene: Scene;
  readonly masks: BustMasks;
}

const SUPERSAMPLING_FACTOR = 2;
/** Blurs and shadows need the relief beyond the edge of the picture. */
const MARGIN_PER_HEIGHT = 0.05;
const BACKGROUND_COLOR: Rgb = [0xe8 / 255, 0xf1 / 255, 0xf6 / 255];
const CLAY_COLOR: Rgb = [0.9, 0.83, 0.77];
const LIGHTING: Lighting = {
  lights: createLights(KEY_DIRECTION),
  whiteLevel: [1, 0.98, 0.95],
  blackLevel: [0.004, 0.004, 0.004],
};
const BLUR_SIGMA_PX = 0.45;

function createFramedViewport(
  { width, height, topMm, bottomMm }: MannequinFraming,
  scale: number,
  marginPx: number,
): Viewport {
  const region = {
    left: 0 - marginPx,
    top: 0 - marginPx,
    width: width + 2 * marginPx,
    height: height + 2 * marginPx,
  };
  const size = { width: region.width * scale, height: region.height * scale };
  const pixelsPerMm = (scale * height) / (topMm - bottomMm);
  const imagePoints = CANONICAL_POINTS.map(
    ({ x, y, z }) =>
      new Vector3(
        size.width / 2 + x * pixelsPerMm,
        scale * marginPx + (topMm - y) * pixelsPerMm,
        z * pixelsPerMm,
      ),
  );
  return { ...size, region, head: fitHead(imagePoints) };
}

function convertToPhoto(image: Image, viewport: Viewport): Photo {
  const { width, height } = viewport;
  const data = new Uint8ClampedArray(width * height * BYTES_PER_PIXEL).fill(255);
  const photo = { width, height, data };
  compositeImage(photo, viewport, image, createPlane(viewport, 1));
  return photo;
}

export function createMannequin(framing: MannequinFraming): Mannequin {
  const fine = createFramedViewport(
    framing,
    SUPERSAMPLING_FACTOR,
    Math.ceil(MARGIN_PER_HEIGHT * framing.height),
  );
  const { x, y } = computeCoronalCoordinates(fine.head, fine, 0);
  const head = sculptHead(fine, x.data, y.data).data;
  const ears = x.data.map((xMm, index) => getEarDepth(xMm, y.data[index]));
  const body = x.data.map((xMm, index) => getBodyDepth(xMm, y.data[index]));
  const depth = generatePlane(fine, (index) =>
    head[index] === FAR_DEPTH ? Math.max(ears[index], body[index]) : head[index],
  );

  const viewport = createFramedViewport(framing, 1, 0);
  const image = shadeClay(depth, fine.head.pixelsPerMm, BACKGROUND_COLOR);
  const photo = convertToPhoto(
    mapChannels(image, (channel) => resamplePlane(channel, fine, viewport)),
    viewport,
  );

  const createMask = (part: Float32Array) =>
    resamplePlane(
      generatePlane(fine, (index) =>
        Number(part[index] !== FAR_DEPTH && part[index] === depth.data[index]),
      ),
      fine,
      viewport,
    );
  const personMask = createMask(depth.data);
  const headAndBody = head.map((value, index) => (value === FAR_DEPTH ? body[index] : value));
  return {
    masks: { viewport, silhouette: createMask(headAndBody), ears: createMask(ears) },
    scene: {
      photo,
      head: viewport.head,
      lighting: LIGHTING,
      skinColor: CLAY_COLOR,
      blurSigmaPx: BLUR_SIGMA_PX,
      grainSigma: 0,
      readPersonMask: (grid) => Promise.resolve(resamplePlane(personMask, viewport, grid)),
    },
  };
}
