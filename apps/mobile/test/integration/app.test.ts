/**
 * Jest loads React Native and the app anew for each test file, which takes as long as a suite's
 * tests. The suites therefore share two files, one per worker. `jest -t "^capture"` runs one suite.
 */
describe("acceptance", () => void jest.requireActual("./suites/acceptance-suite"));
describe("accessibility", () => void jest.requireActual("./suites/accessibility-suite"));
describe("capture", () => void jest.requireActual("./suites/capture-suite"));
describe("launch", () => void jest.requireActual("./suites/launch-suite"));
describe("result", () => void jest.requireActual("./suites/result-suite"));
