import { useAppStores } from "@berapa/client/app/app-stores";
import { logError } from "@berapa/client/diagnostics/log-error";
import { addEntry } from "@berapa/client/journal/entry-actions";
import { getAddedEntryHaptic } from "@berapa/client/limits/added-entry-haptic";
import { useSpending } from "@berapa/client/limits/spending";
import { useConversionContext } from "@berapa/client/rates/conversion-context";
import { useRateAge } from "@berapa/client/rates/rate-cache";
import { useSettings } from "@berapa/client/settings/use-settings";
import type { Entry } from "@berapa/core/entries/entry";
import { createEntryDraft, type PriceDraft } from "@berapa/core/entries/price-draft";
import { findDailyLimit, type LimitProgress } from "@berapa/core/limits/limit-progress";
import { createConversionTerms } from "@berapa/core/money/conversion-terms";
import type { Money } from "@berapa/core/money/money";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { ResultSheet } from "@berapa/ui/result/result-sheet";
import { type ReactElement, useState } from "react";
import { PriceSheet } from "../currencies/price-sheet";

/** "saving" keeps the earlier `limits`, because the store counts the entry before the sheet closes. */
type SaveState = { status: "idle" | "failed" } | { status: "saving"; limits: LimitProgress[] };

type ResultEditorProps = {
  initialDraft: PriceDraft;
  onAdded(entry: Entry): void;
  onDiscard(): void;
};

function handleAddError(error: unknown): null {
  logError("Adding an entry failed", error);
  return null;
}

export function ResultEditor({
  initialDraft,
  onAdded,
  onDiscard,
}: ResultEditorProps): ReactElement {
  const t = useTranslate();
  const stores = useAppStores();
  const context = useConversionContext();
  const rateAge = useRateAge();
  const { showUsd } = useSettings();
  const { limits } = useSpending();
  const [draft, setDraft] = useState(initialDraft);
  const [isEditingPrice, setIsEditingPrice] = useState(false);
  const [saveState, setSaveState] = useState<SaveState>({ status: "idle" });

  async function handleAdd(): Promise<void> {
    setSaveState({ status: "saving", limits });
    const entry = await addEntry(stores, createEntryDraft(draft)).catch(handleAddError);
    if (entry === null) {
      setSaveState({ status: "failed" });
      return;
    }
    stores.services.haptics.playFeedback(getAddedEntryHaptic(entry, limits));
    onAdded(entry);
  }

  function handlePriceSubmit(price: Money): void {
    setDraft({ ...draft, price });
    setIsEditingPrice(false);
  }

  if (isEditingPrice) {
    return (
      <PriceSheet
        title={t("result.editPrice")}
        initialAmount={draft.price.amount}
        initialCurrency={draft.price.currencyCode}
        onSubmit={handlePriceSubmit}
        onClose={() => setIsEditingPrice(false)}
      />
    );
  }
  return (
    <ResultSheet
      draft={draft}
      terms={createConversionTerms(draft.price.currencyCode, context)}
      showUsd={showUsd}
      rateAge={rateAge}
      dailyLimit={findDailyLimit(saveState.status === "saving" ? saveState.limits : limits)}
      saveStatus={saveState.status}
      onChange={setDraft}
      onEditPrice={() => setIsEditingPrice(true)}
      onAdd={handleAdd}
      onDiscard={onDiscard}
    />
  );
}
