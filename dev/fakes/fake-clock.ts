import type { Clock } from "@berapa/client/device/device-services";

export type FakeClock = Clock & {
  setTime(isoTime: string): void;
  /** Sets the difference from the base clock. */
  setOffset(offsetMs: number): void;
  advanceTime(durationMs: number): void;
  /** Null restores the time zone of the base clock. */
  setTimeZone(timeZone: string | null): void;
};

export function createFixedClock(isoTime: string, timeZone: string): Clock {
  return { getCurrentTime: () => new Date(isoTime), getTimeZone: () => timeZone };
}

/** An adjustable clock that runs at the speed of `baseClock`. */
export function createFakeClock(baseClock: Clock): FakeClock {
  let currentOffsetMs = 0;
  let timeZoneOverride: string | null = null;

  return {
    getCurrentTime: () => new Date(baseClock.getCurrentTime().getTime() + currentOffsetMs),
    getTimeZone: () => timeZoneOverride ?? baseClock.getTimeZone(),
    setTime(isoTime) {
      currentOffsetMs = Date.parse(isoTime) - baseClock.getCurrentTime().getTime();
    },
    setOffset(offsetMs) {
      currentOffsetMs = offsetMs;
    },
    advanceTime(durationMs) {
      currentOffsetMs += durationMs;
    },
    setTimeZone(timeZone) {
      timeZoneOverride = timeZone;
    },
  };
}
