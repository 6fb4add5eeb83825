/** The clock, the app state and the display settings, which the app reads from React Native. */
import { act } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, Dimensions, type AppStateStatus } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

export const HOUR_MS = 3_600_000;
export const WINDOW_WIDTH = 390;

/** React renders once per step, so this is the resolution of measured times. */
const CLOCK_STEP_MS = 100;
/** Exceeds the longest chain of renders and zero-delay timers that one action starts. */
const FLUSH_TICK_COUNT = 5;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const frameCallbacks = new Map<number, (time: number) => void>();
let frameRequestCount = 0;

/** Draws one animation frame per step, so an endless animation does not slow a long wait. */
function stepClock(durationMs: number) {
  return act(async () => {
    jest.advanceTimersByTime(durationMs);
    const callbacks = [...frameCallbacks.values()];
    frameCallbacks.clear();
    callbacks.forEach((callback) => callback(performance.now()));
  });
}

/** Runs the promises, zero-delay timers and renders that are due. Each tick takes 1 ms. */
export async function flushUpdates() {
  for (let tick = 0; tick < FLUSH_TICK_COUNT; tick += 1) {
    await stepClock(1);
  }
}

export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await stepClock(CLOCK_STEP_MS);
  }
  await flushUpdates();
}

/** Delivers an event from outside the app, such as a completed purchase or a lost connection. */
export async function dispatchSystemEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await flushUpdates();
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return dispatchSystemEvent(() => appStateListeners.forEach((listener) => listener(state)));
}

export function setFontScale(fontScale: number) {
  const size = { width: WINDOW_WIDTH, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
}

/** Returns what screen readers were asked to speak, in order. */
export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export function resetSystem() {
  jest.useFakeTimers({
    now: new Date(2026, 5, 10, 12),
    doNotFake: ["requestAnimationFrame", "cancelAnimationFrame"],
  });
  globalThis.requestAnimationFrame = (callback) => {
    frameRequestCount += 1;
    frameCallbacks.set(frameRequestCount, callback);
    return frameRequestCount;
  };
  globalThis.cancelAnimationFrame = (requestId) => frameCallbacks.delete(requestId);
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = "active";
  jest.mocked(useReducedMotion).mockReturnValue(false);
  setFontScale(1);
}

/** Blocks the next call of `service`. Returns the function that lets the call proceed. */
export function deferNextCall(service: jest.Mock) {
  const implementation = service.getMockImplementation();
  let resumeCall: () => void;
  service.mockImplementationOnce(async (...parameters) => {
    await new Promise<void>((resolve) => (resumeCall = resolve));
    return implementation?.(...parameters);
  });
  return () => dispatchSystemEvent(() => resumeCall());
}
