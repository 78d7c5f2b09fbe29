import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/common/Notice";
import { TextButton } from "@/components/common/TextButton";
import { SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { useReminder } from "@/hooks/backup/useReminder";
import { openPremiumScreen } from "@/hooks/premium/sales";
import { showDay } from "@/rules/dates";

export function BackupReminder() {
  const navigation = useNavigation();
  const { isDue, lastBackupAt, dismiss } = useReminder();
  if (!isDue) return null;
  const title = lastBackupAt
    ? t("reminder.old", { day: showDay(lastBackupAt) })
    : t("reminder.never");
  return (
    <Notice icon="shield-alert-outline" title={title} style={styles.banner}>
      <View style={styles.buttons}>
        <TextButton label={t("reminder.dismiss")} look="plain" onPress={dismiss} />
        <TextButton
          label={t("reminder.backUp")}
          look="plain"
          onPress={() => openPremiumScreen(navigation, "Backup")}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACE.list, paddingBottom: 0 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
});
