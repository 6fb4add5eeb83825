import { format } from "node:util";

let consoleMessages: string[] = [];

function recordConsoleMessage(...values: unknown[]) {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  consoleMessages = [];
  jest.spyOn(console, "error").mockImplementation(recordConsoleMessage);
  jest.spyOn(console, "warn").mockImplementation(recordConsoleMessage);
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("fetch has no fake in this test"));
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`console.error or console.warn was called:\n${consoleMessages.join("\n")}`);
  }
});
