import { parseRateResponse } from "@berapa/core/rates/parse-rate-response";
import axios from "axios";
import type { Clock } from "../device/device-services";
import type { RateSource } from "./rate-source";

const DEFAULT_TIMEOUT_MS = 10_000;

type HttpRateSourceOptions = { url: string; clock: Clock; timeoutMs?: number };

export function createHttpRateSource({
  url,
  clock,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpRateSourceOptions): RateSource {
  return {
    isRemote: true,
    async fetchLatest() {
      const response = await axios.get<unknown>(url, { timeout: timeoutMs });
      return parseRateResponse(response.data, clock.getCurrentTime().toISOString());
    },
  };
}
