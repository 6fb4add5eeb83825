import { useIsFocused } from "@react-navigation/native";
import ImageIcon from "lucide-react-native/icons/image";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../../app/services-context";
import type { CameraFacing, CameraHandle } from "../../../app/services/camera";
import { ScreenFooter } from "../../../components/screen";
import { ToolbarButton } from "../../../components/toolbar-button";
import { useAnnouncement } from "../../../hooks/use-announcement";
import { useIsForeground } from "../../../hooks/use-is-foreground";
import { spacing } from "../../../theme/tokens";
import { CAPTURE_PROBLEM_TEXT, type CaptureProblem } from "../domain/capture-problem";
import { preloadModels, useAcquirePhoto, usePickPhoto } from "../hooks/use-acquire-photo";
import { OvalGuide } from "./oval-guide";
import { ShutterButton } from "./shutter-button";
import { Viewfinder, ViewfinderCaption } from "./viewfinder";

const GUIDE_TEXT = {
  title: "Fit your face in the oval",
  message: "Arm’s length, eye level, glasses off.",
};

const INTERRUPTION_TEXT = {
  title: "The camera is busy",
  message: "Close any app that is using it, or choose a photo.",
};

type CameraPhase = "starting" | "ready" | "interrupted";

interface LiveCameraProps {
  readonly facing: CameraFacing;
  readonly problem: CaptureProblem | undefined;
  readonly onFlip: () => void;
  readonly onUnavailable: () => void;
}

export function LiveCamera({ facing, problem, onFlip, onUnavailable }: LiveCameraProps) {
  const { camera, faceLandmarker, haptics } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [phase, setPhase] = useState<CameraPhase>("starting");
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const picker = usePickPhoto();
  const shutter = useAcquirePhoto("camera", async () => {
    haptics.playEffect("impact");
    return cameraRef.current?.capturePhoto();
  });
  const problemText = problem && CAPTURE_PROBLEM_TEXT[problem];
  const warningText = phase === "interrupted" ? INTERRUPTION_TEXT : problemText;
  const caption = warningText ?? GUIDE_TEXT;

  useAnnouncement(caption.title, caption.message);
  useEffect(() => preloadModels(faceLandmarker), [faceLandmarker]);

  return (
    <>
      <Viewfinder>
        <camera.View
          ref={cameraRef}
          facing={facing}
          isActive={isFocused && isForeground}
          onReady={() => setPhase("ready")}
          onInterrupted={() => setPhase("interrupted")}
          onUnavailable={onUnavailable}
        />
        <OvalGuide />
      </Viewfinder>
      <ScreenFooter>
        <ViewfinderCaption isWarning={warningText !== undefined} {...caption} />
        <View style={styles.toolbar}>
          <ToolbarButton icon={ImageIcon} label="Choose photo" onPress={picker.acquirePhoto} />
          <ShutterButton
            isReady={phase === "ready"}
            isCapturing={shutter.isPending}
            onPress={shutter.acquirePhoto}
          />
          <ToolbarButton
            icon={SwitchCamera}
            label="Flip camera"
            isDisabled={shutter.isPending}
            onPress={onFlip}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  // Large labels need part of the page margin.
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.sm,
    marginHorizontal: -spacing.md,
  },
});
