/** Divides each eyebrow into sections. A section is visible if bare skin lies just above it. */
import { samplePlane } from "../../image/plane";
import { getBrowSections, type BrowSection } from "../../inpainting/eyebrow";
import { createRange, evaluateCurve, type Curve } from "../../math/scalar";
import type { RayCaster } from "./bare-skin-rays";
import type { Subject } from "../subject";

export interface ObservedSection extends BrowSection {
  readonly isHidden: boolean;
  /** Distance along the normal to the skin above the eyebrow. */
  readonly topMm: number;
}

const BROW_RAY_MM = createRange(3, 9, 1);
const BROW_SECTION_COUNT = 10;
/** A shorter visible part would show its seam to the drawn hairs. */
const MIN_VISIBLE_SECTION_COUNT = 6;
/** Hair beside the temple may hide this many sections without coming near the eye. */
const TAIL_SECTION_COUNT = 2;
/**
 * Over the section's index: further from the hair mask, darkness is shade and not hair. The mask
 * misses more of a fringe than of hair that leaves the hairline bare.
 */
const HAIR_REACH_CURVES_MM: Record<"shortHair" | "longHair" | "fringe", Curve> = {
  shortHair: [
    [2, 12],
    [6, 3],
  ],
  longHair: [
    [2, 18],
    [6, 9],
    [9, 6],
  ],
  fringe: [
    [3, 26],
    [6, 16],
    [9, 9],
  ],
};
/** A barely visible eyebrow that lacks this many more sections than the other is mirrored whole. */
const MIN_MIRRORED_SECTION_DEFICIT = 3;

function observeBrow(
  { bust: { head }, hairDistanceMm, hairlineYMm, hasLongHair, isBald }: Subject,
  sideIndex: number,
  castRay: RayCaster,
): ObservedSection[] {
  const sections = getBrowSections(head, sideIndex, BROW_SECTION_COUNT);
  const hairKind = hasLongHair[sideIndex] ? "longHair" : "shortHair";
  const reachCurve = HAIR_REACH_CURVES_MM[hairlineYMm === undefined ? "fringe" : hairKind];
  const topsMm = sections.map(({ center, normal }, index) => {
    const { x, y } = center.clone().applyMatrix4(head.headToImage);
    const isClear = isBald || samplePlane(hairDistanceMm, x, y) > evaluateCurve(reachCurve, index);
    return castRay(center, normal, BROW_RAY_MM) ?? (isClear ? BROW_RAY_MM[0] : undefined);
  });
  const isVisible = topsMm.map((topMm) => topMm !== undefined);
  // Only a long run of visible sections stays, and it must begin near the head of the eyebrow.
  const start = isVisible.indexOf(true);
  const end = [...isVisible, false].indexOf(false, start);
  const isRunKept = start >= 0 && start <= 1 && end - start >= MIN_VISIBLE_SECTION_COUNT;
  return sections.map((section, index) => ({
    topMm: topsMm[index] ?? 0,
    isHidden: !isRunKept || index < start || index >= end,
    ...section,
  }));
}

export function isUnderFringe(sections: readonly ObservedSection[]): boolean {
  return sections.slice(0, -TAIL_SECTION_COUNT).some(({ isHidden }) => isHidden);
}

export function countHiddenSections(sections: readonly ObservedSection[]): number {
  return sections.filter(({ isHidden }) => isHidden).length;
}

/** Returns `[left, right]`, each from the head of the eyebrow to its tail. */
export function observeEyebrows(subject: Subject, castRay: RayCaster): ObservedSection[][] {
  const brows = [0, 1].map((sideIndex) => observeBrow(subject, sideIndex, castRay));
  const counts = brows.map(countHiddenSections);
  return brows.map((sections, sideIndex) => {
    const isBarelyVisible = sections.length - counts[sideIndex] === MIN_VISIBLE_SECTION_COUNT;
    const deficit = counts[sideIndex] - counts[1 - sideIndex];
    if (!isBarelyVisible || deficit < MIN_MIRRORED_SECTION_DEFICIT) return sections;
    return sections.map((section) => ({ ...section, isHidden: true }));
  });
}
