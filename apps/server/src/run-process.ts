import closeWithGrace from "close-with-grace";
import type { Logger } from "pino";
import sharp from "sharp";

const DRAIN_TIMEOUT_MS = 25_000;

export interface Service {
  readonly logger: Logger;
  /** Stops accepting work and finishes the work in progress. */
  close(): Promise<void>;
}

/** Keeps uploaded bytes away from every image decoder except the one for JPEG, in all threads. */
function restrictImageDecoders(): void {
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: ["VipsForeignLoadJpegBuffer"] });
}

function describeStartError(error: unknown): string {
  if (error instanceof AggregateError) return describeStartError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeStartError(error.cause)}` : error.message;
}

/**
 * Runs a service as this process. A failed start prints one line and exits with status 1. SIGTERM,
 * SIGINT or an uncaught error drains the service and then exits.
 */
export async function runProcess(startService: () => Promise<Service>): Promise<void> {
  restrictImageDecoders();
  const service = await startService().catch((error: unknown) => {
    console.error(`Cannot start: ${describeStartError(error)}`);
    process.exit(1);
  });
  // The default logger would print a second error with its message and properties.
  closeWithGrace({ delay: DRAIN_TIMEOUT_MS, logger: false }, async ({ signal, err }) => {
    if (err) service.logger.fatal({ err }, "uncaught error");
    service.logger.info({ signal }, "draining");
    await service.close();
  });
}
