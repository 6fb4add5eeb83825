/**
 * Restores hidden eyebrows. The more visible one is completed with drawn hairs that match what
 * shows of it, and is then mirrored over what is missing of the other.
 */
import {
  computeTrimmedMean,
  createRgb,
  getLuminance,
  lerpRgb,
  scaleRgb,
  type Rgb,
} from "../../image/color";
import { computeDistanceMm } from "../../image/distance";
import { generatePlane } from "../../image/plane";
import { drawEyebrow, type BrowShape } from "../../inpainting/eyebrow";
import type { Fill } from "../../inpainting/fill";
import { clamp, createRange, smoothstep } from "../../math/scalar";
import { computeMean, computeQuantile } from "../../math/statistics";
import { readColors } from "../../scene/patches";
import type { Scene } from "../../scene/scene";
import { mirrorOrbit } from "./mirror-orbit";
import type { Subject } from "../subject";
import { countHiddenSections, type ObservedSection } from "./visible-eyebrows";
import type { VisibleFeatures } from "./visible-features";

interface BrowStyle extends BrowShape {
  readonly color: Rgb;
}

/** Under a fringe, the landmarks arch the eyebrows too much. */
const HIDDEN_BROW = { offsetMm: 0.3, archMm: -0.8 };
const HIDDEN_THICKNESS_MM = { bearded: 8.5, shortHair: 7.5, longHair: 6 };
/** The luminance of an unseen eyebrow's hairs: relative to the hair, and its range over the skin. */
const LUMINANCE_PER_HAIR = 0.8;
const LUMINANCE_PER_SKIN = [0.22, 0.44] as const;
/** Darkening skin with these exponents gives the brown of undyed hair. */
const PIGMENT_EXPONENTS: Rgb = [0.94, 1.02, 1.1];
const HAIR_HUE_WEIGHT = 0.25;

/** With fewer sections missing, the eyebrow merely fades out a little early. */
const MIN_RESTORED_SECTION_COUNT = 2;
/** Drawn hairs reach this far from the hidden sections. */
const OVERLAP_MM = 7;
const PROFILE_STEP_MM = 0.5;
const PROFILE_BOTTOM_MM = -7;
/** Luminance ranks: within a profile, and among the sections. */
const CORE_QUANTILES = [0, 0.15] as const;
const SKIN_QUANTILES = [0.8, 1] as const;
const PIGMENT_QUANTILES = [0.2, 0.7] as const;
const ADJACENT_SECTION_COUNT = 2;
const MAX_MEASURED_LUMINANCE_PER_SKIN = 0.55;
const MIN_THICKNESS_MM = 4;
/** The opacity of a drawn eyebrow's densest part. */
const CORE_OPACITY = 0.72;

function inferBrowStyle(
  { skinColor }: Scene,
  { hairColor, hasBeard, hasLongHair }: Subject,
): BrowStyle {
  const hairLuminance = getLuminance(hairColor.pigment) + Number.EPSILON;
  const ratio = (LUMINANCE_PER_HAIR * hairLuminance) / getLuminance(skinColor);
  const darkening = clamp(ratio, ...LUMINANCE_PER_SKIN);
  const brown = createRgb((index) => skinColor[index] * darkening ** PIGMENT_EXPONENTS[index]);
  const hairHue = scaleRgb(hairColor.pigment, getLuminance(brown) / hairLuminance);
  const hairKind = hasLongHair.includes(true) ? "longHair" : "shortHair";
  return {
    ...HIDDEN_BROW,
    thicknessMm: HIDDEN_THICKNESS_MM[hasBeard ? "bearded" : hairKind],
    color: lerpRgb(brown, hairHue, HAIR_HUE_WEIGHT),
  };
}

/** Reads the profile across one section: the eyebrow is the part darker than its half maximum. */
function measureSection(
  { photo, head }: Scene,
  section: ObservedSection,
): Omit<BrowStyle, "archMm"> {
  const { center, normal, topMm } = section;
  const heightsMm = createRange(PROFILE_BOTTOM_MM, topMm, PROFILE_STEP_MM);
  const colors = readColors(
    photo,
    heightsMm.map((heightMm) =>
      center.clone().addScaledVector(normal, heightMm).applyMatrix4(head.headToImage),
    ),
  );
  const core = computeTrimmedMean(colors, ...CORE_QUANTILES);
  const skin = computeTrimmedMean(colors, ...SKIN_QUANTILES);
  const threshold = getLuminance(lerpRgb(core, skin, 0.5));
  const darkHeightsMm = heightsMm.filter((_, index) => getLuminance(colors[index]) < threshold);
  return {
    offsetMm: computeMean(darkHeightsMm),
    thicknessMm: darkHeightsMm.length * PROFILE_STEP_MM,
    color: createRgb((index) => clamp(skin[index] + (core[index] - skin[index]) / CORE_OPACITY)),
  };
}

function measureBrowStyle(scene: Scene, sections: readonly ObservedSection[]): BrowStyle {
  const styles = sections
    .filter(({ isHidden }) => !isHidden)
    .map((section) => measureSection(scene, section));
  // The drawn part must line up with the end of the visible part that it continues.
  const adjacent = sections[0].isHidden
    ? styles.slice(0, ADJACENT_SECTION_COUNT)
    : styles.slice(-ADJACENT_SECTION_COUNT);
  const thicknessesMm = styles.map(({ thicknessMm }) => thicknessMm);
  const color = computeTrimmedMean(
    styles.map((style) => style.color),
    ...PIGMENT_QUANTILES,
  );
  const maxLuminance = MAX_MEASURED_LUMINANCE_PER_SKIN * getLuminance(scene.skinColor);
  return {
    offsetMm: computeMean(adjacent.map(({ offsetMm }) => offsetMm)),
    archMm: 0,
    thicknessMm: Math.max(MIN_THICKNESS_MM, computeQuantile(thicknessesMm, 0.5)),
    color: scaleRgb(color, Math.min(1, maxLuminance / getLuminance(color))),
  };
}

/** Call it after `skin` has been composited into `scene.photo`. */
export function restoreEyebrows(
  scene: Scene,
  subject: Subject,
  { brows, hiddenBrowMask }: VisibleFeatures,
  skin: Fill,
): void {
  const hiddenCounts = brows.map(countHiddenSections);
  const sourceIndex = hiddenCounts[0] <= hiddenCounts[1] ? 0 : 1;
  if (hiddenCounts[sourceIndex] === brows[sourceIndex].length) {
    const style = inferBrowStyle(scene, subject);
    for (const sideIndex of [0, 1]) drawEyebrow(scene, sideIndex, skin, style.color, style);
    return;
  }
  if (hiddenCounts[sourceIndex] >= MIN_RESTORED_SECTION_COUNT) {
    const style = measureBrowStyle(scene, brows[sourceIndex]);
    const distancesMm = computeDistanceMm(hiddenBrowMask, subject.bust.head.pixelsPerMm).data;
    const alpha = generatePlane(
      skin.alpha,
      (index) =>
        skin.alpha.data[index] * smoothstep(OVERLAP_MM, OVERLAP_MM / 2, distancesMm[index]),
    );
    drawEyebrow(scene, sourceIndex, { grid: skin.grid, alpha }, style.color, style);
  }
  if (hiddenCounts[1 - sourceIndex] >= MIN_RESTORED_SECTION_COUNT)
    mirrorOrbit(scene, 1 - sourceIndex, skin);
}
