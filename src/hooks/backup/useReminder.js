import { useItemCount } from "@/hooks/store/useItemStore";
import { useLaunchStore } from "@/hooks/store/useLaunchStore";
import { setSettings, useSettingsStore } from "@/hooks/store/useSettingsStore";
import { nowAsText } from "@/rules/dates";
import { reminderIsDue } from "@/rules/reminder";

export function useReminder() {
  const settings = useSettingsStore();
  const now = useLaunchStore((state) => state.activeSince);
  return {
    isDue: reminderIsDue(settings, useItemCount(), now),
    lastBackupAt: settings.lastBackupAt,
    dismiss: () => setSettings({ lastReminderAt: nowAsText() }),
  };
}
