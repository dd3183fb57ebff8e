import { expect, it } from "vitest";
import { createNotices } from "./create-notices";

function createWork(name, licenseText) {
  return { name, license: "MIT", licenseText };
}

it("stores texts that differ only in line wrapping once", () => {
  const packages = [
    createWork("first", "Title\r\n\r\nOne\r\n  two\r\n"),
    createWork("second", "Title\n\nOne two"),
  ];

  expect(createNotices([], packages).licenseTexts).toEqual(["Title\n\nOne two"]);
});

it("lists a package that is installed twice once", () => {
  const packages = [createWork("zod", "Z"), createWork("zod", "Z")];
  expect(createNotices([], packages).packages).toEqual([
    { name: "zod", license: "MIT", textIndex: 0 },
  ]);
});

it("sorts packages by name", () => {
  const packages = [createWork("zod", "Z"), createWork("axios", "A")];

  expect(createNotices([], packages).packages).toEqual([
    { name: "axios", license: "MIT", textIndex: 0 },
    { name: "zod", license: "MIT", textIndex: 1 },
  ]);
});
