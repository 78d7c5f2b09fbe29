import { StyleSheet, View } from "react-native";
import { MenuRow } from "@/components/common/MenuRow";
import { LIMITS } from "@/constants/limits";
import { SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";

const ICONS = { items: "infinity", backup: "content-save-outline", restore: "backup-restore" };

export function PremiumBenefits() {
  return (
    <View style={styles.list}>
      {Object.entries(ICONS).map(([key, icon]) => (
        <MenuRow key={key} icon={icon} label={t(`paywall.benefits.${key}`, LIMITS)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: SPACE.gap },
});
