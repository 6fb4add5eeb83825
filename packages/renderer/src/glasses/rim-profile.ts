/**
 * The typical cross-section of the rims. A quantile along the outline keeps the edges that run
 * parallel to it, however faint, such as the far edge of clear acetate.
 */
import { clamp, createRange } from "../math/scalar";
import { computeQuantile } from "../math/statistics";
import type { TracingView } from "./front-view";
import { createOutwardRays, selectLowerArc, type LensOutline } from "./lens-outline";
import { sampleProfiles, STEP_MM } from "./strips";

/** Contrasts are changes of log luminance per millimetre. */
export interface RimProfile {
  /** From this contrast, an edge on the skin belongs to the frame. */
  readonly skinEdgeContrast: number;
  /** Eyebrows, lashes and the hairline are parallel to a rim too, so they need a higher one. */
  readonly hairEdgeContrast: number;
  /** How far the rim on the cheek extends on each side of the traced outline. */
  readonly inwardMm: number;
  readonly outwardMm: number;
}

const MAX_WIDTH_MM = 6;
const OFFSETS_MM = createRange(-MAX_WIDTH_MM, MAX_WIDTH_MM, STEP_MM);
const TRACE_TOLERANCE_MM = 1;
const SKIN_CONTRAST_RANGE = [0.08, 0.24] as const;
const HAIR_CONTRAST_RANGE = [0.18, 0.4] as const;
const STRONG_RIM_QUANTILE = 0.8;
/** Creases and shadows are weaker than this share of the contrast of the rims. */
const EDGE_PER_RIM_CONTRAST = 0.6;
/** A crease runs along only a part of the rim. */
const CONTINUITY_QUANTILE = 0.33;
const CLUTTER_QUANTILE = 0.15;
/** Excess over the clutter of the cross-section: relative to that of its peak, and absolute. */
const BORDER_CONTRAST_FRACTION = 0.2;
const MIN_BORDER_CONTRAST = 0.02;

/** Returns, for each ray of `lens`, the contrast at each of `OFFSETS_MM`. */
function measureContrasts(view: TracingView, lens: LensOutline, side: number): number[][] {
  const rays = createOutwardRays(lens, side);
  const radiusMm = MAX_WIDTH_MM + STEP_MM;
  const { width, data } = sampleProfiles(view, {
    rays,
    minOffsetMm: -radiusMm,
    maxOffsetMm: radiusMm,
  });
  return rays.map((_, row) =>
    OFFSETS_MM.map((_, column) =>
      Math.abs(data[row * width + column + 2] - data[row * width + column]),
    ),
  );
}

export function measureRimProfile(view: TracingView, lenses: readonly LensOutline[]): RimProfile {
  const contrastsBySide = lenses.map((lens, side) => measureContrasts(view, lens, side));
  const peaks = contrastsBySide
    .flat()
    .map((contrasts) =>
      Math.max(
        ...contrasts.filter((_, column) => Math.abs(OFFSETS_MM[column]) <= TRACE_TOLERANCE_MM),
      ),
    );
  const cheekContrasts = contrastsBySide.flatMap(selectLowerArc);
  const section = OFFSETS_MM.map((_, column) =>
    computeQuantile(
      cheekContrasts.map((contrasts) => contrasts[column]),
      CONTINUITY_QUANTILE,
    ),
  );
  const clutter = computeQuantile(section, CLUTTER_QUANTILE);
  const threshold =
    clutter +
    Math.max(MIN_BORDER_CONTRAST, BORDER_CONTRAST_FRACTION * (Math.max(...section) - clutter));
  const edgeOffsetsMm = OFFSETS_MM.filter((_, column) => section[column] > threshold);
  return {
    skinEdgeContrast: clamp(
      EDGE_PER_RIM_CONTRAST * computeQuantile(peaks, 0.5),
      ...SKIN_CONTRAST_RANGE,
    ),
    hairEdgeContrast: clamp(
      EDGE_PER_RIM_CONTRAST * computeQuantile(peaks, STRONG_RIM_QUANTILE),
      ...HAIR_CONTRAST_RANGE,
    ),
    inwardMm: -Math.min(-TRACE_TOLERANCE_MM, ...edgeOffsetsMm),
    outwardMm: Math.max(TRACE_TOLERANCE_MM, ...edgeOffsetsMm),
  };
}
