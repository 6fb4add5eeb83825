import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { compileFunction } from "node:vm";
import { loadLiteRt } from "../litert";

type ModuleFactory = (options: { printErr: (line: string) => void }) => Promise<unknown>;

const ROUTINE_LOG_LINE_PATTERN = /^(INFO|WARNING): /;

const requireModule = createRequire(import.meta.url);

/**
 * Loads the LiteRT WebAssembly runtime into the current thread. LiteRT's loader supports browsers
 * and web workers only, so this provides the two web worker globals that it uses.
 */
export async function loadRuntime(): Promise<void> {
  const packageDirectory = dirname(requireModule.resolve("@litertjs/core/package.json"));
  Object.assign(globalThis, { self: globalThis, importScripts });
  // The loader always probes for WebGPU, which Node lacks, and warns with a stack trace.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(join(packageDirectory, "wasm"));
  } finally {
    console.warn = warn;
    Reflect.deleteProperty(globalThis, "importScripts");
  }
}

/** Evaluates the Emscripten script at `scriptPath`, which is CommonJS inside an ES module package. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, "utf8")}\nreturn ModuleFactory;`;
  const evaluateScript = compileFunction(source, ["require", "__dirname", "__filename"]) as (
    ...commonJsScope: unknown[]
  ) => ModuleFactory;
  const createModule = evaluateScript(requireModule, dirname(scriptPath), scriptPath);
  Object.assign(globalThis, { ModuleFactory: () => createModule({ printErr: logRuntimeError }) });
}

function logRuntimeError(line: string): void {
  if (!ROUTINE_LOG_LINE_PATTERN.test(line)) console.error(line);
}
