import { convertLimits } from "@berapa/core/limits/limits";
import type { CustomRate } from "@berapa/core/money/conversion-terms";
import { addRecentCurrency, type Settings, settingsSchema } from "@berapa/core/settings/settings";
import type { AppStores } from "../app/app-stores";
import { recalculateLoadedMonths, recalculateMonths } from "../journal/journal-months";
import { runSaveTask } from "../storage/database";
import { createRecordChange } from "../storage/records";
import { STORAGE_KEYS } from "../storage/storage-keys";
import type { ProgressListener } from "../time/time-slicing";
import { dismissCurrencySuggestion } from "./currency-suggestion";

// Each action resolves with true once its change is stored, and with false when it was not.

type CurrencySettings = Pick<Settings, "homeCurrency" | "sourceCurrency">;

export async function saveSettings(
  stores: AppStores,
  getChanges: (settings: Settings) => Partial<Settings>,
): Promise<boolean> {
  const savedSettings = await runSaveTask(stores.database, async () => {
    const currentSettings = stores.settings.getState();
    const nextSettings = settingsSchema.parse({
      ...currentSettings,
      ...getChanges(currentSettings),
    });
    await stores.database.commitChanges([createRecordChange(STORAGE_KEYS.settings, nextSettings)]);
    stores.settings.setState(nextSettings);
    return nextSettings;
  });
  return savedSettings !== null;
}

/** The currencies have their own actions, because changing them changes more than one field. */
export function updateSettings(
  stores: AppStores,
  changes: Partial<Omit<Settings, keyof CurrencySettings>>,
): Promise<boolean> {
  return saveSettings(stores, () => changes);
}

export function changeSourceCurrency(stores: AppStores, sourceCurrency: string): Promise<boolean> {
  return saveSettings(stores, ({ recentCurrencies }) => ({
    sourceCurrency,
    recentCurrencies: addRecentCurrency(recentCurrencies, sourceCurrency),
  }));
}

/** A null `customRate` returns `sourceCurrency` to the market rate. */
export function setCustomRate(
  stores: AppStores,
  sourceCurrency: string,
  customRate: CustomRate | null,
): Promise<boolean> {
  return saveSettings(stores, (settings) => {
    const { [sourceCurrency]: _previousRate, ...otherRates } = settings.customRates;
    return {
      customRates:
        customRate === null ? otherRates : { ...otherRates, [sourceCurrency]: customRate },
    };
  });
}

/** The settings write commits the change. A month that is not reached is converted when read. */
export async function changeHomeCurrency(
  stores: AppStores,
  homeCurrency: string,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const isSaved = await saveSettings(stores, (settings) => ({
    homeCurrency,
    ...convertLimits(settings, homeCurrency, stores.rateSet.getState().value),
  }));
  if (isSaved) {
    await recalculateMonths(stores, stores.journal.getState().months, onProgress);
  }
  return isSaved;
}

export async function completeOnboarding(
  stores: AppStores,
  currencies: CurrencySettings,
): Promise<boolean> {
  dismissCurrencySuggestion(stores);
  const recentCurrencies = addRecentCurrency([currencies.homeCurrency], currencies.sourceCurrency);
  const isSaved = await saveSettings(stores, () => ({
    ...currencies,
    recentCurrencies,
    onboarded: true,
  }));
  // Entries exist here when onboarding is repeated after the settings record was quarantined.
  await recalculateLoadedMonths(stores);
  return isSaved;
}
