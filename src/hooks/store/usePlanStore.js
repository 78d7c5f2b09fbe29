import { create } from "zustand";
import { checkEntitlement, currentPlan } from "@/services/premium";

/** `sale` is "purchase" or "restore" while one is waiting for the store. */
export const usePlanStore = create(() => ({ isPremium: false, expiresAt: null, sale: null }));

/** Judges the plan now, brings the screens into line, and gives whether it is Premium. */
export function judgePlan() {
  usePlanStore.setState(currentPlan());
  return usePlanStore.getState().isPremium;
}

export function recheckPlan() {
  judgePlan();
  return checkEntitlement().then(judgePlan);
}

export const useIsPremium = () => usePlanStore((state) => state.isPremium);
