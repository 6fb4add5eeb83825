import type { MetricName } from "@facewise/face";
import { StyleSheet, View } from "react-native";
import { formatPercent } from "../../../components/format-percent";
import { Text } from "../../../components/text";
import { TitledText } from "../../../components/titled-text";
import { useIsLargeText } from "../../../hooks/use-is-large-text";
import { colors, radii, spacing } from "../../../theme/tokens";
import type { Analysis } from "../domain/analysis";
import { computeMetricScale } from "../domain/metric-scale";
import { formatMetric, METRIC_TEXT } from "../domain/metric-text";

const TICK_LABEL_WIDTH = 40;
const MARKER_WIDTH = 6;
const MAX_TICK_LABEL_SCALE = 1.1;

interface MetricRowProps {
  readonly metric: MetricName;
  readonly analysis: Analysis;
}

/** One score on a scale whose ticks are the thresholds of the rules. */
export function MetricRow({ metric, analysis }: MetricRowProps) {
  const isLargeText = useIsLargeText();
  const { title, bandNames } = METRIC_TEXT[metric];
  const { ticks, markerPosition, band } = computeMetricScale(metric, analysis[metric]);
  const score = formatMetric(metric, analysis[metric]);
  const measuredValue = formatMetric(metric, analysis.measuredMetrics[metric]);
  const description = `${bandNames[band.index]} · measured ${measuredValue}`;

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: score ${score}. ${description}`}
      style={styles.row}
    >
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <TitledText title={title} detail={description} />
        <View>
          <Text variant="heading" align="right">
            {score}
          </Text>
          <Text variant="caption" color="textMuted" align="right" style={styles.scoreCaption}>
            score
          </Text>
        </View>
      </View>
      <View style={styles.scale}>
        <View style={styles.track}>
          <View
            style={[
              styles.band,
              { left: formatPercent(band.start), width: formatPercent(band.end - band.start) },
            ]}
          />
        </View>
        {ticks.map(({ threshold, position }) => (
          <View key={threshold} style={[styles.tick, { left: formatPercent(position) }]}>
            <View style={styles.tickLine} />
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TICK_LABEL_SCALE}>
              {formatMetric(metric, threshold)}
            </Text>
          </View>
        ))}
        <View style={[styles.marker, { left: formatPercent(markerPosition) }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stackedHeader: { alignItems: "flex-start" },
  scoreCaption: { marginTop: -spacing.xs },
  scale: { height: 38 },
  track: {
    top: 5,
    height: 10,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  band: { position: "absolute", height: "100%", backgroundColor: colors.scaleBand },
  tick: {
    position: "absolute",
    top: 5,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    alignItems: "center",
  },
  tickLine: { width: 1, height: 16, backgroundColor: colors.switchOff },
  marker: {
    position: "absolute",
    width: MARKER_WIDTH,
    height: 20,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
