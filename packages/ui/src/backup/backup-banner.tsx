import type { ReactElement } from "react";
import type { backup } from "../i18n/locales/en/backup";
import { useTranslate } from "../i18n/use-translate";
import { Banner, type BannerTone } from "../states/banner";

const OUTCOME_TONES = {
  settingsRestored: "info",
  sessionsRestored: "info",
  nothingToExport: "info",
  nothingToRestore: "info",
  restoreIncomplete: "warning",
  shareFailed: "error",
} satisfies Record<string, BannerTone>;

type RefusalCause = Exclude<keyof typeof backup.refusals, "title">;

export type BackupOutcome =
  | { status: "exported" | "restored"; entryCount: number }
  | { status: "refused"; refusal: { cause: RefusalCause; fieldPath?: string } }
  | { status: keyof typeof OUTCOME_TONES };

type BannerContent = { tone: BannerTone; title: string; message: string };

type BackupBannerProps = { outcome: BackupOutcome; onDismiss(): void };

export function BackupBanner({ outcome, onDismiss }: BackupBannerProps): ReactElement {
  const t = useTranslate();

  function getContent(): BannerContent {
    switch (outcome.status) {
      case "exported":
      case "restored":
        return {
          tone: "info",
          title: t(`backup.${outcome.status}.title`, { count: outcome.entryCount }),
          message: t(`backup.${outcome.status}.message`),
        };
      case "refused": {
        const { cause, fieldPath = "" } = outcome.refusal;
        return {
          tone: "error",
          title: t("backup.refusals.title"),
          message: t(`backup.refusals.${cause}`, { fieldPath }),
        };
      }
      default:
        return {
          tone: OUTCOME_TONES[outcome.status],
          title: t(`backup.outcomes.${outcome.status}.title`),
          message: t(`backup.outcomes.${outcome.status}.message`),
        };
    }
  }

  return <Banner onDismiss={onDismiss} {...getContent()} />;
}
