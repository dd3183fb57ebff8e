import type { DrawLayer } from "./camera-view";
import { createFruitStallBackdrop, drawBazaarBackdrop } from "./market-backdrops";
import { drawMenuScene } from "./menu-scene";
import { createMarketSign, createShelfLabel, type ShelfLabel } from "./printed-cards";
import { createShelfBackdrop, type ProductRow } from "./shelf-backdrop";

/** `layers` are drawn from back to front. */
export type SampleScene = { layers: DrawLayer[]; blurRadius?: number };

const YELLOW_PAPER = "#ffdc3f";
const WHITE_PAPER = "#f8f6f0";

const COFFEE_BAGS: ProductRow = {
  shape: "bag",
  variants: [
    ["#2f5d48", "#224435", "#2f5d48"],
    ["#b5462a", "#8a331e", "#b5462a"],
    ["#d9a441", "#b07f2a", "#5a3720"],
    ["#27435f", "#1b3046", "#27435f"],
  ],
};
const PRESERVE_JARS: ProductRow = {
  shape: "jar",
  variants: [
    ["#c9771a", "#d7b45a", "#a85a12"],
    ["#6e1420", "#d7b45a", "#a3202f"],
    ["#4a2814", "#b5362a", "#4a2814"],
  ],
};
const OIL_BOTTLES: ProductRow = {
  shape: "bottle",
  variants: [
    ["#a89a1c", "#22361c", "#4f6b26"],
    ["#39501c", "#c9a648", "#39501c"],
    ["#c7a522", "#7d231b", "#7d231b"],
  ],
};
const TEA_BOTTLES: ProductRow = {
  shape: "bottle",
  variants: [
    ["#b4560f", "#2f7a45", "#2f7a45"],
    ["#d08a1a", "#f0d24a", "#d9871a"],
    ["#8a2f10", "#c22d26", "#c22d26"],
  ],
};

const COFFEE_SHELF = createShelfBackdrop(COFFEE_BAGS, PRESERVE_JARS);
const TEA_SHELF = createShelfBackdrop(TEA_BOTTLES, COFFEE_BAGS);
const COFFEE_LABEL: ShelfLabel = {
  productName: "KOPI BALI BUBUK 200 G",
  price: { prefix: "Rp ", digits: "45.000", affixHeight: 0.5 },
  unitPrice: "Rp 22.500 / 100 g",
  paperColor: YELLOW_PAPER,
};

function createNarrowLabel(productName: string, digits: string, offsetX: number): DrawLayer {
  const price = { digits, suffix: "rb", affixHeight: 0.8 };
  return createShelfLabel({ productName, price, paperColor: WHITE_PAPER, width: 230, offsetX });
}

/** Keyed by file name. */
export const SAMPLE_SCENES: Record<string, SampleScene> = {
  "shelf-label": { layers: [COFFEE_SHELF, createShelfLabel(COFFEE_LABEL)] },
  rupiah: {
    layers: [
      TEA_SHELF,
      createShelfLabel({
        productName: "TEH MELATI 1 L",
        price: { prefix: "Rp ", digits: "15.000", affixHeight: 0.7 },
        paperColor: WHITE_PAPER,
      }),
    ],
  },
  ribu: {
    layers: [
      createFruitStallBackdrop({ hueRange: [24, 34], elongation: 1.04 }),
      createMarketSign({
        productName: "Jeruk Manis",
        price: { digits: "15", suffix: "rb" },
        faceName: "Rubik_600SemiBold",
        colors: { paper: "#202724", name: "#f3cf6b", price: "#f7f4ea" },
        angle: -0.035,
      }),
    ],
  },
  lira: {
    layers: [
      createShelfBackdrop(OIL_BOTTLES, PRESERVE_JARS),
      createShelfLabel({
        productName: "NATÜREL SIZMA ZEYTİNYAĞI 2 L",
        price: { digits: "1.299,90", suffix: " TL", affixHeight: 0.5 },
        unitPrice: "649,95 TL / L",
        paperColor: WHITE_PAPER,
        width: 490,
      }),
    ],
  },
  baht: {
    layers: [
      createFruitStallBackdrop({ hueRange: [40, 54], elongation: 1.4 }),
      createMarketSign({
        productName: "มะม่วงน้ำดอกไม้",
        price: { digits: "120.-" },
        faceName: "Prompt_600SemiBold",
        colors: { paper: WHITE_PAPER, name: "#23452f", price: "#c5231f" },
        angle: 0.03,
      }),
    ],
  },
  menu: { layers: [drawMenuScene] },
  "small-cents": {
    layers: [
      createShelfBackdrop(PRESERVE_JARS, OIL_BOTTLES),
      createShelfLabel({
        productName: "VİŞNE REÇELİ 380 G",
        price: { prefix: "₺", digits: "49", smallDigits: "90", smallDigitHeight: 0.55 },
        unitPrice: "131,32 TL / kg",
        paperColor: YELLOW_PAPER,
        width: 360,
      }),
    ],
  },
  "euro-sign": {
    layers: [
      drawBazaarBackdrop,
      createMarketSign({
        productName: "Mozaik Lamba",
        price: { prefix: "€", digits: "25" },
        faceName: "Domine_700Bold",
        colors: { paper: "#f3e6c8", name: "#8a3a1a", price: "#22303f" },
        angle: -0.02,
      }),
    ],
  },
  "two-prices": {
    layers: [
      TEA_SHELF,
      createNarrowLabel("TEH MELATI", "25", -140),
      createNarrowLabel("TEH MADU", "28", 126),
    ],
  },
  "cut-off": { layers: [COFFEE_SHELF, createShelfLabel({ ...COFFEE_LABEL, offsetX: 215 })] },
  blurred: { layers: [COFFEE_SHELF, createShelfLabel(COFFEE_LABEL)], blurRadius: 15 },
};
