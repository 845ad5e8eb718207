import {
  createText,
  describeLine,
  describeSite,
  describeValue,
  describeWindow,
  type Text,
} from "@tallyway/domain/conversation/texts";
import type { EstimateGrade, StopEstimate } from "@tallyway/domain/model/estimates";
import type { Language } from "@tallyway/domain/model/languages";
import type { Proof } from "@tallyway/domain/model/reports";
import type { Stop, StopStatus } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import { getCurrentEstimate } from "@tallyway/domain/positions/currentEstimate";
import { getFinalQuantity } from "@tallyway/domain/reports/quantities";
import { isStopFinished } from "@tallyway/domain/transports/stopProgress";
import type { ServerContext } from "../context";
import { findLatestPosition } from "../integration/transportResources";
import { createNotFoundError, findDocument, getStopCollection } from "../store/collections";
import { getAccessVersion, type LinkAccess } from "./linkStore";
import { readStopLines, readStops } from "./readStops";
import { createTranslator, type Translate } from "./translations";
import type { Tone, TrackedStop, Tracking } from "./views";

const TONE_BY_STOP_STATUS: Record<StopStatus, Tone> = {
  open: "neutral",
  arrived: "info",
  done: "success",
  failed: "danger",
};
const TONE_BY_GRADE: Record<EstimateGrade, Tone> = { on_time: "success", at_risk: "warning", late: "danger" };
/** The headlines that a stop's link passes before its stop is finished. */
const STOP_STAGES = ["requested", "accepted", "in_progress", "arrived"];

function isStopVisible({ link }: LinkAccess, stopId: string): boolean {
  return link.stop_id === null || link.stop_id === stopId;
}

async function readVisibleStops(context: ServerContext, { link }: LinkAccess): Promise<Stop[]> {
  if (link.stop_id === null) return readStops(context, link.transport_id);
  const stop = (await getStopCollection(context, link.transport_id).doc(link.stop_id).get()).data();
  if (!stop) throw createNotFoundError("stops", link.stop_id);
  return [stop];
}

/** Returns the estimates that the link may show. It costs at most one read. */
async function readEstimates(
  context: ServerContext,
  access: LinkAccess,
): Promise<{ estimates: StopEstimate[]; positionTime: string | undefined }> {
  const { transport, flags } = access;
  const position = flags.gps && transport.estimate ? await findLatestPosition(context, transport) : null;
  const estimates = transport.stop_ids
    .filter((stopId) => transport.is_open && isStopVisible(access, stopId))
    .flatMap((stopId) => getCurrentEstimate(transport, position, context.getNow(), stopId) ?? []);
  return { estimates, positionTime: position?.recorded_at };
}

/**
 * False for a driver's or dispatcher's own proof, whose name, signature and remarks can identify them. The name is
 * compared too, because `site` is the default role.
 */
function isSignedBySite({ transport }: LinkAccess, proof: Proof): boolean {
  const isSigner = (name: string | null): boolean =>
    name?.localeCompare(proof.signer_name, "en", { sensitivity: "base" }) === 0;
  return proof.signer_role === "site" && ![proof.author_name, transport.driver_name].some(isSigner);
}

/** Returns null unless the link may show the signature. */
export async function findSignatureKey(
  context: ServerContext,
  access: LinkAccess,
  proof: Proof | undefined,
): Promise<string | null> {
  if (!access.flags.proof || proof?.transport_id !== access.transport.id) return null;
  if (!isStopVisible(access, proof.stop_id) || !isSignedBySite(access, proof)) return null;
  const attachment = await findDocument(context, "attachments", proof.signature_file_id);
  return attachment?.owner_id === proof.id ? attachment.remote_key : null;
}

/** The signed papers and the summary stay out, because they name the driver and can name other consignees. */
async function readProof(
  context: ServerContext,
  access: LinkAccess,
  stop: Stop,
  translate: Translate,
): Promise<TrackedStop["proof"]> {
  if (!access.flags.proof || stop.proof_id === null) return null;
  const [proof, lines] = await Promise.all([
    findDocument(context, "proofs", stop.proof_id),
    readStopLines(context, stop),
  ]);
  if (!proof) return null;
  const isSiteProof = isSignedBySite(access, proof);
  const facts = [
    ...lines.map((line) => describeLine(line, getFinalQuantity(line), line.deviation_reason)),
    isSiteProof && proof.remarks && describeValue(createText("tracking.remarks"), proof.remarks),
    isSiteProof
      ? createText("tracking.signedBy", { name: proof.signer_name })
      : createText("tracking.signedByCarrier"),
  ];
  return {
    title: translate(createText(`tracking.proof.${stop.kind}`)),
    facts: facts.flatMap((fact) => (fact ? translate(fact) : [])),
    signaturePath: (await findSignatureKey(context, access, proof)) && `signatures/${proof.id}`,
  };
}

