import { FACE_SHAPES } from "@facewise/face";
import type { Evaluation, Proportion } from "./evaluate-samples";
import type { LengthErrorRow } from "./length-errors";
import { LENGTH_NAMES } from "./template";

type Row = readonly (string | number)[];

export function formatEvaluation(evaluation: Evaluation): string {
  const { accepted, confusionRows, pairAgreements, shapeCounts } = evaluation;
  const summaryTable = [
    ["Photos accepted", formatProportion(accepted)],
    ["Label agreement", formatProportion(evaluation.labelAgreement)],
    ["Results with a runner-up", formatProportion(evaluation.withAlternativeShape)],
  ];
  const confusionTable = [
    ["Label \\ result", ...FACE_SHAPES, "rejected"],
    ...confusionRows.map((row) => [row.label, ...row.shapeCounts, row.rejectedCount]),
  ];
  const shareTable = [
    ["Shape", ...FACE_SHAPES],
    ["share", ...shapeCounts.map((count) => formatPercentage(count / accepted.count))],
  ];
  const pairTable = [
    ["Pair", "same shape", "same shape or runner-up"],
    ...pairAgreements.map(({ name, sameShape, sameOrAlternativeShape }) => [
      name,
      formatProportion(sameShape),
      formatProportion(sameOrAlternativeShape),
    ]),
  ];
  return [summaryTable, confusionTable, shareTable, pairTable].map(formatTable).join("\n\n");
}

export function formatLengthErrors(rows: readonly LengthErrorRow[]): string {
  return formatTable([
    ["Error against templates", "photos", ...LENGTH_NAMES],
    ...rows.map((row) => [row.groupName, row.photoCount, ...row.meanErrors.map(formatPercentage)]),
  ]);
}

function formatProportion({ count, total }: Proportion): string {
  return `${formatPercentage(count / total)} (${count}/${total})`;
}

function formatPercentage(fraction: number): string {
  return Number.isNaN(fraction) ? "n/a" : `${(fraction * 100).toFixed(1)}%`;
}

function formatTable(rows: readonly Row[]): string {
  const columnWidths = rows[0].map((_, column) =>
    Math.max(...rows.map((row) => String(row[column]).length)),
  );
  const formatRow = (row: Row) =>
    row.map((cell, column) => String(cell).padEnd(columnWidths[column])).join("  ");
  return rows.map((row) => formatRow(row).trimEnd()).join("\n");
}
