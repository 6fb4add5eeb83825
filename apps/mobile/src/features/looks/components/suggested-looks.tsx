import type { FaceShape } from "@facewise/face";
import { useNavigation } from "@react-navigation/native";
import { Section } from "../../../components/section";
import type { Analysis } from "../../analysis/domain/analysis";
import { SHAPE_INFO } from "../../analysis/domain/shape-info";
import { getSuggestedLooks, isLookSuited } from "../domain/catalog";
import { CATEGORY_LABELS } from "../domain/labels";
import { useSuggestedCategories } from "../hooks/use-suggested-categories";
import { LookList } from "./look-list";

interface SuggestedLooksProps {
  readonly analysis: Analysis;
  /** Adds a section with the further looks that suit this shape. */
  readonly alternativeShape: FaceShape | undefined;
}

export function SuggestedLooks({
  analysis: { id: analysisId, shape },
  alternativeShape,
}: SuggestedLooksProps) {
  const navigation = useNavigation();
  const categories = useSuggestedCategories();
  const alternativeLooks = categories
    .flatMap((category) => (alternativeShape ? getSuggestedLooks(alternativeShape, category) : []))
    .filter((look) => !isLookSuited(look, shape));

  return (
    <>
      {categories.map((category) => (
        <Section
          key={category}
          title={CATEGORY_LABELS[category]}
          action={{
            label: "All looks",
            accessibilityLabel: `All looks: ${CATEGORY_LABELS[category]}`,
            onPress: () => navigation.navigate("AllLooks", { analysisId, category }),
          }}
        >
          <LookList
            looks={getSuggestedLooks(shape, category)}
            analysisId={analysisId}
            shape={shape}
          />
        </Section>
      ))}
      {alternativeShape && alternativeLooks.length > 0 && (
        <Section
          title="Also worth a try"
          description={`Your result was close, and these suit ${SHAPE_INFO[alternativeShape].facePhrase}.`}
        >
          <LookList looks={alternativeLooks} analysisId={analysisId} shape={alternativeShape} />
        </Section>
      )}
    </>
  );
}
