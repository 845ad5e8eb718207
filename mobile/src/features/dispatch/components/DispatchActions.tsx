import type { TransportBundle } from "@tallyway/domain/model/transports";
import { listDueAttentionItems } from "@tallyway/domain/transports/attention";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/ui/Button";
import MenuRow from "../../../components/ui/MenuRow";
import RowGroup from "../../../components/ui/RowGroup";
import { useNow } from "../../../components/useNow";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useLicenceFlags, useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { findEditRestriction } from "../../editor/editRestriction";
import LinkActions from "../../links/components/LinkActions";
import AssignSheet from "./AssignSheet";
import CancelTransportSheet from "./CancelTransportSheet";
import FailedReportsSheet from "./FailedReportsSheet";
import ReopenStopSheet from "./ReopenStopSheet";
import StopPinSheet from "./StopPinSheet";
import TransportAttentionEntry from "./TransportAttentionEntry";

const CLOCK_INTERVAL_MS = 30_000;

type SheetName = "assign" | "reopen" | "pin" | "reports" | "cancel";

/** What staff can do with a transport, and what about it needs a dispatcher's attention. */
export default function DispatchActions({ bundle }: { bundle: TransportBundle }): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { transport, stops } = bundle;
  const flags = useLicenceFlags(transport.principal_id);
  const now = useNow(CLOCK_INTERVAL_MS);
  const isDispatcher = useProfile().role === "dispatcher";
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!isDispatcher || !flags) return <LinkActions bundle={bundle} />;

  const closeSheet = (): void => setOpenSheet(null);
  // The Assign driver button already stands for `unassigned`.
  const attentionItems = listDueAttentionItems(transport, now).filter(({ kind }) => kind !== "unassigned");
  const canReopen =
    ["in_progress", "completed"].includes(transport.status) && stops.some(({ status }) => status !== "open");

  return (
    <View style={styles.container}>
      {attentionItems.length > 0 && (
        <RowGroup>
          {attentionItems.map((item) => (
            <TransportAttentionEntry key={item.kind} transport={transport} item={item} />
          ))}
        </RowGroup>
      )}
      <View style={styles.buttons}>
        {transport.is_open && (
          <Button
            variant={transport.driver_id ? "secondary" : "primary"}
            icon="person-add-outline"
            label={t(transport.driver_id ? "actions.reassign" : "actions.assign")}
            style={styles.button}
            onPress={() => setOpenSheet("assign")}
          />
        )}
        {findEditRestriction(transport, flags) === null && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t("actions.edit")}
            style={styles.button}
            onPress={() => navigate("EditTransport", { transportId: transport.id })}
          />
        )}
        <Button
          variant="secondary"
          icon={isMenuOpen ? "chevron-up" : "chevron-down"}
          label={t("actions.more")}
          style={styles.button}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
        />
      </View>
      {isMenuOpen && (
        <RowGroup>
          {canReopen && (
            <MenuRow
              icon="arrow-undo-outline"
              label={t("actions.reopen")}
              onPress={() => setOpenSheet("reopen")}
            />
          )}
          {flags.map && transport.is_open && (
            <MenuRow
              icon="location-outline"
              label={t("actions.setPin")}
              onPress={() => setOpenSheet("pin")}
            />
          )}
          <MenuRow
            icon="cloud-offline-outline"
            label={t("attention.topics.failed_reports")}
            badgeCount={transport.failed_report_count}
            onPress={() => setOpenSheet("reports")}
          />
          {transport.is_open && transport.managed_by === "carrier" && (
            <MenuRow
              icon="close-circle-outline"
              tone="danger"
              label={t("actions.cancel")}
              onPress={() => setOpenSheet("cancel")}
            />
          )}
        </RowGroup>
      )}
      <LinkActions bundle={bundle} />
      {openSheet === "assign" && <AssignSheet transports={[transport]} onClose={closeSheet} />}
      {openSheet === "reopen" && <ReopenStopSheet state={bundle} onClose={closeSheet} />}
      {openSheet === "pin" && <StopPinSheet state={bundle} onClose={closeSheet} />}
      {openSheet === "cancel" && <CancelTransportSheet transport={transport} onClose={closeSheet} />}
      {openSheet === "reports" && (
        <FailedReportsSheet transportId={transport.id} reference={transport.reference} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: { gap: spacing.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
}));
