import { createRoute } from "@hono/zod-openapi";
import { idSchema } from "@tallyway/domain/model/common";
import { userProfileSchema, userStatusSchema, type UserProfile } from "@tallyway/domain/model/users";
import * as z from "zod";
import { createNotFoundError, findDocument, getCollection } from "../../store/collections";
import { changeUserStatus } from "../../users/changeUserStatus";
import { getAccessCode, rotateAccessCode } from "../../users/registrationCodes";
import { createPageSchema, pageQuerySchema, readPage } from "../paging";
import { describeJson, describeJsonBody, PROBLEM_RESPONSES, type Api } from "../routeDefinitions";

const stakeholderSchema = userProfileSchema
  .pick({ id: true, display_name: true, email: true, status: true, created_at: true })
  .meta({ id: "Stakeholder" });

const listRoute = createRoute({
  method: "get",
  path: "/v1/stakeholders",
  operationId: "listStakeholders",
  summary: "List the users who registered with your access code, newest first",
  request: { query: pageQuerySchema.extend({ status: userStatusSchema.optional() }) },
  responses: { 200: describeJson("One page.", createPageSchema(stakeholderSchema)), ...PROBLEM_RESPONSES },
});

const statusRoute = createRoute({
  method: "patch",
  path: "/v1/stakeholders/{user_id}",
  operationId: "updateStakeholder",
  summary: "Approve or block a stakeholder",
  description: "An active stakeholder sees all of your transports.",
  request: {
    params: z.object({ user_id: idSchema }),
    body: describeJsonBody(z.strictObject({ status: userStatusSchema.exclude(["pending"]) })),
  },
  responses: { 200: describeJson("The stakeholder.", stakeholderSchema), ...PROBLEM_RESPONSES },
});

const accessCodeResponses = {
  200: describeJson("The code.", z.object({ access_code: z.string() })),
  ...PROBLEM_RESPONSES,
};

const accessCodeRoute = createRoute({
  method: "get",
  path: "/v1/access-code",
  operationId: "getAccessCode",
  summary: "Get the code with which stakeholders register",
  responses: accessCodeResponses,
});

const rotationRoute = createRoute({
  method: "post",
  path: "/v1/access-code/rotate",
  operationId: "rotateAccessCode",
  summary: "Replace the access code",
  responses: accessCodeResponses,
});

function buildStakeholder({
  id,
  display_name,
  email,
  status,
  created_at,
}: UserProfile): z.infer<typeof stakeholderSchema> {
  return { id, display_name, email, status, created_at };
}

export function registerStakeholderRoutes(api: Api): void {
  api.openapi(listRoute, async (http) => {
    const { context, principal } = http.var;
    const { status, ...pageQuery } = http.req.valid("query");
    let query = getCollection(context, "users")
      .where("principal_id", "==", principal.id)
      .orderBy("created_at", "desc");
    if (status) query = query.where("status", "==", status);
    const page = await readPage(query, pageQuery);
    return http.json({ ...page, data: page.data.map(buildStakeholder) }, 200);
  });

  api.openapi(statusRoute, async (http) => {
    const { context, principal } = http.var;
    const userId = http.req.valid("param").user_id;
    const user = await findDocument(context, "users", userId);
    if (user?.role !== "stakeholder" || user.principal_id !== principal.id)
      throw createNotFoundError("stakeholders", userId);
    return http.json(
      buildStakeholder(await changeUserStatus(context, userId, http.req.valid("json").status)),
      200,
    );
  });

  api.openapi(accessCodeRoute, async (http) =>
    http.json({ access_code: await getAccessCode(http.var.context, http.var.principal.id) }, 200),
  );

  api.openapi(rotationRoute, async (http) =>
    http.json({ access_code: await rotateAccessCode(http.var.context, http.var.principal.id) }, 200),
  );
}
