import { Platform, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { SIZE, SPACE } from "@/constants/sizes";
import { useAnnouncement } from "@/hooks/access/useAnnouncement";
import { hideResult } from "@/hooks/store/useFeedbackStore";

const SHOWN_FOR = 4000;

export function ResultBar({ text }) {
  // Elsewhere the snackbar is a live region.
  useAnnouncement(Platform.OS === "ios" && text);
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Snackbar
        visible
        duration={SHOWN_FOR}
        onDismiss={hideResult}
        pointerEvents="none"
        wrapperStyle={styles.wrapper}
      >
        {text}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar and clear of the add button. Taps pass through to whatever it covers.
  wrapper: {
    bottom: SIZE.tabBar + SPACE.small,
    width: "auto",
    left: 0,
    right: SIZE.add + SPACE.page,
  },
});
