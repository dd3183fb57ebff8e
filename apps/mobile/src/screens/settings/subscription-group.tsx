import { useEntitlement, useIsPro } from "@berapa/client/billing/entitlement-status";
import { useTranslate } from "@berapa/ui/i18n/use-translate";
import { BillingDialog } from "@berapa/ui/paywall/billing-dialog";
import { ListGroup } from "@berapa/ui/primitives/list-group";
import { ListRow } from "@berapa/ui/primitives/list-row";
import { useRouter } from "expo-router";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { SealCheckIcon } from "phosphor-react-native/src/icons/SealCheck";
import { StorefrontIcon } from "phosphor-react-native/src/icons/Storefront";
import type { ReactElement } from "react";
import { useBillingRequests } from "../paywall/use-billing-requests";
import { ActivePlanRow } from "./active-plan-row";

export function SubscriptionGroup(): ReactElement {
  const router = useRouter();
  const t = useTranslate();
  const isPro = useIsPro();
  const entitlement = useEntitlement();
  const billing = useBillingRequests();
  return (
    <>
      <ListGroup>
        {isPro && entitlement !== null ? (
          <ActivePlanRow entitlement={entitlement} />
        ) : (
          <ListRow
            icon={SealCheckIcon}
            title={t("paywall.title")}
            subtitle={t("settings.subscription.free")}
            onPress={() => router.navigate("/paywall")}
          />
        )}
        <ListRow
          icon={ArrowCounterClockwiseIcon}
          title={t("paywall.restore")}
          subtitle={t("settings.subscription.restoreSubtitle")}
          accessory={billing.pendingRequest === "restore" ? "spinner" : "chevron"}
          onPress={billing.requestRestore}
        />
        {/* Also for free users: a subscription whose payment failed is repaired in the store. */}
        <ListRow
          icon={StorefrontIcon}
          title={t("settings.subscription.manage")}
          subtitle={t("settings.subscription.manageSubtitle")}
          accessory={billing.pendingRequest === "manage" ? "spinner" : "chevron"}
          onPress={billing.requestManagement}
        />
      </ListGroup>
      {billing.notice && <BillingDialog notice={billing.notice} onClose={billing.dismissNotice} />}
    </>
  );
}
