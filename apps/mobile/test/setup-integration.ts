import { setUpTests } from "react-native-reanimated";
import { resetSystem } from "./helpers/system";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Reanimated reads the reduced-motion setting once, at import.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));
setUpTests();

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

beforeEach(resetSystem);
