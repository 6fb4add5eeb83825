import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colors, radii } from "../../../theme/tokens";
import { MannequinPicture } from "../../analysis/components/mannequin-picture";

const RING_RADII = [34, 48, 62];
const BADGE_SIZE = 56;

/** A face inside a phone, behind a shield. */
export function PrivacyPicture({ style }: { readonly style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={50}
              cy={50}
              r={radius}
              fill={colors.scaleBand}
              fillOpacity={0.28}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.phone}>
        <View style={styles.bezel}>
          <MannequinPicture variant="plain" style={styles.display} />
        </View>
        <View style={styles.badge}>
          <ShieldCheck size={BADGE_SIZE / 2} color={colors.textOnDark} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", alignItems: "center", backgroundColor: colors.primaryTint },
  phone: { position: "absolute", top: "10%", height: "80%", aspectRatio: 0.58 },
  bezel: { flex: 1, padding: 6, borderRadius: 30, backgroundColor: colors.text },
  display: { flex: 1, borderRadius: radii.photo },
  badge: {
    position: "absolute",
    right: -BADGE_SIZE / 2,
    bottom: "5%",
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
});
