import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useServices } from "../../../app/services-context";
import { colors, sizes } from "../../../theme/tokens";
import type { Analysis } from "../domain/analysis";
import { computeFaceCrop, type Framing, type Rectangle } from "../domain/face-crop";
import { CroppedImage } from "./cropped-image";

interface FacePhotoProps {
  readonly analysis: Analysis;
  /** A preview of `analysis`. Defaults to its photo. */
  readonly imagePath?: string;
  readonly aspectRatio: number;
  readonly framing: Framing;
  readonly renderOverlay?: (crop: Rectangle) => ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A stored image, as wide as its parent and framed on the face. */
export function FacePhoto({
  analysis,
  imagePath = analysis.photoPath,
  aspectRatio,
  framing,
  renderOverlay,
  style,
  children,
}: FacePhotoProps) {
  const { fileStore } = useServices();
  const [missingPath, setMissingPath] = useState<string>();
  const crop = computeFaceCrop(analysis, aspectRatio, framing);
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      {missingPath === imagePath ? (
        <ImageOff size={sizes.largeIcon} color={colors.textMuted} />
      ) : (
        <CroppedImage
          source={{ uri: fileStore.getUri(imagePath) }}
          geometry={analysis}
          crop={crop}
          onError={() => setMissingPath(imagePath)}
        />
      )}
      {renderOverlay?.(crop)}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inset,
  },
});
