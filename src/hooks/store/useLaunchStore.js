import { create } from "zustand";
import { watchForeground } from "@/device/foreground";
import { closeOverlay } from "@/hooks/store/useFeedbackStore";
import { showCollection, showOpenItem } from "@/hooks/store/useItemStore";
import { recheckPlan } from "@/hooks/store/usePlanStore";
import { describeFailure } from "@/rules/errors";
import { loadCollection, openAppData } from "@/services/launch";

/** `activeSince` is the time of the launch or of the last return to the foreground. */
export const useLaunchStore = create(() => ({
  isReady: false,
  failure: null,
  unfinishedEdit: null,
  activeSince: Date.now(),
}));

const { setState } = useLaunchStore;
let stopWatching = null;

const showFailure = (error) =>
  setState({ isReady: false, failure: describeFailure(error, "databaseFailed").title });

function onForeground(isActive) {
  if (!isActive) return;
  setState({ activeSince: Date.now() });
  recheckPlan();
}

/** Also the error screen's Retry. */
export async function launchApp() {
  try {
    const { collection, draft, draftItem } = await openAppData();
    showCollection(collection);
    showOpenItem(draftItem);
    recheckPlan();
    stopWatching ??= watchForeground(onForeground);
    const unfinishedEdit = draft && { draft, isNew: !draftItem };
    setState({ isReady: true, failure: null, unfinishedEdit });
  } catch (error) {
    showFailure(error);
  }
}

let launch = null;

export function launchOnce() {
  launch ??= launchApp();
}

/** Android may take the screens down and keep the process. Their return is then a new launch. */
export function endLaunch() {
  launch = null;
  closeOverlay();
  setState({ isReady: false, failure: null });
}

export const forgetUnfinishedEdit = () => setState({ unfinishedEdit: null });

/** After a restore. Old rows must not stay on screen as if they were the new ones. */
export const reloadCollection = () => loadCollection().then(showCollection, showFailure);
