export type SampleTag = {
  id: string;
  label: string;
  /** A 780×1688 camera view, written by `npm run sample-tags:render`. */
  image: number;
  /** The currency of the country in which the tag would be seen. */
  sourceCurrency: string;
};

/** The first tag is the default. */
export const SAMPLE_TAGS: readonly [SampleTag, ...SampleTag[]] = [
  {
    id: "shelf-label",
    label: "Rp 45.000",
    image: require("./shelf-label.jpg"),
    sourceCurrency: "IDR",
  },
  { id: "rupiah", label: "Rp 15.000", image: require("./rupiah.jpg"), sourceCurrency: "IDR" },
  { id: "ribu", label: "15rb", image: require("./ribu.jpg"), sourceCurrency: "IDR" },
  { id: "lira", label: "1.299,90 TL", image: require("./lira.jpg"), sourceCurrency: "TRY" },
  { id: "baht", label: "120.-", image: require("./baht.jpg"), sourceCurrency: "THB" },
  { id: "menu", label: "Menu", image: require("./menu.jpg"), sourceCurrency: "IDR" },
  { id: "small-cents", label: "₺49⁹⁰", image: require("./small-cents.jpg"), sourceCurrency: "TRY" },
  { id: "euro-sign", label: "€25", image: require("./euro-sign.jpg"), sourceCurrency: "TRY" },
  {
    id: "two-prices",
    label: "Two prices",
    image: require("./two-prices.jpg"),
    sourceCurrency: "IDR",
  },
  { id: "cut-off", label: "Cut off", image: require("./cut-off.jpg"), sourceCurrency: "IDR" },
  { id: "blurred", label: "Blurred", image: require("./blurred.jpg"), sourceCurrency: "IDR" },
];
