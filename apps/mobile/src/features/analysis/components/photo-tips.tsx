import type { PhotoTip } from "@facewise/face";
import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../../components/notice";

const TIP_TEXT: Record<PhotoTip, string> = {
  smiling: "A smile changes your jaw and cheeks. Relax your face.",
  mouth_open: "An open mouth adds length. Close your lips.",
  chin_up: "Your chin is raised. Hold the phone at eye level.",
  chin_down: "Your chin is lowered. Hold the phone at eye level.",
  cropped: "Part of your face is out of the picture. Show your hairline and your chin.",
  small: "Your face is small in the picture. Move a little closer.",
  dark: "The photo is dark. Face a window or a lamp.",
  blurred: "The photo is blurred. Hold the phone still.",
};

export function PhotoTips({ tips }: { readonly tips: readonly PhotoTip[] }) {
  const navigation = useNavigation();
  if (tips.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title="Another photo may measure differently"
      message={tips.map((tip) => TIP_TEXT[tip]).join("\n")}
      actions={[
        {
          label: "Retake photo",
          onPress: () => navigation.navigate("Capture", { source: "camera" }),
        },
      ]}
    />
  );
}
