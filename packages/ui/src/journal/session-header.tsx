import type { JournalSession } from "@berapa/core/journal/journal-session";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import { ScreenHeader } from "../shell/screen-header";
import { useSessionLabels } from "./use-session-labels";

type SessionHeaderProps = {
  journalSession: JournalSession;
  today: string;
  onBack(): void;
  onOpenMenu?(): void;
};

export function SessionHeader({
  journalSession,
  today,
  onBack,
  onOpenMenu,
}: SessionHeaderProps): ReactElement {
  const t = useTranslate();
  const labels = useSessionLabels(journalSession, today);
  const menuButton = { icon: DotsThreeIcon, iconSize: 26, label: t("common.moreActions") };
  return (
    <ScreenHeader
      {...labels}
      action={onOpenMenu && { ...menuButton, iconWeight: "bold", onPress: onOpenMenu }}
      onBack={onBack}
    />
  );
}
