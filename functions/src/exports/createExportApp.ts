import {
  EXPORT_ROUTES,
  reportRequestSchema,
  stopRowsRequestSchema,
} from "@tallyway/domain/exports/exportProtocol";
import type { UserProfile } from "@tallyway/domain/model/users";
import { error as logError } from "firebase-functions/logger";
import { Hono, type HonoRequest } from "hono";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import { requireVisibleTransport } from "../calls/authorization";
import type { ServerContext } from "../context";
import { parseJson, validateInput } from "../integration/parseInput";
import { convertToProblem, Problem } from "../integration/problems";
import { PREFLIGHT_MAX_AGE_SECONDS, requireActiveUser } from "../media/createMediaApp";
import { createTransportReport } from "./createTransportReport";
import { readStopRows } from "./readStopRows";

async function requireStaffUser(context: ServerContext, request: HonoRequest): Promise<UserProfile> {
  const user = await requireActiveUser(context, request);
  if (user.role === "driver") throw new Problem(403, `User ${user.id} is not a dispatcher or a stakeholder`);
  return user;
}

/** Implements the protocol of `exportProtocol.ts`. */
export function createExportApp(context: ServerContext): Hono {
  const app = new Hono();
  // Any origin is safe: a request carries a bearer token, never a cookie.
  app.use(cors({ allowHeaders: ["authorization", "content-type"], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));

  app.post(EXPORT_ROUTES.report, async (http) => {
    const user = await requireStaffUser(context, http.req);
    const input = validateInput(reportRequestSchema, parseJson(await http.req.text()));
    const { transport, principal } = await requireVisibleTransport(context, user, input.transport_id);
    const bytes = await createTransportReport(context, transport, principal, input.language);
    return http.body(bytes, 200, { "Content-Type": "application/pdf" });
  });

  app.post(EXPORT_ROUTES.stops, compress(), async (http) => {
    const user = await requireStaffUser(context, http.req);
    const input = validateInput(stopRowsRequestSchema, parseJson(await http.req.text()));
    return http.json(await readStopRows(context, user, input.transport_ids));
  });

  app.onError((error) => {
    const problem = convertToProblem(error);
    if (problem) return problem.toResponse();
    logError("Export request failed", { error: error.stack });
    return new Problem(500, "The request failed and can be repeated").toResponse();
  });
  return app;
}
