import { roundMetrics } from "../measurement/metrics";
import type { Classification, FaceMetrics, RuleCondition, RuleResult } from "../types";
import { SHAPE_RULES } from "./shape-rules";

/**
 * Applies `SHAPE_RULES` to the calibrated `scores`. They are compared at display precision, so
 * that a displayed value never contradicts the result of its condition.
 */
export function classifyShape(scores: FaceMetrics): Classification {
  const roundedScores = roundMetrics(scores);
  const evaluatedRules = SHAPE_RULES.map(({ shape, conditions }) => ({
    shape,
    conditions: conditions.map((condition) => ({
      ...condition,
      isMet: isConditionMet(condition, roundedScores),
    })),
  }));
  const matchedIndex = evaluatedRules.findIndex(({ conditions }) =>
    conditions.every(({ isMet }) => isMet),
  );
  return {
    shape: evaluatedRules[matchedIndex].shape,
    ruleResults: evaluatedRules.map((rule, ruleIndex) => ({
      ...rule,
      status: getRuleStatus(ruleIndex, matchedIndex),
    })),
  };
}

function isConditionMet(
  { metric, operator, operand }: RuleCondition,
  scores: FaceMetrics,
): boolean {
  const threshold = typeof operand === "number" ? operand : scores[operand];
  switch (operator) {
    case "<":
      return scores[metric] < threshold;
    case ">":
      return scores[metric] > threshold;
    case ">=":
      return scores[metric] >= threshold;
  }
}

function getRuleStatus(ruleIndex: number, matchedIndex: number): RuleResult["status"] {
  if (ruleIndex === matchedIndex) return "matched";
  return ruleIndex < matchedIndex ? "not_matched" : "not_checked";
}
