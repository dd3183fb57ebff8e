import { MAX_AMOUNT } from "@berapa/core/money/money";
import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useFormatters } from "../i18n/use-formatters";
import { AppText } from "../primitives/app-text";
import { Card } from "../primitives/card";
import { SPACE } from "../theme/tokens";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import { applyKeypadKey, type KeypadKey } from "./amount-input";
import { FigureText } from "./figure-text";
import { Keypad } from "./keypad";

export type AmountEditorProps = {
  /** See `createAmountInput` and `parseAmountInput`. */
  inputText: string;
  /** A currency code or "%". */
  unit: string;
  fractionDigitCount: number;
  maxAmount?: string;
  /** A line under the figure, such as its converted amounts. */
  caption?: string;
  onChangeText(inputText: string): void;
};

export function AmountEditor({
  inputText,
  unit,
  fractionDigitCount,
  maxAmount = String(MAX_AMOUNT),
  caption,
  onChangeText,
}: AmountEditorProps): ReactElement {
  const { formatNumber } = useFormatters();
  const isShortScreen = useIsShortScreen();

  function handleKeyPress(key: KeypadKey): void {
    const nextText = applyKeypadKey(inputText, key, { fractionDigitCount, maxAmount });
    onChangeText(nextText);
    AccessibilityInfo.announceForAccessibility(`${formatNumber(nextText || "0")} ${unit}`);
  }

  return (
    <View style={styles.editor}>
      <Card style={styles.display}>
        <FigureText
          figure={formatNumber(inputText || "0")}
          unit={unit}
          size={isShortScreen ? "total" : "result"}
          color={inputText === "" ? "textSecondary" : "textPrimary"}
          hasCaret
        />
        {caption ? (
          <AppText variant="rowTitle" weight="medium" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </Card>
      <Keypad hasDecimalKey={fractionDigitCount > 0} onKeyPress={handleKeyPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.cardGap },
  display: { paddingVertical: SPACE.lg },
});
