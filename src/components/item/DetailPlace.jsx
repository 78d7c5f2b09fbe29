import { AppText } from "@/components/common/AppText";
import { Caption } from "@/components/common/Caption";
import { t } from "@/constants/strings";
import { showPosition } from "@/rules/distance";

export function DetailPlace({ place }) {
  return (
    <>
      <Caption>{t("detail.place")}</Caption>
      <AppText>{place.label ?? t("detail.unnamedPlace")}</AppText>
      <AppText kind="small" tone="muted" selectable>
        {t("detail.placeLine", { radius: place.radiusMeters, position: showPosition(place) })}
      </AppText>
    </>
  );
}
