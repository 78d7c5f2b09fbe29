import { explainDeviceFailure } from "@/hooks/settings/permissionHelp";

import { addPhotoFrom, removePhotos } from "@/services/photos";

/** `source` is "camera", "library" or "interrupted". */
export async function addPhoto(editor, source) {
  if (editor.getState().isAddingPhoto) return;
  editor.setState({ isAddingPhoto: true });
  try {
    await editor.storeDraft();
    const photoPath = await addPhotoFrom(source);
    if (editor.getState().phase === "closed") return await removePhotos([photoPath]);
    if (photoPath) {
      editor.addedPhotos.add(photoPath);
      editor.edit({ photoPath });
    }
  } catch (error) {
    editor.callOffSave();
    explainDeviceFailure(error, "photoFailed");
  } finally {
    editor.setState({ isAddingPhoto: false });
    await editor.storeDraft();
  }
}

export const removePhoto = (editor) => editor.edit({ photoPath: null });
