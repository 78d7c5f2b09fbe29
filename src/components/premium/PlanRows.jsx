import { useNavigation } from "@react-navigation/native";
import { MenuRow } from "@/components/common/MenuRow";
import { LIMITS } from "@/constants/limits";
import { t } from "@/constants/strings";
import { startSale } from "@/hooks/premium/sales";
import { useItemCount } from "@/hooks/store/useItemStore";
import { usePlanStore } from "@/hooks/store/usePlanStore";
import { describePeriod } from "@/rules/plan";

export function PlanRows() {
  const navigation = useNavigation();
  const { isPremium, expiresAt, sale } = usePlanStore();
  const used = useItemCount();
  return (
    <>
      <MenuRow
        icon={isPremium ? "crown-outline" : "account-outline"}
        label={t(isPremium ? "plan.premium" : "plan.free")}
        detail={
          isPremium
            ? describePeriod(expiresAt)
            : t("plan.freeUse", { used, limit: LIMITS.freeItems })
        }
      />
      <MenuRow
        icon={isPremium ? "card-text-outline" : "crown-outline"}
        label={t(isPremium ? "plan.manage" : "plan.upgrade")}
        onPress={() => navigation.navigate("Paywall")}
      />
      <MenuRow
        icon="restore"
        label={t("plan.restorePurchases")}
        end={null}
        disabled={sale !== null}
        onPress={() => startSale("restore")}
      />
    </>
  );
}
