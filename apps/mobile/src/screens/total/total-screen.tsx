import { useOpenSession } from "@berapa/client/journal/use-open-session";
import { useSpending } from "@berapa/client/limits/spending";
import { useSettings } from "@berapa/client/settings/use-settings";
import { useToday } from "@berapa/client/time/current-time";
import type { Entry } from "@berapa/core/entries/entry";
import { selectLimitAlert } from "@berapa/core/limits/limit-progress";
import { EntryList } from "@berapa/ui/entries/entry-list";
import { TotalsCard } from "@berapa/ui/entries/totals-card";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { LimitBanner } from "@berapa/ui/limits/limit-banner";
import { LimitProgressRow } from "@berapa/ui/limits/limit-progress-row";
import { ButtonRow } from "@berapa/ui/primitives/button-row";
import { Screen } from "@berapa/ui/shell/screen";
import { TotalHeader } from "@berapa/ui/total/total-header";
import { BasketIcon } from "phosphor-react-native/src/icons/Basket";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, useState } from "react";
import { EntryEditor } from "../entries/entry-editor";
import { ScanPrompt } from "../entries/scan-prompt";
import { useDeleteEntry } from "../entries/use-delete-entry";
import { TotalOverlay, type TotalOverlayName } from "./total-overlay";

export function TotalScreen(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { showUsd } = useSettings();
  const { entries, totals, oldestEntry, loadMore } = useOpenSession();
  const { limits } = useSpending();
  const deleteEntry = useDeleteEntry();
  const [editedEntry, setEditedEntry] = useState<Entry | null>(null);
  const [overlayName, setOverlayName] = useState<TotalOverlayName | null>(null);
  const [newestEntry] = entries;
  const limitAlert = selectLimitAlert(limits);

  const listHeader = (
    <>
      {limitAlert && <LimitBanner progress={limitAlert} />}
      {entries.length > 0 && (
        <TotalsCard label={t("total.thisSession")} totals={totals} showUsd={showUsd}>
          {limits.map((progress) => (
            <LimitProgressRow key={progress.period} progress={progress} />
          ))}
        </TotalsCard>
      )}
    </>
  );
  const listFooter = (
    <ButtonRow
      secondaryAction={{ label: t("common.clear"), onPress: () => setOverlayName("clear") }}
      primaryAction={{
        label: t("total.newSession.title"),
        icon: PlusIcon,
        variant: "secondary",
        onPress: () => setOverlayName("newSession"),
      }}
    />
  );

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      hasSideMargins={false}
      header={
        <TotalHeader
          oldestEntry={oldestEntry}
          entryCount={totals?.entryCount ?? 0}
          today={today}
          onOpenMenu={() => setOverlayName("menu")}
        />
      }
    >
      <EntryList
        entries={entries}
        today={today}
        header={listHeader}
        footer={listFooter}
        emptyState={<ScanPrompt icon={BasketIcon} title={t("total.empty")} />}
        isLoading={totals === null}
        onLoadMore={loadMore}
        onEditEntry={setEditedEntry}
        onDeleteEntry={deleteEntry}
      />
      {editedEntry && <EntryEditor entry={editedEntry} onClose={() => setEditedEntry(null)} />}
      {overlayName && totals && newestEntry && (
        <TotalOverlay
          name={overlayName}
          totals={totals}
          surchargeCategory={newestEntry.category}
          onChange={setOverlayName}
        />
      )}
    </Screen>
  );
}
