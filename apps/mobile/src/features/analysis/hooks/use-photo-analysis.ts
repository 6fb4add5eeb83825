import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../../../app/services-context";
import type { ScreenProps } from "../../../navigation/routes";
import { FILE_MUTATION_SCOPE, startTemporaryFileDeletion } from "../../../storage/delete-orphans";
import { analyzePhoto } from "../data/analyze-photo";

/**
 * Analyses the route's photo on mount, then opens Result or returns to Capture. Leaving the screen
 * aborts the analysis and deletes the source file.
 */
export function usePhotoAnalysis({ navigation, route }: ScreenProps<"Analysing">) {
  const { source, sourceUri } = route.params;
  const services = useServices();
  const [abortController] = useState(() => new AbortController());

  const { data: outcome, mutate: startAnalysis } = useMutation({
    mutationFn: () => analyzePhoto(services, sourceUri, abortController.signal),
    scope: FILE_MUTATION_SCOPE,
    onSuccess: ({ status, analysisId }) => {
      if (status === "aborted" || !navigation.isFocused()) return;
      services.haptics.playEffect(status === "ok" ? "success" : "error");
      if (status === "ok") {
        const tabsRoute = { name: "Tabs", key: navigation.getState().routes[0].key } as const;
        navigation.reset({
          index: 1,
          routes: [tabsRoute, { name: "Result", params: { analysisId } }],
        });
      } else if (status !== "model_failed") {
        navigation.popTo("Capture", { source, problem: status });
      }
    },
  });

  useEffect(() => startAnalysis(), [startAnalysis]);
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        abortController.abort();
        startTemporaryFileDeletion(services.fileStore);
      }),
    [abortController, navigation, services],
  );

  return {
    hasModelFailed: outcome?.status === "model_failed",
    retryAnalysis: () => startAnalysis(),
  };
}
