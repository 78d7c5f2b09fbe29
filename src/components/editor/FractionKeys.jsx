import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";
import { RADIUS, SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { IMPERIAL_UNITS, SIZE_UNITS } from "@/constants/units";
import { useEditor, useEditorState } from "@/hooks/editor/editorSession";
import { pressValueKey } from "@/hooks/editor/rowActions";
import { usePalette } from "@/hooks/theme/usePalette";

const TAPE_KEYS = [..."⅛¼⅜½⅝¾⅞/′ "];
const SIZE_KEYS = [..."⅓½⅔"];

function keysFor({ draft, focusedRowId }) {
  const unit = draft.rows.find((row) => row.id === focusedRowId)?.unit;
  if (IMPERIAL_UNITS.includes(unit)) return TAPE_KEYS;
  return SIZE_UNITS.includes(unit) ? SIZE_KEYS : null;
}

const faceOf = (character) => (character === " " ? t("keys.space") : character);

// In a browser, a press would otherwise take the focus from the field.
const keepFocus = (event) => event.preventDefault();

/** What a number pad lacks, docked above it while a value in inches, feet or a size has the focus. */
export function FractionKeys() {
  const editor = useEditor();
  const { bar, control, divider } = usePalette();
  const keys = useEditorState(keysFor);
  if (!keys) return null;
  return (
    <View
      onMouseDown={keepFocus}
      style={[styles.keys, { backgroundColor: bar, borderColor: divider }]}
    >
      {keys.map((character) => (
        <Tappable
          key={character}
          name={faceOf(character)}
          onPress={() => pressValueKey(editor, character)}
          style={[styles.key, { backgroundColor: control }]}
        >
          <AppText kind={character === " " ? "small" : "heading"} maxFontSizeMultiplier={1.3}>
            {faceOf(character)}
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
