import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../../app/services-context";
import type { FaceLandmarker } from "../../../app/services/face-landmarker";
import { startTemporaryFileDeletion } from "../../../storage/delete-orphans";
import type { PhotoSource } from "../domain/capture-problem";

const MUTATION_KEY = ["acquire-photo"];
const FAILURE_PROBLEMS = { camera: "capture_failed", library: "library_failed" } as const;

/** Loads the models while the user is busy with the photo. Analysing reports a failure. */
export function preloadModels(faceLandmarker: FaceLandmarker): void {
  faceLandmarker.loadModels().catch(() => undefined);
}

/** Gets a photo from `getPhotoUri` and opens Analysing. A second tap in the meantime does nothing. */
export function useAcquirePhoto(
  source: PhotoSource,
  getPhotoUri: () => Promise<string | undefined>,
) {
  const { fileStore, queryClient } = useServices();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: getPhotoUri,
    onSuccess: (sourceUri) => {
      if (sourceUri === undefined) return;
      if (navigation.isFocused()) navigation.navigate("Analysing", { source, sourceUri });
      else startTemporaryFileDeletion(fileStore);
    },
    onError: () => {
      startTemporaryFileDeletion(fileStore);
      if (navigation.isFocused())
        navigation.navigate("Capture", { source, problem: FAILURE_PROBLEMS[source] });
    },
  });

  function acquirePhoto() {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate();
  }

  return { acquirePhoto, isPending };
}

export function usePickPhoto() {
  const { faceLandmarker, photoPicker } = useServices();
  return useAcquirePhoto("library", () => {
    const pendingUri = photoPicker.pickPhoto();
    preloadModels(faceLandmarker);
    return pendingUri;
  });
}
