import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import type { UserProfile } from "@tallyway/domain/model/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { showToast } from "../../../components/feedback/toast";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import Button from "../../../components/ui/Button";
import IconButton from "../../../components/ui/IconButton";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsCompactLayout } from "../../../theme/useIsCompactLayout";
import { useMemberStatus } from "../hooks/useMemberStatus";
import Avatar from "./Avatar";

interface Props {
  member: UserProfile;
  isLastDispatcher?: boolean;
}

export default function MemberRow({ member, isLastDispatcher = false }: Props): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { changeStatus, isPending } = useMemberStatus(member);
  const isCompact = useIsCompactLayout();
  const isSelf = useProfile().id === member.id;
  const { display_name: name, phone, status } = member;

  const callMember = (phoneNumber: string): void => {
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, "")}`).catch(() =>
      showToast({ message: t("callFailed", { phone: phoneNumber }), tone: "warning" }),
    );
  };

  return (
    <View style={styles.row} role="group" aria-label={name}>
      <View style={styles.identity}>
        {!isCompact && <Avatar name={name} />}
        <View style={styles.text}>
          <View style={styles.nameLine}>
            <AppText variant="bodyStrong">{name}</AppText>
            {isSelf && <Badge label={t("you")} tone="accent" />}
            {status !== "active" && <Badge label={t(`common:role.${member.role}`)} />}
          </View>
          <AppText variant="small" color="secondaryText">
            {[member.email, phone].filter(Boolean).join(" · ")}
          </AppText>
          {isLastDispatcher && (
            <AppText variant="caption" color="secondaryText">
              {t("lastDispatcher")}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {status === "pending" && (
          <>
            <Button
              variant="text"
              label={t("decline.action")}
              accessibilityLabel={t("decline.label", { name })}
              isDisabled={isPending}
              onPress={() => void changeStatus("decline")}
            />
            <Button
              label={t("approve.action")}
              accessibilityLabel={t("approve.label", { name })}
              isLoading={isPending}
              onPress={() => void changeStatus("approve")}
            />
          </>
        )}
        {status === "blocked" && (
          <Button
            variant="secondary"
            label={t("restore.action")}
            accessibilityLabel={t("restore.label", { name })}
            isLoading={isPending}
            onPress={() => void changeStatus("restore")}
          />
        )}
        {status === "active" && !isSelf && (
          <>
            {phone ? (
              <IconButton icon="call-outline" label={t("call", { name })} onPress={() => callMember(phone)} />
            ) : null}
            <IconButton
              icon="chatbubble-outline"
              label={t("message", { name })}
              onPress={() => navigate("Chat", { channelId: getSupportChannelId(member.id) })}
            />
          </>
        )}
        {status === "active" && !isLastDispatcher && (
          <IconButton
            icon="ban-outline"
            label={t("block.label", { name })}
            isDisabled={isPending}
            onPress={() => void changeStatus("block")}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1 },
  nameLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs, marginLeft: "auto" },
}));
