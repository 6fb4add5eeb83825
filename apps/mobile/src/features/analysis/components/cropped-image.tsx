import { Image, StyleSheet, type ImageSourcePropType } from "react-native";
import { formatPercent } from "../../../components/format-percent";
import type { FaceGeometry, Rectangle } from "../domain/face-crop";

interface CroppedImageProps {
  readonly source: ImageSourcePropType;
  readonly geometry: FaceGeometry;
  readonly crop: Rectangle;
  readonly onError?: () => void;
}

/** Positions an image so that `crop` fills the parent, which must hide its overflow. */
export function CroppedImage({ source, geometry, crop, onError }: CroppedImageProps) {
  const frame = {
    left: formatPercent(-crop.x / crop.width),
    top: formatPercent(-crop.y / crop.height),
    width: formatPercent(geometry.imageWidth / crop.width),
    height: formatPercent(geometry.imageHeight / crop.height),
  };
  return (
    <Image
      source={source}
      resizeMethod="resize"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      onError={onError}
      style={[styles.image, frame]}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute" },
});
