import { isExpiryUnconfirmed } from "@berapa/core/entitlement/entitlement";
import { refreshEntitlement } from "../billing/billing-actions";
import type { Unsubscribe } from "../device/device-services";
import { refreshRatesIfDue } from "../rates/refresh-rates";
import { syncLastTimeZone } from "../settings/currency-suggestion";
import { syncCurrentTime } from "../time/current-time";
import type { AppStores } from "./app-stores";

const MINUTE_MS = 60_000;

/** Keeps the date, rates and entitlement current: at launch, on foreground and on reconnection. */
export function startBackgroundTasks(stores: AppStores): Unsubscribe {
  const { clock, connectivity, lifecycle } = stores.services;

  function refreshAppState(): void {
    syncCurrentTime(stores);
    syncLastTimeZone(stores);
    void refreshRatesIfDue(stores);
    void refreshEntitlement(stores);
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable) {
      refreshAppState();
    }
  }

  function handleMinuteTick(): void {
    const { instant } = syncCurrentTime(stores);
    if (isExpiryUnconfirmed(stores.entitlement.getState().value, instant)) {
      void refreshEntitlement(stores);
    }
    tickTimer = scheduleMinuteTick();
  }

  /** Ticks fall on whole minutes, and so one falls on local midnight in every time zone. */
  function scheduleMinuteTick(): ReturnType<typeof setTimeout> {
    return setTimeout(handleMinuteTick, MINUTE_MS - (clock.getCurrentTime().getTime() % MINUTE_MS));
  }

  let tickTimer = scheduleMinuteTick();
  const unsubscribeLifecycle = lifecycle.subscribe(handleAvailabilityChange);
  const unsubscribeConnectivity = connectivity.subscribe(handleAvailabilityChange);
  refreshAppState();

  return () => {
    clearTimeout(tickTimer);
    unsubscribeLifecycle();
    unsubscribeConnectivity();
  };
}
