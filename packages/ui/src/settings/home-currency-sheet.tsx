import { PERIODS } from "@berapa/core/calendar/local-date";
import { convertLimits, LIMIT_SETTING_KEYS, type LimitSettings } from "@berapa/core/limits/limits";
import { getMarketDisplayRate } from "@berapa/core/money/display-rate";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { ReactElement } from "react";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { FigureText } from "../money/figure-text";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { ButtonRow } from "../primitives/button-row";
import { ListGroup } from "../primitives/list-group";
import { Sheet } from "../shell/sheet";
import { Banner } from "../states/banner";
import { DetailRow } from "./detail-row";

type HomeCurrencySheetProps = {
  settings: LimitSettings & { homeCurrency: string };
  /** The new home currency. */
  currencyCode: string;
  rateSet: RateSet | null;
  onConfirm(): void;
  onCancel(): void;
};

/** Confirms a home currency change, and shows what each stored limit becomes. */
export function HomeCurrencySheet({
  settings,
  currencyCode,
  rateSet,
  onConfirm,
  onCancel,
}: HomeCurrencySheetProps): ReactElement {
  const t = useTranslate();
  const { formatAmountWithCode, formatExchangeRate } = useFormatters();
  const previousCurrency = settings.homeCurrency;
  const displayRate = getMarketDisplayRate(previousCurrency, currencyCode, rateSet);
  const nextLimits = convertLimits(settings, currencyCode, rateSet);

  const limitRows = PERIODS.flatMap((period) => {
    const previousAmount = settings[LIMIT_SETTING_KEYS[period]];
    const nextAmount = nextLimits[LIMIT_SETTING_KEYS[period]];
    if (previousAmount === null) {
      return [];
    }
    return (
      <DetailRow
        key={period}
        label={t(`limits.${period}.name`)}
        caption={t("settings.homeCurrency.previousLimit", {
          amount: formatAmountWithCode(previousAmount, previousCurrency),
        })}
        value={
          nextAmount === null ? (
            t("settings.homeCurrency.limitRemoved")
          ) : (
            <MoneyText amount={nextAmount} currencyCode={currencyCode} />
          )
        }
      />
    );
  });

  return (
    <Sheet
      title={t("settings.homeCurrency.title", { currencyCode })}
      onClose={onCancel}
      footer={
        <ButtonRow
          secondaryAction={{ label: t("common.cancel"), onPress: onCancel }}
          primaryAction={{ label: t("settings.homeCurrency.confirm"), onPress: onConfirm }}
        />
      }
    >
      <AppText variant="bodySmall" color="textSecondary">
        {t("settings.homeCurrency.message", { currencyCode })}
      </AppText>
      {displayRate === null ? (
        <>
          <Banner
            tone="warning"
            title={t("settings.homeCurrency.noRateTitle", { previousCurrency, currencyCode })}
            message={t("settings.homeCurrency.noRateMessage")}
          />
          {limitRows.length > 0 && <ListGroup>{limitRows}</ListGroup>}
        </>
      ) : (
        <ListGroup>
          <DetailRow
            label={t("rates.market.title")}
            value={<FigureText figure={formatExchangeRate(displayRate)} />}
          />
          {limitRows}
        </ListGroup>
      )}
    </Sheet>
  );
}
