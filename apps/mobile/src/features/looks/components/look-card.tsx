import type { FaceShape } from "@facewise/face";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/badge";
import { cardStyle } from "../../../components/card";
import { TitledText } from "../../../components/titled-text";
import { Touchable } from "../../../components/touchable";
import { spacing } from "../../../theme/tokens";
import { getLookTitle } from "../domain/catalog";
import type { Look } from "../domain/look";
import { LookPicture } from "./look-picture";

const SUITED_LABEL = "Suits you";

interface LookCardProps {
  readonly look: Look;
  readonly analysisId: string;
  /** Selects the effect line. */
  readonly shape: FaceShape;
  readonly pictureAspectRatio?: number;
  readonly isMarkedSuited?: boolean;
}

export function LookCard({
  look,
  analysisId,
  shape,
  pictureAspectRatio,
  isMarkedSuited,
}: LookCardProps) {
  const navigation = useNavigation();
  const effectText = look.effectText[shape];
  return (
    <Touchable
      aria-label={`${getLookTitle(look)}. ${effectText}${isMarkedSuited ? ` ${SUITED_LABEL}.` : ""}`}
      onPress={() => navigation.navigate("LookDetail", { analysisId, lookId: look.id })}
      style={styles.card}
    >
      <LookPicture lookId={look.id} aspectRatio={pictureAspectRatio} />
      <View style={styles.text}>
        <TitledText title={look.name} detail={effectText} />
        {isMarkedSuited && (
          <View style={styles.badge}>
            <Badge tone="success" label={SUITED_LABEL} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexGrow: 1 },
  text: { flexGrow: 1, padding: spacing.md },
  badge: { alignItems: "flex-start", paddingTop: spacing.sm },
});
