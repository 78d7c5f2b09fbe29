import { createBilling } from "@/device/billing";
import { withDatabase } from "@/repositories/database";
import { entitlementSlot } from "@/repositories/slots";
import { nowAsText } from "@/rules/dates";
import { NO_ENTITLEMENT, premiumHolds } from "@/rules/plan";
import { withinTime } from "@/rules/timeLimit";

const ANSWER_WITHIN = 10000;

let billing = null;
let entitlement = NO_ENTITLEMENT;
let salesSoFar = 0;
let runningCheck = null;

export function startBilling(cached) {
  entitlement = { ...NO_ENTITLEMENT, ...cached };
  billing = createBilling(entitlement);
}

/** Judged anew at each use, so that Premium ends on time without a check. */
export const currentPlan = () => ({
  isPremium: premiumHolds(entitlement, Date.now()),
  expiresAt: entitlement.expiresAt,
});

async function acceptAnswer({ isPremium, expiresAt = null }) {
  const answer = { isPremium, expiresAt, checkedAt: nowAsText() };
  entitlement = { ...answer, isLive: true };
  // The answer holds for this run even if it cannot be cached.
  await withDatabase((db) => entitlementSlot.write(db, answer)).catch(() => {});
}

const askStore = () => withinTime(billing.getEntitlement(), ANSWER_WITHIN).catch(() => null);

async function runCheck() {
  const salesBefore = salesSoFar;
  const answer = await askStore();
  // An answer asked for before a purchase knows nothing of it.
  if (salesSoFar !== salesBefore) return;
  if (answer) await acceptAnswer(answer);
  else entitlement = { ...entitlement, isLive: false };
}

/** Checks that overlap are one check. It never rejects: without an answer the cache applies. */
export const checkEntitlement = () =>
  (runningCheck ??= runCheck().finally(() => {
    runningCheck = null;
  }));

async function attemptSale(call) {
  const result = await call.catch(() => ({ status: "failed" }));
  if (result.status === "purchased" || result.status === "restored") {
    const answer = await askStore();
    salesSoFar++;
    // A store may confirm a sale before its entitlement shows it. The next check has the last word.
    await acceptAnswer(answer?.isPremium ? answer : { isPremium: true });
  }
  return result;
}

// A purchase waits for a person, so it alone has no time limit.
export const buyPremium = () => attemptSale(billing.purchase());
export const restorePremium = () => attemptSale(withinTime(billing.restore(), ANSWER_WITHIN));
export const loadPrice = () => withinTime(billing.getProduct(), ANSWER_WITHIN);
