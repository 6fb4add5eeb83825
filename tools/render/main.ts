import { writeContactSheet } from "./contact-sheet";
import { parseRenderOptions, USAGE, type RenderOptions } from "./options";
import { renderPhotos, type RenderReport } from "./render-photos";
import { createReportTiles } from "./report-tiles";

const USAGE_EXIT_CODE = 2;

function readOptions(): RenderOptions {
  try {
    return parseRenderOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exit(USAGE_EXIT_CODE);
  }
}

const options = readOptions();
const reports: RenderReport[] = [];
for await (const report of renderPhotos(options)) {
  console.log(JSON.stringify(report));
  reports.push(report);
}
if (options.contactSheetPath) {
  await writeContactSheet(options.contactSheetPath, await createReportTiles(reports));
}
