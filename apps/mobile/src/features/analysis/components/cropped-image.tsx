import { Image, StyleSheet, View, type ImageSourcePropType } from "react-native";
import { formatPercent } from "../../../components/format-percent";
import { colors } from "../../../theme/tokens";
import { exceedsImage, type FaceGeometry, type Rectangle } from "../domain/face-crop";

const BACKDROP_BLUR_RADIUS = 20;

interface CroppedImageProps {
  readonly source: ImageSourcePropType;
  readonly geometry: FaceGeometry;
  readonly crop: Rectangle;
  /** Whether a dim, blurred copy fills the part of `crop` that lies outside the image. */
  readonly hasBackdrop?: boolean;
  readonly onError?: () => void;
}

/** Positions an image so that `crop` fills the parent, which must hide its overflow. */
export function CroppedImage({
  source,
  geometry,
  crop,
  hasBackdrop = true,
  onError,
}: CroppedImageProps) {
  const frame = {
    left: formatPercent(-crop.x / crop.width),
    top: formatPercent(-crop.y / crop.height),
    width: formatPercent(geometry.imageWidth / crop.width),
    height: formatPercent(geometry.imageHeight / crop.height),
  };
  return (
    <>
      {hasBackdrop && exceedsImage(crop, geometry) && (
        <View aria-hidden style={styles.backdrop}>
          <Image
            source={source}
            resizeMode="stretch"
            resizeMethod="resize"
            blurRadius={BACKDROP_BLUR_RADIUS}
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={styles.backdropImage}
          />
          <View style={styles.scrim} />
        </View>
      )}
      <Image
        source={source}
        resizeMethod="resize"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onError={onError}
        style={[styles.image, frame]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The blur fades at its edges, which therefore lie outside the parent.
  backdrop: { ...StyleSheet.absoluteFill, margin: -BACKDROP_BLUR_RADIUS },
  backdropImage: { width: "100%", height: "100%" },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.photoScrim },
  image: { position: "absolute" },
});
