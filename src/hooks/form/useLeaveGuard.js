import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { t } from "@/constants/strings";

export const discardQuestion = () => ({
  icon: "pencil-off-outline",
  title: t("editor.discardTitle"),
  lines: [t("editor.discardText")],
  yes: t("editor.discard"),
  no: t("editor.keepEditing"),
  isDanger: true,
});

/** While `isGuarded`, every way out of the screen, the iOS swipe too, waits for `mayLeave()`. */
export function useLeaveGuard(isGuarded, mayLeave) {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
}
