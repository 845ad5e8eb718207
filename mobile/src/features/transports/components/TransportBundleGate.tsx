import type { Feature, LicenceFlags } from "@tallyway/domain/model/companies";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import LoadingState from "../../../components/ui/LoadingState";
import { useTransportBundle } from "../../../hooks/useTransportBundle";
import BundleFallback from "./BundleFallback";

type Props = {
  transportId: string;
  title: string;
  /** The licence flag that the screen needs. */
  feature?: Feature;
  /** Keeps the loading state while the screen's other data, such as its draft, is pending. */
  isLoading?: boolean;
  children: (bundle: TransportBundle, flags: LicenceFlags) => ReactNode;
};

/** Renders `children` once the transport is loaded, and until then a screen that says why it is not. */
export default function TransportBundleGate({
  transportId,
  title,
  feature,
  isLoading,
  children,
}: Props): ReactNode {
  const { t } = useTranslation("common");
  const { status, bundle, flags, retryLoading } = useTransportBundle(transportId);
  const renderScreen = (content: ReactNode): ReactNode => <Screen title={title}>{content}</Screen>;

  if (status !== "ready") return renderScreen(<BundleFallback status={status} onRetry={retryLoading} />);
  if (feature && !flags[feature])
    return renderScreen(
      <EmptyState icon="lock-closed-outline" message={t("failureReason.feature_not_licensed")} />,
    );
  return isLoading ? renderScreen(<LoadingState />) : children(bundle, flags);
}
