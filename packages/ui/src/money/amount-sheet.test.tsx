import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../test/render-component";
import { AmountSheet } from "./amount-sheet";

jest.useFakeTimers();

function createSheet(overrides) {
  return (
    <AmountSheet
      title="Edit price"
      initialAmount={null}
      unit="TRY"
      fractionDigitCount={2}
      onSubmit={jest.fn()}
      onClose={jest.fn()}
      {...overrides}
    />
  );
}

function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole("button", { name }));
  }
}

it("displays typed digits with the separators of the locale", () => {
  renderComponent(createSheet(), { decimalSeparator: ",", groupSeparator: "." });
  pressButtons("1", "2", "9", "9", "Decimal separator", "9");
  expect(screen.getByText("1.299,9 TRY")).toBeOnTheScreen();
});

it("submits a dot-decimal string in a comma locale", () => {
  const onSubmit = jest.fn();
  renderComponent(createSheet({ onSubmit }), { decimalSeparator: ",", groupSeparator: "." });
  pressButtons("4", "Decimal separator", "5", "Done");
  expect(onSubmit).toHaveBeenCalledWith("4.5");
});

it("offers 000 when fractionDigitCount is 0", () => {
  renderComponent(createSheet({ unit: "IDR", fractionDigitCount: 0 }));
  pressButtons("8", "000");
  expect(screen.getByText("8,000 IDR")).toBeOnTheScreen();
});

it("clears the input on a long press of backspace", () => {
  renderComponent(createSheet({ initialAmount: "1299.90" }));
  fireEvent(screen.getByRole("button", { name: "Delete last digit" }), "longPress");
  expect(screen.getByText("0 TRY")).toBeOnTheScreen();
});

it("disables Done while the amount is zero", () => {
  renderComponent(createSheet());
  pressButtons("0");
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

it("starts from initialAmount when reopened", () => {
  renderComponent(createSheet({ initialAmount: "50.00" }));
  pressButtons("7");
  screen.rerender(null);
  screen.rerender(createSheet({ initialAmount: "50.00" }));
  expect(screen.getByText("50 TRY")).toBeOnTheScreen();
});
