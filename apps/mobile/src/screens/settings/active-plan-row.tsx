import { useAppServices } from "@berapa/client/app/app-services";
import { useCurrentInstant } from "@berapa/client/time/current-time";
import { createLocalTimestamp } from "@berapa/core/calendar/local-timestamp";
import { type Entitlement, isExpiryUnconfirmed } from "@berapa/core/entitlement/entitlement";
import { useFormatters } from "@berapa/ui/i18n/use-formatters";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { Badge } from "@berapa/ui/primitives/badge";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import type { ReactElement } from "react";

export function ActivePlanRow({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const { clock } = useAppServices();
  const currentInstant = useCurrentInstant();
  const { plan, expiresAt } = entitlement;

  const details: string[] = plan === null ? [] : [t(`paywall.plans.${plan}.name`)];
  if (isExpiryUnconfirmed(entitlement, currentInstant)) {
    details.push(t("settings.subscription.renewalUnconfirmed"));
  } else if (expiresAt !== null) {
    const { localDate } = createLocalTimestamp(new Date(expiresAt), clock.getTimeZone());
    details.push(t("settings.subscription.paidUntil", { date: formatDate(localDate) }));
  }

  return (
    <ListRow
      accessible
      icon={SealCheckIcon}
      title={t("paywall.title")}
      subtitle={details.join(" · ")}
      trailing={<Badge tone="filled" label={t("settings.subscription.active")} />}
    />
  );
}
