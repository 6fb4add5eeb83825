import { parseArgs } from "node:util";
import {
  FINISH_IDS,
  getFinishIds,
  isFrameLookId,
  LOOK_IDS,
  type FinishId,
  type LookId,
} from "@facewise/contract";

export const USAGE =
  "Usage: npm run -s render -- --look ID[,ID]|all --output-directory DIR " +
  "[--finish ID|all] [--contact-sheet FILE] PHOTO...";

export interface Variant {
  readonly lookId: LookId;
  readonly finishId?: FinishId;
}

export interface RenderOptions {
  readonly photoPaths: readonly string[];
  readonly variants: readonly Variant[];
  readonly outputDirectory: string;
  readonly contactSheetPath?: string;
}

function parseId<Id extends string>(optionName: string, value: string, ids: readonly Id[]): Id {
  const id = ids.find((candidate) => candidate === value);
  if (!id) throw new RangeError(`${optionName} is "${value}"; expected one of ${ids.join(", ")}`);
  return id;
}

function listVariants(lookId: LookId, finish: FinishId | "all" | undefined): Variant[] {
  if (!finish || !isFrameLookId(lookId)) return [{ lookId }];
  const finishIds = getFinishIds(lookId);
  if (finish === "all") return finishIds.map((finishId) => ({ lookId, finishId }));
  return [{ lookId, finishId: parseId(`--finish for ${lookId}`, finish, finishIds) }];
}

/** Throws an error that names the option if `args` is incomplete or invalid. */
export function parseRenderOptions(args: string[]): RenderOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      look: { type: "string" },
      finish: { type: "string" },
      "output-directory": { type: "string" },
      "contact-sheet": { type: "string" },
    },
  });
  if (!values.look) throw new RangeError("--look is required");
  if (!values["output-directory"]) throw new RangeError("--output-directory is required");
  if (positionals.length === 0) throw new RangeError("at least one PHOTO is required");

  const lookIds =
    values.look === "all"
      ? LOOK_IDS
      : values.look.split(",").map((id) => parseId("--look", id, LOOK_IDS));
  const finish =
    values.finish === undefined
      ? undefined
      : parseId("--finish", values.finish, [...FINISH_IDS, "all"]);
  return {
    photoPaths: positionals,
    variants: lookIds.flatMap((lookId) => listVariants(lookId, finish)),
    outputDirectory: values["output-directory"],
    contactSheetPath: values["contact-sheet"],
  };
}
