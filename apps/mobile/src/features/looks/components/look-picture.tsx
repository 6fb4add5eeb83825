import { isFrameLookId, type FinishId, type LookId } from "@facewise/contract";
import { Image, StyleSheet, View } from "react-native";
import { colors } from "../../../theme/tokens";
import { getLookPicture } from "../data/look-pictures";

/** Width / height of the beard and haircut pictures. */
const LOOK_PICTURE_ASPECT_RATIO = 7 / 6;

interface LookPictureProps {
  readonly lookId: LookId;
  readonly finishId?: FinishId;
  readonly aspectRatio?: number;
}

export function LookPicture({
  lookId,
  finishId,
  aspectRatio = LOOK_PICTURE_ASPECT_RATIO,
}: LookPictureProps) {
  const isFrame = isFrameLookId(lookId);
  return (
    <View style={[styles.background, { aspectRatio }]}>
      <Image
        source={getLookPicture(lookId, finishId)}
        resizeMode={isFrame ? "contain" : "cover"}
        fadeDuration={0}
        style={[styles.picture, isFrame && styles.framePicture]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { width: "100%", backgroundColor: colors.inset },
  picture: { position: "absolute", width: "100%", height: "100%" },
  framePicture: { left: "6%", width: "88%" },
});
