import { BackspaceIcon } from "phosphor-react-native/src/icons/Backspace";
import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { useLocale } from "../i18n/locale";
import { useTranslate } from "../i18n/use-translate";
import { ScalePressable } from "../primitives/scale-pressable";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from "../theme/tokens";
import { getFontStyle } from "../theme/typography";
import { useIsShortScreen } from "../theme/use-is-short-screen";
import type { KeypadKey } from "./amount-input";

const KEY_HEIGHT = 54;

type KeypadProps = {
  /** False replaces the decimal key with "000". */
  hasDecimalKey: boolean;
  /** A long press on backspace sends "clear". */
  onKeyPress(key: KeypadKey): void;
};

export function Keypad({ hasDecimalKey, onKeyPress }: KeypadProps): ReactElement {
  const styles = useStyles();
  const keyRows: KeypadKey[][] = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
    [hasDecimalKey ? "decimal" : "000", "0", "backspace"],
  ];
  return (
    <View style={styles.keypad}>
      {keyRows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <KeypadButton key={key} keypadKey={key} onKeyPress={onKeyPress} />
          ))}
        </View>
      ))}
    </View>
  );
}

type KeypadButtonProps = Pick<KeypadProps, "onKeyPress"> & { keypadKey: KeypadKey };

function KeypadButton({ keypadKey, onKeyPress }: KeypadButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { decimalSeparator } = useLocale();
  const t = useTranslate();
  const minHeight = useIsShortScreen() ? SIZE.touchTarget : KEY_HEIGHT;
  const isBackspace = keypadKey === "backspace";
  const labels: Partial<Record<KeypadKey, string>> = {
    backspace: t("common.keypad.backspace"),
    decimal: t("common.keypad.decimalSeparator"),
  };
  return (
    <ScalePressable
      aria-label={labels[keypadKey] ?? keypadKey}
      onPress={() => onKeyPress(keypadKey)}
      onLongPress={isBackspace ? () => onKeyPress("clear") : undefined}
      style={[styles.key, { minHeight }]}
    >
      {isBackspace ? (
        <BackspaceIcon size={24} color={colors.textPrimary} />
      ) : (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE.compact} style={styles.keyLabel}>
          {keypadKey === "decimal" ? decimalSeparator : keypadKey}
        </Text>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: SPACE.sm },
  row: { flexDirection: "row", gap: SPACE.sm },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  keyLabel: { ...getFontStyle("title", "latin", "medium"), color: colors.textPrimary },
}));
