/**
 * The background behind the hair. A plain wall is interpolated at low resolution over a wide
 * margin, which also removes flyaways. Clutter gets a narrow margin and patch synthesis.
 */
import { OUTLINE_Z_MM, type Bust } from "../hair/bust";
import { getRelativeNoiseSigma } from "../hair/color-model";
import { blurPlane } from "../image/blur";
import { computeDistanceMm } from "../image/distance";
import { mapChannels } from "../image/image";
import { createPlane, generatePlane, multiplyPlanes, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import type { Fill } from "../inpainting/fill";
import { fillPatches } from "../inpainting/patch-fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { createRandom, sampleNormal } from "../math/random";
import { lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { createRegionViewport, type Viewport } from "../scene/viewport";
import { detectEarring } from "./earrings";
import { measureAreaMm2, type Subject } from "./subject";

export interface Background extends Fill {
  /** A tile of the wall's noise, as relative deviations. */
  readonly grain: Plane;
  /** The area in which clutter is synthesized and stays visible. */
  readonly synthesizedAreaMm2: number;
  /** The area of real background from which the fill is taken. */
  readonly sourceAreaMm2: number;
}

/** Masks of the surroundings of the person, on a grid coarser than the bust's. */
interface Backdrop extends Viewport {
  readonly personDistanceMm: Plane;
  /** The strength of edges, patterns and flyaways, in multiples of the least visible contrast. */
  readonly detail: Plane;
  readonly ring: Plane;
  /** 1 where the nearby background is plain and 0 where it is cluttered. */
  readonly plainness: Plane;
}

const BACKDROP_PIXELS_PER_MM = 0.3;
const DETAIL_RADIUS_PX = 2;
/** A pixel is detail if it differs from its surroundings by an absolute plus a relative amount. */
const MIN_DETAIL_CONTRAST = 0.006;
const MIN_RELATIVE_DETAIL_CONTRAST = 0.012;
const MAX_DETAIL = 5;
/** Clutter is judged in this band around the person, which lies beyond most flyaways. */
const RING_MM = [22, 80] as const;
const CLUTTER_SIGMAS_MM = [30, 90];
const CLUTTER_CELL_PX = 4;
/** The mean detail in the band, from cluttered to plain. */
const DETAIL_FRACTION = [0.17, 0.11] as const;
const MIN_RING_WEIGHT = 0.005;

/** Widths of the replaced margin around the person. */
const CLUTTERED_MARGIN_MM = 8;
const PLAIN_MARGIN_MM = { shortHair: 30, longHair: 55 };
/** The margin is opaque up to this fraction of its width, and then fades. */
const OPAQUE_FRACTION = 0.65;
const FLYAWAY_MARGIN_MM = 4;
const FLYAWAY_REACH_MM = [140, 110] as const;
/** On a plain wall, known pixels are soft constraints of this weight, which smooths them. */
const PLAIN_KNOWN_WEIGHT = 0.08;
/** Detail near the hair is a flyaway, so it is no source of the fill. */
const NEAR_DETAIL_SIGMA_PX = 0.7;
const MAX_SOURCE_DETAIL = 0.02;
const LOBE_FADE_MM = 8;

const GRAIN_SAMPLE_STRIDE = 7;
const GRAIN_QUANTILE = 0.3;
/** Dithers a smooth gradient, which would show bands in 8 bits. */
const MIN_GRAIN_SIGMA = 0.005;
const grainRandom = createRandom(4);
const UNIT_GRAIN = generatePlane({ width: 96, height: 96 }, () => sampleNormal(grainRandom));

function findDetail({ image }: Bust): Plane {
  const { width, data } = image.channels[1];
  const detail = createPlane(image);
  const rowStride = DETAIL_RADIUS_PX * width;
  for (let rowStart = rowStride; rowStart < data.length - rowStride; rowStart += width) {
    for (
      let index = rowStart + DETAIL_RADIUS_PX;
      index < rowStart + width - DETAIL_RADIUS_PX;
      index++
    ) {
      const rowSum = data[index - DETAIL_RADIUS_PX] + data[index + DETAIL_RADIUS_PX];
      const mean = (rowSum + data[index - rowStride] + data[index + rowStride]) / 4;
      const contrast =
        Math.abs(data[index] - mean) / (MIN_DETAIL_CONTRAST + MIN_RELATIVE_DETAIL_CONTRAST * mean);
      if (contrast > 1) detail.data[index] = Math.min(contrast, MAX_DETAIL);
    }
  }
  return detail;
}

function estimatePlainness(viewport: Viewport, detail: Plane, ring: Plane): Plane {
  const ringDetail = multiplyPlanes(ring, detail);
  const [local, regional] = CLUTTER_SIGMAS_MM.map((sigmaMm) => {
    const size = {
      width: Math.ceil(viewport.width / CLUTTER_CELL_PX),
      height: Math.ceil(viewport.height / CLUTTER_CELL_PX),
    };
    const sigmaPx = (sigmaMm * viewport.head.pixelsPerMm) / CLUTTER_CELL_PX;
    const weights = blurPlane(resizePlane(ring, size), sigmaPx).data;
    const details = blurPlane(resizePlane(ringDetail, size), sigmaPx).data;
    return generatePlane(size, (index) => details[index] / (weights[index] + MIN_RING_WEIGHT));
  });
  // On a wall that is plain at the larger scale, a local cluster of detail is hair.
  const plainness = generatePlane(local, (index) =>
    smoothstep(
      DETAIL_FRACTION[0],
      DETAIL_FRACTION[1],
      Math.min(local.data[index], regional.data[index]),
    ),
  );
  return resizePlane(plainness, viewport);
}

function analyzeBackdrop(scene: Scene, { bust, hairMask, headMask }: Subject): Backdrop {
  const viewport = createRegionViewport(scene.head, bust.region, BACKDROP_PIXELS_PER_MM);
  const person = generatePlane(bust, (index) =>
    Math.min(1, bust.personMask.data[index] + hairMask.data[index] + headMask.data[index]),
  );
  const personDistanceMm = computeDistanceMm(
    resizePlane(person, viewport),
    viewport.head.pixelsPerMm,
  );
  const { data } = personDistanceMm;
  const ring = generatePlane(viewport, (index) =>
    data[index] > RING_MM[0] && data[index] < RING_MM[1] ? 1 : 0,
  );
  const detail = resizePlane(findDetail(bust), viewport);
  return {
    personDistanceMm,
    detail,
    ring,
    plainness: estimatePlainness(viewport, detail, ring),
    ...viewport,
  };
}

function computeAlpha({ ears, hasLongHair, hairDistanceMm }: Subject, backdrop: Backdrop): Plane {
  const { x, y } = computeCoronalCoordinates(backdrop.head, backdrop, OUTLINE_Z_MM);
  const isAnyLong = hasLongHair.includes(true);
  const plainMarginMm = isAnyLong ? PLAIN_MARGIN_MM.longHair : PLAIN_MARGIN_MM.shortHair;
  const hairDistances = resizePlane(hairDistanceMm, backdrop).data;
  const hasEarrings = !isAnyLong && ears.some((ear) => detectEarring(backdrop, ear));
  const lobeOffsetMm = hasEarrings ? LOBE_FADE_MM : 0;
  return generatePlane(backdrop, (index) => {
    const plainness = backdrop.plainness.data[index];
    const distanceMm = backdrop.personDistanceMm.data[index];
    const marginMm = lerp(CLUTTERED_MARGIN_MM, plainMarginMm, plainness);
    if (distanceMm > marginMm) return 0;
    const sideIndex = x.data[index] > 0 ? 1 : 0;
    const aboveLobe = smoothstep(
      -LOBE_FADE_MM,
      0,
      y.data[index] - ears[sideIndex].bottomYMm - lobeOffsetMm,
    );
    const nearLongHair = hasLongHair[sideIndex]
      ? smoothstep(marginMm, OPAQUE_FRACTION * marginMm, hairDistances[index] - CLUTTERED_MARGIN_MM)
      : 0;
    const flyaways =
      (hasEarrings ? 0 : plainness) *
      smoothstep(0, FLYAWAY_MARGIN_MM, distanceMm) *
      smoothstep(FLYAWAY_REACH_MM[0], FLYAWAY_REACH_MM[1], hairDistances[index]);
    return (
      Math.max(aboveLobe, nearLongHair, flyaways) *
      smoothstep(marginMm, OPAQUE_FRACTION * marginMm, distanceMm)
    );
  });
}

function findKnownPixels(backdrop: Backdrop, alpha: Plane): Plane {
  const nearDetail = blurPlane(backdrop.detail, NEAR_DETAIL_SIGMA_PX).data;
  return generatePlane(backdrop, (index) => {
    if (backdrop.personDistanceMm.data[index] < OPAQUE_FRACTION * CLUTTERED_MARGIN_MM) return 0;
    if (backdrop.plainness.data[index] < 0.5 || alpha.data[index] < 0.5) return 1;
    return nearDetail[index] > MAX_SOURCE_DETAIL ? 0 : PLAIN_KNOWN_WEIGHT;
  });
}

function createGrain(bust: Bust, backdrop: Backdrop): Plane {
  const texture = resizePlane(bust.texture, backdrop).data;
  const energies: number[] = [];
  for (let index = 0; index < texture.length; index += GRAIN_SAMPLE_STRIDE) {
    if (backdrop.ring.data[index] > 0) energies.push(texture[index]);
  }
  const sigma = Math.max(
    MIN_GRAIN_SIGMA,
    getRelativeNoiseSigma(computeQuantile(energies, GRAIN_QUANTILE)),
  );
  return generatePlane(UNIT_GRAIN, (index) => sigma * UNIT_GRAIN.data[index]);
}

/** `isHidden` selects the pixels of the bust that the person or the new hair will hide. */
export function reconstructBackground(
  scene: Scene,
  subject: Subject,
  isHidden: (index: number) => boolean,
): Background {
  const { bust } = subject;
  const backdrop = analyzeBackdrop(scene, subject);
  const alpha = computeAlpha(subject, backdrop);
  const known = findKnownPixels(backdrop, alpha);
  const grain = createGrain(bust, backdrop);
  const sourceAreaMm2 = measureAreaMm2(
    backdrop,
    generatePlane(backdrop, (index) => Math.ceil(known.data[index])),
  );
  const clutter = generatePlane(backdrop, (index) =>
    backdrop.plainness.data[index] < 0.5 ? alpha.data[index] : 0,
  );
  if (!clutter.data.includes(1)) {
    const image = fillSmooth(
      mapChannels(bust.image, (channel) => resizePlane(channel, backdrop)),
      known,
    );
    return { grid: backdrop, image, alpha, grain, sourceAreaMm2, synthesizedAreaMm2: 0 };
  }

  const hole = resizePlane(
    generatePlane(backdrop, (index) => (known.data[index] === 0 ? 1 : 0)),
    bust,
  ).data;
  const fineKnown = generatePlane(bust, (index) => (hole[index] < 0.5 ? 1 : 0));
  const target = resizePlane(clutter, bust);

  for (let index = 0; index < hole.length; index++) {
    target.data[index] = target.data[index] > 0 && hole[index] >= 0.5 && !isHidden(index) ? 1 : 0;
  }
  return {
    grid: bust,
    image: fillPatches(bust.image, fineKnown, target),
    alpha: resizePlane(alpha, bust),
    grain,
    sourceAreaMm2,
    synthesizedAreaMm2: measureAreaMm2(bust, target),
  };
}
