/** The background behind the hair: a membrane for a plain wall, and a textured fill for clutter. */
import type { Bust } from "../../hair/bust";
import { computeDistanceMm } from "../../image/distance";
import { mapChannels, type Image } from "../../image/image";
import { generatePlane, multiplyPlanes, type Plane } from "../../image/plane";
import { resizePlane } from "../../image/resample";
import type { Fill } from "../../inpainting/fill";
import { fillPatches } from "../../inpainting/patch-fill";
import { fillSmooth } from "../../inpainting/smooth-fill";
import { fillTextured } from "../../inpainting/texture-fill";
import { createRange, lerp, smoothstep } from "../../math/scalar";
import { computeQuantile } from "../../math/statistics";
import type { Scene } from "../../scene/scene";
import { OPAQUE_MASK_VALUE } from "../anatomy";
import {
  analyzeBackground,
  measureEdgeContrast,
  type BackgroundAnalysis,
} from "./background-analysis";
import { computeMarginAlpha, findKnownPixels } from "./background-margin";
import { measureAreaMm2, type Subject } from "../subject";
import { createWallGrain } from "./wall-grain";

export interface Background extends Fill {
  /** A tile of the wall's noise, as relative deviations. */
  readonly grain: Plane;
  /** Whether more edges run behind the hair than can be continued. If so, the fill is coarse. */
  readonly needsDefocus: boolean;
  /** The area of real background from which the fill is taken. */
  readonly sourceAreaMm2: number;
}

/** Objects colour the wall only if none of it is visible. */
const MIN_OBJECT_WEIGHT = 0.001;
const MAX_WALL_DEVIATION = 0.2;
const MEDIAN_SAMPLE_STRIDE = 13;
const PLAINNESS = { synthesized: 0.4, interpolated: 0.8 };
/** Edges of this contrast within this reach of the hole must be continued into it. */
const CUT_EDGES = { minContrast: 0.3, reachMm: 14, maxAreaMm2: 120 };
/** Any edge can be continued across the band that this much hair hid; new hair covers most of it. */
const MAX_NARROW_HOLE_AREA_MM2 = { shortHair: 7000, longHair: 2500 };

/** Interpolates the wall. An odd colour in the replaced margin is a shadow or part of a logo. */
function fillWall(analysis: BackgroundAnalysis, known: Plane): Image {
  const { image, plainness } = analysis;
  const sampleIndices = createRange(0, known.data.length - 1, MEDIAN_SAMPLE_STRIDE).filter(
    (index) => known.data[index] > 0,
  );
  const medians = image.channels.map(({ data }) =>
    computeQuantile(
      sampleIndices.map((index) => data[index]),
      0.5,
    ),
  );
  const weights = generatePlane(analysis, (index) => {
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

/** `hole` is 1 where clutter must be synthesized and stays in view. */
function canContinueClutter(
  { hairMask, hasLongHair }: Subject,
  analysis: BackgroundAnalysis,
  known: Plane,
  hole: Plane,
): boolean {
  const hairAreaMm2 = measureAreaMm2(
    analysis,
    multiplyPlanes(resizePlane(hairMask, analysis), hole),
  );
  const distancesMm = computeDistanceMm(hole, analysis.head.pixelsPerMm).data;
  const cutEdges = generatePlane(analysis, (index, column, row) =>
    Number(
      known.data[index] === 1 &&
        distancesMm[index] < CUT_EDGES.reachMm &&
        measureEdgeContrast(analysis.image, column, row) > CUT_EDGES.minContrast,
    ),
  );
  return (
    hairAreaMm2 < MAX_NARROW_HOLE_AREA_MM2[hasLongHair.includes(true) ? "longHair" : "shortHair"] ||
    measureAreaMm2(analysis, cutEdges) < CUT_EDGES.maxAreaMm2
  );
}

/** Extends `alpha` over all background but a narrow rim, which keeps the body's real outline. */
function extendToSilhouette({ bodyMask }: Subject, alpha: Plane): Plane {
  const { data } = resizePlane(bodyMask, alpha);
  return generatePlane(alpha, (index) =>
    Math.max(alpha.data[index], smoothstep(0.5, 0, data[index])),
  );
}

/** Blends from `wall` to a textured fill by `clutter`. The result lies on the grid of `bust`. */
function fillClutter(bust: Bust, wall: Image, clutter: Plane, source: Plane, hole: Plane): Image {
  const [weights, fineSource, fineHole] = [clutter, source, hole].map(
    (plane) => resizePlane(plane, bust).data,
  );
  const known = generatePlane(bust, (index) => Number(fineSource[index] > 0.5));
  const target = generatePlane(bust, (index) =>
    Number(fineHole[index] > 0 && known.data[index] === 0),
  );
  return mapChannels(
    fillTextured(bust.image, known, target, { isInFocus: false }).image,
    (channel, channelIndex) => {
      const smooth = resizePlane(wall.channels[channelIndex], bust).data;
      const { data } = channel;
      for (let index = 0; index < data.length; index++)
        data[index] = lerp(smooth[index], data[index], weights[index]);
      return channel;
    },
  );
}

/** `isHidden` selects the pixels of the bust that the person or the new hair will hide. */
export function reconstructBackground(
  scene: Scene,
  subject: Subject,
  isHidden: (index: number) => boolean,
): Background {
  const { bust } = subject;
  const analysis = analyzeBackground(scene, subject);
  const alpha = computeMarginAlpha(subject, analysis);
  const known = findKnownPixels(analysis, alpha);
  const source = generatePlane(analysis, (index) => Math.ceil(known.data[index]));
  const sourceAreaMm2 = measureAreaMm2(analysis, source);
  const grain = createWallGrain(scene, analysis, multiplyPlanes(source, analysis.plainness));
  const wall = fillWall(analysis, known);
  const clutter = generatePlane(analysis, (index) =>
    alpha.data[index] > 0
      ? smoothstep(PLAINNESS.interpolated, PLAINNESS.synthesized, analysis.plainness.data[index])
      : 0,
  );
  if (!clutter.data.includes(1)) {
    return { grid: analysis, image: wall, alpha, grain, sourceAreaMm2, needsDefocus: false };
  }

  const hidden = resizePlane(
    generatePlane(bust, (index) => Number(isHidden(index))),
    analysis,
  ).data;
  const hole = generatePlane(analysis, (index) =>
    Number(
      clutter.data[index] > 0 && source.data[index] === 0 && hidden[index] < OPAQUE_MASK_VALUE,
    ),
  );
  if (!canContinueClutter(subject, analysis, known, hole)) {
    const image = fillPatches(analysis.image, source, hole);
    return {
      grid: analysis,
      image,
      alpha: extendToSilhouette(subject, alpha),
      grain,
      sourceAreaMm2,
      needsDefocus: true,
    };
  }
  const image = fillClutter(bust, wall, clutter, source, hole);
  return {
    grid: bust,
    image,
    alpha: resizePlane(alpha, bust),
    grain,
    sourceAreaMm2,
    needsDefocus: false,
  };
}
