import { defineConfig } from "vitest/config";

// Vitest runs `*.test.ts`. Tests that need React Native are `*.test.tsx` and run under jest-expo.
export default defineConfig({
  test: {
    include: ["{apps,dev,packages,test,tools}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
