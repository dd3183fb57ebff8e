import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../test/render-component";
import { MoneyText } from "./money-text";

it.each([
  ["after", "15,000 IDR"],
  ["before", "IDR 15,000"],
  ["hidden", "15,000"],
])("renders codePosition %s", (codePosition, expected) => {
  renderComponent(<MoneyText amount="15000" currencyCode="IDR" codePosition={codePosition} />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("reduces the font size until the digits fit the available width", () => {
  renderComponent(
    <MoneyText amount="500" currencyCode="IDR" size="result" codePosition="hidden" />,
  );
  fireEvent(screen.getByText("500"), "layout", { nativeEvent: { layout: { width: 36 } } });
  // Three digits of 0.6 em each.
  expect(screen.getByText("500").props.style.fontSize).toBeCloseTo(20);
});
