import type { DatePicker, DatePickerProps } from "@berapa/client/device/device-services";
import { useEffect } from "react";

export type FakeDatePicker = {
  DatePicker: DatePicker;
  /** Returns the props of the mounted picker, so that a test can call `onSelect` or `onDismiss`. */
  getDatePickerProps(): DatePickerProps | null;
};

export function createFakeDatePicker(): FakeDatePicker {
  let mountedProps: DatePickerProps | null = null;

  function HeadlessDatePicker(props: DatePickerProps): null {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);

    return null;
  }

  return { DatePicker: HeadlessDatePicker, getDatePickerProps: () => mountedProps };
}
