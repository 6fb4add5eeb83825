import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join, parse } from "node:path";
import type { PhotoErrorCode } from "@facewise/contract";
import { createRenderer, RenderError, type Renderer } from "@facewise/renderer";
import type { RenderOptions, Variant } from "./options";

interface RenderOutcome {
  readonly status: "ok" | PhotoErrorCode;
  readonly outputPath: string | null;
}

export interface RenderReport extends Variant, RenderOutcome {
  readonly photoPath: string;
  readonly durationMs: number;
}

async function renderFile(
  renderer: Renderer,
  photoPath: string,
  { lookId, finishId }: Variant,
  outputPath: string,
): Promise<RenderOutcome> {
  try {
    const photo = await readFile(photoPath).catch((cause: unknown) => {
      throw new RenderError("invalid_photo", `photoPath=${photoPath} is unreadable`, { cause });
    });
    await writeFile(outputPath, await renderer.renderLook({ photo, promptKey: lookId, finishId }));
    return { status: "ok", outputPath };
  } catch (error) {
    if (error instanceof RenderError) return { status: error.code, outputPath: null };
    throw error;
  }
}

/** Returns each photo's file name without its extension, numbered where it would repeat. */
function createOutputNames(photoPaths: readonly string[]): string[] {
  const outputNames = new Set<string>();
  for (const photoPath of photoPaths) {
    const { name } = parse(photoPath);
    let outputName = name;
    for (let suffix = 2; outputNames.has(outputName); suffix++) outputName = `${name}-${suffix}`;
    outputNames.add(outputName);
  }
  return [...outputNames];
}

/** Renders every variant on every photo, and yields a report as each render ends. */
export async function* renderPhotos(options: RenderOptions): AsyncGenerator<RenderReport> {
  const { photoPaths, variants, outputDirectory } = options;
  await mkdir(outputDirectory, { recursive: true });
  const renderer = await createRenderer();
  const outputNames = createOutputNames(photoPaths);
  for (const [photoIndex, photoPath] of photoPaths.entries()) {
    for (const variant of variants) {
      const nameParts = [outputNames[photoIndex], variant.lookId, variant.finishId, "jpg"];
      const outputPath = join(outputDirectory, nameParts.filter(Boolean).join("."));
      const startTime = performance.now();
      const outcome = await renderFile(renderer, photoPath, variant, outputPath);
      yield {
        photoPath,
        ...variant,
        ...outcome,
        durationMs: Math.round(performance.now() - startTime),
      };
    }
  }
}
