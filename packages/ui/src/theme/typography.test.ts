import { expect, it } from "vitest";
import { detectScript } from "./typography";

it.each([
  ["Kadıköy", "latin"],
  ["฿120", "latin"],
  ["Kadıköy ตลาด", "thai"],
])("detects the script of %s as %s", (text, expected) => {
  expect(detectScript(text)).toBe(expected);
});
