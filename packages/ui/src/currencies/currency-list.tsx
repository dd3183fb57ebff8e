import type { RateSet } from "@berapa/core/rates/rate-set";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CardSegment, getSegmentPosition, type SegmentPosition } from "../primitives/card-segment";
import { SectionHeader } from "../primitives/section-header";
import { SPACE } from "../theme/tokens";
import { CurrencyRow } from "./currency-row";

export type CurrencySection = { title: string; currencyCodes: string[] };

type ListItem =
  | { type: "header"; key: string; title: string }
  | { type: "currency"; key: string; currencyCode: string; position: SegmentPosition };

export type CurrencyListProps = {
  sections: CurrencySection[];
  selectedCurrency: string;
  /** Each row shows its market rate against this currency. */
  homeCurrency: string;
  rateSet: RateSet | null;
  onSelect(currencyCode: string): void;
};

function listSectionItems({ title, currencyCodes }: CurrencySection): ListItem[] {
  const uniqueCodes = [...new Set(currencyCodes)];
  const currencyItems = uniqueCodes.map(
    (currencyCode, rowIndex): ListItem => ({
      type: "currency",
      key: `${title}:${currencyCode}`,
      currencyCode,
      position: getSegmentPosition(rowIndex, uniqueCodes.length),
    }),
  );
  return [{ type: "header", key: title, title }, ...currencyItems];
}

export function CurrencyList({
  sections,
  selectedCurrency,
  ...rowProps
}: CurrencyListProps): ReactElement {
  const insets = useSafeAreaInsets();

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.type === "header") {
      return <SectionHeader title={item.title} style={index === 0 && { paddingTop: 0 }} />;
    }
    return (
      <CardSegment position={item.position}>
        <CurrencyRow
          currencyCode={item.currencyCode}
          isSelected={item.currencyCode === selectedCurrency}
          {...rowProps}
        />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(listSectionItems)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
    />
  );
}
