import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/theme/usePalette";

export function Hairline({ style }) {
  return <View style={[styles.line, { backgroundColor: usePalette().divider }, style]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
