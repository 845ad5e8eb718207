import type { UserProfile } from "@tallyway/domain/model/users";
import { useCallback, useMemo } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useProfile } from "../../../store/sessionStore";
import { watchTeam } from "../api";

interface Team {
  /** Sorted by name; undefined until loaded. */
  members: UserProfile[] | undefined;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Watches the users of the dispatcher's carrier while `isEnabled`. */
export function useTeam(isEnabled = true): Team {
  const carrierId = useProfile().carrier_id;
  const subscribe = useCallback(
    (listener: WatchListener<UserProfile[]>) => watchTeam(carrierId, listener),
    [carrierId],
  );
  const { data, status, retryLoading } = useSubscription(isEnabled ? subscribe : null);
  const members = useMemo(
    () => data && [...data].sort((left, right) => left.display_name.localeCompare(right.display_name)),
    [data],
  );
  return { members, hasFailed: status !== "loading" && status !== "ready", retryLoading };
}
