import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Badge } from "../primitives/badge";

export function StaleRateBadge({ dayCount }: { dayCount: number }): ReactElement {
  const t = useTranslate();
  return <Badge tone="warning" icon={ClockIcon} label={t("result.rateAge", { count: dayCount })} />;
}
