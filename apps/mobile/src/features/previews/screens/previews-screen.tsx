import ScanFace from "lucide-react-native/icons/scan-face";
import { Grid } from "../../../components/grid";
import { MessageView } from "../../../components/message-view";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import type { ScreenProps } from "../../../navigation/routes";
import { useAnalysis } from "../../analysis/hooks/use-analyses";
import { PreviewTile } from "../components/preview-tile";
import { useAnalysisPreviews } from "../hooks/use-previews";

/** Every preview of one analysis, favourite or not. */
export function PreviewsScreen({ route }: ScreenProps<"Previews">) {
  const analysis = useAnalysis(route.params.analysisId);
  const previews = useAnalysisPreviews(route.params.analysisId);
  return (
    <Screen>
      <ScreenHeader title="Your previews" />
      {analysis && previews.length > 0 ? (
        <Grid
          items={previews}
          renderItem={(preview) => (
            <PreviewTile marksFavourite preview={preview} analysis={analysis} />
          )}
        />
      ) : (
        <MessageView
          icon={ScanFace}
          title="No previews"
          message="Open a look to try it on this photo."
        />
      )}
    </Screen>
  );
}
