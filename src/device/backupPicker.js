import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { FOLDERS } from "@/constants/files";
import { openReader, releaseUri, removeFile, takeIntoFolder } from "@/device/files";

const COPY_NAME = "picked.json";

/** Null if cancelled. `open()` gives a reader and may be called again; `release()` tidies up. */
export async function pickBackupFile() {
  // Android greys out real backups under a JSON filter, and Expo Go cannot read its cached copy.
  const { canceled, assets } = await getDocumentAsync({
    type: "*/*",
    copyToCacheDirectory: Platform.OS === "ios",
  });
  if (canceled) return null;
  const [{ uri }] = assets;
  const removeCopy = () => removeFile(FOLDERS.incoming, COPY_NAME);
  let taken;
  return {
    async open() {
      await (taken ??= removeCopy().then(() => takeIntoFolder(uri, FOLDERS.incoming, COPY_NAME)));
      return openReader(FOLDERS.incoming, COPY_NAME);
    },
    release: () => removeCopy().then(() => releaseUri(uri)),
  };
}
