import { CALIBRATION } from "@facewise/face/evaluation";
import { evaluateSamples } from "./evaluate-samples";
import { formatEvaluation, formatLengthErrors } from "./format-report";
import { measureLengthErrors } from "./length-errors";
import { loadArgumentSamples } from "./load-argument-samples";

const samples = await loadArgumentSamples("evaluate");
console.log(formatEvaluation(evaluateSamples(samples, () => CALIBRATION)));
console.log();
console.log(formatLengthErrors(measureLengthErrors(samples)));
