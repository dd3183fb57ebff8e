import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import type { ReactElement } from "react";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
import { AppText } from "./app-text";
import { ScalePressable } from "./scale-pressable";

type DropdownChipProps = { label: string; "aria-label": string; onPress(): void };

/** Shows a selected value, such as a currency code, and opens its picker. */
export function DropdownChip({
  label,
  "aria-label": ariaLabel,
  onPress,
}: DropdownChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScalePressable aria-label={ariaLabel} onPress={() => onPress()} style={styles.chip}>
      <AppText variant="label" weight="semibold" color="primaryText">
        {label}
      </AppText>
      <CaretDownIcon size={13} weight="bold" color={colors.primaryText} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.rowPadding,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primarySubtle,
  },
}));
