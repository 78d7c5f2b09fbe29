import { BlankState } from "@/components/common/BlankState";
import { TextButton } from "@/components/common/TextButton";
import { t } from "@/constants/strings";
import { useAnnouncement } from "@/hooks/access/useAnnouncement";

export function Recovery({ title, onRetry }) {
  useAnnouncement(title);
  return (
    <BlankState icon="alert-circle-outline" title={title} text={t("recovery.text")}>
      <TextButton label={t("common.retry")} onPress={onRetry} />
    </BlankState>
  );
}
