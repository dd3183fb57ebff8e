import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { EmptyState, type EmptyStateProps } from "@berapa/ui/states/empty-state";
import { useRouter } from "expo-router";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import type { ReactElement } from "react";

/** An empty state whose button opens Scan. */
export function ScanPrompt(
  props: Pick<EmptyStateProps, "icon" | "title" | "message">,
): ReactElement {
  const t = useTranslate();
  const router = useRouter();
  return (
    <EmptyState
      {...props}
      primaryAction={{
        label: t("entry.scanPrice"),
        icon: ScanIcon,
        onPress: () => router.navigate("/"),
      }}
    />
  );
}
