import type { Money } from "@berapa/core/money/money";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { MoneyText } from "../money/money-text";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { SPACE } from "../theme/tokens";

type PriceHeaderProps = { label: string; price: Money; onEdit(): void };

export function PriceHeader({ label, price, onEdit }: PriceHeaderProps): ReactElement {
  const t = useTranslate();
  return (
    <View style={styles.header}>
      <View accessible style={styles.price}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <MoneyText {...price} size="title" codePosition="before" />
      </View>
      <Button
        variant="text"
        size="compact"
        icon={PencilSimpleIcon}
        label={t("common.edit")}
        aria-label={t("result.editPrice")}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  price: { flex: 1 },
});
