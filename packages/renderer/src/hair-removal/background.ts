/**
 * The background behind the hair. A plain wall is interpolated at low resolution over a wide
 * margin, which also removes flyaways. Clutter gets a narrow margin and patch synthesis.
 */
import { OUTLINE_Z_MM } from "../hair/bust";
import { blurPlane } from "../image/blur";
import { mapChannels, type Image } from "../image/image";
import { generatePlane, type Plane } from "../image/plane";
import { resizePlane } from "../image/resample";
import type { Fill } from "../inpainting/fill";
import { fillSmooth } from "../inpainting/smooth-fill";
import { fillTextured } from "../inpainting/texture-fill";
import { createRange, lerp, smoothstep } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import { computeCoronalCoordinates } from "../scene/head";
import type { Scene } from "../scene/scene";
import { analyzeBackdrop, type Backdrop } from "./backdrop";
import { detectEarring } from "./earrings";
import { measureAreaMm2, type Subject } from "./subject";
import { createWallGrain } from "./wall-grain";

export interface Background extends Fill {
  /** A tile of the wall's noise, as relative deviations. */
  readonly grain: Plane;
  /** The area of the invented edges that stay visible. */
  readonly edgeAreaMm2: number;
  /** The area of real background from which the fill is taken. */
  readonly sourceAreaMm2: number;
}

/** The margin is opaque up to this fraction of its width, and then fades. */
const OPAQUE_FRACTION = 0.7;
const FLYAWAY_SIGMA_PX = 3;
const FLYAWAY_DETAIL = [0.005, 0.04] as const;
const FLYAWAY_MARGIN_MM = 4;
const FLYAWAY_REACH_MM = [140, 110] as const;
/** On a plain wall, known pixels are soft constraints of this weight, which smooths them. */
const PLAIN_KNOWN_WEIGHT = 0.08;
/** Detail near the hair is a flyaway, so it is no source of the fill. */
const NEAR_DETAIL_SIGMA_PX = 0.7;
const MAX_SOURCE_DETAIL = 0.02;
const LOBE_FADE_MM = 8;
/** Objects colour the wall only if none of it is visible. */
const MIN_OBJECT_WEIGHT = 0.001;
const MAX_WALL_DEVIATION = 0.2;
const MEDIAN_SAMPLE_STRIDE = 13;
const PLAINNESS = { synthesized: 0.4, interpolated: 0.8 };

function computeAlpha({ ears, hasLongHair, hairDistanceMm }: Subject, backdrop: Backdrop): Plane {
  const { x, y } = computeCoronalCoordinates(backdrop.head, backdrop, OUTLINE_Z_MM);
  const isAnyLong = hasLongHair.includes(true);
  const { marginsMm } = backdrop;
  const hairDistances = resizePlane(hairDistanceMm, backdrop).data;
  const hasEarrings = !isAnyLong && ears.some((ear) => detectEarring(backdrop, ear));
  const outerDetail = generatePlane(backdrop, (index) =>
    backdrop.personDistanceMm.data[index] > marginsMm.cluttered
      ? backdrop.detail.data[index] * backdrop.plainness.data[index]
      : 0,
  );
  const flyawayDetail = blurPlane(outerDetail, FLYAWAY_SIGMA_PX).data;
  const lobeOffsetMm = hasEarrings ? LOBE_FADE_MM : 0;
  return generatePlane(backdrop, (index) => {
    const plainness = backdrop.plainness.data[index];
    const distanceMm = backdrop.personDistanceMm.data[index];
    const marginMm = lerp(marginsMm.cluttered, marginsMm.plain, plainness);
    const nearFlyaway =
      distanceMm < marginsMm.flyaways
        ? plainness * smoothstep(FLYAWAY_DETAIL[0], FLYAWAY_DETAIL[1], flyawayDetail[index])
        : 0;
    const opacity = Math.max(
      nearFlyaway,
      smoothstep(marginMm, OPAQUE_FRACTION * marginMm, distanceMm),
    );
    if (opacity === 0) return 0;
    const sideIndex = x.data[index] > 0 ? 1 : 0;
    const aboveLobe = smoothstep(
      -LOBE_FADE_MM,
      0,
      y.data[index] - ears[sideIndex].bottomYMm - lobeOffsetMm,
    );
    const nearLongHair = hasLongHair[sideIndex]
      ? smoothstep(marginMm, OPAQUE_FRACTION * marginMm, hairDistances[index] - marginsMm.cluttered)
      : 0;
    const flyaways =
      (hasEarrings ? 0 : plainness) *
      smoothstep(0, FLYAWAY_MARGIN_MM, distanceMm) *
      smoothstep(FLYAWAY_REACH_MM[0], FLYAWAY_REACH_MM[1], hairDistances[index]);
    return opacity * Math.max(aboveLobe, nearLongHair, flyaways);
  });
}

