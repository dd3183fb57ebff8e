import { writeFileSync } from "node:fs";
import { LANGUAGE_CODES } from "@berapa/core/settings/language";
import { LATIN_SYMBOLS } from "./latin-symbols";
import {
  getDefaultLocale,
  readCurrencyLabels,
  readMinorUnitCounts,
  readNumberSymbols,
  readRegionCurrencies,
  readRegionNames,
} from "./read-cldr";

const OUTPUT_DIRECTORY = new URL("../../packages/core/src/currencies/", import.meta.url);

const regionCurrencies = readRegionCurrencies();
const regionCodes = [...regionCurrencies.keys()].sort();
const currencyCodes = [...new Set([...regionCurrencies.values()].flat())].sort();

/**
 * A national currency takes the locale of its issuer, whose region code starts the currency code.
 * Otherwise Ecuador's style would make "$1.250" 1,250 USD in the United States too.
 */
function getCurrencyLocales(currencyCode: string): string[] {
  const tenderRegionCodes = regionCodes.filter((regionCode) =>
    regionCurrencies.get(regionCode)?.includes(currencyCode),
  );
  const issuerCode = tenderRegionCodes.find(
    (regionCode) => regionCode !== "EU" && currencyCode.startsWith(regionCode),
  );
  return (issuerCode ? [issuerCode] : tenderRegionCodes).map(getDefaultLocale);
}

/** Removes direction marks and the abbreviation dot, and narrows full-width forms. */
function normalizeSymbol(symbol: string): string {
  return symbol
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\.$/, "");
}

/** Local symbols first, then the international one: "$", "A$". */
function getSymbols(currencyCode: string): string[] {
  const cldrSymbols = [...getCurrencyLocales(currencyCode), "en"].flatMap((locale) => {
    const labels = readCurrencyLabels(currencyCode, locale);
    return [labels.symbol, labels["symbol-alt-narrow"]];
  });
  const symbols = [LATIN_SYMBOLS[currencyCode], ...cldrSymbols]
    .map((symbol) => normalizeSymbol(symbol ?? ""))
    .filter((symbol) => symbol !== "" && symbol !== currencyCode);
  return [...new Set(symbols)];
}

/** Each style is the group mark followed by the decimal mark. */
function getSeparatorStyles(currencyCode: string): string[] {
  const styles = getCurrencyLocales(currencyCode).map((locale) => {
    const symbols = readNumberSymbols(locale);
    const groupMark = (symbols.currencyGroup ?? symbols.group).replace(/\s/, " ");
    return groupMark + (symbols.currencyDecimal ?? symbols.decimal);
  });
  return [...new Set(styles)];
}

function getName(currencyCode: string, languageCode: string): string {
  const labels = readCurrencyLabels(currencyCode, languageCode);
  // The singular is in sentence case ("Thai baht"); displayName is in title case.
  const name = labels["displayName-count-one"] ?? labels.displayName ?? getName(currencyCode, "en");
  return name.charAt(0).toLocaleUpperCase(languageCode) + name.slice(1);
}

function mapLanguages<Value>(getValue: (languageCode: string) => Value): Record<string, Value> {
  return Object.fromEntries(
    LANGUAGE_CODES.map((languageCode) => [languageCode, getValue(languageCode)]),
  );
}

/** One record per line, so that a CLDR update gives a readable diff. */
function writeTable(tableName: string, records: [string, unknown][]): void {
  const fileName = `${tableName}.generated.json`;
  const lines = records.map(([key, value]) => `  "${key}": ${JSON.stringify(value)}`);
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), `{\n${lines.join(",\n")}\n}\n`);
  console.log(`${fileName}: ${records.length} records`);
}

writeTable(
  "currencies",
  currencyCodes.map((code) => [
    code,
    { symbols: getSymbols(code), separatorStyles: getSeparatorStyles(code) },
  ]),
);
writeTable("minor-units", readMinorUnitCounts());
writeTable("region-currencies", [...regionCurrencies]);
writeTable(
  "currency-names",
  currencyCodes.map((code) => [code, mapLanguages((language) => getName(code, language))]),
);
writeTable(
  "region-names",
  regionCodes.map((code) => [code, mapLanguages((language) => readRegionNames(code, language))]),
);
