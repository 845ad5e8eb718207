import { initializeApp } from "firebase-admin/app";
import * as z from "zod";
import type { ServerContext } from "../context";
import { createServerContext } from "../createServerContext";
import { createProgram } from "./createProgram";

let context: ServerContext | undefined;

function connectToProject(): ServerContext {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error("GOOGLE_CLOUD_PROJECT is missing; set it to the Firebase project id");
  initializeApp({ projectId });
  return createServerContext();
}

function printResult(result: unknown): void {
  process.stdout.write(`${JSON.stringify(result, null, 2)}\n`);
}

try {
  await createProgram(() => (context ??= connectToProject()), printResult).parseAsync();
} catch (error) {
  process.stderr.write(`${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n`);
  process.exitCode = 1;
}
