import iconFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
import { loadAsync } from "expo-font";
import { StyleSheet, Text } from "react-native";
import { GLYPHS } from "@/constants/glyphs";
import { SIZE } from "@/constants/sizes";
import { usePalette } from "@/hooks/theme/usePalette";

const FAMILY = "material-community";

/** Never rejects: without its icons the app still works. */
export const loadGlyphFont = () => loadAsync(FAMILY, iconFont).catch(() => {});

/** An icon. It only decorates: the control around it carries the name. */
export function Glyph({ name, size = SIZE.icon, tone = "muted" }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: usePalette()[tone] }]}
    >
      {GLYPHS[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: FAMILY, userSelect: "none" },
});