function listStopFacts(stop: Stop, estimate: StopEstimate | undefined): Text[] {
  const describeTime = (key: string, time: string | null | undefined): Text | null =>
    time ? describeValue(createText(key), { time, time_zone: stop.time_zone }) : null;
  return [
    stop.customer_reference && createText("detail.reference", { reference: stop.customer_reference }),
    describeWindow(stop),
    describeTime("trackingPage.estimate", estimate?.arrival_at),
    describeTime("stopStatus.arrived", stop.arrived_at),
    describeTime(
      stop.failure_reason ? `stopFailureReason.${stop.failure_reason}` : "stopStatus.done",
      stop.finished_at,
    ),
  ].flatMap((fact) => fact || []);
}

/** A stop's link states that stop's result; the transport's outcome would tell how the other stops went. */
function getHeadlineKey({ status, outcome, is_open }: Transport, ownStop: Stop | undefined): string {
  if (!ownStop) return outcome ?? status;
  if (isStopFinished(ownStop)) return `${ownStop.status}_${ownStop.kind}`;
  return ownStop.status === "arrived" && is_open ? "arrived" : status;
}

/** A stop's link counts its own stages: a count of stops would tell how many others there are, and when each ends. */
function getProgress(
  transport: Transport,
  ownStop: Stop | undefined,
  translate: Translate,
): Tracking["progress"] {
  if (ownStop) {
    const max = STOP_STAGES.length;
    const stageIndex = Math.max(0, STOP_STAGES.indexOf(getHeadlineKey(transport, ownStop)));
    return { value: isStopFinished(ownStop) ? max : stageIndex, max, label: null };
  }
  const [finished, total] = [transport.finished_stop_count, transport.stop_ids.length];
  return {
    value: finished,
    max: total,
    label: translate(createText("detail.progress", { finished, total })),
  };
}

export async function readTracking(
  context: ServerContext,
  access: LinkAccess,
  language: Language,
): Promise<Tracking> {
  const { link, transport } = access;
  const translate = createTranslator(language);
  const [stops, { estimates, positionTime }] = await Promise.all([
    readVisibleStops(context, access),
    readEstimates(context, access),
  ]);
  const ownStop = stops.find((stop) => stop.id === link.stop_id);
  const findEstimate = (stop: Stop): StopEstimate | undefined =>
    estimates.find(({ stop_id }) => stop_id === stop.id);

  function describeEstimate(stop: Stop): Tracking["estimate"] {
    const estimate = findEstimate(stop);
    if (!estimate) return null;
    const { arrival_at, grade, source } = estimate;
    const { time_zone } = stop;
    const basis =
      source === "position" && positionTime
        ? createText("tracking.fromPosition", { time: { time: positionTime, time_zone } })
        : createText("tracking.fromDriver");
    return {
      site: ownStop ? null : translate(describeSite(stop)),
      time: translate({ time: arrival_at, time_zone }),
      grade: grade && { label: translate(createText(`grade.${grade}`)), tone: TONE_BY_GRADE[grade] },
      basis: translate(basis),
    };
  }

  return {
    reference: transport.reference,
    sender: transport.principal_name,
    headline: translate(createText(`headline.${getHeadlineKey(transport, ownStop)}`)),
    estimate: stops.map(describeEstimate).find((estimate) => estimate !== null) ?? null,
    progress: getProgress(transport, ownStop, translate),
    stops: await Promise.all(
      stops.map(async (stop) => ({
        kind: translate(createText(`stopKind.${stop.kind}`)),
        // Without a name or an address, a site is described by its number in the route.
        site: ownStop && !stop.company_name && !stop.address ? null : translate(describeSite(stop)),
        status: {
          label: translate(createText(`stopStatus.${stop.status}`)),
          tone: TONE_BY_STOP_STATUS[stop.status],
        },
        facts: listStopFacts(stop, findEstimate(stop)).map(translate),
        proof: await readProof(context, access, stop, translate),
      })),
    ),
  };
}

/** A stop's link is versioned by its content, because the transport also changes with work at other stops. */
export async function readTrackingVersion(context: ServerContext, access: LinkAccess): Promise<unknown> {
  if (access.link.stop_id !== null) return readTracking(context, access, "en");
  return [getAccessVersion(access), await readEstimates(context, access)];
}
