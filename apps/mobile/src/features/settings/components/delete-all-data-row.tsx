import { RESULT_RETENTION_HOURS } from "@facewise/contract";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { ConfirmationSheet, useConfirmationSheet } from "../../../components/confirmation-sheet";
import { ActionRow } from "../../../components/list-rows";
import { showToast } from "../../../components/toast";
import { FILE_MUTATION_SCOPE } from "../../../storage/delete-orphans";
import { useInstall } from "../../install/hooks/use-install";
import { deleteAllData } from "../data/delete-all-data";

const CONFIRMATION_MESSAGE = [
  "This deletes every photo, analysis and preview from this phone and from our server. It cannot be undone.",
  "It does not cancel a Pro subscription. You cancel that in your store account.",
].join("\n\n");

const SERVER_UNREACHABLE_TOAST = `Deleted from this phone. Our server could not be reached; it deletes previews by itself within ${RESULT_RETENTION_HOURS} hours.`;

export function DeleteAllDataRow() {
  const services = useServices();
  const navigation = useNavigation();
  const install = useInstall();
  const { sheetRef, showSheet } = useConfirmationSheet();
  const deletion = useMutation({
    mutationFn: () => deleteAllData(services, install),
    scope: FILE_MUTATION_SCOPE,
    onSuccess: ({ isRemoteDataDeleted }) => {
      showToast(isRemoteDataDeleted ? "All your data has been deleted." : SERVER_UNREACHABLE_TOAST);
      if (navigation.isFocused())
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
    },
    meta: { errorToast: "Some of your data could not be deleted. Try again." },
  });

  return (
    <>
      <ActionRow
        isDestructive
        label="Delete all my data"
        isBusy={deletion.isPending}
        onPress={showSheet}
      />
      <ConfirmationSheet
        sheetRef={sheetRef}
        isDestructive
        title="Delete all your data?"
        message={CONFIRMATION_MESSAGE}
        confirmLabel="Delete everything"
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
