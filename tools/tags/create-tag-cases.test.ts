import { describe, expect, it } from "vitest";
import { createTagCases } from "./create-tag-cases";

function hasDefect({ tag }) {
  return tag.blurRatio !== undefined || tag.cutOff !== undefined;
}

describe("createTagCases", () => {
  it("returns the same cases for the same seed", () => {
    expect(createTagCases("clear", 20, 7)).toEqual(createTagCases("clear", 20, 7));
  });

  it("returns other tags for another seed", () => {
    expect(createTagCases("clear", 1, 7)[0].tag).not.toEqual(createTagCases("clear", 1, 8)[0].tag);
  });

  it.each([
    ["clear", 0],
    ["degraded", 50],
  ])("gives a defect to the expected number of 50 %s tags", (tagSet, expectedCount) => {
    expect(createTagCases(tagSet, 50, 1).filter(hasDefect)).toHaveLength(expectedCount);
  });
});
