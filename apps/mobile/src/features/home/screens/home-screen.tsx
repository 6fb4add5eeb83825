import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Lock from "lucide-react-native/icons/lock";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Screen, scrollContentStyle } from "../../../components/screen";
import { TabHeader } from "../../../components/tab-header";
import { Text } from "../../../components/text";
import { colors, sizes, spacing } from "../../../theme/tokens";
import { useAnalyses } from "../../analysis/hooks/use-analyses";
import { ChoosePhotoButton } from "../../capture/components/choose-photo-button";
import { AnalysisSections } from "../components/analysis-sections";
import { EmptyAnalysisCard } from "../components/empty-analysis-card";
import { LatestAnalysisCard } from "../components/latest-analysis-card";

export function HomeScreen() {
  const navigation = useNavigation();
  const analyses = useAnalyses();
  const latestAnalysis = analyses.at(0);
  return (
    <Screen>
      <TabHeader title="Facewise" />
      <ScrollView contentContainerStyle={styles.content}>
        {latestAnalysis ? <LatestAnalysisCard analysis={latestAnalysis} /> : <EmptyAnalysisCard />}
        <View style={styles.actions}>
          <Button
            label="Take photo"
            icon={Camera}
            onPress={() => navigation.navigate("Capture", { source: "camera" })}
            style={styles.action}
          />
          <ChoosePhotoButton variant="secondary" style={styles.action} />
        </View>
        {latestAnalysis ? (
          <AnalysisSections latestAnalysis={latestAnalysis} earlierAnalyses={analyses.slice(1)} />
        ) : (
          <View style={styles.privacyNote}>
            <Lock size={sizes.smallIcon} color={colors.textMuted} />
            <Text variant="detail" color="textMuted" style={styles.privacyText}>
              Measured on this phone. Free and unlimited.
            </Text>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...scrollContentStyle, flexGrow: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "46%", maxWidth: "100%" },
  privacyNote: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
});
