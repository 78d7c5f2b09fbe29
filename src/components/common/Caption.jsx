import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SPACE } from "@/constants/sizes";

export function Caption({ children }) {
  return (
    <AppText role="heading" aria-level={2} kind="caption" tone="muted" style={styles.caption}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: SPACE.gap },
});
