import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslate } from "../i18n/use-translate";
import { AppText } from "../primitives/app-text";
import { Button } from "../primitives/button";
import { SPACE } from "../theme/tokens";

type SubscriptionTermsProps = {
  /** False omits the renewal terms, because nothing is on offer. */
  hasPlans: boolean;
  isRestoring: boolean;
  onRestore(): void;
  onOpenTerms(): void;
  onOpenPrivacy(): void;
};

export function SubscriptionTerms({
  hasPlans,
  isRestoring,
  onRestore,
  onOpenTerms,
  onOpenPrivacy,
}: SubscriptionTermsProps): ReactElement {
  const t = useTranslate();
  const links = [
    { label: t("paywall.restore"), onPress: onRestore, isBusy: isRestoring },
    { label: t("legal.terms.title"), onPress: onOpenTerms },
    { label: t("legal.privacy.title"), onPress: onOpenPrivacy },
  ];
  return (
    <View style={styles.container}>
      {hasPlans && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("paywall.renewal")}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t("paywall.freePlan")}
      </AppText>
      <View style={styles.links}>
        {links.map((link) => (
          <Button key={link.label} variant="text" size="compact" style={styles.link} {...link} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xxs, paddingTop: SPACE.xs },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: SPACE.md,
  },
  link: { maxWidth: "100%" },
});
