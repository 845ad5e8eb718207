import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import DetailLine from "../../../components/ui/DetailLine";
import Section from "../../../components/ui/Section";
import EstimateBadge from "../../location/components/EstimateBadge";
import TransportCard from "../../transports/components/TransportCard";
import { MAX_RESULT_COUNT } from "../api";

type Props = { title: string; transports: Transport[] };

export default function TransportResults({ title, transports }: Props): ReactNode {
  const { t } = useTranslation("tracking");
  if (transports.length === 0) return null;
  return (
    <Section title={title}>
      {transports.map((transport) => (
        <TransportCard key={transport.id} transport={transport}>
          <DetailLine icon="business-outline" text={transport.carrier_name} />
          <EstimateBadge transport={transport} isCompact />
        </TransportCard>
      ))}
      {transports.length === MAX_RESULT_COUNT && (
        <AppText variant="small" color="secondaryText">
          {t("limited", { limit: MAX_RESULT_COUNT })}
        </AppText>
      )}
    </Section>
  );
}
