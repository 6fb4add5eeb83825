import type { LookCategory, LookId } from "@facewise/contract";
import type { FaceShape } from "@facewise/face";

/** One instruction for an optician or a barber. */
export interface ShopNote {
  readonly label: string;
  readonly value: string;
}

export interface Look {
  readonly id: LookId;
  readonly category: LookCategory;
  /** Short name for lists that show the category. `getLookTitle` returns the standalone form. */
  readonly name: string;
  /** Trade convention, model-labelled from opticians' and barbers' published guides. */
  readonly suitedShapes: readonly FaceShape[];
  /** One sentence per shape. For a shape outside `suitedShapes`, it states the drawback. */
  readonly effectText: Record<FaceShape, string>;
  readonly shopNotes: readonly ShopNote[];
}
