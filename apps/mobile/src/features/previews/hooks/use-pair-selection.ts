import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

/** Picks two previews and opens them side by side. `selectedIds` is `undefined` when not picking. */
export function usePairSelection() {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>();
  const isSelecting = selectedIds !== undefined;

  function togglePreview(previewId: string) {
    const otherId = selectedIds?.at(0);
    if (otherId === undefined) setSelectedIds([previewId]);
    else if (otherId === previewId) setSelectedIds([]);
    else navigation.navigate("SideBySide", { previewIds: [otherId, previewId] });
  }

  // A selected preview can be deleted on another screen.
  useEffect(() => navigation.addListener("blur", () => setSelectedIds(undefined)), [navigation]);

  // Android's Back ends the selection instead of leaving the tab.
  useEffect(() => {
    if (!isSelecting || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  return {
    selectedIds,
    togglePreview,
    startSelection: () => setSelectedIds([]),
    cancelSelection: () => setSelectedIds(undefined),
  };
}
