import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/common/Glyph";
import { SIZE } from "@/constants/sizes";
import { usePalette } from "@/hooks/theme/usePalette";

/** An icon in a tinted circle. `tone` is "primary" or "error". */
export function GlyphBadge({ icon, tone = "primary" }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Glyph name={icon} size={SIZE.iconLarge} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIZE.badge,
    height: SIZE.badge,
    borderRadius: SIZE.badge / 2,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});
