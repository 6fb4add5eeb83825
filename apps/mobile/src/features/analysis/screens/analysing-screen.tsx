import { useMutation } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useServices } from "../../../app/services-context";
import { Button } from "../../../components/button";
import { MessageView } from "../../../components/message-view";
import { ScanIndicator } from "../../../components/scan-indicator";
import { Screen, ScreenFooter } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import type { ScreenProps } from "../../../navigation/routes";
import { FILE_MUTATION_SCOPE } from "../../../storage/delete-orphans";
import { spacing } from "../../../theme/tokens";
import { Viewfinder, ViewfinderCaption } from "../../capture/components/viewfinder";
import { analyzePhoto } from "../data/analyze-photo";

const PROGRESS_TEXT = "Measuring your face";

export function AnalysingScreen({ navigation, route }: ScreenProps<"Analysing">) {
  const { source, sourceUri } = route.params;
  const services = useServices();

  const { data: outcome, mutate: startAnalysis } = useMutation({
    mutationFn: () => analyzePhoto(services, sourceUri),
    scope: FILE_MUTATION_SCOPE,
    onSuccess: ({ status, analysisId }) => {
      if (!navigation.isFocused()) return;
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
  const { mutate: deleteSourceFile } = useMutation({
    mutationFn: () => services.fileStore.deleteTemporaryFiles(),
  });
  const hasModelFailed = outcome?.status === "model_failed";

  useEffect(() => startAnalysis(), [startAnalysis]);
  useEffect(() => {
    if (!hasModelFailed) return undefined;
    return navigation.addListener("beforeRemove", () => deleteSourceFile());
  }, [deleteSourceFile, hasModelFailed, navigation]);

  return (
    <Screen isDark>
      <ScreenHeader isDark isModal title="Analysing" />
      {hasModelFailed ? (
        <>
          <MessageView
            isDark
            icon={TriangleAlert}
            title="Measuring did not finish"
            message="Nothing is wrong with your photo. Close other apps if this happens again."
          />
          <ScreenFooter>
            <Button variant="primaryOnDark" label="Try again" onPress={() => startAnalysis()} />
          </ScreenFooter>
        </>
      ) : (
        <>
          <Viewfinder>
            <Image source={{ uri: sourceUri }} resizeMethod="resize" style={styles.photo} />
            <ScanIndicator label={PROGRESS_TEXT} />
          </Viewfinder>
          <ScreenFooter>
            <View style={styles.caption}>
              <ViewfinderCaption
                title={`${PROGRESS_TEXT}…`}
                message="Length, forehead, cheekbones and jaw."
              />
            </View>
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  caption: { paddingVertical: spacing.xl },
});
