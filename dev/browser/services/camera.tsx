import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type RefObject,
} from "react";
import type {
  Camera,
  CameraHandle,
  CameraViewProps,
} from "../../../apps/mobile/src/app/services/camera";
import samplePhotoUrl from "../../../packages/face/test/photos/astronaut.png?url";
import { switchStore } from "../persistent-switches";
import { encodeJpeg } from "./canvas";
import { createTemporaryUri } from "./file-store";

const FILL_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};
/** Brings the sample's face into the oval guide. */
const SAMPLE_STYLE: CSSProperties = { ...FILL_STYLE, transform: "scale(2.4) translate(8%, 27%)" };

function createHandle(
  elementRef: RefObject<HTMLImageElement | HTMLVideoElement | null>,
): CameraHandle {
  return {
    async capturePhoto() {
      if (!elementRef.current)
        throw new Error("capturePhoto was called before the view was mounted");
      return createTemporaryUri(await encodeJpeg(await createImageBitmap(elementRef.current)));
    },
  };
}

function SamplePhotoView({ ref, onReady }: CameraViewProps) {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => createHandle(imageRef));
  return <img ref={imageRef} src={samplePhotoUrl} alt="" onLoad={onReady} style={SAMPLE_STYLE} />;
}

async function openWebcam(facingMode: string): Promise<MediaStream> {
  if (switchStore.getState().camera === "unavailable")
    throw new Error('The camera switch is "unavailable"');
  return navigator.mediaDevices.getUserMedia({ video: { facingMode, height: 1024 } });
}

function WebcamView({ ref, facing, isActive, onReady, onUnavailable }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);
  useImperativeHandle(ref, () => createHandle(videoRef));

  useEffect(() => {
    if (!isActive) return undefined;
    const pendingTracks = openWebcam(facing === "front" ? "user" : "environment").then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        return stream.getTracks();
      },
      () => reportUnavailable(),
    );
    return () => void pendingTracks.then((tracks) => tracks?.forEach((track) => track.stop()));
  }, [facing, isActive]);

  const style = { ...FILL_STYLE, scale: facing === "front" ? "-1 1" : undefined };
  return <video ref={videoRef} autoPlay muted playsInline onPlaying={onReady} style={style} />;
}

function BusyCameraView({ onInterrupted }: CameraViewProps) {
  useEffect(() => onInterrupted(), [onInterrupted]);
  return null;
}

function CameraView(props: CameraViewProps) {
  const { camera } = switchStore.getState();
  if (camera === "busy") return <BusyCameraView {...props} />;
  return camera === "sample photo" ? <SamplePhotoView {...props} /> : <WebcamView {...props} />;
}

function hasPermission(): boolean {
  return !["asking", "denied"].includes(switchStore.getState().camera);
}

export const browserCamera: Camera = {
  View: CameraView,
  hasPermission,
  /** While the switch is "asking", its next value is the user's answer. */
  async requestPermission() {
    if (switchStore.getState().camera === "asking")
      await new Promise((resolve) => switchStore.subscribe(resolve));
    return hasPermission();
  },
};
