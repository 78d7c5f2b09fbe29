import { BlankState } from "@/components/common/BlankState";
import { ScreenFrame } from "@/components/common/ScreenFrame";
import { TextButton } from "@/components/common/TextButton";
import { AddItemButton } from "@/components/item/AddItemButton";
import { ItemResults } from "@/components/item/ItemResults";
import { SearchAndSort } from "@/components/item/SearchAndSort";
import { ItemCounter } from "@/components/premium/ItemCounter";
import { t } from "@/constants/strings";
import { startNewItem } from "@/hooks/items/itemActions";
import { loadSamples } from "@/hooks/items/sampleActions";
import { useItemStore } from "@/hooks/store/useItemStore";

export default function ItemsScreen({ navigation }) {
  const isEmpty = useItemStore((state) => state.entries.length === 0);
  const add = () => startNewItem(navigation);
  return (
    <ScreenFrame isTab title={t("tabs.Items")} action={<ItemCounter />}>
      {isEmpty ? (
        <BlankState icon="tape-measure" title={t("list.emptyTitle")} text={t("list.emptyText")}>
          <TextButton label={t("list.add")} icon="plus" onPress={add} />
          <TextButton label={t("list.loadSamples")} look="tinted" onPress={loadSamples} />
        </BlankState>
      ) : (
        <>
          <SearchAndSort />
          <ItemResults />
          <AddItemButton onPress={add} />
        </>
      )}
    </ScreenFrame>
  );
}
