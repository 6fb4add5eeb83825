import { createStore, type StoreApi } from "zustand/vanilla";

/** The values of each stand-in's switch. The first is the default. */
export const SWITCH_VALUES = {
  subscription: ["none", "active", "restorable"],
  purchase: ["succeeds", "cancelled", "pending", "fails"],
  store: ["available", "slow", "unavailable"],
  camera: ["webcam", "sample photo", "asking", "denied", "busy", "unavailable"],
  library: ["available", "fails"],
  models: ["available", "slow", "fail"],
  storage: ["available", "full", "unreadable"],
  network: ["online", "offline"],
} as const;

export type SwitchName = keyof typeof SWITCH_VALUES;
export type Switches = { [Name in SwitchName]: (typeof SWITCH_VALUES)[Name][number] };
export type SwitchStore = StoreApi<Switches>;

const SLOW_DELAY_MS = 4_000;

export function createSwitchStore(): SwitchStore {
  const defaults = Object.entries(SWITCH_VALUES).map(([name, values]) => [name, values[0]]);
  return createStore(() => Object.fromEntries(defaults) as Switches);
}

/** Waits as long as a stand-in takes whose switch is "slow". */
export function waitForSlowResponse(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}
