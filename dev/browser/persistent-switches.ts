import { createSwitchStore, type Switches } from "../switch-store";

const STORAGE_KEY = "dev-switches";

/** Shared by the panel and the app's frame, and kept across reloads. */
export const switchStore = createSwitchStore();

function loadSwitches(): void {
  switchStore.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") as Partial<Switches>);
}

loadSwitches();
window.addEventListener("storage", loadSwitches);
switchStore.subscribe((switches) => localStorage.setItem(STORAGE_KEY, JSON.stringify(switches)));
