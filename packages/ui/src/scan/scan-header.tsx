import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import type { ReactElement } from "react";
import { listDisplayedTotals } from "../entries/displayed-totals";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { DropdownChip } from "../primitives/dropdown-chip";
import { ScreenHeader } from "../shell/screen-header";
import { formatQuota } from "./scan-chips";

type ScanHeaderProps = {
  todayTotals: EntryTotals;
  remainingScanCount: number | null;
  sourceCurrency: string;
  onChangeCurrency(): void;
};

/** Holds today's total, the quota and the source currency while the camera is not shown. */
export function ScanHeader({
  todayTotals,
  remainingScanCount,
  sourceCurrency,
  onChangeCurrency,
}: ScanHeaderProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const { homeCurrency, unconvertedCount } = todayTotals;
  const [total] = listDisplayedTotals(todayTotals);
  const subtitleParts = [
    total &&
      t("scan.today.total", { amount: formatAmountWithCode(total.amount, total.currencyCode) }),
    unconvertedCount > 0 && t("scan.today.unconverted", { count: unconvertedCount }),
    formatQuota(t, remainingScanCount),
  ];
  return (
    <ScreenHeader
      title={t("common.tabs.scan")}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      trailing={
        <DropdownChip
          label={sourceCurrency}
          aria-label={t("scan.changeCurrency", { sourceCurrency, homeCurrency })}
          onPress={onChangeCurrency}
        />
      }
    />
  );
}
