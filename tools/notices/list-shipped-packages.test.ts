import { expect, it } from "vitest";
import { getPackageDirectory } from "./list-shipped-packages";

it.each([
  ["/node_modules/zod/v4/index.js", "node_modules/zod"],
  ["/node_modules/@babel/runtime/helpers/extends.js", "node_modules/@babel/runtime"],
  ["/node_modules/expo/node_modules/ms/index.js", "node_modules/expo/node_modules/ms"],
  ["/packages/core/src/money/money.ts", null],
])("maps %s to %s", (modulePath, expected) => {
  expect(getPackageDirectory(modulePath)).toBe(expected);
});
