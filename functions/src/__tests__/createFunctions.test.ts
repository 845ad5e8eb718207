import { readFileSync } from "node:fs";
import { declaredParams } from "firebase-functions/params";
import { afterEach, expect, it, vi } from "vitest";
import { createFunctions } from "../createFunctions";

afterEach(() => vi.unstubAllEnvs());

it.each(["TALLYWAY_FUNCTIONS_BASE_URL", "TALLYWAY_SIGNING_SECRET"])("does not start without %s", (name) => {
  vi.stubEnv("FUNCTION_TARGET", "api");
  vi.stubEnv("TALLYWAY_FUNCTIONS_BASE_URL", "https://functions.example.test");
  vi.stubEnv("TALLYWAY_SIGNING_SECRET", "s".repeat(32));
  vi.stubEnv(name, "");
  expect(() => createFunctions({})).toThrow(`${name} is missing or invalid`);
});

it("has every function, setting and TTL policy on the deployment page", () => {
  const { fieldOverrides } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));
  const names = [
    ...Object.keys(createFunctions({})),
    ...declaredParams.map((parameter) => parameter.name),
    ...fieldOverrides.filter((field) => field.ttl).map((field) => field.collectionGroup),
  ];
  const page = readFileSync("docs/deployment.md", "utf8");
  expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
