import {
  listLinksCallable,
  revokeLinkCallable,
  type LinkKind,
  type LinkSummary,
} from "@tallyway/domain/callables/links";
import type { TransportState } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useSWR from "swr";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import { useFormat } from "../../../i18n/useFormat";
import { callServer } from "../../../services/firebase/callServer";
import { createStyleHook } from "../../../theme/createStyleHook";
import { describeServerError } from "../../dispatch/describeServerError";
import { useServerAction } from "../../dispatch/hooks/useServerAction";
import { useStopOptions } from "../../dispatch/hooks/useStopOptions";

export default function LinkList({ kind, state }: { kind: LinkKind; state: TransportState }): ReactNode {
  const { t } = useTranslation(["links", "common"]);
  const styles = useStyles();
  const { formatDate, formatDateTime } = useFormat();
  const stopOptions = useStopOptions(state.stops);
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  const transport_id = state.transport.id;
  const { data, error, mutate } = useSWR(
    ["links", transport_id],
    () => callServer(listLinksCallable, { transport_id }),
    {
      // Reopening the sheet right after creating a link must list that link.
      dedupingInterval: 0,
    },
  );
  const links = data?.links.filter((link) => link.kind === kind);

  const getName = (link: LinkSummary): string =>
    link.driver_name ??
    stopOptions.find(({ value }) => value === link.stop_id)?.label ??
    t("tracking.allStops");

  async function revokeLink(link: LinkSummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("revokeTitle"),
      message: t(`${kind}.revokeMessage`),
      confirmLabel: t("revoke"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      await callServer(revokeLinkCallable, { transport_id, link_id: link.id });
      await mutate();
    });
  }

  return (
    <Section title={t("active")}>
      {error !== undefined && (
        <Notice
          tone="danger"
          message={describeServerError(error)}
          actionLabel={t("common:actions.retry")}
          onAction={() => mutate()}
        />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {!links && error === undefined && <LoadingState />}
      {links?.length === 0 && <AppText color="secondaryText">{t("empty")}</AppText>}
      {links?.map((link) => (
        <View key={link.id} style={styles.row}>
          <View style={styles.texts}>
            <AppText>{getName(link)}</AppText>
            <AppText variant="small" color="secondaryText">
              {t("validity", {
                created: formatDateTime(link.created_at),
                expires: formatDate(link.expires_at),
              })}
            </AppText>
          </View>
          <Button
            variant="secondary"
            label={t("revoke")}
            accessibilityLabel={t("common:labelledValue", { label: t("revoke"), value: getName(link) })}
            isDisabled={isPending}
            onPress={() => revokeLink(link)}
          />
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  texts: { flexGrow: 1, flexBasis: "50%" },
}));
