import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { createThemedStyles } from "../theme/create-themed-styles";
import { RADIUS, SPACE } from "../theme/tokens";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

type StepperProps = {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange(value: number): void;
};

export function Stepper({
  label,
  value,
  minValue,
  maxValue,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const t = useTranslate();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
  }

  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>
        <IconButton
          icon={MinusIcon}
          iconSize={18}
          label={t("common.stepper.decrease", { label })}
          isDisabled={value <= minValue}
          onPress={() => changeValue(value - 1)}
        />
        <AppText variant="button" align="center" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon={PlusIcon}
          iconSize={18}
          label={t("common.stepper.increase", { label })}
          isDisabled={value >= maxValue}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  label: { flex: 1 },
  control: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 34 },
}));
