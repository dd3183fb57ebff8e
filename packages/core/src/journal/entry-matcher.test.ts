import { createTestEntry, TEST_SESSION_ID } from "@berapa/test/support/create-test-entry";
import { describe, expect, it } from "vitest";
import { createEntryMatcher } from "./entry-matcher";

const labels = {
  categoryLabels: { shopping: "Alışveriş" },
  sessionsById: new Map([[TEST_SESSION_ID, { name: "Kadıköy ตลาด" }]]),
};

/** 2,599.80 TRY in total, which is 65.00 USD. */
const entry = createTestEntry({
  sourceAmount: "1299.90",
  sourceCurrency: "TRY",
  quantity: 2,
  category: "shopping",
  note: "İznik çinisi",
});

function matchQuery(query) {
  return createEntryMatcher(query, labels)(entry);
}

describe("createEntryMatcher", () => {
  it.each(["iznik", "IZNIK", "ıznık", "cinisi"])("matches the note with %s", (query) => {
    expect(matchQuery(query)).toBe(true);
  });

  it.each(["kadikoy", "KADIKÖY", "ตลาด"])("matches the session name with %s", (query) => {
    expect(matchQuery(query)).toBe(true);
  });

  it("matches the category label", () => {
    expect(matchQuery("alisveris")).toBe(true);
  });

  it.each(["1299.90", "1299,9", "1.299,90", "1,299.90", "1 299,90", "1299", "1.299"])(
    "matches the price typed as %s",
    (query) => {
      expect(matchQuery(query)).toBe(true);
    },
  );

  it.each(["2599.80", "65.00"])("matches the row total %s", (query) => {
    expect(matchQuery(query)).toBe(true);
  });

  it.each(["1.299,90 TL", "₺1299,90", "1299.90 try", "$65", "65.00 USD"])(
    "matches an amount typed with its currency as %s",
    (query) => {
      expect(matchQuery(query)).toBe(true);
    },
  );

  it.each([
    ["35k", "35000", "IDR"],
    ["Rp35rb", "35000", "IDR"],
    ["35 ribu", "35000", "IDR"],
    ["1,1jt", "1100000", "IDR"],
    ["Rp. 35.000,-", "35000", "IDR"],
    ["120.-", "120", "THB"],
    ["2 หมื่น", "20000", "THB"],
  ])("matches %s, as on a price tag, with %s %s", (query, sourceAmount, sourceCurrency) => {
    const taggedEntry = createTestEntry({ sourceAmount, sourceCurrency });
    expect(createEntryMatcher(query, labels)(taggedEntry)).toBe(true);
  });

  it("matches a number with a multiplier in a note", () => {
    expect(createEntryMatcher("5k", labels)(createTestEntry({ note: "5K run" }))).toBe(true);
  });

  it("matches words from different fields in any order", () => {
    expect(matchQuery("  65  kadikoy iznik ")).toBe(true);
  });

  it.each(["taxi", "iznik taxi", "299", "1299.91", "65 THB", ".*"])(
    "does not match %s",
    (query) => {
      expect(matchQuery(query)).toBe(false);
    },
  );
});
