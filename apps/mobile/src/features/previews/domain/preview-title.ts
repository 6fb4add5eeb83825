import { getLook, getLookTitle } from "../../looks/domain/catalog";
import { FINISH_LABELS } from "../../looks/domain/labels";
import type { Preview } from "./preview";

/** Returns, for example, "Round frames, Black" or "Goatee". */
export function getPreviewTitle({ lookId, finishId }: Preview): string {
  const lookTitle = getLookTitle(getLook(lookId));
  return finishId ? `${lookTitle}, ${FINISH_LABELS[finishId]}` : lookTitle;
}
