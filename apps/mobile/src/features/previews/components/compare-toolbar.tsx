import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Heart from "lucide-react-native/icons/heart";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { ConfirmationSheet, useConfirmationSheet } from "../../../components/confirmation-sheet";
import { ToolbarButton } from "../../../components/toolbar-button";
import { spacing } from "../../../theme/tokens";
import {
  useDeletePreview,
  useSaveImage,
  useSetFavourite,
  useShareImage,
} from "../hooks/use-preview-actions";
import type { ReadyPreview } from "../hooks/use-previews";

export function CompareToolbar({
  preview,
  imagePath,
}: Pick<ReadyPreview, "preview" | "imagePath">) {
  const navigation = useNavigation();
  const { sheetRef, showSheet } = useConfirmationSheet();
  const favouriteUpdate = useSetFavourite(preview);
  const sharing = useShareImage();
  const saving = useSaveImage();
  const deletion = useDeletePreview(() => navigation.goBack());

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={Heart}
        label="Favourite"
        isChecked={preview.isFavourite}
        onPress={() => favouriteUpdate.mutate(!preview.isFavourite)}
      />
      <ToolbarButton
        icon={Share}
        label="Share"
        isDisabled={sharing.isPending}
        onPress={() => sharing.mutate(imagePath)}
      />
      <ToolbarButton
        icon={Download}
        label="Save"
        isDisabled={saving.isPending}
        onPress={() => saving.mutate(imagePath)}
      />
      <ToolbarButton
        icon={Trash}
        label="Delete"
        isDisabled={deletion.isPending}
        onPress={showSheet}
      />
      <ConfirmationSheet
        sheetRef={sheetRef}
        isDestructive
        title="Delete this preview?"
        message="It is removed from this phone. Making it again uses one of your daily previews."
        confirmLabel="Delete preview"
        onConfirm={() => deletion.mutate(preview)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Large labels need part of the page margin.
  toolbar: { flexDirection: "row", marginHorizontal: -spacing.md },
});
