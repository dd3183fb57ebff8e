import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { Badge } from "../primitives/badge";
import { CardSegment, type SegmentPosition } from "../primitives/card-segment";
import { ListRow } from "../primitives/list-row";

type LockedRowProps = {
  title: string;
  /** Defaults to what Pro unlocks. */
  subtitle?: string;
  position?: SegmentPosition;
  onUnlock(): void;
};

export function LockedRow({
  title,
  subtitle,
  position = "only",
  onUnlock,
}: LockedRowProps): ReactElement {
  const t = useTranslate();
  return (
    <CardSegment position={position}>
      <ListRow
        title={title}
        subtitle={subtitle ?? t("journal.locked.subtitle")}
        icon={LockSimpleIcon}
        trailing={<Badge label={t("journal.locked.unlock")} />}
        accessory="none"
        onPress={onUnlock}
      />
    </CardSegment>
  );
}
