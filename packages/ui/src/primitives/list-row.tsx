import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useTranslate } from "../i18n/use-translate";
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
  const t = useTranslate();
  return (
    <RowLayout
      onPress={onPress}
      indicator={
        <>
          {accessory === "chevron" && <CaretRightIcon size={16} color={colors.textSecondary} />}
          {accessory === "check" && (
            <CheckIcon size={20} weight="bold" color={colors.primaryText} />
          )}
          {/* Not `aria-busy`: on Android it permanently replaces the row's text with "busy". */}
          {accessory === "spinner" && (
            <ActivityIndicator
              accessibilityLabel={t("common.loading")}
              color={colors.primaryText}
            />
          )}
        </>
      }
      {...rowProps}
    />
  );
}
