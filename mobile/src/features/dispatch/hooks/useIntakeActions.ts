import type { Feature } from "@tallyway/domain/model/companies";
import { useSessionStore, useProfile } from "../../../store/sessionStore";
import type { IconName } from "../../../theme/icons";

export interface IntakeAction {
  route: "ImportTransports" | "ScanDocument" | "EditTransport";
  icon: IconName;
  feature: Feature;
}

const INTAKE_ACTIONS: IntakeAction[] = [
  { route: "EditTransport", icon: "add", feature: "digital_intake" },
  { route: "ScanDocument", icon: "scan-outline", feature: "scan_intake" },
  { route: "ImportTransports", icon: "cloud-upload-outline", feature: "digital_intake" },
];

/** The ways to add a transport that at least one of a dispatcher's principals has licensed. */
export function useIntakeActions(): IntakeAction[] {
  const isDispatcher = useProfile().role === "dispatcher";
  const principals = Object.values(useSessionStore((state) => state.principals));
  return INTAKE_ACTIONS.filter(
    ({ feature }) => isDispatcher && principals.some((principal) => principal.licence_flags[feature]),
  );
}
