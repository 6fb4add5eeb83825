import { getLookCategory, type LookCategory } from "@facewise/contract";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Grid } from "../../../components/grid";
import { MessageView } from "../../../components/message-view";
import { Screen } from "../../../components/screen";
import { TabHeader } from "../../../components/tab-header";
import { spacing } from "../../../theme/tokens";
import { useAnalyses } from "../../analysis/hooks/use-analyses";
import { CategoryFilter } from "../../looks/components/category-filter";
import { CATEGORY_LABELS } from "../../looks/domain/labels";
import { FavouritesPicture } from "../components/favourites-picture";
import { PreviewTile } from "../components/preview-tile";
import { SideBySideBar } from "../components/side-by-side-bar";
import { useFavourites } from "../hooks/use-favourites";
import { usePairSelection } from "../hooks/use-pair-selection";

export function GalleryScreen() {
  const favourites = useFavourites();
  const [category, setCategory] = useState<LookCategory>();
  const { selectedIds, togglePreview, startSelection, cancelSelection } = usePairSelection();
  const hasFavourites = favourites.length > 0;
  const visibleFavourites = favourites.filter(
    ({ preview }) => !category || getLookCategory(preview.lookId) === category,
  );

  return (
    <Screen>
      <TabHeader title="Gallery" />
      {hasFavourites && <CategoryFilter selectedCategory={category} onSelect={setCategory} />}
      {visibleFavourites.length === 0 ? (
        <EmptyGallery category={hasFavourites ? category : undefined} />
      ) : (
        <Grid
          key={category}
          items={visibleFavourites}
          renderItem={({ id, preview, analysis }) => (
            <PreviewTile
              preview={preview}
              analysis={analysis}
              checkbox={
                selectedIds && {
                  isChecked: selectedIds.includes(id),
                  onToggle: () => togglePreview(id),
                }
              }
            />
          )}
        />
      )}
      {favourites.length > 1 && (
        <SideBySideBar
          selectedCount={selectedIds?.length}
          onStart={startSelection}
          onCancel={cancelSelection}
        />
      )}
    </Screen>
  );
}

function EmptyGallery({ category }: { readonly category: LookCategory | undefined }) {
  const navigation = useNavigation();
  const analysisId = useAnalyses().at(0)?.id;
  const subject = category ? `favourite ${CATEGORY_LABELS[category].toLowerCase()}` : "favourites";
  const action =
    analysisId === undefined
      ? { label: "Add a photo", onPress: () => navigation.navigate("Tabs", { screen: "Home" }) }
      : {
          label: "Browse looks",
          onPress: () => navigation.navigate("AllLooks", { analysisId, category }),
        };
  return (
    <MessageView
      picture={<FavouritesPicture />}
      title={`No ${subject} yet`}
      message="Tap the heart on a preview to keep it here."
    >
      <Button {...action} style={styles.action} />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
