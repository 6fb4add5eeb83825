import type { ShapeRule } from "../types";

/** In evaluation order: the first rule whose conditions are all met gives the shape. */
export const SHAPE_RULES: readonly ShapeRule[] = [
  {
    shape: "oblong",
    conditions: [{ metric: "lengthWidthRatio", operator: ">=", operand: 1.5 }],
  },
  {
    shape: "triangle",
    conditions: [
      { metric: "jawCheekRatio", operator: ">", operand: 1 },
      { metric: "foreheadCheekRatio", operator: "<", operand: "jawCheekRatio" },
    ],
  },
  {
    shape: "heart",
    conditions: [
      { metric: "foreheadCheekRatio", operator: ">=", operand: 0.95 },
      { metric: "jawCheekRatio", operator: "<", operand: 0.75 },
    ],
  },
  {
    shape: "diamond",
    conditions: [
      { metric: "foreheadCheekRatio", operator: "<", operand: 0.85 },
      { metric: "jawCheekRatio", operator: "<", operand: 0.8 },
    ],
  },
  {
    shape: "square",
    conditions: [
      { metric: "lengthWidthRatio", operator: "<", operand: 1.25 },
      { metric: "jawCheekRatio", operator: ">=", operand: 0.9 },
      { metric: "jawAngleDeg", operator: "<", operand: 130 },
    ],
  },
  {
    shape: "round",
    conditions: [
      { metric: "lengthWidthRatio", operator: "<", operand: 1.25 },
      { metric: "jawAngleDeg", operator: ">=", operand: 130 },
    ],
  },
  { shape: "oval", conditions: [] },
];
