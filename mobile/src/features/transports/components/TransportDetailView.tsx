import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getNextAction } from "@tallyway/domain/transports/nextAction";
import type { ReactNode } from "react";
import { useTransportBundle } from "../../../hooks/useTransportBundle";
import { useProfile } from "../../../store/sessionStore";
import BundleFallback from "./BundleFallback";
import TransportDetailContent from "./detail/TransportDetailContent";
import TransportNextAction from "./detail/TransportNextAction";

type Props = {
  transportId: string;
  /** Renders further actions below the status card. */
  renderActions?: (bundle: TransportBundle) => ReactNode;
};

/** The whole detail for any role, without a screen frame or a scroll view. */
export default function TransportDetailView({ transportId, renderActions }: Props): ReactNode {
  const profile = useProfile();
  const { status, bundle, flags, retryLoading } = useTransportBundle(transportId);
  if (status !== "ready") return <BundleFallback status={status} onRetry={retryLoading} />;
  const action = canReportOnTransport(profile, bundle.transport) ? getNextAction(bundle, flags) : null;
  return (
    <TransportDetailContent
      key={bundle.transport.id}
      bundle={bundle}
      flags={flags}
      nextAction={action && <TransportNextAction bundle={bundle} action={action} />}
    >
      {renderActions?.(bundle)}
    </TransportDetailContent>
  );
}
