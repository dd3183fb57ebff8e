import { useIsPro } from "@berapa/client/billing/entitlement-status";
import { useRateAge, useRateSet } from "@berapa/client/rates/rate-cache";
import { useSettings } from "@berapa/client/settings/use-settings";
import { getActiveLimits } from "@berapa/core/limits/limits";
import { useFormatters } from "@berapa/ui/i18n/use-formatters";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { StaleRateBadge } from "@berapa/ui/result/stale-rate-badge";
import { useRouter } from "expo-router";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import type { ReactElement } from "react";

export function SpendingGroup(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  const { formatAmountWithCode, formatDate } = useFormatters();
  const settings = useSettings();
  const isPro = useIsPro();
  const rateSet = useRateSet();
  const rateAge = useRateAge();

  const limitSummaries = getActiveLimits(settings, isPro).map(({ period, limitAmount }) =>
    t(`settings.limitSummary.${period}`, {
      amount: formatAmountWithCode(limitAmount, settings.homeCurrency),
    }),
  );

  return (
    <ListGroup>
      <ListRow
        icon={GaugeIcon}
        title={t("limits.title")}
        subtitle={limitSummaries.join(" · ") || t("settings.limitSummary.none")}
        onPress={() => router.navigate("/limits")}
      />
      <ListRow
        icon={ArrowsClockwiseIcon}
        title={t("rates.title")}
        subtitle={
          rateSet === null
            ? t("result.ratesUnavailable")
            : t("rates.date", { date: formatDate(rateSet.date) })
        }
        trailing={rateAge?.isStale && <StaleRateBadge dayCount={rateAge.dayCount} />}
        onPress={() => router.navigate("/rates")}
      />
    </ListGroup>
  );
}
