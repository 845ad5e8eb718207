import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import type { UserProfile } from "@tallyway/domain/model/users";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useProfile } from "../../../store/sessionStore";
import { watchUser } from "../api";
import Conversation from "./Conversation";

export default function SupportChat({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation("chat");
  const profile = useProfile();
  const isOwner = profile.id === ownerId;
  const subscribe = useCallback(
    (listener: WatchListener<UserProfile | null>) => watchUser(ownerId, listener),
    [ownerId],
  );
  const owner = useSubscription(isOwner ? null : subscribe).data;
  return (
    <Conversation
      allowsPhotos
      channelId={getSupportChannelId(ownerId)}
      title={isOwner ? t("dispatch") : (owner?.display_name ?? t("title"))}
      audience={t(isOwner ? "audience.ownSupport" : "audience.otherSupport", {
        carrier: profile.company_name,
      })}
    />
  );
}
