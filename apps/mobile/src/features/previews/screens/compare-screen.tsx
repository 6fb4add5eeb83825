import Maximize from "lucide-react-native/icons/maximize";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Screen, ScreenFooter } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { Text } from "../../../components/text";
import type { ScreenProps } from "../../../navigation/routes";
import { FIXED_LAYOUT_FONT_SCALE } from "../../../theme/tokens";
import { getLook, getLookTitle } from "../../looks/domain/catalog";
import { CompareSlider } from "../components/compare-slider";
import { CompareToolbar } from "../components/compare-toolbar";
import { MissingPreview } from "../components/missing-preview";
import { useReadyPreview } from "../hooks/use-previews";

export function CompareScreen({ navigation, route }: ScreenProps<"Compare">) {
  const readyPreview = useReadyPreview(route.params.previewId);
  const [isImageMissing, setIsImageMissing] = useState(false);
  if (!readyPreview) return <Screen isDark />;

  const { preview, analysis, imagePath } = readyPreview;
  return (
    <Screen isDark>
      <ScreenHeader isDark title={getLookTitle(getLook(preview.lookId))} />
      {isImageMissing ? (
        <MissingPreview preview={preview} />
      ) : (
        <>
          <CompareSlider
            analysis={analysis}
            imagePath={imagePath}
            onImageMissing={() => setIsImageMissing(true)}
          />
          <ScreenFooter>
            <Text
              variant="detail"
              color="textOnDarkMuted"
              align="center"
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              Drag to compare. Hold to see the original.
            </Text>
            <CompareToolbar preview={preview} imagePath={imagePath} />
            <Button
              variant="primaryOnDark"
              label="Show at the shop"
              icon={Maximize}
              onPress={() => navigation.navigate("Shop", { previewId: preview.id })}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
