import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { SystemDatePicker } from "./system-date-picker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const props = { date: "2027-01-05", maximumDate: "2027-01-09", onDismiss: jest.fn() };

function getPickerProps() {
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

it("passes the selected local date to onSelect as YYYY-MM-DD", () => {
  const onSelect = jest.fn();
  render(<SystemDatePicker {...props} onSelect={onSelect} />);

  getPickerProps().onValueChange({}, new Date(2027, 0, 3, 23, 30));

  expect(onSelect).toHaveBeenCalledWith("2027-01-03");
});

it("allows the whole day of maximumDate", () => {
  render(<SystemDatePicker {...props} onSelect={jest.fn()} />);

  expect(getPickerProps().maximumDate).toEqual(new Date(2027, 0, 9, 23, 59, 59, 999));
});

it("keeps onValueChange stable when onSelect changes", () => {
  const { rerender } = render(<SystemDatePicker {...props} onSelect={jest.fn()} />);
  const { onValueChange } = getPickerProps();

  rerender(<SystemDatePicker {...props} onSelect={jest.fn()} />);

  expect(getPickerProps().onValueChange).toBe(onValueChange);
});
