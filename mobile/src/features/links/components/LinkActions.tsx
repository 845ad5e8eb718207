import { isLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import type { LinkKind } from "@tallyway/domain/callables/links";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/ui/Button";
import { useLicenceFlags, useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import DriverLinkSheet from "./DriverLinkSheet";
import TrackingLinkSheet from "./TrackingLinkSheet";

export default function LinkActions({ bundle }: { bundle: TransportBundle }): ReactNode {
  const { t } = useTranslation("links");
  const styles = useStyles();
  const { role } = useProfile();
  const { transport } = bundle;
  const flags = useLicenceFlags(transport.principal_id);
  const [openSheet, setOpenSheet] = useState<LinkKind | null>(null);
  // A closed transport's driver link stays valid for a while, so it must stay revocable.
  const offersDriverLink =
    role === "dispatcher" && (transport.is_open || isLinkDriverId(transport.driver_id));
  const offersTrackingLink = role !== "driver" && flags?.tracking;
  if (!offersDriverLink && !offersTrackingLink) return null;

  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View style={styles.buttons}>
      {offersDriverLink && (
        <Button
          variant="secondary"
          icon="link-outline"
          label={t("driver.title")}
          style={styles.button}
          onPress={() => setOpenSheet("driver")}
        />
      )}
      {offersTrackingLink && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t("tracking.title")}
          style={styles.button}
          onPress={() => setOpenSheet("tracking")}
        />
      )}
      {openSheet === "driver" && <DriverLinkSheet state={bundle} onClose={closeSheet} />}
      {openSheet === "tracking" && <TrackingLinkSheet state={bundle} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
}));
