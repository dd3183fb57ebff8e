import { getLogger } from "@logtape/logtape";

export const LOG_CATEGORY = "berapa";

const MAX_STACK_FRAME_COUNT = 5;

/** Leaves out `error.message`, which can quote an amount, a note or recognized text. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  const stackFrames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  const errorCode = "code" in error && typeof error.code === "string" ? ` ${error.code}` : "";
  return [`${error.name}${errorCode}`, ...stackFrames.slice(0, MAX_STACK_FRAME_COUNT)].join("\n");
}

/** `event` must be fixed text that holds no user data. */
export function logError(event: string, error: unknown): void {
  getLogger(LOG_CATEGORY).error("{event}: {cause}", { event, cause: describeError(error) });
}
