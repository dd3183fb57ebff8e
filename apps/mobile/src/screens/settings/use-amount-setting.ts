import { useAppStores } from "@berapa/client/app/app-stores";
import { updateSettings } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import type { LimitSettings } from "@berapa/core/limits/limits";
import type { OptionalAmountProps } from "@berapa/ui/settings/optional-amount-sheet";
import { useToast } from "@berapa/ui/states/toast-provider";

type AmountSettingOptions = {
  settingKey: keyof LimitSettings | "cardFeePercent";
  /** Shown, with Undo, after the amount is removed. */
  removalMessage: string;
  onClose(): void;
};

/** Returns the props of the sheet that edits `settingKey`. A failed write leaves it open. */
export function useAmountSetting({
  settingKey,
  removalMessage,
  onClose,
}: AmountSettingOptions): OptionalAmountProps {
  const stores = useAppStores();
  const { showToast } = useToast();
  const storedAmount = useSettings()[settingKey];

  async function saveAmount(amount: string | null): Promise<void> {
    const isSaved = await updateSettings(stores, { [settingKey]: amount });
    if (!isSaved) {
      return;
    }
    onClose();
    if (amount === null && storedAmount !== null) {
      showToast({
        message: removalMessage,
        onUndo: () => updateSettings(stores, { [settingKey]: storedAmount }),
      });
    }
  }

  return { initialAmount: storedAmount, onSave: saveAmount, onClose };
}
