import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ProRow } from "../paywall/pro-row";
import { ListRow } from "../primitives/list-row";

const PERIOD_ICONS = { week: CalendarDotsIcon, month: CalendarBlankIcon };

type InactiveLimitRowProps = {
  period: keyof typeof PERIOD_ICONS;
  /** True for a limit that is kept after Pro has lapsed. */
  isStored: boolean;
  isLocked: boolean;
  onPress(): void;
};

/** A weekly or monthly limit that is not set, or that needs Pro. */
export function InactiveLimitRow({
  period,
  isStored,
  isLocked,
  onPress,
}: InactiveLimitRowProps): ReactElement {
  const t = useTranslate();
  const rowProps = { icon: PERIOD_ICONS[period], title: t(`limits.${period}.name`), onPress };
  const span = t(`limits.${period}.span`);

  if (!isLocked) {
    return <ListRow subtitle={`${t("limits.noLimit")} · ${span}`} {...rowProps} />;
  }
  return <ProRow subtitle={isStored ? t("limits.inactive") : span} {...rowProps} />;
}
