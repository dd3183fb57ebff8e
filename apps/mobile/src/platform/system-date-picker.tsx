import type { DatePickerProps } from "@berapa/client/device/device-services";
import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { Platform } from "react-native";

export function SystemDatePicker(props: DatePickerProps): ReactNode {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  // The Android dialog resets its selection whenever a handler's identity changes.
  const stableHandlers = useMemo(
    () => ({
      onValueChange: (_event: unknown, selectedDate: Date) =>
        propsRef.current.onSelect(dayjs(selectedDate).format("YYYY-MM-DD")),
      onDismiss: () => propsRef.current.onDismiss(),
    }),
    [],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      // Noon exists on every date; a daylight saving change can skip midnight.
      value={dayjs(props.date).hour(12).toDate()}
      maximumDate={dayjs(props.maximumDate).endOf("day").toDate()}
      locale={props.languageCode}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      {...stableHandlers}
    />
  );
}
