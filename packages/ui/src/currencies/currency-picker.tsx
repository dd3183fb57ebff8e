import { searchCurrencies } from "@berapa/core/currencies/search-currencies";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";
import { useLocale } from "../i18n/locale";
import { useTranslate } from "../i18n/use-translate";
import { SearchField } from "../primitives/search-field";
import { Sheet } from "../shell/sheet";
import { EmptyState } from "../states/empty-state";
import { useAnnouncement } from "../states/use-announcement";
import { CurrencyList, type CurrencyListProps, type CurrencySection } from "./currency-list";

type CurrencySearchProps = Omit<CurrencyListProps, "sections"> & {
  /** Precedes the full list while the query is empty. */
  pinnedSection: CurrencySection;
};

export type CurrencyPickerProps = CurrencySearchProps & {
  title: string;
  subtitle: string;
  onClose(): void;
};

export function CurrencyPicker({
  title,
  subtitle,
  onClose,
  ...searchProps
}: CurrencyPickerProps): ReactElement {
  return (
    <Sheet isFullHeight hasCloseButton title={title} subtitle={subtitle} onClose={onClose}>
      <CurrencySearch {...searchProps} />
    </Sheet>
  );
}

function CurrencySearch({ pinnedSection, ...listProps }: CurrencySearchProps): ReactElement {
  const t = useTranslate();
  const [query, setQuery] = useState("");
  const currencyCodes = searchCurrencies(query, useLocale().languageCode);
  const hasQuery = query.trim() !== "";
  const matchCountText = t("currencies.matchCount", { count: currencyCodes.length });
  const sections = hasQuery
    ? [{ title: matchCountText, currencyCodes }]
    : [pinnedSection, { title: t("currencies.all"), currencyCodes }];
  useAnnouncement(hasQuery ? matchCountText : null);

  return (
    <>
      <SearchField placeholder={t("currencies.search")} value={query} onChangeText={setQuery} />
      {currencyCodes.length > 0 ? (
        // The key resets the scroll offset, so that the best match is visible.
        <CurrencyList key={query} sections={sections} {...listProps} />
      ) : (
        <ScrollView>
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={t("currencies.noMatch.title")}
            message={t("currencies.noMatch.message")}
          />
        </ScrollView>
      )}
    </>
  );
}
