import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getStopLines } from "@tallyway/domain/reports/quantities";
import { buildTimeline } from "@tallyway/domain/transports/timeline";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../../components/ui/Card";
import DetailLine from "../../../../components/ui/DetailLine";
import Notice from "../../../../components/ui/Notice";
import Section from "../../../../components/ui/Section";
import { useProfile } from "../../../../store/sessionStore";
import ProofSection from "../detail/ProofSection";
import TimelineSection from "../detail/TimelineSection";
import LineList from "../LineList";
import StopActions from "./StopActions";
import StopFactsCard from "./StopFactsCard";

type Props = { bundle: TransportBundle; flags: LicenceFlags; stop: Stop };

export default function StopDetailContent({ bundle, flags, stop }: Props): ReactNode {
  const { transport } = bundle;
  const { t } = useTranslation("transports");
  const profile = useProfile();
  const lines = getStopLines(bundle.lines, stop.id);
  const entries = useMemo(
    () => buildTimeline(bundle).filter((entry) => entry.stop?.id === stop.id),
    [bundle, stop.id],
  );

  return (
    <>
      <StopFactsCard transport={transport} stop={stop} />
      {stop.instructions !== null && (
        <Notice tone="info" title={t("stop.instructions")} message={stop.instructions} />
      )}
      {canReportOnTransport(profile, transport) && (
        <StopActions transport={transport} stop={stop} flags={flags} />
      )}
      <Section title={t("lines.title")}>
        <Card>
          {lines.length > 0 ? (
            <LineList lines={lines} />
          ) : (
            <DetailLine icon="cube-outline" text={t("lines.empty")} />
          )}
        </Card>
      </Section>
      <ProofSection entries={entries} transport={transport} flags={flags} />
      {entries.length > 0 && <TimelineSection entries={entries} flags={flags} />}
    </>
  );
}
