import { listCarriersCallable } from "@tallyway/domain/callables/companies";
import useSWR from "swr";
import { callServer } from "../../../services/firebase/callServer";
import { useProfile, useSessionStore } from "../../../store/sessionStore";

export interface Counterparties {
  /** The URL parameter that filters by one of `companies`. */
  paramName: "principal" | "carrier";
  /** Sorted by name; undefined until loaded. */
  companies: { id: string; name: string }[] | undefined;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** A dispatcher's principals, or a stakeholder's carriers, which load once `isEnabled`. */
export function useCounterparties(isEnabled = true): Counterparties {
  const { role, principal_id: principalId } = useProfile();
  const principals = useSessionStore((state) => state.principals);
  const isStakeholder = role === "stakeholder";
  const carrierList = useSWR(isStakeholder && isEnabled ? ["carriers", principalId] : null, () =>
    callServer(listCarriersCallable, {}),
  );
  const companies = isStakeholder ? carrierList.data?.carriers : Object.values(principals);
  return {
    paramName: isStakeholder ? "carrier" : "principal",
    companies: companies && [...companies].sort((left, right) => left.name.localeCompare(right.name)),
    hasFailed: carrierList.error !== undefined,
    retryLoading: () => void carrierList.mutate(),
  };
}
