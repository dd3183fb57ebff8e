import { convertAtMarketRate } from "@berapa/core/money/convert-amount";
import type { RateSet } from "@berapa/core/rates/rate-set";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { G, Line, Rect, Text, TSpan } from "react-native-svg";
import { MoneyText } from "../money/money-text";
import { FrameCorners } from "../scan/frame-corners";
import { createThemedStyles } from "../theme/create-themed-styles";
import { useTheme } from "../theme/theme";
import { RADIUS, SPACE } from "../theme/tokens";
import { FONT_FAMILIES } from "../theme/typography";

// Printed as a shop would print them, so they are not translated.
const RUPIAH_TAG = {
  productName: "KOPI BALI BUBUK 200 G",
  symbol: "Rp",
  digits: "45.000",
  price: { amount: "45000", currencyCode: "IDR" },
};
const LIRA_TAG = {
  productName: "TÜRK KAHVESİ 250 G",
  symbol: "₺",
  digits: "189,90",
  price: { amount: "189.90", currencyCode: "TRY" },
};

/** In a shorter window, the full size would push the currency rows out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 780;
const VIEW_BOX = "0 0 290 150";
const FRAME_BOX = { x: 2, y: 2, width: 286, height: 146 };
const BARCODE_DASH_LENGTHS = [2, 1, 1, 2, 3, 1, 1, 1, 2, 2, 1, 3, 3, 1];

type TagIllustrationProps = { homeCurrency: string; rateSet: RateSet | null };

/** A foreign price tag in the framing box, and its real value in `homeCurrency`. */
export function TagIllustration({ homeCurrency, rateSet }: TagIllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const tag = homeCurrency === RUPIAH_TAG.price.currencyCode ? LIRA_TAG : RUPIAH_TAG;
  const homeAmount = convertAtMarketRate(tag.price, homeCurrency, rateSet);

  return (
    <View aria-hidden style={[styles.card, isCompact && styles.compactCard]}>
      <View style={isCompact ? styles.compactDrawing : styles.drawing}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <FrameCorners box={FRAME_BOX} color={colors.brandFrame} />
          <G transform="rotate(-2 145 75)" fill={colors.brandTagText}>
            <Rect x={29} y={27} width={232} height={96} rx={5} fill={colors.brandTag} />
            <Text x={43} y={47} fontSize={11} fontFamily={FONT_FAMILIES.latin.semibold}>
              {tag.productName}
            </Text>
            <Text x={43} y={92} fontSize={43} fontFamily={FONT_FAMILIES.latin.bold}>
              <TSpan fontSize={21}>{tag.symbol}</TSpan>
              <TSpan dx={9}>{tag.digits}</TSpan>
            </Text>
            <Line
              x1={43}
              x2={133}
              y1={108}
              y2={108}
              stroke={colors.brandTagText}
              strokeWidth={12}
              strokeDasharray={BARCODE_DASH_LENGTHS}
            />
          </G>
        </Svg>
      </View>
      {homeAmount !== null && (
        <View style={styles.conversion}>
          <MoneyText
            amount={homeAmount}
            currencyCode={homeCurrency}
            size={isCompact ? "subtitle" : "title"}
            weight="semibold"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    maxHeight: 340,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.cardGap,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.brandBackground,
  },
  compactCard: { maxHeight: 200, flexDirection: "row", gap: SPACE.md, padding: SPACE.md },
  drawing: { alignSelf: "stretch", height: 150 },
  compactDrawing: { flexGrow: 1, flexBasis: 120, height: 100 },
  conversion: {
    flexShrink: 1,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
