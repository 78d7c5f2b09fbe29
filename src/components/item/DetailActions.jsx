import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Glyph } from "@/components/common/Glyph";
import { Hairline } from "@/components/common/Hairline";
import { Tappable } from "@/components/common/Tappable";
import { SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";

function Action({ icon, label, tone = "primary", onPress }) {
  return (
    <Tappable name={label} onPress={onPress} style={styles.action}>
      <Glyph name={icon} tone={tone} />
      <AppText kind="small" tone={tone}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function DetailActions({ onEdit, onShare, onDelete }) {
  return (
    <View>
      <Hairline />
      <View style={styles.actions}>
        <Action icon="pencil-outline" label={t("detail.edit")} onPress={onEdit} />
        <Action icon="share-variant-outline" label={t("detail.share")} onPress={onShare} />
        <Action
          icon="trash-can-outline"
          label={t("common.delete")}
          tone="error"
          onPress={onDelete}
        />
      </View>
      <Hairline />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.small },
});
