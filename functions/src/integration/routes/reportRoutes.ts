import { createRoute } from "@hono/zod-openapi";
import { idSchema } from "@tallyway/domain/model/common";
import type { Feature } from "@tallyway/domain/model/companies";
import { latestPositionSchema } from "@tallyway/domain/model/positions";
import {
  attachmentSchema,
  eventSchema,
  incidentSchema,
  proofSchema,
  type Attachment,
  type ReportDocument,
} from "@tallyway/domain/model/reports";
import { isAcceptedDocument } from "@tallyway/domain/reports/projectReports";
import { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";
import * as z from "zod";
import type { ServerContext } from "../../context";
import { readMedia } from "../../media/mediaFiles";
import { findDocument, getCollection } from "../../store/collections";
import { Problem } from "../problems";
import { requireTransport, transportParamsSchema } from "../requireTransport";
import { describeJson, PROBLEM_RESPONSES, requireFlag, type Api } from "../routeDefinitions";
import { findLatestPosition } from "../transportResources";

type ReportCollection = (typeof REPORT_COLLECTIONS)[number];

const INTERNAL_FIELDS = { client_id: true, client_seq: true, failure_reason: true } as const;

const REPORT_RESOURCES: Record<
  ReportCollection,
  { operationId: string; schema: z.ZodObject; flags: Feature[] }
> = {
  events: {
    operationId: "listEvents",
    schema: eventSchema.omit({ ...INTERNAL_FIELDS, sync_state: true }).meta({ id: "Event" }),
    flags: [],
  },
  incidents: {
    operationId: "listIncidents",
    schema: z.object(incidentSchema.shape).omit(INTERNAL_FIELDS).meta({ id: "Incident" }),
    flags: ["incidents"],
  },
  proofs: {
    operationId: "listProofs",
    schema: proofSchema.omit(INTERNAL_FIELDS).meta({ id: "Proof" }),
    flags: ["proof"],
  },
};

const fileSchema = attachmentSchema
  .omit({ client_id: true, seq: true, remote_key: true, local_uri: true })
  .meta({ id: "File" });
const positionSchema = latestPositionSchema.pick({
  lat: true,
  lng: true,
  accuracy_m: true,
  recorded_at: true,
});

const fileListRoute = createRoute({
  method: "get",
  path: "/v1/transports/{external_id}/files",
  operationId: "listFiles",
  summary: "List a transport's photos, scans, signatures and documents",
  request: { params: transportParamsSchema },
  responses: {
    200: describeJson("All files.", z.object({ data: z.array(fileSchema) })),
    ...PROBLEM_RESPONSES,
  },
});

const downloadRoute = createRoute({
  method: "get",
  path: "/v1/transports/{external_id}/files/{file_id}",
  operationId: "downloadFile",
  summary: "Download a file",
  request: { params: transportParamsSchema.extend({ file_id: idSchema }) },
  responses: {
    200: { description: "The bytes, as image/jpeg, image/png or application/pdf." },
    ...PROBLEM_RESPONSES,
  },
});

const positionRoute = createRoute({
  method: "get",
  path: "/v1/transports/{external_id}/position",
  operationId: "getPosition",
  summary: "Get the last position of the assigned driver",
  middleware: requireFlag("gps"),
  request: { params: transportParamsSchema },
  responses: {
    200: describeJson("The position, or null.", z.object({ position: positionSchema.nullable() })),
    ...PROBLEM_RESPONSES,
  },
});

async function listAcceptedDocuments(
  context: ServerContext,
  name: ReportCollection,
  transportId: string,
): Promise<ReportDocument[]> {
  const { docs } = await getCollection(context, name).where("transport_id", "==", transportId).get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(isAcceptedDocument)
    .sort(
      (left, right) =>
        left.occurred_at.localeCompare(right.occurred_at) || left.client_seq - right.client_seq,
    );
}

/** The files of a refused report stay with the carrier, as the report does. */
async function isAcceptedFile(context: ServerContext, file: Attachment): Promise<boolean> {
  if (file.owner_type === "transport") return true;
  const owner = await findDocument(context, `${file.owner_type}s`, file.owner_id);
  return owner !== undefined && isAcceptedDocument(owner);
}

function registerReportListRoute(api: Api, name: ReportCollection): void {
  const { operationId, schema, flags } = REPORT_RESOURCES[name];
  const route = createRoute({
    method: "get",
    path: `/v1/transports/{external_id}/${name}`,
    operationId,
    summary: `List a transport's ${name}, oldest first`,
    middleware: flags.map(requireFlag),
    request: { params: transportParamsSchema },
    responses: {
      200: describeJson(`All accepted ${name}.`, z.object({ data: z.array(schema) })),
      ...PROBLEM_RESPONSES,
    },
  });
  api.openapi(route, async (http) => {
    const { id } = await requireTransport(http.var, http.req.valid("param").external_id);
    const documents = await listAcceptedDocuments(http.var.context, name, id);
    return http.json({ data: documents.map((document) => schema.parse(document)) }, 200);
  });
}

export function registerReportRoutes(api: Api): void {
  for (const name of REPORT_COLLECTIONS) registerReportListRoute(api, name);

  api.openapi(fileListRoute, async (http) => {
    const { context } = http.var;
    const { id } = await requireTransport(http.var, http.req.valid("param").external_id);
    const { docs } = await getCollection(context, "attachments").where("transport_id", "==", id).get();
    const files = await Promise.all(
      docs.map(async (snapshot) =>
        (await isAcceptedFile(context, snapshot.data()))
          ? fileSchema.safeParse(snapshot.data()).data
          : undefined,
      ),
    );
    const data = files
      .filter((file) => file !== undefined)
      .sort((left, right) => left.created_at.localeCompare(right.created_at));
    return http.json({ data }, 200);
  });

  api.openapi(downloadRoute, async (http) => {
    const { context } = http.var;
    const { external_id, file_id } = http.req.valid("param");
    const { id } = await requireTransport(http.var, external_id);
    const file = await findDocument(context, "attachments", file_id);
    if (file?.transport_id !== id || !(await isAcceptedFile(context, file)))
      throw new Problem(404, `The transport has no file ${file_id}`);
    const media = file.remote_key === null ? null : await readMedia(context, file.remote_key);
    if (!media) throw new Problem(409, `File ${file_id} has not been uploaded yet`);
    return http.body(media.bytes, 200, {
      "content-type": media.mime,
      "content-disposition": "attachment",
      "x-content-type-options": "nosniff",
    });
  });

  api.openapi(positionRoute, async (http) => {
    const transport = await requireTransport(http.var, http.req.valid("param").external_id);
    const position = await findLatestPosition(http.var.context, transport);
    return http.json({ position: position && positionSchema.parse(position) }, 200);
  });
}
