import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "../drawing/random";
import { drawDefocused, TAG_CENTER, VIEW_BOX } from "./camera-view";
import { drawWood } from "./draw-wood";
import { drawPaper, printText, type TextStyle } from "./printed-cards";
import { fillBox } from "./shapes";

/** `y` is measured from the center of the framing box, which holds only the item at 0. */
const MENU_ITEMS = [
  { y: -230, name: "Gado-Gado", description: "Sayur, tahu, saus kacang", price: "32.000" },
  { y: 0, name: "Nasi Goreng", description: "Telur, ayam, kerupuk udang", price: "38.000" },
  { y: 230, name: "Sate Lilit", description: "Ikan, serai, sambal matah", price: "42.000" },
  { y: 460, name: "Soto Ayam", description: "Kuah kunyit, soun, jeruk nipis", price: "35.000" },
];
const TEXT_EDGE = 250;
const ACCENT_COLOR = "#2f5540";
/** The distance from the focal plane, in pixels of the page, that adds one pixel of blur. */
const DEPTH_OF_FIELD = 190;
const NAME: TextStyle = {
  faceName: "Domine_700Bold",
  digitHeight: 30,
  color: "#2b2118",
  alignment: "left",
};
const PRICE: TextStyle = { ...NAME, digitHeight: 36, color: "#9a3a1c", alignment: "right" };
const DESCRIPTION: TextStyle = {
  ...NAME,
  faceName: "IBMPlexSans_400Regular_Italic",
  digitHeight: 17,
  color: "#6b5d4c",
};
const TITLE: TextStyle = { ...NAME, digitHeight: 46, color: "#f6edd8", alignment: "center" };

/** A menu on a wooden table. */
export function drawMenuScene(context: SKRSContext2D, random: Random): void {
  drawDefocused(context, 2.5, (background) => drawWood(background, VIEW_BOX, random));
  context.translate(TAG_CENTER.x, TAG_CENTER.y);
  context.rotate(-0.03);
  drawPaper(context, [-325, -570, 650, 1220], "#f6edd8", 14);
  context.filter = "blur(2px)";
  fillBox(context, [-301, -546, 602, 180], ACCENT_COLOR, 4);
  printText(context, "Warung Melati", [0, -434], TITLE);
  for (const { y, name, description, price } of MENU_ITEMS) {
    context.filter = `blur(${Math.abs(y) / DEPTH_OF_FIELD}px)`;
    printText(context, name, [-TEXT_EDGE, y], NAME);
    printText(context, price, [TEXT_EDGE, y], PRICE);
    printText(context, description, [-TEXT_EDGE, y + 46], DESCRIPTION);
    fillBox(context, [-TEXT_EDGE, y + 122, 2 * TEXT_EDGE, 2], "#cdbd9c");
  }
}
