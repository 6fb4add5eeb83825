import { StyleSheet, View } from "react-native";
import { formatPercent } from "../../../components/format-percent";
import { PhotoLabel } from "../../../components/photo-label";
import { spacing } from "../../../theme/tokens";
import type { ViewPoint } from "../domain/face-crop";

/** Thickness of the strip that centres a label on its anchor. */
const STRIP_SIZE = 120;

interface OverlayLabelProps {
  readonly label: string;
  /** In fractions of the photo's width and height. */
  readonly anchor: ViewPoint;
  readonly side: "above" | "left" | "right";
}

/** A label beside `anchor`. It moves inward where the photo has no room for it. */
export function OverlayLabel({ label, anchor, side }: OverlayLabelProps) {
  const position = {
    above: { left: formatPercent(anchor.x), minHeight: formatPercent(anchor.y) },
    left: { top: formatPercent(anchor.y), minWidth: formatPercent(anchor.x) },
    right: { top: formatPercent(anchor.y), minWidth: formatPercent(1 - anchor.x) },
  }[side];
  return (
    <View style={[styles.strip, styles[side], position]}>
      <PhotoLabel label={label} />
    </View>
  );
}

const horizontalStrip = { height: STRIP_SIZE, marginTop: -STRIP_SIZE / 2 } as const;

const styles = StyleSheet.create({
  strip: { position: "absolute", alignItems: "center", padding: spacing.sm },
  above: {
    top: 0,
    width: STRIP_SIZE,
    marginLeft: -STRIP_SIZE / 2,
    flexDirection: "column-reverse",
  },
  left: { ...horizontalStrip, left: 0, flexDirection: "row-reverse" },
  right: { ...horizontalStrip, right: 0, flexDirection: "row" },
});
