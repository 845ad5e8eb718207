import { getSupportUserId } from "@tallyway/domain/access/chatAccess";
import { idSchema } from "@tallyway/domain/model/common";
import type { ReactElement } from "react";
import { useRouteParams } from "../../../navigation/useRouteParams";
import SupportChat from "../components/SupportChat";
import TransportChat from "../components/TransportChat";

export default function ChatScreen(): ReactElement {
  const { channelId } = useRouteParams("Chat");
  const ownerId = idSchema.safeParse(getSupportUserId(channelId)).data;
  return ownerId ? (
    <SupportChat key={channelId} ownerId={ownerId} />
  ) : (
    <TransportChat key={channelId} transportId={channelId} />
  );
}
