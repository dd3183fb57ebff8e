import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { LegalDocument } from "@berapa/ui/legal/legal-document";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";

const SECTION_NAMES = ["camera", "journal", "rates", "purchases", "diagnostics"] as const;

export function PrivacyScreen(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  return (
    <LegalDocument
      title={t("legal.privacy.title")}
      subtitle={t("legal.privacy.subtitle")}
      sections={SECTION_NAMES.map((name) => t(`legal.privacy.${name}`, { returnObjects: true }))}
      onBack={router.back}
    />
  );
}
