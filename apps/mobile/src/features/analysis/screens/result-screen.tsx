import { findNearestAlternativeShape, METRIC_NAMES } from "@facewise/face";
import { useNavigation } from "@react-navigation/native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useRef, type ComponentRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { Screen, useScrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Section } from "../../../components/section";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { SuggestedLooks } from "../../looks/components/suggested-looks";
import { PreviewsSection } from "../../previews/components/previews-section";
import { DeleteAnalysisRow } from "../components/delete-analysis-row";
import { MeasuredPhoto } from "../components/measured-photo";
import { MetricRow } from "../components/metric-row";
import { PhotoTips } from "../components/photo-tips";
import { RuleTable } from "../components/rule-table";
import { ShapeVerdict } from "../components/shape-verdict";
import type { Analysis } from "../domain/analysis";
import { useAnalysis } from "../hooks/use-analyses";

export function ResultScreen({ route }: ScreenProps<"Result">) {
  const analysis = useAnalysis(route.params.analysisId);
  return (
    <Screen>
      <ScreenHeader title="Your result" />
      {analysis && <ResultContent analysis={analysis} />}
    </Screen>
  );
}

function ResultContent({ analysis }: { readonly analysis: Analysis }) {
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const suggestionsOffsetRef = useRef(0);
  const alternativeShape = findNearestAlternativeShape(analysis);

  function scrollToSuggestions() {
    scrollViewRef.current?.scrollTo({
      y: suggestionsOffsetRef.current,
      animated: !isMotionReduced,
    });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={contentStyle}>
      <MeasuredPhoto analysis={analysis} />
      <ShapeVerdict shape={analysis.shape} alternativeShape={alternativeShape} />
      <Button label="See what suits me" icon={ArrowDown} onPress={scrollToSuggestions} />
      <PhotoTips tips={analysis.photoTips} />
      <Section
        title="Measurements"
        description="Faces differ only slightly, so each measurement becomes a score that spreads the differences out."
        action={{
          label: "How it works",
          onPress: () => navigation.navigate("HowItWorks", { analysisId: analysis.id }),
        }}
      >
        <ListCard>
          {METRIC_NAMES.map((metric) => (
            <MetricRow key={metric} metric={metric} analysis={analysis} />
          ))}
        </ListCard>
      </Section>
      <Section title="Rules checked, in order">
        <RuleTable scores={analysis} />
      </Section>
      <View
        style={styles.suggestions}
        onLayout={(event) => {
          suggestionsOffsetRef.current = event.nativeEvent.layout.y;
        }}
      >
        <SuggestedLooks analysis={analysis} alternativeShape={alternativeShape} />
        <PreviewsSection analysis={analysis} />
      </View>
      <DeleteAnalysisRow analysisId={analysis.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md, marginBottom: spacing.md },
});
