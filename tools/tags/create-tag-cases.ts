import { createRandom, type Random } from "./drawing/random";
import { type Market, pickMarket } from "./markets";
import type { PrintedPrice } from "./printed-price";
import type { TagColors, TagDescription, TagOptions } from "./tag-description";

export const TAG_SETS = ["clear", "degraded"] as const;

export type TagSet = (typeof TAG_SETS)[number];

export type TagCase = {
  id: string;
  tag: TagOptions;
  sourceCurrency: string;
  /** The printed price. A degraded tag may be rejected, but must never give another price. */
  expected: { amount: string; currency: string };
};

type TagKind = "shelf" | "sign" | "menu" | "receipt";

const TAG_KINDS: TagKind[] = ["shelf", "shelf", "shelf", "sign", "menu", "receipt"];
const FACE_NAMES = [
  "BarlowCondensed_600SemiBold",
  "BarlowCondensed_700Bold_Italic",
  "Domine_700Bold",
  "IBMPlexSans_400Regular",
  "IBMPlexSans_700Bold",
  "Prompt_500Medium",
  "Prompt_700Bold",
  "Rubik_500Medium",
  "Rubik_800ExtraBold",
];
const LABEL_COLORS: TagColors[] = [
  { text: "#1c1c1a", label: "#f7f5ef", surroundings: "#8d8a82" },
  { text: "#1f1d12", label: "#ffdf3d", surroundings: "#c9c6bd" },
  { text: "#c3161c", label: "#ffffff", surroundings: "#4a4038" },
  { text: "#23262a", label: "#b9bcb6", surroundings: "#e8e8e4" },
  { text: "#ffffff", label: "#c3161c", surroundings: "#d8d2c4" },
  { text: "#f4f0e4", label: "#22262a", surroundings: "#6b4c30" },
];
const RECEIPT_COLORS: TagColors = { text: "#30323c", label: "#efede8", surroundings: "#efede8" };

/** Returns the same cases for the same arguments. Pass a case's `tag` to `renderTag`. */
export function createTagCases(tagSet: TagSet, caseCount: number, seed: number): TagCase[] {
  const random = createRandom(seed);
  return Array.from({ length: caseCount }, (_, index) => {
    const id = `${tagSet}-${seed}-${String(index + 1).padStart(3, "0")}`;
    const tagCase = createClearCase(id, random);
    const defect = tagSet === "degraded" ? pickDefect(tagCase.tag.price, random) : {};
    return { ...tagCase, tag: { ...tagCase.tag, ...defect } };
  });
}

function createClearCase(id: string, random: Random): TagCase {
  const market = pickMarket(random);
  const tagKind = random.pickItem(TAG_KINDS);
  const { amount, price } = pickPrice(market, tagKind, random);
  const hasMark = [price.prefix, price.suffix].some((affix) => affix?.includes(market.mark));
  const hasOtherSource = hasMark && random.getBoolean(0.3);
  return {
    id,
    tag: {
      price,
      faceName: random.pickItem(FACE_NAMES),
      colors: random.pickItem(LABEL_COLORS),
      tiltDegrees: random.getNumber(-1, 1) * random.pickItem([3, 3, 15]),
      exposure: random.getBoolean(0.2) ? random.getNumber(0.3, 0.6) : 1,
      seed: random.getInteger(1, 1_000_000),
      ...pickLayout(tagKind, market, amount, random),
    },
    sourceCurrency: hasOtherSource ? random.pickItem(["IDR", "THB", "TRY"]) : market.currency,
    expected: { amount: String(amount), currency: market.currency },
  };
}

function pickPrice(
  market: Market,
  tagKind: TagKind,
  random: Random,
): { amount: number; price: PrintedPrice } {
  const { increment, printPrice } = random.pickItem(market.styles);
  const [minAmount, maxAmount] = market.amountRange;
  const unroundedAmount = minAmount * (maxAmount / minAmount) ** random.getNumber(0, 1);
  const hundredths = Math.round((unroundedAmount * 100) / increment) * increment;
  const whole = Math.floor(hundredths / 100).toLocaleString(market.locale);
  const cents = String(hundredths % 100).padStart(2, "0");
  const amount = hundredths / 100;
  const price = printPrice({ whole, cents });
  if (tagKind === "receipt") {
    // A receipt printer has one glyph size.
    return price.smallDigits ? pickPrice(market, tagKind, random) : { amount, price };
  }
  return {
    amount,
    price: {
      ...price,
      affixHeight: random.getBoolean(0.6) ? 1 : random.getNumber(0.5, 0.8),
      smallDigitHeight: random.getNumber(0.42, 0.65),
      smallDigitPosition: random.getBoolean(0.75) ? "raised" : "baseline",
    },
  };
}

function pickLayout(
  tagKind: TagKind,
  market: Market,
  amount: number,
  random: Random,
): Partial<TagDescription> {
  function formatMultiple(minFactor: number, maxFactor: number): string {
    const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
    return (amount * random.getNumber(minFactor, maxFactor)).toLocaleString(market.locale, {
      minimumFractionDigits,
      maximumFractionDigits: minimumFractionDigits,
    });
  }

  switch (tagKind) {
    case "shelf":
      return {
        productName: random.pickItem(market.productNames),
        oldPrice: random.getBoolean(0.3) ? formatMultiple(1.15, 1.6) : null,
        unitPrice: random.getBoolean(0.6) ? `${market.mark}${formatMultiple(2, 5)}/kg` : null,
        hasBarcode: true,
        digitHeightRatio: random.getNumber(0.16, 0.3),
      };
    case "sign":
      return { digitHeightRatio: random.getNumber(0.1, 0.75) };
    case "menu":
      return {
        leadingText: random.pickItem(market.menuItems),
        digitHeightRatio: random.getNumber(0.1, 0.16),
      };
    case "receipt":
      return {
        leadingText: "TOTAL",
        faceName: random.pickItem(["SpaceMono_400Regular", "SpaceMono_700Bold"]),
        colors: RECEIPT_COLORS,
        isDotMatrix: true,
        digitHeightRatio: random.getNumber(0.1, 0.16),
      };
  }
}

function pickDefect(price: PrintedPrice, random: Random): Partial<TagDescription> {
  if (random.getBoolean(0.5)) {
    return { blurRatio: random.getNumber(0.07, 0.24) };
  }
  const digitCount = `${price.digits}${price.smallDigits ?? ""}`.replace(/\D/g, "").length;
  const hiddenDigitCount = random.getInteger(0, Math.floor((digitCount - 1) / 2));
  return { cutOff: { edge: random.pickItem(["left", "right"] as const), hiddenDigitCount } };
}
