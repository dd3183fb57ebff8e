import { describe, expect, it } from "vitest";
import { calculateSurcharge } from "./surcharge";

describe("calculateSurcharge", () => {
  it("rounds half up to the currency's minor units", () => {
    expect(calculateSurcharge({ amount: "12.50", currencyCode: "THB" }, "7").amount).toBe("0.88");
  });

  it("returns null when the surcharge rounds to zero", () => {
    expect(calculateSurcharge({ amount: "4", currencyCode: "IDR" }, "10")).toBeNull();
  });
});
