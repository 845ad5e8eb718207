import { LIMITS } from "../limits";
import { selectPositionStamp } from "../reports/positionStamp";
import type { ReportFile, ReportInput } from "../reports/reportInput";
import { isActiveStatus } from "../transports/nextAction";
import {
  keepDialog,
  moveToStep,
  type ChatPost,
  type ConversationResult,
  type ConversationState,
} from "./conversationState";
import { buildUnsentDraft, listDraftPhotos } from "./drafts";
import { getCurrentDialog } from "./getPrompt";
import { forwardUnconfirmedText, handleText } from "./handleText";
import { canReportIncident, startIncident } from "./incidentFlow";
import type { Message } from "./messages";
import { recordReport } from "./recordReport";
import { runAction } from "./runAction";
import { createText } from "./texts";

type MessageOfKind<Kind> = Extract<Message, { kind: Kind }>;

function listReportedPhotos(input: ReportInput | undefined): ReportFile[] {
  if (!input || !("photos" in input)) return [];
  const documents = input.kind === "handover" ? input.signature?.documents : undefined;
  return [...(input.photos ?? []), ...(documents ?? [])];
}

function createPhotoPost(photo: ReportFile): ChatPost {
  return { text: "", remote_key: photo.remote_key ?? null };
}

function declineFile(state: ConversationState): ConversationResult {
  return { ...keepDialog(state), isFileDeclined: true };
}

function handlePhoto(state: ConversationState, photo: ReportFile): ConversationResult {
  const dialog = getCurrentDialog(state);
  const { step } = dialog;
  const receipt = createText("notice.photoAdded");
  const isLicensed = step.name === "paper" || state.flags.photos;
  if (!isLicensed || listDraftPhotos(step).length >= LIMITS.maxPhotosPerReport) return declineFile(state);
  if (step.name === "incident")
    return moveToStep(
      { ...step, incident: { ...step.incident, photos: [...step.incident.photos, photo] } },
      receipt,
    );
  if ("quantities" in step) {
    const field = step.name === "paper" ? "documents" : "photos";
    const quantities = { ...step.quantities, [field]: [...step.quantities[field], photo] };
    return moveToStep({ ...step, quantities }, receipt);
  }
  if (state.flags.chat)
    return { dialog, replies: [createText("notice.forwarded")], chatPosts: [createPhotoPost(photo)] };
  return canReportIncident(state) ? startIncident(state, { photos: [photo] }) : declineFile(state);
}

function handleSignature(
  state: ConversationState,
  message: MessageOfKind<"signature">,
  file: ReportFile,
): ConversationResult {
  const { step } = state.dialog;
  const { stop_id, qty_changes, signer_name, signer_role, remarks, point_count } = message;
  const draft = "quantities" in step && step.quantities.stop_id === stop_id ? step.quantities : undefined;
  const signature = { signer_name, signer_role, remarks, point_count, file, documents: draft?.documents };
  return recordReport(
    state,
    { kind: "handover", stop_id, qty_changes, signature, photos: draft?.photos },
    { occurredAt: message.sent_at, receipt: createText("notice.stopDone") },
  );
}

function handlePosition(state: ConversationState, message: MessageOfKind<"position">): ConversationResult {
  const { lat, lng, accuracy_m, sent_at } = message;
  if (!state.flags.gps || !isActiveStatus(state.transport.status))
    return keepDialog(state, createText("notice.outdated"));
  const fix = selectPositionStamp({ lat, lng, accuracy_m, recorded_at: sent_at }, sent_at);
  if (!fix) return keepDialog(state, createText("notice.inaccurate"));
  return recordReport(
    state,
    { kind: "event", type: "position" },
    { occurredAt: sent_at, fix, receipt: createText("notice.position") },
  );
}

function canAnswerConfirmation(message: Message): boolean {
  if (message.kind !== "choice") return message.kind === "text";
  return ["confirm", "back", "forward_text"].includes(message.action.type);
}

function routeMessage(state: ConversationState, message: Message): ConversationResult {
  switch (message.kind) {
    case "text":
      return handleText({ ...state, dialog: getCurrentDialog(state) }, message.text, message.sent_at);
    case "choice":
      return runAction(state, message.action, message.sent_at);
    case "position":
      return handlePosition(state, message);
    case "photo":
      return message.file ? handlePhoto(state, message.file) : declineFile(state);
    case "signature":
      return message.file ? handleSignature(state, message, message.file) : declineFile(state);
  }
}

/**
 * Advances a driver's conversation by one message, for every conversational channel. Pure: the caller stores the
 * result, and shows `replies` followed by `getPrompt` of the new state.
 */
export function handleMessage(state: ConversationState, message: Message): ConversationResult {
  const routedResult = routeMessage(state, message);
  const result = canAnswerConfirmation(message) ? routedResult : forwardUnconfirmedText(state, routedResult);
  const { step } = state.dialog;

  // The browser no longer holds an uploaded photo, so the dispatchers get those of a draft that ends without a report.
  const keptPhotos = [...listDraftPhotos(result.dialog.step), ...listReportedPhotos(result.report?.input)];
  const orphanedPhotos = listDraftPhotos(step).filter((photo) => !keptPhotos.includes(photo));
  if (orphanedPhotos.length === 0) return result;
  const replies = [...result.replies, createText("notice.photosForwarded")];
  return state.flags.chat && state.flags.photos
    ? { ...result, replies, chatPosts: [...orphanedPhotos.map(createPhotoPost), ...(result.chatPosts ?? [])] }
    : { ...result, replies, unsentDraft: buildUnsentDraft(step, orphanedPhotos) };
}
