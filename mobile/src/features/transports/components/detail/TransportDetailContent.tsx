import { isAssignedDriver } from "@tallyway/domain/access/visibility";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { buildTimeline } from "@tallyway/domain/transports/timeline";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Section from "../../../../components/ui/Section";
import { useProfile } from "../../../../store/sessionStore";
import { createStyleHook } from "../../../../theme/createStyleHook";
import TransportReportButton from "../../../exports/components/TransportReportButton";
import LocationNotice from "../../../location/components/LocationNotice";
import MiniMap from "../../../map/components/MiniMap";
import AttachmentGallery from "../../../photos/components/AttachmentGallery";
import DelayOffer from "../DelayOffer";
import ChangeNotice from "./ChangeNotice";
import ProofSection from "./ProofSection";
import StatusCard from "./StatusCard";
import StopSection from "./StopSection";
import TimelineSection from "./TimelineSection";
import TransportActions from "./TransportActions";

type Props = {
  bundle: TransportBundle;
  flags: LicenceFlags;
  /** Set where the screen's title is the reference. */
  isReferenceHidden?: boolean;
  /** Shown below the status card. */
  children?: ReactNode;
  /** Shown below the stops, where no footer holds it. */
  nextAction?: ReactNode;
};

export default function TransportDetailContent({
  bundle,
  flags,
  isReferenceHidden,
  children,
  nextAction,
}: Props): ReactNode {
  const { transport } = bundle;
  const { t } = useTranslation("transports");
  const styles = useStyles();
  const profile = useProfile();
  const isDriver = isAssignedDriver(profile, transport);
  // Fixed at mount: moving the section when the transport closes would unmount an open file viewer.
  const [areProofsFirst] = useState(!transport.is_open);
  // The timeline grows with every report, so it renders after the status and the confirmation of a save.
  const deferredBundle = useDeferredValue(bundle);
  const timeline = useMemo(() => buildTimeline(deferredBundle), [deferredBundle]);
  const scanPages = bundle.attachments.filter((attachment) => attachment.kind === "scan");
  const proofs = (
    <>
      <ProofSection entries={timeline} transport={transport} flags={flags} />
      {profile.role !== "driver" && <TransportReportButton transport={transport} />}
    </>
  );

  return (
    <View style={styles.content}>
      {isDriver && <ChangeNotice transport={transport} />}
      <StatusCard bundle={bundle} isReferenceHidden={isReferenceHidden} />
      {isDriver && flags.incidents && <DelayOffer bundle={bundle} />}
      {children}
      <TransportActions transport={transport} flags={flags} />
      {isDriver && flags.gps && transport.is_open && <LocationNotice />}
      {areProofsFirst && proofs}
      <StopSection bundle={bundle} />
      {nextAction}
      <MiniMap bundle={bundle} />
      {!areProofsFirst && proofs}
      {scanPages.length > 0 && (
        <Section title={t("detail.scanPages")}>
          <AttachmentGallery attachments={scanPages} />
        </Section>
      )}
      <TimelineSection entries={timeline} flags={flags} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ content: { gap: spacing.lg } }));
