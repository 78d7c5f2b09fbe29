import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { SIZE } from "@/constants/sizes";
import { usePalette } from "@/hooks/theme/usePalette";

export const loadGlyphs = () => MaterialCommunityIcons.loadFont().catch(() => {});

/** An icon. It only decorates: the control around it carries the name. */
export function Glyph({ name, size = SIZE.icon, tone = "muted" }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
