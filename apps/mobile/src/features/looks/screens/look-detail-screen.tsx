import { getFinishIds } from "@facewise/contract";
import { ScrollView } from "react-native";
import { ListCard } from "../../../components/card";
import { ValueRow } from "../../../components/list-rows";
import { Screen, scrollContentStyle } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { ScreenProps } from "../../../navigation/routes";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { TryOnFooter } from "../../previews/components/try-on-footer";
import { findPreview } from "../../previews/domain/preview";
import { usePreviews } from "../../previews/hooks/use-previews";
import { FinishPicker } from "../components/finish-picker";
import { LookHero } from "../components/look-hero";
import { LookSummary } from "../components/look-summary";
import { getLook } from "../domain/catalog";
import { CATEGORY_LABELS } from "../domain/labels";
import { getShopNotes } from "../domain/shop-notes";

const SHOP_NOTE_TITLES = {
  frame: "Tell your optician",
  beard: "Tell your barber",
  haircut: "Tell your hairdresser",
};

export function LookDetailScreen({ navigation, route }: ScreenProps<"LookDetail">) {
  const { analysisId, lookId } = route.params;
  const look = getLook(lookId);
  const defaultFinishId = getFinishIds(lookId).at(0);
  const selection = { analysisId, lookId, finishId: route.params.finishId ?? defaultFinishId };
  const analysis = useAnalysis(analysisId);
  const preview = findPreview(usePreviews(), selection);

  return (
    <Screen>
      <ScreenHeader title={CATEGORY_LABELS[look.category]} />
      {analysis && (
        <>
          <ScrollView contentContainerStyle={scrollContentStyle}>
            <LookHero analysis={analysis} selection={selection} preview={preview} />
            <LookSummary look={look} analysis={analysis} />
            {selection.finishId && (
              <FinishPicker
                lookId={lookId}
                selectedFinishId={selection.finishId}
                onSelect={(finishId) => navigation.setParams({ finishId })}
              />
            )}
            {look.category === "haircut" && (
              <Text variant="detail" color="textMuted">
                A haircut preview needs a photo with your hair uncovered. Long hair works best tied
                back, and a busy background may be blurred.
              </Text>
            )}
            <Section title={SHOP_NOTE_TITLES[look.category]}>
              <ListCard>
                {getShopNotes(look, selection.finishId).map(({ label, value }) => (
                  <ValueRow key={label} label={label} value={value} />
                ))}
              </ListCard>
            </Section>
          </ScrollView>
          <TryOnFooter selection={selection} preview={preview} />
        </>
      )}
    </Screen>
  );
}
