import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { cardStyle } from "../../../components/card";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useIsLargeText } from "../../../hooks/use-is-large-text";
import { useLayoutSize } from "../../../hooks/use-layout-size";
import { colors, sizes, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import type { Analysis } from "../../analysis/domain/analysis";
import { projectToView, type Rectangle } from "../../analysis/domain/face-crop";
import { SHAPE_INFO } from "../../analysis/domain/shape-info";
import { createOutlinePath } from "../../analysis/domain/svg-paths";
import { useOverlay } from "../../analysis/hooks/use-overlay";

const MIN_PHOTO_HEIGHT = 200;
/** Fits the longest shape name. */
const MIN_SUMMARY_WIDTH = 164;

interface LatestAnalysisCardProps {
  readonly analysis: Analysis;
}

export function LatestAnalysisCard({ analysis }: LatestAnalysisCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { name, summary } = SHAPE_INFO[analysis.shape];
  return (
    <Touchable
      aria-label={`Your face shape: ${name}. ${summary} See result`}
      onPress={() => navigation.navigate("Result", { analysisId: analysis.id })}
      style={[cardStyle, !isLargeText && styles.rowLayout]}
    >
      <View style={[styles.photo, !isLargeText && styles.photoColumn]}>
        <OutlinedPhoto analysis={analysis} />
      </View>
      <View style={[styles.summary, !isLargeText && styles.summaryColumn]}>
        <Text variant="overline" color="primary">
          Your face shape
        </Text>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {name}
        </Text>
        <Text variant="detail" color="textMuted">
          {summary}
        </Text>
        <View style={styles.link}>
          <Text variant="detailStrong" color="primary">
            See result
          </Text>
          <ChevronRight size={sizes.smallIcon} color={colors.primary} />
        </View>
      </View>
    </Touchable>
  );
}

function OutlinedPhoto({ analysis }: LatestAnalysisCardProps) {
  const overlay = useOverlay(analysis.id);
  const { width, height, aspectRatio, onLayout } = useLayoutSize();

  function renderOutline(crop: Rectangle) {
    if (!overlay) return null;
    const points = overlay.outline.map((point) => projectToView(point, analysis, crop, width));
    return (
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={createOutlinePath(points).commands}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      </Svg>
    );
  }

  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <FacePhoto
        analysis={analysis}
        aspectRatio={aspectRatio}
        framing="face"
        renderOverlay={renderOutline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rowLayout: { flexDirection: "row" },
  photo: { minHeight: MIN_PHOTO_HEIGHT },
  photoColumn: { flex: 1 },
  summary: { gap: spacing.xs, padding: spacing.lg },
  summaryColumn: { width: "55%", minWidth: MIN_SUMMARY_WIDTH },
  link: { flexDirection: "row", alignItems: "center", marginTop: "auto", paddingTop: spacing.sm },
});
