import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The most that a dialog or sheet may take. In points: on iOS, Paper misapplies a percentage. */
export function useOverlayHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return (useWindowDimensions().height - top - bottom) * 0.9;
}
