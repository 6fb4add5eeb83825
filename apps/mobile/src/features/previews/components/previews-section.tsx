import { useNavigation } from "@react-navigation/native";
import { HorizontalList } from "../../../components/horizontal-list";
import { Section } from "../../../components/section";
import type { Analysis } from "../../analysis/domain/analysis";
import { useAnalysisPreviews } from "../hooks/use-previews";
import { PreviewTile } from "./preview-tile";
import { TryAnotherTile } from "./try-another-tile";

const MAX_TILE_COUNT = 6;

export function PreviewsSection({ analysis }: { readonly analysis: Analysis }) {
  const navigation = useNavigation();
  const previews = useAnalysisPreviews(analysis.id);
  if (previews.length === 0) return null;
  return (
    <Section
      title="Your previews"
      action={{
        label: "See all",
        accessibilityLabel: "See all previews",
        onPress: () => navigation.navigate("Previews", { analysisId: analysis.id }),
      }}
    >
      <HorizontalList
        items={previews.slice(0, MAX_TILE_COUNT)}
        itemSize="tile"
        renderItem={(preview) => (
          <PreviewTile marksFavourite preview={preview} analysis={analysis} />
        )}
        footer={<TryAnotherTile analysisId={analysis.id} />}
      />
    </Section>
  );
}
