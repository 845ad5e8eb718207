import { defineSecret, defineString } from "firebase-functions/params";
import * as z from "zod";
import type { ServerConfig } from "./context";

export const regionParameter = defineString("TALLYWAY_REGION", { default: "europe-west1" });
export const signingSecretParameter = defineSecret("TALLYWAY_SIGNING_SECRET");
const functionsBaseUrlParameter = defineString("TALLYWAY_FUNCTIONS_BASE_URL");

function readParameter(parameter: { name: string; value: () => string }, schema: z.ZodType<string>): string {
  const result = schema.safeParse(parameter.value());
  if (!result.success)
    throw new Error(`${parameter.name} is missing or invalid: ${z.prettifyError(result.error)}`);
  return result.data;
}

export function readServerConfig(): ServerConfig {
  return {
    functionsBaseUrl: readParameter(functionsBaseUrlParameter, z.url()).replace(/\/$/, ""),
    signingSecret: readParameter(signingSecretParameter, z.string().min(32)),
  };
}
