import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { formatDay } from "../../../components/format-day";
import { TitledText } from "../../../components/titled-text";
import { Touchable } from "../../../components/touchable";
import { colors, radii, sizes, spacing } from "../../../theme/tokens";
import { FacePhoto } from "../../analysis/components/face-photo";
import type { Analysis } from "../../analysis/domain/analysis";
import { SHAPE_INFO } from "../../analysis/domain/shape-info";

const PHOTO_SIZE = 56;

export function AnalysisRow({ analysis }: { readonly analysis: Analysis }) {
  const navigation = useNavigation();
  const { name } = SHAPE_INFO[analysis.shape];
  const day = formatDay(analysis.createdAt);
  return (
    <Touchable
      aria-label={`Analysis: ${name}, ${day}`}
      onPress={() => navigation.navigate("Result", { analysisId: analysis.id })}
      style={styles.row}
    >
      <FacePhoto analysis={analysis} aspectRatio={1} framing="face" style={styles.photo} />
      <TitledText title={name} detail={day} />
      <ChevronRight size={sizes.icon} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  photo: { width: PHOTO_SIZE, borderRadius: radii.button },
});
