/** The second half of the suites; see app.test.ts. */
describe("compare", () => void jest.requireActual("./suites/compare-suite"));
describe("gallery", () => void jest.requireActual("./suites/gallery-suite"));
describe("preview-recovery", () => void jest.requireActual("./suites/preview-recovery-suite"));
describe("settings", () => void jest.requireActual("./suites/settings-suite"));
describe("subscription", () => void jest.requireActual("./suites/subscription-suite"));
describe("try-on", () => void jest.requireActual("./suites/try-on-suite"));
