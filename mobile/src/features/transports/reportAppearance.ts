import type { EventType, IncidentType } from "@tallyway/domain/model/reports";
import type { IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";

export interface ReportAppearance {
  icon: IconName;
  tone: Tone;
}

export const EVENT_APPEARANCE: Record<EventType, ReportAppearance> = {
  accepted: { icon: "thumbs-up-outline", tone: "info" },
  rejected: { icon: "close", tone: "danger" },
  cancelled: { icon: "ban-outline", tone: "danger" },
  arrived: { icon: "location-outline", tone: "info" },
  loaded: { icon: "cube-outline", tone: "info" },
  pickup: { icon: "arrow-up-circle-outline", tone: "success" },
  delivery: { icon: "arrow-down-circle-outline", tone: "success" },
  departed: { icon: "exit-outline", tone: "info" },
  deviation: { icon: "swap-vertical", tone: "warning" },
  position: { icon: "locate-outline", tone: "neutral" },
  stop_reopened: { icon: "refresh", tone: "warning" },
};

export const INCIDENT_APPEARANCE: Record<IncidentType, ReportAppearance> = {
  damage: { icon: "warning-outline", tone: "danger" },
  delay: { icon: "time-outline", tone: "warning" },
  refused: { icon: "hand-left-outline", tone: "danger" },
  other: { icon: "alert-circle-outline", tone: "danger" },
};

export const PROOF_APPEARANCE: ReportAppearance = { icon: "create-outline", tone: "success" };
