import { Pressable, StyleSheet } from "react-native";
import { SIZE } from "@/constants/sizes";

/** The base of every control: a role, a name, a thumb-sized target and a pressed look. */
export function Tappable({ name, role = "button", disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={name}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
