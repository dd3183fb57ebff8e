import type { Money } from "@berapa/core/money/money";
import { CallBellIcon } from "phosphor-react-native/src/icons/CallBell";
import { PercentIcon } from "phosphor-react-native/src/icons/Percent";
import { PlusCircleIcon } from "phosphor-react-native/src/icons/PlusCircle";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { ActionMenu, type MenuAction } from "../shell/action-menu";

export type SessionAction = "service" | "tax" | "split" | "newSession" | "clear";

type SessionMenuProps = {
  /** Null disables the actions that need a complete total. */
  billTotal: Money | null;
  onSelect(action: SessionAction): void;
  onClose(): void;
};

export function SessionMenu({ billTotal, onSelect, onClose }: SessionMenuProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const isIncomplete = billTotal === null;
  const surchargeSubtitle = isIncomplete
    ? t("total.needsRates")
    : t("total.surcharge.subtitle", {
        amount: formatAmountWithCode(billTotal.amount, billTotal.currencyCode),
      });

  const actions: MenuAction[] = [
    {
      title: t("total.surcharge.service.title"),
      subtitle: surchargeSubtitle,
      icon: CallBellIcon,
      isDisabled: isIncomplete,
      onPress: () => onSelect("service"),
    },
    {
      title: t("total.surcharge.tax.title"),
      subtitle: surchargeSubtitle,
      icon: PercentIcon,
      isDisabled: isIncomplete,
      onPress: () => onSelect("tax"),
    },
    {
      title: t("total.split.title"),
      subtitle: t(isIncomplete ? "total.needsRates" : "total.split.menuSubtitle"),
      icon: UsersThreeIcon,
      isDisabled: isIncomplete,
      onPress: () => onSelect("split"),
    },
    {
      title: t("total.newSession.title"),
      subtitle: t("total.newSession.subtitle"),
      icon: PlusCircleIcon,
      onPress: () => onSelect("newSession"),
    },
    {
      title: t("common.clear"),
      subtitle: t("total.clear.subtitle"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => onSelect("clear"),
    },
  ];
  return <ActionMenu title={t("total.thisSession")} actions={actions} onClose={onClose} />;
}
