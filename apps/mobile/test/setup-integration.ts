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

// React keeps this clock when the tests install fake timers. Its development build captures a stack
// for 10,000 elements per second of it, so stopping it saves most of those captures.
performance.now = () => 0;

beforeEach(resetSystem);
