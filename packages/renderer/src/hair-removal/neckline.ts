/** The boundary between skin and clothes: a quarter ellipse per side, fitted to what is visible. */
import { getSideIndex } from "../hair/bust";
import { generatePlane, type Plane } from "../image/plane";
import { createRange } from "../math/scalar";
import { CHIN_INDEX } from "../scene/face-mesh";
import { createSideSampler, maximizeScore } from "./outline-fitting";
import type { Shoulder } from "./shoulder-outline";
import type { Subject } from "./subject";

interface Neckline {
  readonly halfWidthMm: number;
  readonly depthMm: number;
}

/** The ellipse's centre lies this far above the shoulder; above it, the whole neck is bare. */
const CENTER_HEIGHT_MM = 30;
const AVERAGE_GAP_MM = 12;
const AVERAGE_DEPTH_MM = 85;
const STEP_MM = 7;
const COLUMNS_MM = createRange(2, 170, STEP_MM);
const BOTTOM_Y_MM = -230;
/** A depth of 0 is a turtleneck. */
const CANDIDATES = { halfWidthMm: createRange(36, 200, 6), depthMm: createRange(0, 260, 13) };
/** Scores are in square millimetres that agree; priors are per squared millimetre of deviation. */
const PRIOR_WEIGHTS: Neckline = { halfWidthMm: 0.3, depthMm: 0.015 };
/** Samples on hair and on the background score less than this. */
const MIN_SAMPLE_SCORE = 1;

function isInside(
  { halfWidthMm, depthMm }: Neckline,
  shoulder: Shoulder,
  x: number,
  y: number,
): boolean {
  if (depthMm === 0) return false;
  const down = (shoulder.shoulderYMm + CENTER_HEIGHT_MM - y) / depthMm;
  if (down < 0) return x < Math.max(halfWidthMm, shoulder.neckXMm + AVERAGE_GAP_MM);
  return (x / halfWidthMm) ** 2 + down * down < 1;
}

function fitNeckline({ bust, skinMask, clothingMask }: Subject, shoulder: Shoulder): Neckline {
  const sampleSkin = createSideSampler(bust, skinMask, shoulder.side);
  const sampleClothing = createSideSampler(bust, clothingMask, shoulder.side);
  const samples = createRange(BOTTOM_Y_MM, bust.head.points[CHIN_INDEX].y, STEP_MM).flatMap((y) =>
    COLUMNS_MM.map((x) => ({
      x,
      y,
      score: (sampleSkin(x, y) - sampleClothing(x, y)) * STEP_MM ** 2,
    })).filter(({ score }) => Math.abs(score) > MIN_SAMPLE_SCORE),
  );
  const expected = { halfWidthMm: shoulder.neckXMm + AVERAGE_GAP_MM, depthMm: AVERAGE_DEPTH_MM };
  return maximizeScore(expected, CANDIDATES, (neckline) => {
    let total = -PRIOR_WEIGHTS.halfWidthMm * (neckline.halfWidthMm - expected.halfWidthMm) ** 2;
    total -= PRIOR_WEIGHTS.depthMm * (neckline.depthMm - expected.depthMm) ** 2;
    for (const { x, y, score } of samples) if (isInside(neckline, shoulder, x, y)) total += score;
    return total;
  });
}

/** Returns 1 where the body is expected to be bare and 0 where it is expected to be clothed. */
export function estimateBareRegion(subject: Subject): Plane {
  const { bust, shoulders } = subject;
  const necklines = shoulders.map((shoulder) => fitNeckline(subject, shoulder));
  return generatePlane(bust, (index) => {
    const sideIndex = getSideIndex(bust, index);
    return isInside(
      necklines[sideIndex],
      shoulders[sideIndex],
      Math.abs(bust.x[index]),
      bust.y[index],
    )
      ? 1
      : 0;
  });
}
