import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Badge } from "../primitives/badge";
import { ListRow, type ListRowProps } from "../primitives/list-row";

/** A row for a feature that needs Pro. */
export function ProRow(
  rowProps: Pick<ListRowProps, "title" | "subtitle" | "icon" | "onPress">,
): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      accessory="none"
      trailing={<Badge icon={LockSimpleIcon} label={t("common.pro")} />}
      {...rowProps}
    />
  );
}
