import type { Principal } from "@tallyway/domain/model/companies";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import LoadingState from "../../../components/ui/LoadingState";
import { useDraft } from "../../../hooks/useDraft";
import { useTransportBundle } from "../../../hooks/useTransportBundle";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useSessionStore } from "../../../store/sessionStore";
import OrderEditor from "../components/OrderEditor";
import { findEditRestriction } from "../editRestriction";
import type { OrderDraft } from "../hooks/useOrderEditor";
import { buildOrderValues, createStopValues, type OrderValues } from "../orderForm";
import { getDeviceTimeZone } from "../timeZones";

function createEmptyOrder(principals: Principal[]): OrderValues {
  const principal = principals.length === 1 ? principals[0] : undefined;
  const timeZone = principal?.time_zone ?? getDeviceTimeZone();
  return {
    principal_id: principal?.id ?? "",
    reference: "",
    stops: [createStopValues("pickup", timeZone), createStopValues("delivery", timeZone)],
  };
}

/** Renders the editor once the draft and the companies are loaded. A null `bundle` is a new transport. */
function DraftLoader({ title, bundle }: { title: string; bundle: TransportBundle | null }): ReactNode {
  const { t } = useTranslation("editor");
  const carrier = useSessionStore((state) => state.carrier);
  const principalsById = useSessionStore((state) => state.principals);
  const draft = useDraft<OrderDraft | null>(`order/${bundle?.transport.id ?? "new"}`, null);
  if (!draft.isLoaded || !carrier?.principal_ids.every((id) => id in principalsById)) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  const principals = Object.values(principalsById).filter((principal) =>
    bundle ? principal.id === bundle.transport.principal_id : principal.licence_flags.digital_intake,
  );
  if (principals.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="lock-closed-outline" message={t("restrictions.notLicensed")} />
      </Screen>
    );
  }
  return (
    <OrderEditor
      title={title}
      carrierId={carrier.id}
      principals={principals}
      stored={bundle}
      storedValues={bundle ? buildOrderValues(bundle) : createEmptyOrder(principals)}
      scanPages={(bundle?.attachments ?? [])
        .filter(({ kind }) => kind === "scan")
        .sort((left, right) => left.created_at.localeCompare(right.created_at) || left.seq - right.seq)}
      draft={draft.value}
      saveDraft={draft.setValue}
      clearDraft={draft.clearDraft}
    />
  );
}

function TransportLoader({ transportId }: { transportId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const { status, bundle, flags, retryLoading } = useTransportBundle(transportId);
  const restriction = status === "ready" ? findEditRestriction(bundle.transport, flags) : null;
  if (status === "ready" && restriction === null)
    return <DraftLoader title={t("editTitle")} bundle={bundle} />;
  return (
    <Screen title={t("editTitle")}>
      {status === "loading" && <LoadingState />}
      {status === "unavailable" && <ErrorState onRetry={retryLoading} />}
      {status === "not_found" && <EmptyState icon="search-outline" message={t("notFound")} />}
      {restriction && <EmptyState icon="lock-closed-outline" message={t(`restrictions.${restriction}`)} />}
    </Screen>
  );
}

export default function EditTransportScreen(): ReactNode {
  const { t } = useTranslation("editor");
  const transportId = useRouteParams("EditTransport")?.transportId;
  return transportId ? (
    <TransportLoader key={transportId} transportId={transportId} />
  ) : (
    <DraftLoader title={t("newTitle")} bundle={null} />
  );
}
