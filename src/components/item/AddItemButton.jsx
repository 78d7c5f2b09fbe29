import { StyleSheet } from "react-native";
import { GlyphButton } from "@/components/common/GlyphButton";
import { RADIUS, SIZE, SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { usePalette } from "@/hooks/theme/usePalette";

export function AddItemButton({ onPress }) {
  return (
    <GlyphButton
      name={t("list.add")}
      icon="plus"
      size={SIZE.iconLarge}
      tone="onPrimary"
      onPress={onPress}
      style={[styles.button, { backgroundColor: usePalette().primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACE.page,
    bottom: SPACE.page,
    width: SIZE.add,
    height: SIZE.add,
    borderRadius: RADIUS.add,
  },
});
