import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Picks two previews and opens them side by side. `selectedIds` is `undefined` when not picking. */
export function usePairSelection() {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>();

  function togglePreview(previewId: string) {
    const otherId = selectedIds?.at(0);
    if (otherId === undefined) setSelectedIds([previewId]);
    else if (otherId === previewId) setSelectedIds([]);
    else navigation.navigate("SideBySide", { previewIds: [otherId, previewId] });
  }

  // A selected preview can be deleted on another screen.
  useEffect(() => navigation.addListener("blur", () => setSelectedIds(undefined)), [navigation]);

  return {
    selectedIds,
    togglePreview,
    startSelection: () => setSelectedIds([]),
    cancelSelection: () => setSelectedIds(undefined),
  };
}
