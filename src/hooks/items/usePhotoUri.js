import { useEffect, useState } from "react";
import { FOLDERS } from "@/constants/files";
import { loadFileUri, peekFileUri } from "@/device/files";

/** Where a photo can be shown from: null while that is not known, or if its file is missing. */
export function usePhotoUri(name) {
  const [loaded, setLoaded] = useState(null);
  const known = name && peekFileUri(FOLDERS.photos, name);
  useEffect(() => {
    if (!name || known) return;
    loadFileUri(FOLDERS.photos, name).then(
      (uri) => setLoaded({ name, uri }),
      () => {},
    );
  }, [name, known]);
  return known ?? (loaded?.name === name ? loaded.uri : null);
}
