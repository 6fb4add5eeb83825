import CameraOff from "lucide-react-native/icons/camera-off";
import CloudOff from "lucide-react-native/icons/cloud-off";
import HardDrive from "lucide-react-native/icons/hard-drive";
import ImageOff from "lucide-react-native/icons/image-off";
import { MessageView } from "../../../components/message-view";
import { CAPTURE_PROBLEM_TEXT, type CaptureProblem } from "../domain/capture-problem";
import { PhotoExamples } from "./photo-examples";

const ILLUSTRATIONS = {
  no_face: { picture: <PhotoExamples mistake="cropped" /> },
  multiple_faces: { picture: <PhotoExamples mistake="group" /> },
  not_frontal: { picture: <PhotoExamples mistake="tilted" /> },
  unreadable_photo: { icon: ImageOff },
  storage_full: { icon: HardDrive },
  library_failed: { icon: CloudOff },
  capture_failed: { icon: CameraOff },
};

export function ProblemMessage({ problem }: { readonly problem: CaptureProblem }) {
  return <MessageView isDark {...ILLUSTRATIONS[problem]} {...CAPTURE_PROBLEM_TEXT[problem]} />;
}
