import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useState } from "react";
import { useServices } from "../../../app/services-context";
import type { CameraFacing } from "../../../app/services/camera";
import { Button } from "../../../components/button";
import { MessageView } from "../../../components/message-view";
import { ScreenFooter } from "../../../components/screen";
import type { CaptureProblem } from "../domain/capture-problem";
import { useCameraPermission } from "../hooks/use-camera-permission";
import { ChoosePhotoButton } from "./choose-photo-button";
import { LiveCamera } from "./live-camera";

/** The live camera, or the reason why there is none. */
export function CameraCapture({ problem }: { readonly problem: CaptureProblem | undefined }) {
  const { systemUi } = useServices();
  const permission = useCameraPermission();
  const [facing, setFacing] = useState<CameraFacing>("front");
  const [isAvailable, setIsAvailable] = useState(true);

  function flipCamera() {
    setFacing(facing === "front" ? "back" : "front");
    setIsAvailable(true);
  }

  if (permission === "requesting") {
    return (
      <MessageView
        isDark
        icon={Camera}
        title="Allow the camera"
        message="Facewise takes one photo and measures it on this phone."
      />
    );
  }
  if (permission === "denied") {
    return (
      <>
        <MessageView
          isDark
          icon={CameraOff}
          title="Camera access is off"
          message="Allow the camera in Settings to take a photo, or choose one that you already have."
        />
        <ScreenFooter>
          <Button
            variant="primaryOnDark"
            label="Open Settings"
            onPress={() => void systemUi.openAppSettings()}
          />
          <ChoosePhotoButton variant="secondaryOnDark" />
        </ScreenFooter>
      </>
    );
  }
  if (!isAvailable) {
    return (
      <>
        <MessageView
          isDark
          icon={CameraOff}
          title="The camera is not available"
          message="Another app may be using it. You can choose a photo instead."
        />
        <ScreenFooter>
          <ChoosePhotoButton variant="primaryOnDark" />
          <Button variant="secondaryOnDark" label="Try the other camera" onPress={flipCamera} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <LiveCamera
      facing={facing}
      problem={problem}
      onFlip={flipCamera}
      onUnavailable={() => setIsAvailable(false)}
    />
  );
}
