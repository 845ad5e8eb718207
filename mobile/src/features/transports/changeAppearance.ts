import type { ReportAppearance } from "./reportAppearance";
import type { TransportChange } from "./transportChanges";

export const CHANGE_APPEARANCE: Record<TransportChange["type"], ReportAppearance> = {
  assigned: { icon: "sparkles-outline", tone: "info" },
  stops_changed: { icon: "git-compare-outline", tone: "warning" },
  cancelled: { icon: "ban-outline", tone: "danger" },
  unassigned: { icon: "person-remove-outline", tone: "warning" },
};
