import type { Receipt } from "@facewise/contract";

/** The receipt that fake Billing returns. Only the servers in this directory accept it. */
export const TEST_RECEIPT: Receipt = { store: "apple", purchaseToken: "test-receipt" };
