import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";
import { RADIUS, SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { IMPERIAL_UNITS } from "@/constants/units";
import { useEditor, useEditorState } from "@/hooks/editor/editorSession";
import { pressValueKey } from "@/hooks/editor/rowActions";
import { usePalette } from "@/hooks/theme/usePalette";

const KEYS = [
  ...[..."⅛¼⅜½⅝¾⅞/′"].map((character) => ({ character, face: character })),
  { character: " ", face: t("keys.space") },
];

const isOnTape = ({ draft, focusedRowId }) =>
  IMPERIAL_UNITS.includes(draft.rows.find((row) => row.id === focusedRowId)?.unit);

// In a browser, a press would otherwise take the focus from the field.
const keepFocus = (event) => event.preventDefault();

/** What a number pad lacks, docked above it while a value in inches or feet has the focus. */
export function FractionKeys() {
  const editor = useEditor();
  const { bar, control, divider } = usePalette();
  if (!useEditorState(isOnTape)) return null;
  return (
    <View
      onMouseDown={keepFocus}
      style={[styles.keys, { backgroundColor: bar, borderColor: divider }]}
    >
      {KEYS.map(({ character, face }) => (
        <Tappable
          key={character}
          name={face}
          onPress={() => pressValueKey(editor, character)}
          style={[styles.key, { backgroundColor: control }]}
        >
          <AppText kind={face === character ? "heading" : "small"} maxFontSizeMultiplier={1.3}>
            {face}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.tiny,
    padding: SPACE.tiny,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  key: {
    flexGrow: 1,
    flexBasis: "18%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
