import { expect, it } from "vitest";
import { convertToUppercase } from "./convert-to-uppercase";

it.each([
  ["6 Nisan Salı", "tr", "6 NİSAN SALI"],
  ["Hari ini", "id", "HARI INI"],
])("converts %s by the rules of %s", (text, languageCode, expected) => {
  expect(convertToUppercase(text, languageCode)).toBe(expected);
});
