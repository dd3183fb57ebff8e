import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { useTranslate } from "../i18n/use-translate";
import { FigureText } from "../money/figure-text";
import { AppText } from "../primitives/app-text";
import { DropdownChip } from "../primitives/dropdown-chip";
import { createThemedStyles } from "../theme/create-themed-styles";
import { MAX_FONT_SCALE, RADIUS, SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import type { ExchangeInput, ExchangeSide } from "./exchange-form";

type ExchangeFieldProps = {
  side: ExchangeSide;
  input: ExchangeInput;
  /** True for the field that the keypad edits. */
  isActive: boolean;
  onActivate(): void;
  /** Without it, the currency is fixed. */
  onChangeCurrency?(): void;
};

export function ExchangeField({
  side,
  input: { currencyCode, inputText },
  isActive,
  onActivate,
  onChangeCurrency,
}: ExchangeFieldProps): ReactElement {
  const styles = useStyles();
  const t = useTranslate();
  const isShortScreen = useIsShortScreen();
  const label = t(`rates.custom.${side}`);
  const figure = useFormatters().formatNumber(inputText || "0");
  return (
    <View style={[styles.field, isActive && styles.activeField]}>
      <Pressable
        role="radio"
        aria-checked={isActive}
        aria-label={`${label} ${figure} ${currencyCode}`}
        onPress={() => onActivate()}
        style={[styles.amount, !isShortScreen && styles.regularAmount]}
      >
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {label}
        </AppText>
        <FigureText
          figure={figure}
          unit={onChangeCurrency ? undefined : currencyCode}
          size="title"
          color={inputText === "" ? "textSecondary" : "textPrimary"}
          hasCaret={isActive}
        />
      </Pressable>
      {onChangeCurrency && (
        <DropdownChip
          label={currencyCode}
          aria-label={`${t(`rates.custom.${side}Currency`)}, ${currencyCode}`}
          onPress={onChangeCurrency}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeField: { borderColor: colors.primaryText },
  amount: { flex: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  regularAmount: { paddingTop: 10, paddingBottom: SPACE.sm },
}));
