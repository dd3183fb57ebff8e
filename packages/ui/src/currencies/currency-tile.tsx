import { getCurrencySymbol } from "@berapa/core/currencies/currency-table";
import type { ReactElement } from "react";
import { IconTile } from "../primitives/icon-tile";
import type { Tone } from "../theme/theme";

/** Symbols that IBM Plex Sans lacks: Armenian, Arabic, Bengali and Khmer ones, manat and lari. */
const UNSUPPORTED_SYMBOL = /[\u058f\u060b\u0621-\u064a\u09f3\u17db\u20bc\u20be]/;

type CurrencyTileProps = { currencyCode: string; tone?: Tone };

export function CurrencyTile({ currencyCode, tone }: CurrencyTileProps): ReactElement {
  const symbol = getCurrencySymbol(currencyCode);
  return <IconTile text={UNSUPPORTED_SYMBOL.test(symbol) ? currencyCode : symbol} tone={tone} />;
}
