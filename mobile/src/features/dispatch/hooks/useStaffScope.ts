import { useMemo } from "react";
import { useProfile } from "../../../store/sessionStore";
import type { StaffScope } from "../boardQuery";

/** The part of the profile that queries depend on; its identity survives other profile changes. */
export function useStaffScope(): StaffScope {
  const { role, carrier_id, principal_id } = useProfile();
  return useMemo(() => ({ role, carrier_id, principal_id }), [role, carrier_id, principal_id]);
}
