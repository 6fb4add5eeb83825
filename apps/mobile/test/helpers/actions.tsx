/** What a user does. Each action resolves once the app has reacted to it. */
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { App } from "../../src/app/app";
import type { FakeDevice } from "../fakes/fake-device";
import { createPhoto } from "../fakes/fake-photos";
import { advanceTime, dispatchSystemEvent, flushUpdates, WINDOW_WIDTH } from "./system";

const SHEET_ANIMATION_MS = 300;

type Name = string | RegExp;

/** `onCommit` is called whenever React commits a render. */
export async function launchApp(device: FakeDevice, onCommit = () => undefined) {
  await render(
    <Profiler id="app" onRender={onCommit}>
      <App services={device} />
    </Profiler>,
  );
  await flushUpdates();
}

export async function closeApp() {
  await screen.unmount();
  await flushUpdates();
}

export async function restartApp(device: FakeDevice, { closedDurationMs = 0 } = {}) {
  await closeApp();
  jest.advanceTimersByTime(closedDurationMs);
  await launchApp(device);
}

export async function pressControl(role: "button" | "checkbox" | "radio" | "switch", name: Name) {
  await fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

/** No timer runs between the two presses. */
export async function doubleTapButton(name: Name) {
  const button = screen.getByRole("button", { name });
  await fireEvent.press(button);
  await fireEvent.press(button);
  await flushUpdates();
}

export async function pressSheetButton(name: Name) {
  await pressButton(name);
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function setSwitch(name: Name, value: boolean) {
  await fireEvent(screen.getByRole("switch", { name }), "valueChange", value);
  await flushUpdates();
}

export function openTab(name: "Home" | "Gallery") {
  return pressButton(new RegExp(`^${name}, tab`));
}

export function swipeToWelcomePanel(panelIndex: number) {
  const contentOffset = { x: panelIndex * WINDOW_WIDTH, y: 0 };
  return fireEvent.scroll(screen.getByTestId("welcome-pager"), { nativeEvent: { contentOffset } });
}

export async function passWelcome() {
  await swipeToWelcomePanel(2);
  await pressButton("Start");
}

export function choosePhoto({ fileStore, photoPicker }: FakeDevice, photo = createPhoto()) {
  photoPicker.pickPhoto.mockImplementationOnce(async () => fileStore.createTemporaryFile(photo));
  return pressButton("Choose photo");
}

export function openLatestResult() {
  return pressButton(/^Your face shape/);
}

/** `title` names a look card on the current screen, such as "Buzz cut" or "Round frames". */
export function openLook(title: string) {
  return pressButton(new RegExp(`^${title}\\. `));
}

export function openPreview(title: string) {
  return pressButton(new RegExp(`^Preview: ${title},`));
}

export async function startTryOn(title: string) {
  await openLook(title);
  await pressButton("Try on my face");
}

export function waitForRender({ server }: FakeDevice) {
  return advanceTime(server.renderDurationMs);
}

/** The default duration exceeds the retries of a poll. */
export async function interruptConnection({ network }: FakeDevice, durationMs = 5_000) {
  await dispatchSystemEvent(() => network.setOnline(false));
  await advanceTime(durationMs);
  await dispatchSystemEvent(() => network.setOnline(true));
}

export async function deleteLatestAnalysis() {
  await openLatestResult();
  await pressButton("Delete analysis");
  await pressSheetButton("Delete");
}

export async function deleteAllData() {
  await pressButton("Settings");
  await pressButton("Delete all my data");
  await pressSheetButton("Delete everything");
}

/** Activates a gesture on Compare. Positions are percentages of the picture's width. */
export async function startGesture(type: "drag" | "hold" | "tap", startPercent = 50) {
  const controller = createGestureController(`compare-${type}`);
  let currentPercent = startPercent;

  async function sendEvent(phase: "begin" | "activate" | "update" | "end") {
    await act(async () => controller[phase]({ x: (WINDOW_WIDTH * currentPercent) / 100 }));
    await flushUpdates();
  }

  await sendEvent("begin");
  await sendEvent("activate");
  return {
    movePointer(percent: number) {
      currentPercent = percent;
      return sendEvent("update");
    },
    releasePointer: () => sendEvent("end"),
  };
}

export async function dragDivider(percent: number) {
  const drag = await startGesture("drag");
  await drag.movePointer(percent);
  await drag.releasePointer();
}
