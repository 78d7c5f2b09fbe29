import { StyleSheet } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Glyph } from "@/components/common/Glyph";
import { Spinner } from "@/components/common/Spinner";
import { Tappable } from "@/components/common/Tappable";
import { RADIUS, SPACE } from "@/constants/sizes";
import { usePalette } from "@/hooks/theme/usePalette";

const LOOKS = {
  primary: { fill: "primary", tone: "onPrimary" },
  danger: { fill: "error", tone: "onPrimary" },
  tinted: { fill: "primaryTint", tone: "primary" },
  neutral: { fill: "control", tone: "text" },
  plain: { tone: "primary" },
  plainDanger: { tone: "error" },
};

export function TextButton({
  label,
  icon,
  look = "primary",
  isBusy = false,
  disabled,
  style,
  ...props
}) {
  const { fill, tone } = LOOKS[look];
  return (
    <Tappable
      name={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: usePalette()[fill] }, style]}
      {...props}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Glyph name={icon} tone={tone} />}
      <AppText kind="label" tone={tone} isCentred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
