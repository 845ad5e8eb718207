import type { Role } from "@tallyway/domain/model/users";
import type helpTexts from "../../i18n/locales/en/help.json";

type TopicId = keyof typeof helpTexts.topics;

interface HelpSection {
  id: keyof typeof helpTexts.sections;
  roles: readonly Role[];
  topicIds: readonly TopicId[];
}

export interface HelpTopic {
  id: TopicId;
  title: string;
  body: string;
}

/** In display order. */
export const HELP_SECTIONS: readonly HelpSection[] = [
  { id: "transports", roles: ["driver"], topicIds: ["accept", "scan", "changes", "navigate"] },
  {
    id: "stops",
    roles: ["driver"],
    topicIds: [
      "finish_stop",
      "no_signer",
      "quantities",
      "report_incident",
      "delay",
      "failed_stop",
      "stop_order",
      "after_completion",
    ],
  },
  {
    id: "signal",
    roles: ["driver"],
    topicIds: ["offline", "refused_report", "location_sharing", "no_position", "arrival_prompt"],
  },
  {
    id: "dispatch",
    roles: ["dispatcher"],
    topicIds: [
      "attention",
      "assign",
      "team",
      "create",
      "import",
      "on_behalf",
      "failed_reports",
      "driver_link",
    ],
  },
  {
    id: "tracking",
    roles: ["dispatcher", "stakeholder"],
    topicIds: [
      "search",
      "fleet_map",
      "estimate",
      "proof_documents",
      "export",
      "tracking_link",
      "integration",
    ],
  },
  {
    id: "figures",
    roles: ["dispatcher", "stakeholder"],
    topicIds: ["on_time", "in_full", "incidents", "waiting_time"],
  },
  {
    id: "general",
    roles: ["driver", "dispatcher", "stakeholder"],
    topicIds: ["register", "password", "statuses", "chat", "missing_function", "preferences", "own_data"],
  },
  {
    id: "fields",
    roles: ["driver", "dispatcher", "stakeholder"],
    topicIds: [
      "field_reference",
      "field_window",
      "field_event_type",
      "field_note",
      "field_incident",
      "field_new_arrival",
      "field_quantity",
      "field_reason",
      "field_signer",
      "field_signature",
      "field_photos",
    ],
  },
];
