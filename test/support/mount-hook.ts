import { setImmediate } from "node:timers/promises";
import { type AppStores, AppStoresContext } from "@berapa/client/app/app-stores";
import { createElement } from "react";
import { create } from "react-test-renderer";

// Without it, react-test-renderer prints a deprecation notice that applies to the web only.
Object.assign(globalThis, { IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

type MountedHook<Result> = {
  waitUntil(isReady: (result: Result) => boolean): Promise<Result>;
};

type HookHostProps<Result> = { useHook(): Result; onRender(result: Result): void };

function HookHost<Result>({ useHook, onRender }: HookHostProps<Result>): null {
  onRender(useHook());
  return null;
}

/** Renders `useHook` in a component that draws nothing, as a screen would call it. */
export function mountHook<Result>(stores: AppStores, useHook: () => Result): MountedHook<Result> {
  let lastRender: { result: Result } | null = null;

  function handleRender(result: Result): void {
    lastRender = { result };
  }

  const host = createElement(HookHost<Result>, { useHook, onRender: handleRender });
  create(createElement(AppStoresContext, { value: stores }, host));
  return {
    async waitUntil(isReady) {
      while (lastRender === null || !isReady(lastRender.result)) {
        await setImmediate();
      }
      return lastRender.result;
    },
  };
}
