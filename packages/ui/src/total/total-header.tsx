import type { Entry } from "@berapa/core/entries/entry";
import type { ReactElement } from "react";
import { useDateLabels } from "../entries/use-date-labels";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { ScreenHeader } from "../shell/screen-header";

type TotalHeaderProps = {
  /** Null for an empty or loading session, which has no menu. */
  oldestEntry: Pick<Entry, "localDate" | "localTime"> | null;
  entryCount: number;
  today: string;
  onOpenMenu(): void;
};

export function TotalHeader({
  oldestEntry,
  entryCount,
  today,
  onOpenMenu,
}: TotalHeaderProps): ReactElement {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const { getShortDate } = useDateLabels(today);
  const title = t("common.tabs.total");
  if (oldestEntry === null) {
    return <ScreenHeader title={title} subtitle={t("total.subtitle")} />;
  }
  const { localDate, localTime } = oldestEntry;
  const start = localDate === today ? formatTime(localTime) : getShortDate(localDate);
  return (
    <ScreenHeader
      title={title}
      subtitle={`${t("total.started", { start })} · ${t("common.entryCount", { count: entryCount })}`}
      onOpenMenu={onOpenMenu}
    />
  );
}
