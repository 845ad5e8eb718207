import type { ComponentType } from "react";
import RegisterScreen from "../features/auth/screens/RegisterScreen";
import ResetPasswordScreen from "../features/auth/screens/ResetPasswordScreen";
import ChatListScreen from "../features/chat/screens/ChatListScreen";
import ChatScreen from "../features/chat/screens/ChatScreen";
import DiagnosticsScreen from "../features/diagnostics/screens/DiagnosticsScreen";
import BoardScreen from "../features/dispatch/screens/BoardScreen";
import EditTransportScreen from "../features/editor/screens/EditTransportScreen";
import HelpScreen from "../features/help/screens/HelpScreen";
import ImportTransportsScreen from "../features/imports/screens/ImportTransportsScreen";
import TransportMapScreen from "../features/map/screens/TransportMapScreen";
import FleetMapScreen from "../features/map/screens/FleetMapScreen";
import OverviewScreen from "../features/overview/screens/OverviewScreen";
import ProofScreen from "../features/proof/screens/ProofScreen";
import ProofDocumentsScreen from "../features/proof/screens/ProofDocumentsScreen";
import ReportEventScreen from "../features/reports/screens/ReportEventScreen";
import ReportIncidentScreen from "../features/reports/screens/ReportIncidentScreen";
import CorrectVolumesScreen from "../features/reports/screens/CorrectVolumesScreen";
import ScanDocumentScreen from "../features/scan/screens/ScanDocumentScreen";
import SettingsScreen from "../features/settings/screens/SettingsScreen";
import PrivacyScreen from "../features/settings/screens/PrivacyScreen";
import TeamScreen from "../features/team/screens/TeamScreen";
import TrackingScreen from "../features/tracking/screens/TrackingScreen";
import TransportsScreen from "../features/transports/screens/TransportsScreen";
import TransportDetailScreen from "../features/transports/screens/TransportDetailScreen";
import StopDetailScreen from "../features/transports/screens/StopDetailScreen";
import type { RouteDefinition } from "./routeTypes";

/** Screens take no props. */
export const ACCOUNT_SCREENS: Partial<Record<RouteDefinition["name"], ComponentType>> = {
  Register: RegisterScreen,
  ResetPassword: ResetPasswordScreen,
  Help: HelpScreen,
  Chats: ChatListScreen,
  Chat: ChatScreen,
  Diagnostics: DiagnosticsScreen,
  Board: BoardScreen,
  EditTransport: EditTransportScreen,
  ImportTransports: ImportTransportsScreen,
  TransportMap: TransportMapScreen,
  FleetMap: FleetMapScreen,
  Overview: OverviewScreen,
  Proof: ProofScreen,
  ProofDocuments: ProofDocumentsScreen,
  ReportEvent: ReportEventScreen,
  ReportIncident: ReportIncidentScreen,
  CorrectVolumes: CorrectVolumesScreen,
  ScanDocument: ScanDocumentScreen,
  Settings: SettingsScreen,
  Privacy: PrivacyScreen,
  Team: TeamScreen,
  Tracking: TrackingScreen,
  Transports: TransportsScreen,
  TransportDetail: TransportDetailScreen,
  StopDetail: StopDetailScreen,
};
