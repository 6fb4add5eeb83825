import { statSync } from "node:fs";
import { resolve } from "node:path";
import type { Sample } from "./dataset";
import { loadSamples } from "./load-samples";

/** Loads the dataset named on the command line, or exits with the usage of `scriptName`. */
export async function loadArgumentSamples(scriptName: string): Promise<Sample[]> {
  const commandArguments = process.argv.slice(2);
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? "", ...commandArguments);
  const isValid =
    commandArguments.length === 1 && statSync(directory, { throwIfNoEntry: false })?.isDirectory();
  const samples = isValid ? await loadSamples(directory) : [];
  if (samples.length === 0) {
    console.error(`Usage: npm run ${scriptName} -- DIR`);
    console.error("DIR must hold photos in labelled/, london/, portraits/ or pose/.");
    process.exit(2);
  }
  return samples;
}
