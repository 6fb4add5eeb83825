import { pino, type DestinationStream, type Logger } from "pino";
import * as z from "zod";

interface SerializedError {
  readonly type: string;
  readonly stackFrames?: string[];
  readonly cause?: SerializedError;
}

const codeSchema = z
  .union([z.int(), z.string().regex(/^[A-Z0-9_]{1,64}$/)])
  .optional()
  .catch(undefined);

/** The code properties of Node.js, PostgreSQL, Apple and Google errors. */
const errorCodesSchema = z.object({
  code: codeSchema,
  status: codeSchema,
  httpStatusCode: codeSchema,
  apiError: codeSchema,
});

/**
 * Keeps only the class, codes and stack frames of `error`. Messages and other properties can
 * contain a URL, a purchase token or a row's values.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split("\n").length;
  return {
    type: error.constructor.name,
    ...errorCodesSchema.parse(error),
    stackFrames: error.stack
      ?.split("\n")
      .slice(messageLineCount)
      .map((line) => line.trim())
      .filter((line) => line.startsWith("at ")),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger that writes to `destination`, or stdout. Log errors under the key `err`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
