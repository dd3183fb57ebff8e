import { UnknownRouteView } from "@berapa/ui/recovery/recovery-views";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";

export function UnknownRouteScreen(): ReactElement {
  const router = useRouter();
  return <UnknownRouteView onOpenScan={() => router.replace("/")} />;
}
