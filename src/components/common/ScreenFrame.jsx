import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/common/AppText";
import { GlyphButton } from "@/components/common/GlyphButton";
import { SIZE, SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { usePalette } from "@/hooks/theme/usePalette";

/** A screen with its header. `action` goes at the header's end. A tab has no Back. */
export function ScreenFrame({ title, action, isTab, children }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: palette.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: palette.bar, borderColor: palette.divider, paddingTop: top },
        ]}
      >
        <View style={styles.header}>
          {isTab ? null : (
            <GlyphButton
              name={t("common.back")}
              icon="arrow-left"
              tone="text"
              onPress={() => navigation.goBack()}
            />
          )}
          <AppText role="heading" aria-level={1} kind="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: {
    minHeight: SIZE.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.tiny,
  },
  title: { flex: 1, marginHorizontal: SPACE.gap },
});
