import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../i18n/use-translate";
import { CardSegment, getSegmentPosition, type SegmentPosition } from "../primitives/card-segment";
import { ListRow } from "../primitives/list-row";
import { SectionHeader } from "../primitives/section-header";
import { SPACE } from "../theme/tokens";

const SECTION_NAMES = ["assets", "packages"] as const;

type SectionName = (typeof SECTION_NAMES)[number];

/** `textIndex` is an index into `licenseTexts`, which holds each distinct text once. */
export type Notice = { name: string; license: string; textIndex: number };

export type Notices = Record<SectionName, Notice[]> & { licenseTexts: string[] };

type ListItem =
  | { type: "header"; sectionName: SectionName }
  | { type: "notice"; notice: Notice; position: SegmentPosition };

function createListItems(notices: Notices): ListItem[] {
  return SECTION_NAMES.flatMap((sectionName): ListItem[] => [
    { type: "header", sectionName },
    ...notices[sectionName].map((notice, index, { length }): ListItem => {
      return { type: "notice", notice, position: getSegmentPosition(index, length) };
    }),
  ]);
}

type NoticeListProps = { notices: Notices; onSelect(notice: Notice): void };

export function NoticeList({ notices, onSelect }: NoticeListProps): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const listItems = useMemo(() => createListItems(notices), [notices]);

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    if (item.type === "header") {
      return (
        <SectionHeader
          title={t(`legal.notices.${item.sectionName}`)}
          style={index === 0 && styles.firstHeader}
        />
      );
    }
    const { notice, position } = item;
    return (
      <CardSegment position={position}>
        <ListRow title={notice.name} subtitle={notice.license} onPress={() => onSelect(notice)} />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={listItems}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      contentContainerStyle={{
        paddingHorizontal: SPACE.screenMargin,
        paddingBottom: Math.max(insets.bottom, SPACE.cardGap),
      }}
    />
  );
}

const styles = StyleSheet.create({ firstHeader: { paddingTop: SPACE.xs } });
