import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform, Text } from "react-native";
import { renderComponent } from "../../test/render-component";
import { ProgressDialog } from "../states/progress-dialog";
import { Sheet } from "./sheet";

jest.useFakeTimers();

function createSheet(overrides) {
  return (
    <Sheet title="Edit entry" onClose={jest.fn()} {...overrides}>
      <Text>Sheet content</Text>
    </Sheet>
  );
}

it("hides the screen behind it from screen readers", () => {
  renderComponent(
    <>
      <Text>Screen content</Text>
      {createSheet()}
    </>,
  );
  expect(screen.queryByText("Screen content")).toBeNull();
});

it("takes the screen reader focus once it has animated in", () => {
  renderComponent(createSheet());
  act(() => jest.advanceTimersByTime(250));
  const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props["aria-label"], eventType]).toEqual(["Edit entry", "focus"]);
});

it.each([
  [249, 1],
  [250, 0],
])("%i ms after closing, has its content mounted %i times", (elapsedMs, expectedCount) => {
  renderComponent(createSheet());
  screen.rerender(null);
  act(() => jest.advanceTimersByTime(elapsedMs));
  expect(screen.queryAllByText("Sheet content", { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});

describe("Android's back button", () => {
  let listeners = [];

  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter((other) => other !== listener);
        },
      };
    });
  });

  /** Returns whether a listener consumed the event. */
  function pressBackButton() {
    let isConsumed = false;
    act(() => {
      isConsumed = listeners.some((listener) => listener());
    });
    return isConsumed;
  }

  it("closes an open sheet", () => {
    const onClose = jest.fn();
    renderComponent(createSheet({ onClose }));
    pressBackButton();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("reaches the navigator when the sheet is closed", () => {
    renderComponent(createSheet());
    screen.rerender(null);
    expect(pressBackButton()).toBe(false);
  });

  it("asks for confirmation once the sheet has unsaved input", () => {
    renderComponent(createSheet());
    screen.rerender(createSheet({ hasUnsavedInput: true }));
    pressBackButton();
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("closes a sheet with unsaved input after the confirmation", () => {
    const onClose = jest.fn();
    renderComponent(createSheet({ hasUnsavedInput: true, onClose }));
    pressBackButton();
    fireEvent.press(screen.getByRole("button", { name: "Discard changes" }));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("closes a dialog before the sheet under it", () => {
    renderComponent(createSheet({ hasUnsavedInput: true }));
    pressBackButton();
    pressBackButton();
    expect(screen.getByRole("heading")).toHaveTextContent("Edit entry");
  });

  it("is consumed by a ProgressDialog", () => {
    renderComponent(<ProgressDialog title="Restoring" progress={0} />);
    expect(pressBackButton()).toBe(true);
  });
});
