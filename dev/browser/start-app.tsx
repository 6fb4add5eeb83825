import type { Root } from "react-dom/client";
import { App } from "../../apps/mobile/src/app/app";
import { emulateDevice } from "./device-emulation";
import { createBrowserServices } from "./services/browser-services";

export async function startApp(root: Root): Promise<void> {
  emulateDevice(new URLSearchParams(location.search));
  const [services] = await Promise.all([
    createBrowserServices(),
    ...[...document.fonts].map((font) => font.load()),
  ]);
  // The benchmark times the launch from this event.
  window.dispatchEvent(new Event("app-launch"));
  root.render(<App services={services} />);
}
