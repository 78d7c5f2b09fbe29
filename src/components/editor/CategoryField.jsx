import { PickerField } from "@/components/form/PickerField";
import { t } from "@/constants/strings";
import { chooseCategory } from "@/hooks/editor/chooseCategory";
import { useEditor, useEditorState } from "@/hooks/editor/editorSession";
import { useCategoryById } from "@/hooks/store/useItemStore";

export function CategoryField() {
  const editor = useEditor();
  const { name, icon } = useCategoryById(useEditorState((state) => state.draft.categoryId));
  return (
    <PickerField
      label={t("editor.category")}
      text={name}
      icon={icon}
      onPress={() => chooseCategory(editor)}
    />
  );
}
