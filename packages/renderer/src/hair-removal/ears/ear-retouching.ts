/** Inpaints the hair on an ear that stays with a membrane through the ear's own skin. */
import { blurPlane } from "../../image/blur";
import { readImage } from "../../image/photo";
import { createPlane, generatePlane, type Plane } from "../../image/plane";
import { resamplePlane, resizePlane } from "../../image/resample";
import { compositeFill, type Matte } from "../../inpainting/fill";
import { fillSmooth } from "../../inpainting/smooth-fill";
import { clamp, smoothstep } from "../../math/scalar";
import { computeMean } from "../../math/statistics";
import type { Scene } from "../../scene/scene";
import type { Ear } from "./ear-outline";
import { createEarView, EAR_EDGE_MM, getMatteIndex, type EarView } from "./ear-view";
import { findEarringStub } from "./earrings";
import type { Subject } from "../subject";

const MAX_PIXELS_PER_MM = 0.75;
/** A pixel among this much hair and this dark, relative to the ear, is hair too. */
const REMNANT_DENSITY = [0.05, 0.2] as const;
const REMNANT_BRIGHTNESS = [0.78, 0.55] as const;
const DENSITY_SIGMA_MM = 4;
const SPREAD = { sigmaMm: 1, gain: 2 };
const MAX_SOURCE_ALPHA = 0.25;
const OPAQUE_INSET_MM = [1.2, 2.2] as const;

/** The difference matte takes dark folds for background, which would show through the ear. */
function fillMatte(view: EarView, matte: Matte): void {
  const { width, height, region } = view.viewport;
  const insetsMm = resizePlane({ width, height, data: view.insetMm }, region).data;
  const { data } = matte.alpha;
  for (let index = 0; index < insetsMm.length; index++) {
    const opacity = smoothstep(OPAQUE_INSET_MM[0], OPAQUE_INSET_MM[1], insetsMm[index]);
    if (opacity === 0) continue;
    const matteIndex = getMatteIndex(view, matte, index);
    if (matteIndex >= 0) data[matteIndex] = Math.max(data[matteIndex], opacity);
  }
}

function inpaintHair(scene: Scene, subject: Subject, view: EarView, skinTexture: Plane): void {
  const { viewport, coverage, insetMm } = view;
  const { pixelsPerMm } = viewport.head;
  const hair = resamplePlane(subject.hairMask, subject.bust, viewport);
  const image = readImage(scene.photo, viewport);
  const red = image.channels[0].data;
  const known = generatePlane(viewport, (index) =>
    Number(insetMm[index] > EAR_EDGE_MM && coverage.data[index] - hair.data[index] > 0.5),
  );
  const meanRed = computeMean(red.filter((_, index) => known.data[index] === 1)) + Number.EPSILON;
  const density = blurPlane(hair, DENSITY_SIGMA_MM * pixelsPerMm).data;
  const remnants = createPlane(viewport);
  for (let index = 0; index < red.length; index++) {
    remnants.data[index] =
      smoothstep(REMNANT_DENSITY[0], REMNANT_DENSITY[1], density[index]) *
      smoothstep(REMNANT_BRIGHTNESS[0], REMNANT_BRIGHTNESS[1], red[index] / meanRed);
  }
  if (subject.hasLongHair.includes(true)) {
    const stub = findEarringStub(view, image, scene.skinColor).data;
    for (let index = 0; index < stub.length; index++) remnants.data[index] += stub[index];
  }
  const alpha = blurPlane(remnants, SPREAD.sigmaMm * pixelsPerMm);
  for (let index = 0; index < red.length; index++) {
    alpha.data[index] = coverage.data[index] * clamp(SPREAD.gain * alpha.data[index]);
    if (alpha.data[index] > MAX_SOURCE_ALPHA) known.data[index] = 0;
  }
  if (!known.data.includes(1)) return;
  compositeFill(
    scene.photo,
    { grid: viewport, image: fillSmooth(image, known), alpha },
    skinTexture,
  );
}

export function retouchEar(
  scene: Scene,
  subject: Subject,
  ear: Ear,
  skinTexture: Plane,
  matte: Matte,
): void {
  const view = createEarView(scene, subject, ear, MAX_PIXELS_PER_MM);
  inpaintHair(scene, subject, view, skinTexture);
  fillMatte(view, matte);
}
