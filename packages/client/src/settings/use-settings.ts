import type { Settings } from "@berapa/core/settings/settings";
import { useStore } from "zustand";
import { useAppStores } from "../app/app-stores";

export function useSettings(): Settings {
  return useStore(useAppStores().settings);
}
