import { isAssignedDriver } from "@tallyway/domain/access/visibility";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { buildTimeline } from "@tallyway/domain/transports/timeline";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Section from "../../../../components/ui/Section";
import { useProfile } from "../../../../store/sessionStore";
import { createStyleHook } from "../../../../theme/createStyleHook";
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
};

export default function TransportDetailContent({
  bundle,
  flags,
  isReferenceHidden,
  children,
}: Props): ReactNode {
  const { transport } = bundle;
  const { t } = useTranslation("transports");
  const styles = useStyles();
  const isDriver = isAssignedDriver(useProfile(), transport);
  const timeline = useMemo(() => buildTimeline(bundle), [bundle]);
  const scanPages = bundle.attachments.filter((attachment) => attachment.kind === "scan");

  return (
    <View style={styles.content}>
      {isDriver && <ChangeNotice transport={transport} />}
      <StatusCard bundle={bundle} isReferenceHidden={isReferenceHidden} />
      {isDriver && flags.incidents && <DelayOffer bundle={bundle} />}
      {children}
      <TransportActions transport={transport} flags={flags} />
      {isDriver && flags.gps && transport.is_open && <LocationNotice />}
      <StopSection bundle={bundle} />
      <MiniMap bundle={bundle} />
      <ProofSection entries={timeline} transport={transport} flags={flags} />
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
