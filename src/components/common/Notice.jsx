import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Glyph } from "@/components/common/Glyph";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useAnnouncement } from "@/hooks/access/useAnnouncement";
import { usePalette } from "@/hooks/theme/usePalette";

/** A message that stays on screen. An error is announced too. `children` go beneath the text. */
export function Notice({ icon, title, detail, isError, style, children }) {
  const tone = isError ? "error" : "primary";
  useAnnouncement(isError && [title, detail].filter(Boolean).join(". "));
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }, style]}
    >
      <View style={styles.message}>
        <Glyph name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText kind={isError ? "label" : "small"}>{title}</AppText>
          {detail ? <AppText kind="small">{detail}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, padding: SPACE.gap },
  message: { flexDirection: "row", alignItems: "center", gap: SPACE.gap },
  text: { flex: 1, gap: SPACE.tiny },
});
