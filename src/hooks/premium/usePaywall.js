import { useEffect, useState } from "react";
import { BILLING_NOTICE } from "@/device/billing";
import { usePlanStore } from "@/hooks/store/usePlanStore";
import { loadPrice } from "@/services/premium";

/** `price` is undefined while it loads and null if it cannot. Gaining Premium closes the Paywall. */
export function usePaywall(navigation) {
  const [price, setPrice] = useState();

  useEffect(() => {
    loadPrice().then(setPrice, () => setPrice(null));
  }, []);

  useEffect(
    () =>
      usePlanStore.subscribe((plan, before) => {
        if (plan.isPremium && !before.isPremium && navigation.isFocused()) navigation.goBack();
      }),
    [navigation],
  );

  return { ...usePlanStore(), price, notice: BILLING_NOTICE };
}
