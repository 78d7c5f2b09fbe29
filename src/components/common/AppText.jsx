import { StyleSheet, Text } from "react-native";
import { FONT } from "@/constants/sizes";
import { usePalette } from "@/hooks/theme/usePalette";

/** `kind` is one of the styles below, and `tone` a palette colour. */
export function AppText({ kind = "body", tone = "text", isCentred, style, ...props }) {
  const color = usePalette()[tone];
  return <Text style={[styles[kind], { color }, isCentred && styles.centred, style]} {...props} />;
}

const styles = StyleSheet.create({
  tiny: { fontSize: FONT.tiny },
  caption: {
    fontSize: FONT.caption,
    fontWeight: "600",
    textTransform: "uppercase",
    letterSpacing: 0.4,
  },
  small: { fontSize: FONT.small },
  figure: { fontSize: FONT.small, fontWeight: "600", fontVariant: ["tabular-nums"] },
  body: { fontSize: FONT.body },
  label: { fontSize: FONT.body, fontWeight: "500" },
  title: { fontSize: FONT.title, fontWeight: "700" },
  group: { fontSize: FONT.group, fontWeight: "500" },
  heading: { fontSize: FONT.heading, fontWeight: "600" },
  value: { fontSize: FONT.value, fontWeight: "600", fontVariant: ["tabular-nums"] },
  centred: { textAlign: "center" },
});
