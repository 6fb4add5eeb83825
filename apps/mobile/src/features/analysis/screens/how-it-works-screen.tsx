import { ScrollView, StyleSheet, View } from "react-native";
import { ListCard } from "../../../components/card";
import { Screen, useScrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { TextSections } from "../../../components/text-sections";
import { TitledText } from "../../../components/titled-text";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { MeasuredPhoto } from "../components/measured-photo";
import type { Analysis } from "../domain/analysis";
import { formatMetric } from "../domain/metric-text";
import { useAnalysis } from "../hooks/use-analyses";

const METHOD_SECTIONS = [
  {
    heading: "From lengths to scores",
    body: "Length, forehead and jaw are each divided by your cheek width, so the size of the photo does not matter. These ratios are close together for almost everyone. A score spreads them out, so it shows how you compare with other faces.",
  },
  {
    heading: "From scores to a shape",
    body: "Seven rules are checked in order, and the first that matches gives your shape. When a score is next to a boundary, your result also names the shape on the other side.",
  },
  {
    heading: "A guide, not a verdict",
    body: "Most faces share traits of two shapes, and a beard, a fringe or a close camera can move the lines. Treat your shape as a place to start, and wear what you like.",
  },
];

function listMeasurements(analysis: Analysis) {
  const formatLength = (lengthPx: number) => `${Math.round(lengthPx)} px`;
  return [
    { name: "Length", method: "Hairline to chin", value: formatLength(analysis.faceLength) },
    {
      name: "Forehead",
      method: "Across, at brow height",
      value: formatLength(analysis.foreheadWidth),
    },
    {
      name: "Cheeks",
      method: "Across, at the cheekbones",
      value: formatLength(analysis.cheekWidth),
    },
    {
      name: "Jaw",
      method: "Across, 80% from eyes to chin",
      value: formatLength(analysis.jawWidth),
    },
    {
      name: "Jawline",
      method: "The angle at the jaw corner",
      value: formatMetric("jawAngleDeg", analysis.measuredMetrics.jawAngleDeg),
    },
  ];
}

export function HowItWorksScreen({ route }: ScreenProps<"HowItWorks">) {
  const analysis = useAnalysis(route.params.analysisId);
  const contentStyle = useScrollContentStyle();
  return (
    <Screen>
      <ScreenHeader title="How it works" />
      {analysis && (
        <ScrollView contentContainerStyle={contentStyle}>
          <MeasuredPhoto analysis={analysis} />
          <Section
            title="Measured on this phone"
            description="In pixels of your photo, adjusted to a level head and a relaxed mouth."
          >
            <ListCard>
              {listMeasurements(analysis).map(({ name, method, value }) => (
                <View key={name} accessible style={styles.row}>
                  <TitledText title={name} detail={method} />
                  <Text>{value}</Text>
                </View>
              ))}
            </ListCard>
          </Section>
          <TextSections sections={METHOD_SECTIONS} />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
});
