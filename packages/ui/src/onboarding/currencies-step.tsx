import { getCurrencyLabel } from "@berapa/core/currencies/currency-names";
import type { RateSet } from "@berapa/core/rates/rate-set";
import { HouseIcon } from "phosphor-react-native/src/icons/House";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../i18n/locale";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { ListGroup } from "../primitives/list-group";
import { ListRow } from "../primitives/list-row";
import { MAX_FONT_SCALE, SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { OnboardingStep } from "./onboarding-step";
import { TagIllustration } from "./tag-illustration";

type CurrenciesStepProps = {
  homeCurrency: string;
  sourceCurrency: string;
  rateSet: RateSet | null;
  /** Follows the currency rows. */
  suggestion?: ReactNode;
  onHomeCurrencyPress(): void;
  onSourceCurrencyPress(): void;
  onContinue(): void;
};

export function CurrenciesStep({
  homeCurrency,
  sourceCurrency,
  rateSet,
  suggestion,
  onHomeCurrencyPress,
  onSourceCurrencyPress,
  onContinue,
}: CurrenciesStepProps): ReactElement {
  const t = useTranslate();
  const { languageCode } = useLocale();
  const isShortScreen = useIsShortScreen();

  return (
    <OnboardingStep
      stepNumber={1}
      footer={<Button label={t("common.continue")} onPress={onContinue} />}
    >
      <TagIllustration homeCurrency={homeCurrency} rateSet={rateSet} />
      <View style={styles.introduction}>
        <AppText
          role="heading"
          variant={isShortScreen ? "heading" : "display"}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {t("onboarding.currencies.title")}
        </AppText>
        <AppText variant={isShortScreen ? "bodySmall" : "body"} color="textSecondary">
          {t("onboarding.currencies.message")}
        </AppText>
      </View>
      <ListGroup>
        <ListRow
          icon={HouseIcon}
          title={getCurrencyLabel(homeCurrency, languageCode)}
          subtitle={t("onboarding.currencies.home")}
          onPress={onHomeCurrencyPress}
        />
        <ListRow
          icon={TagIcon}
          title={getCurrencyLabel(sourceCurrency, languageCode)}
          subtitle={t("onboarding.currencies.source")}
          onPress={onSourceCurrencyPress}
        />
      </ListGroup>
      {suggestion}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACE.xs } });
