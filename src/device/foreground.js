import { AppState } from "react-native";

/** Calls `listener(isActive)` as the app enters and leaves the foreground. Gives the way to stop. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
}
