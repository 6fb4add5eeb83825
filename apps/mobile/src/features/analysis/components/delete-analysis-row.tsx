import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { ListCard } from "../../../components/card";
import { ConfirmationSheet, useConfirmationSheet } from "../../../components/confirmation-sheet";
import { ActionRow } from "../../../components/list-rows";
import { useInstall } from "../../install/hooks/use-install";
import type { Preview } from "../../previews/domain/preview";
import { useAnalysisPreviews } from "../../previews/hooks/use-previews";
import { deleteAnalysis } from "../data/delete-analysis";

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

function describeDeletion(previews: readonly Preview[]): string {
  if (previews.length === 0) return "This deletes the photo and its measurements.";
  const favouriteCount = previews.filter((preview) => preview.isFavourite).length;
  const favouritesText =
    favouriteCount > 0 ? `, including ${formatCount(favouriteCount, "favourite")}` : "";
  return `This deletes the photo, its measurements and ${formatCount(previews.length, "preview")}${favouritesText}.`;
}

export function DeleteAnalysisRow({ analysisId }: { readonly analysisId: string }) {
  const services = useServices();
  const navigation = useNavigation();
  const installId = useInstall().id;
  const previews = useAnalysisPreviews(analysisId);
  const { sheetRef, showSheet } = useConfirmationSheet();
  const deletion = useMutation({
    mutationFn: () => deleteAnalysis(services, installId, analysisId),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
    meta: { errorToast: "The analysis could not be deleted. Try again." },
  });

  return (
    <>
      <ListCard>
        <ActionRow
          isDestructive
          label="Delete analysis"
          isBusy={deletion.isPending}
          onPress={showSheet}
        />
      </ListCard>
      <ConfirmationSheet
        sheetRef={sheetRef}
        isDestructive
        title="Delete this analysis?"
        message={`${describeDeletion(previews)} It cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
