import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatDay } from "../../../components/format-day";
import { TitledText } from "../../../components/titled-text";
import { Touchable } from "../../../components/touchable";
import { radii, spacing, TILE_ASPECT_RATIO } from "../../../theme/tokens";
import type { Analysis } from "../domain/analysis";
import { SHAPE_INFO } from "../domain/shape-info";
import { FacePhoto } from "./face-photo";

export function AnalysisTile({ analysis }: { readonly analysis: Analysis }) {
  const navigation = useNavigation();
  const { name } = SHAPE_INFO[analysis.shape];
  const day = formatDay(analysis.createdAt);
  return (
    <Touchable
      aria-label={`Analysis: ${name}, ${day}`}
      onPress={() => navigation.navigate("Result", { analysisId: analysis.id })}
    >
      <FacePhoto
        analysis={analysis}
        aspectRatio={TILE_ASPECT_RATIO}
        framing="face"
        style={styles.photo}
      />
      <TitledText title={name} detail={day} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { marginBottom: spacing.sm, borderRadius: radii.card },
});
