import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAnimatedRef } from "react-native-reanimated";
import { Caption } from "@/components/common/Caption";
import { CategoryField } from "@/components/editor/CategoryField";
import { DraftField } from "@/components/editor/DraftField";
import { FractionKeys } from "@/components/editor/FractionKeys";
import { MeasurementRows } from "@/components/editor/MeasurementRows";
import { PhotoSection } from "@/components/editor/PhotoSection";
import { PlaceSection } from "@/components/editor/PlaceSection";
import { SaveAction } from "@/components/editor/SaveAction";
import { FormFrame } from "@/components/form/FormFrame";
import { t } from "@/constants/strings";
import { createEditor, EditorContext } from "@/hooks/editor/editorSession";
import { focusNextValue } from "@/hooks/editor/rowActions";

export default function EditorScreen({ route }) {
  const [editor] = useState(() => createEditor(route.params));
  const scrollRef = useAnimatedRef();
  return (
    <EditorContext value={editor}>
      <GestureHandlerRootView>
        <FormFrame
          form={editor.form}
          title={t(editor.isNew ? "editor.newTitle" : "editor.editTitle")}
          action={<SaveAction />}
          onScrollView={scrollRef}
          footer={<FractionKeys />}
        >
          <DraftField
            fieldKey="name"
            label={t("editor.name")}
            autoFocus={editor.isNew && !editor.isReopened}
            onSubmitEditing={() => focusNextValue(editor)}
          />
          <CategoryField />
          <Caption>{t("detail.measurements")}</Caption>
          <MeasurementRows scrollRef={scrollRef} />
          <Caption>{t("editor.extras")}</Caption>
          <PhotoSection />
          <DraftField fieldKey="notes" label={t("editor.notes")} multiline />
          <Caption>{t("detail.place")}</Caption>
          <PlaceSection />
        </FormFrame>
      </GestureHandlerRootView>
    </EditorContext>
  );
}
