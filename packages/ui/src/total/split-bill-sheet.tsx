import {
  type BillShare,
  MAX_PERSON_COUNT,
  MIN_PERSON_COUNT,
  splitBill,
} from "@berapa/core/bill/split-bill";
import type { EntryTotals } from "@berapa/core/entries/entry-totals";
import type { Money } from "@berapa/core/money/money";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { ListGroup } from "../primitives/list-group";
import { Stepper } from "../primitives/stepper";
import { Sheet } from "../shell/sheet";
import { SPACE } from "../theme/tokens";

/** The amount due at the till, then the home amount if that is in another currency. */
function listShareAmounts({ source, home }: BillShare): Money[] {
  const amounts = source?.currencyCode === home?.currencyCode ? [source] : [source, home];
  return amounts.filter((money) => money !== null);
}

type SplitBillSheetProps = { totals: EntryTotals; billTotal: Money; onClose(): void };

export function SplitBillSheet({ totals, billTotal, onClose }: SplitBillSheetProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode } = useFormatters();
  const [personCount, setPersonCount] = useState(MIN_PERSON_COUNT);
  const shares = splitBill(totals, personCount);
  const amount = formatAmountWithCode(billTotal.amount, billTotal.currencyCode);
  const shareAnnouncements = shares.map((share) => {
    const amounts = listShareAmounts(share).map((money) =>
      formatAmountWithCode(money.amount, money.currencyCode),
    );
    return `${t("total.split.share", { count: share.personCount })} ${amounts.join(", ")}`;
  });

  return (
    <Sheet
      title={t("total.split.title")}
      subtitle={t("total.split.subtitle", { amount })}
      announcement={shareAnnouncements.join(". ")}
      hasCloseButton
      onClose={onClose}
      // In the footer, the stepper keeps its position when the number of shares changes.
      footer={
        <Stepper
          label={t("total.split.people")}
          value={personCount}
          minValue={MIN_PERSON_COUNT}
          maxValue={MAX_PERSON_COUNT}
          onChange={setPersonCount}
        />
      }
    >
      <ListGroup>
        {shares.map((share) => (
          <ShareRow
            key={`${share.source?.amount} ${share.home?.amount}`}
            share={share}
            isEqualSplit={shares.length === 1}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

type ShareRowProps = { share: BillShare; isEqualSplit: boolean };

function ShareRow({ share, isEqualSplit }: ShareRowProps): ReactElement {
  const t = useTranslate();
  const [amountDue, homeAmount] = listShareAmounts(share);
  return (
    <View accessible style={styles.share}>
      <AppText variant="label" color="textSecondary">
        {isEqualSplit
          ? t("total.split.equalShare")
          : t("total.split.share", { count: share.personCount })}
      </AppText>
      {amountDue && <MoneyText {...amountDue} size={isEqualSplit ? "total" : "title"} />}
      {homeAmount && <MoneyText {...homeAmount} weight="medium" color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  share: { paddingHorizontal: SPACE.cardPadding, paddingVertical: SPACE.cardGap },
});
