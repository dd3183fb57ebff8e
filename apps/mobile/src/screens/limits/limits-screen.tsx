import { useIsPro } from "@berapa/client/billing/entitlement-status";
import { useSpending } from "@berapa/client/limits/spending";
import { useRateSet } from "@berapa/client/rates/rate-cache";
import { useSettings } from "@berapa/client/settings/use-settings";
import type { Period } from "@berapa/core/calendar/local-date";
import { isLimitAvailable, LIMIT_SETTING_KEYS } from "@berapa/core/limits/limits";
import { convertAtMarketRate } from "@berapa/core/money/convert-amount";
import type { Money } from "@berapa/core/money/money";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { DailyLimitPrompt } from "@berapa/ui/limits/daily-limit-prompt";
import { InactiveLimitRow } from "@berapa/ui/limits/inactive-limit-row";
import { LimitCard } from "@berapa/ui/limits/limit-card";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { Screen } from "@berapa/ui/shell/screen";
import { ScreenHeader } from "@berapa/ui/shell/screen-header";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { LimitEditor } from "./limit-editor";

const MULTI_DAY_PERIODS = ["week", "month"] as const;

export function LimitsScreen(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  const settings = useSettings();
  const rateSet = useRateSet();
  const isPro = useIsPro();
  const { limits } = useSpending();
  const [editedPeriod, setEditedPeriod] = useState<Period | null>(null);

  const { homeCurrency, sourceCurrency } = settings;
  const inactivePeriods = MULTI_DAY_PERIODS.filter((period) =>
    limits.every((limit) => limit.period !== period),
  );

  function getSourceEquivalent(limitAmount: string): Money | null {
    const limit = { amount: limitAmount, currencyCode: homeCurrency };
    const amount = convertAtMarketRate(limit, sourceCurrency, rateSet);
    if (amount === null || sourceCurrency === homeCurrency) {
      return null;
    }
    return { amount, currencyCode: sourceCurrency };
  }

  function handleEdit(period: Period): void {
    if (isLimitAvailable(period, isPro)) {
      setEditedPeriod(period);
    } else {
      router.navigate("/paywall?reason=limits");
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("limits.title")}
          subtitle={t("limits.subtitle")}
          onBack={router.back}
        />
      }
    >
      {settings.dailyLimit === null && <DailyLimitPrompt onSetLimit={() => handleEdit("day")} />}
      {limits.map((progress) => (
        <LimitCard
          key={progress.period}
          progress={progress}
          sourceEquivalent={getSourceEquivalent(progress.limitAmount)}
          onChange={() => handleEdit(progress.period)}
        />
      ))}
      {inactivePeriods.length > 0 && (
        <ListGroup>
          {inactivePeriods.map((period) => (
            <InactiveLimitRow
              key={period}
              period={period}
              isStored={settings[LIMIT_SETTING_KEYS[period]] !== null}
              isLocked={!isLimitAvailable(period, isPro)}
              onPress={() => handleEdit(period)}
            />
          ))}
        </ListGroup>
      )}
      {editedPeriod !== null && (
        <LimitEditor
          period={editedPeriod}
          currencyCode={homeCurrency}
          getSourceEquivalent={getSourceEquivalent}
          onClose={() => setEditedPeriod(null)}
        />
      )}
    </Screen>
  );
}
