import { Grid } from "../../../components/grid";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import type { ScreenProps } from "../../../navigation/routes";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { CategoryFilter } from "../components/category-filter";
import { LookCard } from "../components/look-card";
import { isLookSuited, LOOKS } from "../domain/catalog";

export function AllLooksScreen({ navigation, route }: ScreenProps<"AllLooks">) {
  const { analysisId, category: selectedCategory } = route.params;
  const shape = useAnalysis(analysisId)?.shape;
  const looks = LOOKS.filter((look) => !selectedCategory || look.category === selectedCategory);
  return (
    <Screen>
      <ScreenHeader title="All looks" />
      <CategoryFilter
        selectedCategory={selectedCategory}
        onSelect={(category) => navigation.setParams({ category })}
      />
      {shape && (
        <Grid
          key={selectedCategory}
          items={looks}
          renderItem={(look) => (
            <LookCard
              look={look}
              analysisId={analysisId}
              shape={shape}
              isMarkedSuited={isLookSuited(look, shape)}
            />
          )}
        />
      )}
    </Screen>
  );
}
