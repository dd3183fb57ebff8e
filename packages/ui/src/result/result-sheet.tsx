import type { Category } from "@berapa/core/entries/category";
import { MAX_QUANTITY, MIN_QUANTITY } from "@berapa/core/entries/entry";
import { getPriceOrigin, type PriceDraft } from "@berapa/core/entries/price-draft";
import type { LimitProgress } from "@berapa/core/limits/limit-progress";
import type { ConversionTerms } from "@berapa/core/money/conversion-terms";
import { convertAmount } from "@berapa/core/money/convert-amount";
import { listDisplayAmounts } from "@berapa/core/money/display-amounts";
import type { RateAge } from "@berapa/core/rates/rate-age";
import type { ReactElement } from "react";
import { CategoryPicker } from "../entries/category-picker";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { ButtonRow } from "../primitives/button-row";
import { Stepper } from "../primitives/stepper";
import { Sheet } from "../shell/sheet";
import { Banner } from "../states/banner";
import { ConversionCard } from "./conversion-card";
import { LimitPreview } from "./limit-preview";
import { PriceHeader } from "./price-header";
import { ThousandsSuggestion } from "./thousands-suggestion";

type ResultSheetProps = {
  draft: PriceDraft;
  terms: ConversionTerms;
  showUsd: boolean;
  rateAge: RateAge | null;
  /** Today's progress before `draft` is added. */
  dailyLimit: LimitProgress | null;
  saveStatus: "idle" | "saving" | "failed";
  onChange(draft: PriceDraft): void;
  onEditPrice(): void;
  onAdd(): void;
  onDiscard(): void;
};

export function ResultSheet({
  draft,
  terms,
  showUsd,
  rateAge,
  dailyLimit,
  saveStatus,
  onChange,
  onEditPrice,
  onAdd,
  onDiscard,
}: ResultSheetProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const priceOrigin = getPriceOrigin(draft);
  const { homeAmount } = convertAmount(draft.price.amount, draft.quantity, terms);
  const amountTexts = [
    draft.price,
    ...listDisplayAmounts(draft.price.amount, 1, terms, showUsd),
  ].map(({ amount, currencyCode }) => formatAmountWithCode(amount, currencyCode));

  function toggleCategory(category: Category): void {
    onChange({ ...draft, category: category === draft.category ? null : category });
  }

  const footer = (
    <>
      {dailyLimit !== null && homeAmount !== null && (
        <LimitPreview dailyLimit={dailyLimit} homeAmount={homeAmount} />
      )}
      {saveStatus === "failed" && <Banner tone="error" title={t("result.notSaved")} />}
      <ButtonRow
        secondaryAction={{ label: t("common.discard"), onPress: onDiscard }}
        primaryAction={{
          label: t("result.addToTotal"),
          isBusy: saveStatus === "saving",
          onPress: onAdd,
        }}
      />
    </>
  );

  return (
    <Sheet
      isTitleHidden
      title={t("result.title")}
      announcement={[...new Set(amountTexts)].join(" = ")}
      hasUnsavedInput={priceOrigin !== "scanned"}
      footer={footer}
      onClose={onDiscard}
    >
      <PriceHeader
        label={t(`result.${priceOrigin}Price`)}
        price={draft.price}
        onEdit={onEditPrice}
      />
      {priceOrigin === "scanned" && (
        <ThousandsSuggestion
          price={draft.price}
          onAccept={(price) => onChange({ ...draft, price })}
        />
      )}
      <ConversionCard
        sourceAmount={draft.price.amount}
        quantity={draft.quantity}
        terms={terms}
        showUsd={showUsd}
        rateAge={rateAge}
      />
      <Stepper
        label={t("common.quantity")}
        value={draft.quantity}
        minValue={MIN_QUANTITY}
        maxValue={MAX_QUANTITY}
        onChange={(quantity) => onChange({ ...draft, quantity })}
      />
      <CategoryPicker selectedCategory={draft.category} onSelect={toggleCategory} />
    </Sheet>
  );
}
