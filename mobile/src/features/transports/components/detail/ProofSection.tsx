import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Transport } from "@tallyway/domain/model/transports";
import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../../components/ui/AppText";
import Button from "../../../../components/ui/Button";
import Card from "../../../../components/ui/Card";
import DetailLine from "../../../../components/ui/DetailLine";
import Section from "../../../../components/ui/Section";
import { useFormat } from "../../../../i18n/useFormat";
import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { useProfile } from "../../../../store/sessionStore";
import AttachmentGallery from "../../../photos/components/AttachmentGallery";
import { useStopLabels } from "../../hooks/useStopLabels";
import PagedList from "../PagedList";

const INITIAL_PROOF_COUNT = 4;

type Props = { entries: TimelineEntry[]; transport: Transport; flags: LicenceFlags };

/** The proofs among `entries`, newest first, with signature, photos, documents and summary. */
export default function ProofSection({ entries, transport, flags }: Props): ReactNode {
  const { t } = useTranslation(["transports", "common"]);
  const { formatDateTime } = useFormat();
  const { getStopOption } = useStopLabels();
  const navigation = useAppNavigation();
  const canAddDocuments = canReportOnTransport(useProfile(), transport) && flags.proof;
  const proofEntries = entries.filter((entry) => entry.kind === "proof").reverse();
  if (proofEntries.length === 0) return null;

  return (
    <Section title={t("proofs.title")}>
      <PagedList
        items={proofEntries}
        initialCount={INITIAL_PROOF_COUNT}
        renderItem={({ document: proof, stop, attachments }) => (
          <Card key={proof.id} accessibilityLabel={t(`common:proofKind.${proof.kind}`)}>
            <AppText variant="rowTitle">{t(`common:proofKind.${proof.kind}`)}</AppText>
            {stop && <DetailLine icon="location-outline" text={getStopOption(stop).label} />}
            <DetailLine
              icon="create-outline"
              color="text"
              text={t("proofs.signer", {
                name: proof.signer_name,
                role: t(`common:signerRole.${proof.signer_role}`),
              })}
            />
            <DetailLine icon="time-outline" text={formatDateTime(proof.signed_at, stop?.time_zone)} />
            {proof.remarks !== null && (
              <DetailLine icon="chatbox-ellipses-outline" color="text" text={proof.remarks} />
            )}
            <AttachmentGallery attachments={attachments} />
            {canAddDocuments && (
              <Button
                variant="secondary"
                icon="attach"
                label={t("proofs.addDocuments")}
                onPress={() =>
                  navigation.navigate("ProofDocuments", { transportId: transport.id, proofId: proof.id })
                }
              />
            )}
          </Card>
        )}
      />
    </Section>
  );
}
