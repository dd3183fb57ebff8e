import { writeFileSync } from "node:fs";
import { parseRateResponse } from "@berapa/core/rates/parse-rate-response";
import rateResponse from "@fawazahmed0/currency-api/v1/currencies/eur.json";

const OUTPUT_FILE = new URL(
  "../../packages/client/src/rates/rate-snapshot.generated.json",
  import.meta.url,
);

const rateSet = parseRateResponse(rateResponse, new Date().toISOString());
writeFileSync(OUTPUT_FILE, `${JSON.stringify(rateSet, null, 2)}\n`);
console.log(`Wrote ${Object.keys(rateSet.rates).length} rates dated ${rateSet.date}`);
