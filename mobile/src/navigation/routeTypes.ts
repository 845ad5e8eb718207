import type { IncidentType } from "@tallyway/domain/model/reports";
import type { Role } from "@tallyway/domain/model/users";

type TransportParams = { transportId: string };
type StopParams = TransportParams & { stopId: string };

/** Board filters. All are strings, because they round-trip through the URL. */
export type BoardParams = Partial<
  Record<
    "view" | "search" | "status" | "driver" | "principal" | "carrier" | "from" | "to" | "figure" | "selected",
    string
  >
>;

export type TabParams = {
  Transports: undefined;
  Board: BoardParams | undefined;
  Tracking: { reference?: string } | undefined;
  FleetMap: undefined;
  Overview: Pick<BoardParams, "from" | "to" | "principal" | "carrier"> | undefined;
  Team: undefined;
  Chats: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Register: { code?: string } | undefined;
  ResetPassword: undefined;
  AwaitingApproval: undefined;
  Help: { topic?: string } | undefined;
  Privacy: undefined;
  Diagnostics: undefined;
  TransportDetail: TransportParams;
  StopDetail: StopParams;
  ReportEvent: TransportParams & { stopId?: string };
  ReportIncident: TransportParams & {
    stopId?: string;
    type?: IncidentType;
    newEta?: string;
    failsStop?: "true";
  };
  CorrectVolumes: StopParams;
  Proof: StopParams;
  ProofDocuments: TransportParams & { proofId: string };
  ScanDocument: undefined;
  TransportMap: TransportParams;
  Chat: { channelId: string };
  EditTransport: Partial<TransportParams> | undefined;
  ImportTransports: undefined;
};

/** A feature lists its routes in its `routes.ts`; the navigators and the URL mapping are built from these. */
export interface RouteDefinition {
  name: keyof TabParams | keyof StackParams;
  /** URL pattern, such as `transports/:transportId`. */
  path: string;
  /** `visitor` is signed out; `applicant` is signed in without an active profile. */
  audiences: readonly (Role | "visitor" | "applicant")[];
}
