import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Asks for the camera once, and reads the permission again on return from the system settings. */
export function useCameraPermission(): "pending" | "granted" | "denied" {
  const [permission, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  if (!permission) return "pending";
  return permission.granted ? "granted" : "denied";
}
