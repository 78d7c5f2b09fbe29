import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { ItemPhoto } from "@/components/item/ItemPhoto";
import { PictureTile } from "@/components/item/PictureTile";
import { RADIUS, SPACE } from "@/constants/sizes";
import { t } from "@/constants/strings";
import { usePalette } from "@/hooks/theme/usePalette";

// Large, yet leaving the first measurements on screen.
const PHOTO_SHARE = 0.3;

export function DetailHeading({ item, category }) {
  const height = useWindowDimensions().height * PHOTO_SHARE;
  const backgroundColor = usePalette().surface;
  return (
    <>
      {item.photoPath ? (
        <ItemPhoto
          name={item.photoPath}
          alt={t("detail.photo", { name: item.name })}
          fit="contain"
          style={[styles.photo, { height, backgroundColor }]}
        />
      ) : null}
      <View style={styles.heading}>
        <PictureTile icon={category.icon} />
        <View style={styles.words}>
          <AppText role="heading" aria-level={2} kind="title" selectable>
            {item.name}
          </AppText>
          <AppText kind="small" tone="muted">
            {category.name}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.card },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.gap },
  words: { flex: 1, gap: 2 },
});
