/** One instant with the wall-clock date (`YYYY-MM-DD`) and time (`HH:mm`) where it occurred. */
export type LocalTimestamp = { instant: string; localDate: string; localTime: string };

/** Android can report a zone such as "GMT+07:00", which `Intl` does not accept. */
const FIXED_OFFSET_PATTERN = /^GMT([+-]\d\d:\d\d)$/;

/** Takes `timeZone` explicitly because Hermes's `Date` can keep the zone that it started in. */
export function createLocalTimestamp(time: Date, timeZone: string): LocalTimestamp {
  const fixedOffset = FIXED_OFFSET_PATTERN.exec(timeZone)?.[1];
  const offsetMs = fixedOffset ? -Date.parse(`1970-01-01T00:00:00${fixedOffset}`) : 0;
  const formattedTime = new Intl.DateTimeFormat("en-US", {
    timeZone: fixedOffset ? "UTC" : timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  }).format(time.getTime() + offsetMs);
  const [month, day, year, hour, minute] = formattedTime.split(/\D+/);
  return {
    instant: time.toISOString(),
    localDate: `${year}-${month}-${day}`,
    // Hermes on Android requests the 1-24 hour symbol for "h23", which ICU does not always replace.
    localTime: `${hour === "24" ? "00" : hour}:${minute}`,
  };
}
