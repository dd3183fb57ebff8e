import { useAppStores } from "@berapa/client/app/app-stores";
import { requestCameraPermission } from "@berapa/client/scan/camera-permission";
import { completeOnboarding } from "@berapa/client/settings/settings-actions";
import { useSettings } from "@berapa/client/settings/use-settings";
import { CameraStep } from "@berapa/ui/onboarding/camera-step";
import { type ReactElement, useState } from "react";
import { type CurrencyPair, CurrencySetup } from "./currency-setup";

export function OnboardingScreen(): ReactElement {
  const stores = useAppStores();
  const settings = useSettings();
  const [step, setStep] = useState<"currencies" | "camera">("currencies");
  const [currencies, setCurrencies] = useState<CurrencyPair>({
    home: settings.homeCurrency,
    source: settings.sourceCurrency,
  });
  const [isFinishing, setIsFinishing] = useState(false);

  /** A refusal finishes onboarding too: Scan then offers the system settings and the keypad. */
  async function finishOnboarding(): Promise<void> {
    setIsFinishing(true);
    await requestCameraPermission(stores.services.camera);
    await completeOnboarding(stores, {
      homeCurrency: currencies.home,
      sourceCurrency: currencies.source,
    });
    setIsFinishing(false);
  }

  if (step === "currencies") {
    return (
      <CurrencySetup
        currencies={currencies}
        onChange={setCurrencies}
        onContinue={() => setStep("camera")}
      />
    );
  }
  return (
    <CameraStep
      isBusy={isFinishing}
      onBack={() => setStep("currencies")}
      onContinue={finishOnboarding}
    />
  );
}
