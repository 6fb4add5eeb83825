import Camera from "lucide-react-native/icons/camera";
import { Button } from "../../../components/button";
import { Screen, ScreenFooter } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screen-header";
import type { ScreenProps } from "../../../navigation/routes";
import { CameraCapture } from "../components/camera-capture";
import { ChoosePhotoButton } from "../components/choose-photo-button";
import { ProblemMessage } from "../components/problem-message";

export function CaptureScreen({ navigation, route }: ScreenProps<"Capture">) {
  const { source, problem } = route.params;

  // After a library photo, the camera and its permission prompt wait until the user asks for them.
  if (source === "library" && problem) {
    return (
      <Screen isDark>
        <ScreenHeader isDark isModal title="Add a photo" />
        <ProblemMessage problem={problem} />
        <ScreenFooter>
          <ChoosePhotoButton variant="primaryOnDark" />
          <Button
            variant="secondaryOnDark"
            label="Take photo"
            icon={Camera}
            onPress={() => navigation.replaceParams({ source: "camera" })}
          />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <Screen isDark>
      <ScreenHeader isDark isModal title="Take photo" />
      <CameraCapture problem={problem} />
    </Screen>
  );
}
