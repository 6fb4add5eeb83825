import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../../components/notice";
import type { Preview } from "../domain/preview";
import { describeFailure } from "../domain/preview-failure";
import { useDeletePreview } from "../hooks/use-preview-actions";

export function PreviewFailureNotice({ preview }: { readonly preview: Preview }) {
  const navigation = useNavigation();
  const deletion = useDeletePreview();
  const { title, message, needsNewPhoto } = describeFailure(preview.errorCode);

  const dismissAction = { label: "Dismiss", onPress: () => deletion.mutate(preview) };
  const newPhotoAction = {
    label: "Use a new photo",
    onPress: () => navigation.navigate("Capture", { source: "camera" }),
  };
  const actions = needsNewPhoto ? [newPhotoAction, dismissAction] : [dismissAction];
  return <Notice tone="error" title={title} message={message} actions={actions} />;
}
