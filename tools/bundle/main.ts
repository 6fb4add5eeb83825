/** Builds the release bundles of both platforms into build/, and fails if one must not ship. */
import { buildPlatform, PLATFORMS, readAutolinkingEntries } from "./build-steps";
import { findBundleErrors } from "./bundle-checks";
import { createBundleReport } from "./bundle-report";

const BYTES_PER_MEGABYTE = 1_000_000;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

const autolinkingEntries = readAutolinkingEntries();

for (const platform of PLATFORMS) {
  console.log(`${platform}: building`);
  const report = createBundleReport(platform, buildPlatform(platform), autolinkingEntries);
  const summary = [
    `${report.modulePaths.length} modules`,
    `${report.nativePackageDirectories.length} native libraries`,
    `bytecode ${formatMegabytes(report.bytecodeBytes)}`,
    `assets ${formatMegabytes(report.assetBytes)}`,
  ];
  console.log(`${platform}: ${summary.join(", ")}`);

  for (const error of findBundleErrors(report)) {
    console.error(`${platform}: error: ${error}`);
    process.exitCode = 1;
  }
}
