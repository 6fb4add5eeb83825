import { createRoot } from "react-dom/client";

/** A narrower window, such as the workbench's own frame, shows the app alone. */
const MIN_WORKBENCH_WIDTH = 760;

const root = createRoot(document.querySelector("#root") as HTMLElement);
if (window.innerWidth < MIN_WORKBENCH_WIDTH) {
  const { startApp } = await import("./start-app");
  await startApp(root);
} else {
  const { startWorkbench } = await import("./panel/workbench");
  startWorkbench(root);
}
