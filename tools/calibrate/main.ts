import { evaluateSamples } from "../evaluate/evaluate-samples";
import { formatEvaluation } from "../evaluate/format-report";
import { loadArgumentSamples } from "../evaluate/load-argument-samples";
import { fitFolds, FOLD_COUNT } from "./cross-validation";
import { fitCalibration } from "./fit-calibration";

const samples = await loadArgumentSamples("calibrate");
console.log("CALIBRATION for packages/face/src/measurement/calibration.ts:\n");
console.log(fitCalibration(samples));
console.log(`\nCross-validation by person, ${FOLD_COUNT} folds:\n`);
console.log(formatEvaluation(evaluateSamples(samples, fitFolds(samples, fitCalibration))));
