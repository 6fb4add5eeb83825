import type { FinishId } from "@facewise/contract";
import { FINISH_LABELS } from "./labels";
import type { Look, ShopNote } from "./look";

export function getShopNotes(look: Look, finishId: FinishId | undefined): readonly ShopNote[] {
  if (!finishId) return look.shopNotes;
  return [...look.shopNotes, { label: "Finish", value: FINISH_LABELS[finishId] }];
}
