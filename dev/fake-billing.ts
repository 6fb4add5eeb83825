import type { Billing, SubscriptionStatus } from "../apps/mobile/src/app/services/billing";
import { TEST_RECEIPT } from "./server/test-receipt";
import { waitForSlowResponse, type SwitchStore } from "./switch-store";

/** A store account whose state is the `subscription` switch. Only the dev server accepts its receipt. */
export function createFakeBilling(switchStore: SwitchStore): Billing {
  async function connectToStore(): Promise<void> {
    const { network, store } = switchStore.getState();
    if (store === "slow") await waitForSlowResponse();
    if (store === "unavailable" || network === "offline")
      throw new Error("The fake store is unavailable");
  }

  function readStatus(): SubscriptionStatus {
    const isPro = switchStore.getState().subscription === "active";
    return isPro ? { isPro, receipt: TEST_RECEIPT } : { isPro };
  }

  return {
    async getWeeklyPlan() {
      await connectToStore();
      return { displayPrice: "$3.99" };
    },
    async purchase() {
      await connectToStore();
      const { purchase } = switchStore.getState();
      if (purchase === "fails") throw new Error('The purchase switch is "fails"');
      if (purchase !== "succeeds") return purchase;
      switchStore.setState({ subscription: "active" });
      return "purchased";
    },
    async restore() {
      await connectToStore();
      if (switchStore.getState().subscription === "restorable")
        switchStore.setState({ subscription: "active" });
      return readStatus();
    },
    async getStatus() {
      await connectToStore();
      return readStatus();
    },
    openSubscriptionManagement: connectToStore,
    addPurchaseListener(listener) {
      return switchStore.subscribe((switches, previousSwitches) => {
        if (switches.subscription === "active" && previousSwitches.subscription !== "active")
          listener();
      });
    },
  };
}
