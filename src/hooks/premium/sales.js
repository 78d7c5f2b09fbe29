import { t } from "@/constants/strings";
import { vibrateFor } from "@/device/haptics";
import { tellUser } from "@/hooks/store/useFeedbackStore";
import { judgePlan, usePlanStore } from "@/hooks/store/usePlanStore";
import { buyPremium, restorePremium } from "@/services/premium";

const SALES = { purchase: buyPremium, restore: restorePremium };
const VIBRATIONS = { purchased: "Success", restored: "Success", failed: "Error" };

/** `sale` is "purchase" or "restore". It runs to its result even if the screen is left. */
export async function startSale(sale) {
  if (usePlanStore.getState().sale) return;
  usePlanStore.setState({ sale });
  const { status, reason } = await SALES[sale]();
  usePlanStore.setState({ sale: null });
  judgePlan();
  vibrateFor(VIBRATIONS[status] ?? "Warning");
  tellUser(reason ? t("sales.failedBecause", { reason }) : t(`sales.${status}`));
}

export const openPremiumScreen = (navigation, screen) =>
  navigation.navigate(judgePlan() ? screen : "Paywall");
