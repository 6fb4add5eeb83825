/** What a user sees. Screens below the focused one are hidden from every query. */
import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import type { FakeDevice } from "../fakes/fake-device";

export function queryHeading(name: string | RegExp) {
  return screen.queryByRole("heading", { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

/** Returns `null` unless Compare is open. */
export function queryDivider() {
  return screen.queryByLabelText("Before and after divider");
}

/** Returns the layer of Compare that holds the preview. The original lies below it. */
export function getPreviewLayer() {
  return screen.getByTestId("compare-preview");
}

/** Returns the labels that match `pattern`, in reading order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
}

export function listImages() {
  return screen.container.queryAll(
    (element) => element.type === "Image" && !isHiddenFromAccessibility(element),
  );
}

/** Returns the images that show a file of the device, as opposed to a bundled picture. */
export function listFileImages() {
  return listImages().filter(({ props }) => props.source.uri?.startsWith("file:"));
}

/** Returns the content of each displayed file, back to front. A missing file gives `undefined`. */
export function readDisplayedFiles({ fileStore }: FakeDevice) {
  return listFileImages().map(({ props }) => fileStore.readUri(props.source.uri));
}
