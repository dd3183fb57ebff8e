import { useAppServices } from "@berapa/client/app/app-services";
import type { DatePickerProps } from "@berapa/client/device/device-services";
import { useLocale } from "@berapa/ui/i18n/locale";
import { useTheme } from "@berapa/ui/theme/theme";
import type { ReactElement } from "react";

type EntryDatePickerProps = Pick<
  DatePickerProps,
  "date" | "maximumDate" | "onSelect" | "onDismiss"
>;

/** The system calendar in the app's language and theme. */
export function EntryDatePicker(props: EntryDatePickerProps): ReactElement {
  const { DatePicker } = useAppServices();
  const { languageCode } = useLocale();
  const { colorScheme, colors } = useTheme();
  return (
    <DatePicker
      {...props}
      languageCode={languageCode}
      colorScheme={colorScheme}
      accentColor={colors.primary}
    />
  );
}
