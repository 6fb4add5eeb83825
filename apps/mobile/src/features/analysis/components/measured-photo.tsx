import { StyleSheet, View } from "react-native";
import { radii } from "../../../theme/tokens";
import type { Analysis } from "../domain/analysis";
import { formatMetric } from "../domain/metric-text";
import { useOverlay } from "../hooks/use-overlay";
import { FacePhoto } from "./face-photo";
import { MeasurementOverlay } from "./measurement-overlay";

const ASPECT_RATIO = 0.94;

export function MeasuredPhoto({ analysis }: { readonly analysis: Analysis }) {
  const overlay = useOverlay(analysis.id);
  const jawAngleLabel = formatMetric("jawAngleDeg", analysis.measuredMetrics.jawAngleDeg);
  return (
    <View
      accessible
      role="img"
      aria-label="Your photo, with lines for face length, forehead, cheeks and jaw"
    >
      <FacePhoto
        analysis={analysis}
        aspectRatio={ASPECT_RATIO}
        framing="measurement"
        style={styles.photo}
        renderOverlay={(crop) =>
          overlay && (
            <MeasurementOverlay
              overlay={overlay}
              geometry={analysis}
              crop={crop}
              jawAngleLabel={jawAngleLabel}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.photo },
});
