import { useState } from "react";
import { AppText } from "@/components/common/AppText";
import { Caption } from "@/components/common/Caption";
import { PageScroll } from "@/components/common/PageScroll";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { DetailActions } from "@/components/item/DetailActions";
import { DetailHeading } from "@/components/item/DetailHeading";
import { DetailPlace } from "@/components/item/DetailPlace";
import { MeasurementTable } from "@/components/item/MeasurementTable";
import { ViewSwitch } from "@/components/item/ViewSwitch";
import { t } from "@/constants/strings";
import { confirmAndDelete, shareItem } from "@/hooks/items/itemActions";
import { useCategoryById, useItemStore } from "@/hooks/store/useItemStore";

export default function DetailScreen({ navigation }) {
  const item = useItemStore((state) => state.openItem);
  const category = useCategoryById(item.categoryId);
  const [view, setView] = useState("asEntered");
  return (
    <ScreenFrame title={t("detail.title")}>
      <PageScroll>
        <DetailHeading item={item} category={category} />
        <DetailActions
          onEdit={() => navigation.navigate("Editor", { isNew: false })}
          onShare={() => shareItem(item, category.name, view)}
          onDelete={() => confirmAndDelete(navigation, item)}
        />
        <Caption>{t("detail.measurements")}</Caption>
        {item.measurements.length > 0 ? (
          <>
            <ViewSwitch view={view} onChange={setView} />
            <MeasurementTable measurements={item.measurements} view={view} />
          </>
        ) : (
          <AppText tone="muted">{t("detail.noMeasurements")}</AppText>
        )}
        {item.notes.trim() ? (
          <>
            <Caption>{t("detail.notes")}</Caption>
            <AppText selectable>{item.notes}</AppText>
          </>
        ) : null}
        {item.place ? <DetailPlace place={item.place} /> : null}
      </PageScroll>
    </ScreenFrame>
  );
}
