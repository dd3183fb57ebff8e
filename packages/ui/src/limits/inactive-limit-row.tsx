import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { ProRow } from "../paywall/pro-row";
import { ListRow } from "../primitives/list-row";

const PERIOD_ICONS = { week: CalendarDotsIcon, month: CalendarBlankIcon };

type InactiveLimitRowProps = {
  period: keyof typeof PERIOD_ICONS;
  /** The amount that is kept after Pro has lapsed. */
  storedAmount: string | null;
  currencyCode: string;
  isLocked: boolean;
  onPress(): void;
};

/** A weekly or monthly limit that is not set, or that needs Pro. */
export function InactiveLimitRow({
  period,
  storedAmount,
  currencyCode,
  isLocked,
  onPress,
}: InactiveLimitRowProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const rowProps = { icon: PERIOD_ICONS[period], title: t(`limits.${period}.name`), onPress };
  const span = t(`limits.${period}.span`);

  if (!isLocked) {
    return <ListRow subtitle={`${t("limits.noLimit")} · ${span}`} {...rowProps} />;
  }
  const subtitle =
    storedAmount === null
      ? span
      : t("limits.inactive", { amount: formatAmountWithCode(storedAmount, currencyCode) });
  return <ProRow subtitle={subtitle} {...rowProps} />;
}
