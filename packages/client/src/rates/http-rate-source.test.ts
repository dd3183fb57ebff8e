import { once } from "node:events";
import { createServer } from "node:http";
import { TEST_RATE_SET } from "@berapa/test/support/create-test-entry";
import { createSeededServices, loadTestStores } from "@berapa/test/support/test-stores";
import { describe, expect, it, onTestFinished } from "vitest";
import { createHttpRateSource } from "./http-rate-source";
import { refreshRates } from "./refresh-rates";

const NEWER_BODY = '{"base": "EUR", "date": "2027-01-10", "rates": {"USD": 1.5}}';

/** Refreshes a cache of TEST_RATE_SET from a loopback server. */
async function refreshFromServer(handleRequest, timeoutMs) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}/latest`;
  const services = await createSeededServices();
  const stores = await loadTestStores({
    ...services,
    rateSource: createHttpRateSource({ url, clock: services.clock, timeoutMs }),
  });
  return { outcome: await refreshRates(stores), rateSet: stores.rateSet.getState().value };
}

function createResponder(statusCode, body) {
  return (_request, response) => response.writeHead(statusCode).end(body);
}

describe("refreshing from the HTTP rate source", () => {
  it.each([NEWER_BODY, '{"date": "2027-01-10", "eur": {"usd": 1.5}}'])(
    "caches %s",
    async (body) => {
      expect(await refreshFromServer(createResponder(200, body))).toEqual({
        outcome: "updated",
        rateSet: {
          base: "EUR",
          date: "2027-01-10",
          fetchedAt: "2027-01-09T12:00:00.000Z",
          rates: { USD: 1.5 },
        },
      });
    },
  );

  it.each([
    ["status 403", 403, NEWER_BODY],
    ["status 500", 500, NEWER_BODY],
    ["HTML with status 200", 200, "<html><body>Hotel Wi-Fi login</body></html>"],
    ["an error object with status 200", 200, '{"success": false, "error": {"code": 104}}'],
    ["a zero rate", 200, NEWER_BODY.replace("1.5", "0")],
  ])("keeps the cache after %s", async (_name, statusCode, body) => {
    expect(await refreshFromServer(createResponder(statusCode, body))).toEqual({
      outcome: "failed",
      rateSet: TEST_RATE_SET,
    });
  });

  it("keeps the cache after a timeout", async () => {
    expect(await refreshFromServer(() => undefined, 50)).toEqual({
      outcome: "failed",
      rateSet: TEST_RATE_SET,
    });
  });

  it("keeps the cache when the response has an older date", async () => {
    const olderBody = NEWER_BODY.replace("2027-01-10", "2027-01-08");
    expect(await refreshFromServer(createResponder(200, olderBody))).toEqual({
      outcome: "alreadyNewest",
      rateSet: TEST_RATE_SET,
    });
  });
});
