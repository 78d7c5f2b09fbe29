import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { loadFileUri } from "@/device/files";

/** Resolves alike whether or not the user went through with it. */
export const shareJsonFile = async (folder, name) =>
  shareAsync(await loadFileUri(folder, name), { mimeType: "application/json", UTI: "public.json" });

/** Gives `{ copied }`, which is true where the text went to the clipboard instead. */
export async function shareText(message) {
  await Share.share({ message });
  return { copied: false };
}
