import { StyleSheet } from "react-native";
import { Glyph } from "@/components/common/Glyph";
import { Tappable } from "@/components/common/Tappable";

export function GlyphButton({ icon, size, tone, style, ...props }) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Glyph name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
