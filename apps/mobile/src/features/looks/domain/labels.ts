import type { FinishId, LookCategory } from "@facewise/contract";

export const CATEGORY_LABELS: Record<LookCategory, string> = {
  frame: "Frames",
  beard: "Beards",
  haircut: "Haircuts",
};

export const FINISH_LABELS: Record<FinishId, string> = {
  black: "Black",
  tortoiseshell: "Tortoiseshell",
  honey: "Honey",
  clear: "Clear",
  navy: "Navy",
  burgundy: "Burgundy",
  gold: "Gold",
  silver: "Silver",
  gunmetal: "Gunmetal",
};
