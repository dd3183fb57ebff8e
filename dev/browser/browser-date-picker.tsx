import type { DatePickerProps } from "@berapa/client/device/device-services";
import { THEMES } from "@berapa/ui/theme/theme";
import { RADIUS, SIZE, SPACE } from "@berapa/ui/theme/tokens";
import { getFontStyle } from "@berapa/ui/theme/typography";
import type { ChangeEvent, ReactNode } from "react";

export function BrowserDatePicker({
  date,
  maximumDate,
  colorScheme,
  onSelect,
}: DatePickerProps): ReactNode {
  const { colors } = THEMES[colorScheme];
  const { fontFamily, fontSize } = getFontStyle("body", "latin");

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) {
      onSelect(target.value);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      required
      defaultValue={date}
      // Without a minimum, the first digit of a typed year is already a valid date.
      min="2000-01-01"
      max={maximumDate}
      onChange={handleChange}
      style={{
        colorScheme,
        fontFamily,
        fontSize,
        height: SIZE.button,
        paddingInline: SPACE.rowPadding,
        color: colors.textPrimary,
        backgroundColor: colors.surface,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: RADIUS.control,
      }}
    />
  );
}
