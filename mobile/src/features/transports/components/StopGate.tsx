import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import TransportBundleGate from "./TransportBundleGate";

type Props = Omit<ComponentProps<typeof TransportBundleGate>, "children"> & {
  stopId: string;
  children: (bundle: TransportBundle, flags: LicenceFlags, stop: Stop) => ReactNode;
};

/** A `TransportBundleGate` for one stop, which the order can lose while its screen is open. */
export default function StopGate({ stopId, children, ...gateProps }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const navigation = useAppNavigation();
  const { title, transportId } = gateProps;
  return (
    <TransportBundleGate {...gateProps}>
      {(bundle, flags) => {
        const stop = bundle.stops.find((candidate) => candidate.id === stopId);
        if (stop) return children(bundle, flags, stop);
        return (
          <Screen title={title}>
            <EmptyState
              icon="location-outline"
              message={t("stop.notFound")}
              actionLabel={t("actions.openTransport")}
              onAction={() => navigation.popTo("TransportDetail", { transportId })}
            />
          </Screen>
        );
      }}
    </TransportBundleGate>
  );
}
