import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../../../app/services-context";

type CameraPermission = "requesting" | "granted" | "denied";

/** Requests permission on mount, and notices a grant made in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>(() =>
    camera.hasPermission() ? "granted" : "requesting",
  );

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setPermission(isGranted ? "granted" : "denied"),
      () => setPermission("denied"),
    );
    const subscription = AppState.addEventListener("change", () => {
      if (camera.hasPermission()) setPermission("granted");
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
