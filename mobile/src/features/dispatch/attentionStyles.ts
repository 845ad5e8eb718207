import type { IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";
import type { AttentionTopic } from "./boardFilters";

export const ATTENTION_STYLES: Record<AttentionTopic, { icon: IconName; tone: Tone }> = {
  failed_reports: { icon: "cloud-offline-outline", tone: "danger" },
  open_incidents: { icon: "warning-outline", tone: "danger" },
  overdue: { icon: "alarm-outline", tone: "danger" },
  waiting_exceeded: { icon: "hourglass-outline", tone: "warning" },
  unassigned: { icon: "person-add-outline", tone: "warning" },
  not_accepted: { icon: "help-circle-outline", tone: "warning" },
  proof_missing: { icon: "create-outline", tone: "warning" },
  deviations: { icon: "cube-outline", tone: "warning" },
  change_unseen: { icon: "eye-off-outline", tone: "info" },
  duplicate: { icon: "copy-outline", tone: "info" },
  position_stale: { icon: "locate-outline", tone: "info" },
  unread_chats: { icon: "chatbubble-outline", tone: "info" },
  pending_users: { icon: "people-outline", tone: "info" },
};
