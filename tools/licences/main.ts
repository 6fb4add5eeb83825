/** Writes the data of the app's Licences screen. Run it after changing the app's dependencies. */
import { writeFileSync } from "node:fs";
import path from "node:path";
import { collectComponentNotices } from "./component-notices";
import { mergeNotices } from "./notice";
import { collectPackageNotices } from "./package-notices";
import { INJECTED_PACKAGES } from "./package-overrides";

const appDirectory = path.resolve(import.meta.dirname, "../../apps/mobile");
const outputPath = path.join(appDirectory, "assets/licences.json");

const notices = mergeNotices([
  ...collectPackageNotices(appDirectory, INJECTED_PACKAGES),
  ...collectComponentNotices(appDirectory),
]);
writeFileSync(outputPath, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${outputPath}`);
