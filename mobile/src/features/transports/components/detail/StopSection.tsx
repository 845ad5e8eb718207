import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getStopLines } from "@tallyway/domain/reports/quantities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Section from "../../../../components/ui/Section";
import PagedList from "../PagedList";
import StopCard from "./StopCard";

const INITIAL_STOP_COUNT = 8;

type Props = { bundle: TransportBundle };

export default function StopSection({ bundle: { transport, stops, lines } }: Props): ReactNode {
  const { t } = useTranslation("transports");
  return (
    <Section title={t("detail.stops")}>
      <PagedList
        items={stops}
        initialCount={INITIAL_STOP_COUNT}
        startIndex={stops.findIndex((stop) => stop.id === transport.next_stop_id)}
        renderItem={(stop) => (
          <StopCard key={stop.id} transport={transport} stop={stop} lines={getStopLines(lines, stop.id)} />
        )}
      />
    </Section>
  );
}
