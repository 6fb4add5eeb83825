import { readdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import { crossValidateWeights, fitWeights, FOLD_COUNT } from "./fit-weights";
import { LABELS_SUFFIX, loadPortraits } from "./load-portraits";

const commandArguments = process.argv.slice(2);
// npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
const directory = resolve(process.env.INIT_CWD ?? "", ...commandArguments);
const isValid =
  commandArguments.length === 1 && statSync(directory, { throwIfNoEntry: false })?.isDirectory();
const fileNames = isValid
  ? readdirSync(directory).filter((name) => name.endsWith(LABELS_SUFFIX))
  : [];
if (fileNames.length < FOLD_COUNT) {
  console.error("Usage: npm run fit:hair -- DIR");
  console.error(`DIR must hold at least ${FOLD_COUNT} pairs of NAME.jpg and NAME${LABELS_SUFFIX}.`);
  console.error("Labels: hair red, skin green, clothing blue, unlabelled black.");
  process.exit(2);
}

const portraits = await loadPortraits(fileNames.toSorted().map((name) => join(directory, name)));
console.log("CUE_WEIGHTS for packages/renderer/src/hair/segmentation/cue-weights.ts:\n");
console.log(fitWeights(portraits));
console.log(`\nCross-validation by photo, ${portraits.length} photos in ${FOLD_COUNT} folds:`);
console.log(`mean hair error ${crossValidateWeights(portraits).toFixed(1)} cm²`);
