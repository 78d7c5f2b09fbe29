// Each flow takes a job and gives the message for its success, or nothing if the user backed out.
import { t } from "@/constants/strings";
import { pickBackupFile } from "@/device/backupPicker";
import { askUser } from "@/hooks/store/useFeedbackStore";
import { useItemStore } from "@/hooks/store/useItemStore";
import { reloadCollection } from "@/hooks/store/useLaunchStore";
import { setSettings } from "@/hooks/store/useSettingsStore";
import { summaryLines } from "@/rules/backup/format";
import { createBackup } from "@/services/backup/create";
import { inspectBackup, restoreBackup, undoRestore } from "@/services/backup/restore";

export async function createFlow(job) {
  const { missingPhotos, ...summary } = await createBackup(job);
  // Neither platform reports a cancelled share, so only the user knows.
  const isSaved = await askUser({
    icon: "content-save-outline",
    title: t("backup.savedTitle"),
    lines: [
      ...summaryLines(summary),
      ...(missingPhotos > 0 ? [t("backup.missingPhotos", { count: missingPhotos })] : []),
    ],
    yes: t("backup.savedYes"),
    no: t("backup.savedNo"),
  });
  if (!isSaved) return t("backup.notSaved");
  return (await setSettings({ lastBackupAt: summary.createdAt })) && t("backup.saved");
}

export async function restoreFlow(job) {
  const file = await pickBackupFile();
  if (!file) return null;
  try {
    const summary = await inspectBackup(file, job);
    const count = useItemStore.getState().entries.length;
    const isSure = await askUser({
      icon: "backup-restore",
      title: t("backup.replaceTitle"),
      lines: [...summaryLines(summary), t("backup.replaces", { count })],
      yes: t("backup.replace"),
      isDanger: true,
    });
    if (!isSure) return null;
    await restoreBackup(file, job);
    await reloadCollection();
    return t("backup.restored");
  } finally {
    await file.release().catch(() => {});
  }
}

export async function undoFlow(job) {
  job.onProgress("undoing", 1);
  await undoRestore();
  await reloadCollection();
  return t("backup.undone");
}
