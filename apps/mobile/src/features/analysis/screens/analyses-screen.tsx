import ScanFace from "lucide-react-native/icons/scan-face";
import { Grid } from "../../../components/grid";
import { MessageView } from "../../../components/message-view";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import { AnalysisTile } from "../components/analysis-tile";
import { useAnalyses } from "../hooks/use-analyses";

export function AnalysesScreen() {
  const analyses = useAnalyses();
  return (
    <Screen>
      <ScreenHeader title="All analyses" />
      {analyses.length === 0 ? (
        <MessageView
          icon={ScanFace}
          title="No analyses"
          message="Go back and add a photo to begin."
        />
      ) : (
        <Grid items={analyses} renderItem={(analysis) => <AnalysisTile analysis={analysis} />} />
      )}
    </Screen>
  );
}
