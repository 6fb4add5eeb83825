import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import { showToast } from "../../../components/toast";
import { useInstall } from "../../install/hooks/use-install";
import { deletePreview } from "../data/delete-preview";
import { updatePreview } from "../data/preview-records";
import type { Preview } from "../domain/preview";

export function useSetFavourite(preview: Preview) {
  const services = useServices();
  return useMutation({
    mutationFn: (isFavourite: boolean) => updatePreview(services, preview, { isFavourite }),
    onMutate: (isFavourite) => services.haptics.playEffect(isFavourite ? "success" : "selection"),
    meta: { errorToast: "That could not be saved. Free up some space and try again." },
  });
}

export function useShareImage() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (imagePath: string) => sharing.shareImage(imagePath),
    meta: { errorToast: "The picture could not be shared. Try again." },
  });
}

export function useSaveImage() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (imagePath: string) => sharing.saveImageToPhotos(imagePath),
    onSuccess: (outcome) => {
      if (outcome === "saved") showToast("Saved to your photos.");
      if (outcome === "permission_denied")
        showToast("To save pictures, allow photo access in your phone’s settings.");
    },
    meta: { errorToast: "The picture could not be saved. Check your free space and try again." },
  });
}

/** Calls `onDeleted` unless the user has left the screen by then. */
export function useDeletePreview(onDeleted?: () => void) {
  const services = useServices();
  const installId = useInstall().id;
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (preview: Preview) => deletePreview(services, installId, preview),
    onSuccess: () => {
      if (navigation.isFocused()) onDeleted?.();
    },
    meta: { errorToast: "The preview could not be deleted. Try again." },
  });
}
