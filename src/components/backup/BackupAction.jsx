import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { TextButton } from "@/components/common/TextButton";
import { SPACE } from "@/constants/sizes";

export function BackupAction({ text, ...button }) {
  return (
    <View style={styles.action}>
      <TextButton {...button} />
      <AppText kind="small" tone="muted">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { gap: SPACE.small, marginTop: SPACE.gap },
});
