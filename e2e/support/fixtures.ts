import { test as base, expect } from "@playwright/test";
import { AppDriver } from "./app-driver";

/** The model runtime writes its start-up messages as console errors. */
const MODEL_RUNTIME_URL_PATTERN = /litert/;

/** `app` is a fresh install on Welcome. An error or warning in the console fails the test. */
export const test = base.extend<{ app: AppDriver; deviceQuery: string }>({
  deviceQuery: ["", { option: true }],
  app: async ({ page, deviceQuery }, runTest) => {
    const consoleProblems: string[] = [];
    page.on("pageerror", (error) => consoleProblems.push(String(error)));
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      // The browser's own messages, such as that of a refused request, have no arguments.
      const isFromScript = message.args().length > 0;
      if (isProblem && isFromScript && !MODEL_RUNTIME_URL_PATTERN.test(message.location().url)) {
        consoleProblems.push(message.text());
      }
    });
    // Without its socket, Vite does not reload the page when a source file is saved.
    await page.routeWebSocket(/.*/, () => undefined);

    const app = new AppDriver(page, deviceQuery);
    await app.launchApp();
    await runTest(app);
    expect(consoleProblems).toEqual([]);
  },
});
