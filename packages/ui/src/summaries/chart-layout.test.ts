import { describe, expect, it } from "vitest";
import { calculateChartLayout, findNearestBarIndex, PLOT_HEIGHT } from "./chart-layout";

function createLayout(amounts, limitLineAmount = null) {
  const days = amounts.map((amount) => ({ date: "2027-01-04", amount, isOverLimitLine: false }));
  return calculateChartLayout({ days, limitLineAmount }, 300);
}

function listBarHeights(layout) {
  return layout.bars.map((bar) => PLOT_HEIGHT - bar.topY);
}

describe("calculateChartLayout", () => {
  it("scales the bars to the largest day", () => {
    expect(listBarHeights(createLayout(["10", "20"]))).toEqual([56, 112]);
  });

  it("scales the bars to a limit line above them", () => {
    expect(listBarHeights(createLayout(["10", "20"], "40"))).toEqual([28, 56]);
  });

  it("puts the limit line at the top of a bar of the same amount", () => {
    const layout = createLayout(["10", "20"], "10");

    expect([layout.limitLineY, layout.bars[0].topY]).toEqual([64, 64]);
  });

  it("gives the minimum height to every bar when all amounts are zero", () => {
    expect(listBarHeights(createLayout(["0.00", "0.00"]))).toEqual([2, 2]);
  });
});

it.each([
  [-20, 0],
  [99, 0],
  [100, 1],
  [320, 2],
])("findNearestBarIndex maps x %i to bar %i of 3 across 300 points", (x, expectedIndex) => {
  expect(findNearestBarIndex(createLayout(["1", "2", "3"]), x)).toBe(expectedIndex);
});
