import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { renderComponent } from "../../test/render-component";
import { Button } from "../primitives/button";
import { useToast } from "./toast-provider";

jest.useFakeTimers();

function DeleteButton({ onUndo = jest.fn() }) {
  const { showToast } = useToast();
  return <Button label="Delete" onPress={() => showToast({ message: "Entry deleted", onUndo })} />;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

it("announces the message", () => {
  renderComponent(<DeleteButton />);
  pressButton("Delete");
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    "Entry deleted",
    { queue: true },
  );
});

it("calls onUndo when Undo is pressed", () => {
  const onUndo = jest.fn();
  renderComponent(<DeleteButton onUndo={onUndo} />);
  pressButton("Delete");
  pressButton("Undo");
  expect(onUndo).toHaveBeenCalledTimes(1);
});

it("hides a toast with Undo after 8 seconds", () => {
  renderComponent(<DeleteButton />);
  pressButton("Delete");
  act(() => jest.advanceTimersByTime(8000));
  expect(screen.queryByText("Entry deleted")).toBeNull();
});

it("restarts the timeout for a repeated message", () => {
  renderComponent(<DeleteButton />);
  pressButton("Delete");
  act(() => jest.advanceTimersByTime(7000));
  pressButton("Delete");
  act(() => jest.advanceTimersByTime(7000));
  expect(screen.getByText("Entry deleted")).toBeOnTheScreen();
});
