import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import overlayJson from "../../../../assets/illustrations/mannequin-overlay.json";
import styledMannequin from "../../../../assets/illustrations/mannequin-styled.jpg";
import plainMannequin from "../../../../assets/illustrations/mannequin.jpg";
import { DividerHandle } from "../../../components/divider-handle";
import { useLayoutSize } from "../../../hooks/use-layout-size";
import { colors } from "../../../theme/tokens";
import { overlaySchema } from "../domain/analysis";
import { computeFaceBounds, computeFaceCrop } from "../domain/face-crop";
import { CroppedImage } from "./cropped-image";
import { MeasurementOverlay } from "./measurement-overlay";

const IMAGE_SIZE = { imageWidth: 1000, imageHeight: 1000 };
const OVERLAY = overlaySchema.parse(overlayJson);
const GEOMETRY = { ...IMAGE_SIZE, faceBounds: computeFaceBounds(OVERLAY.outline, IMAGE_SIZE) };

interface MannequinPictureProps {
  /** `comparison` shows a look on the right half. */
  readonly variant: "plain" | "measured" | "comparison";
  /** Sets the size. */
  readonly style: StyleProp<ViewStyle>;
}

/** The decorative picture for screens that have no photo of the user. */
export function MannequinPicture({ variant, style }: MannequinPictureProps) {
  const { aspectRatio, onLayout } = useLayoutSize();
  const crop = computeFaceCrop(GEOMETRY, aspectRatio, "head");
  const rightHalfCrop = { ...crop, x: crop.x + crop.width / 2, width: crop.width / 2 };
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.frame, style]}>
      <CroppedImage source={plainMannequin} geometry={GEOMETRY} crop={crop} hasBackdrop={false} />
      {variant === "measured" && (
        <MeasurementOverlay overlay={OVERLAY} geometry={GEOMETRY} crop={crop} />
      )}
      {variant === "comparison" && (
        <View style={styles.rightHalf}>
          <View style={[styles.frame, StyleSheet.absoluteFill]}>
            <CroppedImage
              source={styledMannequin}
              geometry={GEOMETRY}
              crop={rightHalfCrop}
              hasBackdrop={false}
            />
          </View>
          <DividerHandle />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.inset },
  rightHalf: { ...StyleSheet.absoluteFill, left: "50%" },
});
