import { useIsForeground } from "../../../hooks/use-is-foreground";
import { usePreviewPolling } from "../hooks/use-preview-polling";
import { usePreviews } from "../hooks/use-previews";
import type { Preview } from "../domain/preview";

/**
 * Polls every pending preview, whichever screen is open. The system suspends requests in the
 * background, so polling stops there and resumes as it does after a restart.
 */
export function PreviewPollers() {
  const pendingPreviews = usePreviews().filter((preview) => preview.status === "pending");
  const isForeground = useIsForeground();
  if (!isForeground) return null;
  return pendingPreviews.map((preview) => <PreviewPoller key={preview.id} preview={preview} />);
}

function PreviewPoller({ preview }: { readonly preview: Preview }) {
  usePreviewPolling(preview);
  return null;
}
