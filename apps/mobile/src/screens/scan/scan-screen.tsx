import { useAppStores } from "@berapa/client/app/app-stores";
import { deleteEntry } from "@berapa/client/journal/entry-actions";
import { useCameraSession } from "@berapa/client/scan/use-camera-session";
import { useSettings } from "@berapa/client/settings/use-settings";
import type { Entry } from "@berapa/core/entries/entry";
import {
  createScannedDraft,
  createTypedDraft,
  type PriceDraft,
} from "@berapa/core/entries/price-draft";
import type { Money } from "@berapa/core/money/money";
import type { PriceReading } from "@berapa/core/price-selection/price-reading";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ScanFeedbackPill } from "@berapa/ui/scan/scan-feedback";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { PriceSheet } from "../currencies/price-sheet";
import { SourceCurrencySheet } from "../currencies/source-currency-sheet";
import { CameraProblemView } from "./camera-problem-view";
import { CameraView } from "./camera-view";
import { ResultEditor } from "./result-editor";
import { useScanFeedback } from "./use-scan-feedback";

type OpenSheet =
  { type: "sourceCurrency" } | { type: "typePrice" } | { type: "result"; draft: PriceDraft };

export function ScanScreen(): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const { sourceCurrency } = useSettings();
  const isFocused = useIsFocused();
  const cameraSession = useCameraSession(isFocused);
  const { feedback, setFeedback } = useScanFeedback(isFocused);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function handleReading(reading: PriceReading): void {
    if (reading.status === "rejected") {
      setFeedback({ type: "rejected", reason: reading.reason });
      return;
    }
    setOpenSheet({
      type: "result",
      draft: createScannedDraft(stores.services.createUuid(), reading),
    });
  }

  function handleTypedPrice(price: Money): void {
    setOpenSheet({ type: "result", draft: createTypedDraft(stores.services.createUuid(), price) });
  }

  function handleAdded(entry: Entry): void {
    closeSheet();
    setFeedback({ type: "added", entry });
  }

  function handleUndo(entry: Entry): void {
    setFeedback(null);
    void deleteEntry(stores, entry);
  }

  const viewProps = {
    feedbackPill: feedback && <ScanFeedbackPill feedback={feedback} onUndo={handleUndo} />,
    onTypePrice: () => setOpenSheet({ type: "typePrice" }),
    onChangeCurrency: () => setOpenSheet({ type: "sourceCurrency" }),
  };

  return (
    <>
      {isFocused && cameraSession.problem === null && <StatusBar style="light" />}
      {cameraSession.problem === null ? (
        <CameraView
          cameraSession={cameraSession}
          isRejected={feedback?.type === "rejected"}
          hasOpenSheet={openSheet !== null}
          onScanStart={() => setFeedback(null)}
          onReading={handleReading}
          {...viewProps}
        />
      ) : (
        <CameraProblemView
          problem={cameraSession.problem}
          onResolve={cameraSession.resolveProblem}
          {...viewProps}
        />
      )}
      {openSheet?.type === "sourceCurrency" && <SourceCurrencySheet onClose={closeSheet} />}
      {openSheet?.type === "typePrice" && (
        <PriceSheet
          title={t("scan.typePrice")}
          initialAmount={null}
          initialCurrency={sourceCurrency}
          submitLabel={t("common.continue")}
          onSubmit={handleTypedPrice}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === "result" && (
        <ResultEditor initialDraft={openSheet.draft} onAdded={handleAdded} onDiscard={closeSheet} />
      )}
    </>
  );
}
