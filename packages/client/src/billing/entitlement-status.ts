import { type Entitlement, isProActive } from "@berapa/core/entitlement/entitlement";
import { useStore } from "zustand";
import { type AppStores, useAppStores } from "../app/app-stores";

export function getIsPro({ entitlement, time }: AppStores): boolean {
  return isProActive(entitlement.getState().value, time.getState().instant);
}

/** The result of the last successful check. Use `useIsPro` to decide what is unlocked. */
export function useEntitlement(): Entitlement | null {
  return useStore(useAppStores().entitlement, ({ value }) => value);
}

export function useIsPro(): boolean {
  const entitlement = useEntitlement();
  return useStore(useAppStores().time, ({ instant }) => isProActive(entitlement, instant));
}
