import { ActivityIndicator } from "react-native";
import { t } from "@/constants/strings";
import { usePalette } from "@/hooks/theme/usePalette";

export function Spinner({ tone = "primary", ...props }) {
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={usePalette()[tone]} {...props} />
  );
}
