import { isAssignedDriver } from "@tallyway/domain/access/visibility";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { NextAction } from "@tallyway/domain/transports/nextAction";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";
import { useStopPrompt } from "../../location/hooks/useStopPrompt";
import RejectSheet from "../../reports/components/RejectSheet";
import { useQuickReport } from "../hooks/useQuickReport";
import { useStopLabels } from "../hooks/useStopLabels";

type Props = {
  bundle: TransportBundle;
  action: NextAction;
  /** Offers Reject beside Accept. */
  canReject?: boolean;
};

/** The one action that advances a transport, and the prompt for a detected arrival or departure. */
export default function NextActionBar({ bundle, action, canReject }: Props): ReactNode {
  const { transport, stops } = bundle;
  const { t } = useTranslation("transports");
  const { formatTime } = useFormat();
  const { getStopName } = useStopLabels();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isDriver = isAssignedDriver(useProfile(), transport);
  const { reportEvent, isBusy, errorMessage } = useQuickReport(transport);
  const [isRejecting, setIsRejecting] = useState(false);
  const prompt = useStopPrompt(bundle);
  const promptStop = stops.find((stop) => stop.id === prompt?.stopId);
  const isPromptMainAction =
    prompt?.type === "arrived" && action.type === "arrive" && action.stop.id === prompt.stopId;
  const promptText = prompt ? t(`prompt.${prompt.type}`, { time: formatTime(prompt.detectedAt) }) : "";

  function confirmPrompt(): void {
    if (prompt)
      reportEvent({ type: prompt.type, stop_id: prompt.stopId, is_detected: true }, prompt.detectedAt);
  }

  function getMainButton(): { label: string; icon: IconName; onPress: () => void } {
    if (action.type === "accept") {
      return {
        label: t("actions.accept"),
        icon: "checkmark-circle",
        onPress: () => reportEvent({ type: "accepted" }),
      };
    }
    if (isPromptMainAction) return { label: promptText, icon: "location", onPress: confirmPrompt };
    const params = { transportId: transport.id, stopId: action.stop.id };
    if (action.type === "arrive") {
      // A dispatcher takes the form, which asks for the actual time.
      const onPress = (): void =>
        isDriver
          ? reportEvent({ type: "arrived", stop_id: params.stopId })
          : navigation.navigate("ReportEvent", params);
      return { label: t(isDriver ? "actions.arrive" : "actions.arriveOnBehalf"), icon: "location", onPress };
    }
    const label =
      action.type === "add_proof" ? t("actions.addProof") : t(`actions.handover.${action.stop.kind}`);
    return { label, icon: "create", onPress: () => navigation.navigate("Proof", params) };
  }

  const hasReject = canReject === true && action.type === "accept";
  return (
    <View style={styles.bar}>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {prompt && promptStop && !isPromptMainAction && (
        <Notice
          tone="info"
          icon="location-outline"
          title={promptText}
          message={getStopName(promptStop)}
          actionLabel={t("prompt.confirm")}
          onAction={confirmPrompt}
          onDismiss={prompt.dismissPrompt}
        />
      )}
      <View style={styles.buttons}>
        {hasReject && (
          <Button
            variant="secondary"
            label={t("actions.reject")}
            onPress={() => setIsRejecting(true)}
            style={styles.sideButton}
          />
        )}
        <Button
          variant={isDriver ? "main" : "secondary"}
          isDisabled={isBusy}
          style={styles.mainButton}
          {...getMainButton()}
        />
      </View>
      {isPromptMainAction && (
        <Button variant="text" label={t("prompt.dismiss")} onPress={prompt.dismissPrompt} />
      )}
      {hasReject && (
        <RejectSheet transport={transport} isVisible={isRejecting} onClose={() => setIsRejecting(false)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  sideButton: { flexGrow: 1 },
  mainButton: { flexGrow: 3, flexShrink: 1 },
}));
