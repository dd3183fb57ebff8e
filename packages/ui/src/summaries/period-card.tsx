import type { DateRange } from "@berapa/core/calendar/local-date";
import type { SummaryPeriod } from "@berapa/core/summaries/period-summary";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDateLabels } from "../entries/use-date-labels";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Card } from "../primitives/card";
import { IconButton } from "../primitives/icon-button";
import { useAnnouncement } from "../states/use-announcement";
import { SPACE } from "../theme/tokens";

type PeriodCardProps = {
  period: SummaryPeriod;
  dateRange: DateRange;
  today: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onPrevious(): void;
  onNext(): void;
  children: ReactNode;
};

/** A card headed by the name of a week or month and the buttons to its neighbours. */
export function PeriodCard({
  period,
  dateRange,
  today,
  hasPrevious,
  hasNext,
  onPrevious,
  onNext,
  children,
}: PeriodCardProps): ReactElement {
  const t = useTranslate();
  const { formatMonth } = useFormatters();
  const { getRangeLabel } = useDateLabels(today);
  const title = period === "week" ? getRangeLabel(dateRange) : formatMonth(dateRange.startDate);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={CaretLeftIcon}
          iconSize={18}
          label={t(`summaries.${period}.previous`)}
          isDisabled={!hasPrevious}
          onPress={onPrevious}
        />
        <IconButton
          icon={CaretRightIcon}
          iconSize={18}
          label={t(`summaries.${period}.next`)}
          isDisabled={!hasNext}
          onPress={onNext}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.cardGap },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACE.lg },
  title: { flex: 1 },
});
