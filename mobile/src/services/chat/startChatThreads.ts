import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import type { ChatThread } from "@tallyway/domain/model/chat";
import type { UserProfile } from "@tallyway/domain/model/users";
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type Unsubscribe,
} from "firebase/firestore";
import { useChatStore } from "../../store/chatStore";
import { useSessionStore } from "../../store/sessionStore";
import { useSyncStore } from "../../store/syncStore";
import { SubscriptionMap } from "../firebase/SubscriptionMap";
import { watchDocument, watchQuery, type WatchListener } from "../firebase/watch";

const MAX_UNANSWERED_THREAD_COUNT = 100;

function isChatLicensed(principalId: string | null): boolean {
  return (
    principalId === null || Boolean(useSessionStore.getState().principals[principalId]?.licence_flags.chat)
  );
}

function publishThreads(threads: ChatThread[]): void {
  useChatStore.setState({
    threads: threads
      .filter((thread) => isChatLicensed(thread.principal_id))
      .sort((left, right) => right.last_message_at.localeCompare(left.last_message_at)),
  });
}

function buildThreadQuery(firestore: Firestore, profile: UserProfile, threadLimit: number): Query {
  return profile.role === "stakeholder"
    ? query(
        collection(firestore, "chats"),
        where("principal_id", "==", profile.principal_id),
        orderBy("last_message_at", "desc"),
        limit(threadLimit),
      )
    : query(
        collection(firestore, "chats"),
        where("carrier_id", "==", profile.carrier_id),
        orderBy("last_message_at", "desc"),
        limit(threadLimit),
      );
}

/** Watches the threads that no dispatcher has read, so that newer threads cannot push them out of the list. */
function watchUnansweredThreads(profile: UserProfile, listener: WatchListener<ChatThread[]>): Unsubscribe {
  if (profile.role !== "dispatcher") return () => undefined;
  return watchQuery(
    (firestore) =>
      query(
        collection(firestore, "chats"),
        where("carrier_id", "==", profile.carrier_id),
        where("is_unread_by_dispatch", "==", true),
        limit(MAX_UNANSWERED_THREAD_COUNT),
      ),
    listener,
  );
}

function watchCompanyThreads(profile: UserProfile): Unsubscribe[] {
  let threads: ChatThread[] = [];
  let unansweredThreads: ChatThread[] = [];
  const publishAllThreads = (): void =>
    publishThreads([
      ...new Map([...unansweredThreads, ...threads].map((thread) => [thread.channel_id, thread])).values(),
    ]);
  const listeners = new SubscriptionMap((threadLimit) =>
    watchQuery<ChatThread>(
      (firestore) => buildThreadQuery(firestore, profile, Number(threadLimit)),
      ({ data }) => {
        threads = data ?? threads;
        publishAllThreads();
        useChatStore.setState({
          status: data ? "ready" : "unavailable",
          hasOlderThreads: threads.length === Number(threadLimit),
        });
      },
    ),
  );
  const updateListeners = (): void => {
    listeners.setKeys(
      isChatLicensed(profile.principal_id) ? [String(useChatStore.getState().threadLimit)] : [],
    );
    publishAllThreads();
  };
  updateListeners();
  return [
    watchUnansweredThreads(profile, ({ data }) => {
      unansweredThreads = data ?? unansweredThreads;
      publishAllThreads();
    }),
    useSessionStore.subscribe(updateListeners),
    useChatStore.subscribe((state, previousState) => {
      if (state.threadLimit !== previousState.threadLimit) updateListeners();
    }),
    () => listeners.setKeys([]),
  ];
}

/** The rules let a driver read threads only by id, so this follows the assigned transports. */
function watchDriverThreads(profile: UserProfile): Unsubscribe[] {
  const supportChannelId = getSupportChannelId(profile.id);
  const threadsById = new Map<string, ChatThread>();
  const deniedIds = new Set<string>();

  const listeners = new SubscriptionMap((channelId) => {
    const unsubscribe = watchDocument<ChatThread>(
      (firestore) => doc(firestore, "chats", channelId),
      ({ status, data }) => {
        if (status === "denied") deniedIds.add(channelId);
        if (data) publishThreads([...threadsById.set(channelId, data).values()]);
        if (channelId === supportChannelId)
          useChatStore.setState({ status: status === "ready" ? "ready" : "unavailable" });
      },
    );
    return () => {
      unsubscribe();
      deniedIds.delete(channelId);
      if (threadsById.delete(channelId)) publishThreads([...threadsById.values()]);
    };
  });
  const updateListeners = (): void => {
    // The thread of a queued scan is denied until its transport reaches the server.
    for (const channelId of deniedIds) listeners.removeKey(channelId);
    const transportIds = useSyncStore
      .getState()
      .assignedBundles.flatMap(({ transport }) =>
        isChatLicensed(transport.principal_id) ? transport.id : [],
      );
    listeners.setKeys([supportChannelId, ...transportIds]);
  };
  updateListeners();
  return [
    useSessionStore.subscribe(updateListeners),
    useSyncStore.subscribe((state, previousState) => {
      if (state.assignedBundles !== previousState.assignedBundles) updateListeners();
    }),
    () => listeners.setKeys([]),
  ];
}

/** Keeps `useChatStore` current for `profile` until the returned function is called. */
export function startChatThreads(profile: UserProfile): () => void {
  const stopFunctions =
    profile.role === "driver" ? watchDriverThreads(profile) : watchCompanyThreads(profile);
  return () => {
    for (const stop of stopFunctions) stop();
    useChatStore.setState(useChatStore.getInitialState());
  };
}
