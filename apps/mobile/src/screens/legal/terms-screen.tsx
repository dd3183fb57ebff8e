import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { LegalDocument } from "@berapa/ui/legal/legal-document";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";

const SECTION_NAMES = ["estimates", "freePlan", "subscription", "cancelling", "journal"] as const;

export function TermsScreen(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  return (
    <LegalDocument
      title={t("legal.terms.title")}
      subtitle={t("legal.terms.subtitle")}
      sections={SECTION_NAMES.map((name) => t(`legal.terms.${name}`, { returnObjects: true }))}
      onBack={router.back}
    />
  );
}
