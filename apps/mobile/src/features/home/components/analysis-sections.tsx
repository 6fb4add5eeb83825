import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../../components/card";
import { Section } from "../../../components/section";
import type { Analysis } from "../../analysis/domain/analysis";
import { LookList } from "../../looks/components/look-list";
import { getSuggestedLooks } from "../../looks/domain/catalog";
import { useSuggestedCategories } from "../../looks/hooks/use-suggested-categories";
import { PreviewsSection } from "../../previews/components/previews-section";
import { AnalysisRow } from "./analysis-row";

const LOOKS_PER_CATEGORY = 2;
const MAX_EARLIER_ANALYSIS_COUNT = 4;

interface AnalysisSectionsProps {
  readonly latestAnalysis: Analysis;
  readonly earlierAnalyses: readonly Analysis[];
}

export function AnalysisSections({ latestAnalysis, earlierAnalyses }: AnalysisSectionsProps) {
  const navigation = useNavigation();
  const looks = useSuggestedCategories().flatMap((category) =>
    getSuggestedLooks(latestAnalysis.shape, category).slice(0, LOOKS_PER_CATEGORY),
  );
  return (
    <>
      <PreviewsSection analysis={latestAnalysis} />
      <Section
        title="Picked for you"
        action={{
          label: "All looks",
          onPress: () => navigation.navigate("AllLooks", { analysisId: latestAnalysis.id }),
        }}
      >
        <LookList looks={looks} analysisId={latestAnalysis.id} shape={latestAnalysis.shape} />
      </Section>
      {earlierAnalyses.length > 0 && (
        <Section
          title="Earlier analyses"
          action={{
            label: "See all",
            accessibilityLabel: "See all analyses",
            onPress: () => navigation.navigate("Analyses"),
          }}
        >
          <ListCard>
            {earlierAnalyses.slice(0, MAX_EARLIER_ANALYSIS_COUNT).map((analysis) => (
              <AnalysisRow key={analysis.id} analysis={analysis} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
