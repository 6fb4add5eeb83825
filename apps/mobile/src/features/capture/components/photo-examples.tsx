import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { Image, StyleSheet, View, type ImageStyle } from "react-native";
import mannequin from "../../../../assets/illustrations/mannequin.jpg";
import { PhotoLabel } from "../../../components/photo-label";
import { colors, radii, spacing, TILE_ASPECT_RATIO } from "../../../theme/tokens";

const EXAMPLES = {
  correct: { label: "Like this", headStyles: [{ transform: [{ scale: 1.15 }] }] },
  cropped: { label: "Cut off", headStyles: [{ left: "44%", transform: [{ scale: 1.9 }] }] },
  group: {
    label: "Two faces",
    headStyles: [{ height: "84%" }, { height: "76%", transform: [{ scaleX: -1 }] }],
  },
  tilted: { label: "Tilted", headStyles: [{ transform: [{ rotate: "22deg" }, { scale: 1.4 }] }] },
} satisfies Record<string, { label: string; headStyles: ImageStyle[] }>;

type ExampleName = keyof typeof EXAMPLES;

/** A photo with `mistake` beside one that can be measured. */
export function PhotoExamples({ mistake }: { readonly mistake: Exclude<ExampleName, "correct"> }) {
  return (
    <View aria-hidden style={styles.examples}>
      <PhotoExample name={mistake} />
      <PhotoExample name="correct" />
    </View>
  );
}

function PhotoExample({ name }: { readonly name: ExampleName }) {
  const { label, headStyles } = EXAMPLES[name];
  const isCorrect = name === "correct";
  return (
    <View style={styles.example}>
      <View style={styles.photo}>
        {headStyles.map((headStyle, index) => (
          <View key={index} style={styles.column}>
            <Image source={mannequin} fadeDuration={0} style={[styles.head, headStyle]} />
          </View>
        ))}
        {!isCorrect && <View style={styles.scrim} />}
      </View>
      <PhotoLabel icon={isCorrect ? Check : X} label={label} style={styles.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { alignSelf: "stretch", flexDirection: "row", gap: spacing.md },
  example: { flex: 1 },
  photo: {
    width: "100%",
    aspectRatio: TILE_ASPECT_RATIO,
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  scrim: { ...StyleSheet.absoluteFill, opacity: 0.55, backgroundColor: colors.photoScrim },
  column: { flex: 1 },
  head: { position: "absolute", bottom: 0, width: "100%", height: "100%" },
  label: { position: "absolute", bottom: spacing.sm, alignSelf: "center" },
});
