import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactElement } from "react";
import { useTranslate } from "../i18n/use-translate";
import type { IconButtonProps } from "../primitives/icon-button";
import { SearchField } from "../primitives/search-field";
import { SegmentedControl } from "../primitives/segmented-control";
import { ScreenHeader } from "../shell/screen-header";

const JOURNAL_VIEWS = ["days", "sessions"] as const;

export type JournalView = (typeof JOURNAL_VIEWS)[number];

type JournalHeaderProps = {
  view: JournalView;
  /** Null while the search field is closed. */
  query: string | null;
  onChangeView(view: JournalView): void;
  onChangeQuery(query: string | null): void;
};

export function JournalHeader({
  view,
  query,
  onChangeView,
  onChangeQuery,
}: JournalHeaderProps): ReactElement {
  const t = useTranslate();
  const openSearchAction: IconButtonProps = {
    icon: MagnifyingGlassIcon,
    label: t("journal.search.open"),
    onPress: () => onChangeQuery(""),
  };
  const closeSearchAction: IconButtonProps = {
    icon: XIcon,
    label: t("journal.search.close"),
    onPress: () => onChangeQuery(null),
  };

  return (
    <>
      <ScreenHeader
        title={t("common.tabs.journal")}
        subtitle={t("journal.subtitle")}
        action={query === null ? openSearchAction : closeSearchAction}
      />
      {query === null ? (
        <SegmentedControl
          label={t("journal.views.label")}
          options={JOURNAL_VIEWS.map((value) => ({ value, label: t(`journal.views.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      ) : (
        <SearchField
          autoFocus
          placeholder={t("journal.search.placeholder")}
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
    </>
  );
}
