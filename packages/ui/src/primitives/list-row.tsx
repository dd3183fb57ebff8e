import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../theme/theme";
import { RowLayout, type RowProps } from "./row-layout";

export type ListRowProps = RowProps & {
  /** Follows `trailing`. Defaults to "chevron" when the row has `onPress`. */
  accessory?: "chevron" | "check" | "spinner" | "none";
};

export function ListRow({
  onPress,
  accessory = onPress ? "chevron" : "none",
  ...rowProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RowLayout
      aria-busy={accessory === "spinner"}
      onPress={onPress}
      indicator={
        <>
          {accessory === "chevron" && <CaretRightIcon size={16} color={colors.textSecondary} />}
          {accessory === "check" && (
            <CheckIcon size={20} weight="bold" color={colors.primaryText} />
          )}
          {accessory === "spinner" && <ActivityIndicator aria-hidden color={colors.primaryText} />}
        </>
      }
      {...rowProps}
    />
  );
}
