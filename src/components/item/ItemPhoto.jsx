import { Image } from "expo-image";
import { useState } from "react";
import { usePhotoUri } from "@/hooks/items/usePhotoUri";

/** A stored photo, or `fallback` while there is none to show. Without `alt` it only decorates. */
export function ItemPhoto({ name, alt = "", fit = "cover", style, fallback = null }) {
  const uri = usePhotoUri(name);
  const [failedUri, setFailedUri] = useState(null);
  if (!uri || uri === failedUri) return fallback;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={alt}
      accessible={alt !== ""}
      contentFit={fit}
      recyclingKey={name}
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={style}
    />
  );
}
