import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Glyph } from "@/components/common/Glyph";
import { Hairline } from "@/components/common/Hairline";
import { Tappable } from "@/components/common/Tappable";
import { SIZE, SPACE } from "@/constants/sizes";

/** A settings row. Without `onPress` it only informs. `end` is the icon on its right. */
export function MenuRow({ icon, label, detail, end = "chevron-right", onPress, disabled }) {
  const content = (
    <>
      <Glyph name={icon} />
      <View style={styles.text}>
        <AppText kind="label">{label}</AppText>
        {detail ? (
          <AppText kind="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {onPress && end ? <Glyph name={end} /> : null}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Tappable
          name={label}
          accessibilityHint={detail}
          onPress={onPress}
          disabled={disabled}
          style={styles.row}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <Hairline />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.menuRow,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.page,
    paddingVertical: SPACE.small,
  },
  text: { flex: 1, gap: 2 },
});
