import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/TextButton";
import { PictureTile } from "@/components/item/PictureTile";
import { SIZE, SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { useEditor, useEditorState } from "@/hooks/editor/editorSession";
import { addPhoto, removePhoto } from "@/hooks/editor/photoActions";

export function PhotoSection() {
  const editor = useEditor();
  const photoPath = useEditorState((state) => state.draft.photoPath);
  const disabled = useEditorState((state) => state.isAddingPhoto);
  return (
    <View style={styles.section}>
      <PictureTile
        photoPath={photoPath}
        icon={disabled ? "timer-sand" : "image-outline"}
        alt={t("editor.photo")}
        size={SIZE.photoTile}
      />
      <View style={styles.buttons}>
        <TextButton
          label={t("editor.takePhoto")}
          icon="camera-outline"
          look="tinted"
          disabled={disabled}
          onPress={() => addPhoto(editor, "camera")}
        />
        <TextButton
          label={t("editor.choosePhoto")}
          icon="image-multiple-outline"
          look="tinted"
          disabled={disabled}
          onPress={() => addPhoto(editor, "library")}
        />
        {photoPath ? (
          <TextButton
            label={t("editor.removePhoto")}
            look="plainDanger"
            disabled={disabled}
            onPress={() => removePhoto(editor)}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.gap },
  buttons: { flexGrow: 1, flexShrink: 1, gap: SPACE.gap },
});
