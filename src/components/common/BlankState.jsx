import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Glyph } from "@/components/common/Glyph";
import { SIZE, SPACE } from "@/constants/sizes";

/** What a screen shows in place of its content. `children` are the buttons that lead on. */
export function BlankState({ icon, title, text, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Glyph name={icon} size={SIZE.iconHuge} tone="divider" />
      <AppText role="heading" aria-level={2} kind="heading" isCentred style={styles.wide}>
        {title}
      </AppText>
      {text ? (
        <AppText tone="muted" isCentred style={styles.wide}>
          {text}
        </AppText>
      ) : null}
      <View style={[styles.wide, styles.buttons]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.large * 1.5,
    paddingTop: SPACE.large,
    paddingBottom: SPACE.large * 3,
  },
  wide: { alignSelf: "stretch" },
  buttons: { gap: SPACE.gap, marginTop: SPACE.gap },
});
