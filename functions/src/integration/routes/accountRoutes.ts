import { createRoute } from "@hono/zod-openapi";
import { timeZoneSchema } from "@tallyway/domain/model/common";
import { carrierSchema, FEATURES, featureSchema, principalSchema } from "@tallyway/domain/model/companies";
import * as z from "zod";
import { updatePrincipal } from "../../admin/companies";
import { getCollection } from "../../store/collections";
import { Problem } from "../problems";
import { describeJson, describeJsonBody, PROBLEM_RESPONSES, type Api } from "../routeDefinitions";

const MAX_FREE_WAITING_MINUTES = 7 * 24 * 60;

const principalResponses = {
  200: describeJson("The principal.", principalSchema.meta({ id: "Principal" })),
  ...PROBLEM_RESPONSES,
};
const carrierResourceSchema = carrierSchema.pick({ id: true, name: true });

const principalRoute = createRoute({
  method: "get",
  path: "/v1/principal",
  operationId: "getPrincipal",
  summary: "Get your licence and settings",
  responses: principalResponses,
});

const settingsRoute = createRoute({
  method: "patch",
  path: "/v1/principal",
  operationId: "updatePrincipal",
  summary: "Change licence flags within licensed_features, the time zone or the free waiting time",
  request: {
    body: describeJsonBody(
      z
        .strictObject({
          licence_flags: z.partialRecord(featureSchema, z.boolean()),
          time_zone: timeZoneSchema,
          free_waiting_minutes: z.int().min(0).max(MAX_FREE_WAITING_MINUTES),
        })
        .partial(),
    ),
  },
  responses: principalResponses,
});

const carrierListRoute = createRoute({
  method: "get",
  path: "/v1/carriers",
  operationId: "listCarriers",
  summary: "List the carriers that you can send orders to",
  responses: {
    200: describeJson("All linked carriers.", z.object({ data: z.array(carrierResourceSchema) })),
    ...PROBLEM_RESPONSES,
  },
});

export function registerAccountRoutes(api: Api): void {
  api.openapi(principalRoute, (http) => http.json(principalSchema.parse(http.var.principal), 200));

  api.openapi(settingsRoute, async (http) => {
    const { licence_flags: flags = {}, ...settings } = http.req.valid("json");
    const principal = await updatePrincipal(http.var.context, http.var.principal.id, (current) => {
      const errors = FEATURES.filter(
        (feature) => flags[feature] && !current.licensed_features.includes(feature),
      ).map((feature) => ({
        field: `licence_flags.${feature}`,
        message: `${feature} is not in licensed_features`,
      }));
      if (errors.length > 0) throw new Problem(403, "Only licensed features can be switched on", { errors });
      return { ...settings, licence_flags: { ...current.licence_flags, ...flags } };
    });
    return http.json(principal, 200);
  });

  api.openapi(carrierListRoute, async (http) => {
    const { context, principal } = http.var;
    const { docs } = await getCollection(context, "carriers")
      .where("principal_ids", "array-contains", principal.id)
      .get();
    return http.json({ data: docs.map((snapshot) => carrierResourceSchema.parse(snapshot.data())) }, 200);
  });
}