function findKnownPixels(backdrop: Backdrop, alpha: Plane): Plane {
  const nearDetail = blurPlane(backdrop.detail, NEAR_DETAIL_SIGMA_PX).data;
  return generatePlane(backdrop, (index) => {
    if (backdrop.personDistanceMm.data[index] < OPAQUE_FRACTION * backdrop.marginsMm.cluttered)
      return 0;
    if (backdrop.plainness.data[index] < 0.5 || alpha.data[index] < 0.5) return 1;
    return nearDetail[index] > MAX_SOURCE_DETAIL ? 0 : PLAIN_KNOWN_WEIGHT;
  });
}

/** Interpolates the wall. An odd colour in the replaced margin is a shadow or part of a logo. */
function fillWall(backdrop: Backdrop, known: Plane): Image {
  const { image, plainness } = backdrop;
  const sampleIndices = createRange(0, known.data.length - 1, MEDIAN_SAMPLE_STRIDE).filter(
    (index) => known.data[index] > 0,
  );
  const medians = image.channels.map(({ data }) =>
    computeQuantile(
      sampleIndices.map((index) => data[index]),
      0.5,
    ),
  );
  const weights = generatePlane(backdrop, (index) => {
    if (known.data[index] === 0) return 0;
    const isOutlier =
      known.data[index] < 1 &&
      image.channels.some(
        ({ data }, channel) => Math.abs(data[index] - medians[channel]) > MAX_WALL_DEVIATION,
      );
    return known.data[index] * Math.max(MIN_OBJECT_WEIGHT, isOutlier ? 0 : plainness.data[index]);
  });
  return fillSmooth(image, weights);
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
  const grain = createWallGrain(scene, backdrop, known);
  const sourceAreaMm2 = measureAreaMm2(
    backdrop,
    generatePlane(backdrop, (index) => Math.ceil(known.data[index])),
  );
  const wall = fillWall(backdrop, known);
  const clutter = generatePlane(backdrop, (index) =>
    alpha.data[index] > 0
      ? smoothstep(PLAINNESS.interpolated, PLAINNESS.synthesized, backdrop.plainness.data[index])
      : 0,
  );
  if (!clutter.data.includes(1)) {
    return { grid: backdrop, image: wall, alpha, grain, sourceAreaMm2, edgeAreaMm2: 0 };
  }

  const hole = generatePlane(backdrop, (index) => Number(known.data[index] === 0));
  const [fineHole, fineClutter] = [hole, clutter].map((plane) => resizePlane(plane, bust).data);
  const fineKnown = generatePlane(bust, (index) => Number(fineHole[index] < 0.5));
  const target = generatePlane(bust, (index) =>
    Number(fineClutter[index] > 0 && fineKnown.data[index] === 0 && !isHidden(index)),
  );
  const textured = fillTextured(bust.image, fineKnown, target);
  const image = mapChannels(textured.image, ({ data }, channelIndex) => {
    const smooth = resizePlane(wall.channels[channelIndex], bust).data;
    return generatePlane(bust, (index) => lerp(smooth[index], data[index], fineClutter[index]));
  });
  return {
    grid: bust,
    image,
    alpha: resizePlane(alpha, bust),
    grain,
    sourceAreaMm2,
    edgeAreaMm2: measureAreaMm2(bust, textured.edges),
  };
}
