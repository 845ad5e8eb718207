import type { Principal } from "@tallyway/domain/model/companies";
import type { Language } from "@tallyway/domain/model/languages";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import type { ReportImage } from "../loadReportImages";
import type { ReportTexts } from "../reportTexts";

/** Everything that the layout needs, so that it does no I/O. */
export interface ReportModel extends ReportTexts {
  language: Language;
  principal: Principal;
  bundle: TransportBundle;
  timeline: TimelineEntry[];
  /** By attachment id. */
  images: Map<string, ReportImage>;
  now: string;
}
